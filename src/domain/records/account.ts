import * as v from 'valibot';
import { storedFields, TimeSchema } from './common';

export const TIERS = ['none', 'starter', 'pro', 'elite'] as const;
export type Tier = (typeof TIERS)[number];

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

const SubscriptionSchema = v.object({
  tier: v.picklist(TIERS),
  source: v.picklist([...STORES, 'operator']),
  /** The tier of the next period, or `none` if there will be none. */
  renewsAs: v.picklist(TIERS),
  /** A payment failed, and the store is still trying. */
  isInGrace: v.boolean(),
});
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;

export const EntitlementSchema = v.object({
  tier: v.picklist(TIERS),
  unlockPurchased: v.boolean(),
  subscriptionActive: v.boolean(),
  expiresAt: v.nullable(TimeSchema),
  /** The highest unlock bought, which may be above `tier`. */
  unlockedTier: v.optional(v.picklist(TIERS)),
  subscription: v.nullish(SubscriptionSchema),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const UserSchema = v.object({
  id: v.string(),
  email: v.string(),
  name: v.string(),
  createdAt: TimeSchema,
  tier: v.picklist(TIERS),
  activeWorkspaceId: v.string(),
});
export type User = v.InferOutput<typeof UserSchema>;

export const WorkspaceSchema = v.object({
  id: v.string(),
  ownerId: v.string(),
  name: v.string(),
  timeZone: v.string(),
  createdAt: TimeSchema,
  brandKit: v.object({
    colors: v.array(v.string()),
    voiceNotes: v.string(),
    logoUri: v.nullish(v.string()),
  }),
  memberIds: v.array(v.string()),
  /** The owner's entitlement, which covers every member. */
  plan: EntitlementSchema,
});
export type Workspace = v.InferOutput<typeof WorkspaceSchema>;

export const MemberSchema = v.object({
  ...storedFields,
  workspaceId: v.string(),
  userId: v.string(),
  role: v.picklist(['owner', 'member']),
  name: v.string(),
  email: v.string(),
  createdAt: TimeSchema,
});
export type Member = v.InferOutput<typeof MemberSchema>;
