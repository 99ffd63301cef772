import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { isKind, PlatformError } from '../platforms/errors';
import { loadAdapter } from '../platforms/registry';
import { sendJobs } from '../sending/jobs';
import type { Server } from '../server';
import { collectionRef, deleteAll, tombstone } from '../store/documents';
import { queueDue } from '../store/queueDue';
import { unseal } from '../store/vault';
import { grants, type Grant } from './grants';

const RETRY_CLEANUP_MS = 10 * MINUTE_MS;
const KEEP_TRYING_TO_REVOKE_MS = DAY_MS;

type Account = Pick<Grant, 'platformKey' | 'accountId'>;
type Cleanup = Account &
  Pick<Grant, 'workspaceId' | 'sealed'> & { createdAt: number; dueAt: number };

function cleanups({ db }: Server) {
  return db.collection('cleanups');
}

/** Deleting the grant voids its lease, so a sync or send in flight can write nothing more. */
export async function disconnect(
  server: Server,
  workspaceId: string,
  connectionId: string,
): Promise<void> {
  const grantRef = grants(server).doc(connectionId);
  const wasConnected = await server.db.runTransaction(async transaction => {
    const grant = (await transaction.get(grantRef)).data() as Grant | undefined;
    if (grant?.workspaceId !== workspaceId) {
      return false;
    }
    const { platformKey, accountId, sealed } = grant;
    const createdAt = server.clock.now();
    transaction.delete(grantRef);
    transaction.set(
      collectionRef(server, workspaceId, 'connections').doc(connectionId),
      tombstone(server),
    );
    transaction.set(cleanups(server).doc(connectionId), {
      workspaceId,
      platformKey,
      accountId,
      sealed,
      createdAt,
      dueAt: createdAt + RETRY_CLEANUP_MS,
    } satisfies Cleanup);
    return true;
  });
  if (wasConnected) {
    await server.enqueue({ kind: 'cleanUp', connectionId });
  }
}

export async function revokeUnlessShared(
  server: Server,
  { platformKey, accountId }: Account,
  credentials: unknown,
): Promise<void> {
  const adapter = await loadAdapter(server, platformKey);
  const others = grants(server)
    .where('accountId', '==', accountId)
    .where('platformKey', '==', platformKey)
    .limit(1);
  if (!adapter.sharesGrant || (await others.get()).empty) {
    await adapter.open({ credentials, save: async () => {} }).revoke();
  }
}

export async function cleanUpConnection(
  server: Server,
  connectionId: string,
): Promise<void> {
  const ref = cleanups(server).doc(connectionId);
  const cleanup = (await ref.get()).data() as Cleanup | undefined;
  if (!cleanup) {
    return;
  }
  const synced = (['items', 'replies', 'snapshots'] as const).map(name =>
    collectionRef(server, cleanup.workspaceId, name),
  );
  await Promise.all(
    [...synced, sendJobs(server)].map(collection =>
      deleteAll(collection.where('connectionId', '==', connectionId)),
    ),
  );

  const now = server.clock.now();
  if (now < cleanup.createdAt + KEEP_TRYING_TO_REVOKE_MS) {
    try {
      await revokeUnlessShared(
        server,
        cleanup,
        unseal(server, connectionId, cleanup.sealed),
      );
    } catch (error) {
      if (!(error instanceof PlatformError)) {
        throw error;
      }
      if (isKind(error, 'unavailable', 'outcomeUnknown', 'rateLimited')) {
        await ref.update({ dueAt: now + RETRY_CLEANUP_MS });
        return;
      }
    }
  }
  await ref.delete();
}

export function queueDueCleanups(server: Server): Promise<void> {
  return queueDue(server, cleanups(server), connectionId => ({
    kind: 'cleanUp',
    connectionId,
  }));
}
