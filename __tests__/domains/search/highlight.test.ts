import fc from 'fast-check';

import { parseTerms } from '@/domains/search/folding';
import { buildSnippet, splitByMatches } from '@/domains/search/highlight';

function listMatches(text: string, query: string) {
  return splitByMatches(text, parseTerms(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

describe('splitByMatches', () => {
  test.each([
    ['two kanji', '集団面接のコツ', '面接', ['面接']],
    ['full-width letters', 'ＳＰＩ対策', 'spi', ['ＳＰＩ']],
    ['a full-width query', 'The SPI3 test', 'ｓｐｉ', ['SPI']],
    ['half-width katakana with voicing marks', '私のｶﾞｸﾁｶです', 'ガクチカ', ['ｶﾞｸﾁｶ']],
    ['hiragana for katakana', 'マナー講座', 'まなー', ['マナー']],
    ['accents', 'Your Résumé', 'resume', ['Résumé']],
    ['curly apostrophes', 'last year’s list', "year's", ['year’s']],
    ['a character that expands', '㈱みなと', '株', ['㈱']],
    ['text after a surrogate pair', '𠮷田さんの面接', '面接', ['面接']],
    ['a space before Latin letters', '自己 PRの例', '自己PR', ['自己 PR']],
    ['several words', 'Online interview', 'interview、online', ['Online', 'interview']],
    ['pattern characters literally', '20% off (a.b)', '% (a.', ['%', '(a.']],
  ])('matches %s', (_description, text, query, expectedMatches) => {
    expect(listMatches(text, query)).toEqual(expectedMatches);
  });

  test('matches a Latin word only from its start', () => {
    expect(listMatches('hospital', 'spi')).toEqual([]);
  });

  test('keeps voiced and unvoiced kana distinct', () => {
    expect(listMatches('ガクチカ', 'カク')).toEqual([]);
  });

  test('returns segments that join to the text, also when matches overlap', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('a', 'B', ' ', 'é', 'ｶ', 'ﾞ', 'か', '𠮷', '㈱'),
    });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (source, query) => {
        const segments = splitByMatches(source, parseTerms(query));
        expect(segments.map((segment) => segment.text).join('')).toBe(source);
      }),
    );
  });
});

describe('buildSnippet', () => {
  const body = 'Interview days are long, so remember to bring a small umbrella with you.';

  test('starts at a word shortly before the term that the title lacks', () => {
    const snippet = buildSnippet('Interview day', body, parseTerms('interview umbrella'));

    expect(snippet).toBe('…bring a small umbrella with you.');
  });

  test('is the start of the body when the title has every term', () => {
    expect(buildSnippet('Umbrella', body, parseTerms('umbrella'))).toBe(body);
  });
});
