import { screen } from '@testing-library/react-native';

import {
  listStoredEvents,
  listStoredTitles,
  openDentistDetail,
  pressTestIds,
  WEEKLY_SERIES,
} from '@dev/testing/eventActions';
import { PERSONAL_CALENDAR } from '@dev/testing/fixtures';
import { pressButton, pressTestId } from '@dev/testing/userActions';

import { IncompleteWriteError } from '@/services/calendar/CalendarStore';

const MISSING_MESSAGE = /^This event is no longer in your calendar/;

test('every field is shown as selectable text', async () => {
  await openDentistDetail({ ...WEEKLY_SERIES, location: 'Ginza', notes: 'Bring the card', alarmOffsets: [90] });
  const expectedTexts = [
    'Dentist',
    'Wed, Apr 14, 2027',
    '11:00 – 12:00',
    'Ginza',
    'Every week, 3 times',
    'Personal',
    'iCloud',
    '1 hour 30 minutes before',
    'Bring the card',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toHaveProp('selectable', true);
});

test('a Japanese duration is written without a space', async () => {
  await openDentistDetail({ alarmOffsets: [90] }, { localeSettings: { language: 'ja' } });
  expect(screen.getByText('1時間30分前')).toBeOnTheScreen();
});

test('an all-day event of several days shows its first and last day', async () => {
  await openDentistDetail({ allDay: true, startDate: '2027-04-13', endDate: '2027-04-15' });
  expect(screen.getByText('Tue, Apr 13, 2027 – Thu, Apr 15, 2027')).toBeOnTheScreen();
});

test('100 KB of notes are shown to their end', async () => {
  await openDentistDetail({ notes: `${'A line of notes\n'.repeat(6500)}The end` });
  expect(screen.getByText(/The end$/)).toBeOnTheScreen();
});

test('a 5,000-character title is shown in full on request', async () => {
  await openDentistDetail({ title: `${'a'.repeat(4997)}end` });
  expect(screen.queryByText(/end$/)).toBeNull();
  await pressButton('Show the full title');
  expect(screen.getByText(/end$/)).toBeOnTheScreen();
});

test('an event of a read-only calendar has no Edit or Delete, and says why', async () => {
  await openDentistDetail({}, { calendars: [{ ...PERSONAL_CALENDAR, allowsModifications: false }] });
  expect(screen.queryByTestId(/^(edit|delete)-button$/)).toBeNull();
  expect(screen.getByText(/^This calendar is read-only/)).toBeOnTheScreen();
});

test('a change made in another app shows on return', async () => {
  const { calendarStore, event, returnToForeground } = await openDentistDetail();
  await returnToForeground(() => calendarStore.addExternalEvent({ ...event, location: 'Ebisu' }));
  expect(screen.getByText('Ebisu')).toBeOnTheScreen();
});

test('an event deleted in another app gives a message', async () => {
  const { calendarStore, returnToForeground } = await openDentistDetail();
  await returnToForeground(() => calendarStore.removeExternalEvent('Dentist'));
  expect(screen.getByText(MISSING_MESSAGE)).toBeOnTheScreen();
});

test('a failed read disables Edit until Retry succeeds', async () => {
  const { calendarStore, returnToForeground } = await openDentistDetail();
  await returnToForeground(() => calendarStore.setShouldFailReads(true));
  expect(screen.getByTestId('edit-button')).toBeDisabled();
  calendarStore.setShouldFailReads(false);
  await pressButton('Retry');
  expect(screen.getByTestId('edit-button')).toBeEnabled();
});

test('revoked access replaces the event with the access message', async () => {
  const { calendarStore, returnToForeground } = await openDentistDetail();
  await returnToForeground(() => calendarStore.setPermission('denied'));
  expect(screen.getByText('Calendar access is not allowed. Turn it on in Settings.')).toBeOnTheScreen();
  expect(screen.queryByTestId('edit-button')).toBeNull();
});

test('an edit that needs the system app is handed over before the editor opens', async () => {
  const { calendarStore } = await openDentistDetail({ ...WEEKLY_SERIES, requiresSystemApp: true });
  await pressTestIds('edit-button', 'scope-futureEvents');
  await pressButton('Open calendar app');
  expect(calendarStore.getOpenedEvents()).toMatchObject([{ id: 'Dentist' }]);
  expect(screen.queryByTestId('title-input')).toBeNull();
});

test('a missing system app is reported', async () => {
  const { calendarStore } = await openDentistDetail({ requiresSystemApp: true });
  jest.spyOn(calendarStore, 'openInSystemApp').mockRejectedValue(new Error('No calendar app'));
  await pressTestId('delete-button');
  await pressButton('Open calendar app');
  expect(screen.getByText('The calendar app could not be opened.')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  const { calendarStore } = await openDentistDetail();
  await pressTestId('delete-button');
  await pressButton('Cancel');
  expect(await listStoredTitles(calendarStore)).toEqual(['Dentist']);
});

test.each([
  ['thisEvent', [7, 21]],
  ['futureEvents', [7]],
])('deleting the second of three occurrences with %s leaves the days %j', async (scope, expectedDays) => {
  const { calendarStore } = await openDentistDetail(WEEKLY_SERIES);
  await pressTestIds('delete-button', `scope-${scope}`, 'confirm-button');
  const events = await listStoredEvents(calendarStore);
  expect(events.map(({ schedule }) => new Date(schedule.startDate).getDate())).toEqual(expectedDays);
});

test('a failed delete can be retried', async () => {
  const { calendarStore } = await openDentistDetail({}, { shouldFailWrites: true });
  await pressTestIds('delete-button', 'confirm-button');
  calendarStore.setShouldFailWrites(false);
  await pressButton('Retry');
  expect(await listStoredEvents(calendarStore)).toEqual([]);
});

test('a delete after access was revoked gives the access message', async () => {
  const { calendarStore } = await openDentistDetail();
  await pressTestId('delete-button');
  calendarStore.setPermission('denied');
  await pressTestId('confirm-button');
  expect(screen.getByTestId('error-banner')).toHaveTextContent(/Calendar access is not allowed/);
});

test('deleting an event that has already gone gives the message', async () => {
  const { calendarStore } = await openDentistDetail();
  calendarStore.removeExternalEvent('Dentist');
  await pressTestIds('delete-button', 'confirm-button');
  expect(screen.getByText(MISSING_MESSAGE)).toBeOnTheScreen();
});

test('an incomplete delete asks for a check and offers no retry', async () => {
  const { calendarStore } = await openDentistDetail(WEEKLY_SERIES);
  jest.spyOn(calendarStore, 'deleteEvent').mockRejectedValue(new IncompleteWriteError());
  await pressTestIds('delete-button', 'confirm-button');
  expect(screen.getByRole('button', { name: 'Check calendar' })).toBeOnTheScreen();
  expect(screen.queryByTestId('confirm-button')).toBeNull();
});
