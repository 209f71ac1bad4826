import { SearchMoonPhase, SearchSunLongitude } from 'astronomy-engine';

import { SOLAR_TERMS, type SolarTermRecord } from '@/domain/almanac/solarTerms';
import { getUtcDay, type Day } from '@/domain/dates/day';

const JST_OFFSET_MILLISECONDS = 9 * 60 * 60 * 1000;
const RISSHUN_LONGITUDE_DEGREES = 315;
const DEGREES_PER_TERM = 15;
const NEW_MOON_PHASE_DEGREES = 0;
const TERM_SEARCH_WINDOW_DAYS = 20;
const NEW_MOON_SEARCH_WINDOW_DAYS = 31;

// The time is not rounded: 雨水 in 2030 falls seconds before midnight.
const getJapanDay = (date: Date) => getUtcDay(date.getTime() + JST_OFFSET_MILLISECONDS);

/** Lists the terms from `risshun` of `firstYear` to the `daikan` that follows `lastYear`. */
export function listSolarTerms(firstYear: number, lastYear: number): SolarTermRecord[] {
  const records: SolarTermRecord[] = [];
  let searchStart = new Date(`${firstYear}-01-25`);
  for (let year = firstYear; year <= lastYear; year++) {
    for (const [index, term] of SOLAR_TERMS.entries()) {
      const longitude = (RISSHUN_LONGITUDE_DEGREES + index * DEGREES_PER_TERM) % 360;
      const time = SearchSunLongitude(longitude, searchStart, TERM_SEARCH_WINDOW_DAYS);
      if (!time) throw new Error(`No solar longitude ${longitude} found after ${searchStart.toISOString()}`);
      records.push({ date: getJapanDay(time.date), term });
      searchStart = time.date;
    }
  }
  return records;
}

/** Lists the days, in Japan, of the new moons from `firstYear` to `lastYear`. */
export function listNewMoonDays(firstYear: number, lastYear: number): Day[] {
  const days: Day[] = [];
  let searchStart = new Date(`${firstYear}-01-01`);
  while (searchStart.getUTCFullYear() <= lastYear) {
    const time = SearchMoonPhase(NEW_MOON_PHASE_DEGREES, searchStart, NEW_MOON_SEARCH_WINDOW_DAYS);
    if (!time) throw new Error(`No new moon found after ${searchStart.toISOString()}`);
    days.push(getJapanDay(time.date));
    searchStart = time.AddDays(1).date;
  }
  return days;
}
