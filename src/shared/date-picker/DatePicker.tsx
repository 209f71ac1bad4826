import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayAlmanac } from '@/domain/almanac/dayAlmanac';
import { getMonthGridRange } from '@/domain/dates/calendarArithmetic';
import { DAYS_PER_WEEK, getMonth, listDays, type Day } from '@/domain/dates/day';
import { MONTH_ROW_COUNT } from '@/domain/pages/monthPage';

import { AppText } from '../components/AppText';
import { useFormatter } from '../i18n/LocaleProvider';
import { usePreferences } from '../state/AppContext';
import { useAlmanacOptions } from '../state/useAlmanacOptions';
import { getDayColorToken } from '../theme/dayColor';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { MAX_COMPACT_FONT_SCALE, textVariants } from '../theme/typography';
import { DateCell } from './DateCell';
import { MonthStepper } from './MonthStepper';

/** The width at which every date is a full-size target. */
export const MIN_DATE_PICKER_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;

type Props = {
  /** The picker opens on its month. */
  initialDay: Day;
  selectedDays: Day[];
  /** Tinted as a point of reference, such as today. */
  markedDay: Day;
  onPressDay(day: Day): void;
};

/** A month of tappable dates with their rokuyo, above the names of the month's holidays. */
export function DatePicker({ initialDay, selectedDays, markedDay, onPressDay }: Props) {
  const { formatHoliday, formatMonthDay, formatShortWeekday } = useFormatter();
  const weekStart = usePreferences((state) => state.weekStart);
  const almanacOptions = useAlmanacOptions();
  const [month, setMonth] = useState(getMonth(initialDay));
  const almanacs = listDays(getMonthGridRange(month, weekStart)).map((day) => getDayAlmanac(day, almanacOptions));
  const getWeek = (row: number) => almanacs.slice(row * DAYS_PER_WEEK, (row + 1) * DAYS_PER_WEEK);

  return (
    <View testID="date-picker">
      <MonthStepper month={month} onChange={setMonth} />
      <View aria-hidden style={styles.week}>
        {getWeek(0).map(({ day }) => {
          const color = getDayColorToken(day, false);
          return (
            <AppText
              key={day}
              variant="caption"
              weight="semibold"
              color={color === 'text' ? 'mutedText' : color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.weekday}
            >
              {formatShortWeekday(day)}
            </AppText>
          );
        })}
      </View>
      {Array.from({ length: MONTH_ROW_COUNT }, (_, row) => (
        <View key={row} style={styles.week}>
          {getWeek(row).map((almanac) => (
            <DateCell
              key={almanac.day}
              almanac={almanac}
              isSelected={selectedDays.includes(almanac.day)}
              isMarked={almanac.day === markedDay}
              isInMonth={getMonth(almanac.day) === month}
              onPress={() => onPressDay(almanac.day)}
            />
          ))}
        </View>
      ))}
      <View style={styles.holidays}>
        {almanacs.map(
          ({ day, holiday }) =>
            holiday &&
            getMonth(day) === month && (
              <AppText key={day} variant="caption" color="sunday" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {`${formatMonthDay(day)} ${formatHoliday(holiday)}`}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: spacing.xs },
  holidays: {
    // Room for two lines keeps the month buttons of a bottom sheet in position from month to month.
    minHeight: 2 * textVariants.caption.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
