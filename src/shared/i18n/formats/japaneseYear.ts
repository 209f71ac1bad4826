import { getEraYear, type Era } from '@/domain/almanac/era';
import { getMonthNumber, type Day } from '@/domain/dates/day';

const ERA_NAMES: Record<Era, string> = { meiji: '明治', taisho: '大正', showa: '昭和', heisei: '平成', reiwa: '令和' };

const TRADITIONAL_MONTH_NAMES = '睦月 如月 弥生 卯月 皐月 水無月 文月 葉月 長月 神無月 霜月 師走'.split(' ');

/** "令和9年". The first year of an era is 元年. */
export function formatEraYear(day: Day): string {
  const { era, year } = getEraYear(day);
  return `${ERA_NAMES[era]}${year === 1 ? '元' : year}年`;
}

/** "卯月" */
export const formatTraditionalMonth = (day: Day) => `${TRADITIONAL_MONTH_NAMES[getMonthNumber(day) - 1]}`;
