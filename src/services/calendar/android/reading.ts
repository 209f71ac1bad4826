import type { DayRange } from '@/domain/dates/day';
import type { Instant } from '@/domain/dates/instant';

import type { LibraryEvent } from '../CalendarLibrary';
import type { EventListing } from '../CalendarStore';
import { ANDROID_ALL_DAY_ENCODING, parseInstant } from '../eventMapping';
import { listLibraryCalendars } from '../libraryCalls';
import { createListing, getQueryDates } from '../listing';
import type { AndroidContext } from './AndroidContext';

/** Uses the class API, because the legacy query omits every event that crosses an end of the range. */
export async function queryCalendar(
  { library, handlesByCalendarId }: AndroidContext,
  calendarId: string,
  range: DayRange,
): Promise<LibraryEvent[]> {
  const handle = handlesByCalendarId.get(calendarId) ?? (await library.getCalendarHandle(calendarId));
  handlesByCalendarId.set(calendarId, handle);
  return handle.listEvents(...getQueryDates(range));
}

/** Queries each calendar separately, because one malformed recurrence rule rejects a whole query. */
export async function listEvents(
  context: AndroidContext,
  calendarIds: string[],
  range: DayRange,
): Promise<EventListing> {
  const batches: LibraryEvent[][] = [];
  const failures: { calendarId: string; error: unknown }[] = [];
  for (const calendarId of new Set(calendarIds)) {
    try {
      batches.push(await queryCalendar(context, calendarId, range));
    } catch (error) {
      failures.push({ calendarId, error });
    }
  }
  const listing = createListing(batches.flat(), range, ANDROID_ALL_DAY_ENCODING);
  if (failures.length === 0) return listing;

  // The query also rejects for a calendar that has been removed, which is not a failure.
  const calendars = await listLibraryCalendars(context.library).catch(() => null);
  const failure = failures.find(({ calendarId }) => calendars?.some(({ id }) => id === calendarId) ?? true);
  if (!failure) return listing;
  if (batches.length === 0) throw failure.error;
  return { ...listing, isComplete: false };
}

export type SeriesListing = {
  /** The starts that the series' own row produces, ascending. */
  starts: Instant[];
  exceptions: { id: string; start: Instant }[];
};

/** Lists one series. Like every query, it covers one more day on each side of `range`. */
export async function listSeries(
  context: AndroidContext,
  series: { id: string; calendarId: string },
  range: DayRange,
): Promise<SeriesListing> {
  const listing: SeriesListing = { starts: [], exceptions: [] };
  for (const source of await queryCalendar(context, series.calendarId, range)) {
    const { id } = source;
    if ((id !== series.id && source.originalId !== series.id) || source.status === 'canceled') continue;
    const start = parseInstant(source.startDate);
    if (Number.isNaN(start)) throw new Error(`An occurrence of event ${series.id} has an unparsable startDate`);
    if (id === series.id) listing.starts.push(start);
    else listing.exceptions.push({ id, start });
  }
  return listing;
}

export function areStartsEqual(first: Instant[], second: Instant[]): boolean {
  return first.length === second.length && first.every((start, index) => start === second[index]);
}
