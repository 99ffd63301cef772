import type { workspaceRoutes } from '../../../src/domain/contract/workspaces';
import { AppError } from '../../../src/domain/errors';
import { isClientWorkspace } from '../../../src/domain/plans';
import type { Handlers } from '../api/handler';
import {
  collectionRef,
  requireRecord,
  stamped,
  workspaceRef,
} from '../store/documents';
import { createWorkspace } from './create';
import { invitationRef } from './invitations';
import { invite, sentInvitations } from './inviting';
import {
  acceptInvitation,
  declineInvitation,
  receivedInvitations,
} from './joining';
import { closeWorkspace, endMembership } from './membership';
import { profileRef } from './queries';

export const workspaceHandlers: Handlers<typeof workspaceRoutes> = {
  'workspaces.create': createWorkspace,

  async 'workspaces.saveBrand'(server, { input }) {
    const changes = {
      name: input.name,
      'brandKit.colors': input.colors,
      'brandKit.logoUri': input.logoUri,
    };
    if (Object.values(changes).some(value => value !== undefined)) {
      await workspaceRef(server, input.workspaceId).update(changes);
    }
  },

  async 'workspaces.choose'(server, { user, input }) {
    await profileRef(server, user.uid).update({
      activeWorkspaceId: input.workspaceId,
    });
  },

  async 'workspaces.delete'(server, { workspace }) {
    if (!isClientWorkspace(workspace)) {
      throw new AppError(
        'refused',
        'Your own workspace is deleted only with your account.',
      );
    }
    await closeWorkspace(server, workspace.id);
  },

  'workspaces.takeOver': (server, { user, input }) =>
    server.db.runTransaction(async transaction => {
      const ref = collectionRef(
        server,
        input.workspaceId,
        input.collection,
      ).doc(input.documentId);
      requireRecord(
        await transaction.get(ref),
        input.collection === 'content' ? 'post' : 'entry',
      );
      transaction.update(ref, stamped({ ownerId: user.uid }));
    }),

  'members.remove': (server, { input }) =>
    endMembership(server, input.workspaceId, input.userId),
  'members.leave': (server, { user, input }) =>
    endMembership(server, input.workspaceId, user.uid),

  'invitations.send': invite,
  'invitations.sent': (server, { input }) =>
    sentInvitations(server, input.workspaceId),
  async 'invitations.cancel'(server, { input: { workspaceId, email } }) {
    await invitationRef(server, workspaceId, email).delete();
    return sentInvitations(server, workspaceId);
  },
  'invitations.received': receivedInvitations,
  'invitations.accept': acceptInvitation,
  'invitations.decline': declineInvitation,
};
