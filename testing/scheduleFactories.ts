import { randomUUID } from 'node:crypto';

import { type AgendaSources, buildAgenda } from '@/domains/schedule/agenda';
import { DEFAULT_FIELDS } from '@/domains/schedule/items';
import type { ScheduleItem } from '@/domains/schedule/types';

import { getFutureInstant, HOUR_MS } from './factories';

/** A one-hour plan or a deadline, three days ahead unless `startsAt` is given. */
export function buildItem(overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  const startsAt = overrides.startsAt ?? getFutureInstant(72);
  const endsAt = new Date(Date.parse(startsAt) + (overrides.isDeadline ? 0 : HOUR_MS));
  return {
    ...DEFAULT_FIELDS,
    id: randomUUID(),
    title: 'First interview',
    startsAt,
    endsAt: endsAt.toISOString(),
    ...overrides,
  };
}

export function buildEntries(sources: Partial<AgendaSources>) {
  const emptySources = { items: [], events: [], reservations: new Map() };
  return buildAgenda({ ...emptySources, favoriteIds: new Set(), ...sources });
}
