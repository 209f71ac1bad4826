import { getEventColors } from './eventColors';
import type { Theme } from './theme';

const TILE_HUES = {
  red: '#E0525F',
  orange: '#F0A030',
  green: '#46A86D',
  blue: '#4A86E0',
  purple: '#9470D6',
  pink: '#EC6F9B',
  brown: '#A9826C',
};

/** `accent` follows the visible refill. */
export type TileHue = keyof typeof TILE_HUES | 'accent';

export function getTileColors(hue: TileHue, { scheme, colors }: Theme): { tint: string; onTint: string } {
  return hue === 'accent' ? { tint: colors.accentTint, onTint: colors.accent } : getEventColors(TILE_HUES[hue], scheme);
}
