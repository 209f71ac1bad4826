import * as fc from 'fast-check';

import { dayArbitrary, PROPERTY_OPTIONS, shiftDay } from '@dev/testing/dateArbitraries';

import {
  addDays,
  areRangesOverlapping,
  clampDay,
  countDaysBetween,
  getWeekday,
  isDay,
  listDays,
  SUPPORTED_RANGE,
  type Day,
} from './day';

test.each<[Day, Day]>([
  ['2027-12-31', '2028-01-01'],
  ['2028-02-28', '2028-02-29'],
  ['1900-02-28', '1900-03-01'],
  ['2100-02-28', '2100-03-01'],
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
])('the day after %s is %s', (day, expectedDay) => {
  expect(addDays(day, 1)).toBe(expectedDay);
});

test.each<[Day, number]>([
  ['1900-01-01', 1],
  ['2027-04-18', 0],
  ['2100-12-31', 5],
])('%s has weekday %i', (day, expectedWeekday) => {
  expect(getWeekday(day)).toBe(expectedWeekday);
});

test.each(['2027-02-29', '2027-13-01', '2027-4-1', '2027-04-01T00:00', '', null])('%p is not a day', (value) => {
  expect(isDay(value)).toBe(false);
});

test('a leap day is a day', () => {
  expect(isDay('2028-02-29')).toBe(true);
});

test('listDays includes both ends', () => {
  expect(listDays({ firstDay: '2027-01-31', lastDay: '2027-02-02' })).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
  ]);
});

test.each<[Day, boolean]>([
  ['2027-04-10', true],
  ['2027-04-11', false],
])('a range from %s overlaps one that ends on 2027-04-10: %p', (firstDay, isOverlapExpected) => {
  expect(
    areRangesOverlapping({ firstDay: '2027-04-01', lastDay: '2027-04-10' }, { firstDay, lastDay: '2027-04-20' }),
  ).toBe(isOverlapExpected);
});

test.each<[Day, Day]>([
  ['1899-12-31', '1900-01-01'],
  ['2027-04-14', '2027-04-14'],
  ['2101-01-01', '2100-12-31'],
])('%s is clamped to %s', (day, expectedDay) => {
  expect(clampDay(day, SUPPORTED_RANGE)).toBe(expectedDay);
});

test('countDaysBetween returns the distance by which any day was shifted', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -4000, max: 4000 }), (day, dayCount) => {
      expect(countDaysBetween(day, shiftDay(day, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});
