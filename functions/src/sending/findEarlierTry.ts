import type { Lease } from '../connections/lease';
import type { PlatformInbox } from '../platforms/contract';
import type { Server } from '../server';
import { collectionRef } from '../store/documents';
import { recordSent, type Send } from './outcomes';

/** Looks for a post that an earlier try made. True if there is one, and the send is now marked sent. */
export async function findEarlierTry(
  server: Server,
  lease: Lease,
  inbox: PlatformInbox,
  send: Send,
): Promise<boolean> {
  const replies = collectionRef(server, lease.grant.workspaceId, 'replies');
  for (const candidate of await inbox.findPosted({
    ...send.reply,
    parent: send.item,
  })) {
    // The same words may have been confirmed twice on purpose. Each post belongs to one reply.
    const { docs } = await replies
      .where('externalId', '==', candidate.externalId)
      .get();
    if (
      !docs.some(
        other =>
          other.get('connectionId') === lease.connection.id &&
          other.get('authorUserId'),
      )
    ) {
      await recordSent(server, lease, send, candidate);
      return true;
    }
  }
  return false;
}
