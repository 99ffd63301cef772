import type { Entitlement, Tier } from './records/account';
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
