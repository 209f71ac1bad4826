import { clampDay, type Day } from '../dates/day';
import type { SearchEntry } from './searchEntries';

export type SearchSection = 'upcoming' | 'past';

export type HeadingRow = { type: 'heading'; key: string; section: SearchSection; resultCount: number };

export type ResultRow = {
  type: 'result';
  key: string;
  entry: SearchEntry;
  /** The event's first day, or today while the event is in progress. */
  day: Day;
  isFirst: boolean;
  isLast: boolean;
};

export type SearchRow = HeadingRow | ResultRow;

function buildSection(section: SearchSection, entries: SearchEntry[], today: Day): SearchRow[] {
  if (entries.length === 0) return [];
  const resultRows = entries.map((entry, index): ResultRow => ({
    type: 'result',
    key: entry.indexedEvent.event.key,
    entry,
    day: section === 'past' ? entry.indexedEvent.firstDay : clampDay(today, entry.indexedEvent),
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'heading', key: section, section, resultCount: entries.length }, ...resultRows];
}

/** Lists the events that reach `today` or later, soonest first, then the others, latest first. */
export function buildSearchRows(sortedEntries: SearchEntry[], today: Day): SearchRow[] {
  const upcomingEntries = sortedEntries.filter(({ indexedEvent }) => indexedEvent.lastDay >= today);
  const pastEntries = sortedEntries.filter(({ indexedEvent }) => indexedEvent.lastDay < today).reverse();
  return buildSection('upcoming', upcomingEntries, today).concat(buildSection('past', pastEntries, today));
}
