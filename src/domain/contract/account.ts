import * as v from 'valibot';
import { COLLECTION_NAMES } from '../records/collections';
import { TimeZoneSchema } from '../records/common';
import { NameSchema } from '../signInForms';
import { inWorkspace, NothingSchema, textUpTo, type Route } from './route';

const ExportPlaceSchema = v.object({
  collection: v.picklist(COLLECTION_NAMES),
  after: v.optional(v.pipe(textUpTo(1500), v.excludes('/'))),
});
export type ExportPlace = v.InferOutput<typeof ExportPlaceSchema>;

export const accountRoutes = {
  /** Creates the profile and personal workspace, unless they exist. */
  'account.setUp': {
    access: 'user',
    input: v.object({ timeZone: TimeZoneSchema, name: v.optional(NameSchema) }),
    output: NothingSchema,
  },
  'account.rename': {
    access: 'user',
    input: v.object({ name: NameSchema }),
    output: NothingSchema,
  },
  'account.setTimeZone': {
    access: 'owner',
    input: inWorkspace({ timeZone: TimeZoneSchema }),
    output: NothingSchema,
  },
  /** What an export holds outside its workspaces' collections. */
  'account.export': {
    access: 'user',
    input: NothingSchema,
    output: v.object({
      account: v.looseObject({}),
      workspaces: v.array(v.looseObject({ id: v.string() })),
    }),
  },
  /** Goes through every collection in turn. Pass `next` as `from` until none comes. */
  'account.exportPage': {
    access: 'member',
    input: inWorkspace({ from: v.optional(ExportPlaceSchema) }),
    output: v.object({
      parts: v.array(
        v.object({
          collection: v.picklist(COLLECTION_NAMES),
          records: v.array(v.unknown()),
        }),
      ),
      next: v.optional(ExportPlaceSchema),
    }),
  },
  /** Needs a sign-in from the last five minutes. `appleCode` is that sign-in's authorization code. */
  'account.delete': {
    access: 'user',
    input: v.object({ appleCode: v.optional(textUpTo(2000)) }),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;
