import { getYear, type Day } from '../dates/day';

export type Era = 'meiji' | 'taisho' | 'showa' | 'heisei' | 'reiwa';

/** `year` is 1 in the calendar year in which the era begins. */
export type EraYear = { era: Era; year: number };

type EraStart = { era: Era; firstDay: Day };

const MEIJI_START: EraStart = { era: 'meiji', firstDay: '1868-10-23' };

/** Newest first. */
const LATER_ERA_STARTS: EraStart[] = [
  { era: 'reiwa', firstDay: '2019-05-01' },
  { era: 'heisei', firstDay: '1989-01-08' },
  { era: 'showa', firstDay: '1926-12-25' },
  { era: 'taisho', firstDay: '1912-07-30' },
];

export function getEraYear(day: Day): EraYear {
  const { era, firstDay } = LATER_ERA_STARTS.find((start) => start.firstDay <= day) ?? MEIJI_START;
  return { era, year: getYear(day) - getYear(firstDay) + 1 };
}
