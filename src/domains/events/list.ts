import { groupIntoSections, type SectionItem } from '@/core/sections';

import { acceptsReservations, hasEnded } from './availability';
import { getFirstDay } from './format';
import type { CampusEvent, HostBody } from './types';

export interface EventFilter {
  hostBody: HostBody | null;
  isReservableOnly: boolean;
  isFavoritesOnly: boolean;
}

export const EMPTY_FILTER: EventFilter = {
  hostBody: null,
  isReservableOnly: false,
  isFavoritesOnly: false,
};

export function isFilterActive(filter: EventFilter): boolean {
  return filter.hostBody !== null || filter.isReservableOnly || filter.isFavoritesOnly;
}

export function filterEvents(
  events: CampusEvent[],
  filter: EventFilter,
  favoriteIds: ReadonlySet<string>,
  now: number,
): CampusEvent[] {
  return events.filter(
    (event) =>
      !hasEnded(event, now) &&
      (filter.hostBody === null || event.hostBody === filter.hostBody) &&
      (!filter.isReservableOnly || acceptsReservations(event, now)) &&
      (!filter.isFavoritesOnly || favoriteIds.has(event.id)),
  );
}

/** Runs for every event, and Date is much cheaper than moment's startOf. */
function getMonday(instant: number): number {
  const date = new Date(instant);
  const daysSinceMonday = (date.getDay() + 6) % 7;
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() - daysSinceMonday).getTime();
}

/** Keys each section by its Monday. A running event counts for the current week. */
export function groupEventsByWeek(
  events: CampusEvent[],
  now: number,
): SectionItem<number, CampusEvent>[] {
  return groupIntoSections(events, (event) => getMonday(Math.max(getFirstDay(event), now)));
}
