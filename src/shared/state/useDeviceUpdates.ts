import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import { useStores } from './AppContext';

/** Keeps the stores in step with the device: the clock every minute, and everything on return to the foreground. */
export function useDeviceUpdates() {
  const { calendars, device, planner } = useStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let lastActiveDay = device.getState().today;

    function tickClock() {
      clearTimeout(timer);
      device.getState().refreshClock();
      timer = setTimeout(tickClock, MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE));
    }

    // A planner that was left open on today opens on the new today, as it would after a fresh launch.
    function followToday() {
      const { today } = device.getState();
      const { anchorDate, showDate } = planner.getState();
      if (today !== lastActiveDay && anchorDate === lastActiveDay) showDate(today);
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        tickClock();
        followToday();
        device.getState().refreshLocale();
        void calendars.getState().refreshCalendars();
      }
      lastActiveDay = device.getState().today;
    });
    tickClock();
    void calendars.getState().refreshCalendars();

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [calendars, device, planner]);
}
