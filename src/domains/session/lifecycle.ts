/** Starting, restoring and ending the session, with everything that the phone holds for it. */
import { revokeSession } from './revocation';
import { type Session, type User, useSessionStore } from './store';

import { setCredentials } from '@/core/api/httpClient';
import type { DeviceAdapters } from '@/core/device/types';
import { deleteCache, openCache } from '@/core/sync/cachePersistence';
import { closeChangeQueue, openChangeQueue } from '@/core/sync/changeQueue';
import { deleteUserStorage } from '@/core/sync/userStorage';
import { clearReminders } from '@/domains/reminders/reconciliation';

const STORAGE_KEY = 'session.v1';

async function activateSession(device: DeviceAdapters, session: Session): Promise<void> {
  await Promise.all([openCache(session.user.id), openChangeQueue(session.user.id)]);
  setCredentials({
    sessionToken: session.sessionToken,
    onExpired: () => void expireSession(device),
  });
  useSessionStore.setState({ session, notice: null });
}

async function deactivateSession(device: DeviceAdapters): Promise<void> {
  setCredentials(null);
  useSessionStore.setState({ session: null });
  closeChangeQueue();
  await Promise.all([
    device.secureStorage.deleteItem(STORAGE_KEY),
    deleteCache(),
    clearReminders(device.notifications),
  ]);
}

/** Keeps the user's queued changes and drafts, which resume at their next sign-in. */
async function expireSession(device: DeviceAdapters): Promise<void> {
  useSessionStore.setState({ notice: 'sessionExpired' });
  await deactivateSession(device);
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

/** Removes all of the user's data from the phone, unsent changes included. */
export async function signOut(device: DeviceAdapters): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  await deactivateSession(device);
  await deleteUserStorage(session.user.id);
  await revokeSession(device.secureStorage, session.sessionToken);
}
