import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { fetchItems } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { getChangedFields } from '@/core/edits';
import {
  enqueueChange,
  findQueuedChange,
  retryRefusedChanges,
  useChangeQueue,
} from '@/core/sync/changeQueue';
import type { ChangeHandler } from '@/core/sync/changeReplay';
import { updateQueryData } from '@/core/sync/queryClient';
import { useFlags } from '@/domains/campus/queries';
import type { CampusEvent } from '@/domains/events/types';

import { applyQueuedChanges, getItemFields } from './items';
import type { ScheduleItem } from './types';

/** The prefix of the schedule's queries. */
export const SCHEDULE_QUERY_KEY = ['schedule'];

export const savedItemsQueryOptions = queryOptions({
  queryKey: [...SCHEDULE_QUERY_KEY, 'items'],
  queryFn: () => fetchItems<ScheduleItem>('/schedule-items'),
  meta: { persistence: 'essential' },
});

export const scheduleItemChangeHandler: ChangeHandler = {
  onApplied: ({ resourceId, method }, responseBody) =>
    updateQueryData<ScheduleItem[]>(savedItemsQueryOptions.queryKey, (items) => [
      ...items.filter((item) => item.id !== resourceId),
      ...(method === 'PUT' ? [responseBody as ScheduleItem] : []),
    ]),
};

export function useSavedItemsQuery(): UseQueryResult<ScheduleItem[]> {
  return useQuery({ ...savedItemsQueryOptions, enabled: useFlags().schedule });
}

/** The user's items with queued changes applied; empty while the feature is disabled. */
export function useScheduleItems(): ScheduleItem[] {
  const isEnabled = useFlags().schedule;
  const { data: savedItems } = useSavedItemsQuery();
  const changes = useChangeQueue((queue) => queue.changes);
  return useMemo(
    () => (isEnabled ? applyQueuedChanges(savedItems ?? [], changes) : []),
    [isEnabled, savedItems, changes],
  );
}

/** The ended events of the user's agenda, which the event sync does not keep. */
export function usePastEvents(): CampusEvent[] | undefined {
  const flags = useFlags();
  return useQuery({
    queryKey: [...SCHEDULE_QUERY_KEY, 'pastEvents'],
    queryFn: () => fetchItems<CampusEvent>('/schedule/past-events'),
    enabled: flags.schedule && flags.events,
    meta: { persistence: 'evictable' },
  }).data;
}

/** The fields that the item's queued change writes; null if it writes them all or deletes the item. */
export function listQueuedFields(itemId: string): string[] | null {
  const change = findQueuedChange('schedule-items', itemId);
  if (!change) return [];
  return (change.body as Schemas['ScheduleItemWrite'] | undefined)?.changedFields ?? null;
}

/**
 * Creates `item` if the server lacks it, and otherwise writes `changedFields`, or every field for
 * null. Resolves once the change is stored on the phone.
 */
export function saveScheduleItem(
  item: ScheduleItem,
  changedFields: string[] | null = null,
): Promise<void> {
  return enqueueChange({
    collection: 'schedule-items',
    resourceId: item.id,
    method: 'PUT',
    body: { ...getItemFields(item), changedFields: changedFields ?? undefined },
  });
}

/** Writes only the differences from `previousItem`, so that another device's other edits stay. */
export function editScheduleItem(item: ScheduleItem, previousItem: ScheduleItem): Promise<void> {
  const queuedFields = listQueuedFields(item.id);
  const editedFields = Object.keys(getChangedFields(previousItem, getItemFields(item)));
  return saveScheduleItem(item, queuedFields && [...new Set([...queuedFields, ...editedFields])]);
}

export function deleteScheduleItem(itemId: string): Promise<void> {
  return enqueueChange({ collection: 'schedule-items', resourceId: itemId, method: 'DELETE' });
}

/** Sends the changes that were refused while the feature was disabled, once it is enabled. */
export function useScheduleChangeRetry(): void {
  const isEnabled = useFlags().schedule;
  useEffect(() => {
    if (isEnabled) void retryRefusedChanges('feature_disabled');
  }, [isEnabled]);
}
