import { getMonthRange, listMonths } from '../dates/calendarArithmetic';
import {
  areRangesOverlapping,
  clampDay,
  getDayOfMonth,
  getMonth,
  listDays,
  type Day,
  type DayRange,
  type Month,
} from '../dates/day';
import { createInstant } from '../dates/instant';
import { getScheduleRange, type CalendarEvent } from './calendarEvent';

/** An event with the values that every page needs, computed once. */
export type IndexedEvent = DayRange & {
  event: CalendarEvent;
  /** On one line and at most `MAX_DISPLAY_TITLE_LENGTH` characters. Empty when the event has no title. */
  title: string;
  sortTime: number;
};

/** The events that overlap each day of one month, in display order. Index 0 is the 1st. */
export type MonthIndex = readonly (readonly IndexedEvent[])[];

export type MonthIndexes = Partial<Record<Month, MonthIndex>>;

const MAX_DISPLAY_TITLE_LENGTH = 200;
const NO_EVENTS: readonly IndexedEvent[] = [];

function getDisplayTitle(title: string): string {
  const singleLineTitle = title.replace(/[\r\n\t]+/g, ' ').trim();
  if (singleLineTitle.length <= MAX_DISPLAY_TITLE_LENGTH) return singleLineTitle;
  // Spreading splits by code point, so the cut never lands inside a surrogate pair.
  return [...singleLineTitle].slice(0, MAX_DISPLAY_TITLE_LENGTH).join('');
}

export function createIndexedEvent(event: CalendarEvent): IndexedEvent {
  const { schedule } = event;
  const { firstDay, lastDay } = getScheduleRange(schedule);
  const sortTime = schedule.allDay ? createInstant(schedule.startDate) : schedule.startDate;
  return { event, firstDay, lastDay, sortTime, title: getDisplayTitle(event.title) };
}

const compareText = (first: string, second: string) => (first < second ? -1 : Number(first > second));

/** By start; at the same start all-day events first, then the longer event. The key makes the order total. */
export function compareIndexedEvents(first: IndexedEvent, second: IndexedEvent): number {
  return (
    first.sortTime - second.sortTime ||
    Number(second.event.schedule.allDay) - Number(first.event.schedule.allDay) ||
    compareText(second.lastDay, first.lastDay) ||
    compareText(first.event.key, second.event.key)
  );
}

function buildMonthIndex(sortedEvents: IndexedEvent[], month: Month): MonthIndex {
  const monthRange = getMonthRange(month);
  const days = Array.from({ length: getDayOfMonth(monthRange.lastDay) }, (): IndexedEvent[] => []);
  for (const indexedEvent of sortedEvents) {
    if (!areRangesOverlapping(indexedEvent, monthRange)) continue;
    const firstIndex = getDayOfMonth(clampDay(indexedEvent.firstDay, monthRange)) - 1;
    const lastIndex = getDayOfMonth(clampDay(indexedEvent.lastDay, monthRange)) - 1;
    for (let index = firstIndex; index <= lastIndex; index++) days[index]?.push(indexedEvent);
  }
  return days;
}

export function buildMonthIndexes(events: CalendarEvent[], months: Month[]): MonthIndexes {
  const sortedEvents = events.map(createIndexedEvent).sort(compareIndexedEvents);
  return Object.fromEntries(months.map((month) => [month, buildMonthIndex(sortedEvents, month)]));
}

export function getDayEvents(indexes: MonthIndexes, day: Day): readonly IndexedEvent[] {
  return indexes[getMonth(day)]?.[getDayOfMonth(day) - 1] ?? NO_EVENTS;
}

export function isRangeLoaded(indexes: MonthIndexes, range: DayRange): boolean {
  return listMonths(range).every((month) => month in indexes);
}

/** True only when `range` is loaded and has no event. */
export function isRangeEmpty(indexes: MonthIndexes, range: DayRange): boolean {
  return isRangeLoaded(indexes, range) && listDays(range).every((day) => getDayEvents(indexes, day).length === 0);
}
