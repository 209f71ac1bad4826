import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { setAlarmOffsets } from '@/domain/editing/eventForm';
import { groupCalendarsByAccount } from '@/domain/events/calendarAccounts';
import { getWritableCalendars } from '@/domain/events/defaultCalendar';
import { ChoiceSheet } from '@/shared/components/ChoiceSheet';
import { ColorDot } from '@/shared/components/ColorDot';
import { Icon } from '@/shared/components/Icon';
import { LinkRow } from '@/shared/components/LinkRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { useFormatter } from '@/shared/i18n/LocaleProvider';
import { useAlarmSummary } from '@/shared/i18n/useAlarmSummary';
import { useCalendars, usePreferences } from '@/shared/state/AppContext';

import { getEditLimits } from '../EditorRequest';
import type { SectionProps } from '../SectionProps';
import { AlarmSheet } from './AlarmSheet';
import { FieldError } from './FieldError';

export function CalendarSection({ request, form, errors, onChange }: SectionProps) {
  const { t } = useTranslation();
  const { formatCalendarTitle, formatList } = useFormatter();
  const getAlarmSummary = useAlarmSummary();
  const calendars = useCalendars((state) => state.calendars);
  const visibilityById = useCalendars((state) => state.visibilityById);
  const defaultCalendarId = usePreferences((state) => state.defaultCalendarId);
  const [openSheet, setOpenSheet] = useState<'calendar' | 'alarms' | null>(null);

  const writableCalendars = groupCalendarsByAccount(getWritableCalendars(calendars)).flatMap(
    (account) => account.calendars,
  );
  const calendar = calendars.find(({ id }) => id === form.calendarId);
  const { canChangeCalendar } = getEditLimits(request);
  const otherAlarmCount = request.mode === 'edit' ? request.details.otherAlarmCount : 0;
  const alarmSummary = getAlarmSummary({ alarmOffsets: form.alarmOffsets, otherAlarmCount }, form.schedule.allDay);
  // A caption has the row's full width, and a value about half of it.
  const isAlarmSummaryLong = form.alarmOffsets.length > 1 || otherAlarmCount > 0;

  function getFootnote() {
    if (!canChangeCalendar) return t('editor.limits.calendar');
    const isDefaultGone = defaultCalendarId !== null && !writableCalendars.some(({ id }) => id === defaultCalendarId);
    return request.mode === 'create' && calendar && isDefaultGone ? t('editor.defaultCalendarGone') : undefined;
  }

  function showSheet(sheet: typeof openSheet) {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  return (
    <>
      <RowGroup footnote={getFootnote()}>
        <View>
          <LinkRow
            testID="calendar-row"
            label={t('detail.calendar')}
            leading={<Icon name="calendar" />}
            value={calendar ? formatCalendarTitle(calendar) : t('editor.chooseCalendar')}
            valueMark={calendar && <ColorDot calendarColor={calendar.color} />}
            disabled={!canChangeCalendar || writableCalendars.length === 0}
            onPress={() => showSheet('calendar')}
          />
          {errors.calendar && <FieldError error={errors.calendar} />}
        </View>
        <LinkRow
          testID="alarm-row"
          label={t('detail.alarms.label')}
          leading={<Icon name="bell" />}
          value={isAlarmSummaryLong ? undefined : alarmSummary}
          caption={isAlarmSummaryLong ? alarmSummary : undefined}
          onPress={() => showSheet('alarms')}
        />
      </RowGroup>
      {openSheet === 'calendar' && (
        <ChoiceSheet
          title={t('detail.calendar')}
          choices={writableCalendars.map((choice) => ({
            value: choice.id,
            label: formatCalendarTitle(choice),
            caption: formatList([choice.source, !visibilityById[choice.id] && t('editor.hiddenCalendar')]) || undefined,
            leading: <ColorDot calendarColor={choice.color} />,
          }))}
          selectedValue={form.calendarId}
          onSelect={(calendarId) => onChange((current) => ({ ...current, calendarId }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'alarms' && (
        <AlarmSheet
          offsets={form.alarmOffsets}
          isAllDay={form.schedule.allDay}
          onChange={(offsets) => onChange((current) => setAlarmOffsets(current, offsets))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
