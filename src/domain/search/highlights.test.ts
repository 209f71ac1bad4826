import { buildAllDayEvent } from '@dev/testing/calendarEvents';

import { getNotesSnippet, splitAtMatches } from './highlights';
import { parseQuery } from './normalizeSearchText';
import { createEntryFactory } from './searchEntries';

const markMatches = (text: string, query: string) =>
  splitAtMatches(text, parseQuery(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');

function getSnippet(notes: string, query: string) {
  const entry = createEntryFactory()(buildAllDayEvent('Trip', '2027-04-14', '2027-04-14', { notes }));
  return getNotesSnippet(entry, parseQuery(query));
}

test.each([
  ['Team sync', 'SYNC team', '[Team] [sync]'],
  ['ﾊﾟﾝとﾖｶﾞの日', 'よが', 'ﾊﾟﾝと[ﾖｶﾞ]の日'],
  ['㈱山田と商談', '商談', '㈱山田と[商談]'],
  ['㈱山田', '株', '[㈱]山田'],
  ['Planning', 'plan ann', '[Plan][n]ing'],
  ['Lunch', 'dinner', 'Lunch'],
])('%s searched for %s is marked as %s', (text, query, expectedText) => {
  expect(markMatches(text, query)).toBe(expectedText);
});

test('a match in the title needs no snippet', () => {
  expect(getSnippet('Plan the trip', 'trip')).toBeNull();
});

test('a snippet starts at the line of its match', () => {
  expect(getSnippet('Hotel booked.\nBring a\npassport', 'bring')).toBe('…Bring a passport');
});

test('a snippet inside a line starts at a word', () => {
  expect(getSnippet('Rest at the riverside café', 'cafe')).toBe('…riverside café');
});

test('a snippet finds its match after 100 KB of text whose length changes when folded', () => {
  const filler = 'ｶﾞ'.repeat(25_000);
  expect(getSnippet(`x${filler}\nパスポート`, 'ぱすぽーと')).toBe('…パスポート');
});

test('a snippet does not divide an emoji', () => {
  expect(getSnippet(`${'🌸'.repeat(20)}-key${'🌸'.repeat(60)}`, 'key')).toMatch(/^…(🌸)+-key(🌸)+…$/u);
});
