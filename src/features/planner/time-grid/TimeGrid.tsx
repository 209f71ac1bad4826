import { ScrollView, StyleSheet, View } from 'react-native';

import { addDays, countDaysBetween, type Day } from '@/domain/dates/day';
import { MINUTES_PER_DAY } from '@/domain/dates/instant';
import type { DayColumn } from '@/domain/pages/timeGridPage';
import { useCalendarColors } from '@/shared/state/useCalendarColors';
import { usePalette } from '@/shared/theme/ThemeProvider';

import { CellTapArea } from '../page/CellTapArea';
import { GridLines } from '../page/GridLines';
import { useEventNavigation } from '../useEventNavigation';
import { EventBlock } from './EventBlock';
import type { GridMetrics } from './gridMetrics';
import { HourLabels } from './HourLabels';
import { NowLine } from './NowLine';
import { OverflowBlock } from './OverflowBlock';
import { useInitialScroll } from './useInitialScroll';

const SLOT_MINUTES = 30;
const VERTICAL_PADDING = 12;

type Props = { firstDay: Day; columns: DayColumn[]; today: Day | null; isLoaded: boolean; metrics: GridMetrics };

/** The scrolling 00:00–24:00 grid of the day and week views. */
export function TimeGrid({ firstDay, columns, today, isLoaded, metrics }: Props) {
  const { line } = usePalette();
  const getCalendarColors = useCalendarColors();
  const { openEvent, startNewEvent } = useEventNavigation();
  const scrollViewRef = useInitialScroll({
    columns,
    showsToday: today !== null,
    isLoaded,
    minuteHeight: metrics.minuteHeight,
  });
  const { dayCount, dayWidth, gridWidth, gutterWidth, minuteHeight } = metrics;
  const height = MINUTES_PER_DAY * minuteHeight;

  function startEventInSlot(dayIndex: number, slotIndex: number) {
    startNewEvent(addDays(firstDay, dayIndex), slotIndex * SLOT_MINUTES);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={`time-grid-${firstDay}`}
      showsVerticalScrollIndicator={false}
      style={[styles.scrollView, { borderTopColor: line }]}
      contentContainerStyle={styles.content}
    >
      <View style={{ height, marginLeft: gutterWidth }}>
        <HourLabels metrics={metrics} />
        <GridLines width={gridWidth} height={height} columnCount={dayCount} rowCount={24} />
        <View style={[styles.lastLine, { backgroundColor: line }]} />
        <CellTapArea
          cellWidth={dayWidth}
          cellHeight={SLOT_MINUTES * minuteHeight}
          style={{ width: dayWidth * dayCount, height }}
          onTap={startEventInSlot}
          onLongPress={startEventInSlot}
        />
        {columns.flatMap(({ day, blocks }, dayIndex) =>
          blocks.map((block, index) => (
            <EventBlock
              key={`${dayIndex} ${index}`}
              day={day}
              block={block}
              dayIndex={dayIndex}
              metrics={metrics}
              colors={getCalendarColors(block.indexedEvent.event.calendarId)}
              onPress={openEvent}
            />
          )),
        )}
        {columns.flatMap(({ day, overflowBlocks }, dayIndex) =>
          overflowBlocks.map((block, index) => (
            <OverflowBlock key={`${dayIndex} ${index}`} day={day} block={block} dayIndex={dayIndex} metrics={metrics} />
          )),
        )}
        {today && <NowLine dayIndex={countDaysBetween(firstDay, today)} metrics={metrics} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, borderTopWidth: 1 },
  content: { paddingVertical: VERTICAL_PADDING },
  lastLine: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
});
