import { screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { createAllDayEvent, createTimedEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressTestId, swipePage, touchDateCell } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const HOUR_HEIGHT = 58;

const getBox = (testId: string) => StyleSheet.flatten(screen.getByTestId(testId).props.style);

/** Returns the hour at the top of the visible day's grid. */
function getScrolledHour(): number {
  const { calls, contexts } = jest.mocked(ScrollView.prototype.scrollTo).mock;
  const { testID } = screen.getByTestId(/^time-grid-/).props;
  const callIndex = contexts.findLastIndex(({ props }) => props.testID === testID);
  return calls[callIndex][0].y / HOUR_HEIGHT;
}

test('overlapping events are side by side', async () => {
  await renderApp({
    events: [
      createTimedEvent('First', '2027-04-14T14:00', '2027-04-14T15:00'),
      createTimedEvent('Second', '2027-04-14T14:30', '2027-04-14T16:00'),
    ],
  });
  await pressTestId('view-day');
  expect(getBox('event-First').left + getBox('event-First').width).toBeLessThan(getBox('event-Second').left);
});

test('a daily 23:00–07:00 event has two segments on a day', async () => {
  const recurrenceRule = { frequency: 'daily' } as const;
  await renderApp({ events: [createTimedEvent('Night', '2027-04-10T23:00', '2027-04-11T07:00', { recurrenceRule })] });
  await pressTestId('view-day');
  expect(screen.getAllByTestId('event-Night')).toHaveLength(2);
});

test('an event that crosses a month boundary shows on a day in its middle', async () => {
  await renderApp({
    now: '2027-02-01T09:00',
    events: [createTimedEvent('Trip', '2027-01-30T09:00', '2027-02-02T18:00')],
  });
  await pressTestId('view-day');
  expect(screen.getByTestId('event-Trip')).toHaveAccessibleName('Trip, All day · Day 3 of 4');
});

test('the now line is on today only', async () => {
  await renderApp();
  await pressTestId('view-day');
  expect(getVisiblePage().findDrawnTexts('9:41')).toHaveLength(1);
  await swipePage('left');
  expect(getVisiblePage().findDrawnElements('now-line')).toHaveLength(0);
});

test.each([
  ['now, on today', '2027-04-14', 9],
  ['the first event', '2027-04-20', 14],
  ['08:00, on an empty day', '2027-04-21', 8],
])('the day opens at the hour of %s', async (_name, day, expectedHour) => {
  await renderApp({ events: [createTimedEvent('Call', '2027-04-20T14:00', '2027-04-20T15:00')] });
  await touchDateCell(day);
  expect(getScrolledHour()).toBeCloseTo(expectedHour, 1);
});

test('times follow a 12-hour device', async () => {
  await renderApp({
    localeSettings: { uses24HourClock: false },
    events: [createTimedEvent('Lunch', '2027-04-14T12:00', '2027-04-14T13:30')],
  });
  await pressTestId('view-day');
  expect(screen.getByTestId('event-Lunch')).toHaveAccessibleName('Lunch, 12:00 PM – 1:30 PM');
});

test("a tap on a week column's heading opens the day", async () => {
  await renderApp();
  await pressTestId('view-week');
  await pressTestId('week-heading-2027-04-16');
  expect(screen.getByTestId('day-heading-2027-04-16')).toBeOnTheScreen();
});

test('a week takes the art of its Thursday', async () => {
  await renderApp({ now: '2027-03-29T09:00' });
  await pressTestId('view-week');
  expect(getVisiblePage()).toMatchObject({ title: 'April 2027', refillId: '04-week' });
});

test('all-day events that do not fit the week are counted, and the count opens the day', async () => {
  await renderApp({ events: ['A', 'B', 'C', 'D', 'E'].map((title) => createAllDayEvent(title, '2027-04-15')) });
  await pressTestId('view-week');
  await pressButton('Thu, Apr 15, 2 more');
  expect(screen.getAllByTestId(/^event-/)).toHaveLength(5);
});

test('events that have no column in the day are counted, and the count opens the list', async () => {
  await renderApp({
    events: [...'ABCDEFG'].map((title) => createTimedEvent(title, '2027-04-14T10:00', '2027-04-14T11:00')),
  });
  await pressTestId('view-day');
  await pressButton('4 more');
  expect(screen.getAllByTestId(/^event-[A-G]$/)).toHaveLength(7);
});

test('a day that is still loading does not say that it is empty', async () => {
  await renderApp({ readDelayMs: 5000 });
  await pressTestId('view-day');
  expect(screen.queryByText(/Nothing planned/)).toBeNull();
});

test('an empty day says so', async () => {
  await renderApp();
  await pressTestId('view-day');
  expect(screen.getByText(/Nothing planned/)).toBeOnTheScreen();
});
