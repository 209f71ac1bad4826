import { ExpoCalendar } from 'expo-calendar';
import * as LegacyCalendar from 'expo-calendar/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import type { CalendarLibrary, EventInput } from './CalendarLibrary';
import type { CalendarStore } from './CalendarStore';
import { createExpoCalendarStore } from './createExpoCalendarStore';

// The library declares string enums where `EventInput` has the same values as plain strings.
const toLegacyInput = (input: EventInput) => input as Partial<LegacyCalendar.Event>;

const library: CalendarLibrary = {
  getCalendarPermissionsAsync: LegacyCalendar.getCalendarPermissionsAsync,
  requestCalendarPermissionsAsync: LegacyCalendar.requestCalendarPermissionsAsync,
  getCalendarsAsync: LegacyCalendar.getCalendarsAsync,
  getDefaultCalendarAsync: LegacyCalendar.getDefaultCalendarAsync,
  getEventsAsync: LegacyCalendar.getEventsAsync,
  getEventAsync: LegacyCalendar.getEventAsync,
  getAttendeesForEventAsync: LegacyCalendar.getAttendeesForEventAsync,
  createEventAsync: (calendarId, input) => LegacyCalendar.createEventAsync(calendarId, toLegacyInput(input)),
  updateEventAsync: (id, input, options) => LegacyCalendar.updateEventAsync(id, toLegacyInput(input), options),
  deleteEventAsync: LegacyCalendar.deleteEventAsync,
  editEventInCalendarAsync: LegacyCalendar.editEventInCalendarAsync,
  getCalendarHandle: (id) => ExpoCalendar.get(id),
};

/** The phone's real calendars. Requires a development or release build: Expo Go lacks `ExpoCalendar`. */
export function createDeviceCalendarStore(): CalendarStore {
  return createExpoCalendarStore({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    library,
    getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    startActivity: startActivityAsync,
  });
}
