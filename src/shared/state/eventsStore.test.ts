import { addMonths, getMonthRange } from '@/domain/dates/calendarArithmetic';
import type { Month } from '@/domain/dates/day';
import { getDayEvents } from '@/domain/events/eventIndex';
import { createFakeCalendarStore } from '@dev/calendar/createFakeCalendarStore';
import { createAllDayEvent, PERSONAL_CALENDAR, WORK_CALENDAR } from '@dev/testing/fixtures';

import { createEventsStore } from './eventsStore';

beforeEach(() => jest.useFakeTimers());

async function createLoadedStore() {
  const calendarStore = createFakeCalendarStore({
    calendars: [PERSONAL_CALENDAR, WORK_CALENDAR],
    events: [createAllDayEvent('Meeting', '2027-04-20', '2027-04-20', { calendarId: WORK_CALENDAR.id })],
  });
  const onReadFailure = jest.fn();
  const store = createEventsStore(calendarStore, onReadFailure);

  async function showMonth(month: Month) {
    const cachedRange = {
      firstDay: getMonthRange(addMonths(month, -1)).firstDay,
      lastDay: getMonthRange(addMonths(month, 1)).lastDay,
    };
    store.getState().setRanges({ visibleRange: getMonthRange(month), cachedRange });
    await jest.advanceTimersByTimeAsync(0);
  }

  async function reload(calendarIds = [PERSONAL_CALENDAR.id, WORK_CALENDAR.id]) {
    void store.getState().reloadEvents(calendarIds);
    await jest.advanceTimersByTimeAsync(0);
  }

  await reload();
  await showMonth('2027-04');
  const listTitles = () => getDayEvents(store.getState().indexes, '2027-04-20').map(({ title }) => title);
  return { calendarStore, store, onReadFailure, showMonth, reload, listTitles };
}

test('after 500 turns the cache holds as many months as after 50', async () => {
  const { store, showMonth } = await createLoadedStore();
  const monthCounts = [];
  for (let turn = 1; turn <= 500; turn++) {
    await showMonth(addMonths('2027-04', turn));
    monthCounts[turn] = Object.keys(store.getState().indexes).length;
  }
  expect([monthCounts[50], monthCounts[500]]).toEqual([3, 3]);
});

test('a slow read does not replace the result of a later one', async () => {
  const { calendarStore, reload, listTitles } = await createLoadedStore();
  calendarStore.setReadDelay(1000);
  await reload();
  calendarStore.setReadDelay(0);
  calendarStore.removeExternalEvent('Meeting');
  await reload();
  await jest.advanceTimersByTimeAsync(2000);
  expect(listTitles()).toEqual([]);
});

test('events stay visible while they are read again', async () => {
  const { calendarStore, reload, listTitles } = await createLoadedStore();
  calendarStore.setReadDelay(1000);
  await reload();
  expect(listTitles()).toEqual(['Meeting']);
});

test("a hidden calendar's events go before the read finishes", async () => {
  const { calendarStore, reload, listTitles } = await createLoadedStore();
  calendarStore.setReadDelay(1000);
  await reload([PERSONAL_CALENDAR.id]);
  expect(listTitles()).toEqual([]);
});

test('a failed read is reported, so that the permission is checked again', async () => {
  const { calendarStore, reload, onReadFailure } = await createLoadedStore();
  calendarStore.setPermission('denied');
  await reload();
  expect(onReadFailure).toHaveBeenCalledTimes(1);
});

test('a month that failed is read again at the next change of range', async () => {
  const { calendarStore, store, reload, showMonth } = await createLoadedStore();
  calendarStore.setShouldFailReads(true);
  await reload();
  calendarStore.setShouldFailReads(false);
  await showMonth('2027-05');
  expect(store.getState().failedMonths).toEqual([]);
});

test('a reload keeps the object of a month that did not change', async () => {
  const { store, reload } = await createLoadedStore();
  const index = store.getState().indexes['2027-04'];
  await reload();
  expect(store.getState().indexes['2027-04']).toBe(index);
});

test.each([
  { title: 'Renamed' },
  { location: 'Room 2' },
  { notes: 'Agenda' },
  { endDate: '2027-04-21' },
  { calendarId: PERSONAL_CALENDAR.id },
  { recurrenceRule: { frequency: 'yearly' } },
])('a reload picks up the change %j', async (change) => {
  const { calendarStore, store, reload } = await createLoadedStore();
  const getEvent = () => getDayEvents(store.getState().indexes, '2027-04-20')[0].event;
  const previousEvent = getEvent();
  calendarStore.addExternalEvent(
    createAllDayEvent('Meeting', '2027-04-20', '2027-04-20', { calendarId: WORK_CALENDAR.id, ...change }),
  );
  await reload();
  expect(getEvent()).not.toEqual(previousEvent);
});
