import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

export const getContrast = (first: string, second: string) => colord(first).contrast(second);

/** `ratio` is the share of `overlay`, from 0 to 1. */
export const mixColors = (base: string, overlay: string, ratio: number) => colord(base).mix(overlay, ratio).toHex();

/** Keeps the hue and saturation. A mix with the warm light paper would turn a blue tint grey. */
export const setLightness = (color: string, lightness: number) =>
  colord({ ...colord(color).toHsl(), l: lightness }).toHex();

/** Keeps the hue of `color` and moves its lightness away from `background` until the contrast is `minContrast`. */
export function ensureContrast(color: string, background: string, minContrast = MIN_TEXT_CONTRAST): string {
  const hsl = colord(color).toHsl();
  const lightnessStep = colord(background).luminance() > 0.18 ? -2 : 2;
  let result = color;
  for (let l = hsl.l; l > -2 && l < 102 && getContrast(result, background) < minContrast;) {
    l += lightnessStep;
    result = colord({ ...hsl, l }).toHex();
  }
  return result;
}
