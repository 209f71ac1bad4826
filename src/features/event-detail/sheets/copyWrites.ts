import type { Day } from '@/domain/dates/day';
import { createCopy, type CopySource } from '@/domain/editing/copies';
import type { CalendarEvent } from '@/domain/events/calendarEvent';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { catchWriteFailure } from '@/shared/writes/writeFailure';

/** A failure on one day does not stop the others. */
export async function writeCopies(store: CalendarStore, source: CopySource, days: Day[], calendarId: string) {
  const copies: CalendarEvent[] = [];
  const failedDays: Day[] = [];
  for (const day of days) {
    const copy = await store.createEvent(createCopy(source, day, calendarId)).catch(() => null);
    if (copy) copies.push(copy);
    else failedDays.push(day);
  }
  return { copies, failedDays };
}

/** Resolves to the copies that could not be deleted. */
export async function deleteCopies(store: CalendarStore, copies: CalendarEvent[]): Promise<CalendarEvent[]> {
  const remainingCopies: CalendarEvent[] = [];
  for (const copy of copies) {
    const failure = await catchWriteFailure(store.deleteEvent(copy, 'thisEvent'));
    if (failure !== null && failure !== 'notFound') remainingCopies.push(copy);
  }
  return remainingCopies;
}
