// The contract suite depends on the simulators reproducing the library's data-losing behaviours.
import { createSchedule, createSeed, listSorted, setUpAndroid, setUpIos } from '../contract/subjects';
import { formatUntil, listStarts, PROCESS_TIME_ZONE } from './rrule';

const schedule = createSchedule('2027-05-10', 10);
const secondStart = new Date(createSchedule('2027-05-17', 10).startDate).toISOString();
const single = createSeed('1', schedule, {
  notes: 'Card',
  alarms: [{ relativeOffset: -10 }],
  timeZone: 'Europe/Paris',
});
const series = createSeed('1', schedule, { rule: 'FREQ=WEEKLY;COUNT=3' });
const allDay = createSeed('1', { allDay: true, startDate: '2027-05-10', endDate: '2027-05-10' });
const yearDates = [new Date('2027-01-01'), new Date('2028-01-01')];

test('a rule is expanded in the time zone of its row', () => {
  const { device } = setUpAndroid();
  const start = Date.parse('2027-03-01T08:00Z');
  const rule = 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1;COUNT=3';
  const row = device.saveRow({ ...series, start, rule, timeZone: 'Europe/Paris' });
  expect(listStarts(row, Infinity)).toEqual([start, Date.parse('2027-04-01T07:00Z'), Date.parse('2027-05-03T07:00Z')]);
});

describe('iOS', () => {
  test('an update resets the fields that it omits', async () => {
    const { device } = setUpIos(single);
    await device.library.updateEventAsync('1', { title: 'Edited' });
    expect(device.rows).toMatchObject([{ notes: '', alarms: [], availability: 'notSupported' }]);
  });

  test('an update rejects the time zone that a read returned', async () => {
    const { library } = setUpIos(single).device;
    const { timeZone } = await library.getEventAsync('1');
    await expect(library.updateEventAsync('1', { timeZone })).rejects.toThrow('Invalid time zone');
  });

  test('an update drops the location of an alarm', async () => {
    const { device } = setUpIos({ ...single, alarms: [{ structuredLocation: { title: 'Office' } }] });
    await device.library.updateEventAsync('1', { alarms: (await device.library.getEventAsync('1')).alarms });
    expect(device.rows[0].alarms).toEqual([{ relativeOffset: 0 }]);
  });

  test('a change from all-day to timed keeps the day boundaries', async () => {
    const { device } = setUpIos(allDay);
    const [startDate, endDate] = [schedule.startDate, schedule.endDate].map((date) => new Date(date).toISOString());
    await device.library.updateEventAsync('1', { allDay: false, startDate, endDate });
    expect(device.rows[0].start).toBe(createSchedule('2027-05-10', 0).startDate);
  });

  test('a delete without instanceStartDate removes the first occurrence', async () => {
    const { device, store } = setUpIos(series);
    await device.library.deleteEventAsync('1');
    expect((await listSorted(store))[0].rawStartDate).toBe(secondStart);
  });

  test('a query for an unknown calendar returns the events of all calendars', async () => {
    expect(await setUpIos(single).device.library.getEventsAsync(['removed'], ...yearDates)).toHaveLength(1);
  });

  test('a query is truncated to four years', async () => {
    const { library } = setUpIos({ ...series, rule: 'FREQ=YEARLY' }).device;
    expect(await library.getEventsAsync(['home'], yearDates[0], new Date('2037-01-01'))).toHaveLength(4);
  });
});

describe('Android', () => {
  test('the legacy query omits an event that crosses the range', async () => {
    const { library } = setUpAndroid(single).device;
    expect(await library.getEventsAsync(['home'], new Date(schedule.startDate + 1), yearDates[1])).toEqual([]);
  });

  test('an update deletes omitted alarms, resets omitted zones and ignores calendarId', async () => {
    const { device } = setUpAndroid(single);
    await device.library.updateEventAsync('1', { calendarId: 'work' });
    expect(device.rows).toMatchObject([{ alarms: [], timeZone: PROCESS_TIME_ZONE, calendarId: 'home' }]);
  });

  test('an update of one occurrence rewrites the whole series', async () => {
    const { device, store } = setUpAndroid(series);
    await device.library.updateEventAsync('1', { title: 'Edited' }, { instanceStartDate: secondStart });
    expect((await listSorted(store)).map(({ title }) => title)).toEqual(['Edited', 'Edited', 'Edited']);
  });

  test('an update of a series rejects an end date', async () => {
    const { library } = setUpAndroid(series).device;
    await expect(library.updateEventAsync('1', { endDate: secondStart })).rejects.toThrow('DTEND and DURATION');
  });

  test('writing a rule drops its hidden parts', async () => {
    const { device } = setUpAndroid({ ...series, rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' });
    const recurrenceRule = { frequency: 'weekly', interval: 1, endDate: secondStart };
    await device.library.updateEventAsync('1', { recurrenceRule });
    expect(device.rows[0].rule).toBe(`FREQ=WEEKLY;INTERVAL=1;UNTIL=${formatUntil(Date.parse(secondStart))}`);
  });

  test('a delete ignores futureEvents', async () => {
    const { device, store } = setUpAndroid(series);
    await device.library.deleteEventAsync('1', { instanceStartDate: secondStart, futureEvents: true });
    expect(await listSorted(store)).toHaveLength(2);
  });

  test('a delete with instanceStartDate reports success and leaves a single event', async () => {
    const { device } = setUpAndroid(single);
    await device.library.deleteEventAsync('1', { instanceStartDate: new Date(schedule.startDate).toISOString() });
    expect(device.rows).toHaveLength(1);
  });

  test("deleting an exception's row restores the original occurrence", async () => {
    const exception = { ...single, id: '2', originalId: '1', originalStart: Date.parse(secondStart) };
    const { device, store } = setUpAndroid(series, exception);
    await device.library.deleteEventAsync('2');
    expect((await listSorted(store))[1].rawStartDate).toBe(secondStart);
  });

  test('an all-day event written at midnight in Tokyo is stored on the previous day', async () => {
    const { device } = setUpAndroid();
    const dates = { startDate: '2027-05-09T15:00:00.000Z', endDate: '2027-05-10T15:00:00.000Z' };
    await device.library.createEventAsync('home', { ...dates, allDay: true });
    expect(device.rows[0].start).toBe(Date.parse('2027-05-09'));
  });
});
