import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import { isHolidayCalendar } from '@/domain/events/holidayCalendar';

import type { LibraryCalendar } from './CalendarLibrary';
import { normalizeColor } from './storedValues';

export function isHiddenBySystem(calendar: LibraryCalendar): boolean {
  return calendar.isVisible === false || calendar.isSynced === false;
}

export function toDeviceCalendar(calendar: LibraryCalendar, defaultCalendarId: string | null): DeviceCalendar {
  const { id, allowsModifications, ownerAccount } = calendar;
  const title = calendar.title || calendar.name || '';
  const source = calendar.source?.name ?? '';
  return {
    id,
    title,
    color: normalizeColor(calendar.color),
    source,
    allowsModifications,
    isHolidayLike: isHolidayCalendar({ title, source, allowsModifications, ownerAccount }),
    isSystemDefault: id === defaultCalendarId,
    isHiddenBySystem: isHiddenBySystem(calendar),
  };
}
