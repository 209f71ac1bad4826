import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutLanes } from '@/domain/pages/laneLayout';
import type { DayColumn } from '@/domain/pages/timeGridPage';
import { AppText } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePlanner } from '@/shared/state/AppContext';
import { useCalendarColors } from '@/shared/state/useCalendarColors';

import { getBarBox } from '../page/barStyle';
import { PageButton } from '../page/PageButton';
import { usePlannerLayout } from '../plannerLayout';
import type { GridMetrics } from '../time-grid/gridMetrics';
import { useEventNavigation } from '../useEventNavigation';

const LANE_HEIGHT = 22;
const LANE_GAP = 2;

/** The week's all-day events. */
export function WeekStrip({
  columns,
  metrics: { dayWidth, gutterWidth, fontScale },
}: {
  columns: DayColumn[];
  metrics: GridMetrics;
}) {
  const { t } = useTranslation();
  const { formatEventTitle, formatList, formatShortDate } = useFormatter();
  const { openEvent } = useEventNavigation();
  const { isCompact } = usePlannerLayout();
  const getCalendarColors = useCalendarColors();
  const openDate = usePlanner((state) => state.openDate);

  const maxLaneCount = isCompact ? 2 : 3;
  const { bars, hiddenCounts } = layoutLanes(
    columns.map(({ day, stripEvents }) => ({ day, events: stripEvents, isFirstLaneReserved: false })),
    { laneCount: maxLaneCount, maxBarsPerColumn: maxLaneCount },
  );
  if (bars.length === 0) return null;

  const laneHeight = LANE_HEIGHT * fontScale;
  const laneCount = hiddenCounts.some(Boolean) ? maxLaneCount + 1 : Math.max(...bars.map(({ lane }) => lane + 1));
  const getLaneBox = (lane: number) => ({ top: lane * laneHeight, height: laneHeight - LANE_GAP });
  const textSize = { fontSize: 10.5 * fontScale, lineHeight: laneHeight - LANE_GAP };

  return (
    <View style={{ height: laneCount * laneHeight + 1, marginLeft: gutterWidth }}>
      {bars.map((bar, index) => {
        const { event, title, firstDay } = bar.indexedEvent;
        const { fill, onFill } = getCalendarColors(event.calendarId);
        return (
          <PageButton
            key={index}
            testID={`event-${event.id}`}
            label={formatList([
              formatEventTitle(title),
              formatShortDate(firstDay),
              event.schedule.allDay && t('common.allDay'),
            ])}
            onPress={() => openEvent(event)}
            style={[styles.bar, getBarBox(bar, dayWidth), getLaneBox(bar.lane), { backgroundColor: fill }]}
          >
            <AppText weight="semibold" numberOfLines={1} allowFontScaling={false} style={[textSize, { color: onFill }]}>
              {formatEventTitle(title)}
            </AppText>
          </PageButton>
        );
      })}
      {columns.map(
        ({ day }, index) =>
          hiddenCounts[index] !== 0 && (
            <PageButton
              key={day}
              label={formatList([formatShortDate(day), t('planner.hiddenEvents', { eventCount: hiddenCounts[index] })])}
              onPress={() => openDate('day', day)}
              style={[styles.count, { left: index * dayWidth, width: dayWidth }, getLaneBox(maxLaneCount)]}
            >
              <AppText weight="semibold" color="mutedText" allowFontScaling={false} style={textSize}>
                {`+${hiddenCounts[index]}`}
              </AppText>
            </PageButton>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', paddingLeft: 2.5, overflow: 'hidden' },
  count: { position: 'absolute', alignItems: 'center' },
});
