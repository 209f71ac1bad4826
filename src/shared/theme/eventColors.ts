import { ensureContrast, mixColors, setLightness } from './contrast';
import { palettes, type ColorScheme } from './theme';

export type EventColors = {
  stripe: string;
  /** Background and text of a timed event. */
  tint: string;
  onTint: string;
  /** Background and text of an all-day or multi-day event. */
  fill: string;
  onFill: string;
};

const LIGHTNESS = { tint: 93, fill: 80 };
const DARK_MIX_RATIOS = { tint: 0.22, fill: 0.38 };
const MIN_STRIPE_CONTRAST = 1.8;
const TINT_TEXT_CONTRAST = 6;

function createEventColors(calendarColor: string, scheme: ColorScheme): EventColors {
  const { paper, text } = palettes[scheme];
  // A white or black calendar would otherwise vanish on the paper.
  const stripe = ensureContrast(calendarColor, paper, MIN_STRIPE_CONTRAST);
  const getBackground = (kind: 'tint' | 'fill') =>
    scheme === 'light' ? setLightness(stripe, LIGHTNESS[kind]) : mixColors(paper, stripe, DARK_MIX_RATIOS[kind]);
  const tint = getBackground('tint');
  const fill = getBackground('fill');
  return {
    stripe,
    tint,
    onTint: ensureContrast(stripe, tint, TINT_TEXT_CONTRAST),
    fill,
    onFill: ensureContrast(text, fill),
  };
}

const cache = new Map<string, EventColors>();

export function getEventColors(calendarColor: string, scheme: ColorScheme): EventColors {
  const key = `${scheme}${calendarColor}`;
  const colors = cache.get(key) ?? createEventColors(calendarColor, scheme);
  cache.set(key, colors);
  return colors;
}
