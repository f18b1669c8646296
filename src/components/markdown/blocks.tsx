import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/core/theme';
import { radius, spacing } from '@/tokens';

const MIN_COLUMN_WIDTH = 104;

interface BlockProps {
  children: ReactNode;
}

export function Heading({ children }: BlockProps) {
  return <View style={useStyles().heading}>{children}</View>;
}

export function Quote({ children }: BlockProps) {
  return <View style={useStyles().quote}>{children}</View>;
}

export function CodeBlock({ code }: { code: string }) {
  return (
    <Text variant="mono" selectable style={useStyles().code}>
      {code.trimEnd()}
    </Text>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function ListItem({ marker, children }: BlockProps & { marker: string }) {
  return (
    <Box isRow align="flex-start" gap="xs">
      <Text variant="paragraph" color="blue" isCentered style={useStyles().marker}>
        {marker}
      </Text>
      <Box isFlexible gap="sm">
        {children}
      </Box>
    </Box>
  );
}

/** Fills the screen's width, and scrolls sideways if its columns would become too narrow. */
export function Table({ columnCount, children }: BlockProps & { columnCount: number }) {
  const styles = useStyles();
  const width = columnCount * MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.table}
      contentContainerStyle={styles.tableContent}
    >
      <View style={[styles.tableContent, { width }]}>{children}</View>
    </ScrollView>
  );
}

export function TableRow({ isHeader, children }: BlockProps & { isHeader: boolean }) {
  const styles = useStyles();
  return <View style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>{children}</View>;
}

export function TableCell({ children }: BlockProps) {
  return <View style={useStyles().cell}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  quote: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tones.blue.tint,
  },
  code: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.fill },
  divider: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.separator },
  marker: { minWidth: spacing.gutter, fontWeight: '800' },
  table: {
    flexGrow: 0,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  tableContent: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.fill },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.separator },
  cell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
}));
