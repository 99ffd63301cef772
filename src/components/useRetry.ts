import { useStore } from '../context/RuntimeContext';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import { retryIdOf, retryReply } from '../data/actions/replies';
import type { InboxItem } from '../domain/records/inboxItem';
import type { Reply } from '../domain/records/reply';
import { useTask } from '../hooks/useTask';
import { showProblem } from './Toast';

/** Why a send failed. `retry` is undefined where it may not go again as it stands. */
export function useRetry(reply: Reply, item?: InboxItem) {
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const problem =
    useStore(copy.user.outbox.actions).find(
      ({ id }) => id === reply.id || id === retryIdOf(reply),
    )?.problem ?? reply.problem;
  const { run } = useTask(() => retryReply(copy, reply), showProblem);
  const canRetry =
    isOwner && problem?.code !== 'confirmAgain' && !item?.deletedAtSource;
  return { problem, retry: canRetry ? run : undefined };
}
