import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getYear } from '@/domain/dates/day';
import { getMinuteOfDay } from '@/domain/dates/instant';
import {
  endsBeforeStart,
  getBoundaryDay,
  setBoundaryDay,
  setBoundaryTime,
  type Boundary,
} from '@/domain/editing/scheduleEdits';
import type { FormErrors } from '@/domain/editing/validation';
import type { Schedule } from '@/domain/events/calendarEvent';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { DatePicker } from '@/shared/date-picker/DatePicker';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useDevice } from '@/shared/state/AppContext';
import { spacing } from '@/shared/theme/tokens';

import { FieldError } from '../fields/FieldError';
import { TimePicker } from './TimePicker';
import { ValueChip } from './ValueChip';

export type PickerKind = 'day' | 'time';

const TEST_ID_PREFIXES = { startDate: 'start', endDate: 'end' };

type Props = {
  boundary: Boundary;
  schedule: Schedule;
  error?: FormErrors['schedule'];
  openPicker: PickerKind | null;
  disabled: boolean;
  onTogglePicker(kind: PickerKind): void;
  onChange(schedule: Schedule): void;
};

/** The start or the end, with its picker below it. */
export function BoundaryRow({ boundary, schedule, error, openPicker, disabled, onTogglePicker, onChange }: Props) {
  const { t } = useTranslation();
  const { formatMediumDate, formatShortDate, formatTime } = useFormatter();
  const today = useDevice((state) => state.today);
  const day = getBoundaryDay(schedule, boundary);

  const renderChip = (kind: PickerKind, value: string) => (
    <ValueChip
      testID={`${TEST_ID_PREFIXES[boundary]}-${kind}-button`}
      label={t(`editor.${boundary}.${kind}`)}
      value={value}
      isOpen={openPicker === kind}
      isInvalid={boundary === 'endDate' && endsBeforeStart(schedule)}
      disabled={disabled}
      onPress={() => onTogglePicker(kind)}
    />
  );

  return (
    <View style={openPicker !== null && styles.open}>
      <View style={styles.row}>
        <View aria-hidden style={styles.label}>
          <View style={styles.icon}>{boundary === 'startDate' && <Icon name="clock" />}</View>
          <AppText color={disabled ? 'mutedText' : 'text'}>{t(`editor.${boundary}.label`)}</AppText>
        </View>
        <View style={styles.chips}>
          {renderChip('day', getYear(day) === getYear(today) ? formatShortDate(day) : formatMediumDate(day))}
          {!schedule.allDay && renderChip('time', formatTime(schedule[boundary]))}
        </View>
      </View>
      {error && <FieldError error={error} />}
      {openPicker === 'day' && (
        <DatePicker
          initialDay={day}
          selectedDays={[day]}
          markedDay={today}
          onPressDay={(selectedDay) => onChange(setBoundaryDay(schedule, boundary, selectedDay))}
        />
      )}
      {openPicker === 'time' && !schedule.allDay && (
        <TimePicker
          minuteOfDay={getMinuteOfDay(schedule[boundary])}
          onChange={(minuteOfDay) => onChange(setBoundaryTime(schedule, boundary, minuteOfDay))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the chips wrap below the label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 6,
  },
  open: { paddingBottom: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 24, alignItems: 'center' },
  chips: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
});
