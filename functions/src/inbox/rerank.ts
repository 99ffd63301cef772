import { chunk } from '../../../src/domain/lists';
import { priorityOf } from '../../../src/domain/priority';
import { COLLECTIONS } from '../../../src/domain/records/collections';
import {
  isUnanswered,
  type InboxItem,
} from '../../../src/domain/records/inboxItem';
import type { Server } from '../server';
import {
  collectionRef,
  hashId,
  recordsOf,
  stamped,
  workspaceRef,
} from '../store/documents';
import { sponsorKeywordsOf } from './sponsorKeywords';

/** Phones rank from their own copy of the keywords. This keeps the stored priority, which alerts use, the same. */
export async function rerankOpenItems(
  server: Server,
  workspaceId: string,
): Promise<void> {
  const [keywords, workspace] = await Promise.all([
    sponsorKeywordsOf(server, workspaceId),
    workspaceRef(server, workspaceId).get(),
  ]);
  const rankedWith = hashId(...keywords);
  if (workspace.get('rankedWith') === rankedWith) {
    return;
  }

  const items = collectionRef(server, workspaceId, 'items');
  const { docs } = await items
    .orderBy('createdAt', 'desc')
    .limit(COLLECTIONS.items.keep)
    .select('type', 'text', 'priority', 'state', 'done')
    .get();
  const changed = recordsOf<InboxItem>(docs)
    .filter(isUnanswered)
    .flatMap(item => {
      const priority = priorityOf({ ...item, answered: false }, keywords);
      return priority === item.priority ? [] : { id: item.id, priority };
    });
  for (const page of chunk(changed, 500)) {
    const batch = server.db.batch();
    page.forEach(({ id, priority }) =>
      batch.update(items.doc(id), stamped({ priority })),
    );
    await batch.commit();
  }
  await workspace.ref.update({ rankedWith });
}
