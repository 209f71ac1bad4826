import type { Day } from '../dates/day';
import type { IndexedEvent } from '../events/eventIndex';

export type LaneColumn = {
  day: Day;
  /** In display order. */
  events: readonly IndexedEvent[];
  /** Keeps the first lane free, for a holiday's name. */
  isFirstLaneReserved: boolean;
};

export type LaneLimits = { laneCount: number; maxBarsPerColumn: number };

export type Bar = {
  indexedEvent: IndexedEvent;
  lane: number;
  firstColumn: number;
  columnCount: number;
  continuesBefore: boolean;
  continuesAfter: boolean;
};

export type LaneLayout = {
  bars: Bar[];
  /** For each column, the number of its events that have no bar in it. */
  hiddenCounts: number[];
};

type ColumnState = LaneColumn & { isLaneTaken: boolean[]; barCount: number };

/**
 * Lays out one row of consecutive days. Multi-day events take their lanes first. One that has no lane free on all of
 * its days is drawn in pieces, on the days that have room.
 */
export function layoutLanes(laneColumns: LaneColumn[], { laneCount, maxBarsPerColumn }: LaneLimits): LaneLayout {
  const bars: Bar[] = [];
  const columns = laneColumns.map((column): ColumnState => ({
    ...column,
    isLaneTaken: [column.isFirstLaneReserved],
    barCount: 0,
  }));

  function getFreeRun(firstColumn: number, lane: number, lastDay: Day): ColumnState[] {
    const run: ColumnState[] = [];
    for (const column of columns.slice(firstColumn)) {
      if (column.day > lastDay || column.isLaneTaken[lane] || column.barCount >= maxBarsPerColumn) break;
      run.push(column);
    }
    return run;
  }

  /** Draws the longest bar that fits from `firstColumn`, in the topmost such lane. Returns its column count. */
  function addBar(indexedEvent: IndexedEvent, firstColumn: number): number {
    let best = { lane: 0, run: [] as ColumnState[] };
    for (let lane = 0; lane < laneCount; lane++) {
      const run = getFreeRun(firstColumn, lane, indexedEvent.lastDay);
      if (run.length > best.run.length) best = { lane, run };
    }
    const { lane, run } = best;
    if (run.length === 0) return 0;
    for (const column of run) {
      column.isLaneTaken[lane] = true;
      column.barCount++;
    }
    bars.push({
      indexedEvent,
      lane,
      firstColumn,
      columnCount: run.length,
      continuesBefore: run[0]?.day !== indexedEvent.firstDay,
      continuesAfter: run.at(-1)?.day !== indexedEvent.lastDay,
    });
    return run.length;
  }

  function addMultiDayBars(indexedEvent: IndexedEvent, firstColumn: number) {
    const endColumn = columns.filter(({ day }) => day <= indexedEvent.lastDay).length;
    for (let column = firstColumn; column < endColumn;) column += addBar(indexedEvent, column) || 1;
  }

  columns.forEach(({ day, events }, columnIndex) => {
    for (const indexedEvent of events) {
      const startsHere = columnIndex === 0 || indexedEvent.firstDay === day;
      if (startsHere && indexedEvent.firstDay !== indexedEvent.lastDay) addMultiDayBars(indexedEvent, columnIndex);
    }
  });
  columns.forEach(({ events }, columnIndex) => {
    for (const indexedEvent of events) {
      if (indexedEvent.firstDay === indexedEvent.lastDay && addBar(indexedEvent, columnIndex) === 0) break;
    }
  });

  return { bars, hiddenCounts: columns.map(({ events, barCount }) => events.length - barCount) };
}
