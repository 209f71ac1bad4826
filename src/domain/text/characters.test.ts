import { exceedsCharacterCount, splitIntoBlocks, truncateToEms } from './characters';

test.each(['👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', 'か\u3099', '𠮷'])('%s counts as one character', (character) => {
  expect(exceedsCharacterCount(character.repeat(3), 3)).toBe(false);
  expect(exceedsCharacterCount(character.repeat(4), 3)).toBe(true);
});

test('blocks end between lines and keep empty lines', () => {
  expect(splitIntoBlocks('ab\n\ncd\nefgh', 6)).toEqual(['ab\n\ncd', 'efgh']);
});

test('a line longer than a block is split between characters', () => {
  expect(splitIntoBlocks('🇯🇵🇯🇵🇯🇵', 10)).toEqual(['🇯🇵🇯🇵', '🇯🇵']);
});

test.each([
  ['図書館の返却日', '図書館の'],
  ['会議', '会議'],
  ['A社と打ち合わせ', 'A社と打'],
  ['誕生日👨‍👩‍👧‍👦パーティー', '誕生日👨‍👩‍👧‍👦'],
  ['お誕生日👨‍👩‍👧‍👦', 'お誕生日'],
])('in 4.5 ems, %s is cut to %s', (text, expectedText) => {
  expect(truncateToEms(text, 4.5)).toBe(expectedText);
});
