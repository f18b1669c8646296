import { foldText, type TextRange } from './folding';

// Short enough for the match to fall within two lines of Japanese text on a narrow phone.
const SNIPPET_CONTEXT_LENGTH = 16;
const SNIPPET_LENGTH = 160;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The ranges of `source` that match any of the folded `terms`, by start; they may overlap. */
function findMatches(source: string, terms: string[]): TextRange[] {
  const { text, sourceRanges } = foldText(source);
  const matches: TextRange[] = [];
  for (const term of terms) {
    const leadingSpaceCount = term.length - term.trimStart().length;
    for (let index = text.indexOf(term); index >= 0; index = text.indexOf(term, index + 1)) {
      const first = sourceRanges[index + leadingSpaceCount];
      const last = sourceRanges[index + term.length - 1];
      if (first && last) matches.push({ start: first.start, end: last.end });
    }
  }
  return matches.sort((left, right) => left.start - right.start);
}

/** Splits `text` into consecutive segments that match a term or do not. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatches(text, terms)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(Math.max(offset, start), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** The end of `prefix` that leads up to a match, without a partial Latin word. */
function truncatePrefix(prefix: string): string {
  const characters = Array.from(prefix);
  if (characters.length <= SNIPPET_CONTEXT_LENGTH) return prefix;
  const context = characters.slice(-SNIPPET_CONTEXT_LENGTH).join('');
  return `…${context.replace(/^[!-~]* /, '')}`;
}

/** The part of `body` that shows why it matched, preferring a term that `title` lacks. */
export function buildSnippet(title: string, body: string, terms: string[]): string {
  const text = body.replace(/\s+/g, ' ').trim();
  const foldedTitle = foldText(title).text;
  const missingTerms = terms.filter((term) => !foldedTitle.includes(term));
  const start = findMatches(text, missingTerms)[0]?.start ?? 0;
  const remainder = Array.from(text.slice(start)).slice(0, SNIPPET_LENGTH).join('');
  return truncatePrefix(text.slice(0, start)) + remainder;
}
