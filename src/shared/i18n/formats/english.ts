import { getDayOfMonth, getMonth, getMonthNumber, getWeekday, getYear, type Day, type Month } from '@/domain/dates/day';

import type { DateFormats } from './DateFormats';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;
const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const formatLongWeekday = (day: Day) => WEEKDAYS[getWeekday(day)];
const formatShortWeekday = (day: Day) => formatLongWeekday(day).slice(0, 3);
const formatMonthName = (date: Day | Month) => `${MONTHS[getMonthNumber(date) - 1]}`;
const formatMonthDay = (day: Day) => `${formatMonthName(day).slice(0, 3)} ${getDayOfMonth(day)}`;
const formatShortDate = (day: Day) => `${formatShortWeekday(day)}, ${formatMonthDay(day)}`;
const addDayPeriod = (clockText: string, isAfternoon: boolean) => `${clockText} ${isAfternoon ? 'PM' : 'AM'}`;

export const englishFormats: DateFormats = {
  formatShortWeekday,
  formatLongWeekday,
  formatMonthName,
  formatYearMonth: (month) => `${formatMonthName(month)} ${getYear(month)}`,
  formatMonthDay,
  formatShortDate,
  formatMediumDate: (day) => `${formatShortDate(day)}, ${getYear(day)}`,
  formatFullDate: (day) => `${formatLongWeekday(day)}, ${formatMonthName(day)} ${getDayOfMonth(day)}, ${getYear(day)}`,
  formatDayRange: ({ firstDay, lastDay }) =>
    `${formatMonthDay(firstDay)} – ${getMonth(firstDay) === getMonth(lastDay) ? getDayOfMonth(lastDay) : formatMonthDay(lastDay)}`,
  addDayPeriod,
  formatTwelveHour: (hour, isAfternoon) => addDayPeriod(String(hour), isAfternoon),
};
