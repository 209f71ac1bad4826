import { useTranslation } from 'react-i18next';

import { getScheduleRange, type CalendarEvent } from '@/domain/events/calendarEvent';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendars, useServices, useToast } from '@/shared/state/AppContext';

import { deleteCopies } from './copyWrites';

/** Returns a function that reports the copies written to `calendar` and offers to undo them. */
export function useCopyToast(calendar: DeviceCalendar): (copies: CalendarEvent[]) => void {
  const { t } = useTranslation();
  const { formatCalendarTitle, formatList, formatMonthDay } = useFormatter();
  const { calendarStore } = useServices();
  const isVisible = useCalendars((state) => state.visibilityById[calendar.id]);
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const showToast = useToast((state) => state.showToast);

  async function undoCopies(copies: CalendarEvent[]) {
    const remainingCopies = await deleteCopies(calendarStore, copies);
    void refreshCalendars();
    if (remainingCopies.length === 0) return showToast({ message: t('detail.copy.undone') });
    const dates = formatList(
      remainingCopies.map(({ schedule }) => formatMonthDay(getScheduleRange(schedule).firstDay)),
    );
    showToast({
      message: t('detail.copy.undoFailed', { dates }),
      action: { label: t('common.retry'), onPress: () => void undoCopies(remainingCopies) },
    });
  }

  return (copies) =>
    showToast({
      message: isVisible
        ? t(`detail.copy.done.${copies.length === 1 ? 'one' : 'many'}`, { amount: copies.length })
        : t('detail.copy.doneHidden', { calendar: formatCalendarTitle(calendar) }),
      action: { label: t('common.undo'), onPress: () => void undoCopies(copies) },
    });
}
