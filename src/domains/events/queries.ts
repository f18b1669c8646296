import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { queryClient } from '@/core/sync/queryClient';
import { type QueryState, withoutRefusedData } from '@/core/sync/queryState';
import { useFlags } from '@/domains/campus/queries';

import { type EventCache, mergeEventSync } from './sync';
import type { CampusEvent } from './types';

/** Invalidating this key also refreshes every query whose key starts with it. */
export const EVENTS_QUERY_KEY = ['events'];
/** The prefix of the console's queries, so that a change to any event refreshes them. */
export const CONSOLE_QUERY_KEY = [...EVENTS_QUERY_KEY, 'console'];

async function syncEvents(): Promise<EventCache> {
  const cache = queryClient.getQueryData<EventCache>(EVENTS_QUERY_KEY);
  const sync = await fetchData<Schemas['EventSync']>('/events', {
    params: { updatedSince: cache?.syncedAt },
  });
  return mergeEventSync(cache?.events ?? [], sync, Date.now());
}

function selectEvents(cache: EventCache): CampusEvent[] {
  return cache.events;
}

/** Upcoming and recently ended events, sorted by start time. */
export function useEvents(): UseQueryResult<CampusEvent[]> {
  return useQuery({
    queryKey: EVENTS_QUERY_KEY,
    queryFn: syncEvents,
    select: selectEvents,
    enabled: useFlags().events,
    meta: { persistence: 'essential' },
  });
}

export function fetchEvent(eventId: string): Promise<CampusEvent> {
  return fetchData(`/events/${eventId}`);
}

/** Reads the synced list, and asks the server only for an event that is not in it. */
export function useEvent(eventId: string): QueryState<CampusEvent> {
  const eventsQuery = useEvents();
  const syncedEvent = eventsQuery.data?.find((event) => event.id === eventId);
  const detailQuery = useQuery({
    queryKey: [...EVENTS_QUERY_KEY, eventId],
    queryFn: () => fetchEvent(eventId),
    enabled: !syncedEvent,
    meta: { persistence: 'evictable' },
  });
  if (syncedEvent) return { data: syncedEvent, error: null, refetch: eventsQuery.refetch };
  return withoutRefusedData(detailQuery);
}

/** Whether the synced list lacks the event. That proves nothing for one that has long ended. */
export function useIsEventRemoved(eventId: string | null | undefined): boolean {
  const { data: events, isEnabled } = useEvents();
  return !!eventId && isEnabled && events !== undefined && !events.some(({ id }) => id === eventId);
}
