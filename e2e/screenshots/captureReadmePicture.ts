// Writes the README's picture of the four views. Run `npm run export:preview` first.
import sharp from 'sharp';

import { dismissNotice, findByTestId, launchBrowser, openPreview, PHONES } from '../support/preview';
import { servePreview } from '../support/servePreview';

const OUTPUT_FILE = 'docs/images/views.webp';
const SETTLE_MS = 2000;
const GAP = 40;
const [WIDTH, HEIGHT] = [PHONES.medium.width * 2, PHONES.medium.height * 2];
const ROUNDED_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="64"/></svg>`,
);

const SHOTS = [
  { view: 'month', date: '2027-04-14', language: 'ja', colorScheme: 'light' },
  { view: 'week', date: '2027-07-14', language: 'en', colorScheme: 'light' },
  { view: 'day', date: '2027-01-13', language: 'ja', colorScheme: 'light' },
  { view: 'list', date: '2027-12-15', language: 'en', colorScheme: 'dark' },
] as const;

async function captureReadmePicture() {
  const [browser, server] = await Promise.all([launchBrowser(), servePreview()]);
  const layers = [];
  for (const [index, { view, date, ...options }] of SHOTS.entries()) {
    const page = await openPreview(browser, server.url, { ...options, now: `${date}T09:41:00+09:00` });
    await dismissNotice(page);
    await findByTestId(page, `view-${view}`).click();
    await page.waitForTimeout(SETTLE_MS);
    const input = await sharp(await page.screenshot())
      .composite([{ input: ROUNDED_MASK, blend: 'dest-in' }])
      .toBuffer();
    layers.push({ input, top: 0, left: index * (WIDTH + GAP) });
  }
  await browser.close();
  server.close();
  await sharp({
    create: { width: SHOTS.length * (WIDTH + GAP) - GAP, height: HEIGHT, channels: 4, background: 'transparent' },
  })
    .composite(layers)
    .webp()
    .toFile(OUTPUT_FILE);
}

void captureReadmePicture();
