import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths } from '@/domain/dates/calendarArithmetic';
import { containsDay, SUPPORTED_RANGE, type Month } from '@/domain/dates/day';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useFormatter } from '../i18n/LocaleProvider';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';

const STEPS = {
  previousYear: { icon: 'chevrons-left', monthCount: -12 },
  previousMonth: { icon: 'chevron-left', monthCount: -1 },
  nextMonth: { icon: 'chevron-right', monthCount: 1 },
  nextYear: { icon: 'chevrons-right', monthCount: 12 },
} as const;

export function MonthStepper({ month, onChange }: { month: Month; onChange(month: Month): void }) {
  const { t } = useTranslation();
  const { formatYearMonth } = useFormatter();

  function renderStep(name: keyof typeof STEPS) {
    const { icon, monthCount } = STEPS[name];
    const targetMonth = addMonths(month, monthCount);
    return (
      <IconButton
        icon={icon}
        label={t(`editor.datePicker.${name}`)}
        testID={`picker-${name}`}
        disabled={!containsDay(SUPPORTED_RANGE, `${targetMonth}-01`)}
        onPress={() => onChange(targetMonth)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep('previousYear')}
      {renderStep('previousMonth')}
      <AppText
        variant="label"
        role="heading"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {formatYearMonth(month)}
      </AppText>
      {renderStep('nextMonth')}
      {renderStep('nextYear')}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
