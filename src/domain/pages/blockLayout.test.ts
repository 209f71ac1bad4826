import { buildTimedEvent } from '@dev/testing/calendarEvents';

import type { Day } from '../dates/day';
import type { CalendarEvent } from '../events/calendarEvent';
import { createIndexedEvent } from '../events/eventIndex';
import { layoutBlocks } from './blockLayout';

const DAY: Day = '2027-05-10';

const layoutDay = (events: CalendarEvent[], day = DAY) =>
  layoutBlocks(day, events.map(createIndexedEvent), { minDurationMinutes: 30, maxColumnCount: 3 });

const buildMeeting = (start: string, end: string, day = DAY) =>
  buildTimedEvent('Meeting', `${day}T${start}`, `${day}T${end}`);

test('overlapping events stand side by side', () => {
  expect(layoutDay([buildMeeting('10:00', '11:00'), buildMeeting('10:30', '12:00')]).blocks).toMatchObject([
    { column: 0, columnCount: 2 },
    { column: 1, columnCount: 2 },
  ]);
});

test('consecutive events each take the full width', () => {
  const { blocks } = layoutDay([buildMeeting('10:00', '11:00'), buildMeeting('11:00', '12:00')]);
  expect(blocks.map(({ columnCount }) => columnCount)).toEqual([1, 1]);
});

test('short consecutive events whose drawn extents overlap stand side by side', () => {
  const { blocks } = layoutDay([buildMeeting('10:00', '10:05'), buildMeeting('10:05', '10:10')]);
  expect(blocks.map(({ column }) => column)).toEqual([0, 1]);
});

test('a block widens over the free columns to its right', () => {
  const { blocks } = layoutDay([
    buildMeeting('09:00', '13:00'),
    buildMeeting('09:00', '10:00'),
    buildMeeting('09:30', '10:30'),
    buildMeeting('11:00', '12:00'),
  ]);
  expect(blocks.at(-1)).toMatchObject({ column: 1, columnSpan: 2 });
});

test('a short event at the end of the day stays inside the grid', () => {
  expect(layoutDay([buildMeeting('23:55', '23:59')]).blocks).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
});

test('a daily 23:00–07:00 series has two segments on a day', () => {
  const { blocks } = layoutDay([
    buildTimedEvent('Night shift', '2027-05-09T23:00', '2027-05-10T07:00'),
    buildTimedEvent('Night shift', '2027-05-10T23:00', '2027-05-11T07:00'),
  ]);
  expect(blocks).toMatchObject([
    { startMinute: 0, endMinute: 420 },
    { startMinute: 1380, endMinute: 1440 },
  ]);
});

test.each<Day>(['2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07'])(
  'on %s, when some zones change their clocks, a block is at its wall-clock time',
  (day) => {
    expect(layoutDay([buildMeeting('09:00', '10:00', day)], day).blocks).toMatchObject([
      { startMinute: 540, endMinute: 600 },
    ]);
  },
);

test('the last column counts the events that have no column', () => {
  const { overflowBlocks } = layoutDay(Array.from({ length: 200 }, () => buildMeeting('10:00', '11:00')));
  expect(overflowBlocks).toMatchObject([{ column: 2, hiddenCount: 198 }]);
});
