import { fireEvent, screen } from '@testing-library/react-native';

import type { Day } from '@/domain/dates/day';
import { createAllDayEvent, createTimedEvent, HOLIDAY_CALENDAR, PERSONAL_CALENDAR } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getResultIds, searchFor } from '@dev/testing/searchActions';
import { pressButton, pressTestId } from '@dev/testing/userActions';

const createYoga = (id: string, day: Day) => createAllDayEvent('Yoga', day, day, { id });

test('the title, the location and the notes are searched', async () => {
  await renderApp({
    events: [
      createAllDayEvent('Kyoto', '2027-04-20'),
      createAllDayEvent('Hotel', '2027-04-21', '2027-04-21', { location: 'Kyoto' }),
      createAllDayEvent('Tickets', '2027-04-22', '2027-04-22', { notes: 'To Kyoto' }),
      createAllDayEvent('Osaka', '2027-04-23'),
    ],
  });
  await searchFor('kyoto');
  expect(getResultIds()).toEqual(['Kyoto', 'Hotel', 'Tickets']);
});

test('width, case, kana and word order are ignored', async () => {
  await renderApp({ events: [createAllDayEvent('ﾖｶﾞ Class', '2027-04-20')] });
  await searchFor('ＣＬＡＳＳ\u3000よが');
  expect(getResultIds()).toEqual(['ﾖｶﾞ Class']);
});

test('upcoming results come first, soonest first, and then past ones, latest first', async () => {
  await renderApp({
    events: [
      createYoga('last-year', '2026-04-14'),
      createYoga('next-year', '2028-04-14'),
      createYoga('yesterday', '2027-04-13'),
      createYoga('today', '2027-04-14'),
    ],
  });
  await searchFor('yoga');
  expect(getResultIds()).toEqual(['today', 'next-year', 'yesterday', 'last-year']);
});

test('each occurrence of a series is a result with its own date', async () => {
  const recurrenceRule = { frequency: 'weekly', count: 2 } as const;
  await renderApp({ events: [createTimedEvent('Yoga', '2027-04-17T10:00', '2027-04-17T11:00', { recurrenceRule })] });
  await searchFor('yoga');
  expect(screen.getAllByTestId('event-Yoga').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Yoga, Saturday, April 17, 2027, 10:00 – 11:00',
    'Yoga, Saturday, April 24, 2027, 10:00 – 11:00',
  ]);
});

test('a ten-year event is one result', async () => {
  await renderApp({ events: [createAllDayEvent('Loan', '2020-01-01', '2029-12-31')] });
  await searchFor('loan');
  expect(getResultIds()).toEqual(['Loan']);
});

test('a match in the notes shows a snippet', async () => {
  const notes = `${'Packing list. '.repeat(7000)}\nBring the passport`;
  await renderApp({ events: [createAllDayEvent('Trip', '2027-04-20', '2027-04-20', { notes })] });
  await searchFor('passport');
  expect(screen.getByText('…Bring the passport')).toBeOnTheScreen();
});

test('a hidden calendar is not searched', async () => {
  await renderApp({
    calendars: [PERSONAL_CALENDAR, HOLIDAY_CALENDAR],
    events: [
      createAllDayEvent('Showa Day', '2027-04-29', '2027-04-29', { calendarId: HOLIDAY_CALENDAR.id }),
      createAllDayEvent('Showa museum', '2027-04-29'),
    ],
  });
  await searchFor('showa');
  expect(getResultIds()).toEqual(['Showa museum']);
});

test('a result opens its detail', async () => {
  await renderApp({ events: [createAllDayEvent('Yoga', '2027-04-20')] });
  await searchFor('yoga');
  await pressTestId('event-Yoga');
  expect(screen.getByTestId('edit-button')).toBeOnTheScreen();
});

test('the covered period is stated', async () => {
  await renderApp();
  await pressTestId('search-button');
  expect(screen.getByText('April 2026 – April 2028')).toBeOnTheScreen();
});

test('extending the period finds an older event', async () => {
  await renderApp({ events: [createYoga('old', '2025-01-10')] });
  await searchFor('yoga');
  expect(getResultIds()).toEqual([]);
  await pressButton('Search more years');
  expect(getResultIds()).toEqual(['old']);
});

test('the clear button returns to the prompt', async () => {
  await renderApp({ events: [createAllDayEvent('Yoga', '2027-04-20')] });
  await searchFor('yoga');
  await pressButton('Clear search');
  expect(screen.getByText('Search by title, location or notes.')).toBeOnTheScreen();
});

test('text that is being composed is not written back to the input', async () => {
  await renderApp();
  await pressTestId('search-button');
  await fireEvent.changeText(screen.getByTestId('search-input'), 'ヨｇ');
  await advanceTime();
  expect(screen.getByTestId('search-input')).not.toHaveProp('value');
});
