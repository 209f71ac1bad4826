import type { Month } from '../dates/day';
import { areSchedulesEqual, type CalendarEvent } from './calendarEvent';
import type { MonthIndex, MonthIndexes } from './eventIndex';

function areEventsEqual(first: CalendarEvent, second: CalendarEvent | undefined): boolean {
  return (
    first.key === second?.key &&
    first.calendarId === second.calendarId &&
    first.title === second.title &&
    first.location === second.location &&
    first.notes === second.notes &&
    areSchedulesEqual(first.schedule, second.schedule) &&
    JSON.stringify(first.recurrence) === JSON.stringify(second.recurrence)
  );
}

function areMonthIndexesEqual(first: MonthIndex, second: MonthIndex): boolean {
  return first.every(
    (events, dayIndex) =>
      events.length === second[dayIndex]?.length &&
      events.every(({ event }, index) => areEventsEqual(event, second[dayIndex]?.[index]?.event)),
  );
}

/** A month whose events have not changed keeps its object, so a reload does not re-render its pages. */
export function mergeMonthIndexes(current: MonthIndexes, loaded: MonthIndexes): MonthIndexes {
  const changedEntries = Object.entries(loaded).filter(([month, loadedIndex]) => {
    const currentIndex = current[month as Month];
    return !currentIndex || !loadedIndex || !areMonthIndexesEqual(currentIndex, loadedIndex);
  });
  return { ...current, ...Object.fromEntries(changedEntries) };
}
