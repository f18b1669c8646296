import i18next from 'i18next';

import { resources } from '@/core/i18n/resources';

import type { Schemas } from './types';

// The server answered normally and only declined to send a mail.
const MAIL_ERROR_CODES = ['mail_unavailable', 'sign_in_rate_limited'];

export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Schemas['FieldError'][];
  readonly params: Record<string, string | number>;

  /** `status` is null when no response arrived. A proxy's error page has no `body.code`. */
  constructor(
    readonly status: number | null,
    body: Partial<Schemas['ErrorResponse']> = {},
  ) {
    super(body.detail ?? `request failed with status=${status}`);
    this.code = body.code ?? 'unknown';
    this.fieldErrors = body.fieldErrors ?? [];
    this.params = body.params ?? {};
  }

  /** Unreachable, timed out or overloaded: the same request may succeed later. */
  get isOutage(): boolean {
    if (MAIL_ERROR_CODES.includes(this.code)) return false;
    return this.status === null || this.status >= 500 || this.status === 429;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isOutage(error: unknown): boolean {
  return error instanceof ApiError && error.isOutage;
}

/** Finds the text for a server code under `errors` in any section of the translations. */
export function findCodeMessage(code: string, params: object = {}): string | undefined {
  const key = Object.keys(resources.en)
    .map((section) => `${section}.errors.${code}`)
    .find((candidate) => i18next.exists(candidate));
  return key && i18next.t(key, { defaultValue: code, replace: params });
}

/** The text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (isOutage(error)) return i18next.t('common.outage');
  const message = error instanceof ApiError && findCodeMessage(error.code, error.params);
  return message || i18next.t('common.unexpectedError');
}
