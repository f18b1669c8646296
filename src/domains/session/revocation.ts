/** Ends a session on the server, which also stops its pushes, even after an offline sign-out. */
import { isOutage } from '@/core/api/errors';
import { httpClient } from '@/core/api/httpClient';
import type { SecureStorageAdapter } from '@/core/device/types';

const STORAGE_KEY = 'pendingRevocation.v1';

export async function sendPendingRevocation(storage: SecureStorageAdapter): Promise<void> {
  const sessionToken = await storage.getItem(STORAGE_KEY);
  if (!sessionToken) return;
  try {
    await httpClient.delete('/auth/session', {
      headers: { Authorization: `Bearer ${sessionToken}` },
    });
  } catch (error) {
    if (isOutage(error)) return;
  }
  await storage.deleteItem(STORAGE_KEY);
}

export function storePendingRevocation(
  storage: SecureStorageAdapter,
  sessionToken: string,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, sessionToken);
}
