import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { addMonths, getMonthRange, listMonths } from '@/domain/dates/calendarArithmetic';
import { containsDay, getMonth, type Day, type DayRange } from '@/domain/dates/day';
import { isRangeEmpty, type MonthIndexes } from '@/domain/events/eventIndex';
import { useDevice, useEvents, useStores } from '@/shared/state/AppContext';

// A month page reaches into both neighbouring months. With three months on each side, the page that a turn brings
// next to the visible one already has all of its events, so it renders once.
const CACHED_MONTHS_PER_SIDE = 3;

/** Returns the cached months that overlap `range`. A change to any other month does not re-render the caller. */
export function useMonthIndexes(range: DayRange): MonthIndexes {
  const months = listMonths(range);
  return useEvents(
    useShallow(({ indexes }) =>
      Object.fromEntries(months.filter((month) => month in indexes).map((month) => [month, indexes[month]])),
    ),
  );
}

/** Returns today if `range` contains it, so that midnight re-renders only the pages that it changes. */
export function useTodayInRange(range: DayRange): Day | null {
  return useDevice(({ today }) => (containsDay(range, today) ? today : null));
}

/** Loads `visibleRange`, then the months around `centerRange`. Does nothing while `visibleRange` is null. */
export function useEventLoading(visibleRange: DayRange | null, centerRange: DayRange) {
  const { events } = useStores();
  const firstMonth = addMonths(getMonth(centerRange.firstDay), -CACHED_MONTHS_PER_SIDE);
  const lastMonth = addMonths(getMonth(centerRange.lastDay), CACHED_MONTHS_PER_SIDE);

  useEffect(() => {
    if (!visibleRange) return;
    const cachedRange = { firstDay: getMonthRange(firstMonth).firstDay, lastDay: getMonthRange(lastMonth).lastDay };
    events.getState().setRanges({ visibleRange, cachedRange });
  }, [events, visibleRange, firstMonth, lastMonth]);
}

/** True only when `range` was read completely and has no event. */
export function useIsRangeEmpty(range: DayRange): boolean {
  const months = listMonths(range);
  return useEvents(
    ({ indexes, failedMonths }) =>
      !months.some((month) => failedMonths.includes(month)) && isRangeEmpty(indexes, range),
  );
}
