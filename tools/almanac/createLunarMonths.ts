import type { LunarMonth } from '@/domain/almanac/lunarDate';
import { SOLAR_TERMS, type SolarTermRecord } from '@/domain/almanac/solarTerms';
import type { Day } from '@/domain/dates/day';

const MONTHS_PER_COMMON_YEAR = 12;
const WINTER_SOLSTICE_MONTH = 11;

type Lunation = { startDate: Day; hasPrincipalTerm: boolean; hasWinterSolstice: boolean };

function listLunations(newMoonDays: Day[], solarTerms: SolarTermRecord[]): Lunation[] {
  const principalTerms = solarTerms.filter(({ term }) => SOLAR_TERMS.indexOf(term) % 2 === 1);
  return newMoonDays.flatMap((startDate, index) => {
    const nextStartDate = newMoonDays[index + 1];
    if (!nextStartDate) return [];
    const terms = principalTerms.filter(({ date }) => startDate <= date && date < nextStartDate);
    return {
      startDate,
      hasPrincipalTerm: terms.length > 0,
      hasWinterSolstice: terms.some(({ term }) => term === 'toji'),
    };
  });
}

/** `lunations` runs from one month 11 up to, and excluding, the next. */
function assignMonthNumbers(lunations: Lunation[]): LunarMonth[] {
  const leapIndex =
    lunations.length > MONTHS_PER_COMMON_YEAR
      ? lunations.findIndex(({ hasPrincipalTerm }) => !hasPrincipalTerm)
      : Infinity;
  return lunations.map(({ startDate }, index) => {
    const monthOffset = index >= leapIndex ? index - 1 : index;
    const lunarMonth = ((WINTER_SOLSTICE_MONTH - 1 + monthOffset) % MONTHS_PER_COMMON_YEAR) + 1;
    return { startDate, lunarMonth, leap: index === leapIndex };
  });
}

/** Returns the months from the first winter solstice in `solarTerms` up to, and excluding, the month of the last. */
export function createLunarMonths(newMoonDays: Day[], solarTerms: SolarTermRecord[]): LunarMonth[] {
  const lunations = listLunations(newMoonDays, solarTerms);
  const solsticeIndexes = lunations.flatMap(({ hasWinterSolstice }, index) => (hasWinterSolstice ? index : []));
  return solsticeIndexes
    .slice(1)
    .flatMap((endIndex, yearIndex) => assignMonthNumbers(lunations.slice(solsticeIndexes[yearIndex], endIndex)));
}
