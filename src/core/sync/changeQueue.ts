/**
 * Writes that show at once and reach the server later. Each is an idempotent PUT or DELETE of
 * one resource, so only the latest change to a resource is kept and a repeated send is harmless.
 */
import { t } from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';

import { showToast } from '@/core/toast';

import { readUserItem, writeUserItem } from './userStorage';

const STORAGE_NAME = 'queue.v1';

const queuedChangeSchema = z.object({
  collection: z.enum(['favorites', 'schedule-items']),
  resourceId: z.string(),
  method: z.enum(['PUT', 'DELETE']),
  body: z.unknown().optional(),
  /** The server's error code. A refused change stays visible but is not sent again. */
  refusalCode: z.string().optional(),
});

export type QueuedChange = z.infer<typeof queuedChangeSchema>;

interface ChangeQueue {
  userId: string | null;
  changes: QueuedChange[];
}

export const useChangeQueue = create<ChangeQueue>(() => ({ userId: null, changes: [] }));

async function updateChanges(update: (changes: QueuedChange[]) => QueuedChange[]): Promise<void> {
  const { userId, changes: previousChanges } = useChangeQueue.getState();
  if (userId === null) return;
  const changes = update(previousChanges);
  useChangeQueue.setState({ changes });
  try {
    await writeUserItem(userId, STORAGE_NAME, changes);
  } catch {
    // The changes remain in memory and are still sent while the app runs.
    if (changes.length > 0) showToast(t('common.storageFull'));
  }
}

export function findQueuedChange(
  collection: QueuedChange['collection'],
  resourceId: string,
): QueuedChange | undefined {
  const { changes } = useChangeQueue.getState();
  return changes.find(
    (change) => change.collection === collection && change.resourceId === resourceId,
  );
}

export function enqueueChange(change: QueuedChange): Promise<void> {
  const replacedChange = findQueuedChange(change.collection, change.resourceId);
  return updateChanges((changes) => [
    ...changes.filter((other) => other !== replacedChange),
    change,
  ]);
}

/** Compares by identity, so a newer change to the same resource stays queued. */
export function removeChange(change: QueuedChange): Promise<void> {
  return updateChanges((changes) => changes.filter((other) => other !== change));
}

export function markChangeRefused(change: QueuedChange, refusalCode: string): Promise<void> {
  return updateChanges((changes) =>
    changes.map((other) => (other === change ? { ...change, refusalCode } : other)),
  );
}

/** Queues again the changes that were refused with `refusalCode`. */
export async function retryRefusedChanges(refusalCode: string): Promise<void> {
  const isAffected = (change: QueuedChange) => change.refusalCode === refusalCode;
  if (!useChangeQueue.getState().changes.some(isAffected)) return;
  await updateChanges((changes) =>
    changes.map((change) => (isAffected(change) ? { ...change, refusalCode: undefined } : change)),
  );
}

export async function openChangeQueue(userId: string): Promise<void> {
  let changes: QueuedChange[] = [];
  try {
    changes = z.array(queuedChangeSchema).parse((await readUserItem(userId, STORAGE_NAME)) ?? []);
  } catch {
    showToast(t('common.unsentChangesUnreadable'));
  }
  useChangeQueue.setState({ userId, changes });
}

/** Leaves the stored changes for the next sign-in of the same user. */
export function closeChangeQueue(): void {
  useChangeQueue.setState({ userId: null, changes: [] });
}
