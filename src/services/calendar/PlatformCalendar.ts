import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { EventChanges, NewEvent, WriteScope } from '@/domain/events/eventChanges';

import type { LibraryCalendar } from './CalendarLibrary';
import type { CalendarStore, EventDetails } from './CalendarStore';

/** An occurrence as it was just read, with the writes that are based on that read. */
export type StoredOccurrence = {
  event: CalendarEvent;
  calendar: LibraryCalendar;
  getDetails(): Promise<EventDetails>;
  update(changes: EventChanges, scope: WriteScope): Promise<void>;
  delete(scope: WriteScope): Promise<void>;
};

/** The part of the adapter that differs between iOS and Android. */
export type PlatformCalendar = Pick<CalendarStore, 'listEvents' | 'openInSystemApp'> & {
  findDefaultCalendarId(calendars: LibraryCalendar[]): Promise<string | null>;
  /** Resolves to null only when the occurrence is known to be gone. A failed read rejects. */
  findOccurrence(event: CalendarEvent): Promise<StoredOccurrence | null>;
  createEvent(newEvent: NewEvent): Promise<CalendarEvent>;
};
