import * as v from 'valibot';
import { ownedFields, TimeSchema } from './common';

export const STAGES = ['idea', 'draft', 'scheduled', 'published'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_LABELS: Record<Stage, string> = {
  idea: 'Idea',
  draft: 'Draft',
  scheduled: 'Scheduled',
  published: 'Published',
};

export const ContentItemSchema = v.object({
  ...ownedFields,
  workspaceId: v.string(),
  title: v.string(),
  /** Markdown. */
  body: v.string(),
  notes: v.string(),
  platforms: v.array(v.string()),
  stage: v.picklist(STAGES),
  scheduledAt: v.nullable(TimeSchema),
  publishedAt: v.nullable(TimeSchema),
  publishedUrl: v.nullable(v.string()),
  createdAt: TimeSchema,
});
export type ContentItem = v.InferOutput<typeof ContentItemSchema>;
