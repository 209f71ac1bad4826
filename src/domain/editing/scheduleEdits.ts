import { addDays, countDaysBetween, type Day } from '../dates/day';
import { createInstant, getLocalDay, getMinuteOfDay, MILLISECONDS_PER_MINUTE, type Instant } from '../dates/instant';
import { getScheduleRange, type AllDaySchedule, type Schedule, type TimedSchedule } from '../events/calendarEvent';
import { moveInstantToDay } from '../events/recurrence';

export type Boundary = 'startDate' | 'endDate';

const DEFAULT_DURATION_MS = 60 * MILLISECONDS_PER_MINUTE;

export function createDefaultSchedule(day: Day, minuteOfDay: number): TimedSchedule {
  const startDate = createInstant(day, minuteOfDay);
  return { allDay: false, startDate, endDate: startDate + DEFAULT_DURATION_MS };
}

export const endsBeforeStart = ({ startDate, endDate }: Schedule) => endDate < startDate;

export function getBoundaryDay(schedule: Schedule, boundary: Boundary): Day {
  return schedule.allDay ? schedule[boundary] : getLocalDay(schedule[boundary]);
}

/** The end follows the start, unless it precedes it: moving the start is then a way to correct the order. */
function setInstant(schedule: TimedSchedule, boundary: Boundary, instant: Instant): TimedSchedule {
  if (boundary === 'endDate' || endsBeforeStart(schedule)) return { ...schedule, [boundary]: instant };
  return { allDay: false, startDate: instant, endDate: instant + schedule.endDate - schedule.startDate };
}

export function setBoundaryDay(schedule: Schedule, boundary: Boundary, day: Day): Schedule {
  if (!schedule.allDay) return setInstant(schedule, boundary, moveInstantToDay(schedule[boundary], day));
  if (boundary === 'endDate' || endsBeforeStart(schedule)) return { ...schedule, [boundary]: day };
  return moveScheduleToDay(schedule, day);
}

/** Choosing the time that is already shown keeps the stored instant, with its seconds and its side of a DST change. */
export function setBoundaryTime(schedule: TimedSchedule, boundary: Boundary, minuteOfDay: number): TimedSchedule {
  if (minuteOfDay === getMinuteOfDay(schedule[boundary])) return schedule;
  return setInstant(schedule, boundary, createInstant(getLocalDay(schedule[boundary]), minuteOfDay));
}

/** Returns `schedule` starting on `day`, with the same wall-clock start and end, also across a DST change. */
export function moveScheduleToDay(schedule: Schedule, day: Day): Schedule {
  const daySpan = countDaysBetween(getBoundaryDay(schedule, 'startDate'), getBoundaryDay(schedule, 'endDate'));
  const endDay = addDays(day, daySpan);
  if (schedule.allDay) return { allDay: true, startDate: day, endDate: endDay };
  const startDate = moveInstantToDay(schedule.startDate, day);
  const endDate = moveInstantToDay(schedule.endDate, endDay);
  // A start in a skipped hour, or an original in a repeated one, can leave the wall-clock end at or before the start.
  return endDate > startDate ? { allDay: false, startDate, endDate } : setInstant(schedule, 'startDate', startDate);
}

export function toAllDaySchedule(schedule: TimedSchedule): AllDaySchedule {
  const { firstDay, lastDay } = getScheduleRange(schedule);
  return { allDay: true, startDate: firstDay, endDate: lastDay };
}

/** Puts the times of `times` on the days of `schedule`. It is the inverse of `toAllDaySchedule`. */
export function toTimedSchedule(schedule: AllDaySchedule, times: TimedSchedule): TimedSchedule {
  const extraEndDayCount = countDaysBetween(getScheduleRange(times).lastDay, getLocalDay(times.endDate));
  const startDate = moveInstantToDay(times.startDate, schedule.startDate);
  const endDate = moveInstantToDay(times.endDate, addDays(schedule.endDate, extraEndDayCount));
  return endDate < startDate ? setInstant(times, 'startDate', startDate) : { allDay: false, startDate, endDate };
}
