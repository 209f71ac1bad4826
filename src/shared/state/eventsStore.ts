import { createStore } from 'zustand';

import { addMonths, getMonthRange, listMonths } from '@/domain/dates/calendarArithmetic';
import type { DayRange, Month } from '@/domain/dates/day';
import { buildMonthIndexes, type MonthIndexes } from '@/domain/events/eventIndex';
import { mergeMonthIndexes } from '@/domain/events/mergeMonthIndexes';
import type { CalendarStore } from '@/services/calendar/CalendarStore';

/** `visibleRange` is read first. `cachedRange` contains it; its other months are read next, and all others are evicted. */
export type RequiredRanges = { visibleRange: DayRange; cachedRange: DayRange };

/** The range cache. It holds whole months, so a page turn reads at most the one month that enters the range. */
export type EventsState = {
  /** A month is absent until its first read succeeds. */
  indexes: MonthIndexes;
  /** The months whose latest read failed, in whole or in part. */
  failedMonths: Month[];
  /** Increases on every reload, for screens that read the calendar store themselves. */
  reloadCount: number;
  setRanges(ranges: RequiredRanges): void;
  /** Reads the required ranges again. Cached events stay until they are replaced, unless a calendar was removed. */
  reloadEvents(calendarIds: string[]): Promise<void>;
};

type MonthRun = { months: Month[]; range: DayRange };

function groupConsecutiveMonths(months: Month[]): MonthRun[] {
  const runs: MonthRun[] = [];
  for (const month of months) {
    const run = runs.at(-1);
    const monthRange = getMonthRange(month);
    if (run?.months.includes(addMonths(month, -1))) {
      run.months.push(month);
      run.range = { firstDay: run.range.firstDay, lastDay: monthRange.lastDay };
    } else {
      runs.push({ months: [month], range: monthRange });
    }
  }
  return runs;
}

export function createEventsStore(calendarStore: CalendarStore, onReadFailure: () => void) {
  let calendarIds: string[] = [];
  let ranges: RequiredRanges | null = null;
  // The latest read of each month. The result of any other read is obsolete and is discarded.
  const latestRuns = new Map<Month, MonthRun>();

  return createStore<EventsState>((set, get) => {
    async function readRun(run: MonthRun): Promise<boolean> {
      for (const month of run.months) latestRuns.set(month, run);
      const listing = await calendarStore.listEvents(calendarIds, run.range).catch(() => null);
      const months = run.months.filter((month) => latestRuns.get(month) === run);
      if (months.length === 0) return false;

      const { indexes, failedMonths } = get();
      const otherFailedMonths = failedMonths.filter((month) => !months.includes(month));
      set({
        indexes: listing ? mergeMonthIndexes(indexes, buildMonthIndexes(listing.events, months)) : indexes,
        failedMonths: listing?.isComplete ? otherFailedMonths : [...otherFailedMonths, ...months],
      });
      if (listing) return true;

      // The next change of range tries these months again.
      for (const month of months) latestRuns.delete(month);
      onReadFailure();
      return false;
    }

    /** Resolves to true when every read succeeded and is still current. */
    async function readMissingMonths(rangeName: keyof RequiredRanges): Promise<boolean> {
      if (!ranges || calendarIds.length === 0) return false;
      const missingMonths = listMonths(ranges[rangeName]).filter((month) => !latestRuns.has(month));
      const results = await Promise.all(groupConsecutiveMonths(missingMonths).map(readRun));
      return results.every(Boolean);
    }

    async function readRequiredMonths() {
      if (await readMissingMonths('visibleRange')) void readMissingMonths('cachedRange');
    }

    function evictMonthsOutside(range: DayRange) {
      const keptMonths: string[] = listMonths(range);
      for (const month of latestRuns.keys()) if (!keptMonths.includes(month)) latestRuns.delete(month);
      set(({ indexes, failedMonths }) => ({
        indexes: Object.fromEntries(Object.entries(indexes).filter(([month]) => keptMonths.includes(month))),
        failedMonths: failedMonths.filter((month) => keptMonths.includes(month)),
      }));
    }

    return {
      indexes: {},
      failedMonths: [],
      reloadCount: 0,

      setRanges(nextRanges) {
        ranges = nextRanges;
        evictMonthsOutside(ranges.cachedRange);
        void readRequiredMonths();
      },

      reloadEvents(nextCalendarIds) {
        if (calendarIds.some((id) => !nextCalendarIds.includes(id))) set({ indexes: {}, failedMonths: [] });
        calendarIds = nextCalendarIds;
        latestRuns.clear();
        set({ reloadCount: get().reloadCount + 1 });
        return readRequiredMonths();
      },
    };
  });
}

export type EventsStore = ReturnType<typeof createEventsStore>;
