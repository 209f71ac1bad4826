import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { testInBrowser } from './support/browserTest';
import { findByTestId, swipePage } from './support/preview';

const waitForTitle = (page: Page, title: string) => page.getByRole('button', { name: title, exact: true }).waitFor();

testInBrowser('swipes turn the month both ways', {}, async (page) => {
  await waitForTitle(page, 'April 2027');
  await swipePage(page, 'left');
  await waitForTitle(page, 'May 2027');
  await swipePage(page, 'right');
  await swipePage(page, 'right');
  await waitForTitle(page, 'March 2027');
});

testInBrowser('ten rapid swipes move ten pages and open no day', {}, async (page) => {
  await waitForTitle(page, 'April 2027');
  for (let index = 0; index < 10; index++) await swipePage(page, 'left');
  await waitForTitle(page, 'February 2028');
  assert.equal(await findByTestId(page, 'view-month').getAttribute('aria-selected'), 'true');
});

testInBrowser('a tap on a date opens its day', {}, async (page) => {
  await findByTestId(page, 'date-cell-2027-04-29').click();
  await findByTestId(page, 'day-heading-2027-04-29').waitFor();
  await page.getByText('Showa Day').last().waitFor();
});

testInBrowser('a swipe that starts on an event turns the page and does not open the event', {}, async (page) => {
  await findByTestId(page, 'view-day').click();
  const box = await findByTestId(page, 'event-today-1').boundingBox();
  assert.ok(box);
  await page.mouse.move(box.x + box.width - 20, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + 20, box.y + 20, { steps: 10 });
  await page.mouse.up();
  await findByTestId(page, 'day-heading-2027-04-15').click();
  assert.equal(await findByTestId(page, 'edit-button').count(), 0);
});

testInBrowser('Today returns to the current date in the list', {}, async (page) => {
  await waitForTitle(page, 'April 2027');
  await swipePage(page, 'left');
  await findByTestId(page, 'view-list').click();
  await findByTestId(page, 'today-button').click();
  await findByTestId(page, 'list-date-2027-04-14').waitFor();
});

testInBrowser('scrolling the list loads later dates and moves the title', {}, async (page) => {
  await findByTestId(page, 'view-list').click();
  await findByTestId(page, 'event-list').hover();
  const mayTitle = page.getByRole('button', { name: 'May 2027', exact: true });
  for (let scrollCount = 0; scrollCount < 30 && !(await mayTitle.isVisible()); scrollCount++) {
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(100);
  }
  await mayTitle.waitFor();
});

testInBrowser('the month picker reaches a distant month', {}, async (page) => {
  await findByTestId(page, 'page-title').click();
  await findByTestId(page, 'year-button').click();
  await page.getByRole('button', { name: '1960s' }).click();
  await page.getByRole('button', { name: '1964', exact: true }).click();
  await findByTestId(page, 'month-tile-1964-10').click();
  await waitForTitle(page, 'October 1964');
});

testInBrowser('a tap on the rokuyo explains it', {}, async (page) => {
  await findByTestId(page, 'view-day').click();
  await page.getByRole('button', { name: 'Butsumetsu', exact: true }).click();
  await page.getByText('Traditionally the least lucky day').waitFor();
});

testInBrowser('the last view is restored after a reload', {}, async (page) => {
  await findByTestId(page, 'view-week').click();
  await findByTestId(page, 'week-heading-2027-04-14').waitFor();
  await page.waitForTimeout(500);
  await page.reload();
  await findByTestId(page, 'week-heading-2027-04-14').waitFor();
});
