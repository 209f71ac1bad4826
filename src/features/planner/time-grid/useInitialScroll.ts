import { useEffectEvent, useLayoutEffect, useRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';

import { MINUTES_PER_HOUR } from '@/domain/dates/instant';
import { getFirstEventMinute, type DayColumn } from '@/domain/pages/timeGridPage';
import { usePlanner, useStores } from '@/shared/state/AppContext';

const MIN_MINUTES_ABOVE_NOW = 20;

type Options = { columns: DayColumn[]; showsToday: boolean; isLoaded: boolean; minuteHeight: number };

/**
 * Scrolls a page once, when it gets its dates and events: to now, else to the first event, else to 08:00. It also
 * scrolls to the planner's `focusMinute`. Other changes leave the user's position alone.
 */
export function useInitialScroll({ columns, showsToday, isLoaded, minuteHeight }: Options) {
  const { device } = useStores();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const firstDay = columns[0]?.day;
  const focusMinute = usePlanner((state) =>
    columns.some(({ day }) => day === state.anchorDate) ? state.focusMinute : null,
  );

  const scrollToStart = useEffectEvent(() => {
    const defaultMinute = showsToday
      ? device.getState().minuteOfDay - MIN_MINUTES_ABOVE_NOW
      : getFirstEventMinute(columns);
    // A whole hour, so that the top edge does not cut a label.
    const minute = Math.floor((focusMinute ?? defaultMinute) / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, minute * minuteHeight), animated: false });
  });

  useLayoutEffect(() => scrollToStart(), [firstDay, isLoaded]);
  useLayoutEffect(() => {
    if (focusMinute !== null) scrollToStart();
  }, [focusMinute]);

  return scrollViewRef;
}
