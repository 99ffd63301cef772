import { useEffect } from 'react';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { followDecisions, refreshQueue } from '../data/approvalQueue';
import { awaitsApproval, hasTeam } from '../domain/approvals';
import { useApprovalQueue } from '../hooks/useApprovalQueue';
import { useRecords } from '../hooks/useRecords';
import { useRefreshed } from '../hooks/useRefreshed';
import { useWorkspaces } from '../hooks/useWorkspaces';

function Refresh() {
  useRefreshed(refreshQueue);
  return null;
}

/** Starts a refresh whenever the open workspace's copy and the stored queue come to disagree. */
function RefreshOnChange() {
  const { userId } = useUserData();
  const { id: workspaceId, isOwner } = useWorkspace();
  const content = useRecords('content');
  const inCopy = useRecords('replies')
    .filter(
      reply =>
        awaitsApproval(reply, content) &&
        reply.updatedAt > 0 &&
        (isOwner || reply.authorUserId === userId),
    )
    .map(({ id }) => id);
  const inQueue = useApprovalQueue()
    .drafts.filter(
      draft =>
        draft.workspaceId === workspaceId &&
        draft.reply.state === 'pending_approval',
    )
    .map(({ reply }) => reply.id);
  const disputed = [...inCopy, ...inQueue].filter(
    id => inCopy.includes(id) !== inQueue.includes(id),
  );
  return disputed.length > 0 && <Refresh key={disputed.join()} />;
}

/** Has the queue ready before Approvals is opened. */
export function ApprovalsWatcher() {
  const data = useUserData();
  const isInTeam = useWorkspaces().some(hasTeam);
  useRefreshed(refreshQueue, isInTeam);
  useEffect(() => followDecisions(data), [data]);
  return isInTeam && <RefreshOnChange />;
}
