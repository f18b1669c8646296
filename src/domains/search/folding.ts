/** Mirrors the server's SQL function normalize_search_text and its splitting of a query. */

import { convertToKatakana } from '@/core/text';

// A character with the accents and voicing marks that follow it, such as the half-width "ｶﾞ".
const CLUSTER = /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/gu;
const LATIN_ACCENT = /[\u0300-\u036f]/g;
const WORD = /[^\s,，、､・･"“”「」]+/g;

export interface TextRange {
  start: number;
  end: number;
}

interface FoldedText {
  text: string;
  /** For each UTF-16 unit of `text`, the range of the source that produced it. */
  sourceRanges: TextRange[];
}

// On Hermes, each `normalize` is a call into the platform's Unicode library.
const foldedByCluster = new Map<string, string>();

function foldCluster(cluster: string): string {
  const cached = foldedByCluster.get(cluster);
  if (cached !== undefined) return cached;
  const unaccented = cluster.normalize('NFKD').replace(LATIN_ACCENT, '').normalize('NFC');
  const folded = convertToKatakana(unaccented.toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
  foldedByCluster.set(cluster, folded);
  return folded;
}

function isLatinLetter(unit: string): boolean {
  return unit >= 'a' && unit <= 'z';
}

/**
 * Folds width, Latin accents, case, hiragana and curly quotes. One space precedes each run of Latin
 * letters, so that a term matches a Latin word only from its start: "spi" is not in "hospital".
 */
export function foldText(source: string): FoldedText {
  const units: string[] = [];
  const sourceRanges: TextRange[] = [];
  for (const { 0: cluster, index } of source.matchAll(CLUSTER)) {
    const range = { start: index, end: index + cluster.length };
    for (const unit of foldCluster(cluster).split('')) {
      const previousUnit = units.at(-1) ?? '';
      if (isLatinLetter(unit) && !isLatinLetter(previousUnit) && previousUnit !== ' ') {
        units.push(' ');
        sourceRanges.push(range);
      }
      units.push(unit);
      sourceRanges.push(range);
    }
  }
  return { text: units.join(''), sourceRanges };
}

/** The distinct folded words of `query`. */
export function parseTerms(query: string): string[] {
  const terms = (query.match(WORD) ?? []).map((word) => foldText(word).text);
  return [...new Set(terms)].filter((term) => term.trim() !== '');
}
