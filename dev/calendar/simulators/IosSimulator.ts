import type { CalendarLibrary, EventInput, LibraryEvent, OccurrenceOptions } from '@/services/calendar/CalendarLibrary';

import {
  createEventRow,
  formatNativeDate,
  isSeriesRow,
  MILLISECONDS_PER_UTC_DAY,
  parseNativeDate,
  type EventRow,
} from './eventRow';
import { formatUntil, listRuleStarts, listStarts, parseRule, replaceRuleEnd } from './rrule';
import { createCodedError, SimulatedDevice } from './SimulatedDevice';

/** `start` is in the row's own terms, so it is a UTC midnight for an all-day row. */
type Occurrence = { row: EventRow; start: number };

const MAX_QUERY_MILLISECONDS = 1461 * MILLISECONDS_PER_UTC_DAY;

function toLocalMidnight(utcMidnight: number): number {
  const date = new Date(utcMidnight);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime();
}

function toUtcMidnight(localInstant: number): number {
  const date = new Date(localInstant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

/** An all-day event has no time zone: it starts at midnight wherever the device is. */
function getInstants({ row, start }: Occurrence): { start: number; end: number } {
  const end = start + row.end - row.start;
  return row.allDay ? { start: toLocalMidnight(start), end: toLocalMidnight(end) - 1000 } : { start, end };
}

function serialize(occurrence: Occurrence): LibraryEvent & { url: string | null } {
  const { row } = occurrence;
  const { start, end } = getInstants(occurrence);
  const rule = row.rule ? parseRule(row.rule) : null;
  return {
    id: row.id,
    calendarId: row.calendarId,
    title: row.title ?? undefined,
    location: row.location ?? undefined,
    notes: row.notes,
    startDate: formatNativeDate(start, row),
    endDate: formatNativeDate(end, row),
    allDay: row.allDay,
    // A localised abbreviation, which the module does not accept as input.
    timeZone: row.allDay ? null : '標準時',
    url: row.url && decodeURI(row.url),
    alarms: row.alarms.length > 0 ? row.alarms.map((alarm) => ({ relativeOffset: 0, ...alarm })) : undefined,
    availability: row.availability,
    status: row.status,
    isDetached: row.originalId !== null,
    recurrenceRule: rule && {
      frequency: rule.frequency,
      interval: rule.interval ?? 1,
      occurrence: rule.until === null ? rule.count : 0,
      endDate: rule.until === null ? undefined : new Date(rule.until).toISOString(),
    },
  };
}

function getInputDates(occurrence: Occurrence, input: EventInput) {
  const stored = getInstants(occurrence);
  const start = input.startDate === undefined ? stored.start : parseNativeDate(input.startDate);
  const end = input.endDate === undefined ? stored.end : parseNativeDate(input.endDate);
  if (end < start) throw new Error('The start date must be before the end date');
  const days = { start: toUtcMidnight(start), end: toUtcMidnight(Math.max(start, end - 1)) + MILLISECONDS_PER_UTC_DAY };
  if (input.allDay) return days;
  // The module assigns the dates before it clears `isAllDay`.
  return occurrence.row.allDay
    ? { start: toLocalMidnight(days.start), end: toLocalMidnight(days.end) - 1000 }
    : { start, end };
}

/** Omitted text, `allDay`, `alarms` and `availability` are reset, as in the module's `initializeEvent`. */
function applyInput(occurrence: Occurrence, input: EventInput & { url?: string }): EventRow {
  const { row } = occurrence;
  if (Object.values(input).some((value) => value === null)) throw new Error('A field cannot be null');
  if (input.timeZone !== undefined && !/^(UTC|\w+\/[\w/+-]+)$/.test(input.timeZone)) {
    throw new Error(`Invalid time zone: ${input.timeZone}`);
  }
  return {
    ...row,
    ...getInputDates(occurrence, input),
    calendarId: input.calendarId ?? row.calendarId,
    title: input.title ?? '',
    location: input.location ?? '',
    hasLocationCoordinates: false,
    notes: input.notes ?? '',
    allDay: input.allDay ?? false,
    availability: input.availability ?? 'notSupported',
    timeZone: input.allDay ? 'UTC' : (input.timeZone ?? row.timeZone),
    url: input.url ?? row.url,
    rule: input.recurrenceRule ? `FREQ=${input.recurrenceRule.frequency.toUpperCase()}` : row.rule,
    // A location is read as `coord` but written from `coords`, so it never survives.
    alarms: (input.alarms ?? []).map(({ absoluteDate, relativeOffset }) =>
      absoluteDate ? { absoluteDate } : { relativeOffset: Math.trunc(relativeOffset ?? 0) },
    ),
  };
}

/** expo-calendar's legacy module over EventKit, written from the module's source. */
export class IosSimulator extends SimulatedDevice {
  readonly platform = 'ios';

  readonly library: CalendarLibrary = {
    ...this.definePermissionCalls(),
    getCalendarsAsync: this.defineCall('getCalendarsAsync', (entityType?: string) => {
      if (entityType !== 'event') throw new Error('REMINDERS permission is required to do this operation');
      return this.calendars.map(({ id, title, color, source, allowsModifications }) => ({
        id,
        title,
        color,
        source,
        allowsModifications,
      }));
    }),
    getDefaultCalendarAsync: this.defineCall('getDefaultCalendarAsync', () => {
      const calendar = this.calendars.find(({ isPrimary }) => isPrimary);
      if (!calendar) throw new Error('Could not find the default calendar');
      return calendar;
    }),
    getEventsAsync: this.defineCall('getEventsAsync', (calendarIds: string[], startDate: Date, endDate: Date) =>
      this.listOccurrences(calendarIds, startDate.getTime(), endDate.getTime()).map(serialize),
    ),
    getEventAsync: this.defineCall('getEventAsync', (id: string, options?: OccurrenceOptions) =>
      serialize(this.getOccurrence(id, options)),
    ),
    getAttendeesForEventAsync: this.defineCall('getAttendeesForEventAsync', (id: string) =>
      this.getOccurrence(id).row.attendees.map(() => ({})),
    ),
    createEventAsync: this.defineCall('createEventAsync', (calendarId: string, input: EventInput) => {
      this.assertWritable(calendarId);
      const row = createEventRow({ id: this.createId(), calendarId, start: 0, end: 0 });
      return this.saveRow(applyInput({ row, start: 0 }, input)).id;
    }),
    updateEventAsync: this.defineCall(
      'updateEventAsync',
      (id: string, input: EventInput, options?: OccurrenceOptions) =>
        this.updateOccurrence(this.getOccurrence(id, options), input, options?.futureEvents ?? false),
    ),
    deleteEventAsync: this.defineCall('deleteEventAsync', (id: string, options?: OccurrenceOptions) => {
      const occurrence = this.findOccurrence(id, options);
      if (occurrence) this.deleteOccurrence(occurrence, options?.futureEvents ?? false);
    }),
    editEventInCalendarAsync: this.defineCall(
      'editEventInCalendarAsync',
      (parameters: { id: string; instanceStartDate?: string }) => this.getOccurrence(parameters.id, parameters).row.id,
    ),
    getCalendarHandle: () => Promise.reject(new Error('The iOS simulator does not implement the class API')),
  };

  private listOccurrences(calendarIds: string[], rangeStart: number, requestedEnd: number): Occurrence[] {
    if (calendarIds.length === 0)
      throw new Error('getEventsAsync must be called with a non-empty array of calendarIds');
    const rangeEnd = Math.min(requestedEnd, rangeStart + MAX_QUERY_MILLISECONDS);
    const hasKnownId = this.calendars.some(({ id }) => calendarIds.includes(id));
    return this.rows
      .filter(({ calendarId }) => !hasKnownId || calendarIds.includes(calendarId))
      .flatMap((row) => listStarts(row, rangeEnd + MILLISECONDS_PER_UTC_DAY).map((start) => ({ row, start })))
      .filter((occurrence) => {
        const { start, end } = getInstants(occurrence);
        return start <= rangeEnd && Math.max(start, end) >= rangeStart;
      })
      .sort((first, second) => first.start - second.start);
  }

  /** Without `instanceStartDate`, this is the first occurrence. */
  private findOccurrence(id: string, options?: OccurrenceOptions): Occurrence | undefined {
    const row = this.findRow(id);
    if (!row || !options?.instanceStartDate) return row && { row, start: row.start };
    const instanceStart = parseNativeDate(options.instanceStartDate);
    return listStarts(row, instanceStart + MILLISECONDS_PER_UTC_DAY)
      .map((start) => ({ row, start }))
      .find((occurrence) => getInstants(occurrence).start === instanceStart);
  }

  private getOccurrence(id: string, options?: OccurrenceOptions): Occurrence {
    const occurrence = this.findOccurrence(id, options);
    if (!occurrence) throw createCodedError('ERR_EVENT_NOT_FOUND', `Event with id ${id} could not be found`);
    return occurrence;
  }

  private assertWritable(calendarId: string): void {
    const calendar = this.calendars.find(({ id }) => id === calendarId);
    if (!calendar?.allowsModifications) throw new Error(`Calendar ${calendarId} is missing or read-only`);
  }

  private updateOccurrence(occurrence: Occurrence, input: EventInput, isFutureSpan: boolean): string {
    const { row, start } = occurrence;
    const updatedRow = applyInput(occurrence, input);
    this.assertWritable(row.calendarId);
    this.assertWritable(updatedRow.calendarId);
    if (!isSeriesRow(row) || (isFutureSpan && start === row.start)) return this.saveRow(updatedRow).id;

    const id = this.createId();
    if (isFutureSpan && row.rule) {
      const { count } = parseRule(row.rule);
      const earlierCount = listRuleStarts(row, start - 1).length;
      const rule = count === null ? row.rule : replaceRuleEnd(row.rule, `COUNT=${count - earlierCount}`);
      this.saveRow({ ...updatedRow, id, rule: input.recurrenceRule ? updatedRow.rule : rule });
      this.truncateSeries(row, row.rule, start);
    } else {
      this.saveRow({ ...updatedRow, id, rule: null, additionalStarts: [], originalId: row.id, originalStart: start });
      this.deleteOccurrence(occurrence, false);
    }
    return id;
  }

  private deleteOccurrence({ row, start }: Occurrence, isFutureSpan: boolean): void {
    this.assertWritable(row.calendarId);
    if (!isSeriesRow(row)) return this.removeRow(row.id);
    if (!isFutureSpan || !row.rule)
      return void this.saveRow({ ...row, excludedStarts: [...row.excludedStarts, start] });
    this.rows = this.rows.filter((other) => other.originalId !== row.id || (other.originalStart ?? 0) < start);
    if (start === row.start) this.removeRow(row.id);
    else this.truncateSeries(row, row.rule, start);
  }

  private truncateSeries(row: EventRow, rule: string, start: number): void {
    this.saveRow({ ...row, rule: replaceRuleEnd(rule, `UNTIL=${formatUntil(start - 1000)}`) });
  }
}
