import { AppError } from '../../../src/domain/errors';
import type { User, Workspace } from '../../../src/domain/records/account';
import { MAX_WORKSPACES } from '../../../src/domain/team';
import type { Call } from '../api/handler';
import { erasureRef } from '../erasing/erasures';
import type { Server } from '../server';
import { hashId, requireRecord, workspaceRef } from '../store/documents';
import { addWorkspace } from './addWorkspace';
import { ownedWorkspaces, profileRef } from './queries';

export async function createWorkspace(
  server: Server,
  { user, input }: Call<'workspaces.create'>,
) {
  // A caller who chose the id could take one that is to be somebody's personal workspace.
  const id = hashId(user.uid, input.requestId);
  await server.db.runTransaction(async transaction => {
    const [profile, paying, erasure] = await transaction.getAll(
      profileRef(server, user.uid),
      workspaceRef(server, input.workspaceId),
      erasureRef(server, { kind: 'workspace', workspaceId: id }),
    );
    const { docs: owned } = await transaction.get(
      ownedWorkspaces(server, user.uid).select(),
    );
    if (erasure?.exists) {
      throw new AppError('notFound', 'That workspace has been deleted.');
    }
    if (owned.some(workspace => workspace.id === id)) {
      return;
    }
    if (owned.length >= MAX_WORKSPACES) {
      throw new AppError(
        'refused',
        `The limit is ${MAX_WORKSPACES} workspaces. Delete one first.`,
      );
    }
    const { name, email } = requireRecord<User>(profile, 'account');
    const { plan } = requireRecord<Workspace>(paying, 'workspace');
    addWorkspace(
      server,
      transaction,
      { id, name: input.name, timeZone: input.timeZone, plan },
      { userId: user.uid, name, email },
    );
  });
  return { workspaceId: id };
}
