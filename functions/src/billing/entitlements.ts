import { isSubscribed } from '../../../src/domain/plans';
import type {
  Entitlement,
  Workspace,
} from '../../../src/domain/records/account';
import type { Connection } from '../../../src/domain/records/connection';
import type { Server } from '../server';
import { recordOf, workspaceRef } from '../store/documents';

export function entitlementRef({ db }: Pick<Server, 'db'>, userId: string) {
  return db.collection('entitlements').doc(userId);
}

/** Also copies it to the profile and to owned workspaces, where members and the guard read it. */
export async function writeEntitlement(
  { db }: Pick<Server, 'db'>,
  userId: string,
  plan: Entitlement,
): Promise<void> {
  await db.runTransaction(async transaction => {
    const profile = await transaction.get(db.collection('users').doc(userId));
    const owned = await transaction.get(
      db.collection('workspaces').where('ownerId', '==', userId),
    );
    transaction.set(entitlementRef({ db }, userId), plan);
    if (profile.exists) {
      transaction.update(profile.ref, { tier: plan.tier });
    }
    owned.forEach(workspace => transaction.update(workspace.ref, { plan }));
  });
}

/** Whether the owner's plan pays for syncing this account. */
export async function isCovered(
  server: Server,
  connection: Connection,
): Promise<boolean> {
  const workspace = recordOf<Workspace>(
    await workspaceRef(server, connection.workspaceId).get(),
  );
  return !!workspace && isSubscribed(workspace.plan, server.clock.now());
}
