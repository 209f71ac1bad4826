import type { Services } from '@/services/Services';

import { createCalendarsStore } from './calendarsStore';
import { createDeviceStore } from './deviceStore';
import { createEventsStore, type EventsStore } from './eventsStore';
import { createPlannerStore } from './plannerStore';
import { createPreferencesStore } from './preferencesStore';
import { createStampsStore } from './stampsStore';
import { loadStorage } from './storage';
import { createToastStore } from './toastStore';

export type AppStores = Awaited<ReturnType<typeof createAppStores>>;

/** Resolves once the first screen can be chosen: the stored data is loaded and the permission is known. */
export async function createAppStores({ calendarStore, openDatabase, device: deviceService }: Services) {
  const storage = await loadStorage(openDatabase);
  const preferences = createPreferencesStore(storage);
  const device = createDeviceStore(deviceService);

  // The library's error codes for a missing permission differ by platform, so any failure checks it again.
  const events: EventsStore = createEventsStore(calendarStore, () => void calendars.getState().checkPermission());
  const calendars = createCalendarsStore({
    calendarStore,
    storage,
    reloadEvents: events.getState().reloadEvents,
    onHolidayCalendarHidden() {
      const { holidayNoticeStatus, recordPreferences } = preferences.getState();
      if (holidayNoticeStatus === 'unused') recordPreferences({ holidayNoticeStatus: 'pending' });
    },
  });
  await calendars.getState().checkPermission();

  return {
    preferences,
    device,
    calendars,
    events,
    planner: createPlannerStore(preferences, device),
    stamps: createStampsStore(storage),
    toast: createToastStore(),
  };
}
