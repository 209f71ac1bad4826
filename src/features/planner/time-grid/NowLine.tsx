import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useDevice } from '@/shared/state/AppContext';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { radius } from '@/shared/theme/tokens';

import type { GridMetrics } from './gridMetrics';

const ROW_HEIGHT = 22;
const DOT_SIZE = 7;

/** The day view labels the line with the time. The week view marks today's column with a dot. */
export function NowLine({ dayIndex, metrics }: { dayIndex: number; metrics: GridMetrics }) {
  const { sunday: color } = usePalette();
  const { formatMinuteOfDay } = useFormatter();
  const minuteOfDay = useDevice((state) => state.minuteOfDay);
  const { variant, dayWidth, gutterWidth, gutterScale, minuteHeight } = metrics;
  const box =
    variant === 'day'
      ? { left: 4 - gutterWidth, right: 0 }
      : { left: dayIndex * dayWidth - DOT_SIZE / 2, width: dayWidth + DOT_SIZE / 2 };

  return (
    <View aria-hidden testID="now-line" style={[styles.row, box, { top: minuteOfDay * minuteHeight - ROW_HEIGHT / 2 }]}>
      {variant === 'day' ? (
        <View style={[styles.badge, { minWidth: gutterWidth - 6, backgroundColor: color }]}>
          <AppText
            variant="caption"
            weight="bold"
            color="onAccent"
            allowFontScaling={false}
            style={{ fontSize: 11 * gutterScale }}
          >
            {formatMinuteOfDay(minuteOfDay)}
          </AppText>
        </View>
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <View style={[styles.line, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  badge: { alignItems: 'center', paddingHorizontal: 5, borderRadius: radius.pill },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  line: { flex: 1, height: 1.5 },
});
