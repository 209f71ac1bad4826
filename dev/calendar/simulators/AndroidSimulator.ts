import type {
  CalendarLibrary,
  EventInput,
  LibraryEvent,
  LibraryRule,
  OccurrenceOptions,
  RuleInput,
} from '@/services/calendar/CalendarLibrary';

import {
  createEventRow,
  formatNativeDate,
  isSeriesRow,
  MILLISECONDS_PER_UTC_DAY,
  parseNativeDate,
  type EventRow,
} from './eventRow';
import { formatUntil, listStarts, parseRule, PROCESS_TIME_ZONE } from './rrule';
import { createCodedError, SimulatedDevice } from './SimulatedDevice';

type Instance = { row: EventRow; start: number; end: number };

/** The module exposes four parts of a rule, and throws on a malformed one. */
function readRule(rule: string | null): LibraryRule | null {
  if (rule === null) return null;
  const { frequency, interval, count, until } = parseRule(rule);
  if (!frequency || rule.split(';').some((part) => !part.includes('='))) throw new Error(`Malformed RRULE "${rule}"`);
  return { frequency, interval, occurrence: count, endDate: until === null ? null : new Date(until).toISOString() };
}

function writeRule({ frequency, interval, endDate, occurrence }: RuleInput): string {
  const rule = `FREQ=${frequency.toUpperCase()};INTERVAL=${interval}`;
  if (endDate !== undefined) return `${rule};UNTIL=${formatUntil(parseNativeDate(endDate))}`;
  return occurrence === undefined ? rule : `${rule};COUNT=${occurrence}`;
}

function serialize({ row, start, end }: Instance): LibraryEvent {
  const { id, calendarId, title, location, notes, allDay, timeZone, endTimeZone, availability, accessLevel } = row;
  return {
    id,
    calendarId,
    title,
    location,
    notes,
    allDay,
    timeZone,
    endTimeZone,
    availability,
    accessLevel,
    startDate: formatNativeDate(start, row),
    endDate: formatNativeDate(end, row),
    alarms: row.alarms.map((alarm) => ({ method: 'default', ...alarm })),
    recurrenceRule: readRule(row.rule),
    originalId: row.originalId,
  };
}

function getInputDates(row: EventRow, { startDate, endDate, recurrenceRule, allDay = row.allDay }: EventInput) {
  const isUnbounded = recurrenceRule && !recurrenceRule.endDate && !recurrenceRule.occurrence;
  if (isUnbounded && (!startDate || !endDate)) throw new Error('NullPointerException while computing the duration');
  if (isUnbounded && allDay) throw new Error('NumberFormatException: the duration of an all-day event is in seconds');
  if (!isUnbounded && endDate && row.hasDuration) throw new Error('Cannot have both DTEND and DURATION in an event');
  const start = startDate ? parseNativeDate(startDate) : row.start;
  const storedEnd = row.hasDuration ? start + row.end - row.start : row.end;
  const end = endDate ? parseNativeDate(endDate) : storedEnd;
  // The provider drops the UTC time of day from an all-day event.
  const truncate = (instant: number) =>
    allDay ? Math.floor(instant / MILLISECONDS_PER_UTC_DAY) * MILLISECONDS_PER_UTC_DAY : instant;
  return { start: truncate(start), end: truncate(end), allDay, hasDuration: isUnbounded || row.hasDuration };
}

/** Omitted alarms are deleted, omitted zones become the device's zone, and `calendarId` is ignored. */
function applyInput(row: EventRow, input: EventInput): EventRow {
  return {
    ...row,
    ...getInputDates(row, input),
    title: input.title ?? row.title,
    location: input.location ?? row.location,
    notes: input.notes ?? row.notes,
    availability: input.availability ?? row.availability,
    accessLevel: input.accessLevel ?? row.accessLevel,
    timeZone: input.timeZone ?? PROCESS_TIME_ZONE,
    endTimeZone: input.endTimeZone ?? PROCESS_TIME_ZONE,
    alarms: (input.alarms ?? []).map(({ relativeOffset, method }) => ({ relativeOffset, method: method ?? 'default' })),
    rule: input.recurrenceRule ? writeRule(input.recurrenceRule) : row.rule,
  };
}

/** expo-calendar's legacy module and `ExpoCalendar.listEvents` over Android's calendar provider. */
export class AndroidSimulator extends SimulatedDevice {
  readonly platform = 'android';
  /** What a cancellation does to the listing of a series that has no sync id. AOSP's provider hides the series. */
  unsyncedCancellationEffect: 'none' | 'hideSeries' = 'hideSeries';
  /** A null column in any calendar row makes the module reject the whole list. */
  hasNullCalendarColumn = false;
  /** Counts the property reads on class API events, each of which is a native call. */
  propertyReadCount = 0;
  private readonly hiddenSeriesIds = new Set<string>();

  readonly library: CalendarLibrary = {
    ...this.definePermissionCalls(),
    getCalendarsAsync: this.defineCall('getCalendarsAsync', () => {
      if (this.hasNullCalendarColumn) throw new Error('Column allowedAvailability is null');
      return this.calendars.map((calendar) => ({ isVisible: true, isSynced: true, ...calendar }));
    }),
    getDefaultCalendarAsync: () => Promise.reject(new Error('getDefaultCalendarAsync is not available on Android')),
    getEventsAsync: this.defineCall('getEventsAsync', (calendarIds: string[], startDate: Date, endDate: Date) =>
      this.listInstances(calendarIds, startDate, endDate)
        .filter(({ start, end }) => start >= startDate.getTime() && end <= endDate.getTime())
        .map(serialize),
    ),
    getCalendarHandle: this.defineCall('getCalendarHandle', (calendarId: string) => {
      if (!this.calendars.some(({ id }) => id === calendarId)) throw new TypeError('Cannot set the prototype of null');
      return {
        listEvents: this.defineCall('listEvents', (startDate: Date, endDate: Date) =>
          this.listInstances([calendarId], startDate, endDate).map((instance) => this.createSharedObject(instance)),
        ),
      };
    }),
    getEventAsync: this.defineCall('getEventAsync', (id: string) => {
      const row = this.findRow(id);
      if (!row) throw createCodedError('E_EVENT_NOT_FOUND', `Event with id ${id} could not be found`);
      return { ...serialize({ row, start: row.start, end: row.end }), ...(row.hasDuration && { endDate: '' }) };
    }),
    getAttendeesForEventAsync: this.defineCall('getAttendeesForEventAsync', (id: string) => {
      const attendees = this.findRow(id)?.attendees ?? [];
      if (attendees.some(({ name }) => name === null)) throw new Error('Column attendeeName is null');
      return attendees;
    }),
    createEventAsync: this.defineCall('createEventAsync', (calendarId: string, input: EventInput) => {
      if (!this.calendars.some(({ id }) => id === calendarId)) throw new Error(`Couldn't find calendar ${calendarId}`);
      if (!input.startDate || !input.endDate) throw new Error('createEventAsync requires a startDate and an endDate');
      const row = createEventRow({ id: this.createId(), calendarId, start: 0, end: 0, hasSyncId: false });
      return this.saveRow(applyInput(row, input)).id;
    }),
    // The options are ignored, and so is a missing row.
    updateEventAsync: this.defineCall('updateEventAsync', (id: string, input: EventInput) => {
      const row = this.findRow(id);
      // An interrupted update has deleted the alarms and not yet inserted them again.
      const alarms = this.getFailureMode() ? [] : input.alarms;
      if (row) this.saveRow(applyInput(row, { ...input, alarms }));
      if (input.startDate && input.recurrenceRule) this.hiddenSeriesIds.delete(id);
      return id;
    }),
    deleteEventAsync: this.defineCall('deleteEventAsync', (id: string, options?: OccurrenceOptions) => {
      if (options?.instanceStartDate) return this.cancelOccurrence(id, parseNativeDate(options.instanceStartDate));
      const row = this.findRow(id);
      if (!row) throw new Error(`Event with id '${id}' could not be deleted`);
      // Deleting a recurring row makes the provider expand all series again.
      if (isSeriesRow(row)) this.hiddenSeriesIds.clear();
      this.removeRow(id);
    }),
    editEventInCalendarAsync: this.defineCall('editEventInCalendarAsync', () => ({ action: 'done' })),
  };

  /** Gives every row a sync id, as an upload does. Stored cancellations then take effect. */
  completeSync(): void {
    this.rows = this.rows.map((row) => ({ ...row, hasSyncId: true }));
    this.hiddenSeriesIds.clear();
  }

  private hasSyncId({ calendarId, hasSyncId }: EventRow): boolean {
    return hasSyncId && !this.calendars.find(({ id }) => id === calendarId)?.source?.isLocalAccount;
  }

  private listInstances(calendarIds: string[], startDate: Date, endDate: Date): Instance[] {
    const visibleIds = this.calendars
      .filter(({ id, isVisible = true, isSynced = true }) => isVisible && isSynced && calendarIds.includes(id))
      .map(({ id }) => id);
    return this.rows
      .filter(({ id, calendarId }) => visibleIds.includes(calendarId) && !this.hiddenSeriesIds.has(id))
      .filter(({ status, originalId }) => status !== 'canceled' || originalId === null)
      .flatMap((row) => {
        const replacedStarts = this.rows
          .filter((other) => other.originalId === row.id && this.hasSyncId(row))
          .map((other) => other.originalStart);
        return listStarts(row, endDate.getTime())
          .filter((start) => !replacedStarts.includes(start))
          .map((start) => ({ row, start, end: start + row.end - row.start }));
      })
      .filter(({ start, end }) => Math.max(start, end) >= startDate.getTime())
      .sort((first, second) => first.start - second.start);
  }

  /** The class API tolerates an empty rule, reports the status, and never reports alarms. */
  private createSharedObject(instance: Instance): LibraryEvent {
    const row = { ...instance.row, rule: instance.row.rule || null };
    return new Proxy(
      { ...serialize({ ...instance, row }), alarms: [], status: row.status },
      {
        get: (event, property) => {
          this.propertyReadCount += 1;
          return Reflect.get(event, property);
        },
      },
    );
  }

  /** Reports success whether or not the occurrence was cancelled. */
  private cancelOccurrence(id: string, originalStart: number): void {
    const row = this.findRow(id);
    if (!row?.rule) return;
    const { calendarId } = row;
    const dates = { start: originalStart, end: originalStart };
    this.saveRow({ id: this.createId(), calendarId, ...dates, status: 'canceled', originalId: id, originalStart });
    if (!this.hasSyncId(row) && this.unsyncedCancellationEffect === 'hideSeries') this.hiddenSeriesIds.add(id);
  }
}
