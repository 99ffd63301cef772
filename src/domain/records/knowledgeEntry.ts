import * as v from 'valibot';
import { ownedFields, TimeSchema } from './common';

export const KNOWLEDGE_CATEGORIES = [
  'brand_rule',
  'faq',
  'sponsor_note',
  'product_fact',
] as const;
export type KnowledgeCategory = (typeof KNOWLEDGE_CATEGORIES)[number];

export const KnowledgeEntrySchema = v.object({
  ...ownedFields,
  workspaceId: v.string(),
  category: v.picklist(KNOWLEDGE_CATEGORIES),
  title: v.string(),
  body: v.string(),
  /** On a sponsor note, the words that make an item high priority. */
  keywords: v.array(v.string()),
  createdAt: TimeSchema,
});
export type KnowledgeEntry = v.InferOutput<typeof KnowledgeEntrySchema>;
