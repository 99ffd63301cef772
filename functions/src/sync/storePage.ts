import isEqual from 'fast-deep-equal';
import { FieldValue } from 'firebase-admin/firestore';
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
import { recordOwnReplies, type PendingItem } from './ownReplies';

const PLATFORM_FIELDS = Object.keys(
  IncomingItemSchema.entries,
) as (keyof IncomingItem)[];

/** Firestore drops undefined fields, so they must not count as a difference. */
function asStored(value: unknown): unknown {
  return typeof value === 'object' ? JSON.parse(JSON.stringify(value)) : value;
}

/** Only what the platform decides, so a sync never undoes what a user did. */
function editsTo(
  stored: StoredItem,
  fetched: IncomingItem,
): Record<string, unknown> {
  const edited = PLATFORM_FIELDS.filter(
    field => !isEqual(stored[field], asStored(fetched[field])),
  );
  return Object.fromEntries(
    edited.map(field => [field, fetched[field] ?? FieldValue.delete()]),
  );
}

/** Stores a page with one read of its ids and one batch of whatever is new or changed. */
export function pageWriter(server: Server, lease: Lease) {
  const { id: connectionId, workspaceId, platformKey } = lease.connection;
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
    for (const { isAside = false, ...fetched } of page.items) {
      const known = pending.get(fetched.externalId);
      const rank = () =>
        priorityOf(
          { ...fetched, answered: known?.item.state === 'answered' },
          keywords,
        );
      if (!known) {
        pending.set(fetched.externalId, {
          item: {
            ...fetched,
            connectionId,
            platformKey,
            priority: rank(),
            state: 'new',
            done: isAside,
          },
        });
        lastActivityAt = Math.max(
          lastActivityAt,
          Math.min(fetched.createdAt, server.clock.now()),
        );
      } else if (known.changes) {
        const edits = editsTo(known.item as StoredItem, fetched);
        known.changes =
          'text' in edits ? { ...edits, priority: rank() } : edits;
      }
    }

    const batch = server.db.batch();
    await recordOwnReplies(
      server,
      batch,
      lease.connection,
      page.ownReplies,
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
