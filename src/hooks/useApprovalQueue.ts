import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from '../context/RuntimeContext';
import { useUserData } from '../context/UserContext';
import { decisionIdOf, isDecision } from '../data/actions/approvals';
import { FULL_QUEUES, queueOf } from '../data/approvalQueue';
import { useLocalValue } from './useLocalValue';
import { useWorkspaces } from './useWorkspaces';

function useStoredQueues() {
  const { local } = useUserData();
  const workspaces = useWorkspaces();
  const { subscribe, get } = useMemo(() => {
    const stores = workspaces.map(({ id }) => local.watch(queueOf(id)));
    let queues = stores.map(store => store.get());
    return {
      subscribe(listener: () => void) {
        const ends = stores.map(store => store.subscribe(listener));
        return () => ends.forEach(end => end());
      },
      get() {
        if (stores.some((store, place) => store.get() !== queues[place])) {
          queues = stores.map(store => store.get());
        }
        return queues;
      },
    };
  }, [local, workspaces]);
  return useSyncExternalStore(subscribe, get);
}

/** The drafts of every workspace, oldest first, without those decided on this phone. */
export function useApprovalQueue() {
  const queues = useStoredQueues();
  const [fullIds] = useLocalValue(FULL_QUEUES);
  const actions = useStore(useUserData().outbox.actions);
  return useMemo(() => {
    const decisions = actions.filter(isDecision);
    const decidedIds = new Set(
      decisions.filter(({ problem }) => !problem).map(({ id }) => id),
    );
    return {
      isKnown: queues.some(queue => queue !== null),
      /** Whether drafts may wait behind those listed, in that workspace or in any. */
      hasMore: (workspaceId?: string) =>
        fullIds.some(id => !workspaceId || id === workspaceId),
      failedDecisions: decisions.filter(({ problem }) => problem),
      drafts: queues
        .flatMap(queue => queue ?? [])
        .filter(({ reply }) => !decidedIds.has(decisionIdOf(reply)))
        .sort((a, b) => a.reply.createdAt - b.reply.createdAt),
    };
  }, [queues, fullIds, actions]);
}
