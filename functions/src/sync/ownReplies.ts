import type { WriteBatch } from 'firebase-admin/firestore';
import type { Connection } from '../../../src/domain/records/connection';
import type { Reply } from '../../../src/domain/records/reply';
import { answeredFields, itemIdOf, type StoredItem } from '../inbox/items';
import type { OwnReply } from '../platforms/contract';
import { couldBe } from '../platforms/sameText';
import { markReplySent } from '../sending/outcomes';
import type { Server } from '../server';
import {
  collectionRef,
  hashId,
  recordOf,
  stamped,
  type Written,
} from '../store/documents';

const MAX_REPLIES_BACK = 10;

/** An item that a page touches. With no `changes` it is new, and is written whole. */
export type PendingItem = {
  item: Written<StoredItem>;
  changes?: Record<string, unknown>;
};

/** A send whose answer was lost, and which this post turns out to be. */
async function unsettledSend(
  server: Server,
  workspaceId: string,
  item: Written<StoredItem>,
  post: OwnReply,
): Promise<Reply | undefined> {
  let replyId = item.lastReplyId;
  for (let depth = 0; replyId && depth < MAX_REPLIES_BACK; depth++) {
    const reply: Reply | undefined = recordOf<Reply>(
      await collectionRef(server, workspaceId, 'replies').doc(replyId).get(),
    );
    if (
      (reply?.state === 'sending' || reply?.state === 'failed') &&
      couldBe(reply, post)
    ) {
      return reply;
    }
    replyId = reply?.afterReplyId;
  }
}

/** Marks items answered by the account's own posts, and keeps those posts for the thread. */
export async function recordOwnReplies(
  server: Server,
  batch: WriteBatch,
  connection: Connection,
  posts: OwnReply[],
  pending: Map<string, PendingItem>,
): Promise<void> {
  const { id: connectionId, workspaceId } = connection;
  const change = (target: PendingItem, fields: Partial<StoredItem>) => {
    Object.assign(target.item, fields);
    Object.assign(target.changes ?? {}, fields);
  };

  for (const post of posts.toSorted((a, b) => a.createdAt - b.createdAt)) {
    const answered = post.answers.flatMap(
      externalId => pending.get(externalId) ?? [],
    );
    const [nearest] = answered;
    if (
      !nearest ||
      answered.some(({ item }) => item.answerIds?.includes(post.externalId))
    ) {
      continue;
    }

    const sends = await Promise.all(
      answered.map(({ item }) =>
        unsettledSend(server, workspaceId, item, post),
      ),
    );
    const sendIndex = sends.findIndex(Boolean);
    const [send, sentTo] = [sends[sendIndex], answered[sendIndex]];
    if (send && sentTo) {
      markReplySent(server, batch, workspaceId, send, post);
      change(sentTo, {
        ...answeredFields(sentTo.item, post.externalId, post.createdAt),
        ...(sentTo.item.lastReplyId === send.id && { sending: false }),
      });
      continue;
    }

    const replyId = hashId(connectionId, 'own', post.externalId);
    batch.set(
      collectionRef(server, workspaceId, 'replies').doc(replyId),
      stamped<Written<Reply>>({
        connectionId,
        inboxItemId: itemIdOf(connectionId, nearest.item.externalId),
        body: post.text,
        audience: post.audience ?? nearest.item.audience,
        authorUserId: null,
        state: 'sent',
        externalId: post.externalId,
        url: post.url,
        createdAt: post.createdAt,
      }),
    );
    for (const target of answered) {
      // A send in flight stays the item's latest reply until it settles.
      change(target, {
        ...answeredFields(target.item, post.externalId, post.createdAt),
        ...(!target.item.sending && { lastReplyId: replyId }),
      });
    }
  }
}
