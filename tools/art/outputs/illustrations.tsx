import { PIXELS_PER_POINT } from '../canvas';
import { renderContactSheet, resizeImage } from '../pipeline/contactSheet';
import { writePreview, writeProjectFile } from '../pipeline/files';
import { listIllustrationNames, loadIllustration } from '../pipeline/illustrations';
import type { Output } from '../pipeline/output';
import { encodeWebp, renderPng } from '../pipeline/raster';

const QUALITY = 86;
const SMALLEST_WIDTH = 56;
const PREVIEW_WIDTH = 1200;

async function writeIllustration(name: string): Promise<Buffer> {
  const { Picture, area } = await loadIllustration(name);
  const webp = await encodeWebp(renderPng(<Picture />, area, PIXELS_PER_POINT), QUALITY);
  await writeProjectFile(`assets/illustrations/${name}.webp`, webp);
  console.log(`${name}: ${Math.round(webp.length / 1000)} KB`);
  return webp;
}

export const illustrations: Output = {
  listNames: listIllustrationNames,

  async renderOne(name) {
    const webp = await writeIllustration(name);
    const row = [webp, await resizeImage(webp, SMALLEST_WIDTH)];
    await writePreview(name, await renderContactSheet([row], PREVIEW_WIDTH));
  },

  async renderAll() {
    for (const name of listIllustrationNames()) await writeIllustration(name);
  },
};
