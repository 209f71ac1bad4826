import { addDays, areRangesOverlapping, countDaysBetween, isDay, type Day, type DayRange } from '@/domain/dates/day';
import { getScheduleRange, type CalendarEvent, type Schedule } from '@/domain/events/calendarEvent';
import type { EventChanges, NewEvent } from '@/domain/events/eventChanges';
import { listOccurrenceDays, moveInstantToDay, type PlainRule } from '@/domain/events/recurrence';
import {
  createAllDaySchedule,
  createEventKey,
  createTimedSchedule,
  normalizeOptionalText,
} from '@/services/calendar/storedValues';

import type { FixtureEvent } from './fixture';

/** `deletedIndexes` are the zero-based positions of the occurrences that were removed from the series. */
export type FakeRule = PlainRule & { count: number | null; deletedIndexes: number[] };

/** A single event or a whole series. `schedule` is that of the first occurrence. */
export type FakeEvent = NewEvent & {
  id: string;
  rule: FakeRule | null;
  otherAlarmCount: number;
  requiresSystemApp: boolean;
};

export type FakeOccurrence = { index: number; schedule: Schedule };

function parseSchedule({ allDay, startDate, endDate }: FixtureEvent): Schedule | null {
  if (allDay) return isDay(startDate) && isDay(endDate) ? createAllDaySchedule(startDate, endDate) : null;
  const [start, end] = [Date.parse(startDate), Date.parse(endDate)];
  return Number.isNaN(start) || Number.isNaN(end) ? null : createTimedSchedule(start, end);
}

/** Returns null when a date is unparsable. A fixture can come from untyped JSON, so its title can be null. */
export function parseFixtureEvent(fixtureEvent: FixtureEvent): FakeEvent | null {
  const schedule = parseSchedule(fixtureEvent);
  if (!schedule) return null;
  const rule = fixtureEvent.recurrenceRule;
  return {
    id: fixtureEvent.id,
    calendarId: fixtureEvent.calendarId,
    title: fixtureEvent.title ?? '',
    schedule,
    location: normalizeOptionalText(fixtureEvent.location),
    notes: normalizeOptionalText(fixtureEvent.notes),
    alarmOffsets: fixtureEvent.alarmOffsets ?? [],
    otherAlarmCount: fixtureEvent.otherAlarmCount ?? 0,
    requiresSystemApp: fixtureEvent.requiresSystemApp ?? false,
    rule: rule
      ? { frequency: rule.frequency, interval: rule.interval || 1, count: rule.count || null, deletedIndexes: [] }
      : null,
  };
}

function moveScheduleToDay(schedule: Schedule, day: Day): Schedule {
  if (schedule.allDay) {
    return createAllDaySchedule(day, addDays(day, countDaysBetween(schedule.startDate, schedule.endDate)));
  }
  const startDate = moveInstantToDay(schedule.startDate, day);
  return createTimedSchedule(startDate, startDate + schedule.endDate - schedule.startDate);
}

export function listSeriesOccurrences(schedule: Schedule, rule: FakeRule, range: DayRange): FakeOccurrence[] {
  const { firstDay, lastDay } = getScheduleRange(schedule);
  // The extra day covers an occurrence that a DST change extends past midnight.
  const earliestStartDay = addDays(range.firstDay, -countDaysBetween(firstDay, lastDay) - 1);
  return listOccurrenceDays(firstDay, rule, range.lastDay)
    .slice(0, rule.count ?? undefined)
    .flatMap((day, index) =>
      day < earliestStartDay || rule.deletedIndexes.includes(index)
        ? []
        : [{ index, schedule: moveScheduleToDay(schedule, day) }],
    )
    .filter((occurrence) => areRangesOverlapping(getScheduleRange(occurrence.schedule), range));
}

export function toCalendarEvent(event: FakeEvent, schedule: Schedule): CalendarEvent {
  const { id, calendarId, title, location, notes, rule } = event;
  const rawStartDate = String(schedule.startDate);
  return {
    id,
    key: createEventKey(id, rawStartDate),
    rawStartDate,
    calendarId,
    title,
    schedule,
    location,
    notes,
    recurrence: rule && { frequency: rule.frequency, interval: rule.interval, count: rule.count, lastDay: null },
  };
}

export function applyChanges(event: FakeEvent, changes: EventChanges): FakeEvent {
  const { addedOffsets = [], removedOffsets = [] } = changes.alarms ?? {};
  const keptOffsets = event.alarmOffsets.filter((offset) => !removedOffsets.includes(offset));
  return {
    ...event,
    calendarId: changes.calendarId ?? event.calendarId,
    title: changes.title ?? event.title,
    schedule: changes.schedule ?? event.schedule,
    location: changes.location === undefined ? event.location : normalizeOptionalText(changes.location),
    notes: changes.notes === undefined ? event.notes : normalizeOptionalText(changes.notes),
    alarmOffsets: [...new Set([...keptOffsets, ...addedOffsets])],
  };
}

/** Returns the rule of a series that starts at occurrence `index` of `rule`. */
export function getRemainingRule(rule: FakeRule, index: number): FakeRule {
  return {
    ...rule,
    count: rule.count === null ? null : rule.count - index,
    deletedIndexes: rule.deletedIndexes.map((deletedIndex) => deletedIndex - index),
  };
}
