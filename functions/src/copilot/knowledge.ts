import { AppError } from '../../../src/domain/errors';
import { MAX_ENTRIES } from '../../../src/domain/knowledge/entryForm';
import { rankKnowledge } from '../../../src/domain/knowledge/rank';
import type { KnowledgeEntry } from '../../../src/domain/records/knowledgeEntry';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Server } from '../server';
import { collectionRef, recordsOf } from '../store/documents';

const CACHED_WORKSPACES = 10;
const CACHE_LIFE_MS = 10 * MINUTE_MS;
/** An entry's label, category and punctuation in the prompt. */
const ENTRY_OVERHEAD = 60;
const MAX_RULES_OVER_BUDGET = 8;

const cache = new Map<
  string,
  { version: string; readAt: number; entries: KnowledgeEntry[] }
>();

/** Costs one read while nothing has changed: every write, and every deletion, moves the newest `updatedAt`. */
export async function knowledgeOf(
  server: Server,
  workspaceId: string,
): Promise<KnowledgeEntry[]> {
  const collection = collectionRef(server, workspaceId, 'knowledge');
  const { docs } = await collection
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .select()
    .get();
  const version = docs[0]?.updateTime.valueOf() ?? '';
  const now = server.clock.now();
  let cached = cache.get(workspaceId);
  if (cached?.version !== version || now - cached.readAt > CACHE_LIFE_MS) {
    // Phones that were offline can each add entries, so a workspace can pass its limit a little.
    cached = {
      version,
      readAt: now,
      entries: recordsOf(
        (
          await collection
            .orderBy('createdAt', 'desc')
            .limit(2 * MAX_ENTRIES)
            .get()
        ).docs,
      ),
    };
  }
  cache.delete(workspaceId);
  cache.set(workspaceId, cached);
  [...cache.keys()]
    .slice(0, -CACHED_WORKSPACES)
    .forEach(stale => cache.delete(stale));
  return cached.entries;
}

const sizeOf = ({ title, body }: KnowledgeEntry) =>
  title.length + body.length + ENTRY_OVERHEAD;

/** Every brand rule, since word matching misses synonyms, and then the best matches that fit. */
export function chooseKnowledge(
  entries: readonly KnowledgeEntry[],
  query: string,
  budget: number,
) {
  const ranked = rankKnowledge(entries, query);
  const supplied = ranked.filter(entry => entry.category === 'brand_rule');
  let size = supplied.reduce((sum, rule) => sum + sizeOf(rule), 0);
  if (size > budget * MAX_RULES_OVER_BUDGET) {
    throw new AppError(
      'refused',
      'Your brand rules are far longer than the AI can read. Shorten them, or file some under another category.',
    );
  }
  const rulesOverflow = size > budget;
  for (const entry of ranked) {
    if (entry.category !== 'brand_rule' && size + sizeOf(entry) <= budget) {
      supplied.push(entry);
      size += sizeOf(entry);
    }
  }
  return { supplied, rulesOverflow };
}
