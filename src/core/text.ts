const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

/** Counts code points, as the server does: "𠮷" is one character but two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The text that the server stores: trimmed, with LF line ends. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Converts to half-width upper case without whitespace, e.g. for a student number. */
export function normalizeIdentifier(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(/\s/g, '');
}

export function convertToKatakana(text: string): string {
  return text.replace(HIRAGANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
