import { DAYS_PER_WEEK } from './day';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './instant';

export type DurationPart = { unit: 'week' | 'day' | 'hour' | 'minute'; amount: number };

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** Returns the non-zero parts, largest first. Only a whole number of weeks is counted in weeks. */
export function splitDuration(minuteCount: number): DurationPart[] {
  const parts: DurationPart[] =
    minuteCount % MINUTES_PER_WEEK === 0
      ? [{ unit: 'week', amount: minuteCount / MINUTES_PER_WEEK }]
      : [
          { unit: 'day', amount: Math.floor(minuteCount / MINUTES_PER_DAY) },
          { unit: 'hour', amount: Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR) },
          { unit: 'minute', amount: minuteCount % MINUTES_PER_HOUR },
        ];
  return parts.filter(({ amount }) => amount > 0);
}
