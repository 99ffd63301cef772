import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { AppError } from '../../../src/domain/errors';
import type { Member } from '../../../src/domain/records/account';
import {
  INVITATION_DAYS,
  INVITATIONS_A_DAY,
  MAX_MEMBERS,
} from '../../../src/domain/team';
import { excerpt } from '../../../src/domain/text';
import { DAY_MS } from '../../../src/domain/time';
import type { Call } from '../api/handler';
import type { Mail } from '../mail/mailer';
import type { Server } from '../server';
import { spendAllowance } from '../store/allowance';
import { collectionRef, recordsOf } from '../store/documents';
import {
  invitationRef,
  invitationsWith,
  unexpired,
  type Invitation,
} from './invitations';

function invitationMail(
  { email, inviterName }: Invitation,
  workspaceName: string,
): Mail {
  const subject = excerpt(
    `${inviterName} invited you to ${workspaceName} on Creator Inbox`,
    200,
  );
  return {
    to: email,
    subject,
    text: [
      `${subject}.`,
      `To join, open the Creator Inbox app and sign in, or create an account, as ${email}. Once that address is verified, the invitation is at the top of the Home tab. You need no plan of your own.`,
      `It expires in ${INVITATION_DAYS} days. If you did not expect it, you can ignore this message.`,
    ].join('\n\n'),
  };
}

async function tryToMail({ mailer }: Server, mail: Mail): Promise<boolean> {
  try {
    await mailer?.send(mail);
    return !!mailer;
  } catch (error) {
    // The error's message names the recipient.
    logError('An invitation was not mailed', {
      code: (error as NodeJS.ErrnoException).code,
    });
    return false;
  }
}

export async function sentInvitations(server: Server, workspaceId: string) {
  const open = unexpired(
    server,
    await invitationsWith(server, 'workspaceId', workspaceId).get(),
  );
  return {
    invitations: open.map(({ email, expireAt }) => ({
      email,
      expiresAt: expireAt.toMillis(),
    })),
  };
}

export async function invite(
  server: Server,
  { user, workspace, input: { workspaceId, email } }: Call<'invitations.send'>,
) {
  await spendAllowance(
    server,
    {
      key: `invitations/${user.uid}`,
      limit: INVITATIONS_A_DAY,
      windowMs: DAY_MS,
    },
    `You can send ${INVITATIONS_A_DAY} invitations a day.`,
  );
  const invitation = await server.db.runTransaction(async transaction => {
    const members = recordsOf<Member>(
      (await transaction.get(collectionRef(server, workspaceId, 'members')))
        .docs,
    );
    const others = unexpired(
      server,
      await transaction.get(
        invitationsWith(server, 'workspaceId', workspaceId),
      ),
    ).filter(other => other.email !== email);
    if (members.some(member => member.email.toLowerCase() === email)) {
      throw new AppError('conflict', `${email} is already a member.`);
    }
    if (members.length + others.length >= MAX_MEMBERS) {
      throw new AppError(
        'refused',
        `A workspace holds ${MAX_MEMBERS} members, counting open invitations.`,
      );
    }
    const createdAt = server.clock.now();
    const made: Invitation = {
      workspaceId,
      email,
      createdAt,
      inviterName:
        members.find(({ id }) => id === user.uid)?.name ?? workspace.name,
      expireAt: Timestamp.fromMillis(createdAt + INVITATION_DAYS * DAY_MS),
    };
    transaction.set(invitationRef(server, workspaceId, email), made);
    return made;
  });
  return {
    wasMailed: await tryToMail(
      server,
      invitationMail(invitation, workspace.name),
    ),
    ...(await sentInvitations(server, workspaceId)),
  };
}
