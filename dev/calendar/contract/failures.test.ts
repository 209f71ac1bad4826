import { EventNotFoundError, IncompleteWriteError } from '@/services/calendar/CalendarStore';

import { createSchedule, createSeed, getContent, listSorted, setUpAndroid, setUpIos } from './subjects';

const schedule = createSchedule('2027-05-10', 10);
const laterSchedule = createSchedule('2027-05-18', 15);
const alarms = [{ relativeOffset: -10 }];
const single = createSeed('1', schedule, { alarms });
const allDay = createSeed('1', { allDay: true, startDate: '2027-05-10', endDate: '2027-05-10' }, { alarms });
const createSeries = (rule) => ({ ...single, rule });
const unbounded = createSeries('FREQ=WEEKLY');
const newEvent = { calendarId: 'home', title: 'New', schedule, location: null, notes: null, alarmOffsets: [5] };

const create = () => (store) => store.createEvent(newEvent);
const edit = (index, changes, scope) => (store, events) => store.updateEvent(events[index], changes, scope);
const remove = (index, scope) => (store, events) => store.deleteEvent(events[index], scope);

const SEQUENCES = [
  ['create', single, create()],
  ['edit', single, edit(0, { title: 'Edited' }, 'thisEvent')],
  ['change all-day to timed', allDay, edit(0, { schedule }, 'thisEvent')],
  ['move to another calendar', single, edit(0, { calendarId: 'work' }, 'thisEvent')],
  ['delete', single, remove(0, 'thisEvent')],
  ['edit one occurrence', unbounded, edit(1, { title: 'Edited' }, 'thisEvent')],
  ['delete one occurrence', unbounded, remove(1, 'thisEvent')],
  ['edit the text of a whole series', unbounded, edit(0, { title: 'Edited' }, 'futureEvents')],
  ['move a whole series', unbounded, edit(0, { schedule: laterSchedule }, 'futureEvents')],
  ['split an unbounded series', unbounded, edit(1, { schedule: laterSchedule }, 'futureEvents')],
  ['split a bounded series', createSeries('FREQ=WEEKLY;COUNT=5'), edit(1, { title: 'Edited' }, 'futureEvents')],
  ['delete a whole series', unbounded, remove(0, 'futureEvents')],
  ['delete a few future occurrences', createSeries('FREQ=WEEKLY;COUNT=4'), remove(1, 'futureEvents')],
  ['truncate a series', unbounded, remove(2, 'futureEvents')],
];

const RANGE = { firstDay: '2027-05-01', lastDay: '2027-06-30' };

async function readState({ store, device }) {
  const getOffsets = (event) => device.findRow(event.id).alarms.map(({ relativeOffset }) => relativeOffset);
  return (await listSorted(store, RANGE)).map((event) => ({ ...getContent(event), offsets: getOffsets(event) }));
}

describe.each([
  ['iOS', setUpIos],
  ['Android', setUpAndroid],
])('%s', (platform, setUp) => {
  describe.each(SEQUENCES)('%s', (_, seed, write) => {
    async function runSequence(policy) {
      const subject = setUp(seed);
      const events = await listSorted(subject.store, RANGE);
      const before = await readState(subject);
      subject.device.injectFailures(policy);
      const error = await write(subject.store, events).then(
        () => null,
        (reason) => reason,
      );
      const { calls } = subject.device;
      subject.device.injectFailures(null);
      return { error, calls, before, after: await readState(subject) };
    }

    /** Runs the sequence once for each of its calls, with the policy that `createPolicy` returns for that call. */
    async function runForEachStep(createPolicy) {
      const success = await runSequence(null);
      expect(success.error).toBeNull();
      expect(success.after).not.toEqual(success.before);
      const runs = [];
      for (const [step, { name }] of success.calls.entries()) {
        runs.push({ name, expected: success.after, ...(await runSequence(createPolicy(step, name))) });
      }
      return runs;
    }

    test('one failed call leaves the change complete, or rejects with nothing changed', async () => {
      const runs = await runForEachStep((step) => (_call, index) => (index === step ? 'reject' : null));
      for (const { error, before, after, expected } of runs) {
        expect(error).not.toBeInstanceOf(IncompleteWriteError);
        expect(error).not.toBeInstanceOf(EventNotFoundError);
        expect(after).toEqual(error ? before : expected);
      }
    });

    test.each([
      [
        'one function keeps failing',
        (step, name) => (call, index) => (index >= step && call.name === name ? 'reject' : null),
      ],
      ['every call fails from some step on', (step) => (_call, index) => (index >= step ? 'reject' : null)],
    ])('when %s, nothing is lost and a partial change is reported', async (_name, createPolicy) => {
      for (const { error, before, after, expected } of await runForEachStep(createPolicy)) {
        if (error instanceof IncompleteWriteError) {
          expect(after.length).toBeGreaterThanOrEqual(Math.min(before.length, expected.length));
          const untouched = before.filter((entry) =>
            expected.some((other) => JSON.stringify(other) === JSON.stringify(entry)),
          );
          expect(after).toEqual(expect.arrayContaining(untouched));
        } else {
          expect(after).toEqual(error ? before : expected);
        }
      }
    });

    // EventKit commits a save atomically. Android's module makes several provider calls for one update.
    if (platform === 'Android') {
      test('an update or delete that rejects after taking effect loses nothing', async () => {
        const runs = await runForEachStep(
          (step, name) => (_call, index) =>
            index === step && name !== 'createEventAsync' ? 'rejectAfterEffect' : null,
        );
        for (const { error, before, after, expected } of runs) {
          expect(after).toEqual(error ? before : expected);
        }
      });
    }
  });
});
