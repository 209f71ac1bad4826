import { ALMANAC_RANGE } from '@/domain/almanac/range';
import { getYear, type Day } from '@/domain/dates/day';

import { listNewMoonDays, listSolarTerms } from './astronomy';
import { createHolidays } from './createHolidays';
import { createLunarMonths } from './createLunarMonths';

/** Keeps the periods that overlap `ALMANAC_RANGE`, including the one that is in progress on its first day. */
function selectPeriodsInRange<Period>(periods: Period[], getStartDay: (period: Period) => Day): Period[] {
  const firstIndex = periods.findLastIndex((period) => getStartDay(period) <= ALMANAC_RANGE.firstDay);
  return periods.slice(firstIndex).filter((period) => getStartDay(period) <= ALMANAC_RANGE.lastDay);
}

/** Returns the records of each file in assets/almanac, by file name. */
export function createTables() {
  // Month numbers depend on the winter solstices on both sides, so the search exceeds the range.
  const firstYear = getYear(ALMANAC_RANGE.firstDay) - 1;
  const lastYear = getYear(ALMANAC_RANGE.lastDay) + 1;
  const solarTerms = listSolarTerms(firstYear, lastYear);
  const lunarMonths = createLunarMonths(listNewMoonDays(firstYear, lastYear), solarTerms);
  return {
    'holidays.json': createHolidays(ALMANAC_RANGE),
    'lunar-months.json': selectPeriodsInRange(lunarMonths, ({ startDate }) => startDate),
    'solar-terms.json': selectPeriodsInRange(solarTerms, ({ date }) => date),
  };
}
