import type { connectionRoutes } from '../../../src/domain/contract/connections';
import { countsTowardLimit } from '../../../src/domain/plans';
import type { Handlers } from '../api/handler';
import { listPlatforms } from '../platforms/registry';
import { readOwnedConnections } from './accountLimit';
import { disconnect } from './disconnect';
import { beginSignIn, finishSignIn } from './signIn';

export const connectionHandlers: Handlers<typeof connectionRoutes> = {
  'connections.begin': beginSignIn,
  'connections.finish': finishSignIn,
  'connections.disconnect': (server, { input }) =>
    disconnect(server, input.workspaceId, input.connectionId),
  async 'connections.countElsewhere'(server, { workspace }) {
    const owned = await readOwnedConnections(server, workspace.ownerId);
    return {
      count: owned.filter(
        other => other.workspaceId !== workspace.id && countsTowardLimit(other),
      ).length,
    };
  },
  'platforms.list': async server => ({
    platforms: await listPlatforms(server),
  }),
};
