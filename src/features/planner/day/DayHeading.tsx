import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayAlmanac } from '@/domain/almanac/dayAlmanac';
import { getLuckyDays } from '@/domain/almanac/luckyDays';
import { getLunarDate } from '@/domain/almanac/lunarDate';
import { getSolarTerm } from '@/domain/almanac/solarTerms';
import { getDayOfMonth } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePreferences } from '@/shared/state/AppContext';
import { getDayColorToken } from '@/shared/theme/dayColor';
import { spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

import { usePlannerLayout } from '../plannerLayout';
import { AlmanacChip } from './AlmanacChip';
import { StampButton } from './StampButton';

export function DayHeading({ almanac }: { almanac: DayAlmanac }) {
  const { day, holiday, rokuyo } = almanac;
  const { t } = useTranslation();
  const { isNarrow, fontScale } = usePlannerLayout();
  const { language, describeDay, formatHoliday, formatLongWeekday, formatShortWeekday, formatList } = useFormatter();
  const showsExtras = usePreferences((state) => state.showAlmanacExtras);

  const color = getDayColorToken(day, holiday !== null);
  const lunarDate = showsExtras ? getLunarDate(day) : null;
  const lunarText = lunarDate && t(lunarDate.isLeapMonth ? 'planner.leapLunarDate' : 'planner.lunarDate', lunarDate);
  const solarTerm = showsExtras ? getSolarTerm(day) : null;
  const luckyDays = showsExtras ? getLuckyDays(day) : [];
  const isWeekdayShort = language === 'en' && (isNarrow || fontScale > 1);

  return (
    <View style={styles.heading}>
      <View style={styles.dateRow}>
        <View
          accessible
          role="heading"
          testID={`day-heading-${day}`}
          aria-label={formatList([describeDay(almanac), lunarText])}
          style={styles.date}
        >
          <AppText variant="display" color={color} allowFontScaling={false}>
            {getDayOfMonth(day)}
          </AppText>
          <View style={styles.dateTexts}>
            <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {isWeekdayShort ? formatShortWeekday(day) : formatLongWeekday(day)}
            </AppText>
            {lunarText && (
              <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {lunarText}
              </AppText>
            )}
          </View>
        </View>
        {rokuyo && (
          <AlmanacChip
            name={t(`almanac.rokuyo.${rokuyo}.name`)}
            description={t(`almanac.rokuyo.${rokuyo}.description`)}
          />
        )}
        <StampButton day={day} />
      </View>
      {(holiday || solarTerm || luckyDays.length > 0) && (
        <View style={styles.extrasRow}>
          {holiday && (
            <AppText
              variant="detail"
              weight="semibold"
              color="sunday"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.holiday}
            >
              {formatHoliday(holiday)}
            </AppText>
          )}
          {solarTerm && (
            <AlmanacChip
              isQuiet
              name={t(`almanac.solarTerm.${solarTerm}.name`)}
              description={t(`almanac.solarTerm.${solarTerm}.description`)}
            />
          )}
          {luckyDays.map((luckyDay) => (
            <AlmanacChip
              key={luckyDay}
              isQuiet
              name={t(`almanac.luckyDay.${luckyDay}.name`)}
              description={t(`almanac.luckyDay.${luckyDay}.description`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  dateTexts: { flexShrink: 1 },
  extrasRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  holiday: { flexShrink: 1, paddingVertical: 2 },
});
