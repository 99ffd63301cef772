import { IdSchema } from '../records/common';
import { inWorkspace, NothingSchema, type Route } from './route';
import { confirmedFields } from './sending';

export const postRoutes = {
  'posts.send': {
    access: 'owner',
    plan: 'paid',
    input: inWorkspace({ ...confirmedFields, contentId: IdSchema }),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;
