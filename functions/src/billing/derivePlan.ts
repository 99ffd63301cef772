import { isAtLeast, rankOf } from '../../../src/domain/plans';
import { PRODUCTS, type PaidTier } from '../../../src/domain/products';
import type {
  Entitlement,
  Subscription,
  Tier,
} from '../../../src/domain/records/account';
import type { Purchase } from './purchase';

/** An operator's gift. It stands for both charges until it ends. */
export type GrantedPlan = { tier: PaidTier; expiresAt: number };

type Term = { subscription: Subscription; expiresAt: number };

function highest(tiers: Tier[]): Tier {
  return tiers.reduce(
    (best, tier) => (isAtLeast(best, tier) ? best : tier),
    'none',
  );
}

function standingOf({ payments, refundedIds, isReplaced }: Purchase) {
  const payment = payments.at(-1);
  const product = payment && PRODUCTS.get(payment.productId);
  return (
    product && {
      ...product,
      paidUntil: payment.expiresAt ?? 0,
      isGood:
        !payment.isVoid && !isReplaced && !refundedIds?.includes(payment.id),
    }
  );
}

function unlockOf(purchase: Purchase): Tier {
  const standing = standingOf(purchase);
  return standing?.charge === 'unlock' && standing.isGood
    ? standing.tier
    : 'none';
}

function termOf(purchase: Purchase, now: number): Term | undefined {
  const standing = standingOf(purchase);
  if (standing?.charge !== 'monthly') {
    return undefined;
  }
  const { tier, paidUntil, isGood } = standing;
  const {
    willRenew = true,
    graceUntil = 0,
    nextProductId = '',
  } = purchase.renewal ?? {};
  return {
    expiresAt: isGood
      ? Math.max(paidUntil, graceUntil)
      : Math.min(paidUntil, now),
    subscription: {
      tier,
      source: purchase.store,
      renewsAs: willRenew ? PRODUCTS.get(nextProductId)?.tier ?? tier : 'none',
      isInGrace: graceUntil > now && graceUntil >= paidUntil,
    },
  };
}

function grantedTerm({ tier, expiresAt }: GrantedPlan): Term {
  return {
    expiresAt,
    subscription: {
      tier,
      source: 'operator',
      renewsAs: 'none',
      isInGrace: false,
    },
  };
}

/** The unlock sets the tier and a subscription turns services on. Where they differ, the lower applies. */
export function derivePlan(
  purchases: Purchase[],
  granted: GrantedPlan | null,
  now: number,
): Entitlement {
  const unlockedTier = highest(purchases.map(unlockOf));
  const ceiling = highest([
    unlockedTier,
    granted && granted.expiresAt > now ? granted.tier : 'none',
  ]);
  const terms = purchases
    .flatMap(purchase => termOf(purchase, now) ?? [])
    .concat(granted ? grantedTerm(granted) : [])
    .sort((a, b) => b.expiresAt - a.expiresAt);
  const [running] = terms
    .filter(term => term.expiresAt > now)
    .sort((a, b) => rankOf(b.subscription.tier) - rankOf(a.subscription.tier));

  return {
    tier:
      running && isAtLeast(ceiling, running.subscription.tier)
        ? running.subscription.tier
        : ceiling,
    unlockPurchased: ceiling !== 'none',
    subscriptionActive: !!running,
    expiresAt: (running ?? terms[0])?.expiresAt ?? null,
    unlockedTier,
    subscription: running?.subscription ?? null,
  };
}
