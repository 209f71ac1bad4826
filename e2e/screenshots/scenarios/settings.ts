import type { Page } from 'playwright-core';

import type { PreviewFixture } from '@dev/calendar/fixture';
import { createManyCalendars } from '@dev/testing/createManyCalendars';
import { createTimedEvent, HOLIDAY_CALENDAR, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';

import { findByTestId } from '../../support/preview';
import type { Scenario } from '../Scenario';

type Step = (page: Page) => Promise<unknown>;

const GUIDE_PAGE_COUNT = 7;

const tapElement =
  (testId: string): Step =>
  (page) =>
    findByTestId(page, testId).click();
const waitForElement =
  (testId: string): Step =>
  (page) =>
    findByTestId(page, testId).waitFor();
const scrollToElement =
  (testId: string): Step =>
  (page) =>
    findByTestId(page, testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));

/** No fixture makes a page throw, so this breaks the script check that selects the font of one event title. */
const breakEventTitle: Step = (page) =>
  page.evaluate(`{
    const originalTest = RegExp.prototype.test;
    RegExp.prototype.test = function (text) {
      if (text === 'Unrenderable') throw new Error('Injected render failure');
      return originalTest.call(this, text);
    };
  }`);

/** Without `fixture`, the scenario uses the sample data. */
function createScenario(name: string, steps: Step[], fixture?: Partial<PreviewFixture>): Scenario {
  return {
    name,
    getOptions: () => ({ fixture: fixture && { calendars: [PERSONAL_CALENDAR], events: [], ...fixture } }),
    async reachState(page) {
      for (const runStep of steps) await runStep(page);
    },
  };
}

const openSettings = tapElement('settings-button');
const openLicenses = [openSettings, tapElement('licenses-row')];
const openGuide = [openSettings, tapElement('guide-button')];

const UNUSUAL_CALENDARS = [
  { ...PERSONAL_CALENDAR, title: 'Neighbourhood association committee and 町内会の年間行事予定', source: '' },
  { ...WORK_CALENDAR, isHiddenBySystem: true },
  HOLIDAY_CALENDAR,
];

export const scenarios: Scenario[] = [
  createScenario('gate-request', [waitForElement('allow-button')], { permission: 'undetermined' }),
  createScenario('gate-denied', [waitForElement('open-settings-button')], { permission: 'denied' }),

  createScenario('settings-top', [openSettings]),
  createScenario('settings-middle', [openSettings, scrollToElement('almanac-extras-toggle')]),
  createScenario('settings-bottom', [openSettings, scrollToElement('app-version')]),
  ...['week-start', 'default-calendar', 'timed-alert', 'all-day-alert', 'language'].map((setting) =>
    createScenario(`settings-sheet-${setting}`, [openSettings, tapElement(`${setting}-row`)]),
  ),
  createScenario('settings-no-access', [tapElement('skip-button'), openSettings], { permission: 'denied' }),
  createScenario('settings-read-error', [openSettings], { shouldFailReads: true }),
  createScenario('settings-no-calendars', [openSettings], { calendars: [] }),
  createScenario('settings-unusual-calendars', [openSettings, tapElement('calendar-toggle-holidays')], {
    calendars: UNUSUAL_CALENDARS,
  }),
  createScenario('settings-many-calendars', [openSettings, scrollToElement('calendar-toggle-team-1')], {
    calendars: createManyCalendars(60),
  }),

  createScenario('licenses-list', openLicenses),
  createScenario('licenses-text', [...openLicenses, (page) => page.getByRole('button', { name: /^Outfit/ }).click()]),

  ...Array.from({ length: GUIDE_PAGE_COUNT }, (_, pageIndex) =>
    createScenario(`guide-${pageIndex + 1}`, [...openGuide, ...Array(pageIndex).fill(tapElement('guide-next-button'))]),
  ),
  createScenario('guide-no-mail', [...openGuide, tapElement('contact-button')], { isMailAvailable: false }),

  createScenario(
    'error-screen',
    [waitForElement('view-day'), breakEventTitle, tapElement('view-day'), waitForElement('recover-button')],
    {
      events: [createTimedEvent('Unrenderable', '2027-04-14T10:00+09:00', '2027-04-14T11:00+09:00')],
    },
  ),
];
