import * as v from 'valibot';
import { MAX_TITLE_LENGTH } from '../limits';
import {
  KNOWLEDGE_CATEGORIES,
  type KnowledgeCategory,
} from '../records/knowledgeEntry';

export const MAX_ENTRIES = 2_000;
export const MAX_ENTRY_LENGTH = 5_000;
export const MAX_VOICE_NOTES_LENGTH = 2_000;
const MAX_KEYWORDS = 50;

export const CATEGORY_NAMES: Record<KnowledgeCategory, string> = {
  brand_rule: 'Brand rule',
  faq: 'FAQ',
  sponsor_note: 'Sponsor note',
  product_fact: 'Product fact',
};

export function parseKeywords(typed: string): string[] {
  return [
    ...new Set(
      typed
        .split(/[,;\n，、،]/)
        .map(keyword => keyword.trim())
        .filter(Boolean),
    ),
  ];
}

export const EntryFormSchema = v.object({
  category: v.picklist(KNOWLEDGE_CATEGORIES),
  title: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Give it a title.'),
    v.maxLength(
      MAX_TITLE_LENGTH,
      `Use at most ${MAX_TITLE_LENGTH} characters.`,
    ),
  ),
  body: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(
      MAX_ENTRY_LENGTH,
      'The limit is 5,000 characters. Split it into two entries.',
    ),
  ),
  keywords: v.pipe(
    v.string(),
    v.maxLength(2_000, 'Use shorter keywords.'),
    v.check(
      typed => parseKeywords(typed).length <= MAX_KEYWORDS,
      `Use at most ${MAX_KEYWORDS} keywords.`,
    ),
  ),
});
export type EntryForm = v.InferOutput<typeof EntryFormSchema>;

const NAME_RUN = /\p{Lu}[\p{L}\p{N}&-]+(?: [\p{Lu}\p{N}][\p{L}\p{N}&-]*)*/gu;
const EVERYDAY_WORDS =
  /\b(?:sponsor(?:s|ship)?|partner(?:s|ship)?|(?:deal|note|slot|rate|term|brief|code|contract|campaign|offer|ad)s?|the|our|my|new|no|for|with|and|about|january|february|march|april|may|june|july|august|september|october|november|december|q[1-4]|20\d\d)\b/gi;

/** The names in a sponsor note's title. */
export function suggestKeywords(title: string): string[] {
  const rest = title.replace(EVERYDAY_WORDS, ',');
  return parseKeywords((rest.match(NAME_RUN) ?? [rest]).join(',')).filter(
    keyword => keyword.length > 1,
  );
}
