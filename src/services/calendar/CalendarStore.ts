import type { DayRange } from '@/domain/dates/day';
import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { AlarmOffset, EventChanges, NewEvent, WriteScope } from '@/domain/events/eventChanges';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type EventListing = {
  /** Every occurrence that overlaps the range, in no particular order. */
  events: CalendarEvent[];
  /** False when a calendar or an event could not be read. `events` then holds the rest. */
  isComplete: boolean;
};

/**
 * - `supported`: the store can write it without loss.
 * - `textOnly`: the same, for title, location, notes and alarms only.
 * - `systemApp`: only the system's calendar app can write it without loss.
 * - `notApplicable`: the scope is not offered for this event.
 */
export type WriteSupport = 'supported' | 'textOnly' | 'systemApp' | 'notApplicable';

export type EventDetails = {
  /** The occurrence as it is stored now. */
  event: CalendarEvent;
  isRecurring: boolean;
  alarmOffsets: AlarmOffset[];
  /** Alarms that have no offset, such as those at a fixed date or a location. They are kept on every write. */
  otherAlarmCount: number;
  editSupport: Record<WriteScope, WriteSupport>;
  deleteSupport: Record<WriteScope, WriteSupport>;
  canChangeCalendar: boolean;
  /** False when an edit with `futureEvents` cannot switch between timed and all-day. */
  canChangeAllDayForFutureEvents: boolean;
};

/** A write found that the occurrence no longer exists. Nothing was written. */
export class EventNotFoundError extends Error {}

/** A write found that only the system's calendar app can make this change without loss. Nothing was written. */
export class SystemAppRequiredError extends Error {}

/** A write did not take full effect and could not be rolled back. A duplicate or a part of the change can remain. */
export class IncompleteWriteError extends Error {}

/** The device's calendars. A write that rejects has left the events as they were, except for `IncompleteWriteError`. */
export interface CalendarStore {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** `range` is in local days. */
  listEvents(calendarIds: string[], range: DayRange): Promise<EventListing>;
  /** Resolves to null when the occurrence no longer exists. */
  getEventDetails(event: CalendarEvent): Promise<EventDetails | null>;
  /** Resolves to the stored event, which `deleteEvent` accepts. */
  createEvent(newEvent: NewEvent): Promise<CalendarEvent>;
  updateEvent(event: CalendarEvent, changes: EventChanges, scope: WriteScope): Promise<void>;
  deleteEvent(event: CalendarEvent, scope: WriteScope): Promise<void>;
  /** Shows the occurrence in the system's calendar app. Rejects when there is no such app. */
  openInSystemApp(event: CalendarEvent): Promise<void>;
}
