import { useTranslation } from 'react-i18next';

import { countDaysBetween, type Day } from '@/domain/dates/day';
import type { IndexedEvent } from '@/domain/events/eventIndex';

import { useFormatter } from './LocaleProvider';

/** Returns a function that describes an event as seen on `day`, such as "All day · Day 1 of 3 · Kyoto". */
export function useEventSummary(): (indexedEvent: IndexedEvent, day: Day) => string {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  const allDayText = t('common.allDay');

  function describeTime({ event: { schedule }, firstDay, lastDay }: IndexedEvent, day: Day): string {
    if (schedule.allDay) return allDayText;
    if (firstDay === lastDay) return formatTimeRange(schedule);
    if (day === firstDay) return t('common.fromTime', { time: formatTime(schedule.startDate) });
    return day === lastDay ? t('common.untilTime', { time: formatTime(schedule.endDate) }) : allDayText;
  }

  function describeSpan({ firstDay, lastDay }: IndexedEvent, day: Day): string | null {
    if (firstDay === lastDay) return null;
    return t('common.dayOfSpan', {
      dayNumber: countDaysBetween(firstDay, day) + 1,
      dayCount: countDaysBetween(firstDay, lastDay) + 1,
    });
  }

  return (indexedEvent, day) =>
    [describeTime(indexedEvent, day), describeSpan(indexedEvent, day), indexedEvent.event.location?.split('\n')[0]]
      .filter(Boolean)
      .join(' · ');
}
