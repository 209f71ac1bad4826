import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_YEAR, MIN_YEAR } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/shared/theme/tokens';

const listYears = (firstYear: number, lastYear: number, step: number) =>
  Array.from(
    { length: Math.floor((Math.min(lastYear, MAX_YEAR) - firstYear) / step) + 1 },
    (_, index) => firstYear + index * step,
  );

/** Reaches any year in two taps: its decade, then the year. */
export function YearPicker({ selectedYear, onSelect }: { selectedYear: number; onSelect(year: number): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [decade, setDecade] = useState(selectedYear - (selectedYear % 10));

  const renderGrid = (
    years: number[],
    selected: number,
    formatYear: (year: number) => string,
    onPress: (year: number) => void,
  ) => (
    <View style={styles.grid}>
      {years.map((year) => (
        <SpringPressable
          key={year}
          aria-selected={year === selected}
          style={[styles.cell, year === selected && { backgroundColor: colors.accent }]}
          onPress={() => onPress(year)}
        >
          <AppText
            variant="detail"
            weight="semibold"
            color={year === selected ? 'onAccent' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {formatYear(year)}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );

  return (
    <View style={styles.picker}>
      {renderGrid(listYears(MIN_YEAR, MAX_YEAR, 10), decade, (year) => t('planner.jump.decade', { year }), setDecade)}
      <View style={[styles.divider, { backgroundColor: colors.line }]} />
      {renderGrid(listYears(decade, decade + 9, 1), selectedYear, String, onSelect)}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  // The minimum height is that of a whole decade, so the sheet keeps its size when 2100 is chosen.
  grid: { minHeight: 2 * MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  cell: {
    width: '20%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  divider: { height: 1, marginVertical: spacing.sm },
});
