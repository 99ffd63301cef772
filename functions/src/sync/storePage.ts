import { priorityOf } from '../../../src/domain/priority';
import {
  IncomingItemSchema,
  type IncomingItem,
} from '../../../src/domain/records/inboxItem';
import type { Lease } from '../connections/lease';
import { itemIdOf, type StoredItem } from '../inbox/items';
import { sponsorKeywordsOf } from '../inbox/sponsorKeywords';
import type { SyncPage } from '../platforms/contract';
import type { Server } from '../server';
import { collectionRef, readAll, recordsOf, stamped } from '../store/documents';
import { editsTo, storable } from './edits';
import { recordOwnReplies, type PendingItem } from './ownReplies';

const PLATFORM_FIELDS = Object.keys(
  IncomingItemSchema.entries,
) as (keyof IncomingItem)[];

/** Stores a page with one read of its ids and one batch of whatever is new or changed. */
export function pageWriter(server: Server, lease: Lease) {
  const {
    id: connectionId,
    workspaceId,
    platformKey,
    lastSyncAt,
  } = lease.connection;
  const itemRef = (externalId: string) =>
    collectionRef(server, workspaceId, 'items').doc(
      itemIdOf(connectionId, externalId),
    );
  let knownKeywords: Promise<string[]> | undefined;

  return async (page: SyncPage): Promise<void> => {
    const externalIds = new Set([
      ...page.items.map(item => item.externalId),
      ...page.ownReplies.flatMap(reply => reply.answers),
    ]);
    if (externalIds.size === 0) {
      return;
    }
    const [snapshots, keywords] = await Promise.all([
      readAll(server.db, [...externalIds].map(itemRef)),
      (knownKeywords ??= sponsorKeywordsOf(server, workspaceId)),
    ]);
    const pending = new Map<string, PendingItem>(
      recordsOf<StoredItem>(snapshots).map(item => [
        item.externalId,
        { item, changes: {} },
      ]),
    );

    let { lastActivityAt } = lease.grant;
    for (const { isAside = false, ...fetched } of storable(page.items)) {
      const known = pending.get(fetched.externalId);
      const rank = () =>
        priorityOf(
          { answered: known?.item.state === 'answered', ...fetched },
          keywords,
        );
      if (!known) {
        const priority = rank();
        pending.set(fetched.externalId, {
          item: {
            connectionId,
            platformKey,
            priority,
            state: 'new',
            done: isAside,
            alertAt:
              priority === 'high' && lastSyncAt
                ? server.clock.now()
                : undefined,
            // Last, or V8 makes new hidden classes for every item.
            ...fetched,
          },
        });
        lastActivityAt = Math.max(
          lastActivityAt,
          Math.min(fetched.createdAt, server.clock.now()),
        );
      } else if (known.changes) {
        const edits = editsTo(known.item, fetched, PLATFORM_FIELDS);
        known.changes =
          'text' in edits ? { ...edits, priority: rank() } : edits;
      }
    }

    const batch = server.db.batch();
    await recordOwnReplies(
      server,
      batch,
      lease.connection,
      storable(page.ownReplies),
      pending,
    );
    const writes = [...pending.values()].filter(
      ({ changes }) => !changes || Object.keys(changes).length > 0,
    );
    for (const { item, changes } of writes) {
      if (changes) {
        batch.update(itemRef(item.externalId), stamped(changes));
      } else {
        batch.create(itemRef(item.externalId), stamped(item));
      }
    }
    if (writes.length > 0) {
      await lease.commit(
        batch.update(lease.connectionRef, stamped({ cursor: page.cursor })),
        { lastActivityAt },
      );
    }
  };
}
