import { getDayAlmanac, type AlmanacOptions, type DayAlmanac } from '../almanac/dayAlmanac';
import { DAYS_PER_WEEK, listDays, type DayRange } from '../dates/day';
import { getDayEvents, type IndexedEvent, type MonthIndexes } from '../events/eventIndex';
import { layoutLanes, type Bar } from './laneLayout';

export const MONTH_ROW_COUNT = 6;
export const MAX_TITLES_PER_CELL = 3;

export type MonthCell = DayAlmanac & {
  row: number;
  column: number;
  events: readonly IndexedEvent[];
  hiddenCount: number;
  /** The number of lanes above the cell's first bar, which a holiday's name may fill. */
  freeLaneCount: number;
};

export type MonthBar = Bar & { row: number };

export type MonthPage = { cells: MonthCell[]; bars: MonthBar[] };

export function buildMonthPage(
  gridRange: DayRange,
  indexes: MonthIndexes,
  almanacOptions: AlmanacOptions,
  laneCount: number,
): MonthPage {
  const days = listDays(gridRange);
  const page: MonthPage = { cells: [], bars: [] };

  for (let row = 0; row < MONTH_ROW_COUNT; row++) {
    const cells = days.slice(row * DAYS_PER_WEEK, (row + 1) * DAYS_PER_WEEK).map((day, column): MonthCell => ({
      ...getDayAlmanac(day, almanacOptions),
      row,
      column,
      events: getDayEvents(indexes, day),
      hiddenCount: 0,
      freeLaneCount: laneCount,
    }));
    const { bars, hiddenCounts } = layoutLanes(
      cells.map(({ day, events, holiday }) => ({ day, events, isFirstLaneReserved: holiday !== null })),
      { laneCount, maxBarsPerColumn: MAX_TITLES_PER_CELL },
    );
    for (const cell of cells) cell.hiddenCount = hiddenCounts[cell.column] ?? 0;
    for (const bar of bars) {
      for (const cell of cells.slice(bar.firstColumn, bar.firstColumn + bar.columnCount)) {
        cell.freeLaneCount = Math.min(cell.freeLaneCount, bar.lane);
      }
      page.bars.push({ ...bar, row });
    }
    page.cells.push(...cells);
  }
  return page;
}
