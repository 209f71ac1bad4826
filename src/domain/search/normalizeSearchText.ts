const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Converts to lower case, NFKC widths, Latin letters without accents, and hiragana for katakana. The length can
 * change: `ｶﾞ` becomes `が`.
 */
export function foldCharacters(text: string): string {
  return (
    text
      // NFKC puts a space before the spacing voiced marks, which would keep them from combining with the kana.
      .replace(/\u309B/g, '\u3099')
      .replace(/\u309C/g, '\u309A')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\u00E0-\u017F]/g, (latinLetter) => latinLetter.normalize('NFD').charAt(0))
      .replace(/[ァ-ヶヽヾ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
  );
}

/** Returns `text` with folded characters, single spaces between words and none at either end. */
export function normalizeSearchText(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Returns the distinct normalized words of `query`. */
export function parseQuery(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(' '))].filter(Boolean);
}
