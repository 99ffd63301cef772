import { useMemo } from 'react';
import { useStore } from '../context/RuntimeContext';
import { useCopy } from '../context/WorkspaceContext';
import { retryIdOf } from '../data/actions/replies';
import { useRecords } from './useRecords';

/** Everything that has not gone through: this workspace's sends, and the phone's other actions. */
export function useOutbox() {
  const { user } = useCopy();
  const actions = useStore(user.outbox.actions);
  const replies = useRecords('replies');
  return useMemo(() => {
    const sends = replies.filter(
      ({ state }) => state === 'sending' || state === 'failed',
    );
    // A send in this workspace is listed as its reply.
    const listedIds = new Set(
      sends.flatMap(reply => [reply.id, retryIdOf(reply)]),
    );
    const changes = actions.filter(
      ({ id, label }) => label && !listedIds.has(id),
    );
    const failed =
      sends.filter(({ state }) => state === 'failed').length +
      changes.filter(({ problem }) => problem).length;
    return {
      sends,
      changes,
      failed,
      waiting: sends.length + changes.length - failed,
    };
  }, [actions, replies]);
}
