import { useNavigation } from '@react-navigation/native';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { workspaceOnce, WORKSPACES } from '../data/account';
import {
  allows,
  isPaidFor,
  NO_PLAN,
  type PaywallReason,
} from '../domain/plans';
import type { Workspace } from '../domain/records/account';
import { Store } from '../utils/store';
import { useLocalValue } from './useLocalValue';
import { useNow } from './useNow';

export type PlanGate = (reason: PaywallReason, proceed: () => void) => void;

/** What the Paywall interrupted. Navigation parameters cannot hold a function. */
export const interrupted = new Store<(() => void) | null>(null);

function useStanding(workspace: Pick<Workspace, 'id' | 'ownerId' | 'plan'>) {
  const { plan } = workspace;
  const isActive = isPaidFor(workspace, useNow());
  return {
    ...plan,
    isActive,
    isLapsed: !isActive && (plan.tier !== 'none' || plan.expiresAt !== null),
    isElite: isActive && plan.tier === 'elite',
  };
}

export type PlanStanding = ReturnType<typeof useStanding>;

/** What the open workspace's owner is paying for. The server decides; this only spares a refused call. */
export function usePlan(): PlanStanding {
  return useStanding(useWorkspace());
}

/** What the user is paying for, whichever workspace is open. */
export function useOwnPlan(): PlanStanding {
  const { userId } = useUserData();
  const [workspaces] = useLocalValue(WORKSPACES);
  return useStanding(
    workspaces?.find(({ id }) => id === userId) ?? {
      id: userId,
      ownerId: userId,
      plan: NO_PLAN,
    },
  );
}

/** Gives a function that opens the Paywall, and runs `proceed` once the user has bought what was missing. */
export function usePaywall(workspaceId: string): PlanGate {
  const navigation = useNavigation();
  return (reason, proceed) => {
    interrupted.set(proceed);
    navigation.navigate('Paywall', { reason, workspaceId });
  };
}

function useGateOf(workspaceId: string): PlanGate {
  const { local } = useUserData();
  const openPaywall = usePaywall(workspaceId);
  return (reason, proceed) => {
    // Read when called: `proceed` may pass through here again after a purchase.
    void workspaceOnce(local, workspaceId).then(workspace =>
      workspace && allows(workspace, reason, Date.now())
        ? proceed()
        : openPaywall(reason, proceed),
    );
  };
}

/** Gives a function that runs `proceed` if the plan covers `reason`, and opens the Paywall if not. */
export function usePlanGate(): PlanGate {
  return useGateOf(useWorkspace().id);
}

/** The same for what needs the user's own plan, such as creating a workspace. */
export function useOwnPlanGate(): PlanGate {
  return useGateOf(useUserData().userId);
}
