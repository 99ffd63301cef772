import * as v from 'valibot';
import { ReviewCommentSchema } from '../approvals';
import { IdSchema } from '../records/common';
import { ConnectionSchema } from '../records/connection';
import { ContentItemSchema } from '../records/contentItem';
import { InboxItemSchema } from '../records/inboxItem';
import { ReplySchema } from '../records/reply';
import { inWorkspace, NothingSchema, textUpTo, type Route } from './route';
import { confirmedFields } from './sending';

/** Shorter than the id of an AI draft or a synced reply, whose text the server may write again after an approval. */
const SubmissionIdSchema = v.pipe(IdSchema, v.maxLength(24));

const { connectionId, body, audience, warning } = confirmedFields;
const submittedFields = { replyId: SubmissionIdSchema, connectionId, body };

/** A submission with all that is needed to judge it, since its workspace may not be open. */
export const QueuedDraftSchema = v.object({
  workspaceId: v.string(),
  reply: ReplySchema,
  writerName: v.string(),
  connection: ConnectionSchema,
  item: v.optional(InboxItemSchema),
  post: v.optional(v.pick(ContentItemSchema, ['id', 'title', 'scheduledAt'])),
});
export type QueuedDraft = v.InferOutput<typeof QueuedDraftSchema>;

export const approvalRoutes = {
  /** A submission never changes. Submitting again makes a new one, and voids the last. */
  'approvals.submitReply': {
    access: 'member',
    plan: 'elite',
    input: inWorkspace({ ...submittedFields, itemId: IdSchema }),
    output: NothingSchema,
  },
  'approvals.submitPost': {
    access: 'member',
    plan: 'elite',
    input: inWorkspace({
      ...submittedFields,
      contentId: IdSchema,
      sourceBody: textUpTo(100_000),
    }),
    output: NothingSchema,
  },
  /** Only for its writer, and only until it is approved. */
  'approvals.withdraw': {
    access: 'member',
    input: inWorkspace({ replyId: SubmissionIdSchema }),
    output: NothingSchema,
  },
  /** Carries what the confirm sheet showed, which is the owner's edit if they made one. */
  'approvals.approve': {
    access: 'owner',
    plan: 'elite',
    input: inWorkspace({
      replyId: SubmissionIdSchema,
      body,
      audience,
      warning,
      afterReplyId: v.nullable(IdSchema),
    }),
    output: NothingSchema,
  },
  'approvals.reject': {
    access: 'owner',
    input: inWorkspace({
      replyId: SubmissionIdSchema,
      comment: ReviewCommentSchema,
    }),
    output: NothingSchema,
  },
  /** What waits in the workspaces that the user owns, and their own submissions in the others. */
  'approvals.list': {
    access: 'user',
    input: NothingSchema,
    output: v.object({ drafts: v.array(QueuedDraftSchema) }),
  },
} as const satisfies Record<string, Route>;
