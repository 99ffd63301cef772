import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Server } from '../server';
import { hashId } from '../store/documents';
import { queueDue } from '../store/queueDue';

/** Longer than any function can run. */
export const SETTLING_MS = 6 * MINUTE_MS;

export type Target =
  | { kind: 'member'; workspaceId: string; userId: string }
  | { kind: 'workspace'; workspaceId: string }
  | {
      kind: 'account';
      userId: string;
      email: string;
      sealedAppleCode?: string;
    };

/** Work that must finish even if its worker dies. */
export type Erasure = { target: Target; createdAt: number; dueAt: number };

export function accountTarget(
  userId: string,
  email: string,
  isVerified = false,
) {
  // Invitations to an address that the user never proved may be somebody else's.
  return { kind: 'account', userId, email: isVerified ? email : '' } as const;
}

export function erasures({ db }: Pick<Server, 'db'>) {
  return db.collection('erasures');
}

export function erasureRef(server: Pick<Server, 'db'>, target: Target) {
  return erasures(server).doc(
    hashId(
      target.kind,
      'workspaceId' in target ? target.workspaceId : '',
      'userId' in target ? target.userId : '',
    ),
  );
}

/** Records the work in the same commit in which `endAccess` shuts people out. */
export async function beginErasure(
  server: Server,
  target: Target,
  endAccess?: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  const ref = erasureRef(server, target);
  await server.db.runTransaction(async transaction => {
    await endAccess?.(transaction);
    const createdAt = server.clock.now();
    transaction.set(ref, {
      target,
      createdAt,
      dueAt: createdAt + SETTLING_MS,
    } satisfies Erasure);
  });
  await server
    .enqueue({ kind: 'erase', erasureId: ref.id })
    .catch(error => logError('An erasure is left to the sweep', error));
}

export function queueDueErasures(server: Server): Promise<void> {
  return queueDue(server, erasures(server), erasureId => ({
    kind: 'erase',
    erasureId,
  }));
}
