import { Resvg } from '@resvg/resvg-js';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import type { Area } from '../scenery';

/** Renders the `viewBox` area of an SVG fragment to PNG at `scale` pixels per unit. */
export function renderPng(picture: ReactNode, { x, y, width, height }: Area, scale: number): Buffer {
  const markup = renderToStaticMarkup(
    <svg xmlns="http://www.w3.org/2000/svg" viewBox={`${x} ${y} ${width} ${height}`} width={width} height={height}>
      {picture}
    </svg>,
  );
  const renderer = new Resvg(markup, { fitTo: { mode: 'zoom', value: scale }, font: { loadSystemFonts: false } });
  return renderer.render().asPng();
}

export function encodeWebp(image: Buffer, quality = 92): Promise<Buffer> {
  return sharp(image).webp({ quality, effort: 5, smartSubsample: true }).toBuffer();
}

/** Starts a sharp pipeline on `area` of an image that has `scale` pixels per unit. */
export function cropImage(image: Buffer, { x, y, width, height }: Area, scale: number) {
  return sharp(image).extract({ left: x * scale, top: y * scale, width: width * scale, height: height * scale });
}

/** Joins images on a white PNG. Each tile gives the pixel position of its upper left corner. */
export function joinImages(width: number, height: number, tiles: { input: Buffer; left: number; top: number }[]) {
  return sharp({ create: { width, height, channels: 3, background: '#FFFFFF' } })
    .composite(tiles)
    .png()
    .toBuffer();
}
