import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { APP_STORE_NOTIFICATIONS_PATH } from '../../../functions/src/platforms/publicPaths';
import { STAND_IN_APP } from '../../serverSettings';
import { lazily, type Kit } from '../kit';
import { createStorefront, type Order, type StoreEvent } from './storefront';

const NOTIFICATION_TYPES: Record<StoreEvent, [type: string, subtype?: string]> =
  {
    buy: ['SUBSCRIBED', 'INITIAL_BUY'],
    renew: ['DID_RENEW'],
    cancel: ['DID_CHANGE_RENEWAL_STATUS', 'AUTO_RENEW_DISABLED'],
    grace: ['DID_FAIL_TO_RENEW', 'GRACE_PERIOD'],
    expire: ['EXPIRED', 'VOLUNTARY'],
    refund: ['REFUND'],
  };

const chain = lazily(async () =>
  (await import('./appleChain')).createAppleChain(),
);
const environmentOf = ({ isTest }: Order) =>
  isTest ? 'Sandbox' : 'Production';

export function appStoreStandIn(kit: Kit) {
  let signedDate = 0;
  async function sign(payload: object) {
    signedDate = Math.max(kit.now(), signedDate + 1);
    const dated = { ...payload, signedDate };
    return (await chain()).sign(dated);
  }

  const transactionOf = (order: Order) =>
    sign({
      environment: environmentOf(order),
      bundleId: order.appId,
      transactionId: order.id,
      originalTransactionId: order.chainId,
      productId: order.productId,
      type: order.expiresAt ? 'Auto-Renewable Subscription' : 'Non-Consumable',
      appAccountToken: order.accountToken,
      purchaseDate: order.purchasedAt,
      expiresDate: order.expiresAt,
      revocationDate: order.refundedAt,
      isUpgraded: order.isSuperseded,
    });
  const renewalOf = (order: Order) =>
    sign({
      environment: environmentOf(order),
      originalTransactionId: order.chainId,
      productId: order.productId,
      autoRenewProductId: order.nextProductId ?? order.productId,
      autoRenewStatus: order.isCancelled ? 0 : 1,
      gracePeriodExpiresDate: order.graceUntil,
    });

  const { control } = createStorefront(kit, {
    store: 'apple',
    notificationsPath: APP_STORE_NOTIFICATIONS_PATH,
    keepsChain: true,
    tokenOf: transactionOf,
    async notificationOf(order, event) {
      const [notificationType, subtype] =
        event === 'buy' && !order.expiresAt
          ? ['ONE_TIME_CHARGE']
          : NOTIFICATION_TYPES[event];
      const data = {
        environment: environmentOf(order),
        bundleId: order.appId,
        appAppleId: order.isTest ? undefined : STAND_IN_APP.appleId,
        signedTransactionInfo: await transactionOf(order),
        signedRenewalInfo: order.expiresAt && (await renewalOf(order)),
      };
      return {
        body: {
          signedPayload: await sign({
            notificationType,
            subtype,
            notificationUUID: randomUUID(),
            version: '2.0',
            data,
          }),
        },
      };
    },
  });

  const router = Router().get('/stores/apple-root', async (_, response) =>
    response.send((await chain()).root),
  );
  return { router, control };
}
