import sharp from 'sharp';
import { AdaptiveBackground, AdaptiveForeground, AdaptiveMonochrome, AppIcon, ICON_AREA, Splash } from '../icons/icons';
import { renderContactSheet, resizeImage } from '../pipeline/contactSheet';
import { writePreview, writeProjectFile } from '../pipeline/files';
import type { Output } from '../pipeline/output';
import { renderPng } from '../pipeline/raster';

const NAME = 'icons';
const ICON_PIXELS = 1024;
const PREVIEW_WIDTHS = [300, 40];

const ICONS = [
  { fileName: 'icon', Picture: AppIcon, isOpaque: true },
  { fileName: 'adaptive-foreground', Picture: AdaptiveForeground, isOpaque: false },
  { fileName: 'adaptive-background', Picture: AdaptiveBackground, isOpaque: true },
  { fileName: 'adaptive-monochrome', Picture: AdaptiveMonochrome, isOpaque: false },
  { fileName: 'splash', Picture: Splash, isOpaque: false },
];

async function writeIcon({ fileName, Picture, isOpaque }: (typeof ICONS)[number]): Promise<Buffer> {
  const image = sharp(renderPng(<Picture />, ICON_AREA, ICON_PIXELS / ICON_AREA.width));
  // The App Store rejects an icon that has an alpha channel.
  const png = await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toBuffer();
  await writeProjectFile(`assets/icons/${fileName}.png`, png);
  console.log(`${fileName}: ${Math.round(png.length / 1000)} KB`);
  return png;
}

async function writeIcons(): Promise<void> {
  const images = await Promise.all(ICONS.map(writeIcon));
  const rows = await Promise.all(
    PREVIEW_WIDTHS.map((width) => Promise.all(images.map((image) => resizeImage(image, width)))),
  );
  await writePreview(NAME, await renderContactSheet(rows, 1572));
}

export const icons: Output = { listNames: () => [NAME], renderOne: writeIcons, renderAll: writeIcons };
