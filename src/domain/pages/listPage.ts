import { getDayAlmanac, type AlmanacOptions, type DayAlmanac } from '../almanac/dayAlmanac';
import { addDays, clampDay, getMonth, listDays, SUPPORTED_RANGE, type Day, type DayRange } from '../dates/day';
import { getDayEvents, type IndexedEvent, type MonthIndexes } from '../events/eventIndex';

export const LIST_STEP_DAY_COUNT = 30;

/** One event, or a listed day that has none. A day with many events is many rows, so the list can recycle them. */
export type ListRow = DayAlmanac & {
  key: string;
  indexedEvent: IndexedEvent | null;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

export function getListRange(firstDay: Day, stepCount: number): DayRange {
  return { firstDay, lastDay: clampDay(addDays(firstDay, stepCount * LIST_STEP_DAY_COUNT - 1), SUPPORTED_RANGE) };
}

/** Lists the first day of `range`, the days with an event or a holiday, and those for which `isAlwaysListed` is true. */
export function buildListRows(
  range: DayRange,
  indexes: MonthIndexes,
  almanacOptions: AlmanacOptions,
  isAlwaysListed: (day: Day) => boolean,
): ListRow[] {
  return listDays(range).flatMap((day): ListRow[] => {
    const almanac = getDayAlmanac(day, almanacOptions);
    const events = getDayEvents(indexes, day);
    if (events.length === 0) {
      const isListed = day === range.firstDay || almanac.holiday !== null || isAlwaysListed(day);
      return isListed ? [{ ...almanac, key: day, indexedEvent: null, isFirstOfDay: true, isLastOfDay: true }] : [];
    }
    return events.map((indexedEvent, index) => ({
      ...almanac,
      key: `${day} ${indexedEvent.event.key}`,
      indexedEvent,
      isFirstOfDay: index === 0,
      isLastOfDay: index === events.length - 1,
    }));
  });
}

/** True for the first row of each month but the first, whose month is the page's title. */
export function startsNewMonth(rows: ListRow[], index: number): boolean {
  const [row, previousRow] = [rows[index], rows[index - 1]];
  return row !== undefined && previousRow !== undefined && getMonth(row.day) !== getMonth(previousRow.day);
}
