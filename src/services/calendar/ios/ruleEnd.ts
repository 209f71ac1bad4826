import { addDays, countDaysBetween } from '@/domain/dates/day';
import { createInstant, getLocalDay } from '@/domain/dates/instant';
import type { Schedule } from '@/domain/events/calendarEvent';
import { moveInstantToDay } from '@/domain/events/recurrence';

import type { CalendarLibrary } from '../CalendarLibrary';
import { parseInstant } from '../eventMapping';
import { getQueryDates } from '../listing';
import type { IosTarget } from './support';

/**
 * Tests whether moving this and all later occurrences to `schedule` would push one past the rule's end date, which
 * would delete it. The end date cannot move with them, because the library cannot write a rule back in full.
 */
export async function movesPastRuleEnd(library: CalendarLibrary, { stored }: IosTarget, schedule: Schedule) {
  if (!stored.recurrenceRule?.endDate) return false;
  const ruleEnd = parseInstant(stored.recurrenceRule.endDate);
  const oldStart = parseInstant(stored.startDate);
  const newStart = schedule.allDay ? createInstant(schedule.startDate) : schedule.startDate;
  if (newStart <= oldStart) return false;
  if (newStart > ruleEnd) return true;

  const dayCount = countDaysBetween(getLocalDay(oldStart), getLocalDay(newStart));
  const lastDay = getLocalDay(ruleEnd);
  const queryDates = getQueryDates({ firstDay: addDays(lastDay, -dayCount), lastDay });
  return (await library.getEventsAsync([stored.calendarId], ...queryDates))
    .filter(({ id }) => id === stored.id)
    .map(({ startDate }) => addDays(getLocalDay(parseInstant(startDate)), dayCount))
    .some((movedDay) => moveInstantToDay(newStart, movedDay) > ruleEnd);
}
