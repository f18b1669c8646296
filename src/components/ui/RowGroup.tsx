import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from './CardSegment';

/** A card of a few rows with separators. Long lists use `SectionList`. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
