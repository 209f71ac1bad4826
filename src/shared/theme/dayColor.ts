import { getWeekday, type Day } from '@/domain/dates/day';

/** Red on Sundays and holidays, blue on Saturdays. */
export function getDayColorToken(day: Day, isHoliday: boolean): 'sunday' | 'saturday' | 'text' {
  const weekday = getWeekday(day);
  if (isHoliday || weekday === 0) return 'sunday';
  return weekday === 6 ? 'saturday' : 'text';
}
