/** A calendar day, `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type Day = `${number}-${number}-${number}`;

/** A calendar month, `YYYY-MM`. */
export type Month = `${number}-${number}`;

/** Both ends are inclusive. */
export type DayRange = { firstDay: Day; lastDay: Day };

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type WeekStart = 'mon' | 'sun';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** The days that the planner can show. */
export const SUPPORTED_RANGE: DayRange = { firstDay: '1900-01-01', lastDay: '2100-12-31' };

// Valid for UTC only: a local day can be 23 or 25 hours long.
const MILLISECONDS_PER_UTC_DAY = 86_400_000;

const padTwoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

/** `monthNumber` is 1 to 12. */
export function createDay(year: number, monthNumber: number, dayOfMonth: number): Day {
  return `${String(year).padStart(4, '0')}-${padTwoDigits(monthNumber)}-${padTwoDigits(dayOfMonth)}` as Day;
}

export const getYear = (date: Day | Month) => Number(date.slice(0, 4));
export const getMonthNumber = (date: Day | Month) => Number(date.slice(5, 7));
export const getDayOfMonth = (day: Day) => Number(day.slice(8, 10));
export const getMonth = (day: Day) => day.slice(0, 7) as Month;

export const MIN_YEAR = getYear(SUPPORTED_RANGE.firstDay);
export const MAX_YEAR = getYear(SUPPORTED_RANGE.lastDay);

/** Returns the epoch milliseconds of midnight UTC on `day`. */
export function getUtcMidnight(day: Day): number {
  return Date.parse(day);
}

/** Returns the UTC calendar day of `epochMilliseconds`. */
export function getUtcDay(epochMilliseconds: number): Day {
  const date = new Date(epochMilliseconds);
  return createDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function isDay(value: unknown): value is Day {
  return typeof value === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(value) && getUtcDay(Date.parse(value)) === value;
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(getUtcMidnight(day) + dayCount * MILLISECONDS_PER_UTC_DAY);
}

/** Negative when `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay: Day, toDay: Day): number {
  return (getUtcMidnight(toDay) - getUtcMidnight(fromDay)) / MILLISECONDS_PER_UTC_DAY;
}

export function getWeekday(day: Day): Weekday {
  return new Date(getUtcMidnight(day)).getUTCDay() as Weekday;
}

export function listDays({ firstDay, lastDay }: DayRange): Day[] {
  return Array.from({ length: countDaysBetween(firstDay, lastDay) + 1 }, (_, index) => addDays(firstDay, index));
}

export function containsDay({ firstDay, lastDay }: DayRange, day: Day): boolean {
  return firstDay <= day && day <= lastDay;
}

export function areRangesOverlapping(first: DayRange, second: DayRange): boolean {
  return first.firstDay <= second.lastDay && second.firstDay <= first.lastDay;
}

export function clampDay(day: Day, { firstDay, lastDay }: DayRange): Day {
  if (day < firstDay) return firstDay;
  return day > lastDay ? lastDay : day;
}
