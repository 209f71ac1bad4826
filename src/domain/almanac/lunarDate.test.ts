import { listDays } from '../dates/day';
import { getLunarDate } from './lunarDate';
import { ALMANAC_RANGE } from './range';

test.each([
  ['2000-01-01', 11, 25],
  ['2025-01-01', 12, 2],
  ['2027-02-06', 12, 30],
  ['2050-12-31', 11, 18],
])('%s is lunar %i/%i', (solarDay, month, day) => {
  expect(getLunarDate(solarDay)).toEqual({ month, day, isLeapMonth: false });
});

test.each(['2005-12-02', '2012-06-20', '2019-11-27', '2026-10-11', '2027-02-07', '2035-01-10', '2050-02-22'])(
  'a month starts on %s, one day later than in China',
  (day) => {
    expect(getLunarDate(day).day).toBe(1);
  },
);

test.each(['2015-08-14', '2017-02-26', '2029-12-05', '2044-11-19'])(
  'a month starts on %s, whose new moon is minutes before midnight',
  (day) => {
    expect(getLunarDate(day).day).toBe(1);
  },
);

test.each([
  ['2012-04-21', 3],
  ['2017-06-24', 5],
])('%s starts leap month %i, unlike in China', (day, month) => {
  expect(getLunarDate(day)).toEqual({ month, day: 1, isLeapMonth: true });
});

test.each([
  ['2033-08-25', 8, false],
  ['2033-09-23', 9, false],
  ['2033-11-22', 11, false],
  ['2033-12-22', 11, true],
  ['2034-01-20', 12, false],
  ['2034-02-19', 1, false],
])('with the 2033 leap month after month 11, %s starts month %i', (day, month, isLeapMonth) => {
  expect(getLunarDate(day)).toEqual({ month, day: 1, isLeapMonth });
});

test('each day increments the lunar day or starts a month after day 29 or 30', () => {
  const lunarDays = listDays(ALMANAC_RANGE).map((day) => getLunarDate(day).day);

  const discontinuities = lunarDays.slice(1).filter((lunarDay, previousIndex) => {
    const previousLunarDay = lunarDays[previousIndex];
    return lunarDay === 1 ? ![29, 30].includes(previousLunarDay) : lunarDay !== previousLunarDay + 1;
  });

  expect(discontinuities).toEqual([]);
});

test.each(['1999-12-31', '2051-01-01'])('returns null for %s, outside the almanac range', (day) => {
  expect(getLunarDate(day)).toBeNull();
});
