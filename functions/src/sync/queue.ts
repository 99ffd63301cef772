import { error as logError } from 'firebase-functions/logger';
import { chunk } from '../../../src/domain/lists';
import { grants } from '../connections/grants';
import type { Server } from '../server';
import { idsOf } from '../store/documents';
import { queueAll } from '../store/queueDue';
import { syncConnection } from './syncConnection';

/** A sync mostly waits on its platform, so one instance runs many. */
const SYNCS_PER_TASK = 20;

export async function queueSyncs(
  server: Server,
  ids: string[],
  cause: 'due' | 'opened',
): Promise<void> {
  await queueAll(
    server,
    chunk(ids, SYNCS_PER_TASK).map(connectionIds => ({
      kind: 'sync',
      connectionIds,
      cause,
    })),
  );
}

export async function queueDueSyncs(server: Server): Promise<void> {
  const due = grants(server).where('nextSyncAt', '<=', server.clock.now());
  await queueSyncs(server, await idsOf(due), 'due');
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
