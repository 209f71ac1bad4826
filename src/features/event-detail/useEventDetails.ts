import { useEffect, useState } from 'react';

import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { EventDetails } from '@/services/calendar/CalendarStore';
import { useCalendars, useEvents, useServices } from '@/shared/state/AppContext';

export type DetailsState = { status: 'loading' | 'missing' | 'failed' } | { status: 'loaded'; details: EventDetails };

/** Reads the event again whenever the planner reloads. The previous result stays until the next one arrives. */
export function useEventDetails(event: CalendarEvent): DetailsState {
  const { calendarStore } = useServices();
  const reloadCount = useEvents((state) => state.reloadCount);
  const hasAccess = useCalendars((state) => state.permission === 'granted');
  const checkPermission = useCalendars((state) => state.checkPermission);
  const [state, setState] = useState<DetailsState>({ status: 'loading' });

  useEffect(() => {
    if (!hasAccess) return;
    let isCurrent = true;
    calendarStore.getEventDetails(event).then(
      (details) => {
        if (isCurrent) setState(details ? { status: 'loaded', details } : { status: 'missing' });
      },
      () => {
        if (!isCurrent) return;
        setState({ status: 'failed' });
        void checkPermission();
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [calendarStore, checkPermission, event, hasAccess, reloadCount]);

  return state;
}
