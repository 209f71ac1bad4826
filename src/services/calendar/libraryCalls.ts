import type { CalendarLibrary, LibraryCalendar, LibraryEvent, OccurrenceOptions } from './CalendarLibrary';

// Without an entity type, iOS also requires the reminders permission.
const EVENT_ENTITY_TYPE = 'event';

// iOS and Android, in that order.
const EVENT_NOT_FOUND_CODES: unknown[] = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

export function listLibraryCalendars(library: CalendarLibrary): Promise<LibraryCalendar[]> {
  return library.getCalendarsAsync(EVENT_ENTITY_TYPE);
}

export async function getLibraryCalendar(library: CalendarLibrary, id: string): Promise<LibraryCalendar> {
  const calendar = (await listLibraryCalendars(library)).find((candidate) => candidate.id === id);
  if (!calendar) throw new Error(`Calendar ${id} does not exist`);
  return calendar;
}

/** Android's provider does not enforce a calendar's access level. */
export function assertWritable(calendar: LibraryCalendar): void {
  if (!calendar.allowsModifications) throw new Error(`Calendar ${calendar.id} is read-only`);
}

/** Resolves to null only when the library reports that the event does not exist. Any other failure rejects. */
export async function findLibraryEvent(
  library: CalendarLibrary,
  id: string,
  options?: OccurrenceOptions,
): Promise<LibraryEvent | null> {
  try {
    return await library.getEventAsync(id, options);
  } catch (error) {
    const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
    if (EVENT_NOT_FOUND_CODES.includes(code)) return null;
    throw error;
  }
}

/** For an idempotent `call` in a sequence that has already written something. */
export function retryOnce<Result>(call: () => Promise<Result>): Promise<Result> {
  return call().catch(call);
}
