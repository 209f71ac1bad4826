import { StyleSheet, Text } from 'react-native';

import { getDayOfMonth, getMonth, type Day, type Month } from '@/domain/dates/day';
import type { MonthCell } from '@/domain/pages/monthPage';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useStamps } from '@/shared/state/AppContext';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { fontFamilies } from '@/shared/theme/typography';

import type { MonthMetrics } from './monthMetrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** Two digits fit today's badge at this share of its height. */
const TODAY_FONT_SHARE = 0.6;

type Props = { month: Month; cells: MonthCell[]; today: Day | null; metrics: MonthMetrics; onOpenDay(day: Day): void };

/** Each text is a whole cell: it draws the day's number, and speaks everything that the other layers draw. */
export function DateLayer({ month, cells, today, metrics, onOpenDay }: Props) {
  const { colors } = useTheme();
  const { describeDay } = useFormatter();
  const stampsByDay = useStamps((state) => state.stampsByDay);
  const { cellWidth, cellHeight, numberHeight, numberFontSize } = metrics;
  const sizeStyle = {
    width: cellWidth,
    height: cellHeight,
    // The padding leaves only the box of today's badge for the number.
    paddingRight: cellWidth - numberHeight - 2,
    paddingTop: 0.5,
    paddingBottom: cellHeight - numberHeight - 1,
    fontSize: numberFontSize,
    lineHeight: numberHeight,
  };

  const todayStyle = { color: colors.onAccent, fontSize: Math.min(numberFontSize, numberHeight * TODAY_FONT_SHARE) };

  return cells.map((cell, index) => {
    const { day, holiday, events, column, row } = cell;
    const isInMonth = getMonth(day) === month;
    const dayColor = getDayColorToken(day, holiday !== null);
    const color = colors[!isInMonth && dayColor === 'text' ? 'mutedText' : dayColor];
    return (
      <Text
        key={index}
        testID={`date-cell-${day}`}
        // On Android, a text without `onPress` is not focusable by default.
        accessible
        role="button"
        aria-label={describeDay(
          cell,
          stampsByDay[day],
          events.map(({ title }) => title),
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onOpenDay(day)}
        allowFontScaling={false}
        style={[
          isInMonth ? styles.date : styles.outsideDate,
          sizeStyle,
          { left: column * cellWidth, top: row * cellHeight, color },
          day === today && todayStyle,
        ]}
      >
        {getDayOfMonth(day)}
      </Text>
    );
  });
}

const baseStyle = { position: 'absolute', textAlign: 'center', includeFontPadding: false } as const;

const styles = StyleSheet.create({
  date: { ...baseStyle, fontFamily: fontFamilies.latin.semibold },
  outsideDate: { ...baseStyle, fontFamily: fontFamilies.latin.regular },
});
