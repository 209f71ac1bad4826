import { getWeekRange } from '../dates/calendarArithmetic';
import { addDays, type Day, type WeekStart } from '../dates/day';
import type { PlannerView } from '../preferences';

type MonthDigits = '01' | '02' | '03' | '04' | '05' | '06' | '07' | '08' | '09' | '10' | '11' | '12';

export type RefillId = `${MonthDigits}-${'day' | 'week' | 'month'}`;

const THURSDAY_INDEX = { mon: 3, sun: 4 };

/** Returns the day whose month gives a page its title and art. For a week, that is its Thursday. */
export function getTitleDay(view: PlannerView, date: Day, weekStart: WeekStart): Day {
  return view === 'week' ? addDays(getWeekRange(date, weekStart).firstDay, THURSDAY_INDEX[weekStart]) : date;
}

export function getRefillId(view: PlannerView, date: Day, weekStart: WeekStart): RefillId {
  const monthDigits = getTitleDay(view, date, weekStart).slice(5, 7) as MonthDigits;
  return `${monthDigits}-${view === 'list' ? 'month' : view}`;
}
