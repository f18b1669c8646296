import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useMemo } from 'react';

import { getErrorMessage } from '@/core/api/errors';
import { fetchItems } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import type { NotificationAdapter } from '@/core/device/types';
import {
  enqueueChange,
  type QueuedChange,
  removeChange,
  useChangeQueue,
} from '@/core/sync/changeQueue';
import type { ChangeHandler } from '@/core/sync/changeReplay';
import { updateQueryData } from '@/core/sync/queryClient';
import { showToast } from '@/core/toast';
import { useFlags } from '@/domains/campus/queries';
import { requestPermissionOnce } from '@/domains/notifications/permission';

const FAVORITES_QUERY_KEY = ['favorites'];

function applyChanges(eventIds: string[], changes: QueuedChange[]): Set<string> {
  const favoriteIds = new Set(eventIds);
  for (const { collection, method, resourceId } of changes) {
    if (collection !== 'favorites') continue;
    if (method === 'PUT') favoriteIds.add(resourceId);
    else favoriteIds.delete(resourceId);
  }
  return favoriteIds;
}

export const favoriteChangeHandler: ChangeHandler = {
  onApplied: (change) =>
    updateQueryData<string[]>(FAVORITES_QUERY_KEY, (ids) => [...applyChanges(ids, [change])]),
  onRefused(change, error) {
    showToast(getErrorMessage(error));
    return removeChange(change);
  },
};

async function fetchFavoriteIds(): Promise<string[]> {
  const favorites = await fetchItems<Schemas['FavoriteRead']>('/favorites');
  return favorites.map((favorite) => favorite.eventId);
}

/** The identifiers of favourited events, with queued changes applied. */
export function useFavoriteIds(): ReadonlySet<string> {
  const { data: savedIds } = useQuery({
    queryKey: FAVORITES_QUERY_KEY,
    queryFn: fetchFavoriteIds,
    enabled: useFlags().events,
    meta: { persistence: 'essential' },
  });
  const changes = useChangeQueue((queue) => queue.changes);
  return useMemo(() => applyChanges(savedIds ?? [], changes), [savedIds, changes]);
}

/** False while online, when a change leaves the queue too soon for a mark to be useful. */
export function useIsFavoriteWaitingToSync(eventId: string): boolean {
  const isQueued = useChangeQueue((queue) =>
    queue.changes.some(
      (change) => change.collection === 'favorites' && change.resourceId === eventId,
    ),
  );
  return useIsOffline() && isQueued;
}

/** The permission banner may have scrolled out of view. */
async function warnIfRemindersAreOff(adapter: NotificationAdapter): Promise<void> {
  await requestPermissionOnce(adapter);
  if ((await adapter.getPermission()) !== 'denied') return;
  showToast(t('notifications.permission.noReminder'), {
    label: t('common.settings'),
    onPress: adapter.openSystemSettings,
  });
}

export function useSetFavorite(): (eventId: string, isFavorite: boolean) => void {
  const device = useDevice();
  return useCallback(
    (eventId, isFavorite) => {
      device.haptics.playSelection();
      const method = isFavorite ? 'PUT' : 'DELETE';
      void enqueueChange({ collection: 'favorites', resourceId: eventId, method });
      if (isFavorite) void warnIfRemindersAreOff(device.notifications);
    },
    [device],
  );
}
