import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/tokens';

interface BoxProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Lays the children out horizontally, centred vertically unless `align` is given. */
  isRow?: boolean;
  isWrapping?: boolean;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  ref?: Ref<View>;
}

/** A flex container spaced by tokens. */
export function Box({
  gap,
  isRow,
  isWrapping,
  isFlexible,
  align,
  justify,
  style,
  ...props
}: BoxProps) {
  const layout: ViewStyle = {
    flex: isFlexible ? 1 : undefined,
    flexDirection: isRow ? 'row' : 'column',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align ?? (isRow ? 'center' : 'stretch'),
    justifyContent: justify,
    gap: gap && spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
