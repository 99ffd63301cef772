/** A creator's dealings with one stand-in store, as their phone would have them. */
export async function shopAt(standIns, creator, store = 'apple') {
  const storefront = store === 'apple' ? standIns.appStore : standIns.playStore;
  const { accountToken } = await creator.api('billing.prepare', { store });
  const pay = (productId, traits = {}) =>
    storefront.buy(accountToken, productId, { accountToken, ...traits });
  const verify = async receipt =>
    (await creator.api('billing.verify', receipt)).plan;

  return {
    pay,
    verify,
    accountToken,
    storefront,
    /** Pays and verifies each in turn, and gives the receipts. */
    async buy(...productIds) {
      const receipts = [];
      for (const productId of productIds) {
        receipts.push(await pay(productId));
        await verify(receipts.at(-1));
      }
      return receipts;
    },
    announce: (productId, event) =>
      storefront.announce(accountToken, productId, event),
    change: (productId, event) =>
      storefront.change(accountToken, productId, event),
    interrupt: (productId, outcome) =>
      storefront.interrupt(accountToken, productId, outcome),
    orders: () => storefront.orders(accountToken),
  };
}
