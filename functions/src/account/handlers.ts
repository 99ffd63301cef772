import type { accountRoutes } from '../../../src/domain/contract/account';
import type { Handlers } from '../api/handler';
import { workspaceRef } from '../store/documents';
import { deleteAccount } from './deleteAccount';
import { exportAccount, exportPage } from './exportData';
import { renameAccount } from './rename';
import { setUpAccount } from './setUp';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'account.setUp': setUpAccount,
  'account.rename': renameAccount,
  'account.export': exportAccount,
  'account.exportPage': exportPage,
  'account.delete': deleteAccount,
  async 'account.setTimeZone'(server, { input: { workspaceId, timeZone } }) {
    await workspaceRef(server, workspaceId).update({ timeZone });
  },
};
