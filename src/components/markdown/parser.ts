import cjkFriendly from 'markdown-it-cjk-friendly';
import { MarkdownIt } from 'react-native-markdown-display';

// The display library's own markdown-it, so that the bundle holds one parser. Without the plugin,
// CommonMark does not close emphasis between Japanese punctuation and a letter: **「自己PR」**です.
export const markdownParser = new MarkdownIt({ linkify: true }).use(cjkFriendly);

// A bare address needs its scheme, and ends before Japanese text, which follows it without a space.
const ADDRESS_AFTER_SCHEME = /^\/\/[!-~]*[\w/]/;
markdownParser.linkify.set({ fuzzyLink: false }).add('http:', {
  validate: (text, offset) => ADDRESS_AFTER_SCHEME.exec(text.slice(offset))?.[0].length ?? 0,
});

// The display library lays out images and hard breaks as blocks, which splits the surrounding
// emphasis or link. A remote image would also disclose the reader's address to its host.
markdownParser.core.ruler.push('remove_inline_blocks', ({ tokens }) => {
  for (const token of tokens) {
    if (!token.children) continue;
    token.children = token.children.filter((child) => child.type !== 'image');
    for (const child of token.children) {
      if (child.type === 'hardbreak') child.type = 'softbreak';
    }
  }
});

/** The text that a reader sees, with one line for each block. */
export function getPlainText(markdown: string): string {
  return markdownParser
    .parse(markdown, {})
    .map(({ children, content }) =>
      children
        ? children.map((child) => (child.type === 'softbreak' ? '\n' : child.content)).join('')
        : content,
    )
    .filter(Boolean)
    .join('\n');
}
