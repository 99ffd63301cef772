import * as v from 'valibot';
import { TimeZoneSchema } from '../records/common';
import { NameSchema } from '../signInForms';
import { inWorkspace, NothingSchema, type Route } from './route';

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
} as const satisfies Record<string, Route>;
