import { fireEvent, screen } from '@testing-library/react-native';

import type { CalendarStore } from '@/services/calendar/CalendarStore';

import type { FixtureEvent } from '../calendar/fixture';
import { createTimedEvent } from './fixtures';
import { renderApp, type AppOptions } from './renderApp';
import { pressTestId } from './userActions';

export async function pressTestIds(...testIds: string[]) {
  for (const testId of testIds) await pressTestId(testId);
}

export const typeText = (testId: string, text: string) => fireEvent.changeText(screen.getByTestId(testId), text);

/** Returns what the device's calendars hold in 2027, in order of start. */
export async function listStoredEvents(store: CalendarStore) {
  const calendarIds = (await store.listCalendars()).map(({ id }) => id);
  const { events } = await store.listEvents(calendarIds, { firstDay: '2027-01-01', lastDay: '2027-12-31' });
  return events.sort((first, second) => +new Date(first.schedule.startDate) - +new Date(second.schedule.startDate));
}

export const listStoredTitles = async (store: CalendarStore) =>
  (await listStoredEvents(store)).map(({ title }) => title);

export async function openNewEvent(options?: AppOptions) {
  const app = await renderApp(options);
  await pressTestId('add-event-button');
  return app;
}

/** Launches the app with the event "Dentist" at 11:00 today, and opens its detail from the day view. */
export async function openDentistDetail(overrides?: Partial<FixtureEvent>, options?: AppOptions) {
  const event = createTimedEvent('Dentist', '2027-04-14T11:00', '2027-04-14T12:00', overrides);
  const app = await renderApp({ events: [event], ...options });
  await pressTestIds('view-day', 'event-Dentist');
  return { ...app, event };
}

/** Makes today's "Dentist" the second of three weekly occurrences. */
export const WEEKLY_SERIES: Partial<FixtureEvent> = {
  startDate: new Date('2027-04-07T11:00').toISOString(),
  endDate: new Date('2027-04-07T12:00').toISOString(),
  recurrenceRule: { frequency: 'weekly', count: 3 },
};
