import MarkdownDisplay from 'react-native-markdown-display';

import { createThemedStyles } from '@/core/theme';
import { typography } from '@/tokens';

import { markdownParser } from './parser';
import { MARKDOWN_RULES } from './rules';

/** Renders `source` in the app's theme, without images or HTML. */
export function Markdown({ source }: { source: string }) {
  return (
    <MarkdownDisplay
      markdownit={markdownParser}
      rules={MARKDOWN_RULES}
      style={useStyles()}
      mergeStyle={false}
    >
      {source}
    </MarkdownDisplay>
  );
}

// Each key replaces the display library's style of the same name.
const useStyles = createThemedStyles((colors) => ({
  paragraph: {},
  strong: { fontWeight: typography.bodyStrong.fontWeight },
  link: { color: colors.tones.blue.text, textDecorationLine: 'underline' },
  code_inline: { fontFamily: typography.mono.fontFamily, backgroundColor: colors.fill },
}));
