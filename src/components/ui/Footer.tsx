import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { spacing } from '@/tokens';

/** Holds a screen's main actions above the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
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
