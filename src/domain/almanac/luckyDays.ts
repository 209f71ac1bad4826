import { countDaysBetween, type Day } from '../dates/day';
import { getSolarMonthIndex } from './solarTerms';

export type LuckyDay = 'ichiryumanbaibi' | 'tenshanichi';

const STEMS = '甲乙丙丁戊己庚辛壬癸';
const BRANCHES = '子丑寅卯辰巳午未申酉戌亥';

/** A 甲子 day, the first of the sexagenary cycle, that precedes the almanac range. */
const CYCLE_START_DAY: Day = '1999-11-08';

const SOLAR_MONTHS_PER_SEASON = 3;

/** The two day branches of each solar month, from 立春. */
const ICHIRYUMANBAIBI_BRANCHES = [
  '丑午',
  '寅酉',
  '子卯',
  '卯辰',
  '巳午',
  '午酉',
  '子未',
  '卯申',
  '午酉',
  '酉戌',
  '亥子',
  '子卯',
];

/** The stem and branch of each season, from spring. */
const TENSHANICHI_SIGNS = ['戊寅', '甲午', '戊申', '甲子'];

export function getLuckyDays(day: Day): LuckyDay[] {
  const solarMonthIndex = getSolarMonthIndex(day);
  if (solarMonthIndex === null) return [];

  const seasonIndex = Math.floor(solarMonthIndex / SOLAR_MONTHS_PER_SEASON);
  const dayCount = countDaysBetween(CYCLE_START_DAY, day);
  const stem = STEMS.charAt(dayCount % STEMS.length);
  const branch = BRANCHES.charAt(dayCount % BRANCHES.length);

  const luckyDays: LuckyDay[] = [];
  if (ICHIRYUMANBAIBI_BRANCHES[solarMonthIndex]?.includes(branch)) luckyDays.push('ichiryumanbaibi');
  if (TENSHANICHI_SIGNS[seasonIndex] === stem + branch) luckyDays.push('tenshanichi');
  return luckyDays;
}
