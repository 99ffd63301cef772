import * as v from 'valibot';
import { MAX_VOICE_NOTES_LENGTH } from '../knowledge/entryForm';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '../knowledge/importing';
import { IdSchema } from '../records/common';
import {
  groundingFields,
  MAX_CHAT_MESSAGES,
  MAX_QUESTION_LENGTH,
} from '../records/copilot';
import { inWorkspace, NothingSchema, textUpTo, type Route } from './route';

export const AiStatusSchema = v.object({
  /** Null where the operator has set up no model. */
  provider: v.nullable(v.string()),
  hasConsented: v.boolean(),
});
export type AiStatus = v.InferOutput<typeof AiStatusSchema>;

export const REPORT_REASONS = [
  'Offensive or harmful',
  'Wrong or misleading',
  'Something else',
] as const;

export const aiRoutes = {
  'ai.status': { access: 'user', input: NothingSchema, output: AiStatusSchema },
  /** Consent is to one named provider. Null withdraws it. */
  'ai.consent': {
    access: 'user',
    input: v.object({ provider: v.nullable(textUpTo(200)) }),
    output: AiStatusSchema,
  },
  'ai.report': {
    access: 'user',
    input: v.object({
      reportId: IdSchema,
      reason: v.picklist(REPORT_REASONS),
      text: textUpTo(20_000),
    }),
    output: NothingSchema,
  },
  'ai.discardDraft': {
    access: 'member',
    input: inWorkspace({ itemId: IdSchema, createdAt: v.number() }),
    output: NothingSchema,
  },
  'knowledge.saveVoice': {
    access: 'owner',
    input: inWorkspace({ voiceNotes: textUpTo(MAX_VOICE_NOTES_LENGTH) }),
    output: NothingSchema,
  },
  /** Brings the stored priorities in line with the sponsor keywords. */
  'knowledge.rerank': {
    access: 'member',
    input: inWorkspace({}),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;

const SentencesSchema = v.pipe(v.array(textUpTo(500)), v.maxLength(40));

/** Worked out on the phone from its copy, so the model is told what the screens show. */
const FactsSchema = v.object({
  figures: SentencesSchema,
  pipeline: SentencesSchema,
  audienceQuestions: v.pipe(
    v.array(v.object({ text: textUpTo(500), timesAsked: v.number() })),
    v.maxLength(10),
  ),
});
export type Facts = v.InferOutput<typeof FactsSchema>;

const DRAFT_CHANGES = ['shorter', 'warmer', 'different'] as const;
export type DraftChange = (typeof DRAFT_CHANGES)[number];

const paid = { access: 'member', plan: 'paid' } as const;

/** Slow calls, served by their own function as lines of JSON. */
export const STREAMED_ROUTES = {
  chat: {
    ...paid,
    input: inWorkspace({
      question: v.pipe(
        textUpTo(MAX_QUESTION_LENGTH),
        v.trim(),
        v.nonEmpty('Ask something first.'),
      ),
      history: v.pipe(
        v.array(
          v.object({
            role: v.picklist(['user', 'assistant']),
            text: textUpTo(40_000),
          }),
        ),
        v.maxLength(MAX_CHAT_MESSAGES),
      ),
      facts: FactsSchema,
    }),
    output: v.object({ text: v.string(), ...groundingFields }),
  },
  draft: {
    ...paid,
    input: inWorkspace({
      itemId: IdSchema,
      revise: v.optional(
        v.object({ change: v.picklist(DRAFT_CHANGES), text: textUpTo(20_000) }),
      ),
    }),
    output: NothingSchema,
  },
  ideas: {
    ...paid,
    input: inWorkspace({
      title: textUpTo(500),
      body: textUpTo(4_000),
      facts: FactsSchema,
    }),
    output: v.object({
      ideas: v.array(v.object({ title: v.string(), outline: v.string() })),
      ...groundingFields,
    }),
  },
  brief: {
    ...paid,
    input: inWorkspace({ facts: FactsSchema }),
    output: NothingSchema,
  },
  insights: {
    ...paid,
    input: inWorkspace({ facts: FactsSchema, wasAsked: v.boolean() }),
    output: NothingSchema,
  },
  extractText: {
    access: 'user',
    input: v.object({
      name: textUpTo(500),
      base64: v.pipe(
        v.string(),
        v.maxLength(Math.ceil(MAX_FILE_BYTES / 3) * 4, FILE_TOO_LARGE),
      ),
    }),
    output: v.object({ text: v.string() }),
  },
} as const satisfies Record<string, Route>;

export type StreamedName = keyof typeof STREAMED_ROUTES;
export type StreamedInput<Name extends StreamedName> = v.InferOutput<
  (typeof STREAMED_ROUTES)[Name]['input']
>;
export type StreamedOutput<Name extends StreamedName> = v.InferOutput<
  (typeof STREAMED_ROUTES)[Name]['output']
>;
