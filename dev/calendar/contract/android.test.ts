import { createInstant } from '@/domain/dates/instant';
import { IncompleteWriteError, SystemAppRequiredError } from '@/services/calendar/CalendarStore';

import { formatUntil, PROCESS_TIME_ZONE } from '../simulators/rrule';
import { createSchedule, createSeed, listSorted, OWNER_ADDRESS, setUpAndroid, YEAR_RANGE } from './subjects';

const schedule = createSchedule('2027-05-10', 10);
const allDaySchedule = { allDay: true, startDate: '2027-05-10', endDate: '2027-05-10' };
const getStart = (day) => createInstant(day, 600);
const createSeries = (fields) => createSeed('1', schedule, { rule: 'FREQ=WEEKLY', ...fields });
const createException = (day) =>
  createSeed('2', createSchedule(day, 15), { originalId: '1', originalStart: getStart(day) });
const guests = [{ name: 'Ken', email: 'ken@example.com' }];
const alarms = [
  { relativeOffset: -60, method: 'email' },
  { relativeOffset: -10, method: 'alert' },
];
const copiedFields = { alarms, availability: 'free', accessLevel: 'private', location: 'Ginza', notes: 'Card' };

async function setUp(...seeds) {
  const subject = setUpAndroid(...seeds);
  return { ...subject, events: await listSorted(subject.store) };
}

/** Asserts that the details announce the delegation, and that the write then refuses without changing a row. */
async function expectDelegation({ store, device }, event, operation, scope) {
  const { rows } = device;
  expect((await store.getEventDetails(event))[`${operation}Support`][scope]).toBe('systemApp');
  const write =
    operation === 'edit' ? store.updateEvent(event, { title: 'Edited' }, scope) : store.deleteEvent(event, scope);
  await expect(write).rejects.toThrow(SystemAppRequiredError);
  expect(device.rows).toBe(rows);
}

describe('reading', () => {
  test('a calendar with no title uses its name', async () => {
    const { store, device } = setUpAndroid();
    Object.assign(device.calendars[0], { title: null, name: 'Phone', source: null });
    expect((await store.listCalendars())[0]).toMatchObject({ title: 'Phone', source: '' });
  });

  test.each(['isVisible', 'isSynced'])('a calendar with %s false is hidden and not the default', async (field) => {
    const { store, device } = setUpAndroid();
    device.calendars[0][field] = false;
    expect((await store.listCalendars())[0]).toMatchObject({ isHiddenBySystem: true, isSystemDefault: false });
  });

  test('a null calendar column rejects the list', async () => {
    const { store, device } = setUpAndroid();
    device.hasNullCalendarColumn = true;
    await expect(store.listCalendars()).rejects.toThrow('null');
  });

  test('a malformed rule affects only its own calendar', async () => {
    const { store } = setUpAndroid(
      createSeries({ rule: 'FREQ=WEEKLY;' }),
      createSeed('2', schedule, { calendarId: 'work' }),
    );
    expect(await store.listEvents(['home', 'work'], YEAR_RANGE)).toMatchObject({
      events: [{ id: '2' }],
      isComplete: false,
    });
  });

  test('a repeated listing makes one call a calendar and ten property reads an event', async () => {
    const { store, device, events } = await setUp(createSeries());
    device.injectFailures(null);
    device.propertyReadCount = 0;
    await store.listEvents(['home', 'work'], YEAR_RANGE);
    expect(device.calls.map(({ name }) => name)).toEqual(['listEvents', 'listEvents']);
    expect(device.propertyReadCount).toBe(10 * events.length);
  });

  test('an occurrence in a calendar that became hidden is not reported as deleted', async () => {
    const { store, device, events } = await setUp(createSeries());
    device.calendars[0].isVisible = false;
    await expect(store.getEventDetails(events[1])).rejects.toThrow('hidden');
  });
});

describe('a single event', () => {
  test('an alarm edit keeps the method of the other alarms and the default alarm', async () => {
    const defaultAlarm = { relativeOffset: 1, method: 'default' };
    const { store, device, events } = await setUp(createSeed('1', schedule, { alarms: [...alarms, defaultAlarm] }));
    expect(await store.getEventDetails(events[0])).toMatchObject({ alarmOffsets: [10, 60], otherAlarmCount: 1 });
    await store.updateEvent(events[0], { alarms: { addedOffsets: [5], removedOffsets: [10] } }, 'thisEvent');
    expect(device.rows[0].alarms).toEqual([alarms[0], defaultAlarm, { relativeOffset: -5, method: 'alert' }]);
  });

  test('a missing end zone defaults to the start zone', async () => {
    const { store, device, events } = await setUp(createSeed('1', schedule, { timeZone: 'Europe/Paris' }));
    await store.updateEvent(events[0], { title: 'Edited' }, 'thisEvent');
    expect(device.rows).toMatchObject([{ timeZone: 'Europe/Paris', endTimeZone: 'Europe/Paris' }]);
  });

  test('becoming all-day sets both zones to UTC', async () => {
    const { store, device, events } = await setUp(createSeed('1', schedule));
    await store.updateEvent(events[0], { schedule: allDaySchedule }, 'thisEvent');
    expect(device.rows).toMatchObject([{ timeZone: 'UTC', endTimeZone: 'UTC' }]);
  });

  test('a move copies the stored fields when the owner is the only attendee', async () => {
    const fields = { ...copiedFields, timeZone: 'Europe/Paris', endTimeZone: 'Asia/Seoul' };
    const attendees = [{ name: 'Hana', email: OWNER_ADDRESS.toUpperCase() }];
    const { store, device, events } = await setUp(createSeed('1', schedule, { ...fields, attendees }));
    await store.updateEvent(events[0], { calendarId: 'work' }, 'thisEvent');
    expect(device.rows).toMatchObject([{ ...fields, calendarId: 'work' }]);
  });

  test.each([[guests], [[{ name: null, email: 'ken@example.com' }]]])(
    'cannot move with the guests %j',
    async (attendees) => {
      const { store, events } = await setUp(createSeed('1', schedule, { attendees }));
      expect((await store.getEventDetails(events[0])).canChangeCalendar).toBe(false);
      await expect(store.updateEvent(events[0], { calendarId: 'work' }, 'thisEvent')).rejects.toThrow(
        SystemAppRequiredError,
      );
    },
  );
});

describe('one occurrence', () => {
  test('an edit copies the stored fields and leaves the series row unchanged', async () => {
    const fields = { ...copiedFields, timeZone: 'Europe/Paris', endTimeZone: 'Asia/Seoul' };
    const { store, device, events } = await setUp(createSeries({ ...fields, rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' }));
    const seriesRow = device.findRow('1');
    await store.updateEvent(events[1], { title: 'Edited' }, 'thisEvent');
    expect(device.findRow('1')).toBe(seriesRow);
    expect(device.rows.filter(({ title }) => title === 'Edited')).toMatchObject([{ ...fields, rule: null }]);
  });

  test.each(['edit', 'delete'])('%s is delegated in a local calendar', async (operation) => {
    const subject = await setUp(createSeries());
    subject.device.calendars[0].source.isLocalAccount = true;
    await expectDelegation(subject, subject.events[1], operation, 'thisEvent');
  });

  test('an edit is delegated when the series has guests', async () => {
    const subject = await setUp(createSeries({ attendees: guests }));
    await expectDelegation(subject, subject.events[1], 'edit', 'thisEvent');
  });

  test('the copy is kept when the cancellation rejects and cannot be checked', async () => {
    const { store, device, events } = await setUp(createSeries());
    const hasCancelled = () => device.calls.some(({ name }) => name === 'deleteEventAsync');
    device.injectFailures(() => (hasCancelled() ? 'rejectAfterEffect' : null));
    await expect(store.updateEvent(events[1], { title: 'Edited' }, 'thisEvent')).rejects.toThrow(IncompleteWriteError);
    device.injectFailures(null);
    expect((await listSorted(store))[1]).toMatchObject({ title: 'Edited', schedule: events[1].schedule });
  });

  describe.each(['edit', 'delete'])('%s is delegated for a series of RDATEs', (operation) => {
    test.each([true, false])('with hasDuration %p', async (hasDuration) => {
      const additionalStarts = [getStart('2027-06-01'), getStart('2027-07-07')];
      const subject = await setUp(createSeed('1', schedule, { additionalStarts, hasDuration }));
      await expectDelegation(subject, subject.events[1], operation, 'thisEvent');
    });
  });
});

describe.each(['hideSeries', 'none'])('a series with no sync id, where a cancellation has the effect %s', (effect) => {
  const listTitles = async (store) => (await listSorted(store)).map(({ title }) => title);
  const editSecond = ({ store, events }) => store.updateEvent(events[1], { title: 'Edited' }, 'thisEvent');

  async function setUpUnsynced() {
    const subject = await setUp(createSeries({ hasSyncId: false, rule: 'FREQ=WEEKLY;BYDAY=MO,WE;COUNT=3' }));
    subject.device.unsyncedCancellationEffect = effect;
    return subject;
  }

  test('lists the series and the edited copy before the upload', async () => {
    const subject = await setUpUnsynced();
    await expect(editSecond(subject)).rejects.toThrow(IncompleteWriteError);
    expect(await listTitles(subject.store)).toEqual(['1', '1', 'Edited', '1']);
  });

  test('lists the edited copy in place of the occurrence after the upload', async () => {
    const subject = await setUpUnsynced();
    await expect(editSecond(subject)).rejects.toThrow(IncompleteWriteError);
    subject.device.completeSync();
    expect(await listTitles(subject.store)).toEqual(['1', 'Edited', '1']);
  });

  test('keeps its row unchanged', async () => {
    const subject = await setUpUnsynced();
    const seriesRow = subject.device.findRow('1');
    await expect(editSecond(subject)).rejects.toThrow(IncompleteWriteError);
    expect(subject.device.findRow('1')).toBe(seriesRow);
  });

  test('loses only the deleted occurrence after the upload', async () => {
    const { store, device, events } = await setUpUnsynced();
    await expect(store.deleteEvent(events[1], 'thisEvent')).rejects.toThrow(IncompleteWriteError);
    device.completeSync();
    expect(await listSorted(store)).toEqual([events[0], events[2]]);
  });

  test('keeps the edited copy when every write after the cancellation fails', async () => {
    const subject = await setUpUnsynced();
    const { store, device } = subject;
    const hasCancelled = () => device.calls.slice(0, -1).some(({ name }) => name === 'deleteEventAsync');
    device.injectFailures(({ name }) => (hasCancelled() && name !== 'listEvents' ? 'reject' : null));
    await expect(editSecond(subject)).rejects.toThrow(IncompleteWriteError);
    device.injectFailures(null);
    device.completeSync();
    expect(await listTitles(store)).toEqual(['1', 'Edited', '1']);
  });
});

describe('an exception', () => {
  test('is edited in its own row', async () => {
    const { store, device, events } = await setUp(createSeries(), createException('2027-05-17'));
    await store.updateEvent(events[1], { title: 'Edited' }, 'thisEvent');
    expect(device.rows).toMatchObject([{ title: '1' }, { id: '2', originalId: '1', title: 'Edited' }]);
  });

  test('is deleted only in the system app', async () => {
    const subject = await setUp(createSeries(), createException('2027-05-17'));
    await expectDelegation(subject, subject.events[1], 'delete', 'thisEvent');
  });

  test('keeps its text when the whole series is retitled', async () => {
    const { store, events } = await setUp(createSeries({ rule: 'FREQ=WEEKLY;COUNT=3' }), createException('2027-05-17'));
    await store.updateEvent(events[0], { title: 'Edited' }, 'futureEvents');
    expect((await listSorted(store)).map(({ title }) => title)).toEqual(['Edited', '2', 'Edited']);
  });

  test('is deleted with its series', async () => {
    const { store, device, events } = await setUp(createSeries(), createException('2027-05-17'));
    await store.deleteEvent(events[0], 'futureEvents');
    expect(device.rows).toEqual([]);
  });
});

describe('future occurrences', () => {
  const foreignTimeZone = PROCESS_TIME_ZONE === 'Asia/Seoul' ? 'Asia/Tokyo' : 'Asia/Seoul';

  describe.each(['edit', 'delete'])('%s is delegated', (operation) => {
    test.each([
      ['hidden weekdays', [createSeries({ rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' })]],
      ['a hidden set position', [createSeries({ rule: 'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=2' })]],
      ['an excluded date a year ahead', [createSeries({ excludedStarts: [getStart('2028-05-15')] })]],
      ['an additional date', [createSeries({ additionalStarts: [getStart('2027-12-01')] })]],
      ['no visible rule', [createSeries({ rule: null, additionalStarts: [getStart('2027-06-01')] })]],
      ['an exception', [createSeries(), createException('2027-06-07')]],
      ['all-day dates', [createSeed('1', allDaySchedule, { rule: 'FREQ=WEEKLY' })]],
      ['guests', [createSeries({ attendees: guests })]],
      ['another time zone', [createSeries({ timeZone: foreignTimeZone })]],
      ['too many occurrences', [createSeed('1', createSchedule('2020-01-01', 10), { rule: 'FREQ=DAILY' })]],
      ['too long a history', [createSeed('1', createSchedule('2010-01-04', 10), { rule: 'FREQ=WEEKLY' })]],
    ])('for a series with %s', async (_, seeds) => {
      const subject = await setUp(...seeds);
      await expectDelegation(subject, subject.events[1], operation, 'futureEvents');
    });

    test('in a local calendar', async () => {
      const subject = await setUp(createSeries({ rule: 'FREQ=WEEKLY;COUNT=3' }));
      subject.device.calendars[0].source.isLocalAccount = true;
      await expectDelegation(subject, subject.events[1], operation, 'futureEvents');
    });

    test('for a bounded series with a later exception', async () => {
      const subject = await setUp(createSeries({ rule: 'FREQ=WEEKLY;COUNT=4' }), createException('2027-05-31'));
      await expectDelegation(subject, subject.events[1], operation, 'futureEvents');
    });
  });

  test('the first occurrence of a series that cannot be split accepts text only', async () => {
    const { store, events } = await setUp(createSeries({ rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' }));
    expect((await store.getEventDetails(events[0])).editSupport.futureEvents).toBe('textOnly');
    const write = store.updateEvent(events[0], { schedule: createSchedule('2027-05-10', 12) }, 'futureEvents');
    await expect(write).rejects.toThrow(SystemAppRequiredError);
  });

  test('a timed series cannot become all-day', async () => {
    const { store, events } = await setUp(createSeries());
    expect((await store.getEventDetails(events[1])).canChangeAllDayForFutureEvents).toBe(false);
    const write = store.updateEvent(events[1], { schedule: allDaySchedule }, 'futureEvents');
    await expect(write).rejects.toThrow(SystemAppRequiredError);
  });

  test('a few remaining occurrences are cancelled without rewriting the rule', async () => {
    const rule = 'FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=8';
    const { store, device, events } = await setUp(createSeries({ rule }));
    await store.deleteEvent(events[4], 'futureEvents');
    expect(await listSorted(store)).toEqual(events.slice(0, 4));
    expect(device.findRow('1').rule).toBe(rule);
  });

  test('a split is rolled back when the provider ignores the end of the new series', async () => {
    const { store, device, events } = await setUp(createSeries({ rule: 'FREQ=WEEKLY;COUNT=5' }));
    device.library.updateEventAsync = async (id) => id;
    const write = store.updateEvent(events[2], { title: 'Edited' }, 'futureEvents');
    await expect(write).rejects.toThrow('did not expand');
    expect(await listSorted(store)).toEqual(events);
  });

  test('a split is rolled back when the provider ignores the truncation', async () => {
    const { store, device, events } = await setUp(createSeries());
    device.library.updateEventAsync = async (id) => id;
    const write = store.updateEvent(events[2], { title: 'Edited' }, 'futureEvents');
    await expect(write).rejects.toThrow('did not apply');
    expect(await listSorted(store)).toEqual(events);
  });

  test('a split stores both series with a duration and the stored fields', async () => {
    const { store, device, events } = await setUp(
      createSeries({ ...copiedFields, rule: 'FREQ=WEEKLY;BYDAY=MO;COUNT=5' }),
    );
    await store.updateEvent(events[2], { title: 'Edited' }, 'futureEvents');
    const fields = { ...copiedFields, hasDuration: true, timeZone: PROCESS_TIME_ZONE };
    expect(device.rows).toMatchObject([
      { ...fields, title: 'Edited', rule: 'FREQ=WEEKLY;INTERVAL=1;COUNT=3' },
      { ...fields, title: '1', rule: `FREQ=WEEKLY;INTERVAL=1;UNTIL=${formatUntil(getStart('2027-05-24') - 1000)}` },
    ]);
  });

  test.each([{ title: 'Edited' }, { schedule: createSchedule('2027-05-18', 18) }])(
    'a split with %j keeps the last occurrence of a rule with an end date',
    async (changes) => {
      const { store, events } = await setUp(
        createSeries({ rule: `FREQ=WEEKLY;UNTIL=${formatUntil(getStart('2027-05-31'))}` }),
      );
      await store.updateEvent(events[1], changes, 'futureEvents');
      expect(await listSorted(store)).toHaveLength(4);
    },
  );
});

describe('openInSystemApp', () => {
  test("opens the occurrence with the provider's own times", async () => {
    const { store, device, events } = await setUp(createSeed('1', allDaySchedule, { rule: 'FREQ=WEEKLY' }));
    await store.openInSystemApp(events[1]);
    const extra = { beginTime: Date.parse('2027-05-17'), endTime: Date.parse('2027-05-18') };
    expect(device.calls.at(-1).parameters).toEqual([
      'android.intent.action.VIEW',
      { data: 'content://com.android.calendar/events/1', extra },
    ]);
  });

  test('rejects when no calendar app is installed', async () => {
    const { store, device, events } = await setUp(createSeries());
    device.hasCalendarApp = false;
    await expect(store.openInSystemApp(events[0])).rejects.toThrow('No activity');
  });
});
