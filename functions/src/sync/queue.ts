import { error as logError } from 'firebase-functions/logger';
import pMap from 'p-map';
import { chunk } from '../../../src/domain/lists';
import { grants } from '../connections/grants';
import type { Server } from '../server';
import { syncConnection } from './syncConnection';

/** A sync mostly waits on its platform, so one instance runs many. */
const SYNCS_PER_TASK = 20;

export async function queueSyncs(
  server: Server,
  ids: string[],
  cause: 'due' | 'opened',
): Promise<void> {
  await pMap(
    chunk(ids, SYNCS_PER_TASK),
    connectionIds => server.enqueue({ kind: 'sync', connectionIds, cause }),
    { concurrency: 20 },
  );
}

export async function queueDueSyncs(server: Server): Promise<void> {
  const { docs } = await grants(server)
    .where('nextSyncAt', '<=', server.clock.now())
    .select()
    .get();
  await queueSyncs(
    server,
    docs.map(grant => grant.id),
    'due',
  );
}

export async function syncMany(
  server: Server,
  connectionIds: string[],
  cause: 'due' | 'opened',
): Promise<void> {
  await Promise.all(
    connectionIds.map(connectionId =>
      syncConnection(server, connectionId, cause, server.clock.now()).catch(
        error => logError('Sync failed', error, { connectionId }),
      ),
    ),
  );
}
