import type { Remote } from '../dev/standIns/remote';
import type { Storefront } from '../dev/standIns/stores/storefront';
import type { Billing, StorePurchase } from '../src/device/billing';
import type { KeyValueStorage } from '../src/device/storage';
import { PRODUCTS, type Receipt } from '../src/domain/products';
import type { Store } from '../src/domain/records/account';

const PRICES = {
  starter: { unlock: 9.99, monthly: 4.99 },
  pro: { unlock: 29.99, monthly: 12.99 },
  elite: { unlock: 79.99, monthly: 39.99 },
};
const SHOPPER_KEY = 'stand-in store account';

/**
 * Fixed tiers that cost nothing. Receipts come from a stand-in store, so the server checks them as
 * it would real ones. The phone counts as signed in to the store as whoever last bought on it.
 */
export function fixedTierBilling(
  store: Store,
  storefront: Remote<Pick<Storefront, 'buy' | 'owned' | 'finish'>>,
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
): Billing {
  const purchaseOf = (
    shopper: string,
    receipt: Receipt,
    isFinished = false,
  ): StorePurchase => ({
    receipt,
    isFinished,
    finish: () => storefront.finish(shopper, receipt.productId),
  });

  async function owned() {
    const shopper = await storage.getItem(SHOPPER_KEY);
    return shopper
      ? (await storefront.owned(shopper)).map(({ receipt, isFinished }) =>
          purchaseOf(shopper, receipt, isFinished),
        )
      : [];
  }

  return {
    getProducts: async () =>
      [...PRODUCTS].map(([id, { tier, charge }]) => {
        const price = PRICES[tier][charge];
        return { id, store, price, currency: 'USD', displayPrice: `$${price}` };
      }),
    async purchase(productId, accountToken) {
      await storage.setItem(SHOPPER_KEY, accountToken);
      const outcome = await storefront.buy(accountToken, productId, {
        accountToken,
      });
      return typeof outcome === 'string'
        ? outcome
        : purchaseOf(accountToken, outcome);
    },
    restore: owned,
    currentEntitlement: owned,
  };
}
