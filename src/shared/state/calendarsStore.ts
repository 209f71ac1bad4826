import { createStore } from 'zustand';

import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { CalendarStore, PermissionStatus } from '@/services/calendar/CalendarStore';

import type { Storage } from './storage';

export type CalendarsState = {
  permission: PermissionStatus;
  /** Empty without access. A failed read keeps the previous list. */
  calendars: DeviceCalendar[];
  listStatus: 'loading' | 'loaded' | 'failed';
  visibilityById: Record<string, boolean>;
  /** Reads the permission again, and drops the calendars and events if access has gone. */
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the permission, the calendars and the visible events again. Call it after every write. */
  refreshCalendars(): Promise<void>;
  /** Applies at once. If the choice cannot be saved, reverts it and resolves to false. */
  setCalendarVisibility(calendarId: string, isVisible: boolean): Promise<boolean>;
};

export function getVisibleCalendarIds({ calendars, visibilityById }: CalendarsState): string[] {
  return calendars.filter(({ id }) => visibilityById[id]).map(({ id }) => id);
}

type Dependencies = {
  calendarStore: CalendarStore;
  storage: Storage;
  reloadEvents(calendarIds: string[]): Promise<void>;
  onHolidayCalendarHidden(): void;
};

export function createCalendarsStore({ calendarStore, storage, reloadEvents, onHolidayCalendarHidden }: Dependencies) {
  // A list that resolves after a later read has started, or after access has gone, is discarded.
  let latestReadId = 0;

  return createStore<CalendarsState>((set, get) => {
    const reloadVisibleEvents = () => reloadEvents(getVisibleCalendarIds(get()));

    function applyPermission(permission: PermissionStatus) {
      set({ permission });
      if (permission === 'granted') return;
      latestReadId++;
      set({ calendars: [], listStatus: 'loading' });
      void reloadVisibleEvents();
    }

    function applyCalendars(calendars: DeviceCalendar[]) {
      const previousVisibility = get().visibilityById;
      const visibilityById = Object.fromEntries(
        calendars.map(({ id, isHolidayLike }) => [id, previousVisibility[id] ?? !isHolidayLike]),
      );
      set({ calendars, visibilityById, listStatus: 'loaded' });
      void storage.write(({ calendarVisibility }) => calendarVisibility.synchronize(visibilityById));
      if (calendars.some(({ id, isHolidayLike }) => isHolidayLike && !(id in previousVisibility))) {
        onHolidayCalendarHidden();
      }
    }

    function applyVisibility(calendarId: string, isVisible: boolean) {
      set({ visibilityById: { ...get().visibilityById, [calendarId]: isVisible } });
      void reloadVisibleEvents();
    }

    return {
      permission: 'undetermined',
      calendars: [],
      listStatus: 'loading',
      visibilityById: storage.calendarVisibility,

      async checkPermission() {
        applyPermission(await calendarStore.getPermission().catch(() => get().permission));
        return get().permission;
      },

      async requestPermission() {
        applyPermission(await calendarStore.requestPermission().catch((): PermissionStatus => 'denied'));
        if (get().permission === 'granted') await get().refreshCalendars();
        return get().permission;
      },

      async refreshCalendars() {
        if ((await get().checkPermission()) !== 'granted') return;
        const readId = ++latestReadId;
        const calendars = await calendarStore.listCalendars().catch(() => null);
        if (readId !== latestReadId) return;
        if (calendars) applyCalendars(calendars);
        else set({ listStatus: 'failed' });
        await reloadVisibleEvents();
      },

      async setCalendarVisibility(calendarId, isVisible) {
        applyVisibility(calendarId, isVisible);
        const isSaved = await storage.write(({ calendarVisibility }) => calendarVisibility.set(calendarId, isVisible));
        if (!isSaved) applyVisibility(calendarId, !isVisible);
        return isSaved;
      },
    };
  });
}
