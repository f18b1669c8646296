import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/core/dependencies';
import type { NotificationTarget } from '@/core/device/types';
import { queryClient } from '@/core/sync/queryClient';

export function openNotificationTarget(target: NotificationTarget): void {
  // A notification announces a change that the cache may not have yet.
  void queryClient.invalidateQueries();
  if (target.eventId) router.push(`/events/${target.eventId}`);
  else if (target.reportId) router.push(`/my-reports/${target.reportId}`);
  else if (target.scheduleItemId) router.push(`/schedule-items/${target.scheduleItemId}`);
}

export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  useEffect(() => notifications.subscribeToTaps(openNotificationTarget), [notifications]);
}
