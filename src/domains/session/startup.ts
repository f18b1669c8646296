import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { httpClient } from '@/core/api/httpClient';
import { watchAppState } from '@/core/appState';
import { addRetryTask, watchConnectivity } from '@/core/connectivity';
import type { DeviceAdapters } from '@/core/device/types';
import { restoreLanguagePreference } from '@/core/i18n/language';
import { refetchFailedQueries } from '@/core/sync/queryClient';

import { restoreSession } from './lifecycle';
import { sendPendingRevocation } from './revocation';

async function restoreStoredState(device: DeviceAdapters): Promise<void> {
  await restoreLanguagePreference();
  await restoreSession(device);
  void sendPendingRevocation(device.secureStorage);
}

/** Connects the app to its server and storage. Returns true once restored; awaits no request. */
export function useStartup(device: DeviceAdapters, apiUrl: string): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    httpClient.defaults.baseURL = apiUrl;
    const stopFunctions = [
      watchAppState(),
      watchConnectivity(`${apiUrl}/health`, () => httpClient.head('/health')),
      addRetryTask(refetchFailedQueries),
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void sendPendingRevocation(device.secureStorage);
      }),
    ];
    restoreStoredState(device)
      // An unreadable session leads to the sign-in screen.
      .catch((error: unknown) => console.warn('session restore failed:', error))
      .finally(() => setIsReady(true));
    return () => stopFunctions.forEach((stop) => stop());
  }, [apiUrl, device]);

  return isReady;
}
