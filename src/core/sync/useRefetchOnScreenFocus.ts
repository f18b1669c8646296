import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { queryClient } from './queryClient';

/** Refetches the stale queries of a screen that stays mounted. `queryKey` must keep its identity. */
export function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryKey]),
  );
}
