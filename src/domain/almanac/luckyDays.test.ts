import { listDays } from '../dates/day';
import { getLuckyDays } from './luckyDays';

const listDaysOfYear = (year, luckyDay) =>
  listDays({ firstDay: `${year}-01-01`, lastDay: `${year}-12-31` }).filter((day) =>
    getLuckyDays(day).includes(luckyDay),
  );

test.each([
  [2018, ['02-01', '02-15', '04-16', '07-01', '09-13', '11-28']],
  [2022, ['01-11', '03-26', '06-10', '08-23', '10-22', '11-07']],
])('tenshanichi in %i matches the published dates', (year, expectedDates) => {
  expect(listDaysOfYear(year, 'tenshanichi')).toEqual(expectedDates.map((date) => `${year}-${date}`));
});

test('2026 has 64 ichiryumanbaibi', () => {
  expect(listDaysOfYear(2026, 'ichiryumanbaibi')).toHaveLength(64);
});

test('a day can be both kinds', () => {
  expect(getLuckyDays('2022-03-26')).toEqual(['ichiryumanbaibi', 'tenshanichi']);
});

test('the whole day of a term belongs to the new solar month', () => {
  // 白露 is at 23:41 on this day.
  expect(getLuckyDays('2026-09-07')).toEqual(['ichiryumanbaibi']);
});

test.each(['1999-12-25', '2051-01-06'])('returns an empty list for %s, outside the almanac range', (day) => {
  expect(getLuckyDays(day)).toEqual([]);
});
