import type { Day } from '@/domain/dates/day';
import type { CalendarEvent, Schedule, TimedSchedule } from '@/domain/events/calendarEvent';

/** Builds an occurrence as the store returns it, for tests of the domain. The title is also the id. */
export function buildEvent(title: string, schedule: Schedule, overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  const rawStartDate = String(schedule.startDate);
  const texts = { title, location: null, notes: null };
  const identity = { id: title, key: `${title} ${rawStartDate}`, rawStartDate, calendarId: 'personal' };
  return { ...identity, ...texts, schedule, recurrence: null, ...overrides };
}

/** `start` and `end` are local times such as `2027-04-14T10:00`. */
export function buildTimedEvent(title: string, start: string, end: string): CalendarEvent {
  return buildEvent(title, { allDay: false, startDate: Date.parse(start), endDate: Date.parse(end) });
}

/** `start` and `end` are local times, or ISO instants. */
export function parseSchedule(start: string, end: string): TimedSchedule {
  return { allDay: false, startDate: Date.parse(start), endDate: Date.parse(end) };
}

export function buildAllDayEvent(
  title: string,
  firstDay: Day,
  lastDay: Day = firstDay,
  overrides?: Partial<CalendarEvent>,
): CalendarEvent {
  return buildEvent(title, { allDay: true, startDate: firstDay, endDate: lastDay }, overrides);
}
