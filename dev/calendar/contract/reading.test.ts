import { getWeekday } from '@/domain/dates/day';
import { getLocalDay, getMinuteOfDay } from '@/domain/dates/instant';
import { DEFAULT_CALENDAR_COLOR } from '@/services/calendar/storedValues';

import { CALENDARS, createFixtureEvent, createSchedule, listDay, listSorted, SUBJECTS, YEAR_RANGE } from './subjects';

const dentist = createFixtureEvent('dentist', createSchedule('2027-05-10', 10));

const countByDay = (store, days) => Promise.all(days.map(async (day) => (await listDay(store, day)).length));

describe.each(SUBJECTS)('$name', ({ createSubject }) => {
  describe('permission', () => {
    test('a request grants an undetermined permission', async () => {
      const { store, setPermission } = createSubject([]);
      setPermission('undetermined');
      expect(await store.getPermission()).toBe('undetermined');
      expect(await store.requestPermission()).toBe('granted');
    });

    test('reads reject when the permission is denied', async () => {
      const { store, setPermission } = createSubject([dentist]);
      setPermission('denied');
      await expect(store.listCalendars()).rejects.toThrow(/permission/);
      await expect(listSorted(store)).rejects.toThrow(/permission/);
    });
  });

  describe('listCalendars', () => {
    test('maps every field', async () => {
      const [home] = await createSubject([]).store.listCalendars();
      expect(home).toEqual({ ...CALENDARS[0], isHolidayLike: false, isHiddenBySystem: false });
    });

    test('flags only the holiday calendar', async () => {
      const calendars = await createSubject([]).store.listCalendars();
      expect(calendars.filter(({ isHolidayLike }) => isHolidayLike).map(({ id }) => id)).toEqual(['holidays']);
    });

    test.each([null, undefined, '', '#10FF00FF0', 'red'])('replaces the colour %p', async (color) => {
      const [calendar] = await createSubject([], [{ ...CALENDARS[0], color }]).store.listCalendars();
      expect(calendar.color).toBe(DEFAULT_CALENDAR_COLOR);
    });

    test('maps a null title and source to empty text', async () => {
      const [calendar] = await createSubject(
        [],
        [{ ...CALENDARS[1], title: null, source: null }],
      ).store.listCalendars();
      expect(calendar).toMatchObject({ title: '', source: '', isSystemDefault: false });
    });
  });

  describe('listEvents', () => {
    test('an all-day event is on its own day only', async () => {
      const schedule = { allDay: true, startDate: '2027-05-10', endDate: '2027-05-10' };
      const { store } = createSubject([createFixtureEvent('trip', schedule)]);
      expect(await countByDay(store, ['2027-05-09', '2027-05-10', '2027-05-11'])).toEqual([0, 1, 0]);
      expect((await listSorted(store))[0].schedule).toEqual(schedule);
    });

    test('an event that ends at midnight does not reach the next day', async () => {
      const { store } = createSubject([createFixtureEvent('party', createSchedule('2027-05-10', 20, 24))]);
      expect(await countByDay(store, ['2027-05-10', '2027-05-11'])).toEqual([1, 0]);
    });

    test('an event of no duration at midnight is on the day that starts then', async () => {
      const { store } = createSubject([createFixtureEvent('deadline', createSchedule('2027-05-10', 0, 0))]);
      expect(await countByDay(store, ['2027-05-09', '2027-05-10'])).toEqual([0, 1]);
    });

    test('a daily overnight series has two occurrences on each day', async () => {
      const recurrenceRule = { frequency: 'daily' };
      const { store } = createSubject([
        createFixtureEvent('shift', createSchedule('2027-05-10', 23, 31), { recurrenceRule }),
      ]);
      expect(await countByDay(store, ['2027-05-10', '2027-05-11', '2027-05-12'])).toEqual([1, 2, 2]);
    });

    test.each([
      ['an all-day', { allDay: true, startDate: '2027-01-30', endDate: '2027-02-02' }],
      ['a timed', createSchedule('2027-01-30', 9, 90)],
      ['a year-long', { allDay: true, startDate: '2026-08-01', endDate: '2027-07-31' }],
    ])('%s event that crosses both ends of the range is listed', async (_, schedule) => {
      const { store } = createSubject([createFixtureEvent('trip', schedule)]);
      expect(await listDay(store, '2027-02-01')).toMatchObject([{ schedule }]);
    });

    test('a weekly series stays on Monday at 08:00 through DST changes', async () => {
      const recurrenceRule = { frequency: 'weekly' };
      const { store } = createSubject([createFixtureEvent('gym', createSchedule('2027-01-04', 8), { recurrenceRule })]);
      const starts = (await listSorted(store)).map(({ schedule }) => schedule.startDate);
      expect(starts.map((start) => [getWeekday(getLocalDay(start)), getMinuteOfDay(start)])).toEqual(
        Array(52).fill([1, 480]),
      );
    });

    test('the occurrences of a series share an id and have distinct keys', async () => {
      const recurrenceRule = { frequency: 'monthly', count: 3 };
      const events = await listSorted(createSubject([{ ...dentist, recurrenceRule }]).store);
      expect(events.map(({ id }) => id)).toEqual(['dentist', 'dentist', 'dentist']);
      expect(new Set(events.map(({ key }) => key)).size).toBe(3);
    });

    test('reports the recurrence', async () => {
      const recurrenceRule = { frequency: 'weekly', interval: 2, count: 3 };
      const [event] = await listSorted(createSubject([{ ...dentist, recurrenceRule }]).store);
      expect(event.recurrence).toEqual({ ...recurrenceRule, lastDay: null });
    });

    test('maps a null title to empty text, and empty text to null', async () => {
      const { store } = createSubject([{ ...dentist, title: null, location: '', notes: '' }]);
      expect(await listSorted(store)).toMatchObject([{ title: '', location: null, notes: null }]);
    });

    test.each([
      [createSchedule('2027-05-10', 10, 9), createSchedule('2027-05-10', 10, 10)],
      [
        { allDay: true, startDate: '2027-05-10', endDate: '2027-05-08' },
        { allDay: true, startDate: '2027-05-10', endDate: '2027-05-10' },
      ],
    ])('clamps an end that precedes the start (%#)', async (stored, expected) => {
      const { store } = createSubject([createFixtureEvent('reversed', stored)]);
      expect(await listDay(store, '2027-05-10')).toMatchObject([{ schedule: expected }]);
    });

    test('an unparsable date omits that event and marks the listing incomplete', async () => {
      const { store } = createSubject([dentist, { ...dentist, id: 'broken', startDate: 'invalid' }]);
      expect(await store.listEvents(['home'], YEAR_RANGE)).toMatchObject({
        events: [{ id: 'dentist' }],
        isComplete: false,
      });
    });

    test.each([[[]], [['work']], [['removed']]])(
      'the calendar ids %j list no event of another calendar',
      async (ids) => {
        const { store } = createSubject([dentist]);
        expect(await store.listEvents(ids, YEAR_RANGE)).toEqual({ events: [], isComplete: true });
      },
    );

    test('a range of more than four years is listed in full', async () => {
      const { store } = createSubject([{ ...dentist, recurrenceRule: { frequency: 'monthly' } }]);
      expect(await listSorted(store, { firstDay: '2027-05-01', lastDay: '2036-04-30' })).toHaveLength(108);
    });

    test('a failed read rejects', async () => {
      const { store, failAllCalls } = createSubject([dentist]);
      failAllCalls();
      await expect(listSorted(store)).rejects.toThrow(/fail/);
    });
  });

  describe('getEventDetails', () => {
    test('describes a single event', async () => {
      const { store } = createSubject([{ ...dentist, alarmOffsets: [60, 0] }]);
      const [event] = await listSorted(store);
      const support = { thisEvent: 'supported', futureEvents: 'notApplicable' };
      expect(await store.getEventDetails(event)).toEqual({
        event,
        isRecurring: false,
        alarmOffsets: [0, 60],
        otherAlarmCount: 0,
        editSupport: support,
        deleteSupport: support,
        canChangeCalendar: true,
        canChangeAllDayForFutureEvents: false,
      });
    });

    test('describes the selected occurrence of a series', async () => {
      const { store } = createSubject([{ ...dentist, recurrenceRule: { frequency: 'weekly' } }]);
      const event = (await listSorted(store))[2];
      const support = { thisEvent: 'supported', futureEvents: 'supported' };
      expect(await store.getEventDetails(event)).toMatchObject({
        event,
        isRecurring: true,
        editSupport: support,
        deleteSupport: support,
        canChangeCalendar: false,
      });
    });

    test('offers no write in a read-only calendar', async () => {
      const { store } = createSubject([{ ...dentist, calendarId: 'holidays' }]);
      const support = { thisEvent: 'notApplicable', futureEvents: 'notApplicable' };
      expect(await store.getEventDetails((await listSorted(store))[0])).toMatchObject({
        editSupport: support,
        deleteSupport: support,
        canChangeCalendar: false,
      });
    });

    test('follows a single event that another app moved', async () => {
      const { store, addExternalEvent } = createSubject([dentist]);
      const [event] = await listSorted(store);
      const schedule = createSchedule('2027-08-01', 15);
      addExternalEvent(createFixtureEvent('dentist', schedule));
      expect((await store.getEventDetails(event)).event.schedule).toEqual(schedule);
    });

    test('is null for an event that another app deleted', async () => {
      const { store, removeExternalEvent } = createSubject([dentist]);
      const [event] = await listSorted(store);
      removeExternalEvent('dentist');
      expect(await store.getEventDetails(event)).toBeNull();
    });

    test('is null for an occurrence that another app removed from its series', async () => {
      const { store, addExternalEvent } = createSubject([{ ...dentist, recurrenceRule: { frequency: 'weekly' } }]);
      const event = (await listSorted(store))[3];
      addExternalEvent({ ...dentist, recurrenceRule: { frequency: 'weekly', count: 2 } });
      expect(await store.getEventDetails(event)).toBeNull();
    });

    test('is null for a later occurrence of a series that no longer repeats', async () => {
      const { store, addExternalEvent } = createSubject([{ ...dentist, recurrenceRule: { frequency: 'weekly' } }]);
      const event = (await listSorted(store))[3];
      addExternalEvent(dentist);
      expect(await store.getEventDetails(event)).toBeNull();
    });

    test('rejects when the read fails', async () => {
      const { store, failAllCalls } = createSubject([dentist]);
      const [event] = await listSorted(store);
      failAllCalls();
      await expect(store.getEventDetails(event)).rejects.toThrow(/fail/);
    });
  });
});
