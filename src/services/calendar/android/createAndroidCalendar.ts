import type { AdapterDependencies, LibraryCalendar } from '../CalendarLibrary';
import { isHiddenBySystem } from '../calendarMapping';
import { ANDROID_ALL_DAY_ENCODING, encodeSchedule, parseInstant } from '../eventMapping';
import type { PlatformCalendar } from '../PlatformCalendar';
import type { AndroidContext } from './AndroidContext';
import { findTarget } from './classification';
import { listEvents } from './reading';
import { getDetails } from './support';
import { createEvent, deleteOccurrence, updateOccurrence } from './writes';

// Each account has a primary calendar, so several can match.
function isDefaultCandidate(calendar: LibraryCalendar): boolean {
  return Boolean(calendar.isPrimary) && calendar.allowsModifications && !isHiddenBySystem(calendar);
}

export function createAndroidCalendar(dependencies: AdapterDependencies): PlatformCalendar {
  const context: AndroidContext = { ...dependencies, handlesByCalendarId: new Map() };
  return {
    findDefaultCalendarId: async (calendars) => calendars.find(isDefaultCandidate)?.id ?? null,

    listEvents: (calendarIds, range) => listEvents(context, calendarIds, range),

    async findOccurrence(listedEvent) {
      const target = await findTarget(context, listedEvent);
      if (!target) return null;
      return {
        event: target.event,
        calendar: target.calendar,
        getDetails: () => getDetails(context, target),
        update: (changes, scope) => updateOccurrence(context, target, changes, scope),
        delete: (scope) => deleteOccurrence(context, target, scope),
      };
    },

    createEvent: (newEvent) => createEvent(context, newEvent),

    // The library's own dialog functions open the series with no occurrence time.
    async openInSystemApp({ id, rawStartDate, schedule }) {
      const { endDate } = encodeSchedule(schedule, ANDROID_ALL_DAY_ENCODING);
      await dependencies.startActivity('android.intent.action.VIEW', {
        data: `content://com.android.calendar/events/${id}`,
        extra: { beginTime: parseInstant(rawStartDate), endTime: parseInstant(endDate) },
      });
    },
  };
}
