import { fireEvent, screen } from '@testing-library/react-native';

import { createAllDayEvent, createTimedEvent } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressButton, pressTestId } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const listEventIds = () => screen.getAllByTestId(/^event-(?!list$)/).map(({ props }) => props.testID);

async function scrollList(y: number) {
  const size = { width: 400, height: 900 };
  await fireEvent.scroll(screen.getByTestId('event-list'), {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: size, contentSize: size },
  });
  await advanceTime(500);
}

/** Scrolls down in steps until no more rows arrive. */
async function scrollToEnd() {
  for (let y = 0; y <= 3000; y += 200) await scrollList(y);
}

test('events are in order, from the visible date forward', async () => {
  await renderApp({
    events: [
      createTimedEvent('Late', '2027-04-15T18:00', '2027-04-15T19:00'),
      createTimedEvent('Early', '2027-04-15T08:00', '2027-04-15T09:00'),
      createAllDayEvent('Whole', '2027-04-15'),
      createAllDayEvent('Past', '2027-04-13'),
    ],
  });
  await pressTestId('view-list');
  expect(listEventIds()).toEqual(['event-Whole', 'event-Early', 'event-Late']);
});

test('a multi-day event is listed on each day, with its day number', async () => {
  await renderApp({ events: [createAllDayEvent('Trip', '2027-04-15', '2027-04-16')] });
  await pressTestId('view-list');
  expect(screen.getAllByTestId('event-Trip').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Trip, All day · Day 1 of 2',
    'Trip, All day · Day 2 of 2',
  ]);
});

test('loading continues across months with no events', async () => {
  await renderApp({ events: [createAllDayEvent('Distant', '2027-12-20')] });
  await pressTestId('view-list');
  await scrollList(600);
  await scrollList(700);
  expect(screen.getByTestId('event-Distant')).toBeOnTheScreen();
});

test('loading pauses after a year without events, and a tap resumes it', async () => {
  await renderApp();
  await pressTestId('view-list');
  await scrollToEnd();
  expect(screen.getByText('That is everything through Fri, Apr 7, 2028.')).toBeOnTheScreen();
  await pressButton('Show later dates');
  await scrollList(2000);
  expect(screen.getByTestId('list-date-2028-04-29')).toBeOnTheScreen();
});

test('the title and art follow the first visible date', async () => {
  await renderApp({
    events: [createAllDayEvent('Daily', '2027-04-14', '2027-04-14', { recurrenceRule: { frequency: 'daily' } })],
  });
  await pressTestId('view-list');
  await scrollList(2000);
  expect(getVisiblePage()).toMatchObject({ title: 'May 2027', refillId: '05-month' });
});

test('a list with no events in its first 30 days says so', async () => {
  await renderApp();
  await pressTestId('view-list');
  expect(screen.getByText('No events in the next 30 days.')).toBeOnTheScreen();
});

test('a heading marks where the next month starts', async () => {
  await renderApp();
  await pressTestId('view-list');
  expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'April 2027' })).toBeNull();
});
