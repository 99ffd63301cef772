import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../context/WorkspaceContext';
import { isSubscribed, type PaywallReason } from '../domain/plans';
import { useNow } from './useNow';

/** What the open workspace's owner is paying for. The server decides; this only spares a refused call. */
export function usePlan() {
  const { plan } = useWorkspace();
  const isActive = isSubscribed(plan, useNow());
  return {
    ...plan,
    isActive,
    isLapsed: !isActive && plan.tier !== 'none',
    isElite: isActive && plan.tier === 'elite',
  };
}

/** Gives a function that runs `proceed` if the plan covers `reason`, and opens the Paywall if not. */
export function usePlanGate(): (
  reason: PaywallReason,
  proceed: () => void,
) => void {
  const navigation = useNavigation();
  const { isActive, isElite } = usePlan();
  return (reason, proceed) =>
    (reason === 'elite' ? isElite : isActive)
      ? proceed()
      : navigation.navigate('Paywall', { reason });
}
