import {
  addDays,
  countDaysBetween,
  createDay,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthNumber,
  getYear,
  isDay,
  MONTHS_PER_YEAR,
  type Day,
} from '../dates/day';
import { createInstant, getLocalDay, getMinuteOfDay, MILLISECONDS_PER_MINUTE, type Instant } from '../dates/instant';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

/** A recurrence rule with no BY parts and no end. */
export type PlainRule = { frequency: Frequency; interval: number };

export function isFrequency(value: unknown): value is Frequency {
  return FREQUENCIES.some((frequency) => frequency === value);
}

const getMonthIndex = (day: Day) => getYear(day) * MONTHS_PER_YEAR + getMonthNumber(day) - 1;

function listDaysByDayStep(firstDay: Day, dayStep: number, lastDay: Day): Day[] {
  const dayCount = Math.floor(countDaysBetween(firstDay, lastDay) / dayStep) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index * dayStep));
}

function listDaysByMonthStep(firstDay: Day, monthStep: number, lastDay: Day): Day[] {
  const days: Day[] = [];
  for (let index = getMonthIndex(firstDay); index <= getMonthIndex(lastDay); index += monthStep) {
    const day = createDay(Math.floor(index / MONTHS_PER_YEAR), (index % MONTHS_PER_YEAR) + 1, getDayOfMonth(firstDay));
    if (isDay(day) && day <= lastDay) days.push(day);
  }
  return days;
}

/** Lists the occurrences from `firstDay` to `lastDay`. As in RFC 5545, a month without the day is skipped. */
export function listOccurrenceDays(firstDay: Day, { frequency, interval }: PlainRule, lastDay: Day): Day[] {
  switch (frequency) {
    case 'daily':
      return listDaysByDayStep(firstDay, interval, lastDay);
    case 'weekly':
      return listDaysByDayStep(firstDay, interval * DAYS_PER_WEEK, lastDay);
    case 'monthly':
      return listDaysByMonthStep(firstDay, interval, lastDay);
    case 'yearly':
      return listDaysByMonthStep(firstDay, interval * MONTHS_PER_YEAR, lastDay);
  }
}

/** Returns the instant on `day` that has the wall-clock time of `instant` in the device's time zone. */
export function moveInstantToDay(instant: Instant, day: Day): Instant {
  if (day === getLocalDay(instant)) return instant;
  const subMinuteMilliseconds = instant - Math.floor(instant / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
  return createInstant(day, getMinuteOfDay(instant)) + subMinuteMilliseconds;
}
