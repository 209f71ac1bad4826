import { useEffect, useState } from 'react';

import { buildSuggestions, getSuggestionRange, type Suggestion } from '@/domain/editing/suggestions';
import { getWritableCalendars } from '@/domain/events/defaultCalendar';
import { useServices, useStores } from '@/shared/state/AppContext';

/** Reads the recent events of the visible, writable calendars once. The editor works without them if the read fails. */
export function useSuggestions(): Suggestion[] {
  const { calendarStore } = useServices();
  const stores = useStores();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);

  useEffect(() => {
    const { today } = stores.device.getState();
    const { calendars, visibilityById } = stores.calendars.getState();
    const calendarIds = getWritableCalendars(calendars)
      .filter(({ id, isHolidayLike }) => visibilityById[id] && !isHolidayLike)
      .map(({ id }) => id);
    if (calendarIds.length === 0) return;
    calendarStore.listEvents(calendarIds, getSuggestionRange(today)).then(
      ({ events }) => setSuggestions(buildSuggestions(events, today)),
      () => setSuggestions([]),
    );
  }, [calendarStore, stores]);

  return suggestions;
}
