import { t } from 'i18next';

import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';

import type { RosterEntry } from './entries';

export function formatEntryName(entry: RosterEntry): string {
  return entry.displayName ?? t('roster.deletedAccount');
}

/** "24L20117 · Law · in at 12:08" */
export function formatEntryDetails({
  studentNo,
  faculty,
  status,
  checkedInAt,
}: RosterEntry): string {
  return joinDetails(
    studentNo,
    faculty,
    status === 'no_show' && t('reservations.statuses.no_show'),
    status === 'attended' &&
      checkedInAt &&
      t('roster.checkedInAt', { time: formatDate(checkedInAt, 'time') }),
  );
}
