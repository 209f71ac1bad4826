import type { CalendarEvent } from '@/domain/events/calendarEvent';

import { IOS_ALARM_ENCODING, summarizeAlarms } from '../alarms';
import type { LibraryEvent } from '../CalendarLibrary';
import type { EventDetails } from '../CalendarStore';

/** One occurrence, as the library returned it and as the app sees it. */
export type IosTarget = { stored: LibraryEvent; event: CalendarEvent };

export const isRecurring = (stored: LibraryEvent) => Boolean(stored.recurrenceRule || stored.isDetached);

export const hasFutureScope = (stored: LibraryEvent) => Boolean(stored.recurrenceRule && !stored.isDetached);

/** Every update rewrites all alarms. The library drops an alarm's location and accepts only whole minutes. */
export function canRewriteAlarms({ alarms }: LibraryEvent): boolean {
  return (alarms ?? []).every((alarm) => !alarm.structuredLocation && Number.isInteger(alarm.relativeOffset ?? 0));
}

export function getDetails({ stored, event }: IosTarget): EventDetails {
  const canEdit = canRewriteAlarms(stored);
  const editSupport = canEdit ? 'supported' : 'systemApp';
  return {
    event,
    isRecurring: isRecurring(stored),
    ...summarizeAlarms(stored.alarms, IOS_ALARM_ENCODING),
    editSupport: { thisEvent: editSupport, futureEvents: hasFutureScope(stored) ? editSupport : 'notApplicable' },
    deleteSupport: { thisEvent: 'supported', futureEvents: hasFutureScope(stored) ? 'supported' : 'notApplicable' },
    canChangeCalendar: canEdit && !isRecurring(stored),
    canChangeAllDayForFutureEvents: canEdit && hasFutureScope(stored),
  };
}
