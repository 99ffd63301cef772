import * as v from 'valibot';
import { MAX_TITLE_LENGTH } from './limits';
import { ContentItemSchema, type ContentItem } from './records/contentItem';
import { formatCount } from './text';

export const MAX_BODY_LENGTH = 50_000;
export const MAX_NOTES_LENGTH = 5_000;
const MAX_ADDRESS_LENGTH = 2_000;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;
const WEB_ADDRESS =
  /^https?:\/\/[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?$/iu;

export const PAST_TIME = 'That time has passed. Pick a later one.';

function upTo(max: number) {
  return v.maxLength<string, number, string>(
    max,
    `Use at most ${formatCount(max)} characters.`,
  );
}

/** A link as people type or paste it, or nothing. */
export const AddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform(typed =>
    !typed || HAS_SCHEME.test(typed) ? typed : `https://${typed}`,
  ),
  upTo(MAX_ADDRESS_LENGTH),
  v.check(
    address => !address || WEB_ADDRESS.test(address),
    'Enter a web address, like https://example.com/post.',
  ),
);

/** What the editor holds, whether or not it could be saved. */
export const TypedContentSchema = v.object({
  ...v.pick(ContentItemSchema, [
    'title',
    'body',
    'notes',
    'platforms',
    'stage',
    'scheduledAt',
  ]).entries,
  publishedUrl: v.string(),
});
export type ContentForm = v.InferOutput<typeof TypedContentSchema>;

export const BLANK_CONTENT: ContentForm = {
  title: '',
  body: '',
  notes: '',
  platforms: [],
  stage: 'idea',
  scheduledAt: null,
  publishedUrl: '',
};

export function formOf(item: ContentItem): ContentForm {
  return v.parse(TypedContentSchema, {
    ...item,
    publishedUrl: item.publishedUrl ?? '',
  });
}

/** A missed post can be edited without moving it. Only a newly made plan must lie ahead. */
function plansAnew({ stage, scheduledAt }: ContentForm, saved: ContentForm) {
  return (
    stage !== 'published' &&
    (scheduledAt !== saved.scheduledAt ||
      (stage === 'scheduled' && saved.stage !== 'scheduled'))
  );
}

export function contentFormSchema(saved: ContentForm, now: () => number) {
  return v.pipe(
    v.object({
      ...TypedContentSchema.entries,
      title: v.pipe(
        v.string(),
        v.transform(title => title.replace(/\s+/g, ' ').trim()),
        v.nonEmpty('Give it a title.'),
        upTo(MAX_TITLE_LENGTH),
      ),
      body: v.pipe(v.string(), upTo(MAX_BODY_LENGTH)),
      notes: v.pipe(v.string(), upTo(MAX_NOTES_LENGTH)),
      publishedUrl: AddressSchema,
    }),
    v.forward(
      v.check(
        form => form.stage !== 'scheduled' || form.scheduledAt !== null,
        'Pick a date and time.',
      ),
      ['scheduledAt'],
    ),
    v.forward(
      v.check(
        form =>
          !plansAnew(form, saved) || (form.scheduledAt ?? Infinity) > now(),
        PAST_TIME,
      ),
      ['scheduledAt'],
    ),
  );
}
