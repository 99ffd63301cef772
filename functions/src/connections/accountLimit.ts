import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import {
  ACCOUNT_LIMITS,
  hasRoom,
  isPaidFor,
  isWithinLimit,
  TIER_NAMES,
} from '../../../src/domain/plans';
import type { Workspace } from '../../../src/domain/records/account';
import type { Connection } from '../../../src/domain/records/connection';
import type { Server } from '../server';
import {
  collectionRef,
  readAll,
  recordOf,
  recordsOf,
  workspaceRef,
} from '../store/documents';
import { grants } from './grants';

/** The connections in all of an owner's workspaces. */
export async function ownedConnections(
  server: Server,
  transaction: Transaction,
  ownerId: string,
): Promise<Connection[]> {
  const { docs } = await transaction.get(
    grants(server).where('ownerId', '==', ownerId).select('workspaceId'),
  );
  return recordsOf(
    await readAll(
      transaction,
      docs.map(grant =>
        collectionRef(server, grant.get('workspaceId'), 'connections').doc(
          grant.id,
        ),
      ),
    ),
  );
}

export function readOwnedConnections(
  server: Server,
  ownerId: string,
): Promise<Connection[]> {
  return server.db.runTransaction(
    transaction => ownedConnections(server, transaction, ownerId),
    { readOnly: true },
  );
}

export function requireRoom(
  { plan }: Workspace,
  owned: Connection[],
  resumedId?: string,
): void {
  if (!hasRoom(plan.tier, owned, resumedId)) {
    throw new AppError(
      'accountLimit',
      `${TIER_NAMES[plan.tier]} allows up to ${
        ACCOUNT_LIMITS[plan.tier]
      } accounts.`,
    );
  }
}

/** Whether the owner's plan pays for syncing this account. */
export async function isCovered(
  server: Server,
  connection: Connection,
): Promise<boolean> {
  const { workspaceId } = connection;
  const workspace = recordOf<Workspace>(
    await workspaceRef(server, workspaceId).get(),
  );
  if (!workspace || !isPaidFor(workspace, server.clock.now())) {
    return false;
  }
  // A count costs one read, and settles it for everyone who has not downgraded.
  const limit = ACCOUNT_LIMITS[workspace.plan.tier];
  const counting = grants(server)
    .where('workspaceId', '==', workspaceId)
    .count();
  if (limit === Infinity || (await counting.get()).data().count <= limit) {
    return true;
  }
  const { docs } = await collectionRef(
    server,
    workspaceId,
    'connections',
  ).get();
  return isWithinLimit(
    workspace.plan.tier,
    connection,
    recordsOf<Connection>(docs),
  );
}
