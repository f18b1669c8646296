import type { Schemas } from '@/core/api/types';

import type { CampusEvent } from './types';

export interface EventCache {
  /** Sorted by start time. */
  events: CampusEvent[];
  /** The server's cursor for the next incremental sync. */
  syncedAt: string;
}

// An event stays after its end, so that its ticket and its agenda entry still open offline.
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export function mergeEventSync(
  cachedEvents: CampusEvent[],
  sync: Schemas['EventSync'],
  now: number,
): EventCache {
  const eventById = new Map([...cachedEvents, ...sync.items].map((event) => [event.id, event]));
  for (const removedId of sync.removedIds) eventById.delete(removedId);
  const events = [...eventById.values()]
    .filter((event) => Date.parse(event.endsAt) > now - RETENTION_MS)
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));
  return { events, syncedAt: sync.syncedAt };
}
