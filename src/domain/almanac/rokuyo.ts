import type { Day } from '../dates/day';
import { getLunarDate } from './lunarDate';

/** Indexed by (lunar month + lunar day) mod 6. */
const ROKUYO_CYCLE = ['taian', 'shakko', 'sensho', 'tomobiki', 'senbu', 'butsumetsu'] as const;

export type Rokuyo = (typeof ROKUYO_CYCLE)[number];

export function getRokuyo(day: Day): Rokuyo | null {
  const lunarDate = getLunarDate(day);
  if (!lunarDate) return null;
  return ROKUYO_CYCLE[(lunarDate.month + lunarDate.day) % ROKUYO_CYCLE.length] ?? null;
}
