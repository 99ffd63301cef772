import * as v from 'valibot';
import { IdSchema } from '../records/common';
import { inWorkspace, NothingSchema, textUpTo, type Route } from './route';

export const connectionRoutes = {
  'connections.begin': {
    access: 'owner',
    plan: 'paid',
    input: inWorkspace({
      platformKey: IdSchema,
      handle: v.optional(textUpTo(320)),
      reconnectId: v.optional(IdSchema),
      returnUrl: textUpTo(200),
    }),
    output: v.object({ url: v.string() }),
  },
  'connections.finish': {
    access: 'owner',
    plan: 'paid',
    /** `query` is what the platform appended to the return address. */
    input: inWorkspace({ query: textUpTo(8000) }),
    output: v.object({ connectionId: v.string(), handle: v.string() }),
  },
  'connections.disconnect': {
    access: 'owner',
    input: inWorkspace({ connectionId: IdSchema }),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;
