import { putEntitlement } from '../../functions/src/billing/entitlements';

/** Sets a plan directly, with no purchase behind it. */
export const writeEntitlement = (server, userId, plan) =>
  server.db.runTransaction(transaction =>
    putEntitlement(server, transaction, userId, plan),
  );
