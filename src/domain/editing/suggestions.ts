import { addDays, countDaysBetween, type Day, type DayRange } from '../dates/day';
import { getMinuteOfDay } from '../dates/instant';
import type { CalendarEvent } from '../events/calendarEvent';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { exceedsCharacterCount } from '../text/characters';
import { getBoundaryDay } from './scheduleEdits';
import { MAX_TITLE_LENGTH } from './validation';

/** A title and start time that the user has used. `event` is the use nearest to today. */
export type Suggestion = { event: CalendarEvent; searchText: string };

const PAST_DAY_COUNT = 60;
const FUTURE_DAY_COUNT = 30;
const MAX_SUGGESTION_COUNT = 8;

export function getSuggestionRange(today: Day): DayRange {
  return { firstDay: addDays(today, -PAST_DAY_COUNT), lastDay: addDays(today, FUTURE_DAY_COUNT) };
}

/** Orders by number of uses, then by distance from `today`. A series counts as one use, since it was entered once. */
export function buildSuggestions(events: CalendarEvent[], today: Day): Suggestion[] {
  const nearestFirst = events
    .map((event) => ({
      event,
      distance: Math.abs(countDaysBetween(today, getBoundaryDay(event.schedule, 'startDate'))),
    }))
    .sort((first, second) => first.distance - second.distance);

  const groups = new Map<string, { event: CalendarEvent; eventIds: Set<string> }>();
  for (const { event } of nearestFirst) {
    const title = event.title.trim();
    if (title === '' || exceedsCharacterCount(title, MAX_TITLE_LENGTH)) continue;
    const key = `${event.schedule.allDay ? 'allDay' : getMinuteOfDay(event.schedule.startDate)} ${title}`;
    const group = groups.get(key) ?? { event, eventIds: new Set() };
    group.eventIds.add(event.id);
    groups.set(key, group);
  }

  return [...groups.values()]
    .sort((first, second) => second.eventIds.size - first.eventIds.size)
    .map(({ event }) => ({ event, searchText: normalizeSearchText(event.title) }));
}

/** Returns the best events whose title contains `query`. Titles that start with it come first. */
export function filterSuggestions(suggestions: Suggestion[], query: string): CalendarEvent[] {
  const searchQuery = normalizeSearchText(query);
  return [
    ...suggestions.filter(({ searchText }) => searchText.startsWith(searchQuery)),
    ...suggestions.filter(({ searchText }) => searchText.indexOf(searchQuery) > 0),
  ]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ event }) => event);
}
