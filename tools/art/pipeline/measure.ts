import { colord, type RgbColor } from 'colord';
import sharp from 'sharp';
import { FLAT_AREA, HEADER_AREA, PIXELS_PER_POINT, STATUS_BAR_AREA, TITLE_AREA } from '../canvas';
import type { Area } from '../scenery';
import { cropImage } from './raster';
import type { Scene } from './scenes';

export interface RefillColors {
  accentColor: string;
  textColor: string;
  backgroundColor: string;
  skyColor: string;
  statusBarStyle: 'light' | 'dark';
}

export const MIN_CONTRAST = 4.5;

const WHITE: RgbColor = { r: 255, g: 255, b: 255 };
const BLACK: RgbColor = { r: 0, g: 0, b: 0 };

function linearizeChannel(value: number): number {
  const ratio = value / 255;
  return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
}

function getLuminance({ r, g, b }: RgbColor): number {
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

/** The WCAG ratio. colord's own `contrast` rounds, which can hide a result just under the limit. */
function getContrast(first: RgbColor, second: RgbColor): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

async function getMeanColor(image: Buffer, area: Area): Promise<RgbColor> {
  const pixels = await cropImage(image, area, PIXELS_PER_POINT).removeAlpha().raw().toBuffer();
  const total = { r: 0, g: 0, b: 0 };
  for (let offset = 0; offset < pixels.length; offset += 3) {
    total.r += pixels.readUInt8(offset);
    total.g += pixels.readUInt8(offset + 1);
    total.b += pixels.readUInt8(offset + 2);
  }
  const pixelCount = pixels.length / 3;
  return { r: total.r / pixelCount, g: total.g / pixelCount, b: total.b / pixelCount };
}

/**
 * Returns the lowest contrast of `textColor` against any pixel of `TITLE_AREA`, and its canvas position.
 * `overlayColor` is a translucent colour that is laid over the image first.
 */
export async function measureTitleContrast(image: Buffer, textColor: string, overlayColor = '#00000000') {
  const { r, g, b, a: opacity } = colord(overlayColor).toRgb();
  const pixels = await cropImage(image, TITLE_AREA, PIXELS_PER_POINT)
    .removeAlpha()
    .linear([1 - opacity, 1 - opacity, 1 - opacity], [r * opacity, g * opacity, b * opacity])
    .raw()
    .toBuffer();
  const text = colord(textColor).toRgb();
  const columnCount = TITLE_AREA.width * PIXELS_PER_POINT;
  let worst = { ratio: Infinity, index: 0 };
  const measuredColors = new Set<number>();
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const packedColor = pixels.readUIntBE(offset, 3);
    if (measuredColors.has(packedColor)) continue;
    measuredColors.add(packedColor);
    const pixel = { r: pixels.readUInt8(offset), g: pixels.readUInt8(offset + 1), b: pixels.readUInt8(offset + 2) };
    const ratio = getContrast(text, pixel);
    if (ratio < worst.ratio) worst = { ratio, index: offset / 3 };
  }
  return {
    ratio: worst.ratio,
    x: TITLE_AREA.x + Math.floor((worst.index % columnCount) / PIXELS_PER_POINT),
    y: TITLE_AREA.y + Math.floor(worst.index / columnCount / PIXELS_PER_POINT),
  };
}

/** Returns the largest difference, from 0 to 255, between `backgroundColor` and any channel of `FLAT_AREA`. */
export async function measureFlatAreaDeviation(image: Buffer, backgroundColor: string): Promise<number> {
  // `stats` ignores the operations of its own pipeline, so the crop is encoded first.
  const flatArea = await cropImage(image, FLAT_AREA, PIXELS_PER_POINT).tiff({ compression: 'none' }).toBuffer();
  const { channels } = await sharp(flatArea).stats();
  const { r, g, b } = colord(backgroundColor).toRgb();
  const deviations = [r, g, b].map((expected, index) => {
    const { min = 0, max = 255 } = channels[index] ?? {};
    return Math.max(max - expected, expected - min);
  });
  return Math.max(...deviations);
}

export function measureAccentContrast(accentColor: string): number {
  return getContrast(WHITE, colord(accentColor).toRgb());
}

/** `backgroundColor` is read from the encoded image, because lossy WebP shifts it slightly from the source value. */
export async function measureColors(image: Buffer, { accentColor, textColor }: Scene): Promise<RefillColors> {
  const statusBarColor = await getMeanColor(image, STATUS_BAR_AREA);
  return {
    accentColor,
    textColor,
    backgroundColor: colord(await getMeanColor(image, FLAT_AREA))
      .toHex()
      .toUpperCase(),
    skyColor: colord(await getMeanColor(image, HEADER_AREA))
      .toHex()
      .toUpperCase(),
    statusBarStyle: getContrast(WHITE, statusBarColor) > getContrast(BLACK, statusBarColor) ? 'light' : 'dark',
  };
}
