import { isAtLeast, TIER_NAMES } from '../../domain/plans';
import { chargesDue, type PaidTier } from '../../domain/products';
import type { Entitlement } from '../../domain/records/account';
import { describePlan } from '../../utils/describePlan';
import type { Prices } from './useShop';

function totalOf({ unlock, monthly }: Prices): string {
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: unlock.currency,
  }).format(unlock.price + monthly.price);
}

/** What choosing `tier` would buy, and the words for the button and beneath it. */
export function termsOf(
  plan: Entitlement,
  tier: PaidTier,
  prices: Prices,
  now: number,
) {
  const charges = chargesDue(plan, tier, now);
  const name = TIER_NAMES[tier];
  const [unlock, monthly] = [
    prices.unlock.displayPrice,
    prices.monthly.displayPrice,
  ];
  const needsUnlock = charges.includes('unlock');
  const { subscription, expiresAt } = plan;
  const running =
    subscription?.source !== 'operator' && (expiresAt ?? 0) > now
      ? subscription
      : undefined;
  const offer = (action: string, today: string) => ({
    due: charges.map(charge => prices[charge]),
    action: needsUnlock ? `Unlock ${name}` : action,
    finePrint: `${today} Renews at ${monthly} a month until you cancel in the store.`,
  });

  if (charges.length === 0 || (!needsUnlock && running?.renewsAs === tier)) {
    return {
      due: [],
      action: charges.length === 0 ? 'Your current plan' : 'Your next plan',
      finePrint: describePlan(plan, now),
    };
  }
  if (!running) {
    return offer(
      `Subscribe to ${name}`,
      needsUnlock
        ? `${totalOf(prices)} today: a ${unlock} unlock plus your first month.`
        : `${monthly} today. You already own the unlock.`,
    );
  }
  const forUnlock = needsUnlock
    ? `${unlock} today for the unlock.`
    : 'You already own the unlock.';
  if (running.tier === tier) {
    return offer(`Unlock ${name}`, forUnlock);
  }
  return isAtLeast(tier, running.tier)
    ? offer(
        `Upgrade to ${name}`,
        needsUnlock
          ? `Up to ${totalOf(
              prices,
            )} today: a ${unlock} unlock plus a month, less what is left of your current one.`
          : `Up to ${monthly} today, less what is left of your current month.`,
      )
    : offer(
        `Switch to ${name}`,
        `${forUnlock} ${name} starts when your current month ends, and nothing is deleted.`,
      );
}
