import type { DayAlmanac } from '@/domain/almanac/dayAlmanac';
import type { Holiday } from '@/domain/almanac/holidays';
import type { Rokuyo } from '@/domain/almanac/rokuyo';
import { getMinuteOfDay, MINUTES_PER_HOUR, type Instant } from '@/domain/dates/instant';
import type { TimedSchedule } from '@/domain/events/calendarEvent';
import type { DeviceCalendar } from '@/domain/events/deviceCalendar';
import type { Language } from '@/domain/preferences';
import type { StampId } from '@/domain/stamps';

import { englishFormats } from './formats/english';
import { japaneseFormats } from './formats/japanese';
import { getTranslations } from './resources';

/** Pages call these once per cell or event, so they read the translations directly and bypass i18next's lookup. */
export function createFormatter(language: Language, uses24HourClock: boolean) {
  const dateFormats = language === 'ja' ? japaneseFormats : englishFormats;
  const { almanac, common, stampNames } = getTranslations(language);
  const listSeparator = language === 'ja' ? '、' : ', ';

  const toTwelveHour = (hour: number) => hour % 12 || 12;

  function formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minuteText = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
    if (uses24HourClock) return `${hour}:${minuteText}`;
    return dateFormats.addDayPeriod(`${toTwelveHour(hour)}:${minuteText}`, hour % 24 >= 12);
  }

  const formatTime = (instant: Instant) => formatMinuteOfDay(getMinuteOfDay(instant));
  const formatHoliday = (holiday: Holiday) => (language === 'ja' ? holiday.nameJa : holiday.nameEn);
  const formatRokuyo = (rokuyo: Rokuyo) => almanac.rokuyo[rokuyo].name;
  const formatStamp = (stampId: StampId) => stampNames[stampId];
  const formatEventTitle = (title: string) => title || common.untitledEvent;
  const formatList = (parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(listSeparator);

  return {
    ...dateFormats,
    language,
    uses24HourClock,
    formatMinuteOfDay,
    formatTime,
    formatHoliday,
    formatRokuyo,
    formatStamp,
    formatEventTitle,
    /** Joins the parts that are present, for a screen reader. */
    formatList,
    formatHour: (hour: number) =>
      uses24HourClock ? `${hour}:00` : dateFormats.formatTwelveHour(toTwelveHour(hour), hour % 24 >= 12),
    formatTimeRange: ({ startDate, endDate }: TimedSchedule) =>
      startDate === endDate ? formatTime(startDate) : `${formatTime(startDate)} – ${formatTime(endDate)}`,
    formatCalendarTitle: (calendar: DeviceCalendar) => calendar.title || common.untitledCalendar,
    /** The accessibility label of a date. */
    describeDay: ({ day, holiday, rokuyo }: DayAlmanac, stampIds: readonly StampId[] = [], titles: string[] = []) =>
      formatList([
        dateFormats.formatFullDate(day),
        holiday && formatHoliday(holiday),
        rokuyo && formatRokuyo(rokuyo),
        ...stampIds.map(formatStamp),
        ...titles.map(formatEventTitle),
      ]),
  };
}
