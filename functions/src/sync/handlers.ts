import type { syncRoutes } from '../../../src/domain/contract/sync';
import { MANUAL_REFRESH_GAP_MS } from '../../../src/domain/limits';
import { isPaidFor } from '../../../src/domain/plans';
import type { Handlers } from '../api/handler';
import { grants, type Grant } from '../connections/grants';
import type { Server } from '../server';
import { recordsOf } from '../store/documents';
import { queueSyncs } from './queue';
import { wantsSync } from './schedule';
import { summarizeWorkspaces } from './summary';
import { syncConnection } from './syncConnection';

async function grantsIn(server: Server, workspaceId: string) {
  return recordsOf<Grant & { id: string }>(
    (await grants(server).where('workspaceId', '==', workspaceId).get()).docs,
  );
}

export const syncHandlers: Handlers<typeof syncRoutes> = {
  'sync.summary': summarizeWorkspaces,

  async 'sync.open'(server, { workspace }) {
    const now = server.clock.now();
    if (isPaidFor(workspace, now)) {
      const stale = (await grantsIn(server, workspace.id)).filter(grant =>
        wantsSync(grant, 'opened', now),
      );
      await queueSyncs(
        server,
        stale.map(grant => grant.id),
        'opened',
      );
    }
    return { serverTime: now };
  },

  async 'sync.refresh'(server, { workspace }) {
    const askedAt = server.clock.now();
    await Promise.all(
      (
        await grantsIn(server, workspace.id)
      ).map(async grant => {
        await server.clock.sleep(
          Math.max(
            0,
            grant.manualSyncAt + MANUAL_REFRESH_GAP_MS - server.clock.now(),
          ),
        );
        await syncConnection(server, grant.id, 'manual', askedAt);
      }),
    );
  },
};
