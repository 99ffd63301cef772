import { approvalFields, replacedBy } from '../../domain/approvals';
import type { QueuedDraft } from '../../domain/contract/approvals';
import type { ContentItem } from '../../domain/records/contentItem';
import type { Reply } from '../../domain/records/reply';
import { whileSending, whileSubmitted } from '../../domain/sendStates';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import {
  call,
  created,
  patched,
  removed,
  type Action,
  type NewAction,
} from '../outbox/action';
import type { UserData } from '../UserData';
import type { ConfirmedPost } from './content';
import { recordKeyOf, type ConfirmedReply } from './replies';

const DECISION_PREFIX = 'decide-';
const STILL_WAITING = { state: 'pending_approval' } as const;

/** A submission has one decision in the outbox at most, however often it is tapped. */
export const decisionIdOf = (reply: Pick<Reply, 'id'>) =>
  DECISION_PREFIX + reply.id;
export const isDecision = (action: Action) =>
  action.id.startsWith(DECISION_PREFIX);

async function submit(
  copy: WorkspaceCopy,
  fields: Omit<Reply, 'authorUserId' | 'state' | 'createdAt' | 'updatedAt'>,
  action: Pick<NewAction, 'recordKey' | 'label' | 'operation' | 'effects'>,
): Promise<void> {
  const { outbox, userId } = copy.user;
  const reply = {
    ...fields,
    ...STILL_WAITING,
    authorUserId: userId,
    createdAt: Date.now(),
  };
  const earlierIds = replacedBy(reply, copy.collection('replies').list()).map(
    ({ id }) => id,
  );
  await outbox.add({
    ...action,
    id: reply.id,
    workspaceId: copy.workspaceId,
    text: reply.body,
    effects: [
      removed('replies', earlierIds),
      created('replies', reply),
      ...action.effects,
    ],
    effectsIfFailed: [created('replies', reply)],
  });
  await Promise.all(
    earlierIds
      .filter(id => outbox.find(id)?.problem)
      .map(id => outbox.remove(id)),
  );
}

export function submitReply(
  copy: WorkspaceCopy,
  { replyId, item, body }: ConfirmedReply,
): Promise<void> {
  const { id: itemId, connectionId, audience, warning } = item;
  const reply = {
    id: replyId,
    inboxItemId: itemId,
    connectionId,
    audience,
    warning,
    body,
  };
  return submit(copy, reply, {
    recordKey: recordKeyOf(reply),
    label: `Submit a reply to ${item.authorName}`,
    operation: call('approvals.submitReply', {
      workspaceId: copy.workspaceId,
      replyId,
      itemId,
      connectionId,
      body,
    }),
    effects: [
      {
        ...patched('items', [itemId], whileSubmitted(item)),
        unless: { state: 'answered' },
      },
    ],
  });
}

export function submitPost(
  copy: WorkspaceCopy,
  item: ContentItem,
  { replyId, connection, body }: ConfirmedPost,
): Promise<void> {
  const post = {
    contentId: item.id,
    sourceBody: item.body,
    connectionId: connection.id,
    body,
  };
  return submit(
    copy,
    { ...post, id: replyId, inboxItemId: null, audience: 'public' },
    {
      // Behind the post's own edits, which the server compares it with.
      recordKey: `content/${item.id}`,
      label: `Submit “${item.title}” for ${connection.handle}`,
      operation: call('approvals.submitPost', {
        ...post,
        workspaceId: copy.workspaceId,
        replyId,
      }),
      effects: [],
    },
  );
}

async function decide(
  { outbox }: UserData,
  { workspaceId, reply, item, post }: QueuedDraft,
  verb: 'Approve' | 'Reject',
  action: Pick<NewAction, 'text' | 'isSend' | 'operation' | 'effects'>,
): Promise<void> {
  const id = decisionIdOf(reply);
  if (outbox.find(id)?.problem) {
    await outbox.remove(id);
  }
  await outbox.add({
    ...action,
    id,
    workspaceId,
    recordKey: recordKeyOf(reply),
    label: `${verb} ${
      item ? `the reply to ${item.authorName}` : `“${post?.title}”`
    }`,
  });
}

/** `draft` and `body` are what the confirm sheet showed. */
export function approveDraft(
  user: UserData,
  draft: QueuedDraft,
  body: string,
): Promise<void> {
  const { workspaceId, reply, item } = draft;
  const { audience, warning } = item ?? reply;
  return decide(user, draft, 'Approve', {
    text: body,
    isSend: true,
    operation: call('approvals.approve', {
      workspaceId,
      replyId: reply.id,
      body,
      audience,
      warning,
      afterReplyId: item?.lastReplyId ?? null,
    }),
    effects: [
      {
        ...patched('replies', [reply.id], {
          ...approvalFields(reply, body, user.userId),
          state: 'sending',
        }),
        only: STILL_WAITING,
      },
      ...(item
        ? [
            {
              ...patched('items', [item.id], whileSending(item, reply.id)),
              only: STILL_WAITING,
            },
          ]
        : []),
    ],
  });
}

export function rejectDraft(
  user: UserData,
  draft: QueuedDraft,
  comment: string,
): Promise<void> {
  const { workspaceId, reply } = draft;
  return decide(user, draft, 'Reject', {
    text: comment,
    operation: call('approvals.reject', {
      workspaceId,
      replyId: reply.id,
      comment,
    }),
    effects: [
      {
        ...patched('replies', [reply.id], {
          state: 'rejected',
          reviewerId: user.userId,
          reviewerComment: comment,
        }),
        only: STILL_WAITING,
      },
    ],
  });
}
