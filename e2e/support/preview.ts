import { execFileSync } from 'node:child_process';
import { chromium, type Browser, type Page } from 'playwright-core';

import type { PreviewFixture } from '@dev/calendar/fixture';

/** Sizes and safe-area insets in points. */
export const PHONES = {
  small: { width: 320, height: 568, topInset: 20, bottomInset: 0 },
  compact: { width: 360, height: 640, topInset: 24, bottomInset: 0 },
  medium: { width: 390, height: 844, topInset: 54, bottomInset: 34 },
  large: { width: 430, height: 932, topInset: 59, bottomInset: 34 },
};

export type PreviewOptions = {
  phone?: keyof typeof PHONES;
  language?: 'ja' | 'en';
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  /** An ISO instant. The clock runs on from it. */
  now?: string;
  timeZone?: string;
  /** Default: the sample data. */
  fixture?: PreviewFixture;
};

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}

/** Opens the preview at `url` as a fresh install. Close it with `page.context().close()`. */
export async function openPreview(browser: Browser, url: string, options: PreviewOptions = {}): Promise<Page> {
  const {
    phone = 'medium',
    language = 'en',
    now = '2027-04-14T09:41:00+09:00',
    timeZone = 'Asia/Tokyo',
    fixture,
  } = options;
  const { width, height, topInset, bottomInset } = PHONES[phone];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: language === 'ja' ? 'ja-JP' : 'en-US',
    timezoneId: timeZone,
    colorScheme: options.colorScheme,
    reducedMotion: options.reducedMotion,
  });
  await context.clock.setSystemTime(now);
  if (fixture) await context.addInitScript(`globalThis.meguriFixture = ${JSON.stringify(fixture)}`);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: topInset, bottom: bottomInset } });
  await page.goto(url, { timeout: 300_000 });
  return page;
}

/** Finds an element outside the off-screen pages and the covered screens. */
export function findByTestId(page: Page, testId: string) {
  return page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *):visible`);
}

/** A swipe to the left turns to the next page. */
export async function swipePage(page: Page, direction: 'left' | 'right') {
  const { width, height } = page.viewportSize() ?? PHONES.medium;
  const [startX, endX] = direction === 'left' ? [width * 0.8, width * 0.2] : [width * 0.2, width * 0.8];
  await page.mouse.move(startX, height * 0.65);
  await page.mouse.down();
  await page.mouse.move(endX, height * 0.65, { steps: 10 });
  await page.mouse.up();
}

/** Dismisses the notice that the sample data's holiday calendar was hidden. */
export async function dismissNotice(page: Page) {
  await findByTestId(page, 'notice').getByRole('button').click();
}
