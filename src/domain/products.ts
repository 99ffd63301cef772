import * as v from 'valibot';
import { isAtLeast, isSubscribed } from './plans';
import {
  STORES,
  type Entitlement,
  type Store,
  type Tier,
} from './records/account';

export const PAID_TIERS = ['starter', 'pro', 'elite'] as const satisfies Tier[];
export type PaidTier = (typeof PAID_TIERS)[number];

const CHARGES = ['unlock', 'monthly'] as const;
export type Charge = (typeof CHARGES)[number];

export const STORE_NAMES: Record<Store, string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

const MANAGE_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** A product has the same id in both stores. */
export function productIdOf(tier: PaidTier, charge: Charge): string {
  return `${tier}_${charge}`;
}

export const PRODUCTS = new Map(
  PAID_TIERS.flatMap(tier =>
    CHARGES.map(
      charge => [productIdOf(tier, charge), { tier, charge }] as const,
    ),
  ),
);

export const ReceiptSchema = v.object({
  store: v.picklist(STORES),
  productId: v.picklist([...PRODUCTS.keys()]),
  /** Apple's signed transaction, or Google's purchase token. */
  token: v.pipe(
    v.string(),
    v.maxLength(20_000),
    v.regex(/^[\w-][\w.=-]*$/, 'Not a store receipt.'),
  ),
});
export type Receipt = v.InferOutput<typeof ReceiptSchema>;

/** Where the running subscription is changed or cancelled. */
export function manageUrlOf({ subscription }: Entitlement): string | undefined {
  return subscription && subscription.source !== 'operator'
    ? MANAGE_URLS[subscription.source]
    : undefined;
}

/** An unlock also covers the tiers below it. */
export function ownsUnlock(plan: Entitlement, tier: PaidTier): boolean {
  return isAtLeast(plan.unlockedTier ?? plan.tier, tier);
}

/** What is still to be bought for `tier`, in order. */
export function chargesDue(
  plan: Entitlement,
  tier: PaidTier,
  now: number,
): Charge[] {
  const subscribedTier = plan.subscription?.tier ?? plan.tier;
  const isPaid = {
    unlock: ownsUnlock(plan, tier),
    monthly: subscribedTier === tier && isSubscribed({ ...plan, tier }, now),
  };
  return isPaid.monthly && plan.tier === tier
    ? []
    : CHARGES.filter(charge => !isPaid[charge]);
}
