import { useTranslation } from 'react-i18next';

import { MINUTES_PER_DAY } from '@/domain/dates/instant';
import { getAllDayAlarmTime } from '@/domain/events/alarms';
import type { AlarmOffset } from '@/domain/events/eventChanges';

import { useFormatter } from './LocaleProvider';
import { useDurationLabel } from './useDurationLabel';

/** Returns a function that describes any offset, such as "10 minutes before". Null is no alarm. */
export function useAlarmLabel(): (offset: AlarmOffset | null, isAllDay: boolean) => string {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatter();
  const getDurationLabel = useDurationLabel();

  function getTimedLabel(offset: AlarmOffset): string {
    const minuteCount = Math.round(Math.abs(offset));
    if (minuteCount === 0) return t('detail.alarms.atStart');
    return t(offset > 0 ? 'detail.alarms.before' : 'detail.alarms.after', { duration: getDurationLabel(minuteCount) });
  }

  function getAllDayLabel(offset: AlarmOffset): string {
    const { dayCount, minuteOfDay } = getAllDayAlarmTime(Math.round(offset));
    const time = formatMinuteOfDay(minuteOfDay);
    if (dayCount === 0) return t('detail.alarms.onTheDay', { time });
    if (dayCount === 1) return t('detail.alarms.dayBefore', { time });
    const duration = getDurationLabel(Math.abs(dayCount) * MINUTES_PER_DAY);
    return t(dayCount > 0 ? 'detail.alarms.earlierDay' : 'detail.alarms.laterDay', { duration, time });
  }

  return (offset, isAllDay) => {
    if (offset === null) return t('detail.alarms.none');
    return isAllDay ? getAllDayLabel(offset) : getTimedLabel(offset);
  };
}
