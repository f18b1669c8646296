import i18next from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import type { DeviceAdapters } from '@/core/device/types';
import { normalizeIdentifier } from '@/core/text';

import { startSession } from './lifecycle';
import type { Session } from './store';

export const emailFormSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .min(1, { error: () => i18next.t('signIn.errors.invalid_email') }),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeIdentifier)
    .regex(new RegExp(FIELD_LIMITS.SignInVerification.code.pattern), {
      error: () => i18next.t('signIn.codeFormat'),
    }),
});

export async function requestSignInLink(email: string): Promise<void> {
  await httpClient.post('/auth/link', { email, locale: i18next.language });
}

export async function verifySignIn(
  device: DeviceAdapters,
  verification: Schemas['SignInVerification'],
): Promise<void> {
  const response = await httpClient.post<Session>('/auth/verify', verification);
  await startSession(device, response.data);
}
