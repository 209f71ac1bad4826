import { useTranslation } from 'react-i18next';

import type { AlarmOffset } from '@/domain/events/eventChanges';

import { useFormatter } from './LocaleProvider';
import { useAlarmLabel } from './useAlarmLabel';

type Alarms = { alarmOffsets: AlarmOffset[]; otherAlarmCount: number };

/** Returns a function that lists all alarms of an event, including those that have no offset. */
export function useAlarmSummary(): (alarms: Alarms, isAllDay: boolean) => string {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const getAlarmLabel = useAlarmLabel();
  return ({ alarmOffsets, otherAlarmCount }, isAllDay) =>
    formatList([
      ...alarmOffsets.map((offset) => getAlarmLabel(offset, isAllDay)),
      otherAlarmCount > 0 && t('detail.alarms.other', { amount: otherAlarmCount }),
    ]) || getAlarmLabel(null, isAllDay);
}
