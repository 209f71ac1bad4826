import { buildAllDayEvent } from '@dev/testing/calendarEvents';

import type { CalendarEvent } from '../events/calendarEvent';
import { parseQuery } from './normalizeSearchText';
import { createEntryFactory, findMatches, mergeEntries } from './searchEntries';

const createEntry = createEntryFactory();

const buildEntry = (overrides: Partial<CalendarEvent>) =>
  createEntry(buildAllDayEvent('Dentist', '2027-04-14', '2027-04-14', overrides));

test.each([
  ['dent', 1],
  ['ginza', 1],
  ['card', 1],
  ['card ginza dentist', 1],
  ['dentist shibuya', 0],
  ['dentistginza', 0],
  ['.*', 0],
  ['', 0],
])('the query "%s" has %i matches', (query, expectedCount) => {
  const entry = buildEntry({ location: 'Ginza', notes: 'Bring the card' });
  expect(findMatches([entry], parseQuery(query))).toHaveLength(expectedCount);
});

test('a voiced kana matches at every position of a long text', () => {
  const entries = Array.from({ length: 600 }, (_, index) => buildEntry({ notes: `${'x'.repeat(index)}ﾖｶﾞ` }));
  expect(findMatches(entries, ['よが'])).toHaveLength(600);
});

test('equal texts share one folded text', () => {
  expect(buildEntry({ notes: 'Agenda' }).notes).toBe(buildEntry({ notes: 'Agenda' }).notes);
});

test('an event that two ranges hold is merged once', () => {
  expect(mergeEntries([[buildEntry({})], [buildEntry({})]], ['personal'])).toHaveLength(1);
});

test('merging drops the events of other calendars', () => {
  expect(mergeEntries([[buildEntry({ calendarId: 'work' })]], ['personal'])).toEqual([]);
});
