import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getMonth, type DayRange } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

type Props = { period: DayRange; isLoading: boolean; onExtend?(): void };

/** States the months that the search covers. */
export function PeriodBar({ period, isLoading, onExtend }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatYearMonth } = useFormatter();
  const months = {
    firstMonth: formatYearMonth(getMonth(period.firstDay)),
    lastMonth: formatYearMonth(getMonth(period.lastDay)),
  };
  const textProps = { variant: 'detail', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

  return (
    <View style={styles.bar}>
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator color={colors.accent} aria-label={t('search.loading')} testID="search-progress" />
        ) : (
          <Icon name="calendar" size={16} />
        )}
      </View>
      <AppText {...textProps} color="mutedText" aria-label={t('search.periodLabel', months)} style={styles.period}>
        {t('search.period', months)}
      </AppText>
      {onExtend && (
        <SpringPressable aria-label={t('search.extendPeriod')} onPress={onExtend} style={styles.button}>
          <AppText {...textProps} weight="semibold" color="accent">
            {t('search.extend')}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  icon: { width: 20, alignItems: 'center', marginRight: 6 },
  period: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
