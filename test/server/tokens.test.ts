import { describe, expect } from 'vitest';
import { APP_RETURN_URL } from '../../dev/actors';
import { runTask } from '../../functions/src/tasks';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { messages } from '../support/accounts';
import { SOON, test } from './fixtures';

const refreshes = account => account.requests('/token').length;

test.for([
  ['youtube', 'expired'],
  ['bluesky', 'revoked'],
  ['mastodon', 'revoked'],
])(
  'a send on a dead %s token keeps its text, and goes on Retry after reconnecting',
  async ([platformKey, status], { world, creator, synced }) => {
    const account = await synced(platformKey);
    account.platform.revokeAccess(account.handle);
    const input = await account.confirm('Yes');
    await world.runTasks();
    expect(await account.connection()).toMatchObject({ status });
    expect(await account.items()).toMatchObject([{ state: 'failed' }]);
    expect(await account.replies()).toMatchObject([
      { state: 'failed', body: input.body, problem: { code: 'reconnect' } },
    ]);

    expect(await creator.connect(platformKey, account.handle)).toBe(
      account.connectionId,
    );
    await world.sweepAfter(MINUTE_MS);
    expect(account.posted()).toEqual([]);
    await creator
      .api('replies.retry', { ...input, actionId: 'retry' })
      .then(world.runTasks);
    expect(account.posted()).toHaveLength(1);
  },
);

describe.each(['youtube', 'bluesky'])('%s', platformKey => {
  test('a refresh that meets a 502 leaves the connection active, and the next sync works', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.inject({ path: '/token', status: 502 });
    account.receive([{ text: 'Later' }]);
    await world.sweepAfter(2 * HOUR_MS);
    expect(await account.connection()).toMatchObject({
      status: 'active',
      problem: expect.any(String),
    });
    await world.sweepAfter(MINUTE_MS);
    expect(await account.items()).toHaveLength(2);
  });

  test('a sync and a send that start together on an expired token refresh it once', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey);
    await account.confirm('Yes');
    account.receive([{ text: 'Later' }]);
    account.platform.expireAccessTokens(account.handle);
    await Promise.all([
      runTask(world.server, world.queue.shift()),
      account.refresh(),
    ]);
    expect([
      refreshes(account),
      account.posted().length,
      (await account.items()).length,
    ]).toEqual([1, 1, 2]);
  });

  test('a token that expires between two pages is refreshed and kept', async ({
    world,
    connected,
  }) => {
    const account = await connected(
      platformKey,
      messages(150, world.clock.now()),
    );
    account.spoilListing({
      skip: 1,
      status: 401,
      headers: { 'www-authenticate': 'DPoP error="invalid_token"' },
    });
    await world.runTasks();
    expect(await account.items()).toHaveLength(150);
    await account.refresh();
    expect(refreshes(account)).toBe(1);
    expect(await account.connection()).toMatchObject({
      status: 'active',
      problem: null,
    });
  });
});

test('a worker that loses its lease during a slow refresh does not post', async ({
  world,
  synced,
}) => {
  const account = await synced('youtube');
  await account.confirm('Yes');
  world.clock.advance(2 * HOUR_MS);
  account.inject({ path: '/token', delayMs: 1500 });
  const sending = world.runTasks();
  await expect.poll(() => refreshes(account), SOON).toBe(1);
  await world.db
    .doc(`grants/${account.connectionId}`)
    .update({ leaseUntil: 0 });
  await sending;
  expect(account.posted()).toEqual([]);
  await world.sweepAfter(2 * MINUTE_MS);
  expect(account.posted()).toHaveLength(1);
});

test('Bluesky’s 400 ExpiredToken on a send is refreshed silently', async ({
  world,
  synced,
}) => {
  const account = await synced('bluesky');
  account.spoilPosting({ status: 400, body: { error: 'ExpiredToken' } });
  await account.confirm('Yes').then(world.runTasks);
  expect([refreshes(account), account.posted().length]).toEqual([1, 1]);
});

test('reconnecting YouTube asks for offline access again, so it still syncs two hours on', async ({
  world,
  creator,
  synced,
}) => {
  const account = await synced('youtube');
  const { url } = await creator.api('connections.begin', {
    workspaceId: creator.workspaceId,
    platformKey: 'youtube',
    reconnectId: account.connectionId,
    returnUrl: APP_RETURN_URL,
  });
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    access_type: 'offline',
    prompt: 'consent',
  });
  await creator.connect('youtube', account.handle).then(world.runTasks);
  account.receive([{ text: 'Later' }]);
  await world.sweepAfter(2 * HOUR_MS);
  expect([refreshes(account), (await account.items()).length]).toEqual([1, 2]);
});

test('a Google grant is revoked only with the last connection that uses it', async ({
  world,
  synced,
}) => {
  const account = await synced('youtube');
  const agency = await world.signUp();
  const connectionId = await agency.connect('youtube', account.handle);
  await account.disconnect().then(world.runTasks);
  expect(account.platform.hasAccess(account.handle)).toBe(true);
  await agency
    .api('connections.disconnect', {
      workspaceId: agency.workspaceId,
      connectionId,
    })
    .then(world.runTasks);
  expect(account.platform.hasAccess(account.handle)).toBe(false);
});

test('a Mastodon handle keeps its domain while calls go to the server that WebFinger names', async ({
  synced,
}) => {
  const account = await synced('mastodon', undefined, {
    handle: '@ann@example.com',
    host: 'social.example.com',
  });
  expect(await account.connection()).toMatchObject({
    handle: '@ann@example.com',
  });
  expect(
    new Set(account.requests().map(({ url }) => url.split('/')[1])),
  ).toEqual(new Set(['social.example.com']));
});
