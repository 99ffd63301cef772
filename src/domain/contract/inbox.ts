import * as v from 'valibot';
import { IdSchema } from '../records/common';
import { MessageSchema } from '../records/inboxItem';
import { inWorkspace, NothingSchema, type Route } from './route';

export const inboxRoutes = {
  'inbox.markRead': {
    access: 'member',
    input: inWorkspace({ itemId: IdSchema }),
    output: NothingSchema,
  },
  /** The conversation around an item, oldest first. */
  'inbox.context': {
    access: 'member',
    plan: 'paid',
    input: inWorkspace({ itemId: IdSchema }),
    output: v.object({ messages: v.array(MessageSchema) }),
  },
} as const satisfies Record<string, Route>;
