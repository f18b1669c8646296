import { useState } from 'react';

import { queryClient } from './queryClient';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** List props that refetch every query in use. Background refetches show no spinner. */
export function usePullToRefresh(): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
