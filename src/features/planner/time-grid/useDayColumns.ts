import { listDays, type DayRange } from '@/domain/dates/day';
import { isRangeLoaded } from '@/domain/events/eventIndex';
import { buildDayColumn } from '@/domain/pages/timeGridPage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useAlmanacOptions } from '@/shared/state/useAlmanacOptions';

import { usePlannerLayout } from '../plannerLayout';
import { useMonthIndexes, useTodayInRange } from '../usePageData';
import { getGridMetrics, type GridVariant } from './gridMetrics';

/** Returns the props of a `TimeGrid` for `range`. */
export function useDayColumns(variant: GridVariant, range: DayRange) {
  const layout = usePlannerLayout();
  const { uses24HourClock } = useFormatter();
  const almanacOptions = useAlmanacOptions();
  const indexes = useMonthIndexes(range);
  const today = useTodayInRange(range);
  const metrics = getGridMetrics(variant, layout, uses24HourClock);
  const { minDurationMinutes, maxColumnCount } = metrics.blockLimits;
  const columns = listDays(range).map((day) =>
    buildDayColumn(day, indexes, almanacOptions, { minDurationMinutes, maxColumnCount }),
  );
  return { firstDay: range.firstDay, columns, today, isLoaded: isRangeLoaded(indexes, range), metrics };
}
