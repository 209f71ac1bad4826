import { STAMP_IDS, type StampId } from '../../../src/domain/stamps';
import { Border } from '../pipeline/Border';
import { renderContactSheet, resizeImage } from '../pipeline/contactSheet';
import { writePreview, writeProjectFile } from '../pipeline/files';
import type { Output } from '../pipeline/output';
import { encodeWebp, renderPng } from '../pipeline/raster';
import { STAMP_AREA, STAMP_PICTURES } from '../stamps';

const NAME = 'stamps';
const STAMP_PIXELS = 144;
const BORDER_WIDTH = 3;
/** The picker's 48 points at 3×, and a month cell's 14 points at 2× and 1×. */
const PREVIEW_WIDTHS = [144, 28, 14];

async function writeStamp(id: StampId): Promise<Buffer> {
  const Picture = STAMP_PICTURES[id];
  const sticker = (
    <Border color="#FFFFFF" width={BORDER_WIDTH}>
      <Picture />
    </Border>
  );
  const webp = await encodeWebp(renderPng(sticker, STAMP_AREA, STAMP_PIXELS / STAMP_AREA.width));
  await writeProjectFile(`assets/stamps/${id}.webp`, webp);
  return webp;
}

async function writeStamps(): Promise<void> {
  const images = await Promise.all(STAMP_IDS.map(writeStamp));
  const byteCount = images.reduce((sum, image) => sum + image.length, 0);
  console.log(`${NAME}: ${Math.round(byteCount / 1000)} KB`);
  const rows = await Promise.all(
    PREVIEW_WIDTHS.map((width) => Promise.all(images.map((image) => resizeImage(image, width)))),
  );
  await writePreview(NAME, await renderContactSheet(rows, 1572));
}

export const stamps: Output = { listNames: () => [NAME], renderOne: writeStamps, renderAll: writeStamps };
