import { listDays } from '../dates/day';
import { ALMANAC_RANGE } from './range';
import { getSolarTerm, SOLAR_TERMS } from './solarTerms';

const listTerms = (range) => listDays(range).flatMap((day) => getSolarTerm(day) ?? []);

test.each([
  ['2013-04-05', 'seimei'],
  ['2019-11-22', 'shosetsu'],
  ['2021-02-03', 'risshun'],
  ['2023-06-21', 'geshi'],
  ['2025-12-22', 'toji'],
  ['2030-02-18', 'usui'],
])('%s is %s, which falls within minutes of midnight in Japan', (day, expectedTerm) => {
  expect(getSolarTerm(day)).toBe(expectedTerm);
});

test('a year from risshun has each term once, in order', () => {
  expect(listTerms({ firstDay: '2026-02-01', lastDay: '2027-01-31' })).toEqual(SOLAR_TERMS);
});

test('finds 24 terms for each of the 51 years', () => {
  expect(listTerms(ALMANAC_RANGE)).toHaveLength(24 * 51);
});

test.each(['1999-12-22', '2051-01-05'])('returns null for %s, outside the almanac range', (day) => {
  expect(getSolarTerm(day)).toBeNull();
});
