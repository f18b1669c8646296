import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { CampusEvent } from '@/domains/events/types';
import type { MarkAttendance } from '@/domains/roster/attendance';
import {
  type AttendanceStatus,
  canMarkAttendance,
  type RosterEntry,
} from '@/domains/roster/entries';
import { formatEntryName } from '@/domains/roster/format';

import { CancellationForm } from './CancellationForm';
import { EntryFacts } from './EntryFacts';

const ATTENDANCE_STATUSES: AttendanceStatus[] = ['confirmed', 'attended', 'no_show'];

interface EntrySheetProps {
  event: CampusEvent;
  entry: RosterEntry;
  onMark: MarkAttendance;
  onClose(): void;
}

/** One sheet holds both steps, because iOS cannot present a modal while it dismisses another. */
export function EntrySheet({ event, entry, onMark, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const name = formatEntryName(entry);

  function markAndClose(status: AttendanceStatus) {
    if (status !== entry.status) onMark(entry, status);
    onClose();
  }

  if (isCancelling) {
    return (
      <Sheet isOpen title={t('roster.cancel.title', { name })} onClose={onClose}>
        <CancellationForm
          entry={entry}
          onCancelled={onClose}
          onDismiss={() => setIsCancelling(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <EntryFacts entry={entry} />
      {canMarkAttendance(event, entry) && (
        <SegmentedControl
          options={ATTENDANCE_STATUSES.map((value) => ({
            value,
            label: t(`roster.tiles.${value}`),
          }))}
          value={entry.status as AttendanceStatus}
          onChange={markAndClose}
        />
      )}
      {entry.status !== 'cancelled' && (
        <Button
          variant="dangerLink"
          label={t('roster.cancel.action')}
          onPress={() => setIsCancelling(true)}
        />
      )}
    </Sheet>
  );
}
