import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { queryClient } from './queryClient';

/** For a screen that stays mounted beneath others. `queryKey` must keep its identity. */
export function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryKey]),
  );
}
