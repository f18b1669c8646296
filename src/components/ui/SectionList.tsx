import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import type { SectionHeader, SectionItem } from '@/core/sections';
import { usePullToRefresh } from '@/core/sync/usePullToRefresh';

import { CardSegment } from './CardSegment';
import { screenStyles } from './Screen';

interface SectionListProps<Key, Row> extends Omit<
  FlashListProps<SectionItem<Key, Row>>,
  'renderItem' | 'keyExtractor'
> {
  getRowKey(row: Row): string;
  renderHeader(header: SectionHeader<Key>): ReactElement;
  renderRow(row: Row): ReactElement;
  ref?: Ref<FlashListRef<SectionItem<Key, Row>>>;
}

/** A virtualized list of labelled cards with pull to refresh; `data` is from `groupIntoSections`. */
export function SectionList<Key, Row>(props: SectionListProps<Key, Row>) {
  const { getRowKey, renderHeader, renderRow, ...listProps } = props;
  return (
    <FlashList
      {...usePullToRefresh()}
      contentContainerStyle={screenStyles.listContent}
      keyboardShouldPersistTaps="handled"
      // Otherwise a filter change scrolls the list to follow its first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={(item) => item.type}
      keyExtractor={(item) => (item.type === 'row' ? getRowKey(item.row) : `header:${item.key}`)}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          renderHeader(item)
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.row)}
          </CardSegment>
        )
      }
      {...listProps}
    />
  );
}
