import type { FixtureEvent, PreviewFixture } from '@dev/calendar/fixture';
import { createSampleFixture } from '@dev/sample/createSampleFixture';

import { clickTestIds } from '../../support/clickTestIds';
import type { Scenario } from '../Scenario';

const EVENT_ID = 'today-1';

const ADD = ['add-event-button'];
const OPEN = ['view-list', `event-${EVENT_ID}`];
const EDIT = [...OPEN, 'edit-button'];
const COPY = [...OPEN, 'copy-button', 'picker-date-2027-04-16', 'picker-date-2027-04-22', 'picker-date-2027-04-23'];

const SERIES: Partial<FixtureEvent> = { recurrenceRule: { frequency: 'weekly', count: 12 }, alarmOffsets: [10, 1440] };

type Variation = { event?: Partial<FixtureEvent>; fixture?: Partial<PreviewFixture> };

function createFixture(language: 'ja' | 'en', { event, fixture }: Variation): PreviewFixture {
  const sample = createSampleFixture('2027-04-14', language);
  // The sample's times are in this process's time zone, and the browser's is Tokyo.
  const times = { startDate: '2027-04-14T10:30:00+09:00', endDate: '2027-04-14T12:00:00+09:00' };
  const events = sample.events.filter(({ id }) => id === EVENT_ID).map((other) => ({ ...other, ...times, ...event }));
  return { ...sample, events, ...fixture };
}

/** Without `variation` the scenario runs on the sample data. */
const createScenario = (name: string, testIds: string[], variation?: Variation): Scenario => ({
  name,
  getOptions: (language) => (variation ? { fixture: createFixture(language, variation) } : {}),
  reachState: (page) => clickTestIds(page, testIds),
});

const FAILING_WRITES: Variation = { fixture: { shouldFailWrites: true } };

export const scenarios: Scenario[] = [
  createScenario('editor-new', ADD),
  createScenario('editor-time', [...ADD, 'suggestion-chip', 'start-time-button']),
  createScenario('editor-date', [
    ...ADD,
    'all-day-switch',
    'end-day-button',
    'picker-nextMonth',
    'picker-date-2027-05-12',
  ]),
  createScenario('editor-errors', [...ADD, 'end-time-button', 'picker-hour-8', 'save-button']),
  createScenario('editor-calendar', [...ADD, 'calendar-row']),
  createScenario('editor-alert', [...ADD, 'alarm-row', 'alarm-10']),
  createScenario('editor-alert-all-day', [...ADD, 'all-day-switch', 'alarm-row', 'alarm-900']),
  createScenario('editor-discard', [...ADD, 'all-day-switch', 'cancel-button']),
  createScenario('editor-series', [...EDIT, 'scope-futureEvents'], { event: SERIES }),
  createScenario('editor-save-failed', [...EDIT, 'all-day-switch', 'save-button'], FAILING_WRITES),
  createScenario('editor-no-calendar', ADD, { fixture: { calendars: [] } }),
  createScenario('detail-series', OPEN, { event: SERIES }),
  createScenario('detail-read-only', OPEN, {
    event: { calendarId: 'town', allDay: true, startDate: '2027-04-29', endDate: '2027-05-01' },
  }),
  createScenario('detail-long-text', OPEN, {
    event: { title: '春の新商品 Spring line-up '.repeat(250), notes: '資料 Slides '.repeat(10_000) },
  }),
  createScenario('detail-edit-scope', EDIT, { event: SERIES }),
  createScenario('detail-system-app', EDIT, { event: { requiresSystemApp: true } }),
  createScenario('detail-delete', [...OPEN, 'delete-button'], {}),
  createScenario('detail-delete-failed', [...OPEN, 'delete-button', 'confirm-button'], {
    ...FAILING_WRITES,
    event: SERIES,
  }),
  createScenario('detail-copy', COPY, {}),
  createScenario('detail-copy-failed', [...COPY, 'confirm-copy-button'], FAILING_WRITES),
  createScenario('detail-copy-done', [...COPY, 'confirm-copy-button'], {}),
];
