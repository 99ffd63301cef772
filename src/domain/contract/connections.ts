import * as v from 'valibot';
import { IdSchema } from '../records/common';
import { PlatformDefSchema } from '../records/platform';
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
  /** How many accounts in the owner's other workspaces count toward the limit. */
  'connections.countElsewhere': {
    access: 'owner',
    input: inWorkspace({}),
    output: v.object({ count: v.number() }),
  },
  'platforms.list': {
    access: 'user',
    input: NothingSchema,
    output: v.object({
      // A definition that only a newer build understands must not hide the rest.
      platforms: v.pipe(
        v.array(v.unknown()),
        v.transform(listed =>
          listed.filter(platform => v.is(PlatformDefSchema, platform)),
        ),
      ),
    }),
  },
} as const satisfies Record<string, Route>;
