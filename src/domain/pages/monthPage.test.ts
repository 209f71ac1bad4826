import * as fc from 'fast-check';

import { buildAllDayEvent } from '@dev/testing/calendarEvents';
import {
  createAgendaArbitrary,
  listOverlappingKeys,
  PROPERTY_OPTIONS,
  weekStartArbitrary,
} from '@dev/testing/dateArbitraries';

import { getMonthGridRange, listMonths } from '../dates/calendarArithmetic';
import { getMonth, type Day, type WeekStart } from '../dates/day';
import type { CalendarEvent } from '../events/calendarEvent';
import { buildMonthIndexes } from '../events/eventIndex';
import { buildMonthPage, MAX_TITLES_PER_CELL, type MonthBar, type MonthCell } from './monthPage';

function buildPage(day: Day, events: CalendarEvent[], weekStart: WeekStart, laneCount: number) {
  const range = getMonthGridRange(getMonth(day), weekStart);
  const indexes = buildMonthIndexes(events, listMonths(range));
  return buildMonthPage(range, indexes, { showHolidays: true, showRokuyo: true }, laneCount);
}

type CellContent = { cell: MonthCell; bars: MonthBar[]; expectedKeys: string[]; laneCount: number };

/** Asserts that `isValid` holds for every cell of random months, given the bars that cross the cell. */
function assertForEveryCell(isValid: (content: CellContent) => boolean) {
  fc.assert(
    fc.property(createAgendaArbitrary(10), weekStartArbitrary, fc.nat(5), ({ day, events }, weekStart, laneCount) => {
      const page = buildPage(day, events, weekStart, laneCount);
      const invalidCells = page.cells.filter((cell) => {
        const bars = page.bars.filter(
          ({ row, firstColumn, columnCount }) =>
            row === cell.row && firstColumn <= cell.column && cell.column < firstColumn + columnCount,
        );
        return !isValid({ cell, bars, expectedKeys: listOverlappingKeys(events, cell.day), laneCount });
      });
      expect(invalidCells.map((cell) => cell.day)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
}

test.each<[WeekStart, number[]]>([
  ['mon', [2]],
  ['sun', [1, 1]],
])('with week start %s, a weekend trip has bars of %j days', (weekStart, expectedCounts) => {
  const { bars } = buildPage('2027-04-01', [buildAllDayEvent('Trip', '2027-04-17', '2027-04-18')], weekStart, 3);
  expect(bars.map(({ columnCount }) => columnCount)).toEqual(expectedCounts);
});

test('the drawn events plus "+n" equal the events of the day', () => {
  assertForEveryCell(({ cell, bars, expectedKeys }) => bars.length + cell.hiddenCount === expectedKeys.length);
});

test('a bar crosses only days that its event overlaps', () => {
  assertForEveryCell(({ bars, expectedKeys }) =>
    bars.every((bar) => expectedKeys.includes(bar.indexedEvent.event.key)),
  );
});

test('no event is drawn twice in a cell', () => {
  assertForEveryCell(({ bars }) => new Set(bars.map((bar) => bar.indexedEvent)).size === bars.length);
});

test('bars never cover each other', () => {
  assertForEveryCell(({ bars }) => new Set(bars.map(({ lane }) => lane)).size === bars.length);
});

test('no bar covers the name of a holiday', () => {
  assertForEveryCell(({ cell, bars }) => cell.holiday === null || bars.every(({ lane }) => lane > 0));
});

test('every bar is in a lane that the cell has', () => {
  assertForEveryCell(({ bars, laneCount }) => bars.every(({ lane }) => lane < laneCount));
});

test('a cell draws as many titles as fit, up to three', () => {
  assertForEveryCell(({ cell, bars, expectedKeys, laneCount }) => {
    const usableLaneCount = Math.max(0, laneCount - (cell.holiday ? 1 : 0));
    return bars.length === Math.min(expectedKeys.length, usableLaneCount, MAX_TITLES_PER_CELL);
  });
});
