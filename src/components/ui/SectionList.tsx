import type { ReactElement } from 'react';

import type { SectionHeader, SectionItem } from '@/core/sections';

import { CardSegment } from './CardSegment';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface SectionListProps<Key, Row> extends Omit<
  ScreenListProps<SectionItem<Key, Row>>,
  'renderItem' | 'keyExtractor'
> {
  getRowKey(row: Row): string;
  renderHeader(header: SectionHeader<Key>): ReactElement;
  renderRow(row: Row): ReactElement;
}

/** A `ScreenList` of labelled cards; `data` is from `groupIntoSections`. */
export function SectionList<Key, Row>(props: SectionListProps<Key, Row>) {
  const { getRowKey, renderHeader, renderRow, ...listProps } = props;
  return (
    <ScreenList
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
