// The only module that imports moment. One moment call costs tens of microseconds on Hermes, so results are cached.
import moment from 'moment';

import { getMonth, type Day, type DayRange, type Month, type WeekStart } from './day';

const MAX_CACHE_SIZE = 512;

function memoize<Parameters extends (string | number)[], Result>(compute: (...parameters: Parameters) => Result) {
  const cache = new Map<string, Result>();
  return (...parameters: Parameters): Result => {
    const key = parameters.join();
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(...parameters);
    cache.set(key, result);
    return result;
  };
}

const toMoment = (day: Day) => moment.utc(Date.parse(day));
const toDay = (value: moment.Moment) => value.format('YYYY-MM-DD') as Day;

/** Keeps the day of the month, clamped to the length of the resulting month. */
export const addMonthsToDay = memoize((day: Day, monthCount: number) => toDay(toMoment(day).add(monthCount, 'months')));

export const addMonths = (month: Month, monthCount: number): Month =>
  getMonth(addMonthsToDay(`${month}-01`, monthCount));

export const getMonthRange = memoize((month: Month): DayRange => {
  const firstDay: Day = `${month}-01`;
  return { firstDay, lastDay: toDay(toMoment(firstDay).endOf('month')) };
});

export const getWeekRange = memoize((day: Day, weekStart: WeekStart): DayRange => {
  const start = weekStart === 'mon' ? toMoment(day).isoWeekday(1) : toMoment(day).day(0);
  return { firstDay: toDay(start), lastDay: toDay(start.add(6, 'days')) };
});

/** Returns the six whole weeks that a month grid shows. */
export const getMonthGridRange = memoize((month: Month, weekStart: WeekStart): DayRange => {
  const { firstDay } = getWeekRange(`${month}-01`, weekStart);
  return { firstDay, lastDay: toDay(toMoment(firstDay).add(41, 'days')) };
});

/** Returns the number of days from `lunarMonthStart` to the first day of `month`; negative if the month starts first. */
export const getLunarDayOffset = memoize((lunarMonthStart: Day, month: Month) =>
  toMoment(`${month}-01`).diff(toMoment(lunarMonthStart), 'days'),
);

export function listMonths({ firstDay, lastDay }: DayRange): Month[] {
  const months: Month[] = [];
  for (let month = getMonth(firstDay); month <= getMonth(lastDay); month = addMonths(month, 1)) months.push(month);
  return months;
}
