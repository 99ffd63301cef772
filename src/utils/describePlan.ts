import { isSubscribed, TIER_NAMES } from '../domain/plans';
import type { Entitlement } from '../domain/records/account';
import { phoneTimeZone } from './formatTime';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

function outlookOf(plan: Entitlement, now: number): string | undefined {
  const { tier, expiresAt, subscription } = plan;
  if (expiresAt === null) {
    return tier === 'none' ? undefined : 'monthly plan not started';
  }
  if (!isSubscribed(plan, now)) {
    return subscription && expiresAt > now
      ? 'the unlock is missing'
      : 'subscription ended';
  }
  const date = formatInTimeZone(expiresAt, phoneTimeZone(), 'MMM d, yyyy');
  if (subscription?.isInGrace) {
    return `payment failed, fix it in the store by ${date}`;
  }
  if (!subscription || subscription.renewsAs === 'none') {
    return `until ${date}`;
  }
  return subscription.renewsAs === subscription.tier
    ? `renews ${date}`
    : `changes to ${TIER_NAMES[subscription.renewsAs]} on ${date}`;
}

/** `Pro · renews Feb 6, 2027` */
export function describePlan(plan: Entitlement, now: number): string {
  return [TIER_NAMES[plan.tier], outlookOf(plan, now)]
    .filter(Boolean)
    .join(' · ');
}
