import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAlarmPresets, sortAlarmOffsets } from '@/domain/events/alarms';
import type { AlarmOffset } from '@/domain/events/eventChanges';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Row';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { Sheet } from '@/shared/components/Sheet';
import { SheetBody } from '@/shared/components/SheetBody';
import { useAlarmLabel } from '@/shared/i18n/useAlarmLabel';
import { spacing } from '@/shared/theme/tokens';

// Google Calendar stores at most five reminders for an event.
const MAX_ALARM_COUNT = 5;

type Props = { offsets: AlarmOffset[]; isAllDay: boolean; onChange(offsets: AlarmOffset[]): void; onClose(): void };

/** Each offset is switched on its own, so that choosing one never drops another. */
export function AlarmSheet({ offsets, isAllDay, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const getAlarmLabel = useAlarmLabel();
  // An offset from another app stays listed after it is switched off.
  const [choices] = useState(() => sortAlarmOffsets([...getAlarmPresets(isAllDay), ...offsets]));
  const isFull = offsets.length >= MAX_ALARM_COUNT;

  return (
    <Sheet
      title={t('detail.alarms.label')}
      onClose={onClose}
      footer={<Button label={t('common.done')} testID="alarm-done-button" onPress={onClose} />}
    >
      <View style={styles.choices}>
        {choices.map((offset) => {
          const isChecked = offsets.includes(offset);
          const label = getAlarmLabel(offset, isAllDay);
          return (
            <Row
              key={offset}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={label}
              testID={`alarm-${offset}`}
              label={label}
              disabled={isFull && !isChecked}
              leading={<SelectionMark shape="checkbox" isChecked={isChecked} />}
              onPress={() =>
                onChange(
                  isChecked ? offsets.filter((other) => other !== offset) : sortAlarmOffsets([...offsets, offset]),
                )
              }
            />
          );
        })}
      </View>
      {choices.length > MAX_ALARM_COUNT && (
        <SheetBody>
          <AppText variant="caption" color="mutedText">
            {t('editor.alarmLimit', { amount: MAX_ALARM_COUNT })}
          </AppText>
        </SheetBody>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.xs },
});
