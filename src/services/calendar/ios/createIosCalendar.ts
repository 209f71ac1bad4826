import { addDays, clampDay, type DayRange } from '@/domain/dates/day';
import type { CalendarEvent } from '@/domain/events/calendarEvent';

import type { AdapterDependencies, CalendarLibrary, LibraryEvent } from '../CalendarLibrary';
import type { EventListing } from '../CalendarStore';
import { IOS_ALL_DAY_ENCODING, requireCalendarEvent } from '../eventMapping';
import { findLibraryEvent, getLibraryCalendar } from '../libraryCalls';
import { createListing, getQueryDates } from '../listing';
import type { PlatformCalendar } from '../PlatformCalendar';
import { getDetails, isRecurring } from './support';
import { createEvent, deleteOccurrence, updateOccurrence } from './writes';

// EventKit truncates a query to four years without an error.
const MAX_QUERY_DAY_COUNT = 1400;

async function listEvents(library: CalendarLibrary, calendarIds: string[], range: DayRange): Promise<EventListing> {
  const batches: LibraryEvent[][] = [];
  for (let firstDay = range.firstDay; firstDay <= range.lastDay; firstDay = addDays(firstDay, MAX_QUERY_DAY_COUNT)) {
    const lastDay = clampDay(addDays(firstDay, MAX_QUERY_DAY_COUNT - 1), range);
    batches.push(await library.getEventsAsync(calendarIds, ...getQueryDates({ firstDay, lastDay })));
  }
  // When no id matches a calendar, EventKit returns the events of all calendars.
  const requestedIds = new Set(calendarIds);
  const sources = batches.flat().filter(({ calendarId }) => requestedIds.has(calendarId));
  return createListing(sources, range, IOS_ALL_DAY_ENCODING);
}

async function findStoredEvent(library: CalendarLibrary, event: CalendarEvent): Promise<LibraryEvent | null> {
  const stored = await findLibraryEvent(library, event.id, { instanceStartDate: event.rawStartDate });
  if (stored || event.recurrence) return stored;
  // Another app can have moved a single event. For a series, this lookup returns a different occurrence.
  const moved = await findLibraryEvent(library, event.id);
  return moved && !isRecurring(moved) ? moved : null;
}

export function createIosCalendar(dependencies: AdapterDependencies): PlatformCalendar {
  const { library } = dependencies;
  return {
    findDefaultCalendarId: () =>
      library.getDefaultCalendarAsync().then(
        ({ id }) => id,
        () => null,
      ),

    listEvents: (calendarIds, range) => listEvents(library, calendarIds, range),

    async findOccurrence(listedEvent) {
      const stored = await findStoredEvent(library, listedEvent);
      if (!stored) return null;
      const event = requireCalendarEvent(stored, IOS_ALL_DAY_ENCODING);
      const target = { stored, event };
      return {
        event,
        calendar: await getLibraryCalendar(library, event.calendarId),
        getDetails: async () => getDetails(target),
        update: (changes, scope) => updateOccurrence(dependencies, target, changes, scope),
        delete: (scope) => deleteOccurrence(dependencies, target, scope),
      };
    },

    createEvent: (newEvent) => createEvent(dependencies, newEvent),

    async openInSystemApp({ id, rawStartDate }) {
      await library.editEventInCalendarAsync({ id, instanceStartDate: rawStartDate });
    },
  };
}
