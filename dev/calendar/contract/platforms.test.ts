// What the adapter leaves in the operating system's rows, which the CalendarStore interface does not show.
import { createInstant } from '@/domain/dates/instant';
import { SystemAppRequiredError } from '@/services/calendar/CalendarStore';

import { formatUntil, PROCESS_TIME_ZONE } from '../simulators/rrule';
import { createSchedule, createSeed, getContent, listContents, listSorted, PLATFORMS, setUpIos } from './subjects';

const schedule = createSchedule('2027-05-10', 10);
const allDaySchedule = { allDay: true, startDate: '2027-05-10', endDate: '2027-05-11' };
const newEvent = { calendarId: 'home', title: 'New', location: null, notes: null, alarmOffsets: [] };

async function editFirst(store, changes, scope = 'thisEvent') {
  await store.updateEvent((await listSorted(store))[0], changes, scope);
}

describe.each(PLATFORMS)('$name', ({ setUp }) => {
  test('a cancelled event is not listed', async () => {
    expect(await listSorted(setUp(createSeed('1', schedule, { status: 'canceled' })).store)).toEqual([]);
  });

  test('an unknown frequency is reported as other', async () => {
    const [event] = await listSorted(setUp(createSeed('1', schedule, { rule: 'FREQ=HOURLY;COUNT=1' })).store);
    expect(event.recurrence.frequency).toBe('other');
  });

  test("a rule's end date is reported as a local day and not as a count", async () => {
    const until = formatUntil(createInstant('2027-05-31', 600));
    const [event] = await listSorted(setUp(createSeed('1', schedule, { rule: `FREQ=WEEKLY;UNTIL=${until}` })).store);
    expect(event.recurrence).toEqual({ frequency: 'weekly', interval: 1, count: null, lastDay: '2027-05-31' });
  });

  test('a new all-day event is stored on the same dates', async () => {
    const { store, device } = setUp();
    await store.createEvent({ ...newEvent, schedule: allDaySchedule });
    const dates = { start: Date.parse('2027-05-10'), end: Date.parse('2027-05-12') };
    expect(device.rows).toMatchObject([{ ...dates, allDay: true, timeZone: 'UTC' }]);
  });

  test("a new timed event is stored in the device's time zone", async () => {
    const { store, device } = setUp();
    await store.createEvent({ ...newEvent, schedule });
    expect(device.rows).toMatchObject([{ timeZone: PROCESS_TIME_ZONE, availability: 'busy' }]);
  });

  test("an all-day event that becomes timed gets the device's time zone", async () => {
    const { store, device } = setUp(createSeed('1', allDaySchedule));
    await editFirst(store, { schedule });
    expect(device.rows).toMatchObject([
      { start: schedule.startDate, end: schedule.endDate, timeZone: PROCESS_TIME_ZONE },
    ]);
  });

  test('an edit keeps the hidden fields that another app changed after the event was read', async () => {
    const { store, device } = setUp(createSeed('1', schedule));
    const [event] = await listSorted(store);
    await store.getEventDetails(event);
    const zones = { timeZone: 'Europe/Paris', endTimeZone: 'Asia/Seoul' };
    const fields = {
      ...zones,
      location: 'Ginza',
      notes: 'Card',
      availability: 'free',
      url: 'https://example.com/a%20b',
    };
    const row = device.saveRow(createSeed('1', schedule, { ...fields, alarms: [{ relativeOffset: -5 }] }));
    await store.updateEvent(event, { title: 'Edited' }, 'thisEvent');
    expect(device.rows).toMatchObject([{ ...row, title: 'Edited' }]);
  });

  test('"first weekday of the month" keeps its rule after a title edit', async () => {
    const rule = 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1';
    const { store, device } = setUp(createSeed('1', createSchedule('2027-05-03', 9), { rule }));
    const before = await listContents(store);
    await editFirst(store, { title: 'Report' }, 'futureEvents');
    expect(device.rows).toMatchObject([{ rule }]);
    expect(await listContents(store)).toEqual(before.map((content) => ({ ...content, title: 'Report' })));
  });

  test('a Monday/Wednesday/Friday series edited for all future events loses no past occurrence', async () => {
    const { store } = setUp(createSeed('1', schedule, { rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' }));
    const events = await listSorted(store);
    await store.updateEvent(events[6], { title: 'Edited' }, 'futureEvents').catch((error) => {
      expect(error).toBeInstanceOf(SystemAppRequiredError);
    });
    const contents = await listContents(store);
    expect(contents.slice(0, 6)).toEqual(events.slice(0, 6).map(getContent));
    expect(contents.map((content) => content.schedule)).toEqual(events.map((event) => event.schedule));
  });

  test('an edit that changes nothing writes nothing', async () => {
    const { store, device } = setUp(createSeed('1', schedule, { rule: 'FREQ=WEEKLY' }));
    const { rows } = device;
    await editFirst(store, { title: '1', schedule, alarms: { addedOffsets: [], removedOffsets: [] } });
    expect(device.rows).toBe(rows);
  });

  test('a failure of any call in getEventDetails never reports a deleted event', async () => {
    const { store, device } = setUp(createSeed('1', schedule, { rule: 'FREQ=WEEKLY;COUNT=5' }));
    const event = (await listSorted(store))[2];
    device.injectFailures(null);
    await store.getEventDetails(event);
    for (const step of [...device.calls.keys()]) {
      device.injectFailures((_, index) => (index === step ? 'reject' : null));
      expect(await store.getEventDetails(event).catch((error) => error)).not.toBeNull();
    }
  });

  test('concurrent operations call the library one at a time', async () => {
    const { store, device } = setUp(createSeed('1', schedule));
    await Promise.all([listSorted(store), store.createEvent({ ...newEvent, schedule }), store.listCalendars()]);
    expect(device.maxConcurrentCallCount).toBe(1);
  });

  test('a repeated openInSystemApp opens the event once', async () => {
    const { store, device } = setUp(createSeed('1', schedule));
    const [event] = await listSorted(store);
    device.injectFailures(null);
    await Promise.all([store.openInSystemApp(event), store.openInSystemApp(event)]);
    expect(device.calls).toHaveLength(1);
  });
});

describe('iOS only', () => {
  test('a missing default calendar does not fail the list', async () => {
    const { store, device } = setUpIos();
    device.calendars[0].isPrimary = false;
    expect((await store.listCalendars()).map(({ isSystemDefault }) => isSystemDefault)).toEqual([false, false, false]);
  });

  test('an alarm at a fixed date is counted separately and survives an alarm edit', async () => {
    const fixedAlarm = { absoluteDate: '2027-05-01T00:00:00.000Z' };
    const { store, device } = setUpIos(createSeed('1', schedule, { alarms: [fixedAlarm, { relativeOffset: 0 }] }));
    const [event] = await listSorted(store);
    expect(await store.getEventDetails(event)).toMatchObject({ alarmOffsets: [0], otherAlarmCount: 1 });
    await store.updateEvent(event, { alarms: { addedOffsets: [], removedOffsets: [0] } }, 'thisEvent');
    expect(device.rows[0].alarms).toEqual([fixedAlarm]);
  });

  test.each([{ structuredLocation: { title: 'Office' } }, { relativeOffset: -1.5 }])(
    'an event with the alarm %j is edited only in the system app',
    async (alarm) => {
      const { store } = setUpIos(createSeed('1', schedule, { alarms: [alarm] }));
      expect(await store.getEventDetails((await listSorted(store))[0])).toMatchObject({
        editSupport: { thisEvent: 'systemApp' },
        deleteSupport: { thisEvent: 'supported' },
      });
      await expect(editFirst(store, { title: 'Edited' })).rejects.toThrow(SystemAppRequiredError);
    },
  );

  test('a detached occurrence offers this event only', async () => {
    const { store } = setUpIos(createSeed('1', schedule, { rule: 'FREQ=WEEKLY' }));
    await editFirst(store, { title: 'Edited' });
    const [event] = await listSorted(store);
    const support = { thisEvent: 'supported', futureEvents: 'notApplicable' };
    expect(await store.getEventDetails(event)).toMatchObject({ editSupport: support, deleteSupport: support });
    await expect(store.deleteEvent(event, 'futureEvents')).rejects.toThrow(SystemAppRequiredError);
  });

  test('a Monday/Wednesday/Friday series is edited from a later occurrence', async () => {
    const { store } = setUpIos(createSeed('1', schedule, { rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=6' }));
    await store.updateEvent((await listSorted(store))[4], { title: '2' }, 'futureEvents');
    expect((await listSorted(store)).map(({ title }) => title)).toEqual(['1', '1', '1', '1', '2', '2']);
  });

  describe('a series that ends on 31 May at noon', () => {
    const series = createSeed('1', schedule, {
      rule: `FREQ=WEEKLY;UNTIL=${formatUntil(createInstant('2027-05-31', 720))}`,
    });

    test.each([
      ['2027-05-10', 13],
      ['2027-05-11', 10],
      ['2027-06-07', 10],
    ])('is not moved to %s at %i:00, which would drop an occurrence', async (day, hour) => {
      const write = editFirst(setUpIos(series).store, { schedule: createSchedule(day, hour) }, 'futureEvents');
      await expect(write).rejects.toThrow(SystemAppRequiredError);
    });

    test('is moved to a later time that keeps every occurrence', async () => {
      const { store } = setUpIos(series);
      await editFirst(store, { schedule: createSchedule('2027-05-10', 11) }, 'futureEvents');
      expect((await listSorted(store))[3].schedule).toEqual(createSchedule('2027-05-31', 11));
    });
  });

  test('a move to another calendar keeps the row and its guests', async () => {
    const attendees = [{ name: 'Ken', email: 'ken@example.com' }];
    const { store, device } = setUpIos(createSeed('1', schedule, { attendees }));
    await editFirst(store, { calendarId: 'work' });
    expect(device.rows).toMatchObject([{ id: '1', calendarId: 'work', attendees }]);
  });

  test('openInSystemApp opens the selected occurrence', async () => {
    const { store, device } = setUpIos(createSeed('1', schedule, { rule: 'FREQ=WEEKLY' }));
    await store.openInSystemApp((await listSorted(store))[1]);
    const instanceStartDate = new Date(createInstant('2027-05-17', 600)).toISOString();
    expect(device.calls.at(-1)).toEqual({
      name: 'editEventInCalendarAsync',
      parameters: [{ id: '1', instanceStartDate }],
    });
  });
});
