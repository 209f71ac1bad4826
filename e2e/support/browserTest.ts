import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Browser, Page } from 'playwright-core';

import { launchBrowser, openPreview, type PreviewOptions } from './preview';
import { servePreview } from './servePreview';

let browser: Browser;
let server: Awaited<ReturnType<typeof servePreview>>;

before(async () => {
  [browser, server] = await Promise.all([launchBrowser(), servePreview()]);
});

after(async () => {
  await browser.close();
  server.close();
});

/** Declares a test that runs on a fresh install of the preview. An uncaught error in the page fails it. */
export function testInBrowser(title: string, options: PreviewOptions, run: (page: Page) => Promise<void>) {
  void test(title, async () => {
    const page = await openPreview(browser, server.url, options);
    try {
      await run(page);
      assert.deepEqual(await page.pageErrors(), []);
    } finally {
      await page.context().close();
    }
  });
}
