import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDay, MAX_YEAR, MIN_YEAR } from '@/domain/dates/day';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { formatEraYear } from '@/shared/i18n/formats/japaneseYear';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { usePreferences } from '@/shared/state/AppContext';
import { MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/shared/theme/typography';

type Props = { year: number; onChange(year: number): void; onPressYear(): void };

export function YearStepper({ year, onChange, onPressYear }: Props) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const showsEra = usePreferences((state) => state.showAlmanacExtras) && language === 'ja';
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        iconSize={26}
        label={t('planner.jump.previousYear')}
        disabled={year === MIN_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <SpringPressable
        testID="year-button"
        accessibilityHint={t('planner.jump.chooseYear')}
        style={styles.year}
        onPress={onPressYear}
      >
        <AppText variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {year}
        </AppText>
        {showsEra && (
          <AppText variant="detail" color="mutedText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatEraYear(createDay(year, 12, 31))}
          </AppText>
        )}
        <Icon name="chevron-down" size={16} />
      </SpringPressable>
      <IconButton
        icon="chevron-right"
        iconSize={26}
        label={t('planner.jump.nextYear')}
        disabled={year === MAX_YEAR}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  year: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
