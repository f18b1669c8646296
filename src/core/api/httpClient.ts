import {
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  CanceledError,
  create,
  isCancel,
} from 'axios';

import { reportOutage } from '@/core/connectivity';

import { ApiError, hasErrorCode } from './errors';
import type { ItemList, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

interface Credentials {
  sessionToken: string;
  onExpired(): void;
  /** The user's role does not allow a request, so it may have changed. */
  onForbidden(): void;
}

let credentials: Credentials | null = null;

/** Rejects with `ApiError`, or with axios' `CanceledError`. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

export function getAuthorizationHeader(): string | undefined {
  return credentials ? `Bearer ${credentials.sessionToken}` : undefined;
}

export async function fetchData<Data>(path: string, config?: AxiosRequestConfig): Promise<Data> {
  return (await httpClient.get<Data>(path, config)).data;
}

export async function fetchItems<Item>(path: string): Promise<Item[]> {
  return (await fetchData<ItemList<Item>>(path)).items;
}

/**
 * Treats the refusal `notFoundCode` as a success: another user deleted the resource, or an earlier
 * attempt did and its response was lost.
 */
export async function deleteIfExists(path: string, notFoundCode: string): Promise<void> {
  try {
    await httpClient.delete(path);
  } catch (error) {
    if (!hasErrorCode(error, notFoundCode)) throw error;
  }
}

function usesCurrentSession(response: AxiosResponse): boolean {
  return response.config.headers.Authorization === getAuthorizationHeader();
}

/** Keeps a late response to one user's request out of the next user's session. */
function discardIfSessionChanged(response: AxiosResponse): AxiosResponse {
  if (response.config.headers.Authorization && !usesCurrentSession(response)) {
    throw new CanceledError('the session changed while the request was in flight');
  }
  return response;
}

function throwApiError(error: AxiosError<Schemas['ErrorResponse']>): never {
  if (isCancel(error as unknown)) throw error;
  const { response } = error;
  const apiError = new ApiError(response?.status ?? null, response?.data ?? undefined);
  if (apiError.isOutage) reportOutage();
  if (response?.status === 401 && usesCurrentSession(response)) credentials?.onExpired();
  if (apiError.code === 'forbidden') credentials?.onForbidden();
  throw apiError;
}

httpClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  },
  null,
  // Attaches the token of the session in which the request was made.
  { synchronous: true },
);
httpClient.interceptors.response.use(discardIfSessionChanged, throwApiError);
