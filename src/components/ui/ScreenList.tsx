import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type RefObject, useRef } from 'react';

import { usePullToRefresh } from '@/core/sync/usePullToRefresh';

import { screenStyles } from './Screen';

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Replaces the list's own ref, for a screen that scrolls it. */
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A screen's virtualized list. It refreshes on a pull, and returns to its top on a tap of its tab. */
export function ScreenList<Item>({ listRef, ...listProps }: ScreenListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  return (
    <FlashList
      ref={ref}
      {...usePullToRefresh()}
      contentContainerStyle={screenStyles.listContent}
      keyboardShouldPersistTaps="handled"
      // Otherwise a filter change scrolls the list to follow its first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
