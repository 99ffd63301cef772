import type { DecodedIdToken } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { allows } from '../../../src/domain/plans';
import type { User, Workspace } from '../../../src/domain/records/account';
import type { Call } from '../api/handler';
import type { Server } from '../server';
import { readAll, requireRecord, workspaceRef } from '../store/documents';
import { putMember } from './addWorkspace';
import { invitationRef, invitationsWith, unexpired } from './invitations';
import { profileRef } from './queries';

export function emailOf(user: DecodedIdToken): string {
  return user.email?.toLowerCase() ?? '';
}

/** Anyone can sign up under an address that is not theirs. */
function verifiedEmailOf(user: DecodedIdToken): string {
  if (!user.email_verified) {
    throw new AppError('forbidden', 'Verify your email address first.');
  }
  return emailOf(user);
}

export async function receivedInvitations(
  server: Server,
  { user }: Call<'invitations.received'>,
) {
  const open = unexpired(
    server,
    await invitationsWith(server, 'email', emailOf(user)).get(),
  );
  if (!user.email_verified) {
    return { invitations: [], awaitsVerification: open.length > 0 };
  }
  const workspaces = await readAll(
    server.db,
    open.map(({ workspaceId }) => workspaceRef(server, workspaceId)),
  );
  return {
    invitations: open.flatMap(({ workspaceId, inviterName }, index) => {
      const workspaceName: string | undefined = workspaces[index]?.get('name');
      return workspaceName ? { workspaceId, workspaceName, inviterName } : [];
    }),
    awaitsVerification: false,
  };
}

export async function acceptInvitation(
  server: Server,
  { user, input: { workspaceId } }: Call<'invitations.accept'>,
): Promise<void> {
  const email = verifiedEmailOf(user);
  const ref = workspaceRef(server, workspaceId);
  await server.db.runTransaction(async transaction => {
    const [current, profile] = await transaction.getAll(
      ref,
      profileRef(server, user.uid),
    );
    if (current?.get('memberIds')?.includes(user.uid)) {
      return;
    }
    const open = unexpired(
      server,
      await transaction.get(invitationsWith(server, 'email', email)),
    );
    if (!open.some(invitation => invitation.workspaceId === workspaceId)) {
      throw new AppError(
        'notFound',
        'That invitation has expired or was cancelled. Ask for a new one.',
      );
    }
    if (
      !allows(
        requireRecord<Workspace>(current, 'workspace'),
        'elite',
        server.clock.now(),
      )
    ) {
      throw new AppError(
        'refused',
        'You can join once the workspace’s owner renews Elite.',
      );
    }
    const { name } = requireRecord<User>(profile, 'account');
    transaction.delete(invitationRef(server, workspaceId, email));
    transaction.update(ref, { memberIds: FieldValue.arrayUnion(user.uid) });
    putMember(server, transaction, {
      workspaceId,
      userId: user.uid,
      role: 'member',
      name,
      email,
    });
  });
}

export async function declineInvitation(
  server: Server,
  { user, input }: Call<'invitations.decline'>,
): Promise<void> {
  await invitationRef(
    server,
    input.workspaceId,
    verifiedEmailOf(user),
  ).delete();
}
