import type { SearchEntry } from './searchEntries';
import { createSearchText, findWordRanges } from './searchText';

export type TextPart = { text: string; isMatch: boolean };

const SNIPPET_LEAD_LENGTH = 12;
const SNIPPET_LENGTH = 80;
const ELLIPSIS = '…';

/** Splits `text` around the first occurrence of each of the normalized `words`. */
export function splitAtMatches(text: string, words: string[]): TextPart[] {
  const parts: TextPart[] = [];
  let index = 0;
  for (const { start, end } of findWordRanges(createSearchText(text), words)) {
    parts.push({ text: text.slice(index, start), isMatch: false });
    parts.push({ text: text.slice(Math.max(index, start), end), isMatch: true });
    index = Math.max(index, end);
  }
  parts.push({ text: text.slice(index), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

/** Returns an index shortly before `matchStart` on the same line, at the start of a word if the text has spaces. */
function findSnippetStart(text: string, matchStart: number): number {
  const lineStart = text.lastIndexOf('\n', matchStart) + 1;
  const leadStart = matchStart - SNIPPET_LEAD_LENGTH;
  if (leadStart <= lineStart) return lineStart;
  const spaceIndex = text.slice(leadStart, matchStart).indexOf(' ');
  return spaceIndex === -1 ? leadStart : leadStart + spaceIndex + 1;
}

/** Returns the notes around the first word that neither the title nor the location contains, on one line. */
export function getNotesSnippet({ title, location, notes }: SearchEntry, words: string[]): string | null {
  const notesWords = words.filter((word) => !title.foldedText.includes(word) && !location.foldedText.includes(word));
  const [range] = findWordRanges(notes, notesWords);
  if (!range) return null;

  const start = findSnippetStart(notes.text, range.start);
  const end = start + SNIPPET_LENGTH;
  const snippet = notes.text
    .slice(start, end)
    // Drops a surrogate pair that the slice divided.
    .replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return `${start > 0 ? ELLIPSIS : ''}${snippet}${end < notes.text.length ? ELLIPSIS : ''}`;
}
