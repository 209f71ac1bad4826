import type { DayRange } from '../dates/day';

/** The days that the bundled almanac tables cover. */
export const ALMANAC_RANGE: DayRange = { firstDay: '2000-01-01', lastDay: '2050-12-31' };
