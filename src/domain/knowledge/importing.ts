import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_ENTRY_LENGTH } from './entryForm';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_FILE_PAGES = 300;
export const MAX_FILE_CHARACTERS = 500_000;
export const MAX_FILES_A_DAY = 50;
export const FILE_TOO_LARGE = 'That file is too large. The limit is 10 MB.';

/** Where a text may be split, best first: paragraphs, lines that end a sentence, sentences, lines, words. */
const SEAMS = [
  /\n\s*\n/g,
  /[.!?。！？]\s*\n/g,
  /[.!?]\s|[。！？]/g,
  /\n/g,
  /\s/g,
];

function lastSeamIn(window: string): number {
  for (const seam of SEAMS) {
    const last = [...window.matchAll(seam)].at(-1);
    if (last) {
      return last.index + last[0].length;
    }
  }
  return (
    window.length - ([...splitGraphemes(window)].at(-1)?.length ?? 0) ||
    window.length
  );
}

/** Splits a text into entries that fit. Only the spaces at each seam are dropped. */
export function splitIntoEntries(
  fileName: string,
  text: string,
): { title: string; body: string }[] {
  const bodies: string[] = [];
  for (let rest = text.trim(); rest; ) {
    const end =
      rest.length <= MAX_ENTRY_LENGTH
        ? rest.length
        : lastSeamIn(rest.slice(0, MAX_ENTRY_LENGTH));
    bodies.push(rest.slice(0, end).trimEnd());
    rest = rest.slice(end).trimStart();
  }
  const title =
    fileName
      .replace(/\.\w+$/, '')
      .replace(/_+/g, ' ')
      .trim()
      .slice(0, 150) || 'Imported text';
  return bodies.map((body, index) => ({
    body,
    title:
      bodies.length > 1 ? `${title} (${index + 1} of ${bodies.length})` : title,
  }));
}
