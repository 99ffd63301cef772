import * as v from 'valibot';
import type { Workspace } from './records/account';
import type { ContentItem } from './records/contentItem';
import type { Reply } from './records/reply';

const MAX_COMMENT_LENGTH = 1000;

export const FORMER_MEMBER = 'A former member';

export const ReviewCommentSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Say what should change.'),
  v.maxLength(MAX_COMMENT_LENGTH, 'The limit is 1,000 characters.'),
);

export function hasTeam({ memberIds }: Pick<Workspace, 'memberIds'>): boolean {
  return memberIds.length > 1;
}

/** A member's reply or post that has not been approved. */
export function isSubmission({ state }: Pick<Reply, 'state'>): boolean {
  return state === 'pending_approval' || state === 'rejected';
}

/** Editing or deleting a post's text voids what was submitted from it. */
export function isOutdated(
  { contentId, sourceBody }: Pick<Reply, 'contentId' | 'sourceBody'>,
  content: Pick<ContentItem, 'body'> | undefined,
): boolean {
  return !!contentId && (!content || content.body !== sourceBody);
}

export function awaitsApproval(
  reply: Reply,
  content: readonly Pick<ContentItem, 'id' | 'body'>[],
): boolean {
  return (
    reply.state === 'pending_approval' &&
    !isOutdated(
      reply,
      content.find(({ id }) => id === reply.contentId),
    )
  );
}

type Place = Pick<
  Reply,
  'authorUserId' | 'connectionId' | 'inboxItemId' | 'contentId'
>;

/** A member has one submission for each message, and for each post and account. */
export function replacedBy(next: Place, replies: readonly Reply[]): Reply[] {
  return replies.filter(
    reply =>
      isSubmission(reply) &&
      reply.authorUserId === next.authorUserId &&
      reply.connectionId === next.connectionId &&
      reply.inboxItemId === next.inboxItemId &&
      reply.contentId === next.contentId,
  );
}

/** What is recorded when `reviewerId` approves a submission with this text. */
export function approvalFields(
  submitted: Reply,
  body: string,
  reviewerId: string,
) {
  return {
    body,
    reviewerId,
    ...(body !== submitted.body && {
      editorId: reviewerId,
      submittedBody: submitted.body,
    }),
  };
}
