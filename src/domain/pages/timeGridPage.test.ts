import * as fc from 'fast-check';

import { buildAllDayEvent, buildTimedEvent } from '@dev/testing/calendarEvents';
import { createAgendaArbitrary, listOverlappingKeys, PROPERTY_OPTIONS } from '@dev/testing/dateArbitraries';

import { getMonth, type Day } from '../dates/day';
import type { CalendarEvent } from '../events/calendarEvent';
import { buildMonthIndexes } from '../events/eventIndex';
import type { Placement } from './blockLayout';
import { buildDayColumn, getFirstEventMinute, type DayColumn } from './timeGridPage';

function buildColumn(day: Day, events: CalendarEvent[], limits = { minDurationMinutes: 30, maxColumnCount: 3 }) {
  return buildDayColumn(
    day,
    buildMonthIndexes(events, [getMonth(day)]),
    { showHolidays: true, showRokuyo: true },
    limits,
  );
}

function assertForEveryColumn(assertColumn: (column: DayColumn, expectedKeys: string[]) => void) {
  const limitsArbitrary = fc.record({
    minDurationMinutes: fc.integer({ min: 1, max: 60 }),
    maxColumnCount: fc.integer({ min: 1, max: 6 }),
  });
  fc.assert(
    fc.property(createAgendaArbitrary(1), limitsArbitrary, ({ day, events }, limits) =>
      assertColumn(buildColumn(day, events, limits), listOverlappingKeys(events, day)),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
}

/** Compares the horizontal edges as fractions of the width, by cross-multiplication. */
const startsLeftOfEnd = (first: Placement, second: Placement) =>
  first.column * second.columnCount < (second.column + second.columnSpan) * first.columnCount;

const areIntersecting = (first: Placement, second: Placement) =>
  first.startMinute < second.endMinute &&
  second.startMinute < first.endMinute &&
  startsLeftOfEnd(first, second) &&
  startsLeftOfEnd(second, first);

test('the strip holds all-day events and timed events of 24 hours or more', () => {
  const { stripEvents } = buildColumn('2027-05-10', [
    buildAllDayEvent('Birthday', '2027-05-10'),
    buildTimedEvent('On call', '2027-05-10T09:00', '2027-05-11T09:00'),
    buildTimedEvent('Night shift', '2027-05-10T23:00', '2027-05-11T07:00'),
  ]);
  expect(stripEvents.map(({ title }) => title)).toEqual(['Birthday', 'On call']);
});

test('a day without blocks opens at 08:00', () => {
  expect(getFirstEventMinute([buildColumn('2027-05-10', [])])).toBe(480);
});

test('a week opens at its earliest start, not at a block that continues from the night before', () => {
  const events = [buildTimedEvent('Night shift', '2027-05-10T23:00', '2027-05-11T07:00')];
  expect(getFirstEventMinute([buildColumn('2027-05-10', events), buildColumn('2027-05-11', events)])).toBe(1380);
});

test('blocks never cover each other', () => {
  assertForEveryColumn(({ blocks, overflowBlocks }) => {
    const placements = [...blocks, ...overflowBlocks];
    const coveredPlacements = placements.filter((first, index) =>
      placements.slice(index + 1).some((second) => areIntersecting(first, second)),
    );
    expect(coveredPlacements).toEqual([]);
  });
});

test('every block has an area inside the grid', () => {
  assertForEveryColumn(({ blocks, overflowBlocks }) => {
    const invalidPlacements = [...blocks, ...overflowBlocks].filter(
      ({ startMinute, endMinute, column, columnSpan, columnCount }) =>
        startMinute < 0 ||
        endMinute <= startMinute ||
        endMinute > 1440 ||
        columnSpan < 1 ||
        column + columnSpan > columnCount,
    );
    expect(invalidPlacements).toEqual([]);
  });
});

test('the strip, the blocks and "+n" add up to the events of the day', () => {
  assertForEveryColumn(({ stripEvents, blocks, overflowBlocks }, expectedKeys) => {
    const hiddenCount = overflowBlocks.reduce((sum, block) => sum + block.hiddenCount, 0);
    expect(stripEvents.length + blocks.length + hiddenCount).toBe(expectedKeys.length);
  });
});

test('each drawn event overlaps the day and is drawn once', () => {
  assertForEveryColumn(({ stripEvents, blocks }, expectedKeys) => {
    const drawnKeys = [...stripEvents, ...blocks.map((block) => block.indexedEvent)].map(({ event }) => event.key);
    expect(drawnKeys.sort()).toEqual(expectedKeys.filter((key) => drawnKeys.includes(key)));
  });
});
