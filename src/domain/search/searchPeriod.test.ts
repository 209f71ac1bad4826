import * as fc from 'fast-check';

import { dayArbitrary, PROPERTY_OPTIONS, shiftDay } from '@dev/testing/dateArbitraries';

import { countDaysBetween, getMonth, SUPPORTED_RANGE } from '../dates/day';
import { getSearchPeriod } from './searchPeriod';

const periodArbitrary = fc
  .tuple(dayArbitrary, fc.constantFrom(1, 3, 9))
  .map(([day, yearCount]) => getSearchPeriod(getMonth(day), yearCount));

test('the current month is read first, then the next year, then the previous one', () => {
  expect(getSearchPeriod('2027-04', 1).readRanges).toEqual([
    { firstDay: '2027-04-01', lastDay: '2027-04-30' },
    { firstDay: '2027-05-01', lastDay: '2028-04-30' },
    { firstDay: '2026-04-01', lastDay: '2027-03-31' },
  ]);
});

test('a period that covers 1900 to 2100 cannot be extended', () => {
  expect(getSearchPeriod('2027-04', 243)).toMatchObject({ ...SUPPORTED_RANGE, extendedYearCount: null });
});

test('no range is longer than a year', () => {
  fc.assert(
    fc.property(periodArbitrary, ({ readRanges }) => {
      expect(readRanges.filter(({ firstDay, lastDay }) => countDaysBetween(firstDay, lastDay) >= 366)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the ranges cover the period without a gap or an overlap', () => {
  fc.assert(
    fc.property(periodArbitrary, ({ firstDay, lastDay, readRanges }) => {
      const starts = readRanges.map((range) => range.firstDay).sort();
      const ends = readRanges.map((range) => shiftDay(range.lastDay, 1)).sort();
      expect([...starts, shiftDay(lastDay, 1)]).toEqual([firstDay, ...ends]);
    }),
    PROPERTY_OPTIONS,
  );
});
