import { createDay, getDayOfMonth, getMonthNumber, getYear, type Day } from './day';

/** A point in time, in epoch milliseconds. The functions here convert it in the device's time zone. */
export type Instant = number;

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export function getLocalDay(instant: Instant): Day {
  const date = new Date(instant);
  return createDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the wall-clock time of `instant`, from 0 to 1439. */
export function getMinuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/**
 * Returns the instant of a wall-clock time on `day`. A time that DST skips resolves to the time after the gap,
 * and a repeated time to its first occurrence.
 */
export function createInstant(day: Day, minuteOfDay = 0): Instant {
  return new Date(getYear(day), getMonthNumber(day) - 1, getDayOfMonth(day), 0, minuteOfDay).getTime();
}
