import * as v from 'valibot';
import { TimeSchema } from '../records/common';
import { inWorkspace, NothingSchema, type Route } from './route';

export const syncRoutes = {
  /** Queues a sync and tells the server's time, which the phone's watermark needs. */
  'sync.open': {
    access: 'member',
    input: inWorkspace({}),
    output: v.object({ serverTime: TimeSchema }),
  },
  /** Pull to refresh: answers once the accounts have been read. */
  'sync.refresh': {
    access: 'member',
    plan: 'paid',
    input: inWorkspace({}),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;
