import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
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
import { cancellationSchema } from '@/domains/roster/forms';

import { CancellationForm } from './CancellationForm';
import { EntryFacts } from './EntryFacts';

const ATTENDANCE_STATUSES: AttendanceStatus[] = ['confirmed', 'attended', 'no_show'];

interface EntrySheetProps {
  event: CampusEvent;
  entry: RosterEntry;
  isOpen: boolean;
  onMark: MarkAttendance;
  onClose(): void;
}

/**
 * One sheet holds both steps, because iOS cannot present a modal while it dismisses another.
 * Stays mounted while closed, so that a typed reason survives a tap outside the sheet.
 */
export function EntrySheet({ event, entry, isOpen, onMark, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancellationForm = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });
  const name = formatEntryName(entry);

  function closeSheet() {
    setIsCancelling(false);
    onClose();
  }

  function markAndClose(status: AttendanceStatus) {
    if (status !== entry.status) onMark(entry, status);
    onClose();
  }

  if (isCancelling) {
    return (
      <Sheet isOpen={isOpen} title={t('roster.cancel.title', { name })} onClose={closeSheet}>
        <CancellationForm
          entry={entry}
          form={cancellationForm}
          onCancelled={closeSheet}
          onDismiss={() => setIsCancelling(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} title={name} onClose={closeSheet}>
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
