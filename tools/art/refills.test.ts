import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { colord } from 'colord';
import sharp from 'sharp';

import colorTable from '@assets/refills/colors.json';

import { ART_DIM_COLOR, ART_DIM_OPACITY, DIMMED_TITLE_COLOR } from '@/shared/theme/artColors';

import { PROJECT_DIRECTORY } from './pipeline/files';
import {
  measureAccentContrast,
  measureFlatAreaDeviation,
  measureTitleContrast,
  MIN_CONTRAST,
} from './pipeline/measure';

const REFILL_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/refills');
const MIN_WIDTH = 1170;
const MAX_TOTAL_BYTES = 8_000_000;
/** Lossy WebP shifts a flat colour by a few levels of 255 near its edges. */
const MAX_CHANNEL_DEVIATION = 4;

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
const EXPECTED_NAMES = MONTHS.flatMap((month) => [`${month}-day`, `${month}-month`, `${month}-week`]);

const refills = Object.entries(colorTable).map(([name, colors]) => ({
  name,
  image: readFileSync(path.join(REFILL_DIRECTORY, `${name}.webp`)),
  ...colors,
}));

test('each month and view has an image', () => {
  const fileNames = readdirSync(REFILL_DIRECTORY).filter((fileName) => fileName.endsWith('.webp'));

  expect(fileNames.sort()).toEqual(EXPECTED_NAMES.map((name) => `${name}.webp`));
});

test('each month and view has a row in the colour table', () => {
  expect(Object.keys(colorTable).sort()).toEqual(EXPECTED_NAMES);
});

test('the 36 images are distinct', () => {
  const hashes = refills.map(({ image }) => createHash('sha256').update(image).digest('hex'));

  expect(new Set(hashes).size).toBe(36);
});

test('the images total at most 8 MB', () => {
  const totalBytes = refills.reduce((total, { image }) => total + image.length, 0);

  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

describe.each(refills)('$name', ({ image, accentColor, textColor, backgroundColor }) => {
  test('is at least 1170 pixels wide', async () => {
    const { width } = await sharp(image).metadata();

    expect(width).toBeGreaterThanOrEqual(MIN_WIDTH);
  });

  test('textColor has a contrast of 4.5:1 across the title area', async () => {
    const { ratio } = await measureTitleContrast(image, textColor);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('white has a contrast of 4.5:1 on accentColor', () => {
    expect(measureAccentContrast(accentColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('the dark-mode title has a contrast of 4.5:1 across the dimmed title area', async () => {
    const opacity = colord(textColor).isDark() ? ART_DIM_OPACITY.behindTitle : ART_DIM_OPACITY.darkScene;
    const overlayColor = colord(ART_DIM_COLOR).alpha(opacity).toRgbString();

    const { ratio } = await measureTitleContrast(image, DIMMED_TITLE_COLOR, overlayColor);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('the flat band matches backgroundColor', async () => {
    expect(await measureFlatAreaDeviation(image, backgroundColor)).toBeLessThanOrEqual(MAX_CHANNEL_DEVIATION);
  });
});
