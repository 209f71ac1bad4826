// The library reads and writes only FREQ, INTERVAL, COUNT and UNTIL. Any rule that it writes drops every other part,
// so truncating a Monday/Wednesday/Friday series would erase its past Wednesdays and Fridays. These guards infer
// from the listed occurrences whether a series has such parts.
import { addDays, countDaysBetween, type Day, type DayRange } from '@/domain/dates/day';
import { getLocalDay, type Instant } from '@/domain/dates/instant';
import {
  isFrequency,
  listOccurrenceDays,
  moveInstantToDay,
  type Frequency,
  type PlainRule,
} from '@/domain/events/recurrence';

import type { LibraryRule } from '../CalendarLibrary';
import { parseInstant } from '../eventMapping';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { canHaveExceptions, DAYS_PER_13_MONTHS, hasGuests } from './classification';
import { areStartsEqual, listSeries } from './reading';

const MIN_CHECKED_PERIOD_COUNT = 3;
const MAX_CHECKED_OCCURRENCE_COUNT = 2000;
const MAX_CHECKED_DAY_COUNT = 3660;
const MAX_CANCELLATION_COUNT = 10;
const MAX_DAYS_PER_PERIOD: Record<Frequency, number> = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

/** The part of a rule that the library exposes. */
export type VisibleRule = PlainRule & { count: number | null; until: Instant | null };

/** A series whose listed occurrences equal the expansion of `rule` throughout `checkedRange`. */
export type SplitPlan = { rule: VisibleRule; checkedRange: DayRange; starts: Instant[] };

function parseRule(rule: LibraryRule | null | undefined): VisibleRule | null {
  if (!rule || !isFrequency(rule.frequency)) return null;
  const interval = rule.interval ?? 1;
  const until = rule.endDate ? parseInstant(rule.endDate) : null;
  if (interval < 1 || Number.isNaN(until)) return null;
  return { frequency: rule.frequency, interval, count: rule.occurrence || null, until };
}

/** Returns how far after an occurrence a series is checked: 13 months, and at least three periods. */
function getHorizonDayCount({ frequency, interval }: PlainRule): number {
  return Math.max(DAYS_PER_13_MONTHS, MIN_CHECKED_PERIOD_COUNT * interval * MAX_DAYS_PER_PERIOD[frequency]);
}

/** Expands `rule` in the device's time zone. */
export function expandRule(firstStart: Instant, rule: VisibleRule, lastDay: Day): Instant[] {
  return listOccurrenceDays(getLocalDay(firstStart), rule, lastDay)
    .slice(0, rule.count ?? undefined)
    .map((day) => moveInstantToDay(firstStart, day))
    .filter((start) => rule.until === null || start <= rule.until);
}

/** Drops the starts that a query returns after the last day of `range`. */
export function limitToRange(starts: Instant[], range: DayRange): Instant[] {
  return starts.filter((start) => getLocalDay(start) <= range.lastDay);
}

/** Resolves to null unless the series' rule can be rewritten without changing any listed occurrence. */
export async function planSplit(context: AndroidContext, target: AndroidTarget): Promise<SplitPlan | null> {
  const { row, event } = target;
  const rule = parseRule(row.recurrenceRule);
  const firstStart = parseInstant(row.startDate);
  // The library writes an all-day series with an UNTIL and a DURATION in formats that the provider rejects.
  if (!rule || event.schedule.allDay || Number.isNaN(firstStart)) return null;
  if (!canHaveExceptions(target) || row.timeZone !== context.getTimeZone()) return null;

  const firstDay = getLocalDay(firstStart);
  const occurrenceDay = getLocalDay(event.schedule.startDate);
  const dayCount = countDaysBetween(firstDay, occurrenceDay) + getHorizonDayCount(rule);
  if (dayCount > MAX_CHECKED_DAY_COUNT) return null;
  const checkedRange = { firstDay, lastDay: addDays(firstDay, dayCount) };
  const starts = expandRule(firstStart, rule, checkedRange.lastDay);
  if (starts.length > MAX_CHECKED_OCCURRENCE_COUNT || (await hasGuests(context, target))) return null;

  const listing = await listSeries(context, row, checkedRange).catch(() => null);
  if (!listing || listing.exceptions.length > 0) return null;
  return areStartsEqual(limitToRange(listing.starts, checkedRange), starts) ? { rule, checkedRange, starts } : null;
}

/** Resolves to the starts of this and all later occurrences, or to null unless they are few enough to cancel. */
export async function planCancellations(context: AndroidContext, target: AndroidTarget): Promise<Instant[] | null> {
  const rule = parseRule(target.row.recurrenceRule);
  if (!rule || (rule.count === null && rule.until === null) || !canHaveExceptions(target)) return null;

  // Hidden parts make the end of a COUNT unknown, so the series must stay empty for a second horizon.
  const horizonDayCount = getHorizonDayCount(rule);
  if (2 * horizonDayCount > MAX_CHECKED_DAY_COUNT) return null;
  const occurrenceStart = parseInstant(target.event.rawStartDate);
  const firstDay = getLocalDay(occurrenceStart);
  const horizonDay = addDays(firstDay, horizonDayCount);
  const lastDay = addDays(horizonDay, horizonDayCount);
  if (rule.until !== null && getLocalDay(rule.until) > lastDay) return null;

  const listing = await listSeries(context, target.row, { firstDay, lastDay }).catch(() => null);
  if (!listing || listing.exceptions.some(({ start }) => start >= occurrenceStart)) return null;
  const starts = listing.starts.filter((start) => start >= occurrenceStart);
  const isFinished = starts.every((start) => getLocalDay(start) <= horizonDay);
  return isFinished && starts.includes(occurrenceStart) && starts.length <= MAX_CANCELLATION_COUNT ? starts : null;
}
