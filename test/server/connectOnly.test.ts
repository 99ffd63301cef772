import { expect } from 'vitest';
import { APP_RETURN_URL } from '../../dev/actors';
import { createSigner } from '../../dev/standIns/signer';
import { withLease } from '../../functions/src/connections/lease';
import { setFlags } from '../../functions/src/platforms/flags';
import { currentPlatform } from '../../functions/src/platforms/registry';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { test } from './fixtures';

const COMING_SOON =
  'facebook instagram tiktok x pinterest snapchat threads vimeo whatsapp shopify'.split(
    ' ',
  );
const CONNECT_ONLY = [
  { key: 'linkedin', followers: null, posts: null, revokes: true },
  { key: 'discord', followers: null, posts: null, revokes: true },
  { key: 'telegram', followers: null, posts: null },
  { key: 'tumblr', followers: 250, posts: 42 },
  { key: 'twitch', followers: 250, posts: null, revokes: true },
  { key: 'patreon', followers: 250, posts: null },
  { key: 'etsy', followers: 250, posts: 42 },
];

async function keysWith({ api }, status) {
  const { platforms } = await api('platforms.list', {});
  return platforms
    .filter(platform => platform.status === status)
    .map(({ key }) => key);
}

test.for(CONNECT_ONLY)(
  '$key connects, syncs nothing yet and disconnects',
  async ({ key, followers, posts, revokes }, { world, creator }) => {
    const { handle, connectionId } = await creator.addAccount(key, [], {
      followers: 250,
    });
    await world.runTasks();
    expect(await creator.stored('connections')).toMatchObject([
      { handle, status: 'active', lastSyncAt: null },
    ]);
    expect(await creator.stored('snapshots')).toMatchObject([
      { followers, posts },
    ]);

    world.clock.advance(8 * DAY_MS);
    await creator.api('connections.disconnect', {
      workspaceId: creator.workspaceId,
      connectionId,
    });
    await world.runTasks();
    expect(await creator.stored('connections')).toEqual([]);
    expect((await world.db.collection('cleanups').get()).size).toBe(0);
    expect(world.standIns[key].hasAccess(handle)).toBe(!revokes);
  },
);

test.for(['discord', 'tumblr', 'twitch', 'patreon', 'etsy'])(
  '%s refreshes its token until access is withdrawn',
  async (key, { world, creator }) => {
    const { handle, connectionId } = await creator.addAccount(key);
    function profileLater() {
      world.clock.advance(40 * DAY_MS);
      return withLease(world.server, connectionId, {}, async lease =>
        (await lease.account()).profile(),
      );
    }
    expect(await profileLater()).toMatchObject({ handle });
    expect(await profileLater()).toMatchObject({ handle });
    world.standIns[key].revokeAccess(handle);
    await expect(profileLater()).rejects.toMatchObject({ kind: 'expired' });
  },
);

test('an Etsy buyer and a Telegram token under the wrong key connect nothing', async ({
  world,
  creator,
}) => {
  await expect(
    creator.addAccount('etsy', [], { isMissing: true }),
  ).rejects.toThrow(/no shop/);
  world.standIns.traffic.inject({
    account: 'https://oauth.telegram.org',
    path: 'jwks',
    status: 200,
    body: await createSigner().publicKeys(),
  });
  await expect(creator.addAccount('telegram')).rejects.toThrow(
    /did not confirm/,
  );
  expect(await creator.stored('connections')).toEqual([]);
});

test.for(['patreon', 'telegram'])(
  'a %s account with no handle goes by its name',
  async (key, { creator }) => {
    await creator.addAccount(key, [], { isMissing: true, name: 'Maya Okoro' });
    expect(await creator.stored('connections')).toMatchObject([
      { handle: 'Maya Okoro' },
    ]);
  },
);

test('the server lists 20 platforms and refuses the ten in review', async ({
  creator,
}) => {
  expect(await keysWith(creator, 'live')).toEqual([
    'youtube',
    'bluesky',
    'mastodon',
  ]);
  expect(await keysWith(creator, 'connect_only')).toEqual(
    CONNECT_ONLY.map(({ key }) => key),
  );
  expect(await keysWith(creator, 'coming_soon')).toEqual(COMING_SOON);
  for (const platformKey of COMING_SOON) {
    await expect(
      creator.api('connections.begin', {
        workspaceId: creator.workspaceId,
        platformKey,
        returnUrl: APP_RETURN_URL,
      }),
    ).rejects.toThrow(/cannot be connected yet/);
  }
});

test('a flag takes effect within a minute, but cannot offer what the server lacks', async ({
  world,
  creator,
}) => {
  const { server } = world;
  const statusOf = async key => (await currentPlatform(server, key)).status;
  expect(await statusOf('discord')).toBe('connect_only');
  await setFlags(server, 'discord', { status: 'coming_soon' });
  await setFlags(server, 'twitch', { status: 'live' });
  await setFlags(server, 'tiktok', { status: 'live' });
  await setFlags(server, 'tumblr', { status: 'mistyped' });
  delete server.oauthClients.etsy;
  world.clock.advance(MINUTE_MS);

  await expect(creator.addAccount('discord')).rejects.toThrow(
    /cannot be connected yet/,
  );
  expect(
    await Promise.all(['twitch', 'tiktok', 'tumblr', 'etsy'].map(statusOf)),
  ).toEqual(['connect_only', 'coming_soon', 'connect_only', 'coming_soon']);
});

test('a Twitch account has its token checked hourly and its followers counted daily', async ({
  world,
  creator,
}) => {
  const { handle } = await creator.addAccount('twitch');
  await world.sweepAfter(DAY_MS);
  expect(await creator.stored('snapshots')).toHaveLength(2);
  world.standIns.twitch.revokeAccess(handle);
  await world.sweepAfter(HOUR_MS);
  expect(await creator.stored('connections')).toMatchObject([
    { status: 'expired' },
  ]);
});
