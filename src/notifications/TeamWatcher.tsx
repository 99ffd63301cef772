import { useEffect, useRef } from 'react';
import { showToast } from '../components/Toast';
import { useUser } from '../context/UserContext';
import { refreshCounts } from '../data/workspaces/counts';
import { refreshReceivedInvitations } from '../data/workspaces/invitations';
import { useRefreshed } from '../hooks/useRefreshed';
import { useWorkspaces } from '../hooks/useWorkspaces';

/** Looks for invitations, has the switcher's counts ready, and says why a workspace has vanished. */
export function TeamWatcher() {
  const userId = useUser().id;
  const workspaces = useWorkspaces();
  const before = useRef(workspaces);
  useRefreshed(refreshReceivedInvitations);
  useRefreshed(refreshCounts, workspaces.length > 1);
  useEffect(() => {
    const lost = before.current.find(
      ({ id }) => id !== userId && !workspaces.some(kept => kept.id === id),
    );
    before.current = workspaces;
    if (lost) {
      showToast(
        lost.ownerId === userId
          ? `${lost.name} was deleted.`
          : `You are no longer a member of ${lost.name}.`,
      );
    }
  }, [workspaces, userId]);
  return null;
}
