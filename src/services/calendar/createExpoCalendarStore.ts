import { createTaskQueue } from '@/domain/createTaskQueue';
import type { CalendarEvent } from '@/domain/events/calendarEvent';

import { createAndroidCalendar } from './android/createAndroidCalendar';
import type { AdapterDependencies } from './CalendarLibrary';
import { toDeviceCalendar } from './calendarMapping';
import { EventNotFoundError, type CalendarStore, type EventDetails, type PermissionStatus } from './CalendarStore';
import { getEffectiveChanges } from './changes';
import { createIosCalendar } from './ios/createIosCalendar';
import { assertWritable, getLibraryCalendar, listLibraryCalendars } from './libraryCalls';
import type { StoredOccurrence } from './PlatformCalendar';

const READ_ONLY_CAPABILITIES = {
  editSupport: { thisEvent: 'notApplicable', futureEvents: 'notApplicable' },
  deleteSupport: { thisEvent: 'notApplicable', futureEvents: 'notApplicable' },
  canChangeCalendar: false,
  canChangeAllDayForFutureEvents: false,
} satisfies Partial<EventDetails>;

function toPermissionStatus({ status }: { status: string }): PermissionStatus {
  return status === 'granted' || status === 'undetermined' ? status : 'denied';
}

/** Adapts expo-calendar to `CalendarStore`. */
export function createExpoCalendarStore(dependencies: AdapterDependencies): CalendarStore {
  const { library, platform } = dependencies;
  const platformCalendar = platform === 'ios' ? createIosCalendar(dependencies) : createAndroidCalendar(dependencies);
  // Android's module shares date formatters between threads, so concurrent calls can corrupt a date. One task is a
  // whole operation, so no read sees a sequence half done. Calls that wait for the user are not queued.
  const enqueue = createTaskQueue();
  let pendingSystemApp: Promise<void> | null = null;

  async function getWritableOccurrence(event: CalendarEvent): Promise<StoredOccurrence> {
    const occurrence = await platformCalendar.findOccurrence(event);
    if (!occurrence) throw new EventNotFoundError(`Event ${event.key} does not exist`);
    assertWritable(occurrence.calendar);
    return occurrence;
  }

  return {
    getPermission: async () => toPermissionStatus(await library.getCalendarPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await library.requestCalendarPermissionsAsync()),

    listCalendars: () =>
      enqueue(async () => {
        const calendars = await listLibraryCalendars(library);
        const defaultCalendarId = await platformCalendar.findDefaultCalendarId(calendars);
        return calendars.map((calendar) => toDeviceCalendar(calendar, defaultCalendarId));
      }),

    async listEvents(calendarIds, range) {
      if (calendarIds.length === 0) return { events: [], isComplete: true };
      return enqueue(() => platformCalendar.listEvents(calendarIds, range));
    },

    getEventDetails: (event) =>
      enqueue(async () => {
        const occurrence = await platformCalendar.findOccurrence(event);
        if (!occurrence) return null;
        const details = await occurrence.getDetails();
        return occurrence.calendar.allowsModifications ? details : { ...details, ...READ_ONLY_CAPABILITIES };
      }),

    createEvent: (newEvent) =>
      enqueue(async () => {
        assertWritable(await getLibraryCalendar(library, newEvent.calendarId));
        return platformCalendar.createEvent(newEvent);
      }),

    updateEvent: (event, requestedChanges, scope) =>
      enqueue(async () => {
        const occurrence = await getWritableOccurrence(event);
        const changes = getEffectiveChanges(occurrence.event, requestedChanges);
        if (!changes) return;
        if (changes.calendarId !== undefined) assertWritable(await getLibraryCalendar(library, changes.calendarId));
        await occurrence.update(changes, scope);
      }),

    deleteEvent: (event, scope) => enqueue(async () => (await getWritableOccurrence(event)).delete(scope)),

    openInSystemApp(event) {
      // Neither platform accepts a second call while the user is still in the first.
      pendingSystemApp ??= platformCalendar.openInSystemApp(event).finally(() => {
        pendingSystemApp = null;
      });
      return pendingSystemApp;
    },
  };
}
