import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '@/core/sync/usePullToRefresh';

import { screenStyles } from './Screen';

/** A tab's short content, which scrolls and refreshes like a `ScreenList`. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const ref = useRef<ScrollView>(null);
  useScrollToTop(ref);
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={screenStyles.listContent}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
    >
      {children}
    </ScrollView>
  );
}
