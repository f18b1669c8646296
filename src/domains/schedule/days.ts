/** A day is represented by its first instant in the device's time zone, in milliseconds. */
import moment from 'moment';

import { countCalendarDays, DAYS_PER_WEEK } from '@/core/dates';

export function getDay(instant: number): number {
  // Runs twice per agenda entry, and is much cheaper than moment's startOf.
  return new Date(instant).setHours(0, 0, 0, 0);
}

export function addDays(day: number, dayCount: number): number {
  return moment(day).add(dayCount, 'days').startOf('day').valueOf();
}

/** The first day of the week that contains `day`, with weeks counted from `today`. */
export function getWeekStart(day: number, today: number): number {
  const weekOffset = Math.floor(countCalendarDays(today, day) / DAYS_PER_WEEK);
  return addDays(today, weekOffset * DAYS_PER_WEEK);
}

export function listWeekDays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}
