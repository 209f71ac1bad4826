import { EventNotFoundError, SystemAppRequiredError } from '@/services/calendar/CalendarStore';

import { createFixtureEvent, createSchedule, getContent, listContents, listSorted, SUBJECTS } from './subjects';

const timedSchedule = createSchedule('2027-05-10', 10);
const allDaySchedule = { allDay: true, startDate: '2027-03-13', endDate: '2027-03-15' };
const content = { calendarId: 'home', title: 'Dentist', schedule: timedSchedule, location: 'Ginza', notes: 'Card' };
const fields = { title: 'Dentist', location: 'Ginza', notes: 'Card', alarmOffsets: [10, 60] };
const dentist = createFixtureEvent('dentist', timedSchedule, fields);
const createSeries = (count) => ({ ...dentist, recurrenceRule: { frequency: 'weekly', count } });

const getAlarmOffsets = async (store, index = 0) =>
  (await store.getEventDetails((await listSorted(store))[index])).alarmOffsets;

describe.each(SUBJECTS)('$name', ({ createSubject }) => {
  async function setUp(fixtureEvent) {
    const subject = createSubject([fixtureEvent]);
    return { ...subject, events: await listSorted(subject.store) };
  }

  describe('createEvent', () => {
    test.each([timedSchedule, allDaySchedule])('returns the event as it is then listed (%#)', async (schedule) => {
      const { store } = createSubject([]);
      const event = await store.createEvent({ ...content, schedule, alarmOffsets: [] });
      expect(await listSorted(store)).toEqual([event]);
      expect(getContent(event)).toEqual({ ...content, schedule });
    });

    test('stores alarms before and after the start', async () => {
      const { store } = createSubject([]);
      await store.createEvent({ ...content, schedule: allDaySchedule, alarmOffsets: [900, -540, 0] });
      expect(await getAlarmOffsets(store)).toEqual([-540, 0, 900]);
    });

    test('returns an event that deleteEvent accepts', async () => {
      const { store } = createSubject([]);
      const event = await store.createEvent({ ...content, schedule: allDaySchedule, alarmOffsets: [] });
      await store.deleteEvent(event, 'thisEvent');
      expect(await listSorted(store)).toEqual([]);
    });

    test.each(['holidays', 'removed'])('rejects the calendar %s', async (calendarId) => {
      const { store } = createSubject([]);
      await expect(store.createEvent({ ...content, calendarId, alarmOffsets: [] })).rejects.toThrow(calendarId);
      expect(await listSorted(store)).toEqual([]);
    });
  });

  describe('a single event', () => {
    test.each([
      { title: 'Checkup' },
      { location: 'Ueno' },
      { location: null },
      { notes: null },
      { schedule: createSchedule('2027-06-01', 22, 26) },
      { schedule: allDaySchedule },
      { calendarId: 'work' },
      { calendarId: 'work', title: 'Checkup', schedule: allDaySchedule },
      { calendarId: 'home', title: undefined },
    ])('the change %j changes nothing else', async (changes) => {
      const { store, events } = await setUp(dentist);
      await store.updateEvent(events[0], changes, 'thisEvent');
      expect(await listContents(store)).toEqual([{ ...content, ...changes, title: changes.title ?? 'Dentist' }]);
      expect(await getAlarmOffsets(store)).toEqual([10, 60]);
    });

    test('changes from all-day to timed', async () => {
      const { store, events } = await setUp(createFixtureEvent('dentist', allDaySchedule, fields));
      await store.updateEvent(events[0], { schedule: timedSchedule }, 'thisEvent');
      expect(await listContents(store)).toEqual([content]);
    });

    test('stays all-day after a title edit', async () => {
      const { store, events } = await setUp(createFixtureEvent('trip', allDaySchedule));
      await store.updateEvent(events[0], { title: 'Kyoto' }, 'thisEvent');
      expect(await listContents(store)).toMatchObject([{ title: 'Kyoto', schedule: allDaySchedule }]);
    });

    test('keeps 10,000 characters of notes after a change of time', async () => {
      const notes = 'あ🌸\n '.repeat(2500);
      const { store, events } = await setUp({ ...dentist, notes });
      await store.updateEvent(events[0], { schedule: createSchedule('2027-05-11', 9) }, 'thisEvent');
      expect((await listSorted(store))[0].notes).toBe(notes);
    });

    test.each(['2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z'])(
      "keeps both instants in New York's repeated hour after a title edit (%s)",
      async (start) => {
        const schedule = { allDay: false, startDate: Date.parse(start), endDate: Date.parse('2026-11-01T06:45:00Z') };
        const range = { firstDay: '2026-10-31', lastDay: '2026-11-01' };
        const { store } = createSubject([createFixtureEvent('call', schedule)]);
        await store.updateEvent((await listSorted(store, range))[0], { title: 'Late call' }, 'thisEvent');
        expect(await listSorted(store, range)).toMatchObject([{ title: 'Late call', schedule }]);
      },
    );

    test.each([
      [{ addedOffsets: [5], removedOffsets: [60] }, [5, 10]],
      [{ addedOffsets: [10], removedOffsets: [] }, [10, 60]],
      [{ addedOffsets: [], removedOffsets: [10, 60] }, []],
    ])('applies the alarm change %j', async (alarms, expected) => {
      const { store, events } = await setUp(dentist);
      await store.updateEvent(events[0], { alarms }, 'thisEvent');
      expect(await getAlarmOffsets(store)).toEqual(expected);
    });

    test('keeps what another app changed while the editor was open', async () => {
      const { store, events, addExternalEvent } = await setUp(dentist);
      const schedule = createSchedule('2027-05-20', 16);
      addExternalEvent(createFixtureEvent('dentist', schedule, { ...fields, notes: 'Moved', alarmOffsets: [30, 60] }));
      const changes = { title: 'Checkup', alarms: { addedOffsets: [5], removedOffsets: [60] } };
      await store.updateEvent(events[0], changes, 'thisEvent');
      expect(await listContents(store)).toEqual([{ ...content, title: 'Checkup', schedule, notes: 'Moved' }]);
      expect(await getAlarmOffsets(store)).toEqual([5, 30]);
    });

    test('cannot move to a read-only calendar', async () => {
      const { store, events } = await setUp(dentist);
      await expect(store.updateEvent(events[0], { calendarId: 'holidays' }, 'thisEvent')).rejects.toThrow('holidays');
      expect(await listSorted(store)).toEqual(events);
    });
  });

  describe.each([
    ['updateEvent', (store, event) => store.updateEvent(event, { title: 'Checkup' }, 'thisEvent')],
    ['deleteEvent', (store, event) => store.deleteEvent(event, 'thisEvent')],
  ])('%s', (_, write) => {
    test('reports an event that another app deleted', async () => {
      const { store, events, removeExternalEvent } = await setUp(dentist);
      removeExternalEvent('dentist');
      await expect(write(store, events[0])).rejects.toThrow(EventNotFoundError);
    });

    test('does not report a failed call as a deleted event', async () => {
      const { store, events, failAllCalls } = await setUp(dentist);
      failAllCalls();
      await expect(write(store, events[0])).rejects.toThrow(/fail/);
    });

    test('rejects after the permission was revoked', async () => {
      const { store, events, setPermission } = await setUp(dentist);
      setPermission('denied');
      await expect(write(store, events[0])).rejects.toThrow(/permission/);
    });

    test('rejects in a read-only calendar', async () => {
      const { store, events } = await setUp({ ...dentist, calendarId: 'holidays' });
      await expect(write(store, events[0])).rejects.toThrow('holidays');
      expect(await listSorted(store)).toEqual(events);
    });
  });

  describe('a series', () => {
    test('deleting the second of three occurrences leaves the first and third', async () => {
      const { store, events } = await setUp(createSeries(3));
      await store.deleteEvent(events[1], 'thisEvent');
      expect(await listSorted(store)).toEqual([events[0], events[2]]);
    });

    test('deleting the first occurrence leaves the rest', async () => {
      const { store, events } = await setUp(createSeries(3));
      await store.deleteEvent(events[0], 'thisEvent');
      expect(await listSorted(store)).toEqual(events.slice(1));
    });

    describe.each([[3], [30], [undefined]])('with count %p', (count) => {
      test.each([0, 1, 2])('deleting future events from index %i leaves the earlier ones', async (index) => {
        const { store, events } = await setUp(createSeries(count));
        await store.deleteEvent(events[index], 'futureEvents');
        expect(await listContents(store)).toEqual(events.slice(0, index).map(getContent));
      });

      test.each([0, 1, 2])('editing future events from index %i retitles exactly those', async (index) => {
        const { store, events } = await setUp(createSeries(count));
        await store.updateEvent(events[index], { title: 'Checkup' }, 'futureEvents');
        expect(await listContents(store)).toEqual(
          events.map((event, position) => ({ ...getContent(event), title: position < index ? 'Dentist' : 'Checkup' })),
        );
        expect(await getAlarmOffsets(store, 0)).toEqual([10, 60]);
        expect(await getAlarmOffsets(store, index)).toEqual([10, 60]);
      });
    });

    test.each([0, 1])('moving future events from index %i keeps the number of occurrences', async (index) => {
      const { store, events } = await setUp(createSeries(3));
      const schedules = ['2027-05-11', '2027-05-18', '2027-05-25'].map((day) => createSchedule(day, 14, 16));
      await store.updateEvent(events[index], { schedule: schedules[index] }, 'futureEvents');
      expect((await listSorted(store)).map(({ schedule }) => schedule)).toEqual([
        ...events.slice(0, index).map(({ schedule }) => schedule),
        ...schedules.slice(index),
      ]);
    });

    test('editing one occurrence leaves the others', async () => {
      const { store, events } = await setUp(createSeries(3));
      const changes = { title: 'Checkup', schedule: createSchedule('2027-05-18', 15) };
      await store.updateEvent(events[1], changes, 'thisEvent');
      expect(await listSorted(store)).toMatchObject([events[0], { ...content, ...changes }, events[2]]);
      expect(await getAlarmOffsets(store, 1)).toEqual([10, 60]);
    });

    test('one occurrence of an all-day series can become timed', async () => {
      const recurrenceRule = { frequency: 'weekly', count: 3 };
      const { store, events } = await setUp(createFixtureEvent('trip', allDaySchedule, { recurrenceRule }));
      const schedule = createSchedule('2027-03-20', 9);
      await store.updateEvent(events[1], { schedule }, 'thisEvent');
      expect(await listSorted(store)).toMatchObject([events[0], { schedule }, events[2]]);
    });

    test('cannot change calendar', async () => {
      const { store, events } = await setUp(createSeries(3));
      const write = store.updateEvent(events[1], { calendarId: 'work' }, 'thisEvent');
      await expect(write).rejects.toThrow(SystemAppRequiredError);
      expect(await listSorted(store)).toEqual(events);
    });
  });
});
