import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { queryClient, updateQueryData } from '@/core/sync/queryClient';
import { CONSOLE_QUERY_KEY } from '@/domains/events/queries';

import type { Roster, RosterEntry } from './entries';

function getRosterQueryKey(eventId: string): string[] {
  return [...CONSOLE_QUERY_KEY, 'roster', eventId];
}

function convertToRoster({ event, items }: Schemas['Roster']): Roster {
  return { event, entries: items };
}

async function fetchRoster(eventId: string): Promise<Roster> {
  return convertToRoster(await fetchData<Schemas['Roster']>(`/events/${eventId}/reservations`));
}

/** Holds other people's data, so it has no `meta.persistence`. */
export function useRosterQuery(eventId: string): UseQueryResult<Roster> {
  return useQuery({ queryKey: getRosterQueryKey(eventId), queryFn: () => fetchRoster(eventId) });
}

/** Refetches the roster and the console's counts. */
export function refreshConsole(): void {
  void queryClient.invalidateQueries({ queryKey: CONSOLE_QUERY_KEY });
}

/** The cached copy of `entry`, without any change that is being saved. */
export function getSavedEntry(entry: RosterEntry): RosterEntry {
  const roster = queryClient.getQueryData<Roster>(getRosterQueryKey(entry.eventId));
  return roster?.entries.find(({ id }) => id === entry.id) ?? entry;
}

export function storeEntry(entry: RosterEntry): Promise<void> {
  return updateQueryData<Roster>(getRosterQueryKey(entry.eventId), (roster) => ({
    ...roster,
    entries: roster.entries.map((other) => (other.id === entry.id ? entry : other)),
  }));
}

export async function updateEntry(
  entryId: string,
  changes: Schemas['ReservationUpdate'],
): Promise<void> {
  try {
    const response = await httpClient.patch<RosterEntry>(`/reservations/${entryId}`, changes);
    await storeEntry(response.data);
  } finally {
    // A cancellation moves the waitlist, and a refusal means that the roster is out of date.
    refreshConsole();
  }
}

export async function markRemainingNoShow(eventId: string): Promise<void> {
  const response = await httpClient.post<Schemas['Roster']>(`/events/${eventId}/no-shows`);
  await updateQueryData(getRosterQueryKey(eventId), () => convertToRoster(response.data));
  refreshConsole();
}

/** Resolves to the number of recipients. */
export async function sendAnnouncement(
  eventId: string,
  body: Schemas['AnnouncementCreate'],
): Promise<number> {
  const path = `/events/${eventId}/announcements`;
  return (await httpClient.post<Schemas['AnnouncementResult']>(path, body)).data.recipientCount;
}
