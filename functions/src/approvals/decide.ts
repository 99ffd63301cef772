import { approvalFields } from '../../../src/domain/approvals';
import { AppError } from '../../../src/domain/errors';
import { isConfirmed } from '../../../src/domain/posting';
import type { Reply } from '../../../src/domain/records/reply';
import type { Call } from '../api/handler';
import { acceptPost } from '../posts/acceptPost';
import { acceptSend, queueSend } from '../sending/accept';
import type { Server } from '../server';
import { recordOf, stamped } from '../store/documents';
import { Submissions } from './submissions';

function requireWaiting(reply: Reply | undefined): Reply {
  if (!reply) {
    throw new AppError(
      'confirmAgain',
      'This draft was taken back or replaced. Nothing was sent.',
    );
  }
  if (reply.state !== 'pending_approval') {
    throw new AppError(
      'confirmAgain',
      reply.state === 'rejected'
        ? 'This draft was already rejected. Nothing was sent.'
        : 'This draft was already approved from somewhere else.',
    );
  }
  return reply;
}

/** The submission's id becomes the send's, so any number of approvals make one send. */
export async function approve(
  server: Server,
  {
    user,
    input: { workspaceId, replyId, body, ...seen },
  }: Call<'approvals.approve'>,
): Promise<void> {
  await Submissions.change(server, workspaceId, async submissions => {
    const stored = recordOf<Reply>(await submissions.read('replies', replyId));
    if (stored && isConfirmed(stored) && stored.body === body) {
      return;
    }
    const reply = requireWaiting(stored);
    const { connectionId, inboxItemId, contentId, authorUserId } = reply;
    const confirmed = {
      ...seen,
      ...approvalFields(reply, body, user.uid),
      id: replyId,
      connectionId,
      inboxItemId,
      authorUserId,
    };
    if (contentId) {
      await submissions.requireCurrent({ ...reply, contentId });
      await acceptPost(server, submissions.transaction, workspaceId, {
        ...confirmed,
        contentId,
      });
    } else {
      await acceptSend(server, submissions.transaction, workspaceId, confirmed);
    }
  });
  await queueSend(server, workspaceId, replyId);
}

export function reject(
  server: Server,
  { user, input: { workspaceId, replyId, comment } }: Call<'approvals.reject'>,
): Promise<void> {
  return Submissions.change(server, workspaceId, async submissions => {
    const snapshot = await submissions.read('replies', replyId);
    const reply = recordOf<Reply>(snapshot);
    if (reply && reply.state !== 'rejected') {
      await submissions.releaseItem(requireWaiting(reply));
      submissions.transaction.update(
        snapshot.ref,
        stamped({
          state: 'rejected',
          reviewerId: user.uid,
          reviewerComment: comment,
        }),
      );
    }
  });
}
