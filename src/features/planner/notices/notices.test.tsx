import { screen } from '@testing-library/react-native';

import { createAllDayEvent, HOLIDAY_CALENDAR, PERSONAL_CALENDAR } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, pressButton, swipePage } from '@dev/testing/userActions';

const READ_ERROR = 'Your calendar could not be read.';
const SYNC_TIP = /sync period may hide older events/;

test('a failed read shows an error, and Retry loads the events', async () => {
  const { calendarStore } = await renderApp({
    shouldFailReads: true,
    events: [createAllDayEvent('Picnic', '2027-04-20')],
  });
  expect(screen.getByText(READ_ERROR)).toBeOnTheScreen();
  calendarStore.setShouldFailReads(false);
  await pressButton('Retry');
  expect(screen.queryByText(READ_ERROR)).toBeNull();
  expect(getDateCellLabel('2027-04-20')).toContain('Picnic');
});

test('a failed read keeps the almanac on screen', async () => {
  await renderApp({ shouldFailReads: true });
  expect(getDateCellLabel('2027-04-29')).toContain('Showa Day');
});

test('a read that fails on a later page shows the error there', async () => {
  const { calendarStore } = await renderApp();
  calendarStore.setShouldFailReads(true);
  await swipePage('left');
  expect(screen.queryByText(READ_ERROR)).toBeNull();
  await swipePage('left', 3);
  expect(screen.getByText(READ_ERROR)).toBeOnTheScreen();
});

test('an event with an unparsable date shows the error and hides no other event', async () => {
  await renderApp({ events: [createAllDayEvent('Picnic', '2027-04-20'), createAllDayEvent('Broken', 'not a date')] });
  expect(screen.getByText(READ_ERROR)).toBeOnTheScreen();
  expect(getDateCellLabel('2027-04-20')).toContain('Picnic');
});

test('a year outside the almanac shows the note and no rokuyo', async () => {
  await renderApp({ now: '2050-12-14T09:00' });
  await swipePage('left');
  expect(screen.getByText('Almanac data unavailable for this year.')).toBeOnTheScreen();
  expect(getDateCellLabel('2051-01-01')).toBe('Sunday, January 1, 2051');
});

test('with every calendar hidden, the hint links to Settings', async () => {
  await renderApp({ calendars: [HOLIDAY_CALENDAR] });
  expect(screen.getByText('No calendars selected')).toBeOnTheScreen();
  await pressButton('Choose calendars');
  expect(screen.getByTestId('calendar-toggle-holidays')).toBeOnTheScreen();
});

test('the sync tip shows on an empty page more than 31 days in the past', async () => {
  await renderApp();
  await swipePage('right');
  expect(screen.queryByText(SYNC_TIP)).toBeNull();
  await swipePage('right');
  expect(screen.getByText(SYNC_TIP)).toBeOnTheScreen();
});

test('the sync tip does not show on an old page with an event', async () => {
  await renderApp({ events: [createAllDayEvent('Old', '2027-02-03')] });
  await swipePage('right', 2);
  expect(screen.queryByText(SYNC_TIP)).toBeNull();
});

test('the sync tip waits for the page to load', async () => {
  await renderApp({ readDelayMs: 3000 });
  await swipePage('right', 6);
  expect(screen.queryByText(SYNC_TIP)).toBeNull();
  await advanceTime(7000);
  expect(screen.getByText(SYNC_TIP)).toBeOnTheScreen();
});

test('the sync tip does not show without access', async () => {
  await renderApp({ permission: 'denied' });
  await pressButton('Not now');
  await swipePage('right', 2);
  expect(screen.queryByText(SYNC_TIP)).toBeNull();
});

test('a dismissed sync tip stays dismissed after a restart', async () => {
  const { relaunch } = await renderApp();
  await swipePage('right', 2);
  await pressButton('Dismiss');
  await relaunch();
  await swipePage('right');
  expect(screen.queryByText(SYNC_TIP)).toBeNull();
});

test('notices show one at a time', async () => {
  await renderApp({ calendars: [PERSONAL_CALENDAR, HOLIDAY_CALENDAR] });
  await swipePage('right', 2);
  expect(screen.getByTestId('notice')).toHaveTextContent(SYNC_TIP);
  await pressButton('Dismiss');
  expect(screen.getByTestId('notice')).toHaveTextContent(/Holiday calendars are hidden/);
});
