import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import type { Workspace } from '../../../src/domain/records/account';
import { beginErasure } from '../erasing/erasures';
import type { Server } from '../server';
import {
  collectionRef,
  recordOf,
  tombstone,
  workspaceRef,
} from '../store/documents';
import { profileRef } from './queries';

/** The rules and the guard both read `memberIds`, so access ends with this commit. */
export function endMembership(
  server: Server,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const ref = workspaceRef(server, workspaceId);
  return beginErasure(
    server,
    { kind: 'member', workspaceId, userId },
    async transaction => {
      const [current, profile] = await transaction.getAll(
        ref,
        profileRef(server, userId),
      );
      const workspace = recordOf<Workspace>(current);
      if (workspace?.ownerId === userId) {
        throw new AppError(
          'refused',
          'An owner cannot leave their own workspace.',
        );
      }
      if (workspace?.memberIds.includes(userId)) {
        transaction.update(ref, { memberIds: FieldValue.arrayRemove(userId) });
        transaction.set(
          collectionRef(server, workspaceId, 'members').doc(userId),
          tombstone(server),
        );
      }
      if (profile?.get('activeWorkspaceId') === workspaceId) {
        transaction.update(profile.ref, { activeWorkspaceId: userId });
      }
    },
  );
}

/** Ends everyone's access, and leaves what the workspace held to a worker. */
export function closeWorkspace(
  server: Server,
  workspaceId: string,
): Promise<void> {
  return beginErasure(
    server,
    { kind: 'workspace', workspaceId },
    async transaction => transaction.delete(workspaceRef(server, workspaceId)),
  );
}
