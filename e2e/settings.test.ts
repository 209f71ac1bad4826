import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import type { PreviewFixture } from '@dev/calendar/fixture';
import { createManyCalendars } from '@dev/testing/createManyCalendars';
import { createTimedEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';

import { testInBrowser } from './support/browserTest';
import { findByTestId, PHONES } from './support/preview';

const DATABASE_WRITE_MS = 500;

const createFixture = (overrides?: Partial<PreviewFixture>): PreviewFixture => ({
  calendars: [PERSONAL_CALENDAR, WORK_CALENDAR],
  events: [createTimedEvent('Standup', '2027-04-15T10:00+09:00', '2027-04-15T10:30+09:00', { calendarId: 'work' })],
  ...overrides,
});

const waitForStandup = (page: Page, state: 'visible' | 'hidden' = 'visible') =>
  findByTestId(page, 'date-cell-2027-04-15')
    .and(page.getByLabel(/Standup/))
    .waitFor({ state });

async function tapElements(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await findByTestId(page, testId).click();
}

async function assertFullyOnScreen(page: Page, testId: string) {
  const box = await findByTestId(page, testId).boundingBox();
  assert.ok(box && box.y >= 0 && box.y + box.height <= PHONES.small.height, `${testId} is at ${JSON.stringify(box)}`);
}

/** A mouse drag does not scroll a `ScrollView`, so this sends touches. */
async function swipeLeftByTouch(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const y = PHONES.medium.height / 2;
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 340, y }] });
  for (let x = 320; x >= 60; x -= 20) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

testInBrowser(
  'Allow leads from the gate to the events',
  { fixture: createFixture({ permission: 'undetermined' }) },
  async (page) => {
    await tapElements(page, 'allow-button');
    await waitForStandup(page);
  },
);

testInBrowser(
  'access that is turned on in the system settings shows the events on return',
  { fixture: createFixture({ permission: 'denied' }) },
  async (page) => {
    await tapElements(page, 'open-settings-button');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await waitForStandup(page);
  },
);

testInBrowser(
  "the gate's buttons are on screen on the smallest phone",
  { phone: 'small', language: 'ja', fixture: createFixture({ permission: 'undetermined' }) },
  async (page) => {
    await assertFullyOnScreen(page, 'allow-button');
    await assertFullyOnScreen(page, 'skip-button');
  },
);

testInBrowser('a calendar that is switched off leaves the planner', { fixture: createFixture() }, async (page) => {
  await waitForStandup(page);
  await tapElements(page, 'settings-button', 'calendar-toggle-work', 'back-button');
  await findByTestId(page, 'date-cell-2027-04-15').waitFor();
  await waitForStandup(page, 'hidden');
});

testInBrowser('the chosen language is kept after a reload', { language: 'ja' }, async (page) => {
  await tapElements(page, 'settings-button', 'language-row');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await page.waitForTimeout(DATABASE_WRITE_MS);
  await page.reload();
  await page
    .getByLabel(/Showa Day/)
    .first()
    .waitFor();
});

testInBrowser(
  'the last of 60 calendars can be switched off',
  { phone: 'small', fixture: createFixture({ calendars: createManyCalendars(60), events: [] }) },
  async (page) => {
    await tapElements(page, 'settings-button', 'calendar-toggle-team-60');
    await page.getByRole('switch', { name: 'Team 60', checked: false }).waitFor();
  },
);

testInBrowser('a swipe turns the page of the guide', {}, async (page) => {
  await tapElements(page, 'settings-button', 'guide-button');
  await page.getByRole('heading', { name: 'Swipe to turn the page' }).waitFor();
  await swipeLeftByTouch(page);
  await page.getByRole('heading', { name: 'Four views, one tap each' }).waitFor();
});

testInBrowser('the tips scroll above the contact button', { phone: 'small' }, async (page) => {
  await tapElements(page, 'settings-button', 'guide-button', ...Array<string>(6).fill('guide-next-button'));
  await page.getByText('What is Taian?').click();
  await assertFullyOnScreen(page, 'contact-button');
});

testInBrowser(
  'Contact us says when mail is not set up',
  { fixture: createFixture({ isMailAvailable: false }) },
  async (page) => {
    await tapElements(page, 'settings-button', 'guide-button', 'contact-button');
    await page.getByText('Mail is not set up on this device.').waitFor();
  },
);
