import * as fc from 'fast-check';

import { dayArbitrary, PROPERTY_OPTIONS, shiftDay, weekStartArbitrary } from '@dev/testing/dateArbitraries';

import { addMonthsToDay, getMonthGridRange, getMonthRange, getWeekRange, listMonths } from './calendarArithmetic';
import { getMonth, type Day, type Month, type WeekStart } from './day';

test.each<[Day, number, Day]>([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-01-15', -1, '2026-12-15'],
])('%s plus %i months is %s', (day, monthCount, expectedDay) => {
  expect(addMonthsToDay(day, monthCount)).toBe(expectedDay);
});

test.each<[Month, Day]>([
  ['1900-02', '1900-02-28'],
  ['2000-02', '2000-02-29'],
  ['2100-02', '2100-02-28'],
])('%s ends on %s', (month, expectedDay) => {
  expect(getMonthRange(month).lastDay).toBe(expectedDay);
});

test.each<[WeekStart, Day, Day]>([
  ['mon', '2027-04-12', '2027-04-18'],
  ['sun', '2027-04-18', '2027-04-24'],
])('with week start %s, Sunday 2027-04-18 is in the week from %s to %s', (weekStart, firstDay, lastDay) => {
  expect(getWeekRange('2027-04-18', weekStart)).toEqual({ firstDay, lastDay });
});

test('listMonths includes the partial months at both ends', () => {
  expect(listMonths({ firstDay: '2026-12-31', lastDay: '2027-02-01' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('a month grid is 42 days from the last week start on or before the 1st', () => {
  fc.assert(
    fc.property(dayArbitrary, weekStartArbitrary, (day, weekStart) => {
      let firstDay: Day = `${getMonth(day)}-01`;
      while (new Date(firstDay).getUTCDay() !== (weekStart === 'mon' ? 1 : 0)) firstDay = shiftDay(firstDay, -1);
      expect(getMonthGridRange(getMonth(day), weekStart)).toEqual({ firstDay, lastDay: shiftDay(firstDay, 41) });
    }),
    PROPERTY_OPTIONS,
  );
});
