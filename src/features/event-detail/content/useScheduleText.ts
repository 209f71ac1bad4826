import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates/day';
import { getLocalDay, MILLISECONDS_PER_MINUTE, type Instant } from '@/domain/dates/instant';
import { getScheduleRange, type Schedule } from '@/domain/events/calendarEvent';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useDurationLabel } from '@/shared/i18n/useDurationLabel';

const joinParts = (...parts: string[]) => parts.filter(Boolean).join(' · ');

/** Describes a schedule in two texts, such as "Wed, Apr 14, 2027" and "10:30 – 12:00 · 1 hour 30 minutes". */
export function useScheduleText(schedule: Schedule): { dateText: string; timeText: string } {
  const { t } = useTranslation();
  const { formatMediumDate, formatTime, formatTimeRange } = useFormatter();
  const getDurationLabel = useDurationLabel();
  const { firstDay, lastDay } = getScheduleRange(schedule);
  const formatDateTime = (instant: Instant) => `${formatMediumDate(getLocalDay(instant))} ${formatTime(instant)}`;

  if (schedule.allDay) {
    if (firstDay === lastDay) return { dateText: formatMediumDate(firstDay), timeText: t('common.allDay') };
    const dayCount = countDaysBetween(firstDay, lastDay) + 1;
    return {
      dateText: `${formatMediumDate(firstDay)} –\n${formatMediumDate(lastDay)}`,
      timeText: joinParts(t('common.allDay'), t('detail.dayCount', { dayCount })),
    };
  }

  const duration = getDurationLabel(Math.round((schedule.endDate - schedule.startDate) / MILLISECONDS_PER_MINUTE));
  return firstDay === lastDay
    ? { dateText: formatMediumDate(firstDay), timeText: joinParts(formatTimeRange(schedule), duration) }
    : { dateText: `${formatDateTime(schedule.startDate)} –\n${formatDateTime(schedule.endDate)}`, timeText: duration };
}
