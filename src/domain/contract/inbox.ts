import * as v from 'valibot';
import { MAX_BULK_ITEMS } from '../limits';
import { IdSchema } from '../records/common';
import { MessageSchema, MODERATIONS } from '../records/inboxItem';
import { inWorkspace, NothingSchema, type Route } from './route';

export const inboxRoutes = {
  'inbox.markRead': {
    access: 'member',
    input: inWorkspace({ itemId: IdSchema }),
    output: NothingSchema,
  },
  'inbox.setDone': {
    access: 'member',
    input: inWorkspace({
      itemIds: v.pipe(
        v.array(IdSchema),
        v.maxLength(
          MAX_BULK_ITEMS,
          `The limit is ${MAX_BULK_ITEMS} items a call.`,
        ),
      ),
      done: v.boolean(),
    }),
    output: NothingSchema,
  },
  /** Null leaves it with nobody. */
  'inbox.assign': {
    access: 'member',
    plan: 'elite',
    input: inWorkspace({ itemId: IdSchema, assigneeId: v.nullable(IdSchema) }),
    output: NothingSchema,
  },
  'inbox.moderate': {
    access: 'owner',
    plan: 'paid',
    input: inWorkspace({
      itemId: IdSchema,
      moderation: v.picklist(MODERATIONS),
    }),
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
