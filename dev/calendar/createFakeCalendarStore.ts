import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { WriteScope } from '@/domain/events/eventChanges';
import { isHolidayCalendar } from '@/domain/events/holidayCalendar';
import {
  EventNotFoundError,
  SystemAppRequiredError,
  type CalendarStore,
  type EventDetails,
  type PermissionStatus,
  type WriteSupport,
} from '@/services/calendar/CalendarStore';
import { normalizeColor } from '@/services/calendar/storedValues';

import { toCalendarEvent, type FakeEvent } from './fakeEvent';
import { FakeEventTable, type LocatedOccurrence } from './FakeEventTable';
import type { FixtureCalendar, FixtureEvent, PreviewFixture } from './fixture';

export type FakeCalendarStore = CalendarStore & {
  setPermission(status: PermissionStatus): void;
  setShouldFailReads(shouldFail: boolean): void;
  setShouldFailWrites(shouldFail: boolean): void;
  setReadDelay(milliseconds: number): void;
  setCalendars(calendars: FixtureCalendar[]): void;
  /** Adds an event, or replaces the one with the same id, as another app would. */
  addExternalEvent(event: FixtureEvent): void;
  removeExternalEvent(id: string): void;
  /** Returns the arguments of every `openInSystemApp` call. */
  getOpenedEvents(): CalendarEvent[];
};

function toDeviceCalendar(calendar: FixtureCalendar): DeviceCalendar {
  const { id, allowsModifications, isSystemDefault = false, isHiddenBySystem = false } = calendar;
  const identity = { title: calendar.title ?? '', source: calendar.source ?? '', allowsModifications };
  const color = normalizeColor(calendar.color);
  return { id, ...identity, color, isHolidayLike: isHolidayCalendar(identity), isSystemDefault, isHiddenBySystem };
}

/** An in-memory `CalendarStore` for the preview and for tests. */
export function createFakeCalendarStore(fixture: PreviewFixture): FakeCalendarStore {
  let { permission = 'granted', shouldFailReads = false, shouldFailWrites = false, readDelayMs = 0 } = fixture;
  let calendars = fixture.calendars.map(toDeviceCalendar);
  const openedEvents: CalendarEvent[] = [];
  const table = new FakeEventTable();
  for (const event of fixture.events) table.importEvent(event);

  const findCalendar = (id: string) => calendars.find((calendar) => calendar.id === id);

  function assertReadable() {
    if (permission !== 'granted') throw new Error(`Calendar permission is ${permission}`);
    if (shouldFailReads) throw new Error('Read failed because shouldFailReads is true');
  }

  function assertWritable(calendarId: string) {
    if (permission !== 'granted') throw new Error(`Calendar permission is ${permission}`);
    if (shouldFailWrites) throw new Error('Write failed because shouldFailWrites is true');
    if (!findCalendar(calendarId)?.allowsModifications) throw new Error(`Calendar ${calendarId} is not writable`);
  }

  /** Reads before the delay, so that a slow result is also a stale one. */
  async function readWithDelay<Result>(read: () => Result): Promise<Result> {
    try {
      assertReadable();
      return read();
    } finally {
      if (readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, readDelayMs));
    }
  }

  function findOccurrence(event: CalendarEvent): LocatedOccurrence | null {
    const occurrence = table.findOccurrence(event);
    return occurrence && findCalendar(occurrence.storedEvent.calendarId) ? occurrence : null;
  }

  function getSupport({ calendarId, rule, requiresSystemApp }: FakeEvent): Record<WriteScope, WriteSupport> {
    const writableSupport = requiresSystemApp ? 'systemApp' : 'supported';
    const support = findCalendar(calendarId)?.allowsModifications ? writableSupport : 'notApplicable';
    return { thisEvent: support, futureEvents: rule ? support : 'notApplicable' };
  }

  function toEventDetails({ storedEvent, schedule }: LocatedOccurrence): EventDetails {
    const support = getSupport(storedEvent);
    return {
      event: toCalendarEvent(storedEvent, schedule),
      isRecurring: storedEvent.rule !== null,
      alarmOffsets: [...new Set(storedEvent.alarmOffsets)].sort((first, second) => first - second),
      otherAlarmCount: storedEvent.otherAlarmCount,
      editSupport: support,
      deleteSupport: support,
      canChangeCalendar: storedEvent.rule === null && support.thisEvent === 'supported',
      canChangeAllDayForFutureEvents: support.futureEvents === 'supported',
    };
  }

  function getWritableOccurrence(event: CalendarEvent): LocatedOccurrence {
    const occurrence = findOccurrence(event);
    if (!occurrence) throw new EventNotFoundError(`Event ${event.key} does not exist`);
    assertWritable(occurrence.storedEvent.calendarId);
    if (occurrence.storedEvent.requiresSystemApp) {
      throw new SystemAppRequiredError(`Event ${event.key} has requiresSystemApp set`);
    }
    return occurrence;
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission !== 'granted') permission = fixture.permissionResponse ?? 'granted';
      return permission;
    },
    async listCalendars() {
      assertReadable();
      return [...calendars];
    },
    listEvents: (calendarIds, range) =>
      readWithDelay(() => {
        const readableIds = calendarIds.filter((id) => findCalendar(id)?.isHiddenBySystem === false);
        return table.listEvents(new Set(readableIds), range);
      }),
    getEventDetails: (event) =>
      readWithDelay(() => {
        const occurrence = findOccurrence(event);
        return occurrence && toEventDetails(occurrence);
      }),
    async createEvent(newEvent) {
      assertWritable(newEvent.calendarId);
      return table.createEvent(newEvent);
    },
    async updateEvent(event, changes, scope) {
      const occurrence = getWritableOccurrence(event);
      const { calendarId, rule } = occurrence.storedEvent;
      if (changes.calendarId !== undefined && changes.calendarId !== calendarId) {
        if (rule) throw new SystemAppRequiredError(`Recurring event ${event.key} cannot change calendar`);
        assertWritable(changes.calendarId);
      }
      table.updateOccurrence(occurrence, changes, scope);
    },
    deleteEvent: async (event, scope) => table.deleteOccurrence(getWritableOccurrence(event), scope),
    async openInSystemApp(event) {
      openedEvents.push(event);
    },

    setPermission(status) {
      permission = status;
    },
    setShouldFailReads(shouldFail) {
      shouldFailReads = shouldFail;
    },
    setShouldFailWrites(shouldFail) {
      shouldFailWrites = shouldFail;
    },
    setReadDelay(milliseconds) {
      readDelayMs = milliseconds;
    },
    setCalendars(fixtureCalendars) {
      calendars = fixtureCalendars.map(toDeviceCalendar);
    },
    addExternalEvent: (event) => table.importEvent(event),
    removeExternalEvent: (id) => table.removeEvent(id),
    getOpenedEvents: () => [...openedEvents],
  };
}
