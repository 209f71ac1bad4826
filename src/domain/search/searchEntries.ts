import type { CalendarEvent } from '../events/calendarEvent';
import { createIndexedEvent, type IndexedEvent } from '../events/eventIndex';
import { createSearchText, type SearchText } from './searchText';

export type SearchEntry = { indexedEvent: IndexedEvent; title: SearchText; location: SearchText; notes: SearchText };

/** Returns a function that prepares an event for search. Equal texts, as in a series, are folded once and shared. */
export function createEntryFactory(): (event: CalendarEvent) => SearchEntry {
  const cache = new Map<string, SearchText>();

  function getSearchText(text: string): SearchText {
    const cachedText = cache.get(text);
    if (cachedText) return cachedText;
    const searchText = createSearchText(text);
    cache.set(text, searchText);
    return searchText;
  }

  return (event) => ({
    indexedEvent: createIndexedEvent(event),
    title: getSearchText(event.title),
    location: getSearchText(event.location ?? ''),
    notes: getSearchText(event.notes ?? ''),
  });
}

/**
 * Joins the sorted entries of consecutive ranges into one sorted list of the events in `calendarIds`. An event that
 * overlaps several ranges is kept once.
 */
export function mergeEntries(entryLists: SearchEntry[][], calendarIds: string[]): SearchEntry[] {
  const calendarIdSet = new Set(calendarIds);
  const seenKeys = new Set<string>();
  return entryLists.flat().filter(({ indexedEvent: { event } }) => {
    if (!calendarIdSet.has(event.calendarId) || seenKeys.has(event.key)) return false;
    seenKeys.add(event.key);
    return true;
  });
}

function filterByWord(entries: SearchEntry[], word: string): SearchEntry[] {
  // Notes can be 100 KB, so those that a series shares are scanned once.
  const isMatchByNotes = new Map<SearchText, boolean>();
  return entries.filter(({ title, location, notes }) => {
    if (title.foldedText.includes(word) || location.foldedText.includes(word)) return true;
    if (!isMatchByNotes.has(notes)) isMatchByNotes.set(notes, notes.foldedText.includes(word));
    return isMatchByNotes.get(notes);
  });
}

/** Returns the entries that contain each of the normalized `words` in some field. No words match nothing. */
export function findMatches(entries: SearchEntry[], words: string[]): SearchEntry[] {
  return words.length === 0 ? [] : words.reduce(filterByWord, entries);
}
