import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTimedEvent } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { fireSwipe, getDateCellLabel, pressTestId, swipePage, touchDateCell } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

test('ten rapid swipes move ten pages', async () => {
  await renderApp();
  await act(() => {
    for (let index = 0; index < 10; index++) fireSwipe('left');
  });
  await advanceTime();
  expect(getVisiblePage().title).toBe('February 2028');
});

test('a short drag stays on the page', async () => {
  await renderApp();
  await act(() => fireSwipe('left', 30));
  await advanceTime();
  expect(getVisiblePage().title).toBe('April 2027');
});

test('both neighbours are drawn with their events before a swipe', async () => {
  await renderApp({
    events: [
      createTimedEvent('In March', '2027-03-15T10:00', '2027-03-15T11:00'),
      createTimedEvent('In May', '2027-05-20T10:00', '2027-05-20T11:00'),
    ],
  });
  expect(screen.getAllByText(/^In (March|May)$/, { includeHiddenElements: true })).toHaveLength(2);
});

test('off-screen pages are hidden from screen readers', async () => {
  await renderApp();
  expect(screen.getAllByTestId(/^date-cell-/)).toHaveLength(42);
});

test('a swipe in the day view moves one day', async () => {
  await renderApp();
  await touchDateCell('2027-04-30');
  await swipePage('left');
  expect(screen.getByTestId('day-heading-2027-05-01')).toBeOnTheScreen();
});

test('a swipe in the week view moves one week', async () => {
  await renderApp();
  await pressTestId('view-week');
  await swipePage('right');
  expect(screen.getAllByTestId(/^week-heading-/)[0].props.testID).toBe('week-heading-2027-04-05');
});

test('month paging returns to the 31st after a shorter month', async () => {
  await renderApp({ now: '2027-01-31T09:00' });
  await swipePage('left', 2);
  await pressTestId('view-day');
  expect(screen.getByTestId('day-heading-2027-03-31')).toBeOnTheScreen();
});

test('month paging selects today on reaching the current month', async () => {
  await renderApp();
  await touchDateCell('2027-05-03');
  await pressTestId('view-month');
  await swipePage('right');
  await pressTestId('view-day');
  expect(screen.getByTestId('day-heading-2027-04-14')).toBeOnTheScreen();
});

test.each([
  ['1900-02-10T09:00', 'right', 'January 1900'],
  ['2100-11-10T09:00', 'left', 'December 2100'],
])('from %s, swipes to the %s stop at %s', async (now, direction, expectedTitle) => {
  await renderApp({ now });
  await swipePage(direction, 3);
  expect(getVisiblePage().title).toBe(expectedTitle);
});

test('a screen reader turns the page with an action', async () => {
  await renderApp();
  await fireEvent(screen.getByRole('adjustable', { name: 'Page' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getVisiblePage().title).toBe('May 2027');
});

test('a slow read for an earlier page does not replace the events of a later one', async () => {
  const { calendarStore } = await renderApp({
    readDelayMs: 5000,
    events: [createTimedEvent('Later', '2027-12-10T10:00', '2027-12-10T11:00')],
  });
  calendarStore.setReadDelay(0);
  await swipePage('left', 8);
  await advanceTime(6000);
  expect(getDateCellLabel('2027-12-10')).toContain('Later');
});
