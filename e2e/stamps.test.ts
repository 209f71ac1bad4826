import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { testInBrowser } from './support/browserTest';
import { findByTestId } from './support/preview';

const SAVE_DURATION_MS = 500;

async function tapStamps(page: Page, names: string[]) {
  await findByTestId(page, 'date-cell-2027-04-19').click();
  await findByTestId(page, 'stamp-button').click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

testInBrowser('a chosen stamp is on its date after a reload', {}, async (page) => {
  await tapStamps(page, ['Garbage day']);
  await findByTestId(page, 'done-button').click();
  await findByTestId(page, 'view-month').click();
  await page.waitForTimeout(SAVE_DURATION_MS);
  await page.reload();
  assert.match((await findByTestId(page, 'date-cell-2027-04-19').getAttribute('aria-label')) ?? '', /Garbage day/);
});

testInBrowser('a fourth stamp fits once another is removed', {}, async (page) => {
  await tapStamps(page, ['Day off', 'Payday', 'Meal', 'Birthday']);
  await page.getByText('A day holds up to 3 stamps.').waitFor();
  await page.getByRole('button', { name: 'Remove Payday' }).click();
  await page.getByRole('checkbox', { name: 'Birthday' }).click();
  await page.getByRole('checkbox', { name: 'Birthday', checked: true }).waitFor();
});
