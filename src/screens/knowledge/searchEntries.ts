import { fold, matcherFor } from '../../domain/folding';
import { perObject } from '../../domain/memoize';
import type { KnowledgeEntry } from '../../domain/records/knowledgeEntry';

const searchTextOf = perObject(({ title, body, keywords }: KnowledgeEntry) =>
  fold([title, body, ...keywords].join('\n')),
);

/** The entries that hold every typed word. */
export function searchEntries(
  entries: readonly KnowledgeEntry[],
  typed = '',
): readonly KnowledgeEntry[] {
  const matches = matcherFor(typed);
  return typed
    ? entries.filter(entry => matches(searchTextOf(entry)))
    : entries;
}
