import { StyleSheet, Text, View } from 'react-native';

import { getWeekRange } from '@/domain/dates/calendarArithmetic';
import { listDays, SUPPORTED_RANGE, type WeekStart } from '@/domain/dates/day';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { getFontFamily, MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

/** Hidden from screen readers, because each date speaks its own weekday. */
export function WeekdayRow({ weekStart, height }: { weekStart: WeekStart; height: number }) {
  const palette = usePalette();
  const { formatShortWeekday } = useFormatter();
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {listDays(getWeekRange(SUPPORTED_RANGE.firstDay, weekStart)).map((day) => {
        const label = formatShortWeekday(day);
        const colorToken = getDayColorToken(day, false);
        const color = palette[colorToken === 'text' ? 'mutedText' : colorToken];
        return (
          <Text
            key={day}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.label, { color, fontFamily: getFontFamily(label, 'semibold') }]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, fontSize: 11.5, lineHeight: 16, textAlign: 'center', includeFontPadding: false },
});
