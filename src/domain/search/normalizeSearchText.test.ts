import { normalizeSearchText, parseQuery } from './normalizeSearchText';

test.each([
  ['upper case', 'Team SYNC', 'team sync'],
  ['full-width letters and digits', 'ＭＴＧ１２', 'mtg12'],
  ['accents', 'CAFÉ Kyōto', 'cafe kyoto'],
  ['katakana', 'ネイルサロン', 'ねいるさろん'],
  ['half-width katakana with voiced marks', 'ﾊﾟｰﾃｨｰ ﾖｶﾞ ｳﾞｨﾗ', 'ぱーてぃー よが ゔぃら'],
  ['combining voiced marks', 'ヨカ\u3099', 'よが'],
  ['spacing voiced marks', 'ヨカ゛ハ゜', 'よがぱ'],
  ['stray spaces', ' 歯医者\u3000\n予約 ', '歯医者 予約'],
])('normalizes %s', (_kind, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('a query is split into distinct words', () => {
  expect(parseQuery('ヨガ\u3000Studio よが')).toEqual(['よが', 'studio']);
});

test('a query of spaces has no words', () => {
  expect(parseQuery(' \u3000')).toEqual([]);
});
