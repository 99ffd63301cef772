import { emulatedBackend, paidPlan } from '../../dev/actors';
import { addClientWorkspace } from '../support/clientWorkspace';
import { writeEntitlement } from '../support/entitlements';
import { uniqueName } from '../support/names';
import { shopAt } from '../support/shopper';
import { answerConsent } from './consent';
import { expect, signUp, standIns, test } from './fixtures';

test('acceptance 3: Starter with three accounts meets the Paywall on Connect, and nothing is connected', async ({
  app,
  page,
}) => {
  const creator = await signUp({ tier: 'starter' });
  for (const platformKey of ['youtube', 'patreon', 'twitch']) {
    await creator.addAccount(platformKey);
  }
  await app.signIn(creator);
  await app.openFromSettings('Connections');
  await expect(app.text('3 of 3 accounts used')).toBeVisible();
  await app.button('Connect Mastodon').click();

  await expect(app.text('Room for every account')).toBeVisible();
  await expect(app.choice(/^Starter, current plan/)).not.toBeChecked();
  await expect(
    app.choice('Pro, Up to 15 accounts, $29.99 once plus $12.99 a month'),
  ).toBeChecked();
  await expect(app.text('$42.98 today')).toBeVisible();
  await app.inspect('paywall');
  await page.setViewportSize({ width: 320, height: 700 });
  await app.button('Restore').click();
  await expect(app.text('no purchases to restore')).toBeInViewport();
  await app.inspect('paywall-narrow');
  await app.button('Close').click();
  await expect(app.text('3 of 3 accounts used')).toBeVisible();
  await app.inspect('connections-narrow');
  await expect(app.sheet('Connect Mastodon')).toBeHidden();
  expect(await creator.stored('connections')).toHaveLength(3);
});

test('a whole life: sign up, buy Starter, meet the limit, upgrade, lapse, restore and refund', async ({
  app,
  page,
}) => {
  async function allow(used) {
    await answerConsent(app, 'frameandfield');
    await expect(app.text(`${used} accounts used`)).toBeVisible();
  }
  await page.goto('/');
  await app.button('New here? Create an account').click();
  await app.field('Name').fill('Ada Lane');
  await app.field('Email').fill(`${uniqueName()}@demo.test`);
  await app.field('Password').fill('long enough');
  await app.button('Create account').click();

  await app.openFromSettings('Connections');
  await app.button('Connect Discord').click();
  await expect(app.text('Connecting an account needs a plan.')).toBeVisible();
  await app.button('Restore').click();
  await expect(app.text('no purchases to restore')).toBeVisible();
  await app.button('Unlock Starter').click();
  await allow('1 of 3');
  await app.button('Connect Telegram').click();
  await allow('2 of 3');
  await app.button('Connect Etsy').click();
  await allow('3 of 3');

  await app.button('Connect LinkedIn').click();
  await app.button('Unlock Pro').click();
  await allow('4 of 15');
  await expect(app.text('Sync pending')).toHaveCount(4);

  const { appStore } = standIns;
  const shopper = await page.evaluate(() =>
    localStorage.getItem('stand-in store account'),
  );
  await appStore.announce(shopper, 'pro_monthly', 'expire');
  await expect(
    app.text('Sync, sending, analytics and AI are paused.'),
  ).toBeVisible();
  await app.button('Renew').scrollIntoViewIfNeeded();
  await app.inspect('lapsed');
  await app.button('Renew').click();
  await expect(
    app.text('$12.99 today. You already own the unlock.'),
  ).toBeVisible();
  // Bought again in the store's own settings, and the server was never told.
  await appStore.buy(shopper, 'pro_monthly');
  await app.button('Restore').click();
  await expect(app.text('Sync pending')).toHaveCount(4);

  await appStore.announce(shopper, 'pro_unlock', 'refund');
  await expect(app.text('4 of 3 accounts used')).toBeVisible();
  await expect(app.text('over the plan’s limit')).toHaveCount(1);
  await appStore.announce(shopper, 'pro_monthly', 'refund');
  await expect(app.button('Renew')).toBeVisible();
});

test.describe('on Android', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 15) Chrome/140 Mobile' });

  test('backing out after the unlock never charges it again, and an interrupted purchase completes at the next start', async ({
    app,
    page,
  }) => {
    const creator = await signUp({ tier: 'none' });
    const shopper = await shopAt(standIns, creator, 'google');
    await shopper.interrupt('elite_monthly', 'cancelled');
    await app.signIn(creator);
    await app.openFromSettings('Subscription');
    await app.choice(/^Elite/).click();
    await app.button('Unlock Elite').click();
    await expect(app.button('Subscribe to Elite')).toBeEnabled();

    await page.route('**/billing.verify', route => route.abort());
    await app.button('Subscribe to Elite').click();
    await expect(app.text('Your payment is safe')).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await app.button('Settings').click();
    await expect(app.button(/^Subscription, Elite · renews/)).toBeVisible();
    await app.inspect('settings-subscribed');
    await expect.poll(shopper.orders).toMatchObject(
      ['elite_unlock', 'elite_monthly'].map(productId => ({
        productId,
        isFinished: true,
        isAcknowledged: true,
      })),
    );

    await app.button(/^Subscription/).click();
    await expect(app.button('Your current plan')).toBeDisabled();
    await app.choice(/^Pro/).click();
    await app.button('Switch to Pro').click();
    await expect(
      app.button(/^Subscription, Elite · changes to Pro/),
    ).toBeVisible();
  });
});

test('a member whose owner has lapsed is told so, and is offered no plan and no account controls', async ({
  app,
}) => {
  const backend = emulatedBackend();
  const [owner, member] = [
    await signUp({ tier: 'elite' }),
    await signUp({ tier: 'none' }),
  ];
  const workspaceId = await addClientWorkspace(backend.db, owner, [member]);
  const { handle } = await owner.addAccount('twitch', [], { workspaceId });
  await backend.db
    .doc(`users/${member.id}`)
    .update({ activeWorkspaceId: workspaceId });
  await writeEntitlement(backend, owner.id, {
    ...paidPlan('elite'),
    subscriptionActive: false,
  });

  await app.signIn(member);
  await app.openFromSettings('Connections');
  await expect(app.text(handle)).toBeVisible();
  await expect(
    app.text('Only the workspace’s owner can turn them back on.'),
  ).toBeVisible();
  await expect(app.button(/^(Renew|Connect |Manage|Add another)/)).toHaveCount(
    0,
  );
  await app.inspect('connections-member');

  await app.button('Back').click();
  await app.button('Back').click();
  await app.tab('Pipeline').click();
  await app.button('New post').click();
  await app.button('Ideas from Copilot').click();
  await expect(app.text('The owner’s subscription has ended')).toBeVisible();
  await app.inspect('paywall-member');
  await app.button('Got it').click();
  await app.button('Close').click();

  await app.openFromSettings('Workspaces');
  await app.button('Leave workspace').click();
  await app.inspect('leave-workspace');
  await app.button('Leave').click();
  await expect.poll(() => owner.stored('members', workspaceId)).toHaveLength(1);
});

test('with no Billing handed in, the Paywall shows the tiers and sells nothing', async ({
  app,
  page,
  creator,
}) => {
  await app.signIn(creator);
  await page.goto('/?no-store');
  await app.openFromSettings('Subscription');
  await expect(app.text('Purchases are unavailable')).toBeVisible();
  await expect(app.choice(/accounts/)).toHaveCount(3);
  await expect(app.button(/^(Restore|Unlock|Subscribe)/)).toHaveCount(0);
  await app.inspect('paywall-no-store');
});
