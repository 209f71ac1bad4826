import { addMonths, getMonthGridRange, getMonthRange, getWeekRange } from '../dates/calendarArithmetic';
import {
  addDays,
  clampDay,
  countDaysBetween,
  createDay,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonth,
  getMonthNumber,
  getYear,
  SUPPORTED_RANGE,
  type Day,
  type DayRange,
  type Month,
  type WeekStart,
} from '../dates/day';
import type { PlannerView } from '../preferences';

/** The views that turn pages. The list scrolls instead. */
export type PagedView = Exclude<PlannerView, 'list'>;

/** Returns the days that belong to the page of `date`. */
export function getPageRange(view: PagedView, date: Day, weekStart: WeekStart): DayRange {
  if (view === 'day') return { firstDay: date, lastDay: date };
  return view === 'week' ? getWeekRange(date, weekStart) : getMonthRange(getMonth(date));
}

/** Returns the days that the page of `date` draws, which for a month include parts of its neighbours. */
export function getDrawnRange(view: PagedView, date: Day, weekStart: WeekStart): DayRange {
  return view === 'month' ? getMonthGridRange(getMonth(date), weekStart) : getPageRange(view, date, weekStart);
}

/** Returns the first day of the page that is `pageCount` pages after the page of `date`. */
export function getPageStart(view: PagedView, date: Day, pageCount: number, weekStart: WeekStart): Day {
  if (view === 'month') return `${addMonths(getMonth(date), pageCount)}-01`;
  return addDays(getPageRange(view, date, weekStart).firstDay, view === 'week' ? pageCount * DAYS_PER_WEEK : pageCount);
}

/** Negative when the page of `toDate` precedes the page of `fromDate`. */
export function countPagesBetween(view: PagedView, fromDate: Day, toDate: Day, weekStart: WeekStart): number {
  if (view === 'month')
    return (getYear(toDate) - getYear(fromDate)) * 12 + getMonthNumber(toDate) - getMonthNumber(fromDate);
  const dayCount = countDaysBetween(
    getPageStart(view, fromDate, 0, weekStart),
    getPageStart(view, toDate, 0, weekStart),
  );
  return view === 'week' ? dayCount / DAYS_PER_WEEK : dayCount;
}

/** Returns today in the current month, and `dayOfMonth`, clamped, in any other. */
export function getAnchorInMonth(month: Month, dayOfMonth: number, today: Day): Day {
  if (month === getMonth(today)) return today;
  const monthLength = getDayOfMonth(getMonthRange(month).lastDay);
  return createDay(getYear(month), getMonthNumber(month), Math.min(dayOfMonth, monthLength));
}

type Turn = { view: PagedView; anchorDate: Day; pageCount: number; preferredDayOfMonth: number; today: Day };

export function getAnchorAfterTurn({ view, anchorDate, pageCount, preferredDayOfMonth, today }: Turn): Day {
  const date =
    view === 'month'
      ? getAnchorInMonth(addMonths(getMonth(anchorDate), pageCount), preferredDayOfMonth, today)
      : addDays(anchorDate, view === 'week' ? pageCount * DAYS_PER_WEEK : pageCount);
  return clampDay(date, SUPPORTED_RANGE);
}
