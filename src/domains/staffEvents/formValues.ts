/** Conversions between an event, the values of its form and the fields of a request. */
import moment from 'moment';

import { ISO_DATE_FORMAT } from '@/core/dates';
import type { CampusEvent, HostBody } from '@/domains/events/types';

import { getCampusDate, getCampusMidnight, type TimeZone } from './campusDates';
import type { EventFields } from './fields';
import { getDefaultDeadline, isReservableHost } from './rules';

export interface EventValues {
  title: string;
  description: string;
  hostBody: HostBody;
  venue: string;
  onlineUrl: string;
  sourceUrl: string;
  allDay: boolean;
  /** With `allDay`, `startsAt` and `endsAt` are any instants on the first and the last day. */
  startsAt: string;
  endsAt: string;
  appOnly: boolean;
  reservable: boolean;
  capacity: string;
  hasCustomDeadline: boolean;
  /** Used only with `hasCustomDeadline`. */
  reserveDeadline: string;
}

type TimeRange = Pick<EventFields, 'startsAt' | 'endsAt'>;
type TimeValues = Pick<EventValues, 'allDay' | 'startsAt' | 'endsAt'>;

const DEFAULT_START_HOUR = 13;
const DEFAULT_END_HOUR = 14;

function buildDefaultRange(firstDay: moment.MomentInput, lastDay: moment.MomentInput): TimeRange {
  return {
    startsAt: moment(firstDay).startOf('day').hour(DEFAULT_START_HOUR).toISOString(),
    endsAt: moment(lastDay).startOf('day').hour(DEFAULT_END_HOUR).toISOString(),
  };
}

/** An all-day event runs from campus midnight to the campus midnight after its last day. */
export function getRequestRange(values: TimeValues, timeZone: TimeZone): TimeRange {
  const { allDay, startsAt, endsAt } = values;
  if (!allDay) return { startsAt, endsAt };
  return {
    startsAt: getCampusMidnight(moment(startsAt).format(ISO_DATE_FORMAT), timeZone),
    endsAt: getCampusMidnight(moment(endsAt).add(1, 'day').format(ISO_DATE_FORMAT), timeZone),
  };
}

function getFormRange({ allDay, startsAt, endsAt }: TimeValues, timeZone: TimeZone): TimeRange {
  const [start, end] = [new Date(startsAt), new Date(endsAt)];
  if (!allDay) return { startsAt: start.toISOString(), endsAt: end.toISOString() };
  const lastInstant = Math.max(start.getTime(), end.getTime() - 1);
  return buildDefaultRange(
    getCampusDate(start.getTime(), timeZone),
    getCampusDate(lastInstant, timeZone),
  );
}

export function acceptsAppReservations(
  values: Pick<EventValues, 'reservable' | 'hostBody'>,
): boolean {
  return values.reservable && isReservableHost(values.hostBody);
}

export function convertValuesToFields(values: EventValues, timeZone: TimeZone): EventFields {
  const { hasCustomDeadline, ...fields } = values;
  const reservable = acceptsAppReservations(values);
  return {
    ...fields,
    ...getRequestRange(values, timeZone),
    onlineUrl: values.onlineUrl || null,
    sourceUrl: values.sourceUrl || null,
    capacity: values.capacity ? Number(values.capacity) : null,
    reservable,
    reserveDeadline: reservable && hasCustomDeadline ? values.reserveDeadline : null,
  };
}

export function convertFieldsToValues(fields: EventFields, timeZone: TimeZone): EventValues {
  const { title, description, hostBody, venue, allDay, appOnly, reservable } = fields;
  return {
    title,
    description,
    hostBody,
    venue,
    allDay,
    appOnly,
    reservable,
    ...getFormRange(fields, timeZone),
    onlineUrl: fields.onlineUrl ?? '',
    sourceUrl: fields.sourceUrl ?? '',
    capacity: fields.capacity?.toString() ?? '',
    hasCustomDeadline: fields.reserveDeadline !== null,
    reserveDeadline: fields.reserveDeadline ?? getDefaultDeadline(fields.startsAt),
  };
}

/** Passes the event through the form's conversions, so that an untouched field compares equal. */
export function getEventFields(event: CampusEvent, timeZone: TimeZone): EventFields {
  const reserveDeadline = event.hasCustomDeadline
    ? new Date(event.reserveDeadline).toISOString()
    : null;
  const values = convertFieldsToValues({ ...event, reserveDeadline }, timeZone);
  return { ...convertValuesToFields(values, timeZone), reserveDeadline };
}

export function buildBlankFields(now: number): EventFields {
  const day = moment(now).add(1, 'week');
  return {
    title: '',
    description: '',
    hostBody: 'career_center',
    venue: '',
    onlineUrl: null,
    sourceUrl: null,
    allDay: false,
    ...buildDefaultRange(day, day),
    appOnly: false,
    reservable: true,
    capacity: null,
    reserveDeadline: null,
  };
}

/** Moves the copy by whole weeks to the first start after both the original's and `now`. */
export function buildDuplicateFields(original: EventFields, now: number): EventFields {
  const weekCount = Math.max(0, moment(now).diff(original.startsAt, 'weeks')) + 1;
  const shiftInstant = (instant: string) => moment(instant).add(weekCount, 'weeks').toISOString();
  return {
    ...original,
    startsAt: shiftInstant(original.startsAt),
    endsAt: shiftInstant(original.endsAt),
    reserveDeadline: original.reserveDeadline && shiftInstant(original.reserveDeadline),
    // The page describes the original's date.
    sourceUrl: null,
  };
}
