import { createStore } from 'zustand';

import type { Day } from '@/domain/dates/day';
import { getLocalDay, getMinuteOfDay } from '@/domain/dates/instant';
import type { DeviceService, LocaleSettings } from '@/services/Services';

/** The device's clock and locale. Components read the time here, never from `Date`. */
export type DeviceState = LocaleSettings & {
  today: Day;
  minuteOfDay: number;
  launchTimeZone: string | null;
  refreshClock(): void;
  refreshLocale(): void;
};

function readClock() {
  const now = Date.now();
  return { today: getLocalDay(now), minuteOfDay: getMinuteOfDay(now) };
}

export function createDeviceStore(device: DeviceService) {
  const localeSettings = device.getLocaleSettings();
  return createStore<DeviceState>((set) => ({
    ...localeSettings,
    ...readClock(),
    launchTimeZone: localeSettings.timeZone,
    refreshClock: () => set(readClock()),
    refreshLocale: () => set(device.getLocaleSettings()),
  }));
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
