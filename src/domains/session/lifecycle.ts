/** Starting, restoring and ending the session, with everything that the phone holds for it. */

import { t } from 'i18next';

import { ApiError, isOutage } from '@/core/api/errors';
import { httpClient, setCredentials } from '@/core/api/httpClient';
import type { DeviceAdapters } from '@/core/device/types';
import { deleteCache, openCache } from '@/core/sync/cachePersistence';
import { closeChangeQueue, openChangeQueue } from '@/core/sync/changeQueue';
import { queryClient } from '@/core/sync/queryClient';
import { deleteUserStorage } from '@/core/sync/userStorage';
import { hideToast, showToast } from '@/core/toast';
import { clearReminders } from '@/domains/reminders/reconciliation';

import { sendPendingRevocation, storePendingRevocation } from './revocation';
import { PROFILE_QUERY_KEY, type Session, type User, useSessionStore } from './store';

const STORAGE_KEY = 'session.v1';

function attachCredentials({ sessionToken }: Session, onExpired: () => unknown): void {
  setCredentials({
    sessionToken,
    onExpired,
    onForbidden: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
}

async function activateSession(device: DeviceAdapters, session: Session): Promise<void> {
  await Promise.all([openCache(session.user.id), openChangeQueue(session.user.id)]);
  attachCredentials(session, () => expireSession(device));
  useSessionStore.setState({ session, notice: null });
}

function logCleanupError(error: unknown): void {
  console.warn('session cleanup failed:', error);
}

async function deactivateSession(device: DeviceAdapters): Promise<void> {
  setCredentials(null);
  useSessionStore.setState({ session: null });
  closeChangeQueue();
  hideToast();
  device.files.deleteTemporaryFiles();
  const deletions = [
    device.secureStorage.deleteItem(STORAGE_KEY),
    deleteCache(),
    clearReminders(device.notifications),
  ];
  // One failed deletion must not keep the caller from deleting the rest.
  await Promise.all(deletions.map((deletion) => deletion.catch(logCleanupError)));
}

/** Keeps the user's queued changes and drafts, which resume at their next sign-in. */
async function expireSession(device: DeviceAdapters): Promise<void> {
  useSessionStore.setState({ notice: 'sessionExpired' });
  await deactivateSession(device);
}

/** Removes all of the user's data from the phone, unsent changes included. */
async function eraseSession(device: DeviceAdapters, session: Session): Promise<void> {
  await deactivateSession(device);
  await deleteUserStorage(session.user.id);
}

export async function startSession(device: DeviceAdapters, session: Session): Promise<void> {
  await device.secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  await activateSession(device, session);
}

export async function restoreSession(device: DeviceAdapters): Promise<void> {
  const json = await device.secureStorage.getItem(STORAGE_KEY);
  if (json) await activateSession(device, JSON.parse(json) as Session);
}

export async function storeUser(device: DeviceAdapters, user: User): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session || JSON.stringify(session.user) === JSON.stringify(user)) return;
  const updatedSession = { ...session, user };
  useSessionStore.setState({ session: updatedSession });
  await device.secureStorage.setItem(STORAGE_KEY, JSON.stringify(updatedSession));
}

export async function signOut(device: DeviceAdapters): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  // Stored first, so that pushes stop even if the app is killed during the erasure.
  await storePendingRevocation(device.secureStorage, session.sessionToken);
  await eraseSession(device, session);
  void sendPendingRevocation(device.secureStorage);
}

async function completeDeletion(device: DeviceAdapters, session: Session): Promise<void> {
  await eraseSession(device, session);
  showToast(t('settings.deletion.done'));
}

export async function deleteAccount(device: DeviceAdapters): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  // Another request can receive its 401 before this response arrives; that is not an expiry.
  attachCredentials(session, () => undefined);
  try {
    await httpClient.delete('/me');
  } catch (error) {
    // Without a response the deletion may have succeeded, which the next 401 then confirms.
    attachCredentials(session, () =>
      isOutage(error) ? completeDeletion(device, session) : expireSession(device),
    );
    if (error instanceof ApiError && error.status === 401) await expireSession(device);
    throw error;
  }
  await completeDeletion(device, session);
}
