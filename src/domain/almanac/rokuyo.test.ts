import { listDays } from '../dates/day';
import { getRokuyo } from './rokuyo';

test.each([
  ['2000-01-01', 'taian'],
  ['2017-02-26', 'tomobiki'],
  ['2025-01-01', 'sensho'],
  ['2027-02-06', 'taian'],
  ['2033-08-25', 'tomobiki'],
  ['2033-12-22', 'taian'],
  ['2050-12-31', 'butsumetsu'],
])('%s is %s', (day, expectedRokuyo) => {
  expect(getRokuyo(day)).toBe(expectedRokuyo);
});

test('consecutive days of a lunar month follow the six-day cycle', () => {
  const days = listDays({ firstDay: '2025-01-01', lastDay: '2025-01-07' });

  expect(days.map(getRokuyo)).toEqual(['sensho', 'tomobiki', 'senbu', 'butsumetsu', 'taian', 'shakko', 'sensho']);
});

test.each(['1999-12-31', '2051-01-01'])('returns null for %s, outside the almanac range', (day) => {
  expect(getRokuyo(day)).toBeNull();
});
