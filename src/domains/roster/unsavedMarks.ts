/** Attendance changes that an outage kept from the server. They outlive the roster's screen. */

import { useEffect } from 'react';
import { create } from 'zustand';

import type { AttendanceStatus, RosterEntry } from './entries';

interface UnsavedMark {
  status: AttendanceStatus;
  /** The server's status when the change failed. Any other status supersedes the change. */
  savedStatus: RosterEntry['status'];
}

interface UnsavedChange {
  entry: RosterEntry;
  status: AttendanceStatus;
}

const useMarksByEntryId = create<Record<string, UnsavedMark | undefined>>(() => ({}));

export function clearUnsavedMark(entryId: string): void {
  useMarksByEntryId.setState({ [entryId]: undefined });
}

export function storeUnsavedMark(savedEntry: RosterEntry, status: AttendanceStatus): void {
  const mark =
    status === savedEntry.status ? undefined : { status, savedStatus: savedEntry.status };
  useMarksByEntryId.setState({ [savedEntry.id]: mark });
}

export function useUnsavedChanges(savedEntries: RosterEntry[]): UnsavedChange[] {
  const markByEntryId = useMarksByEntryId();

  useEffect(() => {
    for (const { id, status } of savedEntries) {
      const mark = markByEntryId[id];
      if (mark && mark.savedStatus !== status) clearUnsavedMark(id);
    }
  }, [markByEntryId, savedEntries]);

  return savedEntries.flatMap((entry) => {
    const mark = markByEntryId[entry.id];
    return mark ? [{ entry, status: mark.status }] : [];
  });
}
