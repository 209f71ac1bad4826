import { getDayAlmanac, type AlmanacOptions, type DayAlmanac } from '../almanac/dayAlmanac';
import type { Day } from '../dates/day';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates/instant';
import { getDayEvents, type IndexedEvent, type MonthIndexes } from '../events/eventIndex';
import { layoutBlocks, type BlockLayout, type BlockLimits } from './blockLayout';

/** One day of the day or week view. */
export type DayColumn = DayAlmanac &
  BlockLayout & {
    events: readonly IndexedEvent[];
    /** The events of the all-day strip. */
    stripEvents: IndexedEvent[];
  };

const DEFAULT_START_MINUTE = 8 * MINUTES_PER_HOUR;

/** A timed event of 24 hours or more would fill the grid, so it joins the all-day events. */
function isStripEvent({ event: { schedule } }: IndexedEvent): boolean {
  return schedule.allDay || schedule.endDate - schedule.startDate >= MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
}

export function buildDayColumn(
  day: Day,
  indexes: MonthIndexes,
  almanacOptions: AlmanacOptions,
  limits: BlockLimits,
): DayColumn {
  const events = getDayEvents(indexes, day);
  const gridEvents = events.filter((indexedEvent) => !isStripEvent(indexedEvent));
  return {
    ...getDayAlmanac(day, almanacOptions),
    ...layoutBlocks(day, gridEvents, limits),
    events,
    stripEvents: events.filter(isStripEvent),
  };
}

/** Returns the start of the earliest block, or 08:00. A week ignores the blocks that continue from the night before. */
export function getFirstEventMinute(columns: DayColumn[]): number {
  const startMinutes = columns.flatMap(({ day, blocks }) =>
    blocks
      .filter(({ indexedEvent }) => columns.length === 1 || indexedEvent.firstDay === day)
      .map(({ startMinute }) => startMinute),
  );
  return startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_START_MINUTE;
}
