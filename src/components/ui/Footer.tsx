import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { spacing } from '@/tokens';

/** The longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 300;

/** Holds a screen's main actions above the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  // The second half of a double tap on the previous screen's footer must not press this one.
  const [pointerEvents, setPointerEvents] = useState<'none' | 'auto'>('none');
  useEffect(() => {
    const timer = setTimeout(setPointerEvents, DOUBLE_TAP_MS, 'auto');
    return () => clearTimeout(timer);
  }, []);
  return <View style={[useStyles().footer, { paddingBottom, pointerEvents }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
