import { readFileSync } from 'node:fs';

import { CREDITS } from './credits';

const removeWhitespace = (text: string) => text.replace(/\s+/g, '');

// Feather's own notice is not in any installed package.
test.each([
  ['Outfit', '@expo-google-fonts/outfit/LICENSE_FONT'],
  ['Zen Maru Gothic', '@expo-google-fonts/zen-maru-gothic/LICENSE_FONT'],
  ['Expo Vector Icons', '@expo/vector-icons/LICENSE'],
  ['holiday_jp', '@holiday-jp/holiday_jp/LICENSE'],
  ['Astronomy Engine', 'astronomy-engine/astronomy.js'],
])('the notice and licence of %s match %s', (name, licensePath) => {
  const packageText = removeWhitespace(readFileSync(`node_modules/${licensePath}`, 'utf8'));
  const [{ copyright, license }] = Object.values(CREDITS)
    .flat()
    .filter((credit) => credit.name === name);
  const missingTexts = [copyright, ...license.paragraphs].filter(
    (text) => !packageText.includes(removeWhitespace(text)),
  );
  expect(missingTexts).toEqual([]);
});
