import type { accountRoutes } from '../../../src/domain/contract/account';
import type { Handlers } from '../api/handler';
import { workspaceRef } from '../store/documents';
import { renameAccount } from './rename';
import { setUpAccount } from './setUp';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'account.setUp': setUpAccount,
  'account.rename': renameAccount,
  async 'account.setTimeZone'(server, { input: { workspaceId, timeZone } }) {
    await workspaceRef(server, workspaceId).update({ timeZone });
  },
};
