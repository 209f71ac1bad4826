import type { DeviceCalendar } from './deviceCalendar';

/** Leaves out calendars that the system hides, because the store would not return an event written to one. */
export function getWritableCalendars(calendars: readonly DeviceCalendar[]): DeviceCalendar[] {
  return calendars.filter((calendar) => calendar.allowsModifications && !calendar.isHiddenBySystem);
}

/** Falls back to the system's default, then to the first writable calendar that does not hold holidays. */
export function getDefaultCalendar(
  calendars: readonly DeviceCalendar[],
  preferredId: string | null,
): DeviceCalendar | null {
  const writableCalendars = getWritableCalendars(calendars);
  return (
    writableCalendars.find((calendar) => calendar.id === preferredId) ??
    writableCalendars.find((calendar) => calendar.isSystemDefault) ??
    writableCalendars.find((calendar) => !calendar.isHolidayLike) ??
    writableCalendars[0] ??
    null
  );
}
