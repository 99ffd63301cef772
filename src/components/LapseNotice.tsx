import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../context/WorkspaceContext';
import { isSubscribed } from '../domain/plans';
import type { Entitlement } from '../domain/records/account';
import { useNow } from '../hooks/useNow';
import { usePlan } from '../hooks/usePlan';
import { Banner } from './Banner';

const PAUSED = 'Sync, sending, analytics and AI are paused.';

function causeOf(plan: Entitlement, now: number) {
  if (isSubscribed(plan, now)) {
    return { title: 'This workspace needs Elite', remedy: 'Upgrade' };
  }
  const isHalfBought =
    plan.expiresAt === null ||
    (plan.subscriptionActive && plan.expiresAt > now);
  return isHalfBought
    ? { title: 'Plan not complete', remedy: 'Finish' }
    : { title: 'Subscription ended', remedy: 'Renew' };
}

/** Draws nothing unless the subscription has lapsed. */
export function LapseNotice() {
  const navigation = useNavigation();
  const { isOwner } = useWorkspace();
  const plan = usePlan();
  const { title, remedy } = causeOf(plan, useNow());
  const action = {
    label: remedy,
    onPress: () => navigation.navigate('Paywall', { reason: 'sync' }),
  };
  return (
    plan.isLapsed && (
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title={title}
        message={
          isOwner
            ? PAUSED
            : `${PAUSED} Only the workspace’s owner can turn them back on.`
        }
        action={isOwner ? action : undefined}
      />
    )
  );
}
