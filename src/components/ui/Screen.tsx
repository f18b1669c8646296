import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/core/theme';
import { spacing } from '@/tokens';

interface ScreenProps {
  /** Set when a tab bar or a `Footer` already covers the bottom inset. */
  hasBottomBar?: boolean;
  children: ReactNode;
}

/** The background and safe area of every screen. */
export function Screen({ hasBottomBar, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const style = {
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
    backgroundColor: useColors().background,
  };
  return <View style={style}>{children}</View>;
}

const contentPadding = { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl };

export const screenStyles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  listContent: contentPadding,
  scrollContent: { ...contentPadding, gap: spacing.md, paddingTop: spacing.xs },
  formContent: { ...contentPadding, gap: spacing.gutter, paddingTop: spacing.sm },
});
