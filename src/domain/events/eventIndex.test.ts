import * as fc from 'fast-check';

import { buildAllDayEvent, buildTimedEvent } from '@dev/testing/calendarEvents';
import { createAgendaArbitrary, listOverlappingKeys, PROPERTY_OPTIONS, shiftDay } from '@dev/testing/dateArbitraries';

import { listMonths } from '../dates/calendarArithmetic';
import { listDays, type DayRange } from '../dates/day';
import type { CalendarEvent } from './calendarEvent';
import { buildMonthIndexes, createIndexedEvent, getDayEvents, isRangeEmpty } from './eventIndex';

const MAY: DayRange = { firstDay: '2027-05-01', lastDay: '2027-05-31' };

function listOccupiedDaysInMay(events: CalendarEvent[]) {
  const indexes = buildMonthIndexes(events, ['2027-05']);
  return listDays(MAY).flatMap((day) => getDayEvents(indexes, day).map(() => day));
}

test('an all-day event is on its own date in every time zone', () => {
  expect(listOccupiedDaysInMay([buildAllDayEvent('Trip', '2027-05-10')])).toEqual(['2027-05-10']);
});

test('an event that ends at midnight does not reach the next day', () => {
  expect(listOccupiedDaysInMay([buildTimedEvent('Party', '2027-05-10T20:00', '2027-05-11T00:00')])).toEqual([
    '2027-05-10',
  ]);
});

test('an event of no duration at midnight is on the day that starts', () => {
  expect(listOccupiedDaysInMay([buildTimedEvent('Due', '2027-05-10T00:00', '2027-05-10T00:00')])).toEqual([
    '2027-05-10',
  ]);
});

test('an event at 08:00 on a Monday is on that Monday, whatever its UTC date', () => {
  expect(listOccupiedDaysInMay([buildTimedEvent('Sync', '2027-05-10T08:00', '2027-05-10T08:30')])).toEqual([
    '2027-05-10',
  ]);
});

test('an event that starts in an earlier month is on its days in this one', () => {
  const indexes = buildMonthIndexes([buildAllDayEvent('Trip', '2027-01-30', '2027-02-02')], ['2027-02']);
  expect(getDayEvents(indexes, '2027-02-01').map(({ title }) => title)).toEqual(['Trip']);
});

test('a ten-year event is on every day of a month inside it', () => {
  expect(listOccupiedDaysInMay([buildAllDayEvent('Loan', '2020-01-01', '2029-12-31')])).toHaveLength(31);
});

test('occurrences that share an id are each listed', () => {
  const occurrences = [buildAllDayEvent('Yoga', '2027-05-03'), buildAllDayEvent('Yoga', '2027-05-10')];
  expect(listOccupiedDaysInMay(occurrences)).toEqual(['2027-05-03', '2027-05-10']);
});

test('a day lists all-day events first, then the others by start', () => {
  const events = [
    buildTimedEvent('Noon', '2027-05-10T12:00', '2027-05-10T13:00'),
    buildTimedEvent('Midnight', '2027-05-10T00:00', '2027-05-10T01:00'),
    buildAllDayEvent('Whole day', '2027-05-10'),
  ];
  const dayEvents = getDayEvents(buildMonthIndexes(events, ['2027-05']), '2027-05-10');
  expect(dayEvents.map(({ title }) => title)).toEqual(['Whole day', 'Midnight', 'Noon']);
});

test('a title is put on one line', () => {
  expect(createIndexedEvent(buildAllDayEvent(' Buy\r\nmilk ', '2027-05-10')).title).toBe('Buy milk');
});

test('a long title is cut between characters', () => {
  expect(createIndexedEvent(buildAllDayEvent('🌸'.repeat(5000), '2027-05-10')).title).toBe('🌸'.repeat(200));
});

test('a range that has not been read is not empty', () => {
  expect(isRangeEmpty({}, MAY)).toBe(false);
});

test('a range that was read without events is empty', () => {
  expect(isRangeEmpty(buildMonthIndexes([], ['2027-05']), MAY)).toBe(true);
});

test('every event is on exactly the days that it overlaps', () => {
  fc.assert(
    fc.property(createAgendaArbitrary(4), ({ day, events }) => {
      const range = { firstDay: shiftDay(day, -5), lastDay: shiftDay(day, 20) };
      const indexes = buildMonthIndexes(events, listMonths(range));
      const days = listDays(range);
      const indexedKeys = days.map((date) =>
        getDayEvents(indexes, date)
          .map(({ event }) => event.key)
          .sort(),
      );
      expect(indexedKeys).toEqual(days.map((date) => listOverlappingKeys(events, date)));
    }),
    PROPERTY_OPTIONS,
  );
});
