import type { Day } from '../dates/day';
import { getLocalDay, getMinuteOfDay, MINUTES_PER_DAY } from '../dates/instant';
import type { TimedSchedule } from '../events/calendarEvent';
import type { IndexedEvent } from '../events/eventIndex';

/** Wall-clock minutes from 0 to 1440, as drawn: at least `minDurationMinutes` long. */
export type Extent = { startMinute: number; endMinute: number };

export type Placement = Extent & { column: number; columnSpan: number; columnCount: number };

export type EventBlock = Placement & { indexedEvent: IndexedEvent; schedule: TimedSchedule };

/** Stands for the events that have no column left. */
export type OverflowBlock = Placement & { hiddenCount: number };

export type BlockLayout = { blocks: EventBlock[]; overflowBlocks: OverflowBlock[] };

export type BlockLimits = { minDurationMinutes: number; maxColumnCount: number };

function getDrawnExtent({ startDate, endDate }: TimedSchedule, day: Day, minDurationMinutes: number): Extent {
  const actualStart = getLocalDay(startDate) === day ? getMinuteOfDay(startDate) : 0;
  const actualEnd = getLocalDay(endDate) === day ? getMinuteOfDay(endDate) : MINUTES_PER_DAY;
  const startMinute = Math.min(actualStart, MINUTES_PER_DAY - minDurationMinutes);
  return { startMinute, endMinute: Math.max(actualEnd, startMinute + minDurationMinutes) };
}

/** Splits `sortedBlocks` wherever no block is in progress. */
function groupOverlappingBlocks(sortedBlocks: EventBlock[]): (Extent & { blocks: EventBlock[] })[] {
  const groups: (Extent & { blocks: EventBlock[] })[] = [];
  for (const block of sortedBlocks) {
    const group = groups.at(-1);
    if (group && block.startMinute < group.endMinute) {
      group.blocks.push(block);
      group.endMinute = Math.max(group.endMinute, block.endMinute);
    } else {
      groups.push({ startMinute: block.startMinute, endMinute: block.endMinute, blocks: [block] });
    }
  }
  return groups;
}

/** Puts each block in the leftmost free column. Returns the number of columns used. */
function assignColumns(sortedBlocks: EventBlock[]): number {
  const columnEndMinutes: number[] = [];
  for (const block of sortedBlocks) {
    const freeColumn = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    block.column = freeColumn === -1 ? columnEndMinutes.length : freeColumn;
    columnEndMinutes[block.column] = block.endMinute;
  }
  return columnEndMinutes.length;
}

/** Widens `block` over the columns to its right that are free for its whole extent. */
function getColumnSpan(block: Placement, placements: Placement[], columnCount: number): number {
  const blockingColumns = placements
    .filter(
      (other) =>
        other.column > block.column && other.startMinute < block.endMinute && block.startMinute < other.endMinute,
    )
    .map(({ column }) => column);
  return Math.min(columnCount, ...blockingColumns) - block.column;
}

/** Lays out the timed events of one day side by side. Columns follow the drawn extents, so blocks never overlap. */
export function layoutBlocks(
  day: Day,
  events: readonly IndexedEvent[],
  { minDurationMinutes, maxColumnCount }: BlockLimits,
): BlockLayout {
  const sortedBlocks = events
    .flatMap((indexedEvent): EventBlock[] => {
      const { schedule } = indexedEvent.event;
      if (schedule.allDay) return [];
      const extent = getDrawnExtent(schedule, day, minDurationMinutes);
      return [{ indexedEvent, schedule, ...extent, column: 0, columnSpan: 1, columnCount: 1 }];
    })
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);

  const layout: BlockLayout = { blocks: [], overflowBlocks: [] };
  for (const { blocks } of groupOverlappingBlocks(sortedBlocks)) {
    const requiredColumnCount = assignColumns(blocks);
    const columnCount = Math.min(requiredColumnCount, maxColumnCount);
    const eventColumnCount = requiredColumnCount > maxColumnCount ? maxColumnCount - 1 : columnCount;
    const drawnBlocks = blocks.filter(({ column }) => column < eventColumnCount);
    const overflowBlocks = groupOverlappingBlocks(blocks.filter(({ column }) => column >= eventColumnCount)).map(
      ({ blocks: hiddenBlocks, ...extent }): OverflowBlock => ({
        ...extent,
        column: eventColumnCount,
        columnSpan: 1,
        columnCount,
        hiddenCount: hiddenBlocks.length,
      }),
    );
    const placements = [...drawnBlocks, ...overflowBlocks];
    for (const block of drawnBlocks) {
      layout.blocks.push({ ...block, columnCount, columnSpan: getColumnSpan(block, placements, columnCount) });
    }
    layout.overflowBlocks.push(...overflowBlocks);
  }
  return layout;
}
