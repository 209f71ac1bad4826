import { getDayOfMonth, getMonth, getMonthNumber, getWeekday, getYear, type Day, type Month } from '@/domain/dates/day';

import type { DateFormats } from './DateFormats';

const WEEKDAYS = ['日', '月', '火', '水', '木', '金', '土'] as const;

const formatShortWeekday = (day: Day) => WEEKDAYS[getWeekday(day)];
const formatLongWeekday = (day: Day) => `${formatShortWeekday(day)}曜日`;
const formatMonthName = (date: Day | Month) => `${getMonthNumber(date)}月`;
const formatMonthDay = (day: Day) => `${formatMonthName(day)}${getDayOfMonth(day)}日`;
const formatShortDate = (day: Day) => `${formatMonthDay(day)}(${formatShortWeekday(day)})`;

// A Japanese 12-hour clock runs from 0 to 11: half past noon is 午後0:30.
const addDayPeriod = (clockText: string, isAfternoon: boolean) =>
  `${isAfternoon ? '午後' : '午前'}${clockText.replace(/^12/, '0')}`;

export const japaneseFormats: DateFormats = {
  formatShortWeekday,
  formatLongWeekday,
  formatMonthName,
  formatYearMonth: (month) => `${getYear(month)}年${formatMonthName(month)}`,
  formatMonthDay,
  formatShortDate,
  formatMediumDate: (day) => `${getYear(day)}年${formatShortDate(day)}`,
  formatFullDate: (day) => `${getYear(day)}年${formatMonthDay(day)} ${formatLongWeekday(day)}`,
  formatDayRange: ({ firstDay, lastDay }) =>
    `${formatMonthDay(firstDay)}〜${getMonth(firstDay) === getMonth(lastDay) ? `${getDayOfMonth(lastDay)}日` : formatMonthDay(lastDay)}`,
  addDayPeriod,
  formatTwelveHour: (hour, isAfternoon) => addDayPeriod(`${hour}時`, isAfternoon),
};
