import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import type { SqlDatabase } from '@/repositories/database';
import type { LocaleSettings } from '@/services/Services';

import { createFakeCalendarStore } from '../calendar/createFakeCalendarStore';
import type { PreviewFixture } from '../calendar/fixture';
import { createTestDatabase } from './createTestDatabase';
import { PERSONAL_CALENDAR, WORK_CALENDAR } from './fixtures';

export type AppOptions = Partial<PreviewFixture> & {
  /** A local time. Default: Wednesday 14 April 2027, 09:41. */
  now?: string;
  localeSettings?: Partial<LocaleSettings>;
  window?: { width?: number; height?: number; fontScale?: number };
  openDatabase?: () => Promise<SqlDatabase>;
};

/** Advances the fake clock, and lets the reads, renders and animations of that period finish. */
export const advanceTime = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Creates the stand-ins of a fresh install. They outlive a relaunch. */
export async function createTestDevice({
  now = '2027-04-14T09:41',
  localeSettings,
  window,
  openDatabase,
  ...fixture
}: AppOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const dimensions = { width: 390, height: 844, scale: 3, fontScale: 1, ...window };
  Dimensions.set({ window: dimensions, screen: dimensions });

  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const database = await createTestDatabase();
  const locale: LocaleSettings = { language: 'en', uses24HourClock: true, timeZone: 'Asia/Tokyo', ...localeSettings };
  const calendarStore = createFakeCalendarStore({
    calendars: [PERSONAL_CALENDAR, WORK_CALENDAR],
    events: [],
    ...fixture,
  });
  const services = {
    calendarStore,
    openDatabase: openDatabase ?? (async () => database),
    mail: { openDraft: jest.fn(async () => fixture.isMailAvailable ?? true) },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    device: {
      platform: process.env.EXPO_OS === 'android' ? ('android' as const) : ('ios' as const),
      osVersion: '19.2',
      appVersion: '1.0.0',
      getLocaleSettings: () => ({ ...locale }),
      reloadApp: jest.fn(async () => {}),
    },
  };

  const emitAppState = (status: AppStateStatus) => act(() => appStateListeners.forEach((listener) => listener(status)));

  async function launch() {
    await render(<App services={services} />);
    await advanceTime();
  }

  return {
    services,
    calendarStore,
    database,
    /** Change it to change the device's settings. */
    locale,
    launch,
    async relaunch() {
      await screen.unmount();
      await launch();
    },
    /** Sends the app to the background, runs `whileInBackground`, and returns to it. */
    async returnToForeground(whileInBackground?: () => unknown) {
      await emitAppState('background');
      await whileInBackground?.();
      await emitAppState('active');
      await advanceTime();
    },
  };
}

/** Launches the whole app on stand-ins, with fake timers. */
export async function renderApp(options?: AppOptions) {
  const device = await createTestDevice(options);
  await device.launch();
  return device;
}
