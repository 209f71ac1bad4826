import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates/day';
import { getLocalDay, MILLISECONDS_PER_MINUTE, type Instant } from '@/domain/dates/instant';
import { getScheduleRange, type Schedule } from '@/domain/events/calendarEvent';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useDurationLabel } from '@/shared/i18n/useDurationLabel';

/** Such as "Wed, Apr 14, 2027", "10:30 – 12:00" and "1 hour 30 minutes". A text that adds nothing is absent. */
type ScheduleText = { dateText: string; timeText?: string; durationText?: string };

export function useScheduleText(schedule: Schedule): ScheduleText {
  const { t } = useTranslation();
  const { formatMediumDate, formatTime, formatTimeRange } = useFormatter();
  const getDurationLabel = useDurationLabel();
  const { firstDay, lastDay } = getScheduleRange(schedule);
  const formatDateTime = (instant: Instant) => `${formatMediumDate(getLocalDay(instant))} ${formatTime(instant)}`;

  if (schedule.allDay) {
    if (firstDay === lastDay) return { dateText: formatMediumDate(firstDay), timeText: t('common.allDay') };
    return {
      dateText: `${formatMediumDate(firstDay)} –\n${formatMediumDate(lastDay)}`,
      timeText: t('common.allDay'),
      durationText: t('detail.dayCount', { dayCount: countDaysBetween(firstDay, lastDay) + 1 }),
    };
  }

  const durationText = getDurationLabel(Math.round((schedule.endDate - schedule.startDate) / MILLISECONDS_PER_MINUTE));
  return firstDay === lastDay
    ? { dateText: formatMediumDate(firstDay), timeText: formatTimeRange(schedule), durationText }
    : { dateText: `${formatDateTime(schedule.startDate)} –\n${formatDateTime(schedule.endDate)}`, durationText };
}
