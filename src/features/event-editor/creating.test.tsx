import { fireEvent, screen } from '@testing-library/react-native';

import { parseSchedule } from '@dev/testing/calendarEvents';
import { listStoredEvents, listStoredTitles, openNewEvent, pressTestIds, typeText } from '@dev/testing/eventActions';
import { createTimedEvent, HOLIDAY_CALENDAR, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';
import { advanceTime, createTestDevice, renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, pressButton, pressElement, pressTestId, touchDateCell } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

import type { Preferences } from '@/domain/preferences';
import { openRepositories } from '@/repositories/openRepositories';

const ACCESS_DENIED = 'Calendar access is not allowed. Turn it on in Settings.';

const RECENT_EVENTS = [
  createTimedEvent('Nails', '2027-04-02T18:00', '2027-04-02T19:30', { calendarId: 'work', location: 'Ginza' }),
  createTimedEvent('Yoga', '2027-04-01T07:00', '2027-04-01T08:00'),
];

async function openNewEventWithPreferences(preferences: Partial<Preferences>) {
  const device = await createTestDevice();
  await (await openRepositories(device.database)).preferences.update(preferences);
  await device.launch();
  await pressTestId('add-event-button');
  return device;
}

test('with access denied, "+" shows the access message and opens no editor', async () => {
  const app = await renderApp();
  await app.returnToForeground(() => app.calendarStore.setPermission('denied'));
  await pressButton('Not now');
  await pressTestId('add-event-button');
  expect(screen.getByTestId('toast')).toHaveTextContent(ACCESS_DENIED, { exact: false });
  expect(screen.queryByTestId('title-input')).toBeNull();
});

test.each(['', '　　'])('a blank title (%j) shows an inline error and writes nothing', async (title) => {
  const { calendarStore } = await openNewEvent();
  await typeText('title-input', title);
  await pressTestId('save-button');
  expect(screen.getByTestId('validation-error')).toHaveTextContent('Enter a title.');
  expect(await listStoredEvents(calendarStore)).toEqual([]);
});

test('an end before the start shows an inline error and writes nothing', async () => {
  const { calendarStore } = await openNewEvent();
  await typeText('title-input', 'Meeting');
  await pressTestIds('end-time-button', 'picker-hour-9', 'save-button');
  expect(screen.getByTestId('validation-error')).toHaveTextContent('The end can’t be before the start.');
  expect(await listStoredEvents(calendarStore)).toEqual([]);
});

test('an error disappears once its field is corrected', async () => {
  await openNewEvent();
  await pressTestId('save-button');
  await typeText('title-input', 'Meeting');
  expect(screen.queryByTestId('validation-error')).toBeNull();
});

test('a meeting created for tomorrow appears in the day view and the store, and deleting removes it from both', async () => {
  const { calendarStore } = await renderApp();
  await pressTestIds('view-day', 'add-event-button', 'start-day-button', 'picker-date-2027-04-15');
  await typeText('title-input', 'Meeting');
  await pressTestId('save-button');
  expect(await listStoredEvents(calendarStore)).toMatchObject([
    { title: 'Meeting', schedule: parseSchedule('2027-04-15T10:00', '2027-04-15T11:00') },
  ]);

  await pressButton(/^Meeting/);
  await pressTestIds('delete-button', 'confirm-button');
  expect(screen.getByTestId('day-heading-2027-04-15')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Meeting/ })).toBeNull();
  expect(await listStoredEvents(calendarStore)).toEqual([]);
});

test('a long press on a date starts an event on that date', async () => {
  await renderApp();
  await touchDateCell('2027-04-22', 'long-press');
  expect(screen.getByTestId('start-day-button')).toHaveTextContent('Thu, Apr 22');
});

test('the time grid reaches any minute, and the end follows the start', async () => {
  await openNewEvent();
  await pressTestIds('start-time-button', 'picker-hour-18', 'picker-minute-35');
  await pressButton('−1 min');
  expect(screen.getByTestId('end-time-button')).toHaveTextContent('19:34');
});

test('the date grid names holidays and rokuyo', async () => {
  await openNewEvent();
  await pressTestId('start-day-button');
  expect(screen.getByTestId('picker-date-2027-04-29')).toHaveAccessibleName(
    'Thursday, April 29, 2027, Showa Day, Sensho',
  );
});

test('saving an all-day event returns to its month', async () => {
  await openNewEvent();
  await typeText('title-input', 'Trip');
  await pressTestIds('all-day-switch', 'start-day-button', 'picker-nextMonth', 'picker-date-2027-05-20', 'save-button');
  expect(getVisiblePage().title).toBe('May 2027');
  expect(getDateCellLabel('2027-05-20')).toContain('Trip');
});

test('a double tap on Save writes once', async () => {
  const { calendarStore } = await openNewEvent();
  await typeText('title-input', 'Meeting');
  const createEvent = calendarStore.createEvent;
  jest.spyOn(calendarStore, 'createEvent').mockImplementation(async (newEvent) => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    return createEvent(newEvent);
  });
  await pressTestIds('save-button', 'save-button');
  await advanceTime(500);
  expect(await listStoredTitles(calendarStore)).toEqual(['Meeting']);
});

test('Retry after a failed save writes what was typed', async () => {
  const { calendarStore } = await openNewEvent({ shouldFailWrites: true });
  await typeText('title-input', 'Meeting');
  await typeText('notes-input', 'Agenda');
  await pressTestId('save-button');
  calendarStore.setShouldFailWrites(false);
  await pressButton('Retry');
  expect(await listStoredEvents(calendarStore)).toMatchObject([{ title: 'Meeting', notes: 'Agenda' }]);
});

test('saving into a hidden calendar says so and offers to show it', async () => {
  await openNewEvent({ calendars: [{ ...HOLIDAY_CALENDAR, allowsModifications: true }] });
  await typeText('title-input', 'Meeting');
  await pressTestId('save-button');
  expect(screen.getByText('Saved to “Holidays in Japan”, which is hidden.')).toBeOnTheScreen();
  await pressButton('Show it');
  expect(getDateCellLabel('2027-04-14')).toContain('Meeting');
});

test('only writable calendars are offered', async () => {
  await openNewEvent({ calendars: [PERSONAL_CALENDAR, HOLIDAY_CALENDAR, WORK_CALENDAR] });
  await pressTestId('calendar-row');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('without a writable calendar the form waits until one is added', async () => {
  const { calendarStore } = await openNewEvent({ calendars: [HOLIDAY_CALENDAR] });
  expect(screen.getByText(/^There is no calendar to save to/)).toBeOnTheScreen();
  calendarStore.setCalendars([WORK_CALENDAR]);
  await pressButton('Check again');
  expect(screen.getByTestId('calendar-row')).toHaveAccessibleName('Calendar, Work');
});

test('a default calendar that has gone is replaced, with a note', async () => {
  await openNewEventWithPreferences({ defaultCalendarId: 'gone' });
  expect(screen.getByTestId('calendar-row')).toHaveAccessibleName('Calendar, Personal');
  expect(screen.getByText(/^Your default calendar is no longer available/)).toBeOnTheScreen();
});

test('a calendar that goes during the edit is an inline error', async () => {
  const app = await openNewEvent();
  await typeText('title-input', 'Meeting');
  await app.returnToForeground(() => app.calendarStore.setCalendars([WORK_CALENDAR]));
  await pressTestId('save-button');
  expect(screen.getByTestId('validation-error')).toHaveTextContent(/Choose another/);
});

test('access revoked during the edit is explained, and the text can be saved once it returns', async () => {
  const app = await openNewEvent();
  await typeText('title-input', 'Meeting');
  app.calendarStore.setPermission('denied');
  await pressTestId('save-button');
  expect(screen.getByTestId('error-banner')).toHaveTextContent(ACCESS_DENIED, { exact: false });
  await app.returnToForeground(() => app.calendarStore.setPermission('granted'));
  await pressTestId('save-button');
  expect(await listStoredTitles(app.calendarStore)).toEqual(['Meeting']);
});

test('a new event starts with the default alert', async () => {
  await openNewEventWithPreferences({ defaultTimedAlarmOffset: 30 });
  expect(screen.getByTestId('alarm-row')).toHaveAccessibleName('Alert, 30 minutes before');
});

test('an all-day event offers alerts at times of day', async () => {
  const { calendarStore } = await openNewEvent();
  const createEvent = jest.spyOn(calendarStore, 'createEvent');
  await typeText('title-input', 'Trip');
  await pressTestIds('all-day-switch', 'alarm-row');
  await pressElement(screen.getByRole('checkbox', { name: 'The day before at 9:00' }));
  await pressTestIds('alarm-done-button', 'save-button');
  expect(createEvent).toHaveBeenCalledWith(expect.objectContaining({ alarmOffsets: [900] }));
});

test('a recent event is entered in three taps, with its time, calendar and location', async () => {
  const { calendarStore } = await openNewEvent({ events: RECENT_EVENTS });
  await pressButton('Nails, 18:00');
  await pressTestId('save-button');
  expect((await listStoredEvents(calendarStore)).at(-1)).toMatchObject({
    title: 'Nails',
    calendarId: 'work',
    location: 'Ginza',
    schedule: parseSchedule('2027-04-14T18:00', '2027-04-14T19:30'),
  });
});

test('typing filters the recent events', async () => {
  await openNewEvent({ events: RECENT_EVENTS });
  await typeText('title-input', 'ｙｏ');
  expect(screen.getByTestId('suggestion-chip')).toHaveAccessibleName('Yoga, 7:00');
});

test('the title keeps its font while Japanese is being typed', async () => {
  await openNewEvent();
  await fireEvent(screen.getByTestId('title-input'), 'focus');
  await typeText('title-input', 'ねいｒ');
  expect(screen.getByTestId('title-input')).toHaveStyle({ fontFamily: 'Outfit_700Bold' });
});
