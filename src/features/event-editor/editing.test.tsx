import { screen } from '@testing-library/react-native';

import {
  listStoredEvents,
  listStoredTitles,
  openDentistDetail,
  openNewEvent,
  pressTestIds,
  typeText,
  WEEKLY_SERIES,
} from '@dev/testing/eventActions';
import { advanceTime } from '@dev/testing/renderApp';
import { installBackButton, pressButton, pressElement, pressTestId } from '@dev/testing/userActions';

import { IncompleteWriteError, type EventDetails } from '@/services/calendar/CalendarStore';

const DISCARD_QUESTION = 'Discard your changes?';

/** Opens the editor on "Dentist" and types a new title. */
async function startRenaming() {
  const app = await openDentistDetail();
  await pressTestId('edit-button');
  await typeText('title-input', 'Check-up');
  return app;
}

/** Opens the editor on the future events of a series that the store reports with `limits`. */
async function editLimitedSeries(limits: Partial<EventDetails>) {
  const { calendarStore, returnToForeground } = await openDentistDetail(WEEKLY_SERIES);
  const { getEventDetails } = calendarStore;
  jest.spyOn(calendarStore, 'getEventDetails').mockImplementation(async (event) => {
    const details = await getEventDetails(event);
    return details && { ...details, ...limits };
  });
  await returnToForeground();
  await pressTestIds('edit-button', 'scope-futureEvents');
}

test('a title edit sends the title alone and returns to the planner', async () => {
  const { calendarStore } = await startRenaming();
  const updateEvent = jest.spyOn(calendarStore, 'updateEvent');
  await pressTestId('save-button');
  expect(updateEvent).toHaveBeenCalledWith(expect.anything(), { title: 'Check-up' }, 'thisEvent');
  expect(screen.getByTestId('event-Dentist')).toHaveAccessibleName(/^Check-up/);
});

test('saving an event that was opened from search returns to the planner', async () => {
  await openDentistDetail();
  await pressTestIds('back-button', 'search-button');
  await typeText('search-input', 'dent');
  await advanceTime(500);
  await pressTestIds('event-Dentist', 'edit-button', 'all-day-switch', 'save-button');
  expect(screen.getByTestId('planner-pager')).toBeOnTheScreen();
});

test('saving without a change writes nothing', async () => {
  const { calendarStore } = await openDentistDetail();
  const updateEvent = jest.spyOn(calendarStore, 'updateEvent');
  await pressTestIds('edit-button', 'save-button');
  expect(updateEvent).not.toHaveBeenCalled();
});

test.each(['', 'a'.repeat(5000)])(
  'an untouched invalid title and long notes survive a change of time (%#)',
  async (title) => {
    const notes = 'あ'.repeat(10_000);
    const { calendarStore } = await openDentistDetail({ title, notes });
    await pressTestIds('edit-button', 'start-time-button', 'picker-hour-15', 'save-button');
    expect(await listStoredEvents(calendarStore)).toMatchObject([
      { title, notes, schedule: { startDate: Date.parse('2027-04-14T15:00') } },
    ]);
  },
);

test('changed notes over the limit show an inline error', async () => {
  await startRenaming();
  await typeText('notes-input', 'a'.repeat(2001));
  await pressTestId('save-button');
  expect(screen.getByTestId('validation-error')).toHaveTextContent('Keep the notes to 2,000 characters or fewer.');
});

test('adding an alert keeps those that other apps set', async () => {
  await openDentistDetail({ alarmOffsets: [7], otherAlarmCount: 1 });
  await pressTestIds('edit-button', 'alarm-row', 'alarm-60', 'alarm-done-button', 'save-button', 'event-Dentist');
  expect(screen.getByText('7 minutes before, 1 hour before, 1 set in another app')).toBeOnTheScreen();
});

test('an event moves to another calendar', async () => {
  const { calendarStore } = await openDentistDetail();
  await pressTestIds('edit-button', 'calendar-row');
  await pressElement(screen.getByRole('radio', { name: /Work/ }));
  await pressTestId('save-button');
  expect(await listStoredEvents(calendarStore)).toMatchObject([{ calendarId: 'work' }]);
});

test.each([
  ['This event only', ['Dentist', 'Check-up', 'Dentist']],
  ['All future events', ['Dentist', 'Check-up', 'Check-up']],
])('editing a series with "%s" changes those occurrences', async (scopeLabel, expectedTitles) => {
  const { calendarStore } = await openDentistDetail(WEEKLY_SERIES);
  await pressTestId('edit-button');
  await pressButton(scopeLabel);
  await typeText('title-input', 'Check-up');
  await pressTestId('save-button');
  expect(await listStoredTitles(calendarStore)).toEqual(expectedTitles);
});

test('a series that allows only text edits locks its dates and says why', async () => {
  await editLimitedSeries({ editSupport: { thisEvent: 'supported', futureEvents: 'textOnly' } });
  expect(screen.getByTestId('start-day-button')).toBeDisabled();
  expect(screen.getByText(/^To change the date or time of this series/)).toBeOnTheScreen();
});

test('a series that cannot switch all-day locks only the switch', async () => {
  await editLimitedSeries({ canChangeAllDayForFutureEvents: false });
  expect(screen.getByTestId('all-day-switch')).toBeDisabled();
  expect(screen.getByTestId('start-day-button')).toBeEnabled();
});

test('an event that cannot change calendar locks the calendar row', async () => {
  await editLimitedSeries({ canChangeCalendar: false });
  expect(screen.getByTestId('calendar-row')).toBeDisabled();
});

test('an event deleted during the edit can be saved as a new one', async () => {
  const { calendarStore } = await startRenaming();
  calendarStore.removeExternalEvent('Dentist');
  await pressTestId('save-button');
  await pressButton('Save as a new event');
  expect(await listStoredTitles(calendarStore)).toEqual(['Check-up']);
});

test('a save that needs the system app offers it and keeps the typed text', async () => {
  const { calendarStore, event } = await startRenaming();
  calendarStore.addExternalEvent({ ...event, requiresSystemApp: true });
  await pressTestId('save-button');
  await pressButton('Open calendar app');
  expect(calendarStore.getOpenedEvents()).toHaveLength(1);
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('Check-up');
});

test('an incomplete save cannot be repeated and leads to the planner', async () => {
  const { calendarStore } = await startRenaming();
  jest.spyOn(calendarStore, 'updateEvent').mockRejectedValue(new IncompleteWriteError());
  await pressTestId('save-button');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(screen.getByTestId('save-button')).toBeDisabled();
  await pressButton('Check calendar');
  expect(screen.getByTestId('planner-pager')).toBeOnTheScreen();
});

test('Cancel without changes leaves at once', async () => {
  await openNewEvent();
  await pressTestId('cancel-button');
  expect(screen.queryByTestId('title-input')).toBeNull();
});

test('Cancel with changes asks, and Keep editing keeps the text', async () => {
  await startRenaming();
  await pressTestId('cancel-button');
  await pressButton('Keep editing');
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('Check-up');
});

test('Discard returns to the unchanged event', async () => {
  await startRenaming();
  await pressTestIds('cancel-button', 'discard-button');
  expect(screen.getByRole('heading', { name: 'Dentist' })).toBeOnTheScreen();
});

test('the system Back button asks before discarding', async () => {
  const pressBackButton = installBackButton();
  await startRenaming();
  await pressBackButton();
  expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
});
