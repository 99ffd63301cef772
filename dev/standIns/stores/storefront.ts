import { randomInt } from 'node:crypto';
import { isAtLeast } from '../../../src/domain/plans';
import { PRODUCTS, type Receipt } from '../../../src/domain/products';
import type { Store } from '../../../src/domain/records/account';
import { DAY_MS } from '../../../src/domain/time';
import { PUBLIC_URL, STAND_IN_APP } from '../../serverSettings';
import { mustFind, type Kit } from '../kit';

const MONTH_MS = 30 * DAY_MS;
const GRACE_MS = 6 * DAY_MS;

/** An unlock, or one period of a subscription. */
export type Order = {
  id: string;
  /** Shared by the periods of one subscription. */
  chainId: string;
  replacesChainId?: string;
  appId: string;
  productId: string;
  nextProductId?: string;
  accountToken?: string;
  purchasedAt: number;
  expiresAt?: number;
  graceUntil?: number;
  refundedAt?: number;
  isCancelled?: boolean;
  isSuperseded?: boolean;
  isPending?: boolean;
  isTest?: boolean;
  isFinished?: boolean;
  isAcknowledged?: boolean;
};

export type StoreEvent =
  | 'buy'
  | 'renew'
  | 'cancel'
  | 'grace'
  | 'expire'
  | 'refund';
type Notification = { body: object; headers?: Record<string, string> };

/** How one store words what both do. */
type Dialect = {
  store: Store;
  notificationsPath: string;
  /** Whether a change of plan continues the subscription, or starts one that replaces it. */
  keepsChain: boolean;
  tokenOf(order: Order): Promise<string>;
  notificationOf(order: Order, event: StoreEvent): Promise<Notification>;
};

const newOrderId = () => String(randomInt(2 ** 47));
const tierOf = ({ productId }: Pick<Order, 'productId'>) =>
  mustFind(PRODUCTS, productId).tier;
const isSubscription = ({ productId }: Pick<Order, 'productId'>) =>
  mustFind(PRODUCTS, productId).charge === 'monthly';

/** The part of a store that both share: what each shopper has bought, and what becomes of it. */
export function createStorefront(kit: Kit, dialect: Dialect) {
  const shoppers = kit.state(
    `${dialect.store} orders`,
    new Map<string, Order[]>(),
  );
  const interruptions = new Map<string, 'cancelled' | 'pending'>();
  const ordersOf = (shopper: string) => shoppers.get(shopper) ?? [];
  const isOwned = (order: Order) =>
    !order.refundedAt &&
    !order.isSuperseded &&
    (order.graceUntil ?? order.expiresAt ?? Infinity) > kit.now();
  const receiptOf = async (order: Order): Promise<Receipt> => ({
    store: dialect.store,
    productId: order.productId,
    token: await dialect.tokenOf(order),
  });

  function place(
    shopper: string,
    productId: string,
    traits: Partial<Order>,
  ): Order {
    const id = newOrderId();
    const purchasedAt = Math.max(
      kit.now(),
      (ordersOf(shopper).at(-1)?.purchasedAt ?? 0) + 1,
    );
    const order = {
      id,
      chainId: id,
      appId: STAND_IN_APP.id,
      productId,
      purchasedAt,
      expiresAt: isSubscription({ productId })
        ? purchasedAt + MONTH_MS
        : undefined,
      ...traits,
    };
    shoppers.set(shopper, [...ordersOf(shopper), order]);
    return order;
  }

  /** An upgrade applies at once, and a downgrade at the next renewal. */
  function subscribe(
    shopper: string,
    productId: string,
    traits: Partial<Order>,
  ): Order {
    const last = ordersOf(shopper).findLast(isSubscription);
    if (!last || !(dialect.keepsChain || isOwned(last))) {
      return place(shopper, productId, traits);
    }
    const isDeferred =
      isOwned(last) && isAtLeast(tierOf(last), tierOf({ productId }));
    if (isDeferred && dialect.keepsChain) {
      return Object.assign(last, { nextProductId: productId });
    }
    last.isSuperseded = isOwned(last);
    return place(shopper, isDeferred ? last.productId : productId, {
      ...(dialect.keepsChain
        ? { chainId: last.chainId }
        : { replacesChainId: last.chainId }),
      ...(isDeferred && {
        expiresAt: last.expiresAt,
        nextProductId: productId,
      }),
      ...traits,
    });
  }

  function undergo(shopper: string, order: Order, event: StoreEvent): Order {
    const now = kit.now();
    if (event === 'renew') {
      const {
        chainId,
        replacesChainId,
        accountToken,
        isTest,
        expiresAt = now,
      } = order;
      return place(shopper, order.nextProductId ?? order.productId, {
        chainId,
        replacesChainId,
        accountToken,
        isTest,
        isAcknowledged: true,
        expiresAt: Math.max(now, expiresAt) + MONTH_MS,
      });
    }
    const changes: Record<typeof event, Partial<Order>> = {
      buy: { isPending: false },
      cancel: { isCancelled: true },
      grace: { expiresAt: now, graceUntil: now + GRACE_MS },
      expire: { expiresAt: now, graceUntil: undefined, isCancelled: true },
      refund: { refundedAt: now },
    };
    return Object.assign(order, changes[event]);
  }

  /** Makes it happen to the shopper's last order of a product, and gives the notification without sending it. */
  function change(
    shopper: string,
    productId: string,
    event: StoreEvent,
  ): Promise<Notification> {
    const order = mustFind(
      new Map(ordersOf(shopper).map(placed => [placed.productId, placed])),
      productId,
    );
    return dialect.notificationOf(undergo(shopper, order, event), event);
  }

  /** Gives the status that the server answered with. */
  async function deliver({ body, headers }: Notification): Promise<number> {
    const response = await fetch(
      kit.locate(PUBLIC_URL + dialect.notificationsPath),
      {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      },
    );
    return response.status;
  }

  return {
    lastOrderIn: (chainId: string) =>
      [...shoppers.values()]
        .flat()
        .findLast(order => order.chainId === chainId),
    control: {
      change,
      deliver,
      shoppers: () => [...shoppers.keys()],
      orders: ordersOf,
      announce: async (shopper: string, productId: string, event: StoreEvent) =>
        deliver(await change(shopper, productId, event)),
      /** The shopper's next try at this product ends without a payment. */
      interrupt(
        shopper: string,
        productId: string,
        outcome: 'cancelled' | 'pending',
      ) {
        interruptions.set(shopper + productId, outcome);
      },
      async buy(
        shopper: string,
        productId: string,
        traits: Partial<Order> = {},
      ) {
        const interruption = interruptions.get(shopper + productId);
        interruptions.delete(shopper + productId);
        const held = ordersOf(shopper).find(
          order => order.productId === productId && isOwned(order),
        );
        return (
          interruption ??
          receiptOf(
            isSubscription({ productId })
              ? subscribe(shopper, productId, traits)
              : held ?? place(shopper, productId, traits),
          )
        );
      },
      owned(shopper: string) {
        const latest = new Map(
          ordersOf(shopper).map(order => [order.chainId, order]),
        );
        return Promise.all(
          [...latest.values()].filter(isOwned).map(async order => ({
            receipt: await receiptOf(order),
            isFinished: !!order.isFinished,
          })),
        );
      },
      finish(shopper: string, productId: string) {
        ordersOf(shopper)
          .filter(order => order.productId === productId)
          .forEach(order => (order.isFinished = true));
      },
    },
  };
}

export type Storefront = ReturnType<typeof createStorefront>['control'];
