import { MINUTES_PER_DAY } from '../dates/instant';
import type { AlarmOffset } from './eventChanges';

/** At the start, 5, 10, 15 and 30 minutes, 1 and 2 hours, and 1 day before. */
const TIMED_ALARM_OFFSETS: readonly AlarmOffset[] = [0, 5, 10, 15, 30, 60, 120, 1440];

/** 09:00 on the day, 21:00 and 09:00 the day before, and 09:00 two days and one week before. */
const ALL_DAY_ALARM_OFFSETS: readonly AlarmOffset[] = [-540, 180, 900, 2340, 9540];

export const getAlarmPresets = (isAllDay: boolean) => (isAllDay ? ALL_DAY_ALARM_OFFSETS : TIMED_ALARM_OFFSETS);

export const sortAlarmOffsets = (offsets: readonly AlarmOffset[]) =>
  [...new Set(offsets)].sort((first, second) => first - second);

/** Returns when the alarm of an all-day event fires. `dayCount` is negative after the event's first day. */
export function getAllDayAlarmTime(offset: AlarmOffset): { dayCount: number; minuteOfDay: number } {
  // Adding 0 turns -0 into 0.
  const dayCount = Math.ceil(offset / MINUTES_PER_DAY) + 0;
  return { dayCount, minuteOfDay: dayCount * MINUTES_PER_DAY - offset };
}
