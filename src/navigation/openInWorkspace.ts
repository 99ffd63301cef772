import { useEffect } from 'react';
import { showToast } from '../components/Toast';
import { useStore } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { ACTIVE_WORKSPACE, workspaceOnce } from '../data/account';
import type { UserData } from '../data/UserData';
import { Store } from '../utils/store';
import { openLink } from './openLink';

const waitingLink = new Store<{ workspaceId: string; link: string } | null>(
  null,
);

/** Takes a `Link`. Switching replaces every screen, so the link waits for the new ones. */
export async function openInWorkspace(
  { local }: UserData,
  workspaceId: string,
  link: string,
): Promise<void> {
  if (await workspaceOnce(local, workspaceId)) {
    waitingLink.set({ workspaceId, link });
    await local.set(ACTIVE_WORKSPACE, workspaceId);
  } else {
    showToast('That workspace is no longer on this phone.');
  }
}

export function useWaitingLink(areScreensReady: boolean): void {
  const { id } = useWorkspace();
  const waiting = useStore(waitingLink);
  useEffect(() => {
    if (areScreensReady && waiting?.workspaceId === id) {
      waitingLink.set(null);
      openLink(waiting.link);
    }
  }, [areScreensReady, waiting, id]);
}
