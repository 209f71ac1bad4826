import { buildEvent, parseSchedule } from '@dev/testing/calendarEvents';

import type { CalendarEvent } from '../events/calendarEvent';
import { buildSuggestions, filterSuggestions } from './suggestions';

function createUse(title: string, day: string, overrides?: Partial<CalendarEvent>, startTime = '10:00') {
  return buildEvent(title, parseSchedule(`2027-${day}T${startTime}`, `2027-${day}T20:00`), {
    id: `${title} ${day}`,
    ...overrides,
  });
}

const suggestEvents = (events: CalendarEvent[], query = '') =>
  filterSuggestions(buildSuggestions(events, '2027-04-14'), query);
const suggestTitles = (events: CalendarEvent[], query = '') => suggestEvents(events, query).map(({ title }) => title);

test('the most used event comes first, then the nearest', () => {
  const events = [
    createUse('Old', '03-01'),
    createUse('New', '04-13'),
    createUse('Gym', '03-02'),
    createUse('Gym', '03-09'),
  ];
  expect(suggestTitles(events)).toEqual(['Gym', 'New', 'Old']);
});

test('a series counts as one use', () => {
  const series = ['03-01', '03-08', '03-15'].map((day) => createUse('Sync', day, { id: 'series' }));
  expect(suggestTitles([...series, createUse('Gym', '03-02'), createUse('Gym', '03-09')])).toEqual(['Gym', 'Sync']);
});

test('a suggestion has the location of its nearest use', () => {
  const events = [createUse('Gym', '03-02', { location: 'Old' }), createUse('Gym', '04-10', { location: 'New' })];
  expect(suggestEvents(events).map(({ location }) => location)).toEqual(['New']);
});

test('one title at two start times gives two suggestions', () => {
  expect(suggestTitles([createUse('Shift', '04-01'), createUse('Shift', '04-02', {}, '13:00')])).toEqual([
    'Shift',
    'Shift',
  ]);
});

test('titles that could not be saved are left out', () => {
  expect(suggestTitles([createUse(' ', '04-01'), createUse('a'.repeat(201), '04-02')])).toEqual([]);
});

test('a query in hiragana matches katakana, at the start of a title first', () => {
  const events = [createUse('ジェルネイル', '04-13'), createUse('ネイルオフ', '03-01'), createUse('歯医者', '04-12')];
  expect(suggestTitles(events, 'ねいる')).toEqual(['ネイルオフ', 'ジェルネイル']);
});
