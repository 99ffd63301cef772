import {
  TIERS,
  type Entitlement,
  type Tier,
  type Workspace,
} from './records/account';
import type { Connection } from './records/connection';

/** What the user was trying to do when the Paywall opened. */
export type PaywallReason =
  | 'connect'
  | 'accountLimit'
  | 'sync'
  | 'send'
  | 'ai'
  | 'elite';

export const NO_PLAN: Entitlement = {
  tier: 'none',
  unlockPurchased: false,
  subscriptionActive: false,
  expiresAt: null,
};

export const TIER_NAMES: Record<Tier, string> = {
  none: 'No plan',
  starter: 'Starter',
  pro: 'Pro',
  elite: 'Elite',
};

export const ACCOUNT_LIMITS: Record<Tier, number> = {
  none: 0,
  starter: 3,
  pro: 15,
  elite: Infinity,
};

/** Whether sync, sending, analytics refresh and AI are on. */
export function isSubscribed(plan: Entitlement, now: number): boolean {
  return (
    plan.tier !== 'none' &&
    plan.subscriptionActive &&
    plan.expiresAt !== null &&
    plan.expiresAt > now
  );
}

export function countsTowardLimit({
  status,
}: Pick<Connection, 'status'>): boolean {
  return status !== 'revoked';
}

export function rankOf(tier: Tier): number {
  return TIERS.indexOf(tier);
}

export function isAtLeast(tier: Tier, needed: Tier): boolean {
  return rankOf(tier) >= rankOf(needed);
}

type PlannedWorkspace = Pick<Workspace, 'id' | 'ownerId' | 'plan'>;

/** A personal workspace has its owner's id. */
export function isClientWorkspace({
  id,
  ownerId,
}: Pick<Workspace, 'id' | 'ownerId'>): boolean {
  return id !== ownerId;
}

/** Whether services are on in this workspace. Only Elite pays for client workspaces. */
export function isPaidFor(workspace: PlannedWorkspace, now: number): boolean {
  return (
    isSubscribed(workspace.plan, now) &&
    (workspace.plan.tier === 'elite' || !isClientWorkspace(workspace))
  );
}

export function allows(
  workspace: PlannedWorkspace,
  reason: PaywallReason | undefined,
  now: number,
): boolean {
  return (
    isPaidFor(workspace, now) &&
    (reason !== 'elite' || workspace.plan.tier === 'elite')
  );
}

type Counted = Pick<Connection, 'id' | 'status' | 'createdAt'>;

/** After a downgrade, only the oldest of a workspace's accounts keep syncing. */
export function isWithinLimit(
  tier: Tier,
  { id, createdAt }: Counted,
  all: readonly Counted[],
): boolean {
  const older = all.filter(
    other =>
      countsTowardLimit(other) &&
      (other.createdAt === createdAt
        ? other.id < id
        : other.createdAt < createdAt),
  );
  return older.length < ACCOUNT_LIMITS[tier];
}

/** Resuming an account that is counted already always fits. */
export function hasRoom(
  tier: Tier,
  all: readonly Counted[],
  resumedId?: string,
): boolean {
  const counted = all.filter(countsTowardLimit);
  return (
    counted.length < ACCOUNT_LIMITS[tier] ||
    counted.some(({ id }) => id === resumedId)
  );
}
