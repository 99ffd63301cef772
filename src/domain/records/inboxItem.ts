import * as v from 'valibot';
import { storedFields, TimeSchema } from './common';

const ITEM_TYPES = ['comment', 'mention', 'reply', 'quote', 'dm'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** From most to least public. */
export const AUDIENCES = [
  'public',
  'unlisted',
  'followers',
  'private',
] as const;
export type Audience = (typeof AUDIENCES)[number];

/** The creator's video or post that an item belongs to. */
const SubjectSchema = v.object({
  id: v.string(),
  kind: v.picklist(['video', 'post']),
  title: v.string(),
  url: v.optional(v.string()),
  image: v.optional(v.string()),
});
export type Subject = v.InferOutput<typeof SubjectSchema>;

const messageFields = {
  externalId: v.string(),
  authorId: v.string(),
  authorHandle: v.string(),
  authorName: v.string(),
  authorAvatar: v.optional(v.string()),
  text: v.string(),
  warning: v.optional(v.string()),
  media: v.optional(v.array(v.object({ url: v.string(), alt: v.string() }))),
  createdAt: TimeSchema,
};

/** One post of a conversation, by anyone. */
export const MessageSchema = v.object(messageFields);
export type Message = v.InferOutput<typeof MessageSchema>;

/** The part of an item that its platform decides. */
export const IncomingItemSchema = v.object({
  ...messageFields,
  type: v.picklist(ITEM_TYPES),
  url: v.optional(v.string()),
  parentUri: v.optional(v.string()),
  subject: v.optional(SubjectSchema),
  audience: v.picklist(AUDIENCES),
  /** Handles that a reply must carry for its readers to be told of it. */
  replyMentions: v.optional(v.array(v.string())),
  repliesClosed: v.optional(v.boolean()),
});
export type IncomingItem = v.InferOutput<typeof IncomingItemSchema>;

export const MODERATIONS = ['hidden', 'banned'] as const;
export type Moderation = (typeof MODERATIONS)[number];

export const InboxItemSchema = v.object({
  ...storedFields,
  ...IncomingItemSchema.entries,
  connectionId: v.string(),
  platformKey: v.string(),
  priority: v.picklist(['high', 'normal', 'low']),
  state: v.picklist([
    'new',
    'read',
    'drafted',
    'pending_approval',
    'answered',
    'failed',
  ]),
  /** No reply needed. It never counts as answered. */
  done: v.boolean(),
  moderated: v.optional(v.picklist(MODERATIONS)),
  assigneeId: v.nullish(v.string()),
  sending: v.optional(v.boolean()),
  lastReplyId: v.nullish(v.string()),
  answeredAt: v.optional(TimeSchema),
  deletedAtSource: v.optional(v.boolean()),
});
export type InboxItem = v.InferOutput<typeof InboxItemSchema>;
export type Priority = InboxItem['priority'];

export function isUnanswered(item: Pick<InboxItem, 'state' | 'done'>): boolean {
  return item.state !== 'answered' && !item.done;
}
