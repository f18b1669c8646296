import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/core/dependencies';
import type { NotificationAdapter, PermissionStatus } from '@/core/device/types';
import { queryClient } from '@/core/sync/queryClient';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Read again on every foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { notifications } = useDevice();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => notifications.getPermission() })
    .data;
}

/** Shows the system prompt if it can still be shown: once on iOS, twice on Android. */
export async function requestPermissionOnce(adapter: NotificationAdapter): Promise<void> {
  if ((await adapter.getPermission()) !== 'undetermined') return;
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await adapter.requestPermission());
}
