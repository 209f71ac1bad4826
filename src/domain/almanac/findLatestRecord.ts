import { containsDay, type Day } from '../dates/day';
import { ALMANAC_RANGE } from './range';

/**
 * Returns the last record dated on or before `day`, by binary search. `records` must be in date order.
 * Returns null when there is no such record or `day` is outside `ALMANAC_RANGE`.
 */
export function findLatestRecord<DateKey extends string, TableRecord extends Record<DateKey, Day>>(
  records: readonly TableRecord[],
  dateKey: DateKey,
  day: Day,
): TableRecord | null {
  if (!containsDay(ALMANAC_RANGE, day)) return null;
  let lowIndex = 0;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const record = records[middleIndex];
    if (record && record[dateKey] <= day) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return records[lowIndex - 1] ?? null;
}
