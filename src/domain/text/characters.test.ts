import { exceedsCharacterCount, splitIntoBlocks } from './characters';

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
