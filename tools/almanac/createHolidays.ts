import holidayJp from '@holiday-jp/holiday_jp';

import type { Holiday } from '@/domain/almanac/holidays';
import { containsDay, type DayRange } from '@/domain/dates/day';

type SourceHoliday = (typeof holidayJp.holidays)[keyof typeof holidayJp.holidays];

/** The package gives these days a generic or provisional name. */
const NAME_OVERRIDES_BY_DATE: Record<string, Pick<Holiday, 'nameJa' | 'nameEn'>> = {
  '2019-05-01': { nameJa: '天皇の即位の日', nameEn: "Emperor's Accession Day" },
  '2019-10-14': { nameJa: '体育の日', nameEn: 'Health and Sports Day' },
  '2019-10-22': { nameJa: '即位礼正殿の儀の行われる日', nameEn: 'Enthronement Ceremony Day' },
};

/** The package's English names for these holidays are outdated or nonstandard. */
const ENGLISH_NAME_OVERRIDES: Record<string, string> = {
  スポーツの日: 'Sports Day',
  文化の日: 'Culture Day',
};

function convertHoliday({ date, name, name_en: sourceNameEn }: SourceHoliday): Holiday {
  if (name.endsWith('振替休日')) return { date, nameJa: '振替休日', nameEn: 'Substitute Holiday', kind: 'substitute' };
  if (name === '休日') return { date, nameJa: '国民の休日', nameEn: "Citizens' Holiday", kind: 'citizens' };
  const names = NAME_OVERRIDES_BY_DATE[date] ?? { nameJa: name, nameEn: ENGLISH_NAME_OVERRIDES[name] ?? sourceNameEn };
  return { date, ...names, kind: 'national' };
}

export function createHolidays(range: DayRange): Holiday[] {
  return Object.values(holidayJp.holidays)
    .filter(({ date }) => containsDay(range, date))
    .map(convertHoliday)
    .sort((first, second) => first.date.localeCompare(second.date));
}
