import { SystemAppRequiredError } from '@/services/calendar/CalendarStore';

import { CALENDARS, createFixtureEvent, createSchedule, listSorted } from './contract/subjects';
import { createFakeCalendarStore } from './createFakeCalendarStore';

const dentist = createFixtureEvent('dentist', createSchedule('2027-05-10', 10));
const createStore = (fixture) => createFakeCalendarStore({ calendars: CALENDARS, events: [dentist], ...fixture });

afterEach(() => jest.useRealTimers());

test('a request resolves to permissionResponse', async () => {
  const store = createStore({ permission: 'undetermined', permissionResponse: 'denied' });
  expect(await store.requestPermission()).toBe('denied');
});

test('a delayed read returns the events from before the delay', async () => {
  jest.useFakeTimers();
  const store = createStore({ readDelayMs: 500 });
  const onListed = jest.fn();
  void listSorted(store).then(onListed);
  store.removeExternalEvent('dentist');
  await jest.advanceTimersByTimeAsync(499);
  expect(onListed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onListed).toHaveBeenCalledWith([expect.objectContaining({ id: 'dentist' })]);
});

test('a calendar that the system hides lists no events', async () => {
  const store = createStore();
  store.setCalendars([{ ...CALENDARS[0], isHiddenBySystem: true }]);
  expect(await listSorted(store)).toEqual([]);
});

test('requiresSystemApp delegates writes', async () => {
  const store = createStore({ events: [{ ...dentist, requiresSystemApp: true }] });
  const [event] = await listSorted(store);
  expect((await store.getEventDetails(event)).editSupport.thisEvent).toBe('systemApp');
  await expect(store.deleteEvent(event, 'thisEvent')).rejects.toThrow(SystemAppRequiredError);
});

test('getOpenedEvents records openInSystemApp', async () => {
  const store = createStore();
  const [event] = await listSorted(store);
  await store.openInSystemApp(event);
  expect(store.getOpenedEvents()).toEqual([event]);
});
