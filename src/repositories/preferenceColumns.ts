import { isDay } from '@/domain/dates/day';
import { PLANNER_VIEWS, type Preferences } from '@/domain/preferences';

/** Returns undefined when `storedValue` is invalid. */
type Parser<Value> = (storedValue: unknown) => Value | undefined;

const parseBoolean: Parser<boolean> = (storedValue) =>
  storedValue === 0 || storedValue === 1 ? storedValue === 1 : undefined;

const createEnumParser =
  <const Value>(values: readonly Value[]): Parser<Value> =>
  (storedValue) =>
    values.find((value) => value === storedValue);

const createNullableParser =
  <Value>(isValid: (storedValue: unknown) => storedValue is Value): Parser<Value | null> =>
  (storedValue) =>
    storedValue === null || isValid(storedValue) ? storedValue : undefined;

const parseNullableString = createNullableParser((value) => typeof value === 'string');
const parseNullableInteger = createNullableParser((value): value is number => Number.isSafeInteger(value));
const parseNullableDay = createNullableParser(isDay);

export const PREFERENCE_COLUMNS: { [Key in keyof Preferences]: { name: string; parse: Parser<Preferences[Key]> } } = {
  weekStart: { name: 'week_start', parse: createEnumParser(['mon', 'sun']) },
  showHolidays: { name: 'show_holidays', parse: parseBoolean },
  showRokuyo: { name: 'show_rokuyo', parse: parseBoolean },
  showAlmanacExtras: { name: 'show_almanac_extras', parse: parseBoolean },
  defaultCalendarId: { name: 'default_calendar_id', parse: parseNullableString },
  defaultTimedAlarmOffset: { name: 'default_timed_alarm_offset', parse: parseNullableInteger },
  defaultAllDayAlarmOffset: { name: 'default_all_day_alarm_offset', parse: parseNullableInteger },
  language: { name: 'language', parse: createEnumParser(['system', 'ja', 'en']) },
  lastView: { name: 'last_view', parse: createEnumParser(PLANNER_VIEWS) },
  lastDate: { name: 'last_date', parse: parseNullableDay },
  lastUsedDay: { name: 'last_used_day', parse: parseNullableDay },
  isSyncTipDismissed: { name: 'is_sync_tip_dismissed', parse: parseBoolean },
  holidayNoticeStatus: { name: 'holiday_notice_status', parse: createEnumParser(['unused', 'pending', 'dismissed']) },
};
