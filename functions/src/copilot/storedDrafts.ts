import type { InputOf } from '../../../src/domain/contract';
import { draftIdOf } from '../../../src/domain/records/copilot';
import type { InboxItem } from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import type { Server } from '../server';
import {
  collectionRef,
  recordsOf,
  requireRecord,
  stamped,
  tombstone,
  type Written,
} from '../store/documents';

export function saveDraft(
  server: Server,
  workspaceId: string,
  userId: string,
  itemId: string,
  content: Pick<Reply, 'body' | 'ai'>,
): Promise<void> {
  const itemRef = collectionRef(server, workspaceId, 'items').doc(itemId);
  return server.db.runTransaction(async transaction => {
    const { connectionId, audience, state } = requireRecord<InboxItem>(
      await transaction.get(itemRef),
      'message',
    );
    transaction.set(
      collectionRef(server, workspaceId, 'replies').doc(
        draftIdOf(userId, itemId),
      ),
      stamped<Written<Reply>>({
        ...content,
        connectionId,
        audience,
        inboxItemId: itemId,
        authorUserId: userId,
        state: 'draft',
        createdAt: server.clock.now(),
      }),
    );
    if (state === 'new' || state === 'read') {
      transaction.update(itemRef, stamped({ state: 'drafted' }));
    }
  });
}

/** The draft is named by its time too, so a late repeat cannot discard a newer one. */
export function discardDraft(
  server: Server,
  userId: string,
  { workspaceId, itemId, createdAt }: InputOf<'ai.discardDraft'>,
): Promise<void> {
  const replies = collectionRef(server, workspaceId, 'replies');
  const draftId = draftIdOf(userId, itemId);
  return server.db.runTransaction(async transaction => {
    const item = await transaction.get(
      collectionRef(server, workspaceId, 'items').doc(itemId),
    );
    const drafts = recordsOf<Reply>(
      (await transaction.get(replies.where('inboxItemId', '==', itemId))).docs,
    ).filter(reply => reply.state === 'draft');
    if (
      drafts.some(
        draft => draft.id === draftId && draft.createdAt === createdAt,
      )
    ) {
      transaction.set(replies.doc(draftId), tombstone(server));
      if (drafts.length === 1 && item.get('state') === 'drafted') {
        transaction.update(item.ref, stamped({ state: 'read' }));
      }
    }
  });
}
