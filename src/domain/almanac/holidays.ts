import holidayTable from '@assets/almanac/holidays.json';

import type { Day } from '../dates/day';
import { findLatestRecord } from './findLatestRecord';

export type Holiday = {
  date: Day;
  nameJa: string;
  nameEn: string;
  /** `substitute` replaces a national holiday on a Sunday; `citizens` lies between two national holidays. */
  kind: 'national' | 'substitute' | 'citizens';
};

export function getHoliday(day: Day): Holiday | null {
  const holiday = findLatestRecord(holidayTable as Holiday[], 'date', day);
  return holiday?.date === day ? holiday : null;
}
