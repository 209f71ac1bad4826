import * as fc from 'fast-check';

import { buildAllDayEvent } from '@dev/testing/calendarEvents';
import { createAgendaArbitrary, listOverlappingKeys, PROPERTY_OPTIONS } from '@dev/testing/dateArbitraries';

import { listMonths } from '../dates/calendarArithmetic';
import { listDays, type Day } from '../dates/day';
import type { CalendarEvent } from '../events/calendarEvent';
import { buildMonthIndexes } from '../events/eventIndex';
import { buildListRows, getListRange } from './listPage';

function buildRows(firstDay: Day, events: CalendarEvent[], { showHolidays = false, alwaysListedDay = '' } = {}) {
  const range = getListRange(firstDay, 1);
  const indexes = buildMonthIndexes(events, listMonths(range));
  return buildListRows(range, indexes, { showHolidays, showRokuyo: true }, (day) => day === alwaysListedDay);
}

test('each step adds 30 days', () => {
  expect([1, 2].map((stepCount) => getListRange('2027-04-14', stepCount).lastDay)).toEqual([
    '2027-05-13',
    '2027-06-12',
  ]);
});

test('the list ends with 2100', () => {
  expect(getListRange('2100-12-20', 1).lastDay).toBe('2100-12-31');
});

test('an empty list has its first day alone', () => {
  expect(buildRows('2027-04-14', [])).toMatchObject([{ day: '2027-04-14', indexedEvent: null }]);
});

test('holidays are listed without an event', () => {
  expect(buildRows('2027-04-01', [], { showHolidays: true }).map(({ day }) => day)).toEqual([
    '2027-04-01',
    '2027-04-29',
  ]);
});

test('a day for which isAlwaysListed is true is listed without an event', () => {
  const rows = buildRows('2027-04-14', [], { alwaysListedDay: '2027-04-20' });
  expect(rows.map(({ day }) => day)).toEqual(['2027-04-14', '2027-04-20']);
});

test('the first and last row of a day are marked', () => {
  const events = ['First', 'Last'].map((title) => buildAllDayEvent(title, '2027-04-14'));
  expect(buildRows('2027-04-14', events)).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
  ]);
});

test('every event has a row on exactly the days that it overlaps', () => {
  fc.assert(
    fc.property(createAgendaArbitrary(10), ({ day, events }) => {
      const rows = buildRows(day, events).flatMap((row) =>
        row.indexedEvent ? [`${row.day} ${row.indexedEvent.event.key}`] : [],
      );
      const expectedRows = listDays(getListRange(day, 1)).flatMap((date) =>
        listOverlappingKeys(events, date).map((key) => `${date} ${key}`),
      );
      expect(rows.sort()).toEqual(expectedRows);
    }),
    PROPERTY_OPTIONS,
  );
});

test('row keys are unique', () => {
  fc.assert(
    fc.property(createAgendaArbitrary(10), ({ day, events }) => {
      const keys = buildRows(day, events).map(({ key }) => key);
      expect(new Set(keys).size).toBe(keys.length);
    }),
    PROPERTY_OPTIONS,
  );
});
