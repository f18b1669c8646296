import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/core/theme';
import { splitByMatches } from '@/domains/search/highlight';
import { typography } from '@/tokens';

interface HighlightedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** From `parseTerms`. */
  terms: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    color: colors.tones.amber.text,
    backgroundColor: colors.tones.amber.tint,
    fontWeight: typography.heading.fontWeight,
  },
}));
