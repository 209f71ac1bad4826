import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/dates/day';
import { toggleDay } from '@/domain/editing/copies';
import { getScheduleRange, type CalendarEvent } from '@/domain/events/calendarEvent';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { EventDetails } from '@/services/calendar/CalendarStore';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ErrorBanner } from '@/shared/components/ErrorBanner';
import { Sheet } from '@/shared/components/Sheet';
import { SheetBody } from '@/shared/components/SheetBody';
import { DatePicker } from '@/shared/date-picker/DatePicker';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useCalendars, useServices } from '@/shared/state/AppContext';
import { useAccessAction } from '@/shared/state/useWriteAccess';
import { useReturnToPlanner } from '@/shared/writes/useReturnToPlanner';
import { useSingleTask } from '@/shared/writes/useSingleTask';

import { writeCopies } from './copyWrites';
import { useCopyToast } from './useCopyToast';

type Props = { details: EventDetails; calendar: DeviceCalendar; onClose(): void };

/** After a partial failure only the failed dates stay selected, so that confirming again makes no duplicate. */
export function CopySheet({ details, calendar, onClose }: Props) {
  const { t } = useTranslation();
  const { formatCalendarTitle, formatList, formatMonthDay } = useFormatter();
  const { calendarStore } = useServices();
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);
  const accessAction = useAccessAction();
  const returnToPlanner = useReturnToPlanner();
  const showCopyToast = useCopyToast(calendar);
  const { isPending, runTask } = useSingleTask();
  const [selectedDays, setSelectedDays] = useState<Day[]>([]);
  const [failedDays, setFailedDays] = useState<Day[]>([]);
  const [writtenCopies, setWrittenCopies] = useState<CalendarEvent[]>([]);
  const sourceDay = getScheduleRange(details.event.schedule).firstDay;

  function finishCopying(copies: CalendarEvent[]) {
    onClose();
    if (!copies[0]) return;
    returnToPlanner(copies[0].schedule);
    showCopyToast(copies);
  }

  async function copyEvent() {
    const result = await writeCopies(calendarStore, details, selectedDays, calendar.id);
    void refreshCalendars();
    const copies = [...writtenCopies, ...result.copies];
    if (result.failedDays.length === 0) return finishCopying(copies);
    setWrittenCopies(copies);
    setFailedDays(result.failedDays);
    setSelectedDays(result.failedDays);
  }

  function getConfirmLabel() {
    if (isPending) return t('detail.copy.copying');
    if (selectedDays.length === 0) return t('detail.copy.confirm.none');
    return t(`detail.copy.confirm.${selectedDays.length === 1 ? 'one' : 'many'}`, { amount: selectedDays.length });
  }

  return (
    <Sheet
      title={t('detail.copy.title')}
      onClose={() => !isPending && finishCopying(writtenCopies)}
      footer={
        <Button
          label={getConfirmLabel()}
          testID="confirm-copy-button"
          disabled={isPending || selectedDays.length === 0}
          onPress={() => runTask(copyEvent)}
        />
      }
    >
      <SheetBody>
        {accessAction && <ErrorBanner message={t('common.accessDenied')} action={accessAction} />}
        {failedDays.length > 0 && (
          <ErrorBanner
            message={t(writtenCopies.length > 0 ? 'detail.copy.partlyFailed' : 'detail.copy.failed', {
              dates: formatList(failedDays.map(formatMonthDay)),
            })}
          />
        )}
        {calendar.id !== details.event.calendarId && (
          <AppText variant="detail" color="mutedText">
            {t('detail.copy.otherCalendar', { calendar: formatCalendarTitle(calendar) })}
          </AppText>
        )}
      </SheetBody>
      <View style={styles.picker}>
        <DatePicker
          initialDay={sourceDay}
          selectedDays={selectedDays}
          markedDay={sourceDay}
          onPressDay={(day) => !isPending && setSelectedDays((days) => toggleDay(days, day))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The most that leaves 44-point dates on a 320-point screen.
  picker: { paddingHorizontal: 6 },
});
