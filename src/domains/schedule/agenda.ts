import { groupIntoSections, type SectionItem } from '@/core/sections';
import { formatEventVenue, getFirstDay, getLastDay } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import type { Reservation, ReservationsByEventId } from '@/domains/reservations/rules';

import { getDay } from './days';
import type { ScheduleItem } from './types';

/** Milliseconds since the epoch; `endsAt` is exclusive. */
export interface TimeRange {
  startsAt: number;
  endsAt: number;
}

/** An item, an event, or an item together with its linked event. */
export interface AgendaEntry extends TimeRange {
  key: string;
  title: string;
  place: string | null;
  firstDay: number;
  lastDay: number;
  item?: ScheduleItem;
  event?: CampusEvent;
  reservation?: Reservation;
  isFavorite?: boolean;
}

export type ItemEntry = AgendaEntry & { item: ScheduleItem };

/** An entry under the heading of `day`. */
export interface AgendaRow {
  entry: AgendaEntry;
  day: number;
}

export interface AgendaSources {
  items: ScheduleItem[];
  /** The events that the user can see, without duplicates. */
  events: CampusEvent[];
  favoriteIds: ReadonlySet<string>;
  reservations: ReservationsByEventId;
}

export function parseTimeRange(source: { startsAt: string; endsAt: string }): TimeRange {
  return { startsAt: Date.parse(source.startsAt), endsAt: Date.parse(source.endsAt) };
}

function getDayRange({ startsAt, endsAt }: TimeRange) {
  return { firstDay: getDay(startsAt), lastDay: getDay(Math.max(startsAt, endsAt - 1)) };
}

function buildItemEntry(item: ScheduleItem): AgendaEntry {
  const range = parseTimeRange(item);
  const { title, place } = item;
  return { key: `item:${item.id}`, title, place, ...range, ...getDayRange(range), item };
}

function buildEventEntry(event: CampusEvent): AgendaEntry {
  const range = parseTimeRange(event);
  const dayRange = getDayRange(
    event.allDay ? { startsAt: getFirstDay(event), endsAt: getLastDay(event) } : range,
  );
  const place = formatEventVenue(event);
  return { key: `event:${event.id}`, title: event.title, place, ...range, ...dayRange, event };
}

function compareEntries(left: AgendaEntry, right: AgendaEntry): number {
  return (
    left.startsAt - right.startsAt || left.endsAt - right.endsAt || (left.key < right.key ? -1 : 1)
  );
}

/** Every item, and each reserved, favourited or linked event once, sorted by start and end. */
export function buildAgenda(sources: AgendaSources): AgendaEntry[] {
  const { items, events, favoriteIds, reservations } = sources;
  const itemByEventId = new Map(items.map((item) => [item.eventId, item]));
  const eventEntries = events.flatMap((event) => {
    const item = itemByEventId.get(event.id);
    const reservation = reservations.get(event.id);
    const isFavorite = favoriteIds.has(event.id);
    if (!item && !reservation && !isFavorite) return [];
    return [{ ...buildEventEntry(event), item, reservation, isFavorite }];
  });
  const mergedItems = new Set(eventEntries.map((entry) => entry.item));
  const itemEntries = items.filter((item) => !mergedItems.has(item)).map(buildItemEntry);
  return [...eventEntries, ...itemEntries].sort(compareEntries);
}

export function hasItem(entry: AgendaEntry): entry is ItemEntry {
  return entry.item !== undefined;
}

export function isCancelled(entry: AgendaEntry): boolean {
  return entry.event?.status === 'cancelled';
}

/** The entries that take place from `firstDay` to `lastDay`, inclusive. */
export function listEntriesBetween(
  entries: AgendaEntry[],
  firstDay: number,
  lastDay: number,
): AgendaEntry[] {
  return entries.filter(
    (entry) => entry.firstDay <= lastDay && entry.lastDay >= firstDay && !isCancelled(entry),
  );
}

/** Sections from `firstDay` on. An entry that began earlier is listed under `firstDay`. */
export function groupEntriesByDay(
  entries: AgendaEntry[],
  firstDay: number,
): SectionItem<number, AgendaRow>[] {
  const rows = entries
    .filter((entry) => entry.lastDay >= firstDay)
    .map((entry) => ({ entry, day: Math.max(entry.firstDay, firstDay) }))
    .sort((left, right) => left.day - right.day);
  return groupIntoSections(rows, (row) => row.day);
}
