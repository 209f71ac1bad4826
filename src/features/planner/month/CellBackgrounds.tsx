import { View } from 'react-native';

import { getMonthRange } from '@/domain/dates/calendarArithmetic';
import { countDaysBetween, DAYS_PER_WEEK, type Day, type Month } from '@/domain/dates/day';
import { MONTH_ROW_COUNT } from '@/domain/pages/monthPage';
import { useTheme } from '@/shared/theme/ThemeProvider';

import type { MonthMetrics } from './monthMetrics';

type Props = { month: Month; firstDay: Day; today: Day | null; metrics: MonthMetrics };

/** Shades the days outside `month`, and marks today. */
export function CellBackgrounds({ month, firstDay, today, metrics: { cellWidth, cellHeight, numberHeight } }: Props) {
  const { colors } = useTheme();
  const monthRange = getMonthRange(month);
  const leadingCount = countDaysBetween(firstDay, monthRange.firstDay);
  const endIndex = countDaysBetween(firstDay, monthRange.lastDay) + 1;
  const nextRowIndex = Math.ceil(endIndex / DAYS_PER_WEEK) * DAYS_PER_WEEK;

  const getBox = (cellIndex: number, columnCount: number, rowCount = 1) =>
    ({
      position: 'absolute',
      left: (cellIndex % DAYS_PER_WEEK) * cellWidth,
      top: Math.floor(cellIndex / DAYS_PER_WEEK) * cellHeight,
      width: columnCount * cellWidth,
      height: rowCount * cellHeight,
    }) as const;
  const outsideStyle = { backgroundColor: colors.outsideMonth };
  const badgeSize = numberHeight - 2;

  return (
    <>
      <View style={[getBox(0, leadingCount), outsideStyle]} />
      <View style={[getBox(endIndex, nextRowIndex - endIndex), outsideStyle]} />
      <View
        style={[getBox(nextRowIndex, DAYS_PER_WEEK, MONTH_ROW_COUNT - nextRowIndex / DAYS_PER_WEEK), outsideStyle]}
      />
      {today && (
        <View
          testID="today-marker"
          style={[getBox(countDaysBetween(firstDay, today), 1), { backgroundColor: colors.accentTint }]}
        >
          <View
            style={{
              width: badgeSize + 1,
              height: badgeSize,
              margin: 1.5,
              borderRadius: badgeSize,
              backgroundColor: colors.accent,
            }}
          />
        </View>
      )}
    </>
  );
}
