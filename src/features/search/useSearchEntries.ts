import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DayRange } from '@/domain/dates/day';
import { mergeEntries } from '@/domain/search/searchEntries';
import { useCalendars, useEvents, useServices, useStores } from '@/shared/state/AppContext';
import { getVisibleCalendarIds } from '@/shared/state/calendarsStore';

import { createSearchStore } from './searchStore';

/** Returns the events of the visible calendars in `ranges`, sorted by start, as far as they have been read. */
export function useSearchEntries(ranges: DayRange[]) {
  const { calendarStore } = useServices();
  const { calendars } = useStores();
  const [store] = useState(() => createSearchStore(calendarStore, () => void calendars.getState().checkPermission()));
  const listingsByDay = useStore(store, (state) => state.listings);
  const calendarIds = useCalendars(useShallow(getVisibleCalendarIds));
  const listStatus = useCalendars((state) => state.listStatus);
  const reloadCount = useEvents((state) => state.reloadCount);

  useEffect(() => {
    if (calendarIds.length === 0) return;
    const controller = new AbortController();
    void store.getState().loadRanges({ calendarIds, ranges, reloadCount, signal: controller.signal });
    return () => controller.abort();
  }, [store, calendarIds, ranges, reloadCount]);

  const listings = ranges
    .map(({ firstDay }) => firstDay)
    .sort()
    .flatMap((firstDay) => listingsByDay[firstDay] ?? []);
  const currentListings = listings.filter((listing) => listing.reloadCount === reloadCount);

  return {
    entries: mergeEntries(
      listings.map(({ entries }) => entries),
      calendarIds,
    ),
    isLoading: calendarIds.length > 0 ? currentListings.length < ranges.length : listStatus === 'loading',
    hasFailed: listStatus === 'failed' || currentListings.some(({ isComplete }) => !isComplete),
    hasNoCalendar: listStatus === 'loaded' && calendarIds.length === 0,
  };
}
