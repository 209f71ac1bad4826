import type { Page } from 'playwright-core';

import { createSampleFixture } from '@dev/sample/createSampleFixture';
import { createAllDayEvent, createTimedEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';

import { dismissNotice, findByTestId, swipePage } from '../../support/preview';
import type { Scenario } from '../Scenario';

const VIEWS = ['month', 'week', 'day', 'list'];
const EMPTY_FIXTURE = { calendars: [PERSONAL_CALENDAR], events: [] };
const SCROLL_DISTANCE = 5000;

const showView = (page: Page, view: string) => findByTestId(page, `view-${view}`).click();
const waitForNotice = (page: Page) => findByTestId(page, 'notice').waitFor();

function createCrowdedFixture() {
  const toTokyoTime = (hour: number) => `2027-04-14T${String(hour).padStart(2, '0')}:00+09:00`;
  const timedEvents = Array.from({ length: 190 }, (_, index) =>
    createTimedEvent(`予約 ${index + 1}`, toTokyoTime(6 + (index % 15)), toTokyoTime(7 + (index % 15)), {
      calendarId: index % 2 ? WORK_CALENDAR.id : PERSONAL_CALENDAR.id,
    }),
  );
  const allDayEvents = Array.from({ length: 9 }, (_, index) =>
    createAllDayEvent(`Deadline ${index + 1}`, '2027-04-14'),
  );
  const longEvents = [
    createAllDayEvent('A ten-year project', '2022-01-01', '2031-12-31', { calendarId: WORK_CALENDAR.id }),
    createTimedEvent('とても長いタイトル'.repeat(550), '2027-04-15T10:00+09:00', '2027-04-15T12:00+09:00'),
  ];
  return { calendars: [PERSONAL_CALENDAR, WORK_CALENDAR], events: [...timedEvents, ...allDayEvents, ...longEvents] };
}

const viewScenarios = VIEWS.flatMap((view): Scenario[] => [
  { name: `planner-${view}`, reachState: (page) => dismissNotice(page).then(() => showView(page, view)) },
  {
    name: `crowded-${view}`,
    getOptions: () => ({ fixture: createCrowdedFixture() }),
    reachState: (page) => showView(page, view),
  },
  {
    name: `empty-${view}`,
    getOptions: () => ({ fixture: EMPTY_FIXTURE, now: '2027-09-23T09:41:00+09:00' }),
    reachState: (page) => showView(page, view),
  },
]);

const noticeScenarios: Scenario[] = [
  { name: 'notice-holidays-hidden', reachState: waitForNotice },
  {
    name: 'notice-read-error',
    getOptions: () => ({ fixture: { ...EMPTY_FIXTURE, shouldFailReads: true } }),
    reachState: waitForNotice,
  },
  {
    name: 'notice-no-calendars',
    getOptions: () => ({ fixture: { calendars: [], events: [] } }),
    reachState: waitForNotice,
  },
  {
    name: 'notice-almanac',
    getOptions: () => ({ fixture: EMPTY_FIXTURE, now: '2051-12-10T09:41:00+09:00' }),
    reachState: waitForNotice,
  },
  {
    name: 'notice-sync-window',
    getOptions: () => ({ fixture: EMPTY_FIXTURE }),
    async reachState(page) {
      await findByTestId(page, 'page-title').waitFor();
      await swipePage(page, 'right');
      await swipePage(page, 'right');
      await waitForNotice(page);
    },
  },
  {
    name: 'notice-access-denied',
    getOptions: (language) => ({ fixture: { ...createSampleFixture('2027-04-14', language), permission: 'denied' } }),
    async reachState(page) {
      await findByTestId(page, 'skip-button').click();
      await findByTestId(page, 'add-event-button').click();
    },
  },
];

export const scenarios: Scenario[] = [
  ...viewScenarios,
  ...noticeScenarios,
  {
    name: 'planner-turning',
    async reachState(page) {
      await dismissNotice(page);
      await page.mouse.move(280, 400);
      await page.mouse.down();
      await page.mouse.move(130, 400, { steps: 10 });
    },
  },
  {
    name: 'planner-list-end',
    getOptions: () => ({ fixture: EMPTY_FIXTURE }),
    async reachState(page) {
      await showView(page, 'list');
      await findByTestId(page, 'event-list').hover();
      const laterDatesButton = page.getByRole('button', { name: /^(さらに先を表示|Show later dates)$/ });
      while (!(await laterDatesButton.isVisible())) await page.mouse.wheel(0, SCROLL_DISTANCE);
      await page.mouse.wheel(0, SCROLL_DISTANCE);
    },
  },
  { name: 'jump-months', reachState: (page) => findByTestId(page, 'page-title').click() },
  {
    name: 'jump-years',
    async reachState(page) {
      await findByTestId(page, 'page-title').click();
      await findByTestId(page, 'year-button').click();
    },
  },
  {
    name: 'almanac-explanation',
    getOptions: () => ({ now: '2026-03-05T09:41:00+09:00' }),
    async reachState(page) {
      await dismissNotice(page);
      await showView(page, 'day');
      await page.getByRole('button', { name: /^(大安|Taian)$/ }).click();
    },
  },
];
