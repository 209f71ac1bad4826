import { createStore } from 'zustand';

import type { Day, DayRange } from '@/domain/dates/day';
import type { CalendarEvent } from '@/domain/events/calendarEvent';
import { compareIndexedEvents } from '@/domain/events/eventIndex';
import { createEntryFactory, type SearchEntry } from '@/domain/search/searchEntries';
import type { CalendarStore } from '@/services/calendar/CalendarStore';

/** The longest time for which preparing entries holds the JavaScript thread, one event's text aside. */
const TIME_SLICE_MS = 8;

export type RangeListing = {
  entries: SearchEntry[];
  isComplete: boolean;
  /** The events store's `reloadCount` when the range was read. */
  reloadCount: number;
};

type LoadRequest = { calendarIds: string[]; ranges: DayRange[]; reloadCount: number; signal: AbortSignal };

export type SearchState = {
  /** By the first day of the range. An outdated listing stays until it is replaced. */
  listings: Partial<Record<Day, RangeListing>>;
  /** Reads the missing and outdated ranges in order, and publishes each when it is ready. */
  loadRanges(request: LoadRequest): Promise<void>;
};

const yieldToInput = () => new Promise((resolve) => setTimeout(resolve, 0));

export function createSearchStore(calendarStore: CalendarStore, onReadFailure: () => void) {
  const createEntry = createEntryFactory();

  async function createSortedEntries(events: CalendarEvent[], signal: AbortSignal): Promise<SearchEntry[]> {
    const entries: SearchEntry[] = [];
    let sliceStart = Date.now();
    for (const event of events) {
      if (Date.now() - sliceStart >= TIME_SLICE_MS) {
        await yieldToInput();
        sliceStart = Date.now();
      }
      if (signal.aborted) return [];
      entries.push(createEntry(event));
    }
    return entries.sort((first, second) => compareIndexedEvents(first.indexedEvent, second.indexedEvent));
  }

  return createStore<SearchState>((set, get) => ({
    listings: {},

    async loadRanges({ calendarIds, ranges, reloadCount, signal }) {
      for (const range of ranges) {
        if (get().listings[range.firstDay]?.reloadCount === reloadCount) continue;
        const listing = await calendarStore.listEvents(calendarIds, range).catch(() => null);
        const entries = await createSortedEntries(listing?.events ?? [], signal);
        if (signal.aborted) return;
        const isComplete = listing?.isComplete ?? false;
        set({ listings: { ...get().listings, [range.firstDay]: { entries, isComplete, reloadCount } } });
        if (!listing) onReadFailure();
      }
    },
  }));
}
