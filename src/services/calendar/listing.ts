import { addDays, type DayRange } from '@/domain/dates/day';
import { createInstant } from '@/domain/dates/instant';
import type { CalendarEvent, Schedule } from '@/domain/events/calendarEvent';

import type { LibraryEvent } from './CalendarLibrary';
import type { EventListing } from './CalendarStore';
import { toCalendarEvent, type AllDayEncoding } from './eventMapping';

/** Returns `range` widened by a day on each side, which covers all-day events stored in UTC. */
export function getQueryDates({ firstDay, lastDay }: DayRange): [startDate: Date, endDate: Date] {
  return [new Date(createInstant(addDays(firstDay, -1))), new Date(createInstant(addDays(lastDay, 2)))];
}

function createOverlapTest({ firstDay, lastDay }: DayRange): (schedule: Schedule) => boolean {
  const rangeStart = createInstant(firstDay);
  const rangeEnd = createInstant(addDays(lastDay, 1));
  return ({ allDay, startDate, endDate }) =>
    allDay
      ? startDate <= lastDay && endDate >= firstDay
      : startDate < rangeEnd && (endDate > rangeStart || startDate === rangeStart);
}

/** Keeps the events that overlap `range` and are not cancelled, once for each key. */
export function createListing(sources: LibraryEvent[], range: DayRange, encoding: AllDayEncoding): EventListing {
  const overlapsRange = createOverlapTest(range);
  const eventsByKey = new Map<string, CalendarEvent>();
  let isComplete = true;
  for (const source of sources) {
    if (source.status === 'canceled') continue;
    const event = toCalendarEvent(source, encoding);
    if (!event) isComplete = false;
    else if (overlapsRange(event.schedule)) eventsByKey.set(event.key, event);
  }
  return { events: [...eventsByKey.values()], isComplete };
}
