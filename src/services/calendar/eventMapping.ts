import { addDays, getUtcDay, getUtcMidnight, type Day } from '@/domain/dates/day';
import { createInstant, getLocalDay, type Instant } from '@/domain/dates/instant';
import type { CalendarEvent, Recurrence, Schedule } from '@/domain/events/calendarEvent';
import { isFrequency } from '@/domain/events/recurrence';

import type { LibraryEvent, LibraryRule } from './CalendarLibrary';
import { createAllDaySchedule, createEventKey, createTimedSchedule, normalizeOptionalText } from './storedValues';

/** How a platform stores the days of an all-day event as instants. */
export type AllDayEncoding = {
  getDay(instant: Instant): Day;
  getStart(firstDay: Day): Instant;
  getEnd(lastDay: Day): Instant;
};

/** From local midnight to one second before local midnight. */
export const IOS_ALL_DAY_ENCODING: AllDayEncoding = {
  getDay: getLocalDay,
  getStart: (firstDay) => createInstant(firstDay),
  getEnd: (lastDay) => createInstant(addDays(lastDay, 1)) - 1000,
};

/** From UTC midnight to an exclusive UTC midnight. */
export const ANDROID_ALL_DAY_ENCODING: AllDayEncoding = {
  getDay: getUtcDay,
  getStart: getUtcMidnight,
  getEnd: (lastDay) => getUtcMidnight(addDays(lastDay, 1)),
};

export const formatInstant = (instant: Instant) => new Date(instant).toISOString();

/** Returns NaN for an unparsable date. */
export const parseInstant = (date: string | Date) => (typeof date === 'string' ? Date.parse(date) : date.getTime());

export const getRawDate = (date: string | Date) => (typeof date === 'string' ? date : date.toISOString());

export function encodeSchedule(schedule: Schedule, encoding: AllDayEncoding) {
  return {
    allDay: schedule.allDay,
    startDate: formatInstant(schedule.allDay ? encoding.getStart(schedule.startDate) : schedule.startDate),
    endDate: formatInstant(schedule.allDay ? encoding.getEnd(schedule.endDate) : schedule.endDate),
  };
}

function toRecurrence(rule: LibraryRule, getDay: (instant: Instant) => Day): Recurrence {
  const end = rule.endDate ? parseInstant(rule.endDate) : NaN;
  return {
    frequency: isFrequency(rule.frequency) ? rule.frequency : 'other',
    interval: rule.interval || 1,
    count: rule.occurrence || null,
    lastDay: Number.isNaN(end) ? null : getDay(end),
  };
}

/** Returns null when a date is unparsable. Reads each property once, because a read can be a native call. */
export function toCalendarEvent(source: LibraryEvent, encoding: AllDayEncoding): CalendarEvent | null {
  const { id, calendarId, startDate, endDate, allDay, title, location, notes, recurrenceRule } = source;
  const start = parseInstant(startDate);
  const end = parseInstant(endDate);
  if (Number.isNaN(start) || Number.isNaN(end)) return null;
  const rawStartDate = getRawDate(startDate);
  return {
    id,
    key: createEventKey(id, rawStartDate),
    rawStartDate,
    calendarId,
    title: title ?? '',
    schedule: allDay
      ? createAllDaySchedule(encoding.getDay(start), encoding.getDay(end - 1))
      : createTimedSchedule(start, end),
    location: normalizeOptionalText(location),
    notes: normalizeOptionalText(notes),
    recurrence: recurrenceRule ? toRecurrence(recurrenceRule, allDay ? encoding.getDay : getLocalDay) : null,
  };
}

export function requireCalendarEvent(source: LibraryEvent, encoding: AllDayEncoding): CalendarEvent {
  const event = toCalendarEvent(source, encoding);
  if (!event) throw new Error(`Event ${source.id} has an unparsable startDate or endDate`);
  return event;
}
