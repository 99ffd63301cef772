import {
  ReceivedInvitationsSchema,
  SentInvitationsSchema,
} from '../../domain/contract/workspaces';
import { workspaceOnce } from '../account';
import { localValue } from '../LocalValues';
import type { UserData } from '../UserData';

export const RECEIVED_INVITATIONS = localValue(
  'receivedInvitations',
  ReceivedInvitationsSchema,
  { invitations: [], awaitsVerification: false },
);

export const sentInvitationsOf = (workspaceId: string) =>
  localValue(`${workspaceId}/sentInvitations`, SentInvitationsSchema, []);

export async function refreshReceivedInvitations(
  data: UserData,
): Promise<void> {
  const { api, session } = data.runtime;
  let received = await api('invitations.received', {});
  if (received.awaitsVerification && (await session.checkVerification())) {
    received = await api('invitations.received', {});
  }
  if (!data.isClosed) {
    await data.local.set(RECEIVED_INVITATIONS, received);
  }
}

export async function answerInvitation(
  { runtime, local }: UserData,
  workspaceId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  await runtime.api(`invitations.${answer}`, { workspaceId });
  if (answer === 'accept') {
    await workspaceOnce(local, workspaceId);
  }
  const received = local.get(RECEIVED_INVITATIONS);
  await local.set(RECEIVED_INVITATIONS, {
    ...received,
    invitations: received.invitations.filter(
      other => other.workspaceId !== workspaceId,
    ),
  });
}

export async function refreshSentInvitations(
  { runtime, local }: UserData,
  workspaceId: string,
): Promise<void> {
  const { invitations } = await runtime.api('invitations.sent', {
    workspaceId,
  });
  await local.set(sentInvitationsOf(workspaceId), invitations);
}

/** Gives whether its mail went out. */
export async function sendInvitation(
  { runtime, local }: UserData,
  workspaceId: string,
  email: string,
): Promise<boolean> {
  const { invitations, wasMailed } = await runtime.api('invitations.send', {
    workspaceId,
    email,
  });
  await local.set(sentInvitationsOf(workspaceId), invitations);
  return wasMailed;
}

export async function cancelInvitation(
  { runtime, local }: UserData,
  workspaceId: string,
  email: string,
): Promise<void> {
  const { invitations } = await runtime.api('invitations.cancel', {
    workspaceId,
    email,
  });
  await local.set(sentInvitationsOf(workspaceId), invitations);
}
