import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {
  ACTIVE_WORKSPACE,
  activeWorkspace,
  PROFILE,
  WORKSPACES,
} from '../data/account';
import type { WorkspaceCopy } from '../data/copy/WorkspaceCopy';
import { NO_PLAN } from '../domain/plans';
import type { Workspace } from '../domain/records/account';
import { phoneTimeZone } from '../utils/formatTime';
import { useStore } from './RuntimeContext';
import { useUserData } from './UserContext';
import { useRequired } from './useRequired';

export type OpenWorkspace = Workspace & {
  isOwner: boolean;
  /** False on a first sign-in, until the server has described it. Its plan is not known yet. */
  isKnown: boolean;
};

const WorkspaceContext = createContext<OpenWorkspace | null>(null);
const CopyContext = createContext<WorkspaceCopy | null>(null);

function expectedWorkspace(userId: string): Workspace {
  return {
    id: userId,
    ownerId: userId,
    name: '',
    timeZone: phoneTimeZone(),
    createdAt: 0,
    brandKit: { colors: [], voiceNotes: '' },
    memberIds: [userId],
    plan: NO_PLAN,
  };
}

export function WorkspaceProvider({ children }: PropsWithChildren) {
  const data = useUserData();
  const { userId, local } = data;
  useStore(local.watch(WORKSPACES));
  useStore(local.watch(PROFILE));
  useStore(local.watch(ACTIVE_WORKSPACE));
  const known = activeWorkspace(local, userId);

  const workspace = useMemo(() => {
    const open = known ?? expectedWorkspace(userId);
    return { ...open, isOwner: open.ownerId === userId, isKnown: !!known };
  }, [known, userId]);
  const copy = data.openWorkspace(workspace.id);

  useEffect(() => {
    if (workspace.isKnown) {
      void copy.follow();
    }
  }, [copy, workspace.isKnown]);

  return (
    <WorkspaceContext value={workspace}>
      <CopyContext value={copy}>{children}</CopyContext>
    </WorkspaceContext>
  );
}

export function useWorkspace(): OpenWorkspace {
  return useRequired(WorkspaceContext);
}

export function useCopy(): WorkspaceCopy {
  return useRequired(CopyContext);
}
