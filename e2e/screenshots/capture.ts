// Writes screenshots/NAME.png for each scenario whose name starts with an argument, or for all of them.
import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import sharp, { type OverlayOptions } from 'sharp';

import { launchBrowser, openPreview, PHONES } from '../support/preview';
import { servePreview } from '../support/servePreview';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const ANIMATION_MS = 600;
const GAP = 12;

/** A sheet has a row for each phone, and a column for each language in light and then in dark. */
const SHEET_PHONES = ['medium', 'small'] as const;
const LANGUAGES = ['ja', 'en'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;

async function captureSheet(browser: Browser, url: string, scenario: Scenario) {
  const columnWidth = PHONES.medium.width + GAP;
  const layers: OverlayOptions[] = [];
  let top = GAP;
  for (const phone of SHEET_PHONES) {
    for (const [languageIndex, language] of LANGUAGES.entries()) {
      const page = await openPreview(browser, url, { ...scenario.getOptions?.(language), language, phone });
      await scenario.reachState(page, language);
      for (const [schemeIndex, colorScheme] of COLOR_SCHEMES.entries()) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_MS);
        const column = schemeIndex * LANGUAGES.length + languageIndex;
        const input = await page.screenshot({ scale: 'css', animations: 'disabled' });
        layers.push({ input, top, left: GAP + column * columnWidth });
      }
      await page.context().close();
    }
    top += PHONES[phone].height + GAP;
  }
  const file = path.join(OUTPUT_DIRECTORY, `${scenario.name}.png`);
  await sharp({
    create: {
      width: GAP + COLOR_SCHEMES.length * LANGUAGES.length * columnWidth,
      height: top,
      channels: 3,
      background: 'gray',
    },
  })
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
    // The workers share one iterator, so each scenario is taken once.
    const queue = scenarios.values();
    const runWorker = async () => {
      for (const scenario of queue) await captureSheet(browser, server.url, scenario);
    };
    await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots(process.argv.slice(2));
