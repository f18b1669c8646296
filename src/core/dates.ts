import { t } from 'i18next';
import moment, { type MomentInput } from 'moment';

import type { common } from './i18n/locales/common';

/** A calendar date as the API and route parameters write it. */
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

type DateFormat = keyof typeof common.en.dateFormats;

/** Formats in the app's language and the device's time zone. */
export function formatDate(instant: MomentInput, format: DateFormat): string {
  return moment(instant).format(t(`common.dateFormats.${format}`));
}

/** "12:20–13:00"; the end carries its date when it falls on another day. */
export function formatTimeRange(start: MomentInput, end: MomentInput): string {
  if (moment(start).isSame(end)) return formatDate(start, 'time');
  const endFormat = moment(start).isSame(end, 'day') ? 'time' : 'dayAndTime';
  return t('common.timeRange', {
    start: formatDate(start, 'time'),
    end: formatDate(end, endFormat),
  });
}

/** The time alone for today, otherwise the date and time. */
export function formatTimestamp(instant: MomentInput, now: number): string {
  return formatDate(instant, moment(instant).isSame(now, 'day') ? 'time' : 'dayAndTime');
}

export function countCalendarDays(from: MomentInput, to: MomentInput): number {
  return moment(to).startOf('day').diff(moment(from).startOf('day'), 'days');
}

/** "today", "tomorrow" or "in 3 days", for an instant that is not before today. */
export function formatDaysAhead(instant: MomentInput, now: number): string {
  const dayCount = countCalendarDays(now, instant);
  if (dayCount <= 0) return t('common.today');
  return dayCount === 1 ? t('common.tomorrow') : t('common.inDays', { count: dayCount });
}

/** The end after its start has moved. One that preceded the start stays, since that is a correction. */
export function moveEnd(endsAt: string, previousStartsAt: string, startsAt: string): string {
  const durationMs = moment(endsAt).diff(previousStartsAt);
  return durationMs < 0 ? endsAt : moment(startsAt).add(durationMs).toISOString();
}
