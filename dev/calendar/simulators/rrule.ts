// An RRULE expander that shares no code with the app's, so that a mistake in one shows up against the other.
import { MILLISECONDS_PER_UTC_DAY, type EventRow } from './eventRow';

export type Rule = {
  frequency: string;
  interval: number | null;
  count: number | null;
  until: number | null;
  weekdays: number[] | null;
  setPosition: number | null;
};

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export const PROCESS_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const formatUntil = (instant: number) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

const parseUntil = (value: string) => Date.parse(value.replace(/^(....)(..)(..)T(..)(..)(..)Z$/, '$1-$2-$3T$4:$5:$6Z'));

/** Supports FREQ, INTERVAL, COUNT, a date-time UNTIL, BYDAY without ordinals, and one BYSETPOS in a monthly rule. */
export function parseRule(rule: string): Rule {
  const getPart = (name: string) => new RegExp(`(?:^|;)${name}=([^;]+)`).exec(rule)?.[1];
  const getNumber = (name: string) => Number(getPart(name)) || null;
  const until = getPart('UNTIL');
  const weekdayCodes = getPart('BYDAY')?.split(',');
  return {
    frequency: getPart('FREQ')?.toLowerCase() ?? '',
    interval: getNumber('INTERVAL'),
    count: getNumber('COUNT'),
    until: until ? parseUntil(until) : null,
    weekdays: weekdayCodes?.map((code) => WEEKDAY_CODES.indexOf(code)) ?? null,
    setPosition: getNumber('BYSETPOS'),
  };
}

/** Replaces the COUNT or UNTIL of `rule` with `endPart`. */
export function replaceRuleEnd(rule: string, endPart: string): string {
  return [...rule.split(';').filter((part) => !/^(COUNT|UNTIL)=/.test(part)), endPart].join(';');
}

function getUtcOffset(instant: number, timeZone: string): number {
  if (timeZone === 'UTC') return 0;
  if (timeZone === PROCESS_TIME_ZONE) return -new Date(instant).getTimezoneOffset() * 60_000;
  const format =
    formatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  formatsByTimeZone.set(timeZone, format);
  const offset = /GMT([+-]\d\d:\d\d)/.exec(format.format(instant))?.[1] ?? 'Z';
  return -Date.parse(`1970-01-01T00:00:00${offset}`);
}

/** `wallClock` holds the local date and time in its UTC fields. A skipped or repeated time uses the earlier offset. */
function toInstant(wallClock: Date, timeZone: string): number {
  const time = wallClock.getTime();
  const offsets = [-1, 1].map((sign) => getUtcOffset(time + sign * MILLISECONDS_PER_UTC_DAY, timeZone));
  const offset = offsets.find((candidate) => getUtcOffset(time - candidate, timeZone) === candidate);
  return time - (offset ?? offsets[0] ?? 0);
}

function matchesSetPosition(date: Date, weekdays: number[], setPosition: number): boolean {
  const monthDates = Array.from({ length: 31 }, (_, index) => new Date(new Date(date).setUTCDate(index + 1)));
  const candidates = monthDates.filter(
    (candidate) => candidate.getUTCMonth() === date.getUTCMonth() && weekdays.includes(candidate.getUTCDay()),
  );
  return candidates.at(setPosition > 0 ? setPosition - 1 : setPosition)?.getUTCDate() === date.getUTCDate();
}

function matchesRule(date: Date, first: Date, { frequency, interval, weekdays, setPosition }: Rule): boolean {
  if (weekdays && !weekdays.includes(date.getUTCDay())) return false;
  const isInInterval = (periodIndex: number) => periodIndex % (interval ?? 1) === 0;
  const dayIndex = (date.getTime() - first.getTime()) / MILLISECONDS_PER_UTC_DAY;
  const yearIndex = date.getUTCFullYear() - first.getUTCFullYear();
  const monthIndex = yearIndex * 12 + date.getUTCMonth() - first.getUTCMonth();
  const isSameDayOfMonth = date.getUTCDate() === first.getUTCDate();
  switch (frequency) {
    case 'daily':
      return isInInterval(dayIndex);
    case 'weekly': {
      const weekIndex = Math.floor((dayIndex + ((first.getUTCDay() + 6) % 7)) / 7);
      return isInInterval(weekIndex) && (weekdays !== null || dayIndex % 7 === 0);
    }
    case 'monthly':
      if (!isInInterval(monthIndex)) return false;
      return weekdays ? !setPosition || matchesSetPosition(date, weekdays, setPosition) : isSameDayOfMonth;
    case 'yearly':
      return isInInterval(yearIndex) && monthIndex % 12 === 0 && isSameDayOfMonth;
    default:
      return false;
  }
}

/** Lists the starts that the row's RRULE alone produces, up to `lastStart`. */
export function listRuleStarts(row: EventRow, lastStart: number): number[] {
  const starts = row.start <= lastStart ? [row.start] : [];
  if (!row.rule) return starts;
  const rule = parseRule(row.rule);
  const timeZone = row.allDay ? 'UTC' : (row.timeZone ?? PROCESS_TIME_ZONE);
  const limit = Math.min(lastStart, rule.until ?? Infinity);
  const first = new Date(row.start + getUtcOffset(row.start, timeZone));
  const date = new Date(first);
  while (starts.length !== rule.count && date.getTime() <= limit + MILLISECONDS_PER_UTC_DAY) {
    date.setUTCDate(date.getUTCDate() + 1);
    if (matchesRule(date, first, rule)) starts.push(toInstant(date, timeZone));
  }
  return starts.filter((start) => start <= limit);
}

export function listStarts(row: EventRow, lastStart: number): number[] {
  return [...listRuleStarts(row, lastStart), ...row.additionalStarts].filter(
    (start) => start <= lastStart && !row.excludedStarts.includes(start),
  );
}
