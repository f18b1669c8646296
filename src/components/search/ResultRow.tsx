import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { buildSnippet } from '@/domains/search/highlight';
import { spacing } from '@/tokens';

import { HighlightedText } from './HighlightedText';
import type { SearchResult } from './resultGroups';

interface ResultRowProps {
  result: SearchResult;
  terms: string[];
  onOpen(): void;
}

export function ResultRow({ result, terms, onOpen }: ResultRowProps) {
  const snippet = useMemo(
    () => buildSnippet(result.title, result.getBody(), terms),
    [result, terms],
  );

  function openResult() {
    onOpen();
    result.openDetail();
  }

  return (
    <Touchable onPress={openResult} style={styles.row}>
      <IconTile {...result.tile} />
      <Box isFlexible gap="xxs">
        <HighlightedText variant="bodyStrong" numberOfLines={3} text={result.title} terms={terms} />
        <HighlightedText variant="caption" color="mutedText" text={result.subtitle} terms={terms} />
        {!!snippet && (
          <HighlightedText variant="caption" numberOfLines={2} text={snippet} terms={terms} />
        )}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
