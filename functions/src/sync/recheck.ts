import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { priorityOf } from '../../../src/domain/priority';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import type { Recheck } from '../connections/grants';
import type { Lease } from '../connections/lease';
import type { StoredItem } from '../inbox/items';
import { sponsorKeywordsOf } from '../inbox/sponsorKeywords';
import type { PlatformInbox, StillThere } from '../platforms/contract';
import { isKind } from '../platforms/errors';
import type { Server } from '../server';
import { collectionRef, recordsOf, stamped } from '../store/documents';
import { editsTo, storable } from './edits';
import type { SyncCause } from './schedule';

const BATCH_SIZE = 100;
/** One call on any platform. */
const MANUAL_BATCH_SIZE = 20;
/** Well inside the 30 days after which YouTube wants a stored comment refreshed. */
const FULL_PASS_EVERY_MS = 7 * DAY_MS;
const ERASED_TEXT = '[Deleted]';
const EDITABLE = [
  'text',
  'warning',
  'media',
  'authorName',
  'authorHandle',
  'authorAvatar',
] as const;

type Changes = Record<string, unknown>;

function whenGone(
  item: StoredItem,
  now: number,
  keepDeletedMs = Infinity,
): Changes {
  if (!item.gone) {
    return {
      deletedAtSource: true,
      done: true,
      gone: { at: now, wasDone: item.done },
    };
  }
  return now - item.gone.at >= keepDeletedMs && item.text !== ERASED_TEXT
    ? { text: ERASED_TEXT }
    : {};
}

function whenThere(item: StoredItem, found: StillThere): Changes {
  const [message] = 'text' in found ? storable([found]) : [];
  return {
    ...(message && editsTo(item, message, EDITABLE)),
    // It was only hidden: held for review, or behind a block.
    ...(item.gone && {
      deletedAtSource: FieldValue.delete(),
      gone: FieldValue.delete(),
      done: item.done && item.gone.wasDone,
    }),
  };
}

async function compare(
  server: Server,
  lease: Lease,
  inbox: PlatformInbox,
  items: StoredItem[],
): Promise<void> {
  const { workspaceId } = lease.grant;
  const found = new Map(
    (await inbox.lookUp?.(items.map(item => item.externalId)))?.map(entry => [
      entry.externalId,
      entry,
    ]),
  );
  const changed = items
    .map(item => {
      const entry = found.get(item.externalId);
      return {
        item,
        changes: entry
          ? whenThere(item, entry)
          : whenGone(item, server.clock.now(), inbox.keepDeletedMs),
      };
    })
    .filter(({ changes }) => Object.keys(changes).length > 0);
  if (changed.length === 0) {
    return;
  }
  const keywords = await sponsorKeywordsOf(server, workspaceId);
  const batch = server.db.batch();
  for (const { item, changes } of changed) {
    const priority = priorityOf(
      { ...item, ...changes, answered: item.state === 'answered' },
      keywords,
    );
    batch.update(
      collectionRef(server, workspaceId, 'items').doc(item.id),
      stamped({ ...changes, priority }),
    );
  }
  await lease.commit(batch);
}

/**
 * No platform announces edits or deletions, so stored items are looked up again: the newest often,
 * and all of them each week. A sync does one batch at most, and this says where that leaves things.
 */
export async function recheckItems(
  server: Server,
  lease: Lease,
  inbox: PlatformInbox,
  cause: SyncCause,
): Promise<Recheck> {
  const now = server.clock.now();
  const state = lease.grant.recheck ?? {
    newestAt: now,
    allAt: lease.connection.createdAt,
  };
  const newestFirst = collectionRef(server, lease.grant.workspaceId, 'items')
    .where('connectionId', '==', lease.connection.id)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');

  async function check(
    size: number,
    after?: Recheck['passedUpTo'],
  ): Promise<StoredItem[]> {
    const { docs } = await (after
      ? newestFirst.startAfter(...after)
      : newestFirst
    )
      .limit(size)
      .get();
    const items = recordsOf<StoredItem>(docs);
    // A batch that the platform will never answer must not hold up the rest.
    await compare(server, lease, inbox, items).catch(
      error => isKind(error, 'refused') || Promise.reject(error),
    );
    return items;
  }

  try {
    if (!inbox.lookUp) {
      return state;
    }
    if (cause === 'manual') {
      await check(MANUAL_BATCH_SIZE);
    } else if (now - state.newestAt >= (inbox.recheckEveryMs ?? HOUR_MS)) {
      await check(BATCH_SIZE);
      return { ...state, newestAt: now };
    } else if (state.passedUpTo || now - state.allAt >= FULL_PASS_EVERY_MS) {
      const last = (await check(BATCH_SIZE, state.passedUpTo))[BATCH_SIZE - 1];
      return {
        ...state,
        allAt: state.passedUpTo ? state.allAt : now,
        passedUpTo: last && [last.createdAt, last.id],
      };
    }
  } catch (error) {
    // New items are in, so the sync has still succeeded. The next one tries this batch again.
    if (!isKind(error, 'unavailable', 'outcomeUnknown')) {
      throw error;
    }
  }
  return state;
}
