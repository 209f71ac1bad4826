import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { createTimedEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';

import { testInBrowser } from './support/browserTest';
import { clickTestIds } from './support/clickTestIds';
import { findByTestId } from './support/preview';

const OPTIONS = {
  fixture: {
    calendars: [PERSONAL_CALENDAR, WORK_CALENDAR],
    events: [createTimedEvent('Dentist', '2027-04-16T11:00+09:00', '2027-04-16T12:30+09:00', { location: 'Ginza' })],
  },
};

const OPEN_DENTIST = ['view-list', 'event-Dentist'];

const findEvents = (page: Page, name: RegExp) => page.getByTestId('planner-pager').getByRole('button', { name });

const waitForCellTitle = (page: Page, day: string, title: string) =>
  findByTestId(page, `date-cell-${day}`).and(page.getByLabel(title)).waitFor();

testInBrowser('a new event appears in the day view at its date and time', OPTIONS, async (page) => {
  await clickTestIds(page, ['view-day', 'add-event-button']);
  await findByTestId(page, 'title-input').fill('Meeting');
  await clickTestIds(page, [
    'start-day-button',
    'picker-date-2027-04-15',
    'start-time-button',
    'picker-hour-14',
    'save-button',
  ]);
  await findByTestId(page, 'day-heading-2027-04-15').waitFor();
  await findEvents(page, /^Meeting.*(14:00 – 15:00|2:00 PM – 3:00 PM)/).waitFor();
});

testInBrowser('an edit shows in the list', OPTIONS, async (page) => {
  await clickTestIds(page, [...OPEN_DENTIST, 'edit-button']);
  await findByTestId(page, 'title-input').fill('Check-up');
  await clickTestIds(page, ['save-button']);
  await findByTestId(page, 'event-Dentist').getByText('Check-up').waitFor();
});

testInBrowser('a confirmed delete removes the event', OPTIONS, async (page) => {
  await clickTestIds(page, [...OPEN_DENTIST, 'delete-button', 'confirm-button']);
  await page.getByText('Event deleted').waitFor();
  await page.getByTestId('event-Dentist').waitFor({ state: 'detached' });
});

testInBrowser('an alert chosen in the editor shows in the detail', OPTIONS, async (page) => {
  await clickTestIds(page, [
    ...OPEN_DENTIST,
    'edit-button',
    'alarm-row',
    'alarm-30',
    'alarm-done-button',
    'save-button',
  ]);
  await clickTestIds(page, ['event-Dentist']);
  await page.getByText('30 minutes before').waitFor();
});

testInBrowser('a recent event is entered in three taps', OPTIONS, async (page) => {
  await clickTestIds(page, ['add-event-button', 'suggestion-chip', 'save-button']);
  await waitForCellTitle(page, '2027-04-14', 'Dentist');
});

testInBrowser('Japanese composition is not interrupted while the suggestions change', OPTIONS, async (page) => {
  await clickTestIds(page, ['add-event-button', 'title-input']);
  const devTools = await page.context().newCDPSession(page);
  for (const text of ['ｈ', 'は', 'はい', 'はいしゃ']) {
    await devTools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  }
  await devTools.send('Input.insertText', { text: '歯医者' });
  assert.equal(await findByTestId(page, 'title-input').inputValue(), '歯医者');
});

testInBrowser(
  'a copy keeps its wall-clock time across a DST change',
  { ...OPTIONS, timeZone: 'America/New_York' },
  async (page) => {
    await clickTestIds(page, [
      ...OPEN_DENTIST,
      'copy-button',
      'picker-previousMonth',
      'picker-date-2027-03-10',
      'confirm-copy-button',
    ]);
    await page.getByText('from Mar 10').waitFor();
    await findEvents(page, /^Dentist, (22:00 – 23:30|10:00 PM – 11:30 PM)/)
      .first()
      .waitFor();
  },
);

testInBrowser('Undo removes the copies', OPTIONS, async (page) => {
  await clickTestIds(page, [
    ...OPEN_DENTIST,
    'copy-button',
    'picker-date-2027-04-19',
    'picker-date-2027-04-20',
    'confirm-copy-button',
  ]);
  await findEvents(page, /^Dentist/)
    .nth(1)
    .waitFor();
  await page.getByRole('button', { name: 'Undo' }).click();
  await findEvents(page, /^Dentist/)
    .first()
    .waitFor({ state: 'hidden' });
});
