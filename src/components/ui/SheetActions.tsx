import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/core/useAnnouncement';
import { spacing } from '@/tokens';

import { Banner } from './Banner';
import { Box } from './Box';

interface SheetActionsProps {
  /** Why the last attempt failed. */
  errorMessage?: string;
  /** The buttons, the main one first. */
  children: ReactNode;
}

export function SheetActions({ errorMessage, children }: SheetActionsProps) {
  useAnnouncement(errorMessage);
  return (
    <Box gap="sm" style={styles.actions}>
      {!!errorMessage && <Banner tone="red" title={errorMessage} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
