import { WORKSPACES } from '../data/account';
import { RECEIVED_INVITATIONS } from '../data/workspaces/invitations';
import type { Workspace } from '../domain/records/account';
import { useLocalValue } from './useLocalValue';

const NONE: Workspace[] = [];

/** Every workspace that the user owns or has joined, oldest first. */
export function useWorkspaces(): Workspace[] {
  return useLocalValue(WORKSPACES)[0] ?? NONE;
}

export function useIsInvited(): boolean {
  const [{ invitations, awaitsVerification }] =
    useLocalValue(RECEIVED_INVITATIONS);
  return awaitsVerification || invitations.length > 0;
}
