import lunarMonthTable from '@assets/almanac/lunar-months.json';

import { getLunarDayOffset } from '../dates/calendarArithmetic';
import { getDayOfMonth, getMonth, type Day } from '../dates/day';
import { findLatestRecord } from './findLatestRecord';

/** A leap month repeats the number of the month before it. */
export type LunarMonth = { startDate: Day; lunarMonth: number; leap: boolean };

export type LunarDate = { month: number; day: number; isLeapMonth: boolean };

/** Returns the date in Japan's lunisolar calendar, which can differ from the Chinese one. */
export function getLunarDate(day: Day): LunarDate | null {
  const record = findLatestRecord(lunarMonthTable as LunarMonth[], 'startDate', day);
  if (!record) return null;
  return {
    month: record.lunarMonth,
    day: getLunarDayOffset(record.startDate, getMonth(day)) + getDayOfMonth(day),
    isLeapMonth: record.leap,
  };
}
