import * as fc from 'fast-check';

import { dayArbitrary, PROPERTY_OPTIONS, shiftDay, weekStartArbitrary } from '@dev/testing/dateArbitraries';

import type { Day, WeekStart } from '../dates/day';
import type { PlannerView } from '../preferences';
import { getRefillId, getTitleDay } from './refillId';

test.each<[PlannerView, string]>([
  ['day', '03-day'],
  ['month', '03-month'],
  ['list', '03-month'],
])('the %s view of 2027-03-31 uses refill %s', (view, expectedId) => {
  expect(getRefillId(view, '2027-03-31', 'mon')).toBe(expectedId);
});

test.each<[Day, WeekStart, string]>([
  ['2027-03-29', 'mon', '04-week'],
  ['2027-03-29', 'sun', '04-week'],
  ['2027-01-01', 'mon', '12-week'],
  ['2027-01-01', 'sun', '12-week'],
  ['2027-05-02', 'mon', '04-week'],
  ['2027-05-02', 'sun', '05-week'],
])('the week of %s with week start %s uses the refill of its Thursday, %s', (day, weekStart, expectedId) => {
  expect(getRefillId('week', day, weekStart)).toBe(expectedId);
});

test('the title day of any week is its Thursday', () => {
  fc.assert(
    fc.property(dayArbitrary, weekStartArbitrary, (day, weekStart) => {
      const weekday = new Date(day).getUTCDay();
      const isLastOfWeek = weekday === 0 && weekStart === 'mon';
      expect(getTitleDay('week', day, weekStart)).toBe(shiftDay(day, isLastOfWeek ? -3 : 4 - weekday));
    }),
    PROPERTY_OPTIONS,
  );
});
