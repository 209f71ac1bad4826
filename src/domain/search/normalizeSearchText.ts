const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Returns the form in which texts are compared: lower case, NFKC widths, hiragana for katakana, single spaces
 * between words and none at either end.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      // NFKC puts a space before the spacing voiced marks, which would keep them from combining with the kana.
      .replace(/\u309B/g, '\u3099')
      .replace(/\u309C/g, '\u309A')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[ァ-ヶヽヾ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
      .replace(/\s+/g, ' ')
      .trim()
  );
}
