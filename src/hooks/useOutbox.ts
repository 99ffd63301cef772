import { useMemo } from 'react';
import { useStore } from '../context/RuntimeContext';
import { useCopy } from '../context/WorkspaceContext';
import { useRecords } from './useRecords';

/** Everything that has not gone through: this workspace's sends, and the phone's other actions. */
export function useOutbox() {
  const { user, workspaceId } = useCopy();
  const actions = useStore(user.outbox.actions);
  const replies = useRecords('replies');
  return useMemo(() => {
    const sends = replies.filter(
      ({ state }) => state === 'sending' || state === 'failed',
    );
    // A send is listed as its reply, unless it failed in a way that the reply does not show.
    const changes = actions.filter(
      action =>
        action.label &&
        !sends.some(({ id }) => id === action.id) &&
        !(
          action.isSend &&
          action.workspaceId === workspaceId &&
          !action.problem
        ),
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
  }, [actions, replies, workspaceId]);
}
