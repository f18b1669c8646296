import { t } from 'i18next';
import moment from 'moment';

import { formatDate, formatTimeRange } from '@/core/dates';
import { joinDetails } from '@/core/text';

import type { CampusEvent } from './types';

const HALF_DAY_MS = 12 * 60 * 60 * 1000;

/**
 * An instant on the event's first day. An all-day event starts at campus midnight; noon of that
 * day has the same date on a device up to 12 hours away.
 */
export function getFirstDay(event: CampusEvent): number {
  return Date.parse(event.startsAt) + (event.allDay ? HALF_DAY_MS : 0);
}

/** An instant on the last day of an all-day event, which ends at campus midnight. */
export function getLastDay(event: CampusEvent): number {
  return Date.parse(event.endsAt) - HALF_DAY_MS;
}

export function formatEventTime(event: CampusEvent): string {
  if (!event.allDay) return formatTimeRange(event.startsAt, event.endsAt);
  const lastDay = getLastDay(event);
  return moment(lastDay).isAfter(getFirstDay(event), 'day')
    ? t('events.allDayUntil', { date: formatDate(lastDay, 'day') })
    : t('events.allDay');
}

export function formatEventVenue(event: CampusEvent): string {
  return event.venue || (event.onlineUrl ? t('events.online') : '');
}

/** "12:20–13:00 · Main Hall 201" */
export function formatTimeAndVenue(event: CampusEvent): string {
  return joinDetails(formatEventTime(event), formatEventVenue(event));
}

/** "Wed 13 Jan · 12:20–13:00 · Main Hall 201" */
export function formatEventSummary(event: CampusEvent): string {
  return joinDetails(formatDate(getFirstDay(event), 'day'), formatTimeAndVenue(event));
}
