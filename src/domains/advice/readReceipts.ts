/** A read message's identifier stays on the phone until the server has recorded it. */
import { useEffect } from 'react';

import { hasErrorCode } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { createSerializer } from '@/core/sync/serialize';
import { readStoredList, updateStoredList, useStoredList } from '@/core/sync/storedLists';
import { useUser } from '@/domains/session/store';

import { markMessageRead } from './queries';
import type { AdvisorMessage } from './types';

const STORAGE_NAME = 'readReceipts.v1';

const runExclusively = createSerializer();

/** Stops at the first failure; the rest are sent on the next call. */
async function sendReceipts(userId: string): Promise<void> {
  for (const messageId of await readStoredList(userId, STORAGE_NAME)) {
    try {
      await markMessageRead(messageId);
    } catch (error) {
      if (!hasErrorCode(error, 'advisor_message_not_found')) return;
    }
    await updateStoredList(userId, STORAGE_NAME, (ids) => ids.filter((id) => id !== messageId));
  }
}

/** Sends the stored receipts while online, and returns the identifiers that remain. */
function useReceiptSync(): string[] {
  const userId = useUser().id;
  const isOffline = useIsOffline();
  const unsentIds = useStoredList(userId, STORAGE_NAME);
  useEffect(() => {
    if (!isOffline && unsentIds.length > 0) void runExclusively(() => sendReceipts(userId));
  }, [isOffline, unsentIds, userId]);
  return unsentIds;
}

/** Records that the user has read the message. */
export function useReadReceipt({ id, isRead, status }: AdvisorMessage): void {
  const userId = useUser().id;
  const isUnread = !isRead && status === 'published';
  useReceiptSync();
  useEffect(() => {
    if (isUnread) void updateStoredList(userId, STORAGE_NAME, (ids) => [...new Set([...ids, id])]);
  }, [id, isUnread, userId]);
}

/** `messages` with the unsent receipts applied. */
export function useMessagesWithReceipts(messages: AdvisorMessage[]): AdvisorMessage[] {
  const unsentIds = useReceiptSync();
  return messages.map((message) =>
    unsentIds.includes(message.id) ? { ...message, isRead: true } : message,
  );
}
