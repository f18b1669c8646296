import { useMutation, useMutationState } from '@tanstack/react-query';
import { t } from 'i18next';
import { useMemo, useState } from 'react';

import { getErrorMessage, isOutage } from '@/core/api/errors';
import { useDevice } from '@/core/dependencies';
import { showToast } from '@/core/toast';

import type { AttendanceStatus, RosterEntry } from './entries';
import { formatEntryName } from './format';
import { updateEntry } from './queries';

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
  retryUnsaved(): void;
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
  const [failedChanges, setFailedChanges] = useState<AttendanceChange[]>([]);
  const { mutate } = useMutation<void, Error, AttendanceChange>({
    mutationKey: [MUTATION_NAME],
    // Sends changes one at a time, so that the last tap decides.
    scope: { id: MUTATION_NAME },
    mutationFn: ({ entry, status }) => updateEntry(entry.id, { status }),
    onMutate: ({ entry }) =>
      setFailedChanges((changes) => changes.filter((change) => change.entry.id !== entry.id)),
    onSuccess(_result, { entry, status, isUndo }) {
      if (isUndo) return;
      showToast(t(`roster.marked.${status}`, { name: formatEntryName(entry) }), {
        label: t('common.undo'),
        onPress: () => mutate({ entry, status: entry.status as AttendanceStatus, isUndo: true }),
      });
    },
    onError(error, change) {
      const { entry } = change;
      if (isOutage(error)) setFailedChanges((changes) => [...changes, change]);
      haptics.playResult('error');
      const reason = getErrorMessage(error);
      showToast(t('roster.markFailed', { name: formatEntryName(entry), reason }));
    },
  });
  // A change whose response was lost shows up in the refetched entries.
  const unsavedChanges = failedChanges.filter(({ entry, status }) =>
    entries.some((current) => current.id === entry.id && current.status !== status),
  );

  return {
    unsavedEntries: unsavedChanges.map(({ entry }) => entry),
    markAttendance(entry, status) {
      haptics.playSelection();
      mutate({ entry, status });
    },
    retryUnsaved: () => unsavedChanges.forEach((change) => mutate(change)),
  };
}
