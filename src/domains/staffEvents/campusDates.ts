/** Calendar dates (YYYY-MM-DD) in the campus time zone, which may differ from the device's. */
import moment from 'moment';

import { ISO_DATE_FORMAT } from '@/core/dates';

/** An IANA name. While the configuration has not loaded it is undefined: the device's zone. */
export type TimeZone = string | undefined;

/** The wall-clock time of `timeZone` at `instant`, encoded as milliseconds in UTC. */
function getWallClockTime(instant: number, timeZone: TimeZone): number {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  }).formatToParts(instant);
  const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  // Some engines format midnight as hour 24.
  const hour = getPart('hour') % 24;
  return Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'), hour, getPart('minute'));
}

export function getCampusDate(instant: number, timeZone: TimeZone): string {
  return moment.utc(getWallClockTime(instant, timeZone)).format(ISO_DATE_FORMAT);
}

export function getCampusMidnight(date: string, timeZone: TimeZone): string {
  const utcMidnight = moment.utc(date, ISO_DATE_FORMAT).valueOf();
  const getUtcOffset = (instant: number) => getWallClockTime(instant, timeZone) - instant;
  // The offset is read twice because it can change between UTC midnight and campus midnight.
  const estimate = utcMidnight - getUtcOffset(utcMidnight);
  return new Date(utcMidnight - getUtcOffset(estimate)).toISOString();
}
