import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Day } from '@/domain/dates/day';

import { EmptyBanner } from '../page/EmptyBanner';
import { usePlannerLayout } from '../plannerLayout';
import { TimeGrid } from '../time-grid/TimeGrid';
import { useDayColumns } from '../time-grid/useDayColumns';
import { useEventNavigation } from '../useEventNavigation';
import { useIsRangeEmpty } from '../usePageData';
import { DayHeading } from './DayHeading';
import { DayStrip } from './DayStrip';

/** The share of the page that the heading and the all-day events may take before they scroll. */
const MAX_HEADING_SHARE = 0.6;

export function DayView({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { contentHeight } = usePlannerLayout();
  const { startNewEvent } = useEventNavigation();
  const range = { firstDay: day, lastDay: day };
  const gridProps = useDayColumns('day', range);
  const isEmpty = useIsRangeEmpty(range);
  const [column] = gridProps.columns;
  if (!column) return null;

  return (
    <>
      <ScrollView
        key={day}
        alwaysBounceVertical={false}
        style={{ flexGrow: 0, flexShrink: 0, maxHeight: contentHeight * MAX_HEADING_SHARE }}
      >
        <DayHeading almanac={column} />
        <DayStrip day={day} events={column.stripEvents} gutterWidth={gridProps.metrics.gutterWidth} />
        {isEmpty && (
          <EmptyBanner illustration="empty-day" message={t('planner.emptyDay')} onAddEvent={() => startNewEvent(day)} />
        )}
      </ScrollView>
      <TimeGrid {...gridProps} />
    </>
  );
}
