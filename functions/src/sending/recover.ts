import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import type { InboxItem } from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import { afterVoiding, whileSending } from '../../../src/domain/sendStates';
import type { Call } from '../api/handler';
import { askPlatform } from '../inbox/askPlatform';
import { isKind, PlatformError } from '../platforms/errors';
import type { Server } from '../server';
import {
  collectionRef,
  recordOf,
  stamped,
  tombstone,
} from '../store/documents';
import { ANSWERED_MEANWHILE, queueSend } from './accept';
import { findEarlierTry } from './findEarlierTry';
import { FRESH_COUNTS, sendJobRef, type SendJob } from './jobs';

async function readSend(
  server: Server,
  transaction: Transaction,
  workspaceId: string,
  replyId: string,
) {
  const replyRef = collectionRef(server, workspaceId, 'replies').doc(replyId);
  const jobRef = sendJobRef(server, workspaceId, replyId);
  const [replySnapshot, jobSnapshot] = await transaction.getAll(
    replyRef,
    jobRef,
  );
  const reply = recordOf<Reply>(replySnapshot);
  const itemSnapshot = reply?.inboxItemId
    ? await transaction.get(
        collectionRef(server, workspaceId, 'items').doc(reply.inboxItemId),
      )
    : undefined;
  const item = recordOf<InboxItem>(itemSnapshot);
  return {
    replyRef,
    jobRef,
    reply,
    job: recordOf<SendJob>(jobSnapshot),
    item: item && itemSnapshot && { ...item, ref: itemSnapshot.ref },
  };
}

/** The id and the frozen text stay, and a post that may exist is looked for first. */
export async function retryReply(
  server: Server,
  { input: { workspaceId, replyId, actionId } }: Call<'replies.retry'>,
): Promise<void> {
  await server.db.runTransaction(async transaction => {
    const { replyRef, jobRef, reply, job, item } = await readSend(
      server,
      transaction,
      workspaceId,
      replyId,
    );
    if (reply?.state !== 'failed' || !job || job.retryActionId === actionId) {
      return;
    }
    if (item && item.lastReplyId !== replyId) {
      transaction.update(
        replyRef,
        stamped({
          problem: { code: 'confirmAgain', message: ANSWERED_MEANWHILE },
        }),
      );
      transaction.update(item.ref, stamped({}));
      return;
    }
    transaction.update(replyRef, stamped({ state: 'sending', problem: null }));
    transaction.update(jobRef, {
      ...FRESH_COUNTS,
      dueAt: server.clock.now(),
      retryActionId: actionId,
    });
    if (item) {
      transaction.update(item.ref, stamped(whileSending(item, replyId)));
    }
  });
  await queueSend(server, workspaceId, replyId);
}

/** Editing a failed send that was posted after all would lead to a second post. True if it was looked for. */
async function settleDoubt(
  server: Server,
  workspaceId: string,
  replyId: string,
): Promise<boolean> {
  const { reply, job, item } = await server.db.runTransaction(
    transaction => readSend(server, transaction, workspaceId, replyId),
    { readOnly: true },
  );
  if (reply?.state !== 'failed' || !job?.mayBePosted) {
    return false;
  }
  try {
    await askPlatform(server, reply.connectionId, (inbox, lease) =>
      findEarlierTry(server, lease, inbox, { reply, item }),
    );
  } catch (error) {
    // A platform that will never say leaves it to the user, who has been told of the doubt.
    if (!isKind(error, 'refused')) {
      throw error instanceof PlatformError
        ? new AppError(
            'conflict',
            `This may already be posted, and that cannot be checked yet. ${error.message}`,
          )
        : error;
    }
  }
  return true;
}

/** The tombstone also stops a request for this id that is still on its way. */
export async function voidReply(
  server: Server,
  { input: { workspaceId, replyId } }: Call<'replies.void'>,
): Promise<void> {
  const wasLookedFor = await settleDoubt(server, workspaceId, replyId);
  await server.db.runTransaction(async transaction => {
    const { replyRef, jobRef, reply, job, item } = await readSend(
      server,
      transaction,
      workspaceId,
      replyId,
    );
    if (reply?.state === 'sent') {
      throw new AppError('conflict', 'That was already sent.');
    }
    if (job?.mayBePosted && (reply?.state === 'sending' || !wasLookedFor)) {
      throw new AppError(
        'conflict',
        'That is being sent right now, and can no longer be stopped.',
      );
    }
    transaction.set(replyRef, tombstone(server));
    transaction.delete(jobRef);
    if (item?.lastReplyId === replyId) {
      transaction.update(
        item.ref,
        stamped(afterVoiding(item, reply?.afterReplyId)),
      );
    }
  });
}
