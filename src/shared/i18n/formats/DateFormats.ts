import type { Day, DayRange, Month } from '@/domain/dates/day';

/** Written by hand, not with Intl, so that a device set to the Japanese era calendar shows the same dates. */
export type DateFormats = {
  /** "Wed", "水" */
  formatShortWeekday(day: Day): string;
  /** "Wednesday", "水曜日" */
  formatLongWeekday(day: Day): string;
  /** "April", "4月" */
  formatMonthName(month: Month): string;
  /** "April 2027", "2027年4月" */
  formatYearMonth(month: Month): string;
  /** "Apr 14", "4月14日" */
  formatMonthDay(day: Day): string;
  /** "Wed, Apr 14", "4月14日(水)" */
  formatShortDate(day: Day): string;
  /** "Wed, Apr 14, 2027", "2027年4月14日(水)" */
  formatMediumDate(day: Day): string;
  /** "Wednesday, April 14, 2027", "2027年4月14日 水曜日" */
  formatFullDate(day: Day): string;
  /** "Apr 12 – 18", "4月12日〜18日" */
  formatDayRange(range: DayRange): string;
  /** Adds AM or PM to `clockText`: "2:30 PM", "午後2:30" */
  addDayPeriod(clockText: string, isAfternoon: boolean): string;
  /** "2 PM", "午後2時" */
  formatTwelveHour(hour: number, isAfternoon: boolean): string;
};
