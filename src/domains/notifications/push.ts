import { useQuery } from '@tanstack/react-query';

import { httpClient } from '@/core/api/httpClient';
import { useDevice } from '@/core/dependencies';
import type { NotificationAdapter, PushToken } from '@/core/device/types';

import { useNotificationPermission } from './permission';

async function registerPushToken(adapter: NotificationAdapter): Promise<PushToken | null> {
  const pushToken = await adapter.getPushToken();
  if (pushToken) {
    const path = `/device-tokens/${encodeURIComponent(pushToken.token)}`;
    await httpClient.put(path, { platform: pushToken.platform });
  }
  return pushToken;
}

/** A query, so that it repeats on foreground and reconnection and picks up a rotated token. */
export function usePushRegistration(): void {
  const { notifications } = useDevice();
  useQuery({
    queryKey: ['pushToken'],
    queryFn: () => registerPushToken(notifications),
    enabled: useNotificationPermission() === 'granted',
  });
}
