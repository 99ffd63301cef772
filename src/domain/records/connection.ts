import * as v from 'valibot';
import { storedFields, TimeSchema } from './common';
import { LengthRuleSchema } from './platform';

export const ConnectionSchema = v.object({
  ...storedFields,
  workspaceId: v.string(),
  platformKey: v.string(),
  /** The platform's lasting id for the account; handles change. */
  accountId: v.string(),
  handle: v.string(),
  name: v.string(),
  avatar: v.nullish(v.string()),
  tokenRef: v.string(),
  scopes: v.array(v.string()),
  status: v.picklist(['active', 'expired', 'revoked', 'error']),
  /** Why the last sync did not finish. */
  problem: v.nullish(v.string()),
  /** When a rate limit or spent quota ends. */
  resumesAt: v.nullish(TimeSchema),
  /** The account's own server may differ from the platform's usual rule. */
  lengthRule: v.nullish(LengthRuleSchema),
  createdAt: TimeSchema,
  lastSyncAt: v.nullable(TimeSchema),
  cursor: v.nullable(v.string()),
});
export type Connection = v.InferOutput<typeof ConnectionSchema>;

export function needsReconnect({
  status,
}: Pick<Connection, 'status'>): boolean {
  return status === 'expired' || status === 'revoked';
}

export const MetricSnapshotSchema = v.object({
  ...storedFields,
  connectionId: v.string(),
  /** The day in the workspace's time zone. */
  date: v.string(),
  /** Null where the platform hides or lacks the count. */
  followers: v.nullable(v.number()),
  posts: v.nullable(v.number()),
  createdAt: TimeSchema,
});
export type MetricSnapshot = v.InferOutput<typeof MetricSnapshotSchema>;
