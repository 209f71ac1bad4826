import type { CalendarEvent } from '@/domain/events/calendarEvent';

import type { AdapterDependencies, CalendarHandle, LibraryCalendar, LibraryEvent } from '../CalendarLibrary';

export type AndroidContext = AdapterDependencies & {
  /** A handle holds only a calendar's id for queries, so it is fetched once. */
  handlesByCalendarId: Map<string, CalendarHandle>;
};

export type AndroidTarget = {
  /** An exception is an occurrence that was edited on its own. It has its own row, linked by `originalId`. */
  kind: 'single' | 'series' | 'exception';
  /** The provider's Events row. For a series, its dates are not those of the occurrence. */
  row: LibraryEvent;
  event: CalendarEvent;
  calendar: LibraryCalendar;
};
