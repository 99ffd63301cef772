import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { lengthRuleOf, measure } from '../../../src/domain/length';
import type { Connection } from '../../../src/domain/records/connection';
import type { InboxItem } from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import { isMorePublic } from '../../../src/domain/replyText';
import { whileSending } from '../../../src/domain/sendStates';
import type { Call } from '../api/handler';
import { isCovered } from '../connections/accountLimit';
import { currentPlatform } from '../platforms/registry';
import type { Server } from '../server';
import {
  collectionRef,
  requireRecord,
  stamped,
  type Written,
} from '../store/documents';
import { FRESH_COUNTS, sendJobRef, type SendJob } from './jobs';

/** A reply or post exactly as it was confirmed. */
export type Confirmed = Omit<Reply, 'state' | 'createdAt' | 'updatedAt'>;

export const ANSWERED_MEANWHILE =
  'This was answered from somewhere else in the meantime. Review your reply before sending it.';

export function checkSameAccount(
  { connectionId }: Pick<Confirmed, 'connectionId'>,
  item: InboxItem,
): void {
  if (item.connectionId !== connectionId) {
    throw new AppError('invalid', 'That message belongs to another account.');
  }
}

function checkAgainstItem(confirmed: Confirmed, item: InboxItem): void {
  checkSameAccount(confirmed, item);
  if ((item.lastReplyId ?? null) !== (confirmed.afterReplyId ?? null)) {
    throw new AppError('confirmAgain', ANSWERED_MEANWHILE);
  }
  if (
    isMorePublic(confirmed.audience, item.audience) ||
    (item.warning && item.warning !== confirmed.warning)
  ) {
    throw new AppError(
      'confirmAgain',
      'The message’s audience or content warning has changed. Review your reply before sending it.',
    );
  }
}

export async function checkAgainstPlatform(
  server: Server,
  confirmed: Confirmed,
  connection: Connection,
): Promise<void> {
  const platform = await currentPlatform(server, connection.platformKey);
  if (
    platform.status !== 'live' ||
    !(confirmed.inboxItemId ? platform.supportsReply : platform.supportsPosting)
  ) {
    throw new AppError(
      'refused',
      `This cannot be sent to ${platform.name} from here.`,
    );
  }
  if (!platform.supportsDM && confirmed.audience !== 'public') {
    throw new AppError(
      'invalid',
      `Everything sent to ${platform.name} is public.`,
    );
  }
  const { problem } = measure(
    lengthRuleOf(platform, connection),
    confirmed.body,
    confirmed.warning,
  );
  if (problem) {
    throw new AppError('invalid', problem);
  }
}

/**
 * Checks and records a confirmed send. It reads before it writes, so call it after the
 * transaction's other reads, and call `queueSend` once the transaction has committed.
 */
export async function acceptSend(
  server: Server,
  transaction: Transaction,
  workspaceId: string,
  confirmed: Confirmed,
): Promise<void> {
  const { id: replyId, ...fields } = confirmed;
  const { connectionId, inboxItemId } = confirmed;
  const connection = requireRecord<Connection>(
    await transaction.get(
      collectionRef(server, workspaceId, 'connections').doc(connectionId),
    ),
    'account',
  );
  await checkAgainstPlatform(server, confirmed, connection);
  if (!(await isCovered(server, connection))) {
    throw new AppError(
      'accountLimit',
      `${connection.handle} is past your plan’s account limit. Upgrade, or disconnect another account.`,
    );
  }

  if (inboxItemId) {
    const itemRef = collectionRef(server, workspaceId, 'items').doc(
      inboxItemId,
    );
    const item = requireRecord<InboxItem>(
      await transaction.get(itemRef),
      'message',
    );
    checkAgainstItem(confirmed, item);
    transaction.update(itemRef, stamped(whileSending(item, replyId)));
  }

  const now = server.clock.now();
  transaction.set(
    collectionRef(server, workspaceId, 'replies').doc(replyId),
    stamped<Written<Reply>>({ ...fields, state: 'sending', createdAt: now }),
  );
  transaction.create(sendJobRef(server, workspaceId, replyId), {
    workspaceId,
    connectionId,
    replyId,
    dueAt: now,
    mayBePosted: false,
    ...FRESH_COUNTS,
  } satisfies SendJob);
}

export function queueSend(
  server: Server,
  workspaceId: string,
  replyId: string,
): Promise<void> {
  return server.enqueue({
    kind: 'send',
    jobId: sendJobRef(server, workspaceId, replyId).id,
  });
}

/** Sends under an id made on the phone. An id that was seen before, or voided, sends nothing. */
export async function sendOnce<Send extends Confirmed>(
  server: Server,
  workspaceId: string,
  confirmed: Send,
  accept: (
    server: Server,
    transaction: Transaction,
    workspaceId: string,
    send: Send,
  ) => Promise<void> = acceptSend,
): Promise<void> {
  await server.db.runTransaction(async transaction => {
    const earlier = await transaction.get(
      collectionRef(server, workspaceId, 'replies').doc(confirmed.id),
    );
    if (!earlier.exists) {
      await accept(server, transaction, workspaceId, confirmed);
    }
  });
  await queueSend(server, workspaceId, confirmed.id);
}

export function sendReply(
  server: Server,
  { user, input }: Call<'replies.send'>,
): Promise<void> {
  const { workspaceId, replyId, itemId, ...confirmed } = input;
  return sendOnce(server, workspaceId, {
    ...confirmed,
    id: replyId,
    inboxItemId: itemId,
    authorUserId: user.uid,
  });
}
