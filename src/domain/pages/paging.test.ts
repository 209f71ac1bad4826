import * as fc from 'fast-check';

import { dayArbitrary, PROPERTY_OPTIONS, shiftDay, weekStartArbitrary } from '@dev/testing/dateArbitraries';

import { getDayOfMonth, SUPPORTED_RANGE, type Day } from '../dates/day';
import { countPagesBetween, getAnchorAfterTurn, getPageRange, getPageStart, type PagedView } from './paging';

const TODAY: Day = '2027-04-14';

const viewArbitrary = fc.constantFrom<PagedView>('day', 'week', 'month');
const pageCountArbitrary = fc.integer({ min: -60, max: 60 });

function turnPages(
  view: PagedView,
  anchorDate: Day,
  pageCount: number,
  preferredDayOfMonth = getDayOfMonth(anchorDate),
) {
  return getAnchorAfterTurn({ view, anchorDate, pageCount, preferredDayOfMonth, today: TODAY });
}

test.each<[PagedView, Day]>([
  ['day', '2028-01-01'],
  ['week', '2028-01-07'],
  ['month', '2028-01-31'],
])('one %s page after 2027-12-31 is anchored on %s', (view, expectedDay) => {
  expect(turnPages(view, '2027-12-31', 1)).toBe(expectedDay);
});

test('a shorter month clamps the day of the month', () => {
  expect(turnPages('month', '2027-01-31', 1)).toBe('2027-02-28');
});

test('the preferred day of the month returns after a shorter month', () => {
  expect(turnPages('month', '2027-02-28', 1, 31)).toBe('2027-03-31');
});

test('reaching the current month selects today', () => {
  expect(turnPages('month', '2027-05-03', -1)).toBe(TODAY);
});

describe.each<PagedView>(['day', 'week', 'month'])('%s paging', (view) => {
  test('stops at 1900', () => {
    expect(turnPages(view, '1900-01-01', -1)).toBe('1900-01-01');
  });

  test('stops at 2100', () => {
    expect(turnPages(view, '2100-12-31', 1)).toBe('2100-12-31');
  });
});

test('turning forward and then back returns to the same page', () => {
  fc.assert(
    fc.property(
      viewArbitrary,
      dayArbitrary,
      pageCountArbitrary,
      weekStartArbitrary,
      (view, day, pageCount, weekStart) => {
        fc.pre(pageCount >= countPagesBetween(view, day, SUPPORTED_RANGE.firstDay, weekStart));
        fc.pre(pageCount <= countPagesBetween(view, day, SUPPORTED_RANGE.lastDay, weekStart));
        const returnedDay = turnPages(view, turnPages(view, day, pageCount), -pageCount);
        expect(getPageRange(view, returnedDay, weekStart)).toEqual(getPageRange(view, day, weekStart));
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});

test('the next page starts on the day after this one ends', () => {
  fc.assert(
    fc.property(viewArbitrary, dayArbitrary, weekStartArbitrary, (view, day, weekStart) => {
      expect(getPageStart(view, day, 1, weekStart)).toBe(shiftDay(getPageRange(view, day, weekStart).lastDay, 1));
    }),
    PROPERTY_OPTIONS,
  );
});

test('countPagesBetween is the inverse of getPageStart', () => {
  fc.assert(
    fc.property(
      viewArbitrary,
      dayArbitrary,
      pageCountArbitrary,
      weekStartArbitrary,
      (view, day, pageCount, weekStart) => {
        expect(countPagesBetween(view, day, getPageStart(view, day, pageCount, weekStart), weekStart)).toBe(pageCount);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
