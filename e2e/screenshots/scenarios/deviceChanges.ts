import type { Page } from 'playwright-core';

import { createTimedEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';

import { clickTestIds } from '../../support/clickTestIds';
import { findByTestId } from '../../support/preview';
import type { Scenario } from '../Scenario';

const EVENT_ID = 'dentist';
const EVENT_TITLES = { ja: '歯医者', en: 'Dentist' };

const OPEN = ['view-list', `event-${EVENT_ID}`];
const EDIT = [...OPEN, 'edit-button', 'all-day-switch'];

function createScenario(name: string, reachState: Scenario['reachState']): Scenario {
  return {
    name,
    getOptions(language) {
      const title = EVENT_TITLES[language];
      const event = createTimedEvent(title, '2027-04-14T11:00+09:00', '2027-04-14T12:00+09:00', { id: EVENT_ID });
      return { fixture: { calendars: [PERSONAL_CALENDAR, WORK_CALENDAR], events: [event] } };
    },
    reachState,
  };
}

const returnToForeground = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function deleteEventExternally(page: Page) {
  await page.evaluate((id) => globalThis.meguriCalendarStore.removeExternalEvent(id), EVENT_ID);
  await returnToForeground(page);
}

async function revokeAccess(page: Page) {
  await page.evaluate(() => globalThis.meguriCalendarStore.setPermission('denied'));
  await returnToForeground(page);
}

/** Ends on the Settings screen. */
async function removeDefaultCalendar(page: Page) {
  await clickTestIds(page, ['settings-button', 'default-calendar-row']);
  await page.getByRole('radio', { name: WORK_CALENDAR.title }).click();
  await page.evaluate((calendar) => globalThis.meguriCalendarStore.setCalendars([calendar]), PERSONAL_CALENDAR);
  await returnToForeground(page);
}

const scrollToTestId = (page: Page, testId: string) =>
  findByTestId(page, testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));

export const scenarios: Scenario[] = [
  createScenario('detail-event-missing', async (page) => {
    await clickTestIds(page, OPEN);
    await deleteEventExternally(page);
  }),
  createScenario('detail-access-revoked', async (page) => {
    await clickTestIds(page, OPEN);
    await revokeAccess(page);
  }),
  createScenario('detail-read-failed', async (page) => {
    await clickTestIds(page, ['view-list']);
    await findByTestId(page, `event-${EVENT_ID}`).waitFor();
    await page.evaluate(() => globalThis.meguriCalendarStore.setShouldFailReads(true));
    await clickTestIds(page, [`event-${EVENT_ID}`]);
  }),
  createScenario('editor-event-missing', async (page) => {
    await clickTestIds(page, EDIT);
    await deleteEventExternally(page);
    await clickTestIds(page, ['save-button']);
  }),
  createScenario('editor-access-revoked', async (page) => {
    await clickTestIds(page, EDIT);
    await revokeAccess(page);
  }),
  createScenario('editor-default-calendar-gone', async (page) => {
    await removeDefaultCalendar(page);
    await clickTestIds(page, ['back-button', 'add-event-button']);
    await scrollToTestId(page, 'alarm-row');
  }),
  createScenario('settings-default-calendar-gone', async (page) => {
    await removeDefaultCalendar(page);
    await scrollToTestId(page, 'default-calendar-row');
  }),
  createScenario('editor-saved-hidden', async (page, language) => {
    const hidePersonalCalendar = ['settings-button', `calendar-toggle-${PERSONAL_CALENDAR.id}`, 'back-button'];
    await clickTestIds(page, [...hidePersonalCalendar, 'add-event-button']);
    await findByTestId(page, 'title-input').fill(EVENT_TITLES[language]);
    await clickTestIds(page, ['calendar-row']);
    await page.getByRole('radio', { name: PERSONAL_CALENDAR.title }).click();
    await clickTestIds(page, ['save-button']);
    await findByTestId(page, 'toast').waitFor();
  }),
];
