import refillColors from '@assets/refills/colors.json';
import * as fc from 'fast-check';

import { getContrast } from './contrast';
import { getEventColors } from './eventColors';
import { getTheme, type ColorToken } from './theme';

const SURFACES: ColorToken[] = ['canvas', 'paper', 'subtle', 'outsideMonth', 'accentTint'];
const TEXT_ON_SURFACES: [ColorToken, ColorToken[]][] = [
  ['text', SURFACES],
  ['mutedText', SURFACES],
  ['accent', SURFACES],
  ['sunday', SURFACES],
  ['saturday', SURFACES],
  ['danger', ['canvas', 'paper', 'subtle']],
  ['onAccent', ['accent', 'danger', 'sunday']],
  ['onInverse', ['inverse']],
  ['accentOnInverse', ['inverse']],
];

const hexColor = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe.each(['light', 'dark'] as const)('in %s mode', (scheme) => {
  test.each(TEXT_ON_SURFACES)('%s has 4.5:1 on %j with every refill', (text, surfaces) => {
    const contrasts = Object.values(refillColors).flatMap(({ accentColor }) => {
      const { colors } = getTheme(scheme, accentColor);
      return surfaces.map((surface) => getContrast(colors[text], colors[surface]));
    });
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test('event text has 4.5:1 for any calendar colour', () => {
    const property = fc.property(hexColor, (calendarColor) => {
      const { tint, onTint, fill, onFill } = getEventColors(calendarColor, scheme);
      expect(Math.min(getContrast(onTint, tint), getContrast(onFill, fill))).toBeGreaterThanOrEqual(4.5);
    });
    fc.assert(property, { seed: 1, numRuns: 500, examples: [['#FFFF00'], ['#000000'], ['#FFFFFF']] });
  });
});
