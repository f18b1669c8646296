import { useMemo } from 'react';

import type { QueryState } from '@/core/sync/queryState';
import { useFlags } from '@/domains/campus/queries';
import { useEvents } from '@/domains/events/queries';
import { useFavoriteIds } from '@/domains/favorites/queries';
import { useReservations, useReservationsQuery } from '@/domains/reservations/queries';

import { type AgendaEntry, buildAgenda } from './agenda';
import { usePastEvents, useSavedItemsQuery, useScheduleItems } from './queries';

export function useAgenda(): AgendaEntry[] {
  const areEventsEnabled = useFlags().events;
  const items = useScheduleItems();
  const { data: syncedEvents } = useEvents();
  const pastEvents = usePastEvents();
  const favoriteIds = useFavoriteIds();
  const reservations = useReservations();
  return useMemo(() => {
    // A recently ended event is in both lists, and the synced copy is the newer one.
    const allEvents = areEventsEnabled ? [...(pastEvents ?? []), ...(syncedEvents ?? [])] : [];
    const events = [...new Map(allEvents.map((event) => [event.id, event])).values()];
    return buildAgenda({ items, events, favoriteIds, reservations });
  }, [areEventsEnabled, items, syncedEvents, pastEvents, favoriteIds, reservations]);
}

/** A source of the agenda that has not loaded, without which an empty agenda proves nothing. */
export function useUnloadedAgendaQuery(): QueryState<unknown> | undefined {
  const queries = [useSavedItemsQuery(), useEvents(), useReservationsQuery()];
  return queries.find((query) => query.isEnabled && query.data === undefined);
}
