import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteIfExists, httpClient } from '@/core/api/httpClient';
import type { ItemList, Schemas } from '@/core/api/types';
import { queryClient } from '@/core/sync/queryClient';
import type { QueryState } from '@/core/sync/queryState';
import { type PagedList, usePagedList } from '@/core/sync/usePagedList';
import {
  CONSOLE_QUERY_KEY,
  EVENTS_QUERY_KEY,
  fetchEvent,
  useEvents,
} from '@/domains/events/queries';
import type { CampusEvent } from '@/domains/events/types';

import type { EventFields } from './fields';

export type ConsoleEvent = Schemas['ConsoleEvent'];
export type EventGroup = Schemas['EventGroup'];
export type ChangePreview = Schemas['EventChangePreview'];
type EventUpdate = Schemas['EventUpdate'];

export const EVENT_GROUPS: EventGroup[] = ['upcoming', 'drafts', 'past'];

const LISTS_QUERY_KEY = [...CONSOLE_QUERY_KEY, 'list'];

function getDetailQueryKey(eventId: string): string[] {
  return [...CONSOLE_QUERY_KEY, 'detail', eventId];
}

export function useConsoleEvents(group: EventGroup): PagedList<ConsoleEvent> {
  return usePagedList({
    queryKey: [...LISTS_QUERY_KEY, group],
    path: '/console/events',
    params: { group },
  });
}

function listCachedConsoleEvents(): ConsoleEvent[] {
  return queryClient
    .getQueriesData<InfiniteData<ItemList<ConsoleEvent>>>({ queryKey: LISTS_QUERY_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items);
}

/** Only the lists carry `isDeletable`. For a draft beyond the loaded pages, the server decides. */
export function useIsDraftDeletable(eventId: string): boolean {
  const drafts = useConsoleEvents('drafts').data;
  return drafts?.find(({ id }) => id === eventId)?.isDeletable ?? true;
}

/** The most recent copy of the event: from its own query, a console list or the synced list. */
export function useConsoleEvent(
  eventId: string,
): QueryState<CampusEvent> & { dataUpdatedAt: number } {
  const syncQuery = useEvents();
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: getDetailQueryKey(eventId),
    queryFn: () => fetchEvent(eventId),
    meta: { persistence: 'evictable' },
  });
  const [latestEvent] = [
    ...(data ? [data] : []),
    ...(syncQuery.data ?? []),
    ...listCachedConsoleEvents(),
  ]
    .filter((event) => event.id === eventId)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
  return {
    data: latestEvent,
    error,
    refetch,
    dataUpdatedAt: dataUpdatedAt || syncQuery.dataUpdatedAt,
  };
}

function invalidateEvents(): void {
  void queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY });
}

async function storeWrittenEvent(request: Promise<{ data: CampusEvent }>): Promise<void> {
  try {
    const event = (await request).data;
    queryClient.setQueryData(getDetailQueryKey(event.id), event);
  } finally {
    // A refusal means that the cached event is out of date too.
    invalidateEvents();
  }
}

/** A repeated `id` edits the draft that the earlier request created. */
export function createDraft(id: string, fields: EventFields): Promise<void> {
  const body: Schemas['EventCreateRequest'] = { ...fields, id, status: 'draft' };
  return storeWrittenEvent(httpClient.post('/events', body));
}

export function updateEvent(eventId: string, changes: EventUpdate): Promise<void> {
  return storeWrittenEvent(httpClient.patch(`/events/${eventId}`, changes));
}

export async function deleteDraft(eventId: string): Promise<void> {
  await deleteIfExists(`/events/${eventId}`, 'event_not_found');
  invalidateEvents();
}

/** Rejects as `updateEvent` would, and saves nothing. */
export async function previewChanges(
  eventId: string,
  changes: EventUpdate,
): Promise<ChangePreview> {
  return (await httpClient.post<ChangePreview>(`/events/${eventId}/change-preview`, changes)).data;
}

export function useStatusChangePreview(
  eventId: string,
  status: CampusEvent['status'],
  isEnabled: boolean,
): UseQueryResult<ChangePreview> {
  return useQuery({
    queryKey: [...CONSOLE_QUERY_KEY, 'statusChange', eventId, status],
    queryFn: () => previewChanges(eventId, { status }),
    // Favourites change the count without a live update, so it is refetched whenever it is shown.
    staleTime: 0,
    gcTime: 0,
    enabled: isEnabled,
  });
}
