import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { ACCOUNT_LIMITS, hasRoom, TIER_NAMES } from '../../../src/domain/plans';
import type { Workspace } from '../../../src/domain/records/account';
import type { Connection } from '../../../src/domain/records/connection';
import type { Server } from '../server';
import { collectionRef, readAll, recordsOf } from '../store/documents';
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
