import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { EventDetails } from '@/services/calendar/CalendarStore';
import { ColorDot } from '@/shared/components/ColorDot';
import { RowGroup } from '@/shared/components/RowGroup';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useAlarmSummary } from '@/shared/i18n/useAlarmSummary';

import { FieldRow } from './FieldRow';
import { useRecurrenceText } from './useRecurrenceText';

type Props = { event: CalendarEvent; details: EventDetails | null; calendar: DeviceCalendar | undefined };

export function EventFields({ event, details, calendar }: Props) {
  const { t } = useTranslation();
  const { formatCalendarTitle } = useFormatter();
  const getAlarmSummary = useAlarmSummary();
  const recurrenceText = useRecurrenceText(event.recurrence);

  return (
    <RowGroup>
      {event.location ? <FieldRow icon="map-pin" label={t('detail.location')} value={event.location} /> : null}
      {(event.recurrence !== null || details?.isRecurring) && (
        <FieldRow icon="repeat" label={t('detail.recurrence.label')} value={recurrenceText} />
      )}
      {calendar && (
        <FieldRow
          icon="calendar"
          label={t('detail.calendar')}
          value={formatCalendarTitle(calendar)}
          valueMark={<ColorDot calendarColor={calendar.color} />}
          caption={calendar.source || undefined}
        />
      )}
      {details && (
        <FieldRow
          icon="bell"
          label={t('detail.alarms.label')}
          value={getAlarmSummary(details, event.schedule.allDay)}
        />
      )}
      {event.notes ? <FieldRow icon="align-left" label={t('detail.notes')} value={event.notes} /> : null}
    </RowGroup>
  );
}
