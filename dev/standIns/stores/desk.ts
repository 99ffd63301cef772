import { Router } from 'express';
import { html, page } from '../html';
import type { StoreEvent, Storefront } from './storefront';

const SUBSCRIPTION_EVENTS: StoreEvent[] = [
  'renew',
  'grace',
  'cancel',
  'expire',
  'refund',
];

/** Lets a developer do to a purchase what its store might. */
export function purchasesPage(stores: Record<string, Storefront>): Router {
  const forms = () =>
    Object.entries(stores).flatMap(([store, storefront]) =>
      storefront.shoppers().flatMap(shopper =>
        [
          ...new Map(
            storefront.orders(shopper).map(order => [order.chainId, order]),
          ).values(),
        ].map(
          ({ productId, expiresAt }) => html`<form
            method="post"
            action="/purchases/${store}/${shopper}/${productId}"
          >
            <p>
              <b>${productId}</b> at ${store}, bought by ${shopper.slice(0, 8)}
            </p>
            ${(expiresAt ? SUBSCRIPTION_EVENTS : ['refund']).map(
              event =>
                html`<button name="event" value="${event}">${event}</button>`,
            )}
          </form>`,
        ),
      ),
    );

  return Router()
    .get('/purchases', (_, response) =>
      response.send(
        page(
          'Purchases',
          html`<p>Plans bought in the app appear here.</p>
            ${forms()}`,
        ),
      ),
    )
    .post(
      '/purchases/:store/:shopper/:productId',
      async ({ params, body }, response) => {
        await stores[params.store]?.announce(
          params.shopper,
          params.productId,
          body.event,
        );
        response.redirect(303, '/purchases');
      },
    );
}
