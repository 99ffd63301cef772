import type { connectionRoutes } from '../../../src/domain/contract/connections';
import type { Handlers } from '../api/handler';
import { disconnect } from './disconnect';
import { beginSignIn, finishSignIn } from './signIn';

export const connectionHandlers: Handlers<typeof connectionRoutes> = {
  'connections.begin': beginSignIn,
  'connections.finish': finishSignIn,
  'connections.disconnect': (server, { input }) =>
    disconnect(server, input.workspaceId, input.connectionId),
};
