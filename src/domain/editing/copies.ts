import type { Day } from '../dates/day';
import type { CalendarEvent } from '../events/calendarEvent';
import type { AlarmOffset, NewEvent } from '../events/eventChanges';
import { moveScheduleToDay } from './scheduleEdits';

export type CopySource = { event: CalendarEvent; alarmOffsets: AlarmOffset[] };

/** A copy is a single event, also when its source repeats. */
export function createCopy({ event, alarmOffsets }: CopySource, day: Day, calendarId: string): NewEvent {
  const { title, location, notes } = event;
  return { calendarId, title, location, notes, alarmOffsets, schedule: moveScheduleToDay(event.schedule, day) };
}

/** Adds or removes `day`. The result is in date order. */
export function toggleDay(days: Day[], day: Day): Day[] {
  return days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort();
}
