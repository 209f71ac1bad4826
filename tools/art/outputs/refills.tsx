import { CANVAS, HEADER_AREA, PIXELS_PER_POINT, THUMBNAIL_AREA } from '../canvas';
import { writePreview, writeProjectFile } from '../pipeline/files';
import {
  measureAccentContrast,
  measureColors,
  measureTitleContrast,
  MIN_CONTRAST,
  type RefillColors,
} from '../pipeline/measure';
import type { Output } from '../pipeline/output';
import { renderPreview } from '../pipeline/preview';
import { cropImage, encodeWebp, joinImages, renderPng } from '../pipeline/raster';
import { listSceneNames, loadScene, Refill } from '../pipeline/scenes';

const MAX_FILE_KILOBYTES = 220;
const THUMBNAIL_WIDTH = 360;
const SHEET = { columnCount: 3, rowCount: 4, tileWidth: 585, tileHeight: 318, gap: 12 };

async function writeRefill(name: string) {
  const scene = await loadScene(name);
  const png = renderPng(<Refill scene={scene} />, CANVAS, PIXELS_PER_POINT);
  const webp = await encodeWebp(png);
  await writeProjectFile(`assets/refills/${name}.webp`, webp);

  const kilobytes = Math.round(webp.length / 1000);
  const title = await measureTitleContrast(webp, scene.textColor);
  const accentContrast = measureAccentContrast(scene.accentColor);
  console.log(
    `${name}: ${kilobytes} KB, title ${title.ratio.toFixed(2)}:1 at (${title.x}, ${title.y}), accent ${accentContrast.toFixed(2)}:1`,
  );
  if (kilobytes > MAX_FILE_KILOBYTES || Math.min(title.ratio, accentContrast) < MIN_CONTRAST) {
    console.error(`  FAILED: expected at most ${MAX_FILE_KILOBYTES} KB and contrasts of at least ${MIN_CONTRAST}:1`);
    process.exitCode = 1;
  }
  return { png, webp, colors: await measureColors(webp, scene) };
}

async function writeThumbnail(month: string, png: Buffer): Promise<void> {
  const thumbnail = await cropImage(png, THUMBNAIL_AREA, PIXELS_PER_POINT).resize(THUMBNAIL_WIDTH).toBuffer();
  await writeProjectFile(`assets/thumbnails/${month}.webp`, await encodeWebp(thumbnail, 86));
}

async function writeContactSheet(monthImages: Buffer[]): Promise<void> {
  const { columnCount, rowCount, tileWidth, tileHeight, gap } = SHEET;
  const tiles = await Promise.all(
    monthImages.map(async (png, index) => ({
      input: await cropImage(png, HEADER_AREA, PIXELS_PER_POINT).resize(tileWidth, tileHeight).toBuffer(),
      left: (index % columnCount) * (tileWidth + gap),
      top: Math.floor(index / columnCount) * (tileHeight + gap),
    })),
  );
  const sheet = await joinImages(columnCount * (tileWidth + gap) - gap, rowCount * (tileHeight + gap) - gap, tiles);
  await writeProjectFile('docs/images/months.webp', await encodeWebp(sheet, 86));
}

export const refills: Output = {
  listNames: listSceneNames,

  async renderOne(name) {
    const { webp, colors } = await writeRefill(name);
    await writePreview(name, await renderPreview(webp, colors));
  },

  async renderAll() {
    const colorTable: Record<string, RefillColors> = {};
    const monthImages: Buffer[] = [];
    for (const name of listSceneNames()) {
      const { png, colors } = await writeRefill(name);
      colorTable[name] = colors;
      if (name.endsWith('-month')) {
        monthImages.push(png);
        await writeThumbnail(name.slice(0, 2), png);
      }
    }
    await writeProjectFile('assets/refills/colors.json', `${JSON.stringify(colorTable, null, 2)}\n`);
    await writeContactSheet(monthImages);
  },
};
