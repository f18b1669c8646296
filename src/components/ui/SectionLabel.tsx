import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/tokens';

import { Box } from './Box';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A count or other short text at the right. */
  detail?: string;
  /** A badge at the right. */
  children?: ReactNode;
}

export function SectionLabel({ title, detail, children }: SectionLabelProps) {
  return (
    <Box isRow isWrapping gap="sm" justify="space-between" style={styles.row}>
      <Text role="heading" variant="label" color="mutedText" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flexShrink: 1 },
});
