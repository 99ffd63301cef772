import * as v from 'valibot';
import { PRODUCTS, type Receipt } from '../../../src/domain/products';
import { InstantSchema, readBody } from '../platforms/responses';
import type { Server } from '../server';
import { hashId } from '../store/documents';
import { seal } from '../store/vault';
import { callPlay } from './playClient';
import type { Statement } from './purchase';

const STATES_WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const PURCHASED = 0;
const TEST_PURCHASE = 0;

const AccountSchema = v.object({
  obfuscatedExternalAccountId: v.optional(v.string()),
});
const UnlockSchema = v.object({
  ...AccountSchema.entries,
  purchaseState: v.number(),
  acknowledgementState: v.optional(v.number()),
  purchaseType: v.optional(v.number()),
  orderId: v.optional(v.string(), ''),
});
const LineSchema = v.object({
  productId: v.string(),
  expiryTime: v.optional(InstantSchema),
  latestSuccessfulOrderId: v.optional(v.string()),
  autoRenewingPlan: v.optional(
    v.object({ autoRenewEnabled: v.optional(v.boolean()) }),
  ),
  deferredItemReplacement: v.optional(v.object({ productId: v.string() })),
});
const SubscriptionSchema = v.object({
  subscriptionState: v.pipe(
    v.string(),
    v.transform(state => state.replace('SUBSCRIPTION_STATE_', '')),
  ),
  acknowledgementState: v.optional(v.string()),
  lineItems: v.pipe(v.array(LineSchema), v.nonEmpty()),
  latestOrderId: v.optional(v.string(), ''),
  linkedPurchaseToken: v.optional(v.string()),
  testPurchase: v.optional(v.object({})),
  externalAccountIdentifiers: v.optional(AccountSchema),
  outOfAppPurchaseContext: v.optional(
    v.object({
      expiredExternalAccountIdentifiers: v.optional(AccountSchema),
      expiredPurchaseToken: v.optional(v.string()),
    }),
  ),
});

type Reading = Omit<Statement, 'purchaseId' | 'store'> & {
  acknowledgeAt?: string;
};

/** With no product id it is a subscription: Google names none when it tells of one. */
export type PlayReceipt = Pick<Receipt, 'token'> & { productId?: string };

export function playPurchaseId(token: string): string {
  return hashId('google', token);
}

async function readUnlock(
  server: Server,
  productId: string,
  tokenPath: string,
): Promise<Reading> {
  const statedAt = server.clock.now();
  const path = `products/${productId}/${tokenPath}`;
  const unlock = readBody(UnlockSchema, await callPlay(server, 'GET', path));
  return {
    isTest: unlock.purchaseType === TEST_PURCHASE,
    accountToken: unlock.obfuscatedExternalAccountId,
    payment: {
      id: unlock.orderId,
      productId,
      statedAt,
      sequence: statedAt,
      expiresAt: null,
      isVoid: unlock.purchaseState !== PURCHASED,
    },
    acknowledgeAt: unlock.acknowledgementState ? undefined : path,
  };
}

async function readSubscription(
  server: Server,
  tokenPath: string,
): Promise<Reading> {
  const statedAt = server.clock.now();
  const {
    subscriptionState: state,
    outOfAppPurchaseContext: earlier,
    ...subscription
  } = readBody(
    SubscriptionSchema,
    await callPlay(server, 'GET', `subscriptionsv2/${tokenPath}`),
  );
  // A deferred downgrade lists both products, and the new one has no expiry until it begins.
  const line = subscription.lineItems.reduce((last, next) =>
    (next.expiryTime ?? 0) > (last.expiryTime ?? 0) ? next : last,
  );
  const replacedToken =
    subscription.linkedPurchaseToken ?? earlier?.expiredPurchaseToken;
  return {
    isTest: !!subscription.testPurchase,
    accountToken: (
      subscription.externalAccountIdentifiers ??
      earlier?.expiredExternalAccountIdentifiers
    )?.obfuscatedExternalAccountId,
    payment: {
      id: line.latestSuccessfulOrderId ?? subscription.latestOrderId,
      productId: line.productId,
      statedAt,
      sequence: statedAt,
      expiresAt: line.expiryTime ?? null,
      isVoid: !STATES_WITH_ACCESS.includes(state),
    },
    renewal: {
      statedAt,
      willRenew: !!line.autoRenewingPlan?.autoRenewEnabled,
      graceUntil: state === 'IN_GRACE_PERIOD' ? line.expiryTime : undefined,
      nextProductId: line.deferredItemReplacement?.productId,
    },
    // The old plan stands until its replacement is paid for.
    replacesId:
      replacedToken && !state.startsWith('PENDING')
        ? playPurchaseId(replacedToken)
        : undefined,
    acknowledgeAt:
      subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
        ? `subscriptions/${line.productId}/${tokenPath}`
        : undefined,
  };
}

/** Asks Google how a purchase stands. Call `acknowledge` once it is stored, or Google refunds it in three days. */
export async function readReceipt(
  server: Server,
  { token, productId = '' }: PlayReceipt,
) {
  const tokenPath = `tokens/${encodeURIComponent(token)}`;
  const { acknowledgeAt, ...reading } = await (PRODUCTS.get(productId)
    ?.charge === 'unlock'
    ? readUnlock(server, productId, tokenPath)
    : readSubscription(server, tokenPath));
  const purchaseId = playPurchaseId(token);
  const statement: Statement = {
    ...reading,
    purchaseId,
    store: 'google',
    sealedReceipt: seal(server, purchaseId, {
      token,
      productId,
    } satisfies PlayReceipt),
  };
  return {
    statement,
    async acknowledge(): Promise<void> {
      if (acknowledgeAt && !reading.payment.isVoid) {
        await callPlay(server, 'POST', `${acknowledgeAt}:acknowledge`);
      }
    },
  };
}
