import { ScrollView, StyleSheet, View } from 'react-native';

import { getMonthGridRange } from '@/domain/dates/calendarArithmetic';
import { addDays, containsDay, DAYS_PER_WEEK, SUPPORTED_RANGE, type Day, type Month } from '@/domain/dates/day';
import { buildMonthPage, MONTH_ROW_COUNT } from '@/domain/pages/monthPage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePlanner, usePreferences } from '@/shared/state/AppContext';
import { useAlmanacOptions } from '@/shared/state/useAlmanacOptions';

import { CellTapArea } from '../page/CellTapArea';
import { GridLines } from '../page/GridLines';
import { usePlannerLayout } from '../plannerLayout';
import { useEventNavigation } from '../useEventNavigation';
import { useMonthIndexes, useTodayInRange } from '../usePageData';
import { BarLayer } from './BarLayer';
import { CellBackgrounds } from './CellBackgrounds';
import { DateLayer } from './DateLayer';
import { FooterLayer } from './FooterLayer';
import { HolidayLayer } from './HolidayLayer';
import { getMonthMetrics } from './monthMetrics';
import { RokuyoLayer } from './RokuyoLayer';
import { WeekdayRow } from './WeekdayRow';

/**
 * The grid is flat layers of positioned text, with no view for a row or a cell. That keeps a page near 200 native
 * views, which the slot reuses for the next month.
 */
export function MonthView({ month }: { month: Month }) {
  const layout = usePlannerLayout();
  const { language } = useFormatter();
  const { startNewEvent } = useEventNavigation();
  const almanacOptions = useAlmanacOptions();
  const weekStart = usePreferences((state) => state.weekStart);
  const openDate = usePlanner((state) => state.openDate);

  const gridRange = getMonthGridRange(month, weekStart);
  const indexes = useMonthIndexes(gridRange);
  const today = useTodayInRange(gridRange);
  const metrics = getMonthMetrics(layout, language, almanacOptions.showRokuyo);
  const { cells, bars } = buildMonthPage(gridRange, indexes, almanacOptions, metrics.laneCount);
  const gridHeight = metrics.cellHeight * MONTH_ROW_COUNT;

  const getCellDay = (column: number, row: number) => addDays(gridRange.firstDay, row * DAYS_PER_WEEK + column);

  function openDay(day: Day) {
    if (containsDay(SUPPORTED_RANGE, day)) openDate('day', day);
  }

  const grid = (
    <CellTapArea
      cellWidth={metrics.cellWidth}
      cellHeight={metrics.cellHeight}
      style={{ height: gridHeight }}
      onTap={(column, row) => openDay(getCellDay(column, row))}
      onLongPress={(column, row) => startNewEvent(getCellDay(column, row))}
    >
      <CellBackgrounds month={month} firstDay={gridRange.firstDay} today={today} metrics={metrics} />
      <GridLines width={layout.paperWidth} height={gridHeight} columnCount={DAYS_PER_WEEK} rowCount={MONTH_ROW_COUNT} />
      <DateLayer month={month} cells={cells} today={today} metrics={metrics} onOpenDay={openDay} />
      <View aria-hidden style={styles.overlay}>
        {almanacOptions.showRokuyo && <RokuyoLayer cells={cells} metrics={metrics} />}
        <HolidayLayer cells={cells} metrics={metrics} />
        <BarLayer bars={bars} metrics={metrics} />
        <FooterLayer cells={cells} bars={bars} metrics={metrics} />
      </View>
    </CellTapArea>
  );

  return (
    <>
      <WeekdayRow weekStart={weekStart} height={metrics.weekdayHeight} />
      {metrics.isScrollable ? <ScrollView>{grid}</ScrollView> : grid}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
