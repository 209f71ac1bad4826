import { StyleSheet, Text, View } from 'react-native';

import { MINUTES_PER_HOUR } from '@/domain/dates/instant';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { getFontFamily } from '@/shared/theme/typography';

import type { GridMetrics } from './gridMetrics';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour);

/** Fits "10 AM" and "午前10時" into the week's gutter. */
const NARROW_FONT_SIZES = { en: 10, ja: 7.8 };

export function HourLabels({ metrics: { variant, gutterWidth, gutterScale, minuteHeight } }: { metrics: GridMetrics }) {
  const { mutedText } = usePalette();
  const { formatHour, language, uses24HourClock } = useFormatter();
  const hourHeight = minuteHeight * MINUTES_PER_HOUR;
  const isWeek = variant === 'week';
  const fontSize = isWeek && !uses24HourClock ? NARROW_FONT_SIZES[language] : 11.5 * gutterScale;

  return (
    <View aria-hidden style={[styles.gutter, { left: -gutterWidth, width: gutterWidth }]}>
      {HOURS.map((hour) => {
        const label = isWeek && uses24HourClock ? String(hour) : formatHour(hour);
        return (
          <Text
            key={hour}
            numberOfLines={1}
            allowFontScaling={false}
            style={[
              styles.label,
              {
                top: hour * hourHeight - 10,
                right: isWeek ? 3 : 6,
                fontSize,
                color: mutedText,
                fontFamily: getFontFamily(label, 'regular'),
              },
            ]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  label: { position: 'absolute', lineHeight: 20, includeFontPadding: false },
});
