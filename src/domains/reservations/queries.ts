import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasErrorCode } from '@/core/api/errors';
import { deleteIfExists, fetchItems, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { queryClient, updateQueryData } from '@/core/sync/queryClient';
import { useFlags } from '@/domains/campus/queries';
import { EVENTS_QUERY_KEY } from '@/domains/events/queries';

import type { Reservation, ReservationsByEventId } from './rules';

const RESERVATIONS_QUERY_KEY = ['reservations'];

async function fetchHeldReservations(): Promise<Reservation[]> {
  const reservations = await fetchItems<Reservation>('/reservations');
  return reservations.filter((reservation) => reservation.status !== 'cancelled');
}

export function useReservationsQuery(): UseQueryResult<Reservation[]> {
  return useQuery({
    queryKey: RESERVATIONS_QUERY_KEY,
    queryFn: fetchHeldReservations,
    enabled: useFlags().events,
    meta: { persistence: 'essential' },
  });
}

export function useReservations(): ReservationsByEventId {
  const { data } = useReservationsQuery();
  return useMemo(() => new Map(data?.map((item) => [item.eventId, item])), [data]);
}

function storeReservation(eventId: string, reservation: Reservation | null): Promise<void> {
  return updateQueryData<Reservation[]>(RESERVATIONS_QUERY_KEY, (reservations) => [
    ...reservations.filter((other) => other.eventId !== eventId),
    ...(reservation ? [reservation] : []),
  ]);
}

async function requestReservation(
  eventId: string,
  body: Schemas['ReservationCreate'],
): Promise<Reservation> {
  try {
    return (await httpClient.post<Reservation>(`/events/${eventId}/reservation`, body)).data;
  } catch (error) {
    // An earlier attempt succeeded although its response was lost.
    const reservations = hasErrorCode(error, 'already_reserved')
      ? await fetchHeldReservations()
      : [];
    const existing = reservations.find((reservation) => reservation.eventId === eventId);
    if (!existing) throw error;
    return existing;
  }
}

export async function reserveEvent(
  eventId: string,
  body: Schemas['ReservationCreate'],
): Promise<void> {
  try {
    await storeReservation(eventId, await requestReservation(eventId, body));
  } finally {
    // A refusal means that the cached event is out of date too.
    void queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY });
  }
}

export async function cancelReservation(eventId: string): Promise<void> {
  await deleteIfExists(`/events/${eventId}/reservation`, 'reservation_not_found');
  await storeReservation(eventId, null);
  void queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY });
}
