import { useEffect } from 'react';
import { useUserData } from '../context/UserContext';
import { followDecisions, refreshQueue } from '../data/approvalQueue';
import { awaitsApproval, hasTeam, isSubmission } from '../domain/approvals';
import { useRecords } from '../hooks/useRecords';
import { useRefreshed } from '../hooks/useRefreshed';
import { useWorkspaces } from '../hooks/useWorkspaces';

function Refresh() {
  useRefreshed(refreshQueue);
  return null;
}

/** Starts a new refresh whenever the open workspace's submissions change. */
function RefreshOnChange() {
  const content = useRecords('content');
  const standing = useRecords('replies')
    .filter(isSubmission)
    .map(
      reply =>
        `${reply.id} ${reply.updatedAt} ${awaitsApproval(reply, content)}`,
    );
  return <Refresh key={standing.join()} />;
}

/** Has the queue ready before Approvals is opened. */
export function ApprovalsWatcher() {
  const data = useUserData();
  const isInTeam = useWorkspaces().some(hasTeam);
  useEffect(() => followDecisions(data), [data]);
  return isInTeam && <RefreshOnChange />;
}
