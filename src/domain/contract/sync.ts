import * as v from 'valibot';
import { TimeSchema } from '../records/common';
import { inWorkspace, NothingSchema, type Route } from './route';

const WorkspaceSummarySchema = v.object({
  workspaceId: v.string(),
  name: v.string(),
  isOwner: v.boolean(),
  unanswered: v.number(),
  pendingApproval: v.number(),
  pendingApprovalIds: v.array(v.string()),
  deadConnections: v.array(v.object({ id: v.string(), handle: v.string() })),
  failedSends: v.array(v.object({ id: v.string(), failedAt: TimeSchema })),
  /** Unopened, newest first. Private ones have no `preview`. */
  newHighItems: v.array(
    v.object({
      id: v.string(),
      authorName: v.string(),
      preview: v.optional(v.string()),
    }),
  ),
});
export type WorkspaceSummary = v.InferOutput<typeof WorkspaceSummarySchema>;

export const syncRoutes = {
  /** What needs attention in each of the user's workspaces. Items are new if they came after `since`. */
  'sync.summary': {
    access: 'user',
    input: v.object({ since: v.optional(TimeSchema) }),
    output: v.object({
      serverTime: TimeSchema,
      workspaces: v.array(WorkspaceSummarySchema),
    }),
  },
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
