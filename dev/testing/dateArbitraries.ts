// Generators and an oracle for property tests. They use `Date` alone, so they share no logic with src/domain.
import * as fc from 'fast-check';

import type { Day, WeekStart } from '@/domain/dates/day';
import type { CalendarEvent, Schedule } from '@/domain/events/calendarEvent';

import { buildEvent } from './calendarEvents';

export const PROPERTY_OPTIONS = { seed: 20270414, numRuns: 200 };

const MINUTE_MS = 60_000;

/** The days on which the clocks change in the zones that CI runs. */
const DST_DAYS: Day[] = [
  '2027-03-14',
  '2027-11-07',
  '2027-03-28',
  '2027-10-31',
  '1918-03-31',
  '1941-05-04',
  '1948-05-02',
  '1948-09-11',
  '2099-11-01',
];
const BOUNDARY_DAYS: Day[] = ['1900-01-01', '1900-02-28', '2000-02-29', '2100-02-28', '2100-12-31'];

export function shiftDay(day: Day, dayCount: number): Day {
  const date = new Date(`${day}T00:00Z`);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10) as Day;
}

const getLocalMidnight = (day: Day) => new Date(`${day}T00:00`).getTime();

export const weekStartArbitrary = fc.constantFrom<WeekStart>('mon', 'sun');

/** Any day from 1900 to 2100, often one with a clock change or at a boundary. */
export const dayArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 73_413 }).map((dayCount) => shiftDay('1900-01-01', dayCount)),
  fc.constantFrom(...DST_DAYS, ...BOUNDARY_DAYS),
);

function createScheduleArbitrary(day: Day, maxDayOffset: number): fc.Arbitrary<Schedule> {
  const startDay = fc.integer({ min: -maxDayOffset, max: maxDayOffset }).map((offset) => shiftDay(day, offset));
  const startMinute = fc.oneof(fc.constantFrom(0, 60, 90, 120, 1380, 1439), fc.nat(1439));
  const durationMinutes = fc.oneof(fc.constantFrom(0, 1, 60, 1380, 1440, 1500), fc.nat(240), fc.nat(20_000));
  return fc.oneof(
    fc
      .tuple(startDay, fc.oneof(fc.constant(0), fc.nat(12)))
      .map(([startDate, dayCount]): Schedule => ({ allDay: true, startDate, endDate: shiftDay(startDate, dayCount) })),
    fc.tuple(startDay, startMinute, durationMinutes).map(([firstDay, minute, duration]): Schedule => {
      const startDate = getLocalMidnight(firstDay) + minute * MINUTE_MS;
      return { allDay: false, startDate, endDate: startDate + duration * MINUTE_MS };
    }),
  );
}

/** A day, with events that start at most `maxDayOffset` days from it. */
export function createAgendaArbitrary(maxDayOffset: number): fc.Arbitrary<{ day: Day; events: CalendarEvent[] }> {
  return dayArbitrary.chain((day) =>
    fc
      .array(createScheduleArbitrary(day, maxDayOffset), { maxLength: 30, size: 'max' })
      .map((schedules) => ({ day, events: schedules.map((schedule, index) => buildEvent(`${index}`, schedule)) })),
  );
}

/** The oracle: returns the sorted keys of the events that overlap the local `day`. */
export function listOverlappingKeys(events: CalendarEvent[], day: Day): string[] {
  const dayStart = getLocalMidnight(day);
  const dayEnd = getLocalMidnight(shiftDay(day, 1));
  return events
    .filter(({ schedule: { allDay, startDate, endDate } }) =>
      allDay ? startDate <= day && day <= endDate : startDate < dayEnd && (endDate > dayStart || startDate >= dayStart),
    )
    .map(({ key }) => key)
    .sort();
}
