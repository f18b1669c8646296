import { useEffect } from 'react';

import { useIsForeground } from '@/core/appState';
import { useIsOffline } from '@/core/connectivity';
import { useDependencies } from '@/core/dependencies';
import { queryClient } from '@/core/sync/queryClient';
import { PROFILE_QUERY_KEY, useSessionStore } from '@/domains/session/store';

import { connectLiveSocket } from './socket';

async function refreshTopic(topic: string): Promise<void> {
  // Waits for a request in flight: restarting it on every signal would starve a slow network.
  const filters = { queryKey: [topic] };
  if (queryClient.isFetching(filters) > 0) {
    await queryClient.refetchQueries(
      { ...filters, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

export function useLiveUpdates(): void {
  const { apiUrl } = useDependencies().environment;
  const sessionToken = useSessionStore((state) => state.session?.sessionToken);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!sessionToken || !isForeground || isOffline) return;
    return connectLiveSocket({
      apiUrl,
      sessionToken,
      onChange: (topics) => topics.forEach((topic) => void refreshTopic(topic)),
      // The 401 of this request ends the session.
      onSessionEnded: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
    });
  }, [apiUrl, isForeground, isOffline, sessionToken]);
}
