import { addDays } from '@/domain/dates/day';
import { getLocalDay } from '@/domain/dates/instant';
import { getScheduleRange, type CalendarEvent } from '@/domain/events/calendarEvent';

import type { LibraryCalendar, LibraryEvent } from '../CalendarLibrary';
import { isHiddenBySystem } from '../calendarMapping';
import { ANDROID_ALL_DAY_ENCODING, getRawDate, parseInstant, requireCalendarEvent } from '../eventMapping';
import { findLibraryEvent, getLibraryCalendar } from '../libraryCalls';
import type { AndroidContext, AndroidTarget } from './AndroidContext';
import { listSeries, queryCalendar } from './reading';

export const DAYS_PER_13_MONTHS = 397;

/** A recurring row stores a duration, so the library reports no end. A series of RDATEs has no visible rule. */
export const isRecurringRow = (row: LibraryEvent) => Boolean(row.recurrenceRule) || row.endDate === '';

/** The provider lists nothing for a hidden calendar, so an empty result there proves nothing. */
function assertListable(calendar: LibraryCalendar): void {
  if (isHiddenBySystem(calendar)) throw new Error(`Calendar ${calendar.id} is hidden, so its events cannot be listed`);
}

/** Tells a series with no visible rule from a single event that another app has moved. */
async function hasSeveralOccurrences(context: AndroidContext, row: LibraryEvent, listedEvent: CalendarEvent) {
  const rowStart = parseInstant(row.startDate);
  const listedStart = parseInstant(listedEvent.rawStartDate);
  const { starts } = await listSeries(context, row, {
    firstDay: getLocalDay(Math.min(rowStart, listedStart)),
    lastDay: addDays(getLocalDay(Math.max(rowStart, listedStart)), DAYS_PER_13_MONTHS),
  });
  return starts.some((start) => start !== rowStart);
}

async function findListedOccurrence(context: AndroidContext, row: LibraryEvent, listedEvent: CalendarEvent) {
  const sources = await queryCalendar(context, row.calendarId, getScheduleRange(listedEvent.schedule));
  const occurrences = sources
    .filter((source) => source.id === row.id && source.status !== 'canceled')
    .map((source) => requireCalendarEvent(source, ANDROID_ALL_DAY_ENCODING));
  return occurrences.find(({ key }) => key === listedEvent.key) ?? null;
}

/** Reads and classifies the occurrence again. Resolves to null when it is known to be gone. */
export async function findTarget(context: AndroidContext, listedEvent: CalendarEvent): Promise<AndroidTarget | null> {
  const row = await findLibraryEvent(context.library, listedEvent.id);
  if (!row) return null;
  const calendar = await getLibraryCalendar(context.library, row.calendarId);

  if (!isRecurringRow(row)) {
    const event = requireCalendarEvent(row, ANDROID_ALL_DAY_ENCODING);
    if (row.originalId) return { kind: 'exception', row, event, calendar };
    if (getRawDate(row.startDate) === listedEvent.rawStartDate) return { kind: 'single', row, event, calendar };
    // The event was a series when it was listed, and the row that is left is a different occurrence.
    if (listedEvent.recurrence) return null;
    assertListable(calendar);
    if (!(await hasSeveralOccurrences(context, row, listedEvent))) return { kind: 'single', row, event, calendar };
  }

  assertListable(calendar);
  const event = await findListedOccurrence(context, row, listedEvent);
  return event && { kind: row.originalId ? 'exception' : 'series', row, event, calendar };
}

export function isFirstOccurrence({ row, event }: AndroidTarget): boolean {
  return getRawDate(row.startDate) === event.rawStartDate;
}

/** The provider links an exception by a sync id, which a local calendar lacks, and refuses one without an RRULE. */
export function canHaveExceptions({ calendar, row }: AndroidTarget): boolean {
  return !calendar.source?.isLocalAccount && Boolean(row.recurrenceRule);
}

/** The library rejects when a guest has no name, so a failed lookup counts as having guests. */
export async function hasGuests({ library }: AndroidContext, { row, calendar }: AndroidTarget): Promise<boolean> {
  const attendees = await library.getAttendeesForEventAsync(row.id).catch(() => null);
  const ownerAddress = calendar.ownerAccount?.toLowerCase();
  return attendees?.some(({ email }) => !email || email.toLowerCase() !== ownerAddress) ?? true;
}
