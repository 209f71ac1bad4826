import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { createAllDayEvent, createTimedEvent } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { getDateCellLabel, installBackButton, touchDateCell } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

const createEvents = (eventCount: number) =>
  Array.from({ length: eventCount }, (_, index) =>
    createTimedEvent(`Event ${index}`, '2027-04-20T10:00', '2027-04-20T11:00'),
  );

test('a cell draws three titles and counts the rest', async () => {
  await renderApp({ events: createEvents(5) });
  expect(getVisiblePage().findDrawnTexts(/^Event \d$/)).toHaveLength(3);
  expect(getVisiblePage().findDrawnTexts('+2')).toHaveLength(1);
});

test('a cell speaks its date, holiday, rokuyo and every title', async () => {
  await renderApp({ events: ['A', 'B', 'C', 'D'].map((title) => createAllDayEvent(title, '2027-04-29')) });
  expect(getDateCellLabel('2027-04-29')).toBe('Thursday, April 29, 2027, Showa Day, Sensho, A, B, C, D');
});

test.each([
  ['a small phone', { width: 320, height: 568 }],
  ['a small phone with 200% text', { width: 320, height: 568, fontScale: 2 }],
])('on %s, the drawn titles and "+n" add up to the total', async (_name, window) => {
  await renderApp({ events: createEvents(5), window });
  const drawnCount = getVisiblePage().findDrawnTexts(/^Event \d$/).length;
  expect(drawnCount).toBeGreaterThan(0);
  expect(getVisiblePage().findDrawnTexts(`+${5 - drawnCount}`)).toHaveLength(1);
});

test('a cell is focusable', async () => {
  await renderApp();
  expect(screen.getByTestId('date-cell-2027-04-20')).toHaveProp('accessible', true);
});

test('a line of rokuyo is as many pixels high as a cell after Android has rounded it up', async () => {
  const pixelRatio = 2.625;
  const getPixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await renderApp({ window: { width: 411, height: 866 } });
  getPixelRatio.mockRestore();
  const cellHeight = StyleSheet.flatten(screen.getByTestId('date-cell-2027-04-20').props.style).height;
  const { lineHeight } = StyleSheet.flatten(getVisiblePage().findDrawnTexts(/Butsumetsu/)[0].props.style);
  expect(Math.ceil(Math.fround(Math.fround(lineHeight) * pixelRatio))).toBe(Math.round(cellHeight * pixelRatio));
});

test('a multi-day event is one bar across its days', async () => {
  await renderApp({ events: [createAllDayEvent('Trip', '2027-04-20', '2027-04-22')] });
  const cellWidth = StyleSheet.flatten(screen.getByTestId('date-cell-2027-04-20').props.style).width;
  const barWidths = getVisiblePage()
    .findDrawnTexts('Trip')
    .map(({ props }) => StyleSheet.flatten(props.style).width);
  expect(barWidths.map((width) => Math.round(width / cellWidth))).toEqual([3]);
});

test('an event without a title shows "(No title)"', async () => {
  await renderApp({ events: [createAllDayEvent('untitled', '2027-04-20', '2027-04-20', { title: null })] });
  expect(getVisiblePage().findDrawnTexts('(No title)')).toHaveLength(1);
});

test('each occurrence of a series is drawn', async () => {
  const recurrenceRule = { frequency: 'weekly', count: 3 } as const;
  await renderApp({ events: [createTimedEvent('Class', '2027-04-05T08:00', '2027-04-05T09:00', { recurrenceRule })] });
  expect(getVisiblePage().findDrawnTexts('Class')).toHaveLength(3);
});

test('a screen reader opens a date by activating its cell', async () => {
  await renderApp();
  await fireEvent(screen.getByTestId('date-cell-2027-04-20'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(screen.getByTestId('day-heading-2027-04-20')).toBeOnTheScreen();
});

test("only Android's Back returns from a day to the month that opened it", async () => {
  const pressBack = installBackButton();
  await renderApp();
  await touchDateCell('2027-05-03');
  await pressBack();
  expect(getVisiblePage().refillId).toBe(process.env.EXPO_OS === 'android' ? '04-month' : '05-day');
});
