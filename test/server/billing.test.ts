import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect } from 'vitest';
import { createAppleChain } from '../../dev/standIns/stores/appleChain';
import { grantPlan } from '../../functions/src/billing/entitlements';
import { releasePurchases } from '../../functions/src/billing/ledger';
import { planOf, reviewEndedPlans } from '../../functions/src/billing/receipts';
import { isSubscribed } from '../../src/domain/plans';
import { DAY_MS } from '../../src/domain/time';
import { shopAt } from '../support/shopper';
import { test } from './fixtures';

async function newShopper(world, store) {
  const creator = await world.signUp({ tier: 'none' });
  const plan = () => planOf(world.server, creator.id);
  return {
    ...creator,
    ...(await shopAt(world.standIns, creator, store)),
    plan,
    async activeTier() {
      const current = await plan();
      return isSubscribed(current, world.clock.now()) ? current.tier : 'none';
    },
  };
}

const refusal = attempt =>
  attempt.then(
    () => 'accepted',
    error => error.code,
  );

describe.each(['apple', 'google'])('%s', store => {
  test('a plan follows its subscription through upgrade, downgrade, renewal, grace, expiry and refund', async ({
    world,
  }) => {
    const shopper = await newShopper(world, store);
    await shopper.buy('starter_unlock');
    expect(await shopper.plan()).toMatchObject({
      tier: 'starter',
      unlockPurchased: true,
      subscriptionActive: false,
    });
    await shopper.buy('starter_monthly', 'pro_unlock');
    expect(await shopper.activeTier()).toBe('starter');
    await shopper.buy('pro_monthly');
    expect(await shopper.activeTier()).toBe('pro');
    expect((await world.db.doc(`users/${shopper.id}`).get()).get('tier')).toBe(
      'pro',
    );

    await shopper.buy('starter_monthly');
    expect(await shopper.announce('pro_monthly', 'buy')).toBe(200);
    expect(await shopper.plan()).toMatchObject({
      tier: 'pro',
      subscription: { renewsAs: 'starter' },
    });
    world.clock.advance(31 * DAY_MS);
    expect(await shopper.activeTier()).toBe('none');
    await shopper.announce('pro_monthly', 'renew');
    expect(await shopper.activeTier()).toBe('starter');

    await shopper.announce('starter_monthly', 'grace');
    expect(await shopper.activeTier()).toBe('starter');
    expect((await shopper.plan()).subscription.isInGrace).toBe(true);
    await shopper.announce('starter_monthly', 'expire');
    expect(await shopper.plan()).toMatchObject({
      tier: 'pro',
      subscriptionActive: false,
    });

    const [savedBeforeRefund] = await shopper.buy('pro_monthly');
    await shopper.announce('pro_monthly', 'cancel');
    expect(await shopper.activeTier()).toBe('pro');
    await shopper.announce('pro_monthly', 'refund');
    await shopper.verify(savedBeforeRefund);
    expect(await shopper.activeTier()).toBe('none');
    await shopper.announce('pro_unlock', 'refund');
    expect((await shopper.plan()).tier).toBe('starter');
  });

  test.for([
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ])(
    'notifications in the order %i %i %i, and repeated, end the same way',
    async (order, { world }) => {
      for (const [events, tier] of [
        [['buy', 'grace', 'renew'], 'pro'],
        [['buy', 'renew', 'refund'], 'none'],
        [['renew', 'grace', 'expire'], 'none'],
      ]) {
        const shopper = await newShopper(world, store);
        await shopper.buy('pro_unlock');
        await shopper.pay('pro_monthly');
        const notifications = [];
        for (const event of events) {
          notifications.push(await shopper.change('pro_monthly', event));
        }
        for (const index of [...order, order[0]]) {
          expect(await shopper.storefront.deliver(notifications[index])).toBe(
            200,
          );
        }
        expect(await shopper.activeTier()).toBe(tier);
      }
    },
  );

  test('a receipt for another app, or one made up, grants nothing', async ({
    world,
  }) => {
    const shopper = await newShopper(world, store);
    const foreign = await shopper.pay('elite_unlock', {
      appId: 'test.another',
    });
    expect(await refusal(shopper.verify(foreign))).toBe('refused');
    expect(
      await refusal(shopper.verify({ ...foreign, token: 'made.up.token' })),
    ).toBe('refused');
    expect(await refusal(shopper.verify({ ...foreign, token: '..' }))).toBe(
      'invalid',
    );
    await shopper.announce('elite_unlock', 'buy');
    expect((await shopper.plan()).tier).toBe('none');
  });

  test('a receipt is worth what the store says, not what the phone claims', async ({
    world,
  }) => {
    const shopper = await newShopper(world, store);
    await shopper.buy('elite_unlock');
    await shopper.verify({
      ...(await shopper.pay('starter_monthly')),
      productId: 'elite_monthly',
    });
    expect(await shopper.activeTier()).toBe('starter');
  });

  test('a purchase serves one user, until that user’s claims are released', async ({
    world,
  }) => {
    const [buyer, other] = [
      await newShopper(world, store),
      await newShopper(world, store),
    ];
    const receipt = await buyer.pay('pro_unlock');
    expect(await refusal(other.verify(receipt))).toBe('conflict');
    await buyer.verify(receipt);
    expect(await refusal(other.verify(receipt))).toBe('conflict');
    expect((await buyer.verify(receipt)).tier).toBe('pro');

    const redeemedCode = await buyer.pay('starter_unlock', {
      accountToken: undefined,
    });
    const outcomes = await Promise.all(
      [buyer, other].map(({ verify }) => refusal(verify(redeemedCode))),
    );
    expect(outcomes.sort()).toEqual(['accepted', 'conflict']);

    await releasePurchases(world.server, buyer.id);
    expect((await other.verify(receipt)).tier).toBe('pro');
  });

  test('test purchases count only for reviewers', async ({ world }) => {
    const shopper = await newShopper(world, store);
    const receipt = await shopper.pay('elite_unlock', { isTest: true });
    await expect(shopper.verify(receipt)).rejects.toThrow(/Test purchases/);
    expect(await shopper.announce('elite_unlock', 'buy')).toBe(200);
    expect((await shopper.plan()).tier).toBe('none');
    world.server.reviewerIds = [shopper.id];
    expect((await shopper.verify(receipt)).tier).toBe('elite');
  });

  test('nothing is sold through a second store, or one that is not configured', async ({
    world,
  }) => {
    const shopper = await newShopper(world, store);
    await shopper.buy('pro_monthly');
    await expect(
      shopper.api('billing.prepare', {
        store: store === 'apple' ? 'google' : 'apple',
      }),
    ).rejects.toThrow(/charged twice/);
    world.server.stores = {};
    await expect(shopper.api('billing.prepare', { store })).rejects.toThrow(
      /unavailable/,
    );
  });
});

test('an unsigned, altered or self-signed Apple receipt or notification grants nothing', async ({
  world,
}) => {
  const shopper = await newShopper(world, 'apple');
  const receipt = await shopper.pay('starter_unlock');
  const claims = { ...decodeJwt(receipt.token), productId: 'elite_unlock' };
  const [header, , signature] = receipt.token.split('.');
  const stranger = await createAppleChain();
  for (const token of [
    new UnsecuredJWT(claims).encode(),
    new UnsecuredJWT({ ...claims, environment: 'Xcode' }).encode(),
    [
      header,
      Buffer.from(JSON.stringify(claims)).toString('base64url'),
      signature,
    ].join('.'),
    await stranger.sign(claims),
  ]) {
    expect(await refusal(shopper.verify({ ...receipt, token }))).toBe(
      'refused',
    );
  }
  const { body } = await shopper.change('starter_unlock', 'buy');
  const signedPayload = await stranger.sign(decodeJwt(body.signedPayload));
  expect(await shopper.storefront.deliver({ body: { signedPayload } })).toBe(
    422,
  );
  expect(await shopper.storefront.deliver({ body: {} })).toBe(422);
  expect((await shopper.plan()).tier).toBe('none');
});

test('a Play purchase is acknowledged once paid and stored, and an outage loses nothing', async ({
  world,
}) => {
  const shopper = await newShopper(world, 'google');
  const unlock = await shopper.pay('pro_unlock', { isPending: true });
  expect((await shopper.verify(unlock)).tier).toBe('none');
  expect(shopper.orders()[0].isAcknowledged).toBeUndefined();
  await shopper.announce('pro_unlock', 'buy');

  const monthly = await shopper.pay('pro_monthly');
  world.standIns.traffic.inject({
    account: monthly.token,
    path: ':acknowledge',
    status: 503,
  });
  expect(await refusal(shopper.verify(monthly))).toBe('unavailable');
  await shopper.verify(monthly);
  expect(await shopper.activeTier()).toBe('pro');
  expect(shopper.orders().map(order => order.isAcknowledged)).toEqual([
    true,
    true,
  ]);

  const { body } = await shopper.change('pro_monthly', 'refund');
  expect(await shopper.storefront.deliver({ body })).toBe(422);
  expect(await shopper.activeTier()).toBe('pro');
});

test('the sweep falls back from an ended grant, and finds a Play renewal that was never announced', async ({
  world,
}) => {
  const shopper = await newShopper(world, 'google');
  await shopper.buy('starter_unlock', 'starter_monthly');
  const now = world.clock.now();
  await grantPlan(
    world.server,
    shopper.id,
    { tier: 'elite', expiresAt: now + DAY_MS },
    now,
  );
  expect(await shopper.activeTier()).toBe('elite');

  world.clock.advance(2 * DAY_MS);
  await reviewEndedPlans(world.server);
  expect(await shopper.activeTier()).toBe('starter');

  await shopper.change('starter_monthly', 'renew');
  world.clock.advance(30 * DAY_MS);
  await reviewEndedPlans(world.server);
  expect(await shopper.activeTier()).toBe('starter');
});
