import solarTermTable from '@assets/almanac/solar-terms.json';

import type { Day } from '../dates/day';
import { findLatestRecord } from './findLatestRecord';

/**
 * In the order of the traditional year. Each even index starts a solar month; each odd index is a principal term.
 * `shousho` (小暑) keeps its long vowel, which distinguishes it from `shosho` (処暑).
 */
export const SOLAR_TERMS = [
  'risshun',
  'usui',
  'keichitsu',
  'shunbun',
  'seimei',
  'kokuu',
  'rikka',
  'shoman',
  'boshu',
  'geshi',
  'shousho',
  'taisho',
  'risshu',
  'shosho',
  'hakuro',
  'shubun',
  'kanro',
  'soko',
  'ritto',
  'shosetsu',
  'taisetsu',
  'toji',
  'shokan',
  'daikan',
] as const;

export type SolarTerm = (typeof SOLAR_TERMS)[number];

export type SolarTermRecord = { date: Day; term: SolarTerm };

const findLatestSolarTerm = (day: Day) => findLatestRecord(solarTermTable as SolarTermRecord[], 'date', day);

/** Returns the term that begins on `day`, or null when none does. */
export function getSolarTerm(day: Day): SolarTerm | null {
  const record = findLatestSolarTerm(day);
  return record?.date === day ? record.term : null;
}

/** Returns 0 for the solar month that begins at `risshun`, up to 11. A term's whole day belongs to the new month. */
export function getSolarMonthIndex(day: Day): number | null {
  const record = findLatestSolarTerm(day);
  return record ? Math.floor(SOLAR_TERMS.indexOf(record.term) / 2) : null;
}
