import { addMonths, getMonthRange } from '../dates/calendarArithmetic';
import {
  areRangesOverlapping,
  clampDay,
  MONTHS_PER_YEAR,
  SUPPORTED_RANGE,
  type DayRange,
  type Month,
} from '../dates/day';

const EXTENSION_FACTOR = 3;

export type SearchPeriod = DayRange & {
  /** The parts of the period, each at most a year long, nearest to the current month first. */
  readRanges: DayRange[];
  /** The `yearCount` of the next longer period, or null when this one covers all supported days. */
  extendedYearCount: number | null;
};

function getOffsetRange(month: Month, firstOffset: number, lastOffset: number): DayRange {
  return {
    firstDay: getMonthRange(addMonths(month, firstOffset)).firstDay,
    lastDay: getMonthRange(addMonths(month, lastOffset)).lastDay,
  };
}

function clampToSupportedRange({ firstDay, lastDay }: DayRange): DayRange {
  return { firstDay: clampDay(firstDay, SUPPORTED_RANGE), lastDay: clampDay(lastDay, SUPPORTED_RANGE) };
}

/** Covers `currentMonth` and `yearCount` years on each side. A longer period keeps the ranges of a shorter one. */
export function getSearchPeriod(currentMonth: Month, yearCount: number): SearchPeriod {
  const ranges = [getMonthRange(currentMonth)];
  for (let yearIndex = 0; yearIndex < yearCount; yearIndex++) {
    const nearOffset = yearIndex * MONTHS_PER_YEAR + 1;
    const farOffset = (yearIndex + 1) * MONTHS_PER_YEAR;
    ranges.push(getOffsetRange(currentMonth, nearOffset, farOffset));
    ranges.push(getOffsetRange(currentMonth, -farOffset, -nearOffset));
  }
  const monthCount = yearCount * MONTHS_PER_YEAR;
  const { firstDay, lastDay } = clampToSupportedRange(getOffsetRange(currentMonth, -monthCount, monthCount));
  const canExtend = firstDay > SUPPORTED_RANGE.firstDay || lastDay < SUPPORTED_RANGE.lastDay;
  return {
    firstDay,
    lastDay,
    readRanges: ranges.filter((range) => areRangesOverlapping(range, SUPPORTED_RANGE)).map(clampToSupportedRange),
    extendedYearCount: canExtend ? yearCount * EXTENSION_FACTOR : null,
  };
}
