import { screen, within } from '@testing-library/react-native';
import { colord } from 'colord';
import { StyleSheet } from 'react-native';

import { createTimedEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, jumpToMonth, pressTestId, swipePage, touchDateCell } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const RED_HUE = 354;

const getHue = (element) => colord(StyleSheet.flatten(element.props.style).color).hue();

test('a device event appears in the cell of its date', async () => {
  await renderApp({ events: [createTimedEvent('Dentist', '2027-04-10T15:00', '2027-04-10T16:00')] });
  const cell = StyleSheet.flatten(screen.getByTestId('date-cell-2027-04-10').props.style);
  const title = StyleSheet.flatten(getVisiblePage().findDrawnTexts('Dentist')[0].props.style);
  expect(getDateCellLabel('2027-04-10')).toContain('Dentist');
  expect([Math.floor(title.left / cell.width), Math.floor(title.top / cell.height)]).toEqual([5, 1]);
});

test("from May, a swipe left shows June with June's art, and two swipes right show April", async () => {
  await renderApp({ now: '2027-05-12T09:00' });
  await swipePage('left');
  expect(getVisiblePage()).toMatchObject({ title: 'June 2027', refillId: '06-month' });
  await swipePage('right', 2);
  expect(getVisiblePage()).toMatchObject({ title: 'April 2027', refillId: '04-month' });
});

test('from March 2030, Day, Week and List each show in one tap, and Today shows the current date in List', async () => {
  await renderApp();
  await jumpToMonth('2030-03');
  await pressTestId('view-day');
  expect(screen.getByTestId('day-heading-2030-03-01')).toBeOnTheScreen();
  await pressTestId('view-week');
  expect(screen.getByTestId('week-heading-2030-03-01')).toBeOnTheScreen();
  await pressTestId('view-list');
  expect(screen.getByTestId('list-date-2030-03-01')).toBeOnTheScreen();
  await pressTestId('today-button');
  expect(screen.getByTestId('list-date-2027-04-14')).toBeOnTheScreen();
});

test.each([
  ['month', 'date-cell'],
  ['week', 'week-heading'],
  ['day', 'day-heading'],
  ['list', 'list-date'],
])('1 January 2025 is red, with 元日 and 先勝, in the %s view', async (view, testIdPrefix) => {
  await renderApp({ now: '2025-01-02T09:00', localeSettings: { language: 'ja' } });
  await touchDateCell('2025-01-01');
  await pressTestId(`view-${view}`);
  const page = getVisiblePage();
  const date = screen.getByTestId(`${testIdPrefix}-2025-01-01`);
  expect(date).toHaveAccessibleName(/元日、先勝/);
  expect(page.findDrawnTexts(/先勝/)).not.toHaveLength(0);
  expect(getHue(view === 'month' ? date : within(date).getByText('1'))).toBeCloseTo(RED_HUE, -1);
  expect(getHue(page.findDrawnTexts('元日')[0])).toBeCloseTo(RED_HUE, -1);
});
