import isEqual from 'fast-deep-equal';
import { useSyncExternalStore } from 'react';
import { useCopy } from '../context/WorkspaceContext';
import type { Collection } from '../data/copy/Collection';
import { perObject } from '../domain/memoize';
import type { KnowledgeEntry } from '../domain/records/knowledgeEntry';

/** Priorities are cached by this array, so every screen gets the same one until a keyword changes. */
const readerOf = perObject(({ list }: Collection<KnowledgeEntry>) => {
  let latest: readonly string[] = [];
  const keywordsIn = perObject((entries: readonly KnowledgeEntry[]) => {
    const keywords = entries.flatMap(entry =>
      entry.category === 'sponsor_note' ? entry.keywords : [],
    );
    return isEqual(keywords, latest) ? latest : (latest = keywords);
  });
  return () => keywordsIn(list());
});

export function useSponsorKeywords(): readonly string[] {
  const knowledge = useCopy().collection('knowledge');
  return useSyncExternalStore(knowledge.subscribe, readerOf(knowledge));
}
