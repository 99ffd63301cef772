import type { WriteBatch } from 'firebase-admin/firestore';
import type { Problem } from '../../../src/domain/errors';
import type { Reply } from '../../../src/domain/records/reply';
import { afterFailure } from '../../../src/domain/sendStates';
import type { Lease } from '../connections/lease';
import { answeredFields, type StoredItem } from '../inbox/items';
import type { Posted } from '../platforms/contract';
import type { Server } from '../server';
import { collectionRef, stamped } from '../store/documents';
import { nextSyncTime } from '../sync/schedule';
import { sendJobRef } from './jobs';

export type Send = { reply: Reply; item?: StoredItem };

export function markReplySent(
  server: Server,
  batch: WriteBatch,
  workspaceId: string,
  reply: Reply,
  { externalId, url }: Posted,
): void {
  batch.update(
    collectionRef(server, workspaceId, 'replies').doc(reply.id),
    stamped({ state: 'sent', externalId, url, problem: null, resumesAt: null }),
  );
  batch.delete(sendJobRef(server, workspaceId, reply.id));
}

export async function recordSent(
  server: Server,
  lease: Lease,
  { reply, item }: Send,
  posted: Posted,
): Promise<void> {
  const { workspaceId, nextSyncAt } = lease.grant;
  const now = server.clock.now();
  const batch = server.db.batch();
  markReplySent(server, batch, workspaceId, reply, posted);
  if (item) {
    batch.update(
      collectionRef(server, workspaceId, 'items').doc(item.id),
      stamped({
        ...answeredFields(item, posted.externalId, now),
        ...(item.lastReplyId === reply.id && { sending: false }),
      }),
    );
  }
  // A reply is often answered, so a quiet account wakes up.
  const active = { lastActivityAt: now };
  await lease.commit(batch, {
    ...active,
    nextSyncAt: nextSyncAt && Math.min(nextSyncAt, nextSyncTime(active, now)),
  });
}

export function markFailed(
  server: Server,
  batch: WriteBatch,
  workspaceId: string,
  { reply, item }: Send,
  problem: Problem,
): void {
  batch.update(
    collectionRef(server, workspaceId, 'replies').doc(reply.id),
    stamped({ state: 'failed', problem, resumesAt: null }),
  );
  if (item?.lastReplyId === reply.id) {
    batch.update(
      collectionRef(server, workspaceId, 'items').doc(item.id),
      stamped(afterFailure(item)),
    );
  }
}
