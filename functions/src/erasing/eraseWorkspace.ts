import { disconnect } from '../connections/disconnect';
import { grants } from '../connections/grants';
import type { Server } from '../server';
import { deleteAll, workspaceRef } from '../store/documents';
import { invitationsWith } from '../workspaces/invitations';
import { updateAll } from './updateAll';

export async function eraseWorkspace(
  server: Server,
  workspaceId: string,
): Promise<void> {
  const { db } = server;
  // First, so that no sync or send can write behind the deletion.
  const connected = await grants(server)
    .where('workspaceId', '==', workspaceId)
    .select()
    .get();
  for (const { id } of connected.docs) {
    await disconnect(server, workspaceId, id);
  }
  await Promise.all([
    deleteAll(invitationsWith(server, 'workspaceId', workspaceId)),
    deleteAll(db.collection('signIns').where('workspaceId', '==', workspaceId)),
    updateAll(
      db.collection('users').where('activeWorkspaceId', '==', workspaceId),
      userId => ({ activeWorkspaceId: userId === workspaceId ? '' : userId }),
    ),
    db.recursiveDelete(workspaceRef(server, workspaceId)),
  ]);
}
