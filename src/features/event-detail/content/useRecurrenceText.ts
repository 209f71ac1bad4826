import { useTranslation } from 'react-i18next';

import type { Recurrence } from '@/domain/events/calendarEvent';
import { useFormatter } from '@/shared/i18n/LocaleProvider';

/** `recurrence` is null for an occurrence that was edited on its own, which has no rule. */
export function useRecurrenceText(recurrence: Recurrence | null): string {
  const { t } = useTranslation();
  const { formatMediumDate } = useFormatter();
  if (!recurrence || recurrence.frequency === 'other') return t('detail.recurrence.other');

  const { frequency, interval, count, lastDay } = recurrence;
  const rule = t(`detail.recurrence.${frequency}.${interval === 1 ? 'one' : 'many'}`, { interval });
  if (count !== null) return t(`detail.recurrence.counted.${count === 1 ? 'one' : 'many'}`, { rule, amount: count });
  return lastDay ? t('detail.recurrence.until', { rule, date: formatMediumDate(lastDay) }) : rule;
}
