import { perObject } from '../memoize';
import { fragmentsOf, paddedStem, wordsOf } from './words';

export type Rankable = {
  title: string;
  body: string;
  keywords?: readonly string[];
};

const TITLE_WEIGHT = 3;
/** BM25's k1 and b. */
const SATURATION = 4;
const LENGTH_PENALTY = 0.75;
const MAX_QUERY_WORDS = 200;

const wordCountsOf = perObject(({ title, body, keywords = [] }: Rankable) => {
  const counts = new Map<string, number>();
  const [heading, rest] = [
    wordsOf([title, ...keywords].join(' ')),
    wordsOf(body),
  ];
  heading.forEach(word =>
    counts.set(word, (counts.get(word) ?? 0) + TITLE_WEIGHT),
  );
  rest.forEach(word => counts.set(word, (counts.get(word) ?? 0) + 1));
  return { counts, length: heading.length * TITLE_WEIGHT + rest.length };
});

/** Only words are indexed. A fragment's counts are gathered from them when a query first asks. */
const indexOf = perObject((entries: readonly Rankable[]) => {
  const byWord = new Map<
    string,
    { stem: string; uses: [entry: number, count: number][] }
  >();
  const lengths = entries.map((entry, place) => {
    const { counts, length } = wordCountsOf(entry);
    counts.forEach((count, word) => {
      const known = byWord.get(word) ?? { stem: paddedStem(word), uses: [] };
      known.uses.push([place, count]);
      byWord.set(word, known);
    });
    return length;
  });
  const meanLength =
    lengths.reduce((sum, length) => sum + length, 0) / entries.length || 1;
  const vocabulary = [...byWord.values()];
  // One search through all the stems is far quicker than a search in each.
  const stems = vocabulary.map(({ stem }) => `${stem}\n`).join('');
  let end = -1;
  const usesEndingAt = new Map(
    vocabulary.map(({ stem, uses }) => [(end += stem.length + 1), uses]),
  );

  return {
    damping: lengths.map(
      length =>
        SATURATION *
        (1 - LENGTH_PENALTY + (LENGTH_PENALTY * length) / meanLength),
    ),
    countsOf(fragment: string) {
      const counts = new Map<number, number>();
      for (let at = 0; (at = stems.indexOf(fragment, at)) >= 0; ) {
        at = stems.indexOf('\n', at);
        usesEndingAt
          .get(at)
          ?.forEach(([place, count]) =>
            counts.set(place, (counts.get(place) ?? 0) + count),
          );
      }
      return counts;
    },
  };
});

/** Every entry, the best match first: BM25 over fragments of word stems. Ties keep their order. */
export function rankKnowledge<Entry extends Rankable>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const { damping, countsOf } = indexOf(entries);
  const scores = entries.map(() => 0);
  for (const word of [...new Set(wordsOf(query))].slice(0, MAX_QUERY_WORDS)) {
    const fragments = fragmentsOf(word.slice(0, 40));
    for (const fragment of fragments) {
      const counts = countsOf(fragment);
      // Dividing keeps a long word from outvoting several short ones.
      const weight =
        Math.log(
          1 + (entries.length - counts.size + 0.5) / (counts.size + 0.5),
        ) / Math.sqrt(fragments.length);
      counts.forEach((count, place) => {
        scores[place] =
          (scores[place] ?? 0) +
          (weight * count) / (count + (damping[place] ?? 0));
      });
    }
  }
  return entries
    .map((entry, place) => ({ entry, score: scores[place] ?? 0 }))
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}
