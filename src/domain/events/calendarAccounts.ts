import type { DeviceCalendar } from './deviceCalendar';

export type CalendarAccount = { source: string; calendars: DeviceCalendar[] };

/**
 * Accounts with a writable calendar come first, and so do writable calendars within an account. Names decide the
 * rest, because the store's own order can differ between reads.
 */
export function groupCalendarsByAccount(calendars: readonly DeviceCalendar[]): CalendarAccount[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const sortedCalendars = [...calendars].sort(
    (first, second) =>
      Number(second.allowsModifications) - Number(first.allowsModifications) ||
      collator.compare(first.source, second.source) ||
      collator.compare(first.title, second.title),
  );
  const sources = new Set(sortedCalendars.map(({ source }) => source));
  return [...sources].map((source) => ({
    source,
    calendars: sortedCalendars.filter((calendar) => calendar.source === source),
  }));
}
