import { screen } from '@testing-library/react-native';

import { parseSchedule } from '@dev/testing/calendarEvents';
import { listStoredEvents, openDentistDetail, pressTestIds } from '@dev/testing/eventActions';
import { PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';
import { pressButton, pressTestId } from '@dev/testing/userActions';

const copyToTwoDates = () =>
  pressTestIds('copy-button', 'picker-date-2027-04-20', 'picker-date-2027-04-16', 'confirm-copy-button');

/** The first write, which is 16 April, fails. */
async function copyWithOneFailure() {
  const app = await openDentistDetail();
  jest.spyOn(app.calendarStore, 'createEvent').mockRejectedValueOnce(new Error('Write failed'));
  await copyToTwoDates();
  return app;
}

test('one confirmation copies the event to every chosen date', async () => {
  const { calendarStore } = await openDentistDetail({ location: 'Ginza', notes: 'Bring the card' });
  await copyToTwoDates();
  expect(await listStoredEvents(calendarStore)).toMatchObject(
    [14, 16, 20].map((day) => ({
      title: 'Dentist',
      location: 'Ginza',
      notes: 'Bring the card',
      schedule: parseSchedule(`2027-04-${day}T11:00`, `2027-04-${day}T12:00`),
    })),
  );
});

test('a copy has the alerts of its source', async () => {
  await openDentistDetail({ alarmOffsets: [15] });
  await copyToTwoDates();
  await pressButton(/^Dentist/);
  expect(screen.getByText('15 minutes before')).toBeOnTheScreen();
});

test('a second tap deselects a date', async () => {
  await openDentistDetail();
  await pressTestIds('copy-button', 'picker-date-2027-04-20', 'picker-date-2027-04-20');
  expect(screen.getByTestId('confirm-copy-button')).toBeDisabled();
});

test('Undo removes the copies and leaves the original', async () => {
  const { calendarStore } = await openDentistDetail();
  await copyToTwoDates();
  await pressButton('Undo');
  expect(await listStoredEvents(calendarStore)).toMatchObject([{ id: 'Dentist' }]);
});

test('a failed Undo names the copies that remain', async () => {
  const { calendarStore } = await openDentistDetail();
  await copyToTwoDates();
  calendarStore.setShouldFailWrites(true);
  await pressButton('Undo');
  expect(screen.getByText('Could not remove the copy on Apr 16, Apr 20.')).toBeOnTheScreen();
});

test('a partial failure names the dates that were not written', async () => {
  await copyWithOneFailure();
  expect(screen.getByText('Not copied to Apr 16. The other dates were copied.')).toBeOnTheScreen();
});

test('confirming again after a partial failure makes no duplicate', async () => {
  const { calendarStore } = await copyWithOneFailure();
  await pressTestId('confirm-copy-button');
  expect(await listStoredEvents(calendarStore)).toHaveLength(3);
});

test('closing after a partial failure still offers Undo', async () => {
  const { calendarStore } = await copyWithOneFailure();
  await pressTestId('close-sheet-button');
  await pressButton('Undo');
  expect(await listStoredEvents(calendarStore)).toMatchObject([{ id: 'Dentist' }]);
});

test('an event of a read-only calendar is copied to the default calendar', async () => {
  const calendars = [{ ...PERSONAL_CALENDAR, allowsModifications: false }, WORK_CALENDAR];
  const { calendarStore } = await openDentistDetail({}, { calendars });
  await copyToTwoDates();
  expect((await listStoredEvents(calendarStore)).map(({ calendarId }) => calendarId)).toEqual([
    'personal',
    'work',
    'work',
  ]);
});
