import { useState } from 'react';

import { createEditForm, createNewForm, getDefaultStartMinute, type EventForm } from '@/domain/editing/eventForm';
import { getDefaultCalendar } from '@/domain/events/defaultCalendar';
import { useCalendars, useStores } from '@/shared/state/AppContext';

import type { EditorRequest } from './EditorRequest';

/** Null until a new event has a calendar. The form then stays, even if that calendar or the access goes. */
export function useInitialForm(request: EditorRequest): EventForm | null {
  const { device, preferences } = useStores();
  const calendars = useCalendars((state) => state.calendars);

  function createForm(): EventForm | null {
    if (request.mode === 'edit') return createEditForm(request.details.event, request.details.alarmOffsets);
    const { defaultCalendarId, defaultTimedAlarmOffset, defaultAllDayAlarmOffset } = preferences.getState();
    const calendar = getDefaultCalendar(calendars, defaultCalendarId);
    if (!calendar) return null;
    return createNewForm({
      day: request.day,
      minuteOfDay: request.minuteOfDay ?? getDefaultStartMinute(request.day, device.getState()),
      calendarId: calendar.id,
      defaultAlarms: { timed: defaultTimedAlarmOffset, allDay: defaultAllDayAlarmOffset },
    });
  }

  const [storedForm, setStoredForm] = useState(createForm);
  const form = storedForm ?? createForm();
  if (form !== storedForm) setStoredForm(form);
  return form;
}
