import * as v from 'valibot';
import { unreachable } from '../../api/client';
import { isSubmission } from '../../domain/approvals';
import { problemOf } from '../../domain/errors';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { Reply } from '../../domain/records/reply';
import {
  afterFailure,
  afterVoiding,
  whileSending,
} from '../../domain/sendStates';
import { newId } from '../../utils/newId';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { localValue } from '../LocalValues';
import { call, created, patched, removed } from '../outbox/action';

/** What is typed in one thread's reply box. */
export function typedReply(
  workspaceId: string,
  item: Pick<InboxItem, 'id' | 'connectionId'>,
) {
  return localValue(
    `${workspaceId}/${item.connectionId}/typed/${item.id}`,
    v.string(),
    '',
  );
}

/** A reply as the confirm sheet showed it. Its id is made when the sheet opens, so a double tap sends once. */
export type ConfirmedReply = { replyId: string; item: InboxItem; body: string };

export const recordKeyOf = (reply: Pick<Reply, 'id' | 'inboxItemId'>) =>
  reply.inboxItemId ? `items/${reply.inboxItemId}` : `replies/${reply.id}`;

export function sendReply(
  { user, workspaceId }: WorkspaceCopy,
  { replyId, item, body }: ConfirmedReply,
): Promise<void> {
  const { connectionId, audience, warning } = item;
  const confirmed = {
    connectionId,
    audience,
    warning,
    body,
    afterReplyId: item.lastReplyId ?? null,
  };
  const reply = {
    ...confirmed,
    id: replyId,
    inboxItemId: item.id,
    authorUserId: user.userId,
    createdAt: Date.now(),
  };
  return user.outbox.add({
    id: replyId,
    workspaceId,
    recordKey: recordKeyOf(reply),
    label: `Reply to ${item.authorName}`,
    text: body,
    isSend: true,
    operation: call('replies.send', {
      ...confirmed,
      workspaceId,
      replyId,
      itemId: item.id,
    }),
    effects: [
      created('replies', { ...reply, state: 'sending' }),
      patched('items', [item.id], whileSending(item, replyId)),
    ],
    effectsIfFailed: [
      created('replies', { ...reply, state: 'failed' }),
      {
        ...patched('items', [item.id], afterFailure(item)),
        unless: { state: 'answered' },
      },
    ],
  });
}

/** A reply has one Retry in the outbox at most, however often it is tapped. */
export const retryIdOf = (reply: Pick<Reply, 'id'>) => `retry-${reply.id}`;

export function retryReply(copy: WorkspaceCopy, reply: Reply): Promise<void> {
  const {
    user: { outbox },
    workspaceId,
  } = copy;
  const waiting = outbox.find(reply.id) ?? outbox.find(retryIdOf(reply));
  if (waiting) {
    return outbox.retry(waiting.id);
  }
  const item = copy.collection('items').get(reply.inboxItemId ?? '');
  return outbox.add({
    id: retryIdOf(reply),
    workspaceId,
    recordKey: recordKeyOf(reply),
    label: 'Send again',
    text: reply.body,
    isSend: true,
    operation: call('replies.retry', {
      workspaceId,
      replyId: reply.id,
      actionId: newId(),
    }),
    effects: [
      patched('replies', [reply.id], { state: 'sending', problem: null }),
      ...(item
        ? [patched('items', [item.id], whileSending(item, reply.id))]
        : []),
    ],
  });
}

/**
 * Takes back a submission, or a send that has not succeeded. One that may have reached the server
 * is voided there first, which needs a connection and is refused if it has gone ahead after all.
 */
export async function withdrawReply(
  copy: WorkspaceCopy,
  reply: Reply,
): Promise<void> {
  const {
    user: { outbox, runtime },
    workspaceId,
  } = copy;
  const waiting = outbox.find(reply.id);
  if (waiting && !waiting.hasLeft) {
    return outbox.remove(reply.id);
  }
  const item = copy.collection('items').get(reply.inboxItemId ?? '');
  const showVoided = copy.expect([
    removed('replies', [reply.id]),
    ...(item?.lastReplyId === reply.id && !waiting
      ? [patched('items', [item.id], afterVoiding(item, reply.afterReplyId))]
      : []),
  ]);
  await runtime.api(
    isSubmission(reply) ? 'approvals.withdraw' : 'replies.void',
    { workspaceId, replyId: reply.id },
  );
  showVoided();
  await outbox.remove(reply.id);
  await outbox.remove(retryIdOf(reply));
}

/** Puts a reply's words in its thread's box, above any typing. Gives the function that undoes this. */
export async function returnToBox(
  { user: { local }, workspaceId }: WorkspaceCopy,
  { inboxItemId, connectionId, body }: Reply,
) {
  const typed = typedReply(workspaceId, {
    id: inboxItemId ?? '',
    connectionId,
  });
  const before = local.get(typed);
  const restored = before.includes(body)
    ? before
    : [body, before].filter(Boolean).join('\n\n');
  await local.set(typed, restored);
  return async () => local.get(typed) === restored && local.set(typed, before);
}

/** Withdraws a send and puts a reply's words back in its thread's box. */
export async function takeBackReply(
  copy: WorkspaceCopy,
  reply: Reply,
): Promise<void> {
  const { outbox, runtime } = copy.user;
  if (outbox.find(reply.id)?.hasLeft !== false && !runtime.online.get()) {
    throw unreachable();
  }
  if (!reply.inboxItemId) {
    return withdrawReply(copy, reply);
  }
  // The words are saved first: the server may void the reply and its answer be lost.
  const undo = await returnToBox(copy, reply);
  try {
    await withdrawReply(copy, reply);
  } catch (error) {
    if (problemOf(error).code === 'conflict') {
      await undo();
    }
    throw error;
  }
}
