import type { accountRoutes } from '../../../src/domain/contract/account';
import type { Handlers } from '../api/handler';
import { setUpAccount } from './setUp';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'account.setUp': setUpAccount,
};
