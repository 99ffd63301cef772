import type { Call } from '../api/handler';
import type { Server } from '../server';
import { collectionRef, stamped } from '../store/documents';
import { joinedWorkspaces, profileRef } from '../workspaces/queries';

/** Teammates read the name from each workspace's members, which only the server writes. */
export async function renameAccount(
  server: Server,
  { user, input: { name } }: Call<'account.rename'>,
): Promise<void> {
  const { db } = server;
  await db.runTransaction(async transaction => {
    const profile = await transaction.get(profileRef(server, user.uid));
    const joined = await transaction.get(joinedWorkspaces(server, user.uid));
    if (profile.exists) {
      transaction.update(profile.ref, { name });
    }
    for (const workspace of joined.docs) {
      transaction.update(
        collectionRef(server, workspace.id, 'members').doc(user.uid),
        stamped({ name }),
      );
      if (
        workspace.id === user.uid &&
        workspace.get('name') === profile.get('name')
      ) {
        transaction.update(workspace.ref, { name });
      }
    }
  });
  await server.auth.updateUser(user.uid, { displayName: name });
}
