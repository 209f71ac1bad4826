import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as a reader does, so a flag or a family emoji is one. It stops reading at the limit. */
export function exceedsCharacterCount(text: string, maxCount: number): boolean {
  if (text.length <= maxCount) return false;
  const graphemes = splitGraphemes(text);
  for (let count = 0; count <= maxCount; count++) if (graphemes.next().done) return false;
  return true;
}

function splitLine(line: string, maxLength: number): string[] {
  if (line.length <= maxLength) return [line];
  const parts: string[] = [];
  let part = '';
  for (const grapheme of splitGraphemes(line)) {
    if (part !== '' && part.length + grapheme.length > maxLength) {
      parts.push(part);
      part = '';
    }
    part += grapheme;
  }
  return [...parts, part];
}

/** Splits `text` into blocks of at most `maxLength` code units: between lines if it can, else between characters. */
export function splitIntoBlocks(text: string, maxLength: number): string[] {
  const blocks: string[] = [];
  for (const line of text.split(/\r?\n/).flatMap((fullLine) => splitLine(fullLine, maxLength))) {
    const lastBlock = blocks.at(-1);
    if (lastBlock !== undefined && lastBlock.length + line.length < maxLength) {
      blocks[blocks.length - 1] = `${lastBlock}\n${line}`;
    } else {
      blocks.push(line);
    }
  }
  return blocks;
}

/** Japanese glyphs are exactly one em wide. The other widths are upper estimates for typical text. */
function estimateEms(grapheme: string): number {
  const code = grapheme.charCodeAt(0);
  if (code < 0x2000 || (code >= 0xff61 && code <= 0xff9f)) return 0.62 * grapheme.length;
  return grapheme.length > 1 ? 1.3 : 1;
}

/** Returns the leading whole characters of a Japanese `text` that fit `maxEms`. */
export function truncateToEms(text: string, maxEms: number): string {
  let result = '';
  let usedEms = 0;
  for (const grapheme of splitGraphemes(text)) {
    usedEms += estimateEms(grapheme);
    if (usedEms > maxEms) break;
    result += grapheme;
  }
  return result;
}
