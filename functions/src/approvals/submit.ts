import { isSubmission, replacedBy } from '../../../src/domain/approvals';
import { unsupportedClaims } from '../../../src/domain/copilot/draftCheck';
import { AppError } from '../../../src/domain/errors';
import type { Connection } from '../../../src/domain/records/connection';
import type { InboxItem } from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import { whileSubmitted } from '../../../src/domain/sendStates';
import type { Call } from '../api/handler';
import {
  checkAgainstPlatform,
  checkSameAccount,
  type Confirmed,
} from '../sending/accept';
import type { Server } from '../server';
import {
  recordOf,
  requireRecord,
  stamped,
  tombstone,
  type Written,
} from '../store/documents';
import { Submissions } from './submissions';

/** Stores a submission in place of its writer's earlier ones among `rivals`. */
async function store(
  server: Server,
  submissions: Submissions,
  submitted: Confirmed,
  rivals: Reply[],
): Promise<void> {
  const { id, ...fields } = submitted;
  const connection = requireRecord<Connection>(
    await submissions.read('connections', submitted.connectionId),
    'account',
  );
  await checkAgainstPlatform(server, submitted, connection);
  for (const earlier of replacedBy(submitted, rivals)) {
    submissions.transaction.set(
      submissions.ref('replies', earlier.id),
      tombstone(server),
    );
  }
  submissions.transaction.create(
    submissions.ref('replies', id),
    stamped<Written<Reply>>({
      ...fields,
      state: 'pending_approval',
      createdAt: server.clock.now(),
    }),
  );
}

async function knownTexts(
  server: Server,
  workspaceId: string,
): Promise<string[]> {
  const { knowledgeOf } = await import('../copilot/knowledge');
  return (await knowledgeOf(server, workspaceId)).map(
    ({ title, body }) => `${title}\n${body}`,
  );
}

export async function submitReply(
  server: Server,
  {
    user,
    input: { workspaceId, replyId, itemId, ...submitted },
  }: Call<'approvals.submitReply'>,
): Promise<void> {
  // Every reply is checked, because a model's words can reach the box by many ways.
  const hasClaims = unsupportedClaims(submitted.body, []).length > 0;
  const known = hasClaims ? await knownTexts(server, workspaceId) : [];

  await Submissions.change(server, workspaceId, async submissions => {
    if ((await submissions.read('replies', replyId)).exists) {
      return;
    }
    const item = requireRecord<InboxItem>(
      await submissions.read('items', itemId),
      'message',
    );
    checkSameAccount(submitted, item);
    const { text, authorHandle, subject, replyMentions = [] } = item;
    const thread = [text, authorHandle, subject?.title ?? '', ...replyMentions];
    await store(
      server,
      submissions,
      {
        ...submitted,
        id: replyId,
        inboxItemId: itemId,
        authorUserId: user.uid,
        audience: item.audience,
        warning: item.warning,
        unsupported: unsupportedClaims(submitted.body, [...thread, ...known]),
      },
      await submissions.repliesWith('inboxItemId', itemId),
    );
    submissions.transaction.update(
      submissions.ref('items', itemId),
      stamped(whileSubmitted(item)),
    );
  });
}

export function submitPost(
  server: Server,
  {
    user,
    input: { workspaceId, replyId, ...submitted },
  }: Call<'approvals.submitPost'>,
): Promise<void> {
  return Submissions.change(server, workspaceId, async submissions => {
    if ((await submissions.read('replies', replyId)).exists) {
      return;
    }
    await submissions.requireCurrent(submitted);
    await store(
      server,
      submissions,
      {
        ...submitted,
        id: replyId,
        inboxItemId: null,
        authorUserId: user.uid,
        audience: 'public',
      },
      await submissions.repliesWith('contentId', submitted.contentId),
    );
  });
}

/** The tombstone also stops a submission with this id that is still on its way. */
export function withdraw(
  server: Server,
  { user, input: { workspaceId, replyId } }: Call<'approvals.withdraw'>,
): Promise<void> {
  return Submissions.change(server, workspaceId, async submissions => {
    const snapshot = await submissions.read('replies', replyId);
    const reply = recordOf<Reply>(snapshot);
    if (reply) {
      if (reply.authorUserId !== user.uid) {
        throw new AppError('forbidden', 'Only its writer can take this back.');
      }
      if (!isSubmission(reply)) {
        throw new AppError('conflict', 'That was already approved.');
      }
      await submissions.releaseItem(reply);
    }
    submissions.transaction.set(snapshot.ref, tombstone(server));
  });
}
