import type { CalendarEvent } from '@/domain/events/calendarEvent';

import { useCalendars, useServices } from '../state/AppContext';
import { catchWriteFailure } from './writeFailure';

/** Returns a function that shows an event in the system's calendar app. It resolves to false if that fails. */
export function useSystemApp(): (event: CalendarEvent) => Promise<boolean> {
  const { calendarStore } = useServices();
  const refreshCalendars = useCalendars((state) => state.refreshCalendars);

  return async (event) => {
    const failure = await catchWriteFailure(calendarStore.openInSystemApp(event));
    // iOS shows the event inside this app, so no return to the foreground follows.
    void refreshCalendars();
    return failure === null;
  };
}
