import { useTranslation } from 'react-i18next';

import { getAlarmPresets } from '@/domain/events/alarms';
import type { AlarmOffset } from '@/domain/events/eventChanges';
import { IconTile } from '@/shared/components/IconTile';
import { RowGroup } from '@/shared/components/RowGroup';
import { useAlarmLabel } from '@/shared/i18n/useAlarmLabel';
import { usePreferences } from '@/shared/state/AppContext';

import { ChoiceRow } from './ChoiceRow';
import { DefaultCalendarRow } from './DefaultCalendarRow';
import { useSaveSetting } from './useSaveSetting';

export function NewEventsSection() {
  const { t } = useTranslation();
  const getAlarmLabel = useAlarmLabel();
  const { savePreferences } = useSaveSetting();
  const timedOffset = usePreferences((state) => state.defaultTimedAlarmOffset);
  const allDayOffset = usePreferences((state) => state.defaultAllDayAlarmOffset);

  /** Includes `storedOffset`, which need not be a preset. */
  function getAlarmChoices(storedOffset: AlarmOffset | null, isAllDay: boolean) {
    const offsets = new Set([null, ...getAlarmPresets(isAllDay), storedOffset]);
    return [...offsets].map((offset) => ({ value: offset, label: getAlarmLabel(offset, isAllDay) }));
  }

  return (
    <RowGroup title={t('settings.newEvents.title')} footnote={t('settings.newEvents.alertDelivery')}>
      <DefaultCalendarRow />
      <ChoiceRow
        testID="timed-alert-row"
        label={t('settings.newEvents.timedAlert')}
        leading={<IconTile icon="bell" hue="pink" />}
        choices={getAlarmChoices(timedOffset, false)}
        selectedValue={timedOffset}
        onSelect={(offset) => savePreferences({ defaultTimedAlarmOffset: offset })}
      />
      <ChoiceRow
        testID="all-day-alert-row"
        label={t('settings.newEvents.allDayAlert')}
        leading={<IconTile icon="sunrise" hue="orange" />}
        choices={getAlarmChoices(allDayOffset, true)}
        selectedValue={allDayOffset}
        onSelect={(offset) => savePreferences({ defaultAllDayAlarmOffset: offset })}
      />
    </RowGroup>
  );
}
