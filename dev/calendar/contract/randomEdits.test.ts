import * as fc from 'fast-check';

import { addDays } from '@/domain/dates/day';
import { SystemAppRequiredError } from '@/services/calendar/CalendarStore';

import {
  createFixtureEvent,
  createSchedule,
  getContent,
  listSorted,
  PLATFORMS,
  createSeed,
  SUBJECTS,
} from './subjects';

const PARAMETERS = { seed: 20270510, numRuns: 120 };
const RANGE = { firstDay: '2027-01-01', lastDay: '2028-12-31' };

// The days surround the DST changes of March. No time falls in a skipped hour, or on a day that some months lack.
const dayArbitrary = fc.integer({ min: 0, max: 27 }).map((dayCount) => addDays('2027-03-01', dayCount));
const scheduleArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .tuple(dayArbitrary, fc.integer({ min: 4, max: 22 }), fc.integer({ min: 0, max: 2 }))
      .map(([day, hour, hourCount]) => createSchedule(day, hour, hour + hourCount)),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(dayArbitrary, fc.integer({ min: 0, max: 2 }))
      .map(([day, dayCount]) => ({ allDay: true, startDate: day, endDate: addDays(day, dayCount) })),
  },
);
const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 });
const offsetsArbitrary = fc.subarray([-540, 0, 10, 60, 900]);
const ruleArbitrary = fc.record({
  frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
  interval: fc.integer({ min: 1, max: 2 }),
  count: fc.integer({ min: 2, max: 6 }),
});
const eventArbitrary = fc.record({
  schedule: scheduleArbitrary,
  location: textArbitrary,
  notes: textArbitrary,
  alarmOffsets: offsetsArbitrary,
  recurrenceRule: fc.option(ruleArbitrary, { nil: undefined }),
});
const changesArbitrary = fc.record(
  {
    title: textArbitrary,
    location: fc.option(textArbitrary),
    notes: fc.option(textArbitrary),
    schedule: scheduleArbitrary,
    alarms: fc.record({ addedOffsets: offsetsArbitrary, removedOffsets: offsetsArbitrary }),
  },
  { requiredKeys: [] },
);
const editArbitrary = fc.record({
  index: fc.nat(),
  scope: fc.constantFrom('thisEvent', 'futureEvents'),
  // Null deletes the occurrence.
  changes: fc.option(changesArbitrary, { freq: 4 }),
});

/** Reads every occurrence. The alarms are read once for each id, which all occurrences of a series share. */
async function readState(store) {
  const offsetsById = new Map();
  const state = [];
  for (const event of await listSorted(store, RANGE)) {
    if (!offsetsById.has(event.id)) offsetsById.set(event.id, (await store.getEventDetails(event)).alarmOffsets);
    state.push({ event, content: { ...getContent(event), alarmOffsets: offsetsById.get(event.id) } });
  }
  return state;
}

function applyToContent(content, { alarms = { addedOffsets: [], removedOffsets: [] }, ...fields }) {
  const keptOffsets = content.alarmOffsets.filter((offset) => !alarms.removedOffsets.includes(offset));
  const alarmOffsets = [...new Set([...keptOffsets, ...alarms.addedOffsets])].sort((first, second) => first - second);
  return { ...content, ...fields, alarmOffsets };
}

const serializeAll = (contents) => contents.map((content) => JSON.stringify(content)).sort();

/** Removes one equal entry from `contents` for each of `expectedContents`, and returns the rest. */
function subtractContents(contents, expectedContents) {
  const rest = serializeAll(contents);
  for (const expected of serializeAll(expectedContents)) {
    expect(rest).toContain(expected);
    rest.splice(rest.indexOf(expected), 1);
  }
  return rest.map((content) => JSON.parse(content));
}

describe.each(SUBJECTS)('$name', ({ createSubject }) => {
  test('random edits change only the edited fields of the selected occurrences', async () => {
    const counts = { written: 0, delegated: 0 };

    async function checkEdit(store, { index, changes, scope: requestedScope }) {
      const before = await readState(store);
      if (before.length === 0) return;
      const selected = before[index % before.length];
      const { event } = selected;
      const scope = event.recurrence ? requestedScope : 'thisEvent';
      const write = changes ? store.updateEvent(event, changes, scope) : store.deleteEvent(event, scope);
      const error = await write.catch((reason) => reason);
      const after = await readState(store);
      counts[error ? 'delegated' : 'written'] += 1;
      if (error) {
        expect(error).toBeInstanceOf(SystemAppRequiredError);
        expect(after).toEqual(before);
        return;
      }

      const laterEntries = before.slice(before.indexOf(selected)).filter((entry) => entry.event.id === event.id);
      const targets = scope === 'thisEvent' ? [selected] : laterEntries;
      const untouched = before.filter((entry) => !targets.includes(entry)).map(({ content }) => content);
      const changed = subtractContents(
        after.map(({ content }) => content),
        untouched,
      );
      const expected = changes ? targets.map(({ content }) => applyToContent(content, changes)) : [];
      if (!changes?.schedule) return expect(serializeAll(changed)).toEqual(serializeAll(expected));
      // The times of the later occurrences follow from the rule.
      expect(changed).toContainEqual(expected[0]);
      // A rule with an end date gains occurrences when its start moves earlier.
      const expectedCount = event.recurrence?.lastDay ? Math.max(changed.length, expected.length) : expected.length;
      expect(changed.map((content) => ({ ...content, schedule: changes.schedule }))).toEqual(
        Array(expectedCount).fill(expected[0]),
      );
    }

    const property = fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 1, maxLength: 3 }),
      fc.array(editArbitrary, { minLength: 1, maxLength: 3 }),
      async (events, edits) => {
        const { store, completeSync } = createSubject(
          events.map(({ schedule, ...fields }, index) => createFixtureEvent(`event-${index}`, schedule, fields)),
        );
        // Platforms differ in what a future edit does to earlier single edits, so those come last.
        for (const scope of ['futureEvents', 'thisEvent']) {
          for (const edit of edits.filter((candidate) => candidate.scope === scope)) {
            await checkEdit(store, edit);
            completeSync();
          }
        }
      },
    );
    await fc.assert(property, PARAMETERS);
    expect(counts.written).toBeGreaterThan(4 * counts.delegated);
  });
});

describe.each(PLATFORMS)('$name', ({ setUp }) => {
  test('random edits keep the stored fields that the app does not show', async () => {
    const hiddenFields = {
      availability: 'tentative',
      accessLevel: 'private',
      url: 'https://example.com/a%20b',
      attendees: [{ name: 'Ken', email: 'ken@example.com' }],
    };
    const zones = { timeZone: 'Europe/Paris', endTimeZone: 'Asia/Seoul' };
    const property = fc.asyncProperty(changesArbitrary, async (changes) => {
      const { store, device } = setUp(createSeed('1', createSchedule('2027-03-10', 9), { ...hiddenFields, ...zones }));
      await store.updateEvent((await listSorted(store))[0], changes, 'thisEvent');
      expect(device.rows).toMatchObject([{ ...hiddenFields, ...(!changes.schedule?.allDay && zones) }]);
    });
    await fc.assert(property, PARAMETERS);
  });
});
