import { expect } from 'vitest';
import { answerConsent, APP_RETURN_URL, paidPlan } from '../../dev/actors';
import { ROUTES } from '../../src/domain/contract';
import { HOUR_MS } from '../../src/domain/time';
import { addClientWorkspace } from '../support/clientWorkspace';
import { writeEntitlement } from '../support/entitlements';
import { uniqueName } from '../support/names';
import { shopAt } from '../support/shopper';
import { test } from './fixtures';

async function expectRefusals({ api }, workspaceId, plans, code) {
  const names = Object.keys(ROUTES).filter(name =>
    plans.includes(ROUTES[name].plan),
  );
  const answers = await Promise.all(
    names.map(name =>
      api(name, { workspaceId }).catch(error => [name, error.code]),
    ),
  );
  expect(answers).toEqual(names.map(name => [name, code]));
}

async function addAccounts(creator, platformKey, count, traits?) {
  const accounts = [];
  while (accounts.length < count) {
    accounts.push(await creator.addAccount(platformKey, [], traits));
  }
  return accounts;
}

const textsOf = async (creator, workspaceId?) =>
  (await creator.stored('items', workspaceId)).map(item => item.text).sort();

test('what costs money is declared as paid, in a workspace whose plan can be checked', () => {
  const paid = Object.keys(ROUTES).filter(name => ROUTES[name].plan);
  expect(paid).toEqual(
    expect.arrayContaining([
      'connections.begin',
      'connections.finish',
      'sync.refresh',
      'replies.send',
      'replies.retry',
      'posts.send',
    ]),
  );
  expect(paid.filter(name => ROUTES[name].access === 'user')).toEqual([]);
});

test('every paid route refuses without a running plan', async ({ world }) => {
  const creator = await world.signUp({ tier: 'none' });
  await expectRefusals(creator, creator.id, ['paid', 'elite'], 'planRequired');
  for (const flaw of [
    { subscriptionActive: false },
    { expiresAt: Date.now() },
    { tier: 'none' },
  ]) {
    await writeEntitlement(world, creator.id, {
      ...paidPlan('elite'),
      ...flaw,
    });
    await expectRefusals(
      creator,
      creator.id,
      ['paid', 'elite'],
      'planRequired',
    );
  }
});

test('the owner’s plan covers members, and below Elite a client workspace is closed to paid routes', async ({
  world,
}) => {
  const [owner, member] = [
    await world.signUp({ tier: 'elite' }),
    await world.signUp({ tier: 'none' }),
  ];
  const workspaceId = await addClientWorkspace(world.db, owner, [member]);
  await member.api('sync.refresh', { workspaceId });

  await writeEntitlement(world, owner.id, paidPlan('pro'));
  await expectRefusals(owner, owner.id, ['elite'], 'eliteRequired');
  await expectRefusals(owner, workspaceId, ['paid', 'elite'], 'eliteRequired');
});

test('of two connects at once, only one takes the last place, and the other’s token is given back', async ({
  world,
}) => {
  const creator = await world.signUp({ tier: 'starter' });
  const { api, workspaceId } = creator;
  const { discord } = world.standIns;
  await addAccounts(creator, 'discord', 2);
  const handles = [uniqueName(), uniqueName()];
  const queries = await Promise.all(
    handles.map(async handle => {
      discord.addAccount({ handle });
      const { url } = await api('connections.begin', {
        workspaceId,
        platformKey: 'discord',
        returnUrl: APP_RETURN_URL,
      });
      return answerConsent(url, handle);
    }),
  );
  const outcomes = await Promise.all(
    queries.map(query =>
      api('connections.finish', { workspaceId, query }).then(
        () => 'connected',
        error => error.code,
      ),
    ),
  );

  expect(handles.map(discord.hasAccess)).toEqual(
    outcomes.map(outcome => outcome === 'connected'),
  );
  expect(outcomes.sort()).toEqual(['accountLimit', 'connected']);
  expect(await creator.stored('connections')).toHaveLength(3);
});

test('an expired account keeps its place, and a revoked one gives it up', async ({
  world,
}) => {
  const creator = await world.signUp({ tier: 'starter' });
  const [expired, revoked] = await addAccounts(creator, 'twitch', 3);
  const mark = ({ connectionId }, status) =>
    creator.collection('connections').doc(connectionId).update({ status });

  await mark(expired, 'expired');
  await expect(creator.addAccount('twitch')).rejects.toThrow(
    'Starter allows up to 3 accounts.',
  );
  expect(
    await creator.connect(
      'twitch',
      expired.handle,
      undefined,
      expired.connectionId,
    ),
  ).toBe(expired.connectionId);

  await mark(revoked, 'revoked');
  await creator.addAccount('twitch');
  await expect(
    creator.connect('twitch', revoked.handle, undefined, revoked.connectionId),
  ).rejects.toMatchObject({ code: 'accountLimit' });
  await expect(
    creator.connect('twitch', revoked.handle, undefined, expired.connectionId),
  ).rejects.toMatchObject({ code: 'accountLimit' });
});

test('a downgrade deletes nothing, and keeps only the oldest personal accounts syncing', async ({
  world,
}) => {
  const creator = await world.signUp({ tier: 'elite' });
  const workspaceId = await addClientWorkspace(world.db, creator);
  const accounts = [
    ...(await addAccounts(creator, 'mastodon', 1, { workspaceId })),
    ...(await addAccounts(creator, 'mastodon', 4)),
  ];
  await world.runTasks();

  await writeEntitlement(world, creator.id, paidPlan('starter'));
  accounts.forEach(({ handle }, index) =>
    world.standIns.mastodon.receive(handle, [{ text: `For ${index}` }]),
  );
  await world.sweepAfter(HOUR_MS);

  expect((await textsOf(creator)).map(text => text.at(-1)).sort()).toEqual([
    '1',
    '2',
    '3',
  ]);
  expect(await textsOf(creator, workspaceId)).toEqual([]);
  expect(await creator.stored('connections')).toHaveLength(4);
  expect(
    await creator.api('connections.countElsewhere', { workspaceId }),
  ).toEqual({ count: 4 });
});

test('a lapse pauses syncing, and subscribing again resumes it at once', async ({
  world,
}) => {
  const creator = await world.signUp({ tier: 'none' });
  const shopper = await shopAt(world.standIns, creator);
  await shopper.buy('starter_unlock', 'starter_monthly');
  const { handle } = await creator.addAccount('youtube', [{ text: 'Before' }]);
  await world.runTasks();

  await shopper.announce('starter_monthly', 'expire');
  world.standIns.youtube.receive(handle, [{ text: 'During' }]);
  await world.sweepAfter(HOUR_MS);
  expect(await textsOf(creator)).toEqual(['Before']);

  await shopper.buy('starter_monthly');
  await world.runTasks();
  expect(await textsOf(creator)).toEqual(['Before', 'During']);
});
