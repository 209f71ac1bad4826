// Writes screenshots/NAME.png for each scenario whose name starts with an argument, or for all of them.
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';

import { launchBrowser, openPreview, PHONES } from '../support/preview';
import { servePreview } from '../support/servePreview';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const ANIMATION_MS = 700;
const GAP = 12;

/** A sheet has a row for each phone and a column for each variant. */
const SHEET_PHONES = ['medium', 'small'] as const;
const VARIANTS = [
  { language: 'ja', colorScheme: 'light' },
  { language: 'en', colorScheme: 'light' },
  { language: 'ja', colorScheme: 'dark' },
  { language: 'en', colorScheme: 'dark' },
] as const;

async function captureSheet(browser: Browser, url: string, scenario: Scenario) {
  const columnWidth = PHONES.medium.width + GAP;
  const layers: sharp.OverlayOptions[] = [];
  let top = GAP;
  for (const phone of SHEET_PHONES) {
    const row = VARIANTS.map(async (variant, column) => {
      const page = await openPreview(browser, url, { ...scenario.getOptions?.(variant.language), ...variant, phone });
      await scenario.reachState(page, variant.language);
      await page.waitForTimeout(ANIMATION_MS);
      const input = await sharp(await page.screenshot())
        .resize(PHONES[phone].width)
        .toBuffer();
      await page.context().close();
      return { input, top, left: GAP + column * columnWidth };
    });
    layers.push(...(await Promise.all(row)));
    top += PHONES[phone].height + GAP;
  }
  const file = path.join(OUTPUT_DIRECTORY, `${scenario.name}.png`);
  await sharp({ create: { width: GAP + VARIANTS.length * columnWidth, height: top, channels: 3, background: 'gray' } })
    .composite(layers)
    .toFile(file);
  console.log(file);
}

async function captureScreenshots(namePrefixes: string[]) {
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map((file) => import(path.join(SCENARIO_DIRECTORY, file))),
  );
  const scenarios = modules
    .flatMap((module) => module.scenarios)
    .filter(({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)));
  if (scenarios.length === 0) throw new Error(`No scenario name starts with ${namePrefixes.join(' or ')}`);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const [browser, server] = await Promise.all([launchBrowser(), servePreview()]);
  try {
    for (const scenario of scenarios) await captureSheet(browser, server.url, scenario);
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots(process.argv.slice(2));
