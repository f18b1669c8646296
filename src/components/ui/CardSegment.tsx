import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radius } from '@/tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card, so that a virtualized list can draw grouped cards row by row. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: colors.cardShadow,
  },
}));
