import * as v from 'valibot';
import { ownedFields, storedFields, TimeSchema } from './common';

const CitationSchema = v.object({ id: v.string(), title: v.string() });
export type Citation = v.InferOutput<typeof CitationSchema>;

/** What a model's output rests on. */
export const groundingFields = {
  citations: v.array(CitationSchema),
  /** The brand rules alone filled the prompt, so no other entry was used. */
  rulesOverflow: v.optional(v.boolean()),
};
export type Grounding = { citations: Citation[]; rulesOverflow?: boolean };

const ClaimSchema = v.object({
  kind: v.picklist(['price', 'code', 'link', 'handle']),
  value: v.string(),
});
export type Claim = v.InferOutput<typeof ClaimSchema>;

export const AiDraftSchema = v.object({
  ...groundingFields,
  unsupported: v.array(ClaimSchema),
});

export const MAX_QUESTION_LENGTH = 8_000;
export const MAX_CHAT_MESSAGES = 40;

const ChatMessageSchema = v.object({
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  ...groundingFields,
  wasStopped: v.optional(v.boolean()),
});
export type ChatMessage = v.InferOutput<typeof ChatMessageSchema>;

export const ChatSchema = v.object({
  ...ownedFields,
  workspaceId: v.string(),
  title: v.string(),
  messages: v.array(ChatMessageSchema),
  createdAt: TimeSchema,
});
export type Chat = v.InferOutput<typeof ChatSchema>;

export const BRIEF_ID = 'brief';
/** Where a recommended action is done. Each is a `Link`. */
export const ACTION_PLACES = [
  'inbox',
  'questions',
  'pipeline',
  'calendar',
  'analytics',
  'connections',
] as const;

const BriefActionSchema = v.object({
  id: v.string(),
  title: v.string(),
  reason: v.string(),
  place: v.picklist(ACTION_PLACES),
});
export type BriefAction = v.InferOutput<typeof BriefActionSchema>;

export const InsightSchema = v.object({
  ...storedFields,
  ...groundingFields,
  workspaceId: v.string(),
  kind: v.picklist(['insight', 'brief']),
  title: v.string(),
  text: v.string(),
  actions: v.array(BriefActionSchema),
  createdAt: TimeSchema,
});
export type Insight = v.InferOutput<typeof InsightSchema>;

/** Each user has at most one AI draft on an item. */
export function draftIdOf(userId: string, itemId: string): string {
  return `draft-${userId}-${itemId}`;
}
