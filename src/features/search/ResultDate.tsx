import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDayAlmanac } from '@/domain/almanac/dayAlmanac';
import { getYear, type Day } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useDevice } from '@/shared/state/AppContext';
import { useAlmanacOptions } from '@/shared/state/useAlmanacOptions';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { radius, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

const WIDTH = 74;

export function ResultDate({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonthDay, formatShortWeekday } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const today = useDevice((state) => state.today);
  const { holiday } = getDayAlmanac(day, useAlmanacOptions());
  const isToday = day === today;
  const weekday = formatShortWeekday(day);
  const caption =
    getYear(day) === getYear(today) ? weekday : t('search.weekdayInYear', { weekday, year: getYear(day) });
  const textProps = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE, numberOfLines: 1 };

  return (
    <View
      style={[
        styles.tile,
        {
          width: WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE),
          backgroundColor: isToday ? colors.accent : colors.canvas,
        },
      ]}
    >
      <AppText
        {...textProps}
        variant="detail"
        weight="semibold"
        color={isToday ? 'onAccent' : getDayColorToken(day, holiday !== null)}
      >
        {formatMonthDay(day)}
      </AppText>
      <AppText {...textProps} variant="caption" color={isToday ? 'onAccent' : 'mutedText'}>
        {isToday ? t('search.today') : caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start', alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.control },
});
