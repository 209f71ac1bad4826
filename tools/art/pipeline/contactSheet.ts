import sharp from 'sharp';

const PAPER_COLORS = ['#FFFDF9', '#221F26'];
const GAP = 12;

/** Lays out each row of images, in lines of at most `width` pixels, on light paper and again on dark paper. */
export async function renderContactSheet(rows: Buffer[][], width: number): Promise<Buffer> {
  const tiles: { input: Buffer; left: number; top: number }[] = [];
  let bottom = 0;
  for (const row of rows) {
    let left = GAP;
    let top = bottom + GAP;
    for (const input of row) {
      const size = await sharp(input).metadata();
      if (left + size.width > width) {
        left = GAP;
        top = bottom + GAP;
      }
      tiles.push({ input, left, top });
      left += size.width + GAP;
      bottom = Math.max(bottom, top + size.height);
    }
  }

  const height = bottom + GAP;
  const halves = await Promise.all(
    PAPER_COLORS.map((background) =>
      sharp({ create: { width, height, channels: 3, background } })
        .composite(tiles)
        .png()
        .toBuffer(),
    ),
  );
  return sharp(halves, { join: { across: 1 } })
    .png()
    .toBuffer();
}

export function resizeImage(image: Buffer, width: number): Promise<Buffer> {
  return sharp(image).resize(width).png().toBuffer();
}
