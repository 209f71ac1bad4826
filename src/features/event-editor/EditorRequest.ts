import type { Day } from '@/domain/dates/day';
import type { WriteScope } from '@/domain/events/eventChanges';
import type { EventDetails } from '@/services/calendar/CalendarStore';

/** Without `minuteOfDay` the editor chooses the time. */
export type CreateRequest = { mode: 'create'; day: Day; minuteOfDay?: number };

export type EditRequest = { mode: 'edit'; details: EventDetails; scope: WriteScope };

export type EditorRequest = CreateRequest | EditRequest;

export type EditLimits = { canChangeSchedule: boolean; canChangeAllDay: boolean; canChangeCalendar: boolean };

export function getEditLimits(request: EditorRequest): EditLimits {
  if (request.mode === 'create') return { canChangeSchedule: true, canChangeAllDay: true, canChangeCalendar: true };
  const { details, scope } = request;
  const isSupported = details.editSupport[scope] === 'supported';
  return {
    canChangeSchedule: isSupported,
    canChangeAllDay: isSupported && (scope === 'thisEvent' || details.canChangeAllDayForFutureEvents),
    canChangeCalendar: isSupported && details.canChangeCalendar,
  };
}
