import { buildAllDayEvent } from '@dev/testing/calendarEvents';

import { listDays, type Day } from '../dates/day';
import type { CalendarEvent } from '../events/calendarEvent';
import { buildMonthIndexes, getDayEvents } from '../events/eventIndex';
import { layoutLanes } from './laneLayout';

function layoutWeek(
  events: CalendarEvent[],
  { laneCount = 3, reservedDay }: { laneCount?: number; reservedDay?: Day } = {},
) {
  const indexes = buildMonthIndexes(events, ['2027-04']);
  const columns = listDays({ firstDay: '2027-04-12', lastDay: '2027-04-18' }).map((day) => ({
    day,
    events: getDayEvents(indexes, day),
    isFirstLaneReserved: day === reservedDay,
  }));
  return layoutLanes(columns, { laneCount, maxBarsPerColumn: 3 });
}

test('a multi-day event is one bar', () => {
  expect(layoutWeek([buildAllDayEvent('Trip', '2027-04-13', '2027-04-15')]).bars).toMatchObject([
    { lane: 0, firstColumn: 1, columnCount: 3, continuesBefore: false, continuesAfter: false },
  ]);
});

test('a bar that is cut at the ends of the row continues past them', () => {
  expect(layoutWeek([buildAllDayEvent('Leave', '2027-04-01', '2027-04-30')]).bars).toMatchObject([
    { firstColumn: 0, columnCount: 7, continuesBefore: true, continuesAfter: true },
  ]);
});

test('a multi-day event takes its lane before a single-day event', () => {
  const { bars } = layoutWeek([
    buildAllDayEvent('Errand', '2027-04-13'),
    buildAllDayEvent('Trip', '2027-04-13', '2027-04-14'),
  ]);
  expect(bars).toMatchObject([
    { indexedEvent: { title: 'Trip' }, lane: 0 },
    { indexedEvent: { title: 'Errand' }, lane: 1 },
  ]);
});

test('a bar passes below a reserved lane in one piece', () => {
  const { bars } = layoutWeek([buildAllDayEvent('Trip', '2027-04-13', '2027-04-15')], { reservedDay: '2027-04-14' });
  expect(bars).toMatchObject([{ lane: 1, columnCount: 3 }]);
});

test('an event with no lane free on all of its days is drawn in pieces', () => {
  const { bars } = layoutWeek([buildAllDayEvent('Trip', '2027-04-13', '2027-04-15')], {
    laneCount: 1,
    reservedDay: '2027-04-14',
  });
  expect(bars.map(({ firstColumn }) => firstColumn)).toEqual([1, 3]);
});

test('200 events on one day leave 197 hidden on that day alone', () => {
  const events = Array.from({ length: 200 }, (_, index) => buildAllDayEvent(`${index}`, '2027-04-14'));
  expect(layoutWeek(events).hiddenCounts).toEqual([0, 0, 197, 0, 0, 0, 0]);
});
