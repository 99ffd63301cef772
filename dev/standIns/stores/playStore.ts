import { Router } from 'express';
import { PLAY_NOTIFICATIONS_PATH } from '../../../functions/src/platforms/publicPaths';
import { HOUR_MS } from '../../../src/domain/time';
import { PUBLIC_URL, STAND_IN_APP } from '../../serverSettings';
import { isoTime, secret, tokenOf, type Kit } from '../kit';
import { createSigner } from '../signer';
import { createStorefront, type Order, type StoreEvent } from './storefront';

const PURCHASES =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:appId/purchases';
const SUBSCRIPTION_EVENTS = {
  renew: 2,
  cancel: 3,
  buy: 4,
  grace: 6,
  expire: 13,
};

const serviceAccount = createSigner();
const google = createSigner();

function stateOf(order: Order, now: number): string {
  if (order.isPending) {
    return 'PENDING';
  }
  if ((order.graceUntil ?? order.expiresAt ?? 0) <= now) {
    return order.isCancelled ? 'EXPIRED' : 'ON_HOLD';
  }
  if (order.graceUntil) {
    return 'IN_GRACE_PERIOD';
  }
  // A refunded or replaced subscription can still read as active.
  return order.isCancelled ? 'CANCELED' : 'ACTIVE';
}

function subscriptionOf(order: Order, now: number) {
  const next = order.nextProductId
    ? { productId: order.nextProductId }
    : undefined;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${stateOf(order, now)}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${
      order.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'
    }`,
    linkedPurchaseToken: order.replacesChainId,
    testPurchase: order.isTest ? {} : undefined,
    externalAccountIdentifiers: order.accountToken && {
      obfuscatedExternalAccountId: order.accountToken,
    },
    lineItems: [
      ...(next ? [next] : []),
      {
        productId: order.productId,
        expiryTime: isoTime(order.graceUntil ?? order.expiresAt ?? 0),
        latestSuccessfulOrderId: `GPA.${order.id}`,
        autoRenewingPlan: order.isCancelled ? {} : { autoRenewEnabled: true },
        deferredItemReplacement: next,
      },
    ],
  };
}

function unlockOf(order: Order) {
  return {
    orderId: `GPA.${order.id}`,
    purchaseState: order.isPending ? 2 : Number(!!order.refundedAt),
    acknowledgementState: Number(!!order.isAcknowledged),
    purchaseType: order.isTest ? 0 : undefined,
    obfuscatedExternalAccountId: order.accountToken,
  };
}

function newsOf(
  { id, chainId: purchaseToken, productId, expiresAt }: Order,
  event: StoreEvent,
) {
  if (event === 'refund') {
    return {
      voidedPurchaseNotification: {
        purchaseToken,
        orderId: `GPA.${id}`,
        productType: expiresAt ? 1 : 2,
      },
    };
  }
  return expiresAt
    ? {
        subscriptionNotification: {
          purchaseToken,
          notificationType: SUBSCRIPTION_EVENTS[event],
        },
      }
    : {
        oneTimeProductNotification: {
          purchaseToken,
          sku: productId,
          notificationType: 1,
        },
      };
}

export function playStoreStandIn(kit: Kit) {
  const accessTokens = new Map<string, number>();
  const { control, lastOrderIn } = createStorefront(kit, {
    store: 'google',
    notificationsPath: PLAY_NOTIFICATIONS_PATH,
    keepsChain: false,
    tokenOf: async order => order.chainId,
    async notificationOf(order, event) {
      const sender = await google.sign(
        {
          iss: 'https://accounts.google.com',
          aud: PUBLIC_URL + PLAY_NOTIFICATIONS_PATH,
          email: STAND_IN_APP.serviceAccount,
          email_verified: true,
        },
        kit.now(),
      );
      return {
        headers: { authorization: `Bearer ${sender}` },
        body: {
          message: {
            data: btoa(
              JSON.stringify({
                packageName: order.appId,
                ...newsOf(order, event),
              }),
            ),
          },
        },
      };
    },
  });

  const router = Router();
  router.get('/stores/play-key', async (_, response) =>
    response.send(await serviceAccount.privateKey()),
  );
  router.get('/www.googleapis.com/oauth2/v3/certs', async (_, response) =>
    response.json(await google.publicKeys()),
  );

  router.post(
    '/oauth2.googleapis.com/token',
    async ({ body }, response, next) => {
      if (body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer') {
        return next();
      }
      const claims = await serviceAccount.read(body.assertion, {
        issuer: STAND_IN_APP.serviceAccount,
        audience: 'https://oauth2.googleapis.com/token',
        currentDate: new Date(kit.now()),
      });
      if (
        claims?.scope !== 'https://www.googleapis.com/auth/androidpublisher'
      ) {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      const token = secret();
      accessTokens.set(token, kit.now() + HOUR_MS);
      response.json({
        access_token: token,
        expires_in: 3599,
        token_type: 'Bearer',
      });
    },
  );

  router.all(
    `${PURCHASES}/:kind{/:productId}/tokens/:call`,
    kit.watch(({ params }) => String(params.call).split(':')[0]),
    (request, response) => {
      const { appId, kind, productId, call } = request.params;
      const [token = '', verb] = String(call).split(':');
      const order = lastOrderIn(token);
      const isAcknowledging =
        request.method === 'POST' && verb === 'acknowledge';
      const subscriptions = isAcknowledging
        ? 'subscriptions'
        : 'subscriptionsv2';
      if ((accessTokens.get(tokenOf(request)) ?? 0) <= kit.now()) {
        response.status(401).json({ error: { status: 'UNAUTHENTICATED' } });
      } else if (
        !order ||
        order.appId !== appId ||
        (productId ?? order.productId) !== order.productId ||
        kind !== (order.expiresAt ? subscriptions : 'products')
      ) {
        response.status(400).json({ error: { message: 'Invalid Value' } });
      } else if (isAcknowledging) {
        order.isAcknowledged = true;
        response.sendStatus(204);
      } else {
        response.json(
          order.expiresAt ? subscriptionOf(order, kit.now()) : unlockOf(order),
        );
      }
    },
  );

  return { router, control };
}
