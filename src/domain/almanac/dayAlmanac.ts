import type { Day } from '../dates/day';
import type { Preferences } from '../preferences';
import { getHoliday, type Holiday } from './holidays';
import { getRokuyo, type Rokuyo } from './rokuyo';

export type AlmanacOptions = Pick<Preferences, 'showHolidays' | 'showRokuyo'>;

/** What every date shows beside its number. A value is null when it is switched off or has no data. */
export type DayAlmanac = { day: Day; holiday: Holiday | null; rokuyo: Rokuyo | null };

export function getDayAlmanac(day: Day, { showHolidays, showRokuyo }: AlmanacOptions): DayAlmanac {
  return { day, holiday: showHolidays ? getHoliday(day) : null, rokuyo: showRokuyo ? getRokuyo(day) : null };
}
