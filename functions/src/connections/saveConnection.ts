import type { Workspace } from '../../../src/domain/records/account';
import type { Connection } from '../../../src/domain/records/connection';
import { nextMidnight } from '../../../src/domain/time';
import { snapshotWrite } from '../analytics/snapshots';
import type { Counts, Profile } from '../platforms/contract';
import type { Server } from '../server';
import {
  collectionRef,
  requireRecord,
  stamped,
  workspaceRef,
  type Written,
} from '../store/documents';
import { seal } from '../store/vault';
import { profileRef } from '../workspaces/queries';
import { ownedConnections, requireRoom } from './accountLimit';
import { grants, type Grant } from './grants';

type SignedIn = {
  platformKey: string;
  profile: Profile & Counts;
  credentials: unknown;
  scopes: string[];
};

/** Adds the account to the workspace, or resumes it if it is there already. */
export function saveConnection(
  server: Server,
  { id: workspaceId, ownerId }: Workspace,
  signedIn: SignedIn,
): Promise<string> {
  const {
    platformKey,
    scopes,
    credentials,
    profile: { followers, posts, ...profile },
  } = signedIn;
  const { accountId } = profile;
  const connections = collectionRef(server, workspaceId, 'connections');
  const ownerRef = profileRef(server, ownerId);

  return server.db.runTransaction(async transaction => {
    const now = server.clock.now();
    const [current] = await transaction.getAll(
      workspaceRef(server, workspaceId),
      ownerRef,
    );
    const workspace = requireRecord<Workspace>(current, 'workspace');
    const owned = await ownedConnections(server, transaction, ownerId);
    const resumed = owned.find(
      other =>
        other.workspaceId === workspaceId &&
        other.platformKey === platformKey &&
        other.accountId === accountId,
    );
    requireRoom(workspace, owned, resumed?.id);

    const id = resumed?.id ?? connections.doc().id;
    // Every connect writes the owner's profile, so two at once cannot both take the last place.
    transaction.update(ownerRef, { lastConnectedAt: now });
    transaction.set(
      connections.doc(id),
      stamped<Written<Connection>>({
        ...profile,
        workspaceId,
        platformKey,
        scopes,
        tokenRef: id,
        status: 'active',
        createdAt: resumed?.createdAt ?? now,
        lastSyncAt: resumed?.lastSyncAt ?? null,
        cursor: resumed?.cursor ?? null,
      }),
    );
    transaction.set(grants(server).doc(id), {
      workspaceId,
      ownerId,
      platformKey,
      accountId,
      sealed: seal(server, id, credentials),
      leaseUntil: 0,
      nextSyncAt: now,
      syncedAt: 0,
      manualSyncAt: 0,
      lastActivityAt: now,
      nextSnapshotAt: nextMidnight(now, workspace.timeZone),
    } satisfies Grant);
    transaction.set(
      ...snapshotWrite(server, workspace, id, { followers, posts }),
    );
    return id;
  });
}
