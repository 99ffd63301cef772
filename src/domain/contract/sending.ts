import * as v from 'valibot';
import { IdSchema } from '../records/common';
import { AUDIENCES } from '../records/inboxItem';
import { inWorkspace, NothingSchema, textUpTo, type Route } from './route';

/** What the confirm sheet showed. Only this frozen copy is ever posted. */
export const confirmedFields = {
  replyId: IdSchema,
  connectionId: IdSchema,
  body: v.pipe(
    textUpTo(100_000),
    v.check(body => body.trim() !== '', 'Write something first.'),
  ),
  audience: v.picklist(AUDIENCES),
  warning: v.optional(textUpTo(10_000)),
};

export const sendingRoutes = {
  'replies.send': {
    access: 'owner',
    plan: 'paid',
    input: inWorkspace({
      ...confirmedFields,
      itemId: IdSchema,
      afterReplyId: v.nullable(IdSchema),
    }),
    output: NothingSchema,
  },
  'replies.retry': {
    access: 'owner',
    plan: 'paid',
    input: inWorkspace({ replyId: IdSchema, actionId: IdSchema }),
    output: NothingSchema,
  },
  /** Makes sure that this id is never posted, or refuses because it may have been. */
  'replies.void': {
    access: 'owner',
    input: inWorkspace({ replyId: IdSchema }),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;
