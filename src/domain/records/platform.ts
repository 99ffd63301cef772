import * as v from 'valibot';

export const LengthRuleSchema = v.object({
  unit: v.picklist(['grapheme', 'codePoint', 'utf16']),
  max: v.number(),
  maxBytes: v.optional(v.number()),
  /** Every link counts this much, whatever its real length. */
  linkLength: v.optional(v.number()),
  /** `@ann@far.example` counts as `@ann`. */
  freeMentionDomains: v.optional(v.boolean()),
});
export type LengthRule = v.InferOutput<typeof LengthRuleSchema>;

export const PlatformDefSchema = v.object({
  key: v.string(),
  name: v.string(),
  status: v.picklist(['live', 'connect_only', 'coming_soon']),
  supportsReply: v.boolean(),
  supportsDM: v.boolean(),
  supportsPosting: v.boolean(),
  supportsModeration: v.boolean(),
  /** A glyph of the Font Awesome brands font. With no colour it takes the text's. */
  mark: v.object({ glyph: v.string(), color: v.optional(v.string()) }),
  signIn: v.object({
    browser: v.picklist(['sheet', 'system']),
    /** Set where the account's server must be found before sign-in can start. */
    handlePrompt: v.optional(
      v.object({ label: v.string(), example: v.string() }),
    ),
  }),
  lengthRule: LengthRuleSchema,
  /** Set where a post may be longer or shorter than a reply. */
  maxPostLength: v.optional(v.number()),
});
export type PlatformDef = v.InferOutput<typeof PlatformDefSchema>;
