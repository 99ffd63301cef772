import { stemmer } from 'stemmer';
import { fold } from '../folding';

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const UNSPACED_RUN = /[\u0e01-\u0eff\u3041-\u30ff\u3400-\u9fff]+/g;
const FRAGMENT_SIZES = [3, 4, 5];

/** Scripts without spaces are cut into overlapping pairs of characters. */
function asPairs(run: string): string {
  return ` ${Array.from({ length: Math.max(1, run.length - 1) }, (_, at) =>
    run.slice(at, at + 2),
  ).join(' ')} `;
}

export function wordsOf(text: string): string[] {
  return (
    fold(text).replace(/'/g, '').replace(UNSPACED_RUN, asPairs).match(WORD) ??
    []
  );
}

/** A word's stem between spaces, so that its fragments tell its start and end from its middle. */
export function paddedStem(word: string): string {
  return ` ${stemmer(word)} `;
}

/** Short runs of a word's letters. They match across inflections, compounds and typos in any language. */
export function fragmentsOf(word: string): string[] {
  const stem = paddedStem(word);
  return FRAGMENT_SIZES.flatMap(size =>
    Array.from({ length: Math.max(1, stem.length - size + 1) }, (_, at) =>
      stem.slice(at, at + size),
    ),
  );
}

/** With only a few texts, counting words cannot tell these from the ones that carry a topic. */
const FILLER = new Set(
  'a about all also am an and any are as at be been but by can could did do does for from get got had has have hello hey hi how i if im in is it its just know like me much my need of on or please should so tell than thanks that the there these they this those to up us use was we were what whats when where which who why will with would you your'.split(
    ' ',
  ),
);

export function topicStemsOf(text: string): string[] {
  return [
    ...new Set(
      wordsOf(text)
        .filter(word => !FILLER.has(word))
        .map(paddedStem),
    ),
  ];
}
