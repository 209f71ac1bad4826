// Calendars hold data from many apps and servers. These functions turn whatever is stored into valid domain values.
import type { Day } from '@/domain/dates/day';
import type { Instant } from '@/domain/dates/instant';
import type { AllDaySchedule, TimedSchedule } from '@/domain/events/calendarEvent';

// eslint-disable-next-line no-restricted-syntax -- Calendar colours are data and do not follow the theme.
export const DEFAULT_CALENDAR_COLOR = '#7A8FA6';

export function normalizeColor(color: string | null | undefined): string {
  return color && /^#[0-9a-f]{6}$/i.test(color) ? color : DEFAULT_CALENDAR_COLOR;
}

export function normalizeOptionalText(text: string | null | undefined): string | null {
  return text || null;
}

export function createTimedSchedule(startDate: Instant, endDate: Instant): TimedSchedule {
  return { allDay: false, startDate, endDate: Math.max(startDate, endDate) };
}

export function createAllDaySchedule(startDate: Day, endDate: Day): AllDaySchedule {
  return { allDay: true, startDate, endDate: endDate < startDate ? startDate : endDate };
}

export function createEventKey(id: string, rawStartDate: string): string {
  return `${id}@${rawStartDate}`;
}
