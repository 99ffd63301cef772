import type { billingRoutes } from '../../../src/domain/contract/billing';
import { AppError } from '../../../src/domain/errors';
import { STORE_NAMES } from '../../../src/domain/products';
import type { Handlers } from '../api/handler';
import { recordsOf } from '../store/documents';
import { derivePlan } from './derivePlan';
import { countsFor } from './entitlements';
import { accountTokenOf, purchasesOf } from './ledger';
import type { Purchase } from './purchase';
import { applyReceipt, planOf } from './receipts';
import { storeClosed } from './stores';

export const billingHandlers: Handlers<typeof billingRoutes> = {
  async 'billing.prepare'(server, { user, input: { store } }) {
    if (!server.stores?.[store]) {
      throw storeClosed(store);
    }
    const runningElsewhere = recordsOf<Purchase>(
      (await purchasesOf(server, user.uid).get()).docs,
    ).find(
      purchase =>
        purchase.store !== store &&
        countsFor(server, user.uid, purchase) &&
        derivePlan([purchase], null, server.clock.now()).subscriptionActive,
    );
    if (runningElsewhere) {
      throw new AppError(
        'conflict',
        `Your subscription is billed through ${
          STORE_NAMES[runningElsewhere.store]
        }. Change it there, so that you are not charged twice.`,
      );
    }
    return { accountToken: await accountTokenOf(server, user.uid) };
  },

  async 'billing.verify'(server, { user, input }) {
    await applyReceipt(server, input, user.uid);
    return { plan: await planOf(server, user.uid) };
  },
};
