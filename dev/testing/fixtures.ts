import type { Day } from '@/domain/dates/day';

import type { FixtureCalendar, FixtureEvent } from '../calendar/fixture';

export const PERSONAL_CALENDAR: FixtureCalendar = {
  id: 'personal',
  title: 'Personal',
  color: '#EC6F9B',
  source: 'iCloud',
  allowsModifications: true,
};
export const WORK_CALENDAR: FixtureCalendar = {
  id: 'work',
  title: 'Work',
  color: '#4A86E0',
  source: 'Office',
  allowsModifications: true,
};
export const HOLIDAY_CALENDAR: FixtureCalendar = {
  id: 'holidays',
  title: 'Holidays in Japan',
  color: '#D9534F',
  source: 'Subscribed',
  allowsModifications: false,
};

/** `start` and `end` are local times such as `2027-04-14T10:00`, or ISO instants. The title is also the id. */
export function createTimedEvent(
  title: string,
  start: string,
  end: string,
  overrides: Partial<FixtureEvent> = {},
): FixtureEvent {
  const [startDate, endDate] = [new Date(start).toISOString(), new Date(end).toISOString()];
  return { id: title, calendarId: PERSONAL_CALENDAR.id, title, allDay: false, startDate, endDate, ...overrides };
}

export function createAllDayEvent(
  title: string,
  firstDay: Day,
  lastDay: Day = firstDay,
  overrides: Partial<FixtureEvent> = {},
): FixtureEvent {
  return {
    id: title,
    calendarId: PERSONAL_CALENDAR.id,
    title,
    allDay: true,
    startDate: firstDay,
    endDate: lastDay,
    ...overrides,
  };
}
