import type { Page } from 'playwright-core';

import { findByTestId } from './preview';

/** Clicks the first visible element of each id, in order. */
export async function clickTestIds(page: Page, testIds: string[]) {
  for (const testId of testIds) await findByTestId(page, testId).first().click();
}
