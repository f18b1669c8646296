import { useMutation, useMutationState } from '@tanstack/react-query';
import { t } from 'i18next';
import { useMemo } from 'react';

import { getErrorMessage, isOutage } from '@/core/api/errors';
import { useDevice } from '@/core/dependencies';
import { showToast } from '@/core/toast';

import type { AttendanceStatus, RosterEntry } from './entries';
import { formatEntryName } from './format';
import { getSavedEntry, updateEntry } from './queries';
import { clearUnsavedMark, storeUnsavedMark, useUnsavedChanges } from './unsavedMarks';

const MUTATION_NAME = 'attendance';

interface AttendanceChange {
  entry: RosterEntry;
  status: AttendanceStatus;
  isUndo?: boolean;
}

export type MarkAttendance = (entry: RosterEntry, status: AttendanceStatus) => void;

interface Attendance {
  markAttendance: MarkAttendance;
  /** The entries whose latest change did not reach the server. */
  unsavedEntries: RosterEntry[];
  retryUnsavedChanges(): void;
}

/** Shows each change while it is being saved. The cache holds saved values only, so none rolls back. */
export function usePendingAttendance(entries: RosterEntry[]): RosterEntry[] {
  const changes = useMutationState({
    filters: { mutationKey: [MUTATION_NAME], status: 'pending' },
    select: (mutation) => mutation.state.variables as AttendanceChange,
  });
  return useMemo(() => {
    const statusById = new Map(changes.map(({ entry, status }) => [entry.id, status]));
    return entries.map((entry) => {
      const status = statusById.get(entry.id);
      return status ? { ...entry, status } : entry;
    });
  }, [changes, entries]);
}

export function useAttendance(entries: RosterEntry[]): Attendance {
  const { haptics } = useDevice();
  const unsavedChanges = useUnsavedChanges(entries);
  const { mutate } = useMutation<void, Error, AttendanceChange>({
    mutationKey: [MUTATION_NAME],
    // Sends changes one at a time, so that the last tap decides.
    scope: { id: MUTATION_NAME },
    mutationFn: ({ entry, status }) => updateEntry(entry.id, { status }),
    onSuccess(_result, { entry, status, isUndo }) {
      clearUnsavedMark(entry.id);
      if (isUndo) return;
      showToast(t(`roster.marked.${status}`, { name: formatEntryName(entry) }), {
        label: t('common.undo'),
        onPress: () => mutate({ entry, status: entry.status as AttendanceStatus, isUndo: true }),
      });
    },
    onError(error, { entry, status }) {
      if (isOutage(error)) storeUnsavedMark(getSavedEntry(entry), status);
      else clearUnsavedMark(entry.id);
      haptics.playResult('error');
      const reason = getErrorMessage(error);
      showToast(t('roster.markFailed', { name: formatEntryName(entry), reason }));
    },
  });
  return {
    unsavedEntries: unsavedChanges.map(({ entry }) => entry),
    markAttendance(entry, status) {
      haptics.playSelection();
      mutate({ entry, status });
    },
    retryUnsavedChanges: () => unsavedChanges.forEach((change) => mutate(change)),
  };
}
