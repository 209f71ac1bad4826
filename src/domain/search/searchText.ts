import { foldCharacters } from './normalizeSearchText';

/** A text with its folded form. `segments` lets an index in `foldedText` be mapped back without folding it all again. */
export type SearchText = {
  text: string;
  foldedText: string;
  segments: { text: string; foldedLength: number }[];
};

/** Indexes in `SearchText.text`. `end` is exclusive. */
export type TextRange = { start: number; end: number };

// A segment does not end before a combining mark, a voiced mark or the second half of a surrogate pair.
const SEGMENT_PATTERN = /[\s\S]{1,256}[\u0300-\u036F\u3099-\u309C\uFF9E\uFF9F\uDC00-\uDFFF]*/g;

export function createSearchText(text: string): SearchText {
  let foldedText = '';
  const segments = (text.match(SEGMENT_PATTERN) ?? []).map((segmentText) => {
    const foldedSegment = foldCharacters(segmentText);
    foldedText += foldedSegment;
    return { text: segmentText, foldedLength: foldedSegment.length };
  });
  return { text, foldedText, segments };
}

/** Returns the length of the longest prefix of `text` that folds to at most `foldedLength` characters. */
function findPrefixLength(text: string, foldedLength: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldCharacters(text.slice(0, middle)).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

function findSourceIndex({ segments }: SearchText, foldedIndex: number): number {
  let sourceOffset = 0;
  let remainingLength = foldedIndex;
  for (const { text, foldedLength } of segments) {
    if (remainingLength < foldedLength) return sourceOffset + findPrefixLength(text, remainingLength);
    sourceOffset += text.length;
    remainingLength -= foldedLength;
  }
  return sourceOffset;
}

/** Returns the first occurrence of each of the normalized `words`, in text order. */
export function findWordRanges(searchText: SearchText, words: string[]): TextRange[] {
  return words
    .flatMap((word) => {
      const foldedIndex = searchText.foldedText.indexOf(word);
      if (foldedIndex === -1) return [];
      const start = findSourceIndex(searchText, foldedIndex);
      // A word can lie inside the expansion of one character, as `株` does in `㈱`.
      return [{ start, end: Math.max(start + 1, findSourceIndex(searchText, foldedIndex + word.length)) }];
    })
    .sort((first, second) => first.start - second.start);
}
