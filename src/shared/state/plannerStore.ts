import { createStore } from 'zustand';

import { clampDay, getDayOfMonth, SUPPORTED_RANGE, type Day } from '@/domain/dates/day';
import { getAnchorAfterTurn } from '@/domain/pages/paging';
import type { PlannerView } from '@/domain/preferences';

import type { DeviceStore } from './deviceStore';
import type { PreferencesStore } from './preferencesStore';

export type PlannerState = {
  view: PlannerView;
  /** The date that the visible page shows. In the list it follows the first visible row. */
  anchorDate: Day;
  /** Month paging returns to this day of the month after passing through a shorter month. */
  preferredDayOfMonth: number;
  /** The sum of all page turns. A jump or a view switch changes the pages' content and leaves this unchanged. */
  pagePosition: number;
  listStartDate: Day;
  /** Increases on every jump, so that the list returns to its first row even if `listStartDate` is the same. */
  jumpCount: number;
  /** The time to which the day and week grids scroll after a jump, such as the start of an event that was just saved. */
  focusMinute: number | null;
  /** The page that opened the current one, to which Android's Back returns. */
  openerPage: { view: PlannerView; anchorDate: Day } | null;
  showView(view: PlannerView): void;
  showDate(date: Day, focusMinute?: number): void;
  /** Opens `date` in another view, from a tap on the visible page. */
  openDate(view: PlannerView, date: Day): void;
  /** Returns false when no page opened the current one. */
  returnToOpenerPage(): boolean;
  turnToPosition(pagePosition: number): void;
  followListScroll(firstVisibleDate: Day): void;
};

function createAnchorState(date: Day) {
  const anchorDate = clampDay(date, SUPPORTED_RANGE);
  return { anchorDate, listStartDate: anchorDate, preferredDayOfMonth: getDayOfMonth(anchorDate), focusMinute: null };
}

export function createPlannerStore(preferences: PreferencesStore, device: DeviceStore) {
  const getToday = () => device.getState().today;
  const { lastView, lastDate, lastUsedDay, recordPreferences } = preferences.getState();

  const store = createStore<PlannerState>((set, get) => {
    function jumpTo(
      view: PlannerView,
      date: Day,
      openerPage: PlannerState['openerPage'],
      focusMinute: number | null = null,
    ) {
      set({ view, ...createAnchorState(date), openerPage, focusMinute, jumpCount: get().jumpCount + 1 });
    }

    return {
      view: lastView,
      ...createAnchorState(lastDate && lastUsedDay === getToday() ? lastDate : getToday()),
      pagePosition: 0,
      jumpCount: 0,
      openerPage: null,

      showView(view) {
        if (view !== get().view) jumpTo(view, get().anchorDate, null);
      },

      showDate: (date, focusMinute) => jumpTo(get().view, date, get().openerPage, focusMinute),

      openDate: (view, date) => jumpTo(view, date, { view: get().view, anchorDate: get().anchorDate }),

      returnToOpenerPage() {
        const { openerPage } = get();
        if (openerPage) jumpTo(openerPage.view, openerPage.anchorDate, null);
        return openerPage !== null;
      },

      turnToPosition(pagePosition) {
        const { view, anchorDate, preferredDayOfMonth } = get();
        // The UI thread has already moved, so the position is kept even if the view changed during the swipe.
        if (view === 'list') return set({ pagePosition });
        const pageCount = pagePosition - get().pagePosition;
        const date = getAnchorAfterTurn({ view, anchorDate, pageCount, preferredDayOfMonth, today: getToday() });
        const isClampedByMonth = view === 'month' && date !== getToday();
        set({ ...createAnchorState(date), pagePosition, ...(isClampedByMonth && { preferredDayOfMonth }) });
      },

      followListScroll: (anchorDate) => set({ anchorDate }),
    };
  });

  store.subscribe(({ view, anchorDate }, previous) => {
    if (view === previous.view && anchorDate === previous.anchorDate) return;
    recordPreferences({ lastView: view, lastDate: anchorDate, lastUsedDay: getToday() });
  });

  return store;
}
