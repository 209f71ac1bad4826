import { screen } from '@testing-library/react-native';

import type { TestDatabase } from '@dev/testing/createTestDatabase';
import {
  createAllDayEvent,
  createTimedEvent,
  HOLIDAY_CALENDAR,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
} from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { closeSettings, openSettings } from '@dev/testing/settingsActions';
import { getDateCellLabel, pressButton, pressTestId } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const STANDUP = createTimedEvent('Standup', '2027-04-15T10:00', '2027-04-15T10:30', { calendarId: WORK_CALENDAR.id });
const CALENDARS_WITH_HOLIDAYS = [PERSONAL_CALENDAR, HOLIDAY_CALENDAR];
const HOLIDAY_NOTICE = /^Holiday calendars are hidden/;

/** Starts and ends on the planner. */
async function toggleCalendar(calendarId: string) {
  await openSettings();
  await pressTestId(`calendar-toggle-${calendarId}`);
  await closeSettings();
}

const readVisibilityRows = (database: TestDatabase) =>
  database.getAllAsync('SELECT calendar_id, visible FROM calendar_visibility ORDER BY calendar_id', []);

test('acceptance 7: a holiday calendar is hidden on the first grant, so 1 January shows its holiday once', async () => {
  await renderApp({
    now: '2027-01-10T09:00',
    permission: 'undetermined',
    localeSettings: { language: 'ja' },
    calendars: CALENDARS_WITH_HOLIDAYS,
    events: [createAllDayEvent('元日', '2027-01-01', '2027-01-01', { calendarId: HOLIDAY_CALENDAR.id })],
  });
  await pressTestId('allow-button');
  expect(getVisiblePage().findDrawnTexts('元日')).toHaveLength(1);
  await openSettings();
  expect(screen.getByTestId('calendar-toggle-holidays')).not.toBeChecked();
});

test('acceptance 8: Work events disappear when Work is turned off and reappear when it is turned on', async () => {
  await renderApp({ events: [STANDUP] });
  await toggleCalendar('work');
  expect(getDateCellLabel('2027-04-15')).not.toContain('Standup');
  await toggleCalendar('work');
  expect(getDateCellLabel('2027-04-15')).toContain('Standup');
});

test('a hidden calendar stays hidden after a relaunch', async () => {
  const { relaunch } = await renderApp({ events: [STANDUP] });
  await toggleCalendar('work');
  await relaunch();
  expect(getDateCellLabel('2027-04-15')).not.toContain('Standup');
});

test('with every calendar hidden, the planner shows its hint', async () => {
  await renderApp({ calendars: [PERSONAL_CALENDAR] });
  await toggleCalendar('personal');
  expect(screen.getByText('No calendars selected')).toBeOnTheScreen();
});

test.each([
  ['Work', true, WORK_CALENDAR],
  ['Holidays in Japan', false, HOLIDAY_CALENDAR],
  ['Holiday plans', true, WORK_CALENDAR],
])('the new calendar "%s" starts with checked set to %s', async (title, checked, calendar) => {
  const { calendarStore, returnToForeground } = await renderApp({ calendars: [PERSONAL_CALENDAR] });
  await returnToForeground(() => calendarStore.setCalendars([PERSONAL_CALENDAR, { ...calendar, title }]));
  await openSettings();
  expect(screen.getByRole('switch', { name: new RegExp(`^${title}`), checked })).toBeOnTheScreen();
});

test('the row of a calendar that has disappeared is deleted', async () => {
  const { calendarStore, database, returnToForeground } = await renderApp();
  await returnToForeground(() => calendarStore.setCalendars([PERSONAL_CALENDAR]));
  expect(await readVisibilityRows(database)).toEqual([{ calendar_id: 'personal', visible: 1 }]);
});

test.each(['a failed read', 'revoked access'])('%s deletes no row', async (failure) => {
  const { calendarStore, database, relaunch } = await renderApp();
  await toggleCalendar('work');
  if (failure === 'a failed read') calendarStore.setShouldFailReads(true);
  else calendarStore.setPermission('denied');
  await relaunch();
  expect(await readVisibilityRows(database)).toEqual([
    { calendar_id: 'personal', visible: 1 },
    { calendar_id: 'work', visible: 0 },
  ]);
});

test('a holiday calendar that is switched back on stays on after a relaunch', async () => {
  const { relaunch } = await renderApp({ calendars: CALENDARS_WITH_HOLIDAYS });
  await toggleCalendar('holidays');
  await relaunch();
  await openSettings();
  expect(screen.getByTestId('calendar-toggle-holidays')).toBeChecked();
});

test('the first grant says that holiday calendars were hidden', async () => {
  await renderApp({ permission: 'undetermined', calendars: CALENDARS_WITH_HOLIDAYS });
  await pressButton('Allow');
  expect(screen.getByText(HOLIDAY_NOTICE)).toBeOnTheScreen();
});

test('the dismissed holiday notice does not return, even for another holiday calendar', async () => {
  const { calendarStore, relaunch } = await renderApp({ calendars: CALENDARS_WITH_HOLIDAYS });
  await pressButton('Dismiss');
  calendarStore.setCalendars([...CALENDARS_WITH_HOLIDAYS, { ...HOLIDAY_CALENDAR, id: 'more-holidays' }]);
  await relaunch();
  expect(screen.queryByText(HOLIDAY_NOTICE)).toBeNull();
});
