import * as v from 'valibot';
import { ProblemSchema } from '../errors';
import { storedFields, TimeSchema } from './common';
import { AiDraftSchema } from './copilot';
import { AUDIENCES } from './inboxItem';

/** Anything said in the creator's name: an answer to an item, or a post from the pipeline. */
export const ReplySchema = v.object({
  ...storedFields,
  connectionId: v.string(),
  inboxItemId: v.nullable(v.string()),
  contentId: v.optional(v.string()),
  /** The exact text, mentions included. */
  body: v.string(),
  audience: v.picklist(AUDIENCES),
  warning: v.optional(v.string()),
  /** Null when it was written in the platform's own app. */
  authorUserId: v.nullable(v.string()),
  state: v.picklist([
    'draft',
    'pending_approval',
    'approved',
    'sending',
    'sent',
    'rejected',
    'failed',
  ]),
  /** The item's latest reply when this one was confirmed. */
  afterReplyId: v.nullish(v.string()),
  externalId: v.optional(v.string()),
  url: v.optional(v.string()),
  /** Set on a draft that a model wrote. */
  ai: v.optional(AiDraftSchema),
  /** Claims in a submitted reply that neither the knowledge base nor its message holds. */
  unsupported: v.optional(AiDraftSchema.entries.unsupported),
  /** The Markdown that a submitted post was made from. */
  sourceBody: v.optional(v.string()),
  /** Who approved or rejected it. */
  reviewerId: v.optional(v.string()),
  /** Who changed it before approval, and what its writer had submitted. */
  editorId: v.optional(v.string()),
  submittedBody: v.optional(v.string()),
  reviewerComment: v.optional(v.string()),
  problem: v.nullish(ProblemSchema),
  /** When a rate limit lets it go. */
  resumesAt: v.nullish(TimeSchema),
  createdAt: TimeSchema,
});
export type Reply = v.InferOutput<typeof ReplySchema>;
