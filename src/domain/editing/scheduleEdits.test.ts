import { parseSchedule } from '@dev/testing/calendarEvents';

import { listDays } from '../dates/day';
import { getLocalDay, getMinuteOfDay } from '../dates/instant';
import type { TimedSchedule } from '../events/calendarEvent';
import { moveScheduleToDay, setBoundaryDay, setBoundaryTime, toAllDaySchedule, toTimedSchedule } from './scheduleEdits';

const MEETING = parseSchedule('2027-04-14T10:00', '2027-04-14T11:30');
const YEAR = listDays({ firstDay: '2027-01-01', lastDay: '2027-12-31' });

test('moving the start time keeps the duration, also past midnight', () => {
  expect(setBoundaryTime(MEETING, 'startDate', 23 * 60)).toEqual(parseSchedule('2027-04-14T23:00', '2027-04-15T00:30'));
});

test('moving the start date keeps the times', () => {
  expect(setBoundaryDay(MEETING, 'startDate', '2027-05-01')).toEqual(
    parseSchedule('2027-05-01T10:00', '2027-05-01T11:30'),
  );
});

test('moving the start of an all-day event keeps its number of days', () => {
  const trip = { allDay: true, startDate: '2027-04-14', endDate: '2027-04-16' } as const;
  expect(setBoundaryDay(trip, 'startDate', '2027-04-30')).toEqual({
    allDay: true,
    startDate: '2027-04-30',
    endDate: '2027-05-02',
  });
});

test('moving the end leaves the seconds of the start', () => {
  const schedule = parseSchedule('2027-04-14T10:00:42', '2027-04-14T11:00');
  expect(setBoundaryTime(schedule, 'endDate', 12 * 60).startDate).toBe(schedule.startDate);
});

test('choosing the shown time again keeps an instant in the repeated hour of New York', () => {
  const schedule = parseSchedule('2026-11-01T01:30:00-05:00', '2026-11-01T01:45:00-05:00');
  expect(setBoundaryTime(schedule, 'startDate', getMinuteOfDay(schedule.startDate))).toEqual(schedule);
});

test('an end that precedes the start stays when the start moves', () => {
  const inverted = parseSchedule('2027-04-14T10:00', '2027-04-14T09:00');
  expect(setBoundaryTime(inverted, 'startDate', 8 * 60)).toEqual(parseSchedule('2027-04-14T08:00', '2027-04-14T09:00'));
});

test('a night shift keeps its wall-clock times on every day of the year', () => {
  const shift = parseSchedule('2027-01-10T22:00', '2027-01-11T06:00');
  const copies = YEAR.map((day) => moveScheduleToDay(shift, day) as TimedSchedule);
  expect(
    copies.map(({ startDate, endDate }) => [
      getLocalDay(startDate),
      getMinuteOfDay(startDate),
      getMinuteOfDay(endDate),
    ]),
  ).toEqual(YEAR.map((day) => [day, 22 * 60, 6 * 60]));
});

test.each([
  ['01:30', '02:00'],
  ['02:30', '03:00'],
])('%s to %s keeps its length on a day that skips the hour', (start, end) => {
  const schedule = parseSchedule(`2027-01-10T${start}`, `2027-01-10T${end}`);
  const copies = (['2027-03-14', '2027-03-28'] as const).map(
    (day) => moveScheduleToDay(schedule, day) as TimedSchedule,
  );
  expect(copies.map(({ startDate, endDate }) => (endDate - startDate) / 60_000)).toEqual([30, 30]);
});

test('an event that ends at midnight becomes one all-day day', () => {
  const evening = parseSchedule('2027-04-14T23:00', '2027-04-15T00:00');
  expect(toAllDaySchedule(evening)).toEqual({ allDay: true, startDate: '2027-04-14', endDate: '2027-04-14' });
});

test.each([
  ['2027-04-14T10:00', '2027-04-14T11:00'],
  ['2027-04-14T23:00', '2027-04-15T00:00'],
  ['2027-04-14T22:00', '2027-04-16T06:00'],
])('%s to %s survives all-day being switched on and off', (start, end) => {
  const schedule = parseSchedule(start, end);
  expect(toTimedSchedule(toAllDaySchedule(schedule), schedule)).toEqual(schedule);
});

test('overnight times on a single day end on the next day', () => {
  const shift = parseSchedule('2027-04-14T22:00', '2027-04-15T06:00');
  expect(toTimedSchedule({ allDay: true, startDate: '2027-04-20', endDate: '2027-04-20' }, shift)).toEqual(
    parseSchedule('2027-04-20T22:00', '2027-04-21T06:00'),
  );
});
