import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/dates/instant';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { spacing } from '@/shared/theme/tokens';

import { TimeCell } from './TimeCell';

const listMultiples = (step: number, first = 0) => Array.from({ length: 12 }, (_, index) => first + index * step);

const PERIODS = [
  { name: 'morning', hours: listMultiples(1) },
  { name: 'afternoon', hours: listMultiples(1, 12) },
] as const;
const MINUTES = listMultiples(5);
const MINUTE_STEPS = [
  { name: 'earlier', minuteCount: -1 },
  { name: 'later', minuteCount: 1 },
] as const;

/** Grids of hours and five-minute marks. Two one-minute steps reach the minutes between. */
export function TimePicker({ minuteOfDay, onChange }: { minuteOfDay: number; onChange(minuteOfDay: number): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHour, uses24HourClock } = useFormatter();
  const selectedHour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const selectedMinute = minuteOfDay % MINUTES_PER_HOUR;

  // On a 12-hour clock noon is 12 in English and 0 in Japanese, so the number comes from the formatted hour.
  const getHourText = (hour: number) => (uses24HourClock ? String(hour) : formatHour(hour).replace(/\D/g, ''));

  return (
    <View testID="time-picker" style={styles.picker}>
      <View role="radiogroup" aria-label={t('editor.timePicker.hour')}>
        {PERIODS.map(({ name, hours }) => (
          <View key={name} style={styles.grid}>
            {!uses24HourClock && (
              <AppText aria-hidden variant="caption" weight="semibold" color="mutedText" style={styles.period}>
                {t(`editor.timePicker.${name}`)}
              </AppText>
            )}
            {hours.map((hour) => (
              <TimeCell
                key={hour}
                testID={`picker-hour-${hour}`}
                text={getHourText(hour)}
                label={formatHour(hour)}
                isSelected={hour === selectedHour}
                onPress={() => onChange(hour * MINUTES_PER_HOUR + selectedMinute)}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.divider, { backgroundColor: colors.line }]} />
      <View role="radiogroup" aria-label={t('editor.timePicker.minute')} style={styles.grid}>
        {MINUTES.map((minute) => (
          <TimeCell
            key={minute}
            testID={`picker-minute-${minute}`}
            text={`:${String(minute).padStart(2, '0')}`}
            label={t('editor.timePicker.minuteValue', { minute })}
            isSelected={minute === selectedMinute}
            onPress={() => onChange(selectedHour * MINUTES_PER_HOUR + minute)}
          />
        ))}
      </View>
      <View style={styles.grid}>
        {MINUTE_STEPS.map(({ name, minuteCount }) => (
          <Button
            key={name}
            variant="plain"
            shape="pill"
            label={t(`editor.timePicker.${name}`)}
            style={styles.step}
            onPress={() => onChange((minuteOfDay + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  period: { width: '100%', paddingTop: spacing.xs },
  divider: { height: 1, marginVertical: spacing.xs },
  step: { flex: 1 },
});
