import { addMonths, getWeekRange } from '@/domain/dates/calendarArithmetic';
import { addDays, getMonth, type Day } from '@/domain/dates/day';
import { createInstant, MINUTES_PER_HOUR } from '@/domain/dates/instant';
import type { Language } from '@/domain/preferences';

import type { FixtureCalendar, FixtureEvent, PreviewFixture } from '../calendar/fixture';
import { MONTHLY_SAMPLES, SAMPLE_CALENDARS, TODAY_SAMPLES, WEEKLY_SAMPLES, type SampleEvent } from './sampleData';

const MONTH_OFFSETS = [-1, 0, 1, 2, 3];
const WEEKLY_OCCURRENCE_COUNT = 30;

function createEvent(id: string, sample: SampleEvent, day: Day, language: Language): FixtureEvent {
  const { calendarId, hours, dayCount = 1 } = sample;
  const toIsoInstant = (hour: number) => new Date(createInstant(day, hour * MINUTES_PER_HOUR)).toISOString();
  return {
    id,
    calendarId,
    title: sample.title[language],
    location: sample.location?.[language],
    notes: sample.notes?.[language],
    allDay: !hours,
    startDate: hours ? toIsoInstant(hours[0]) : day,
    endDate: hours ? toIsoInstant(hours[1]) : addDays(day, dayCount - 1),
  };
}

/** Returns a few months of plans around `today`. */
export function createSampleFixture(today: Day, language: Language): PreviewFixture {
  const calendars = SAMPLE_CALENDARS.map(({ title, source, ...calendar }): FixtureCalendar => ({
    ...calendar,
    title: title[language],
    source: source[language],
  }));
  const getFirstMonday = (monthOffset: number) =>
    getWeekRange(`${addMonths(getMonth(today), monthOffset)}-07`, 'mon').firstDay;

  const monthlyEvents = MONTH_OFFSETS.flatMap((monthOffset) =>
    MONTHLY_SAMPLES.map((sample, index) => ({
      sample,
      index,
      day: addDays(getFirstMonday(monthOffset), sample.dayOffset),
    }))
      .filter(({ index, day }) => day !== today && (monthOffset === 0 || (index + monthOffset) % 3 !== 0))
      .map(({ sample, index, day }) => createEvent(`monthly-${index}-${getMonth(day)}`, sample, day, language)),
  );
  const weeklyEvents = WEEKLY_SAMPLES.map((sample, index): FixtureEvent => ({
    ...createEvent(`weekly-${index}`, sample, addDays(getFirstMonday(-1), sample.dayOffset), language),
    recurrenceRule: { frequency: 'weekly', count: WEEKLY_OCCURRENCE_COUNT },
  }));
  const todayEvents = TODAY_SAMPLES.map((sample, index) => createEvent(`today-${index}`, sample, today, language));

  return { calendars, events: [...monthlyEvents, ...weeklyEvents, ...todayEvents] };
}
