import { listDays } from '../dates/day';
import { getHoliday } from './holidays';
import { ALMANAC_RANGE } from './range';

const holidays = listDays(ALMANAC_RANGE).flatMap((day) => getHoliday(day) ?? []);

test.each([
  ['2000-01-01', '元日', "New Year's Day", 'national'],
  ['2025-01-01', '元日', "New Year's Day", 'national'],
  ['2002-05-04', '国民の休日', "Citizens' Holiday", 'citizens'],
  ['2007-05-04', 'みどりの日', 'Greenery Day', 'national'],
  ['2025-05-04', 'みどりの日', 'Greenery Day', 'national'],
  ['2006-04-29', 'みどりの日', 'Greenery Day', 'national'],
  ['2007-04-29', '昭和の日', 'Showa Day', 'national'],
  ['2002-07-20', '海の日', 'Marine Day', 'national'],
  ['2003-07-21', '海の日', 'Marine Day', 'national'],
  ['2016-08-11', '山の日', 'Mountain Day', 'national'],
  ['2018-12-23', '天皇誕生日', "Emperor's Birthday", 'national'],
  ['2019-04-30', '国民の休日', "Citizens' Holiday", 'citizens'],
  ['2019-05-01', '天皇の即位の日', "Emperor's Accession Day", 'national'],
  ['2019-05-02', '国民の休日', "Citizens' Holiday", 'citizens'],
  ['2019-10-14', '体育の日', 'Health and Sports Day', 'national'],
  ['2019-10-22', '即位礼正殿の儀の行われる日', 'Enthronement Ceremony Day', 'national'],
  ['2020-02-23', '天皇誕生日', "Emperor's Birthday", 'national'],
  ['2020-07-23', '海の日', 'Marine Day', 'national'],
  ['2020-07-24', 'スポーツの日', 'Sports Day', 'national'],
  ['2020-08-10', '山の日', 'Mountain Day', 'national'],
  ['2021-07-22', '海の日', 'Marine Day', 'national'],
  ['2021-07-23', 'スポーツの日', 'Sports Day', 'national'],
  ['2021-08-08', '山の日', 'Mountain Day', 'national'],
  ['2021-08-09', '振替休日', 'Substitute Holiday', 'substitute'],
  ['2026-05-06', '振替休日', 'Substitute Holiday', 'substitute'],
  ['2041-09-23', '秋分の日', 'Autumnal Equinox Day', 'national'],
  ['2050-11-03', '文化の日', 'Culture Day', 'national'],
])('%s is %s', (date, nameJa, nameEn, kind) => {
  expect(getHoliday(date)).toEqual({ date, nameJa, nameEn, kind });
});

test.each(['2003-05-04', '2003-05-06', '2015-08-11', '2019-02-23', '2019-12-23', '2020-10-12', '2021-10-11'])(
  '%s is not a holiday under the law of its year',
  (day) => {
    expect(getHoliday(day)).toBeNull();
  },
);

test("lists every citizens' holiday in September", () => {
  const septemberHolidays = holidays.filter(({ date, kind }) => kind === 'citizens' && date.includes('-09-'));

  expect(septemberHolidays.map(({ date }) => date)).toEqual([
    '2009-09-22',
    '2015-09-22',
    '2026-09-22',
    '2032-09-21',
    '2037-09-22',
    '2043-09-22',
    '2049-09-21',
  ]);
});

test('finds 895 holidays in the almanac range', () => {
  expect(holidays).toHaveLength(895);
});

test.each(['1999-12-23', '2051-01-01'])('returns null for %s, outside the almanac range', (day) => {
  expect(getHoliday(day)).toBeNull();
});
