import { expect } from 'vitest';
import { dayOf, HOUR_MS, MINUTE_MS, nextMidnight } from '../../src/domain/time';
import {
  messages,
  sweepFor,
  syncedAccount,
  youtubeError,
} from '../support/accounts';
import { startWorld } from '../support/world';
import { test } from './fixtures';

const PACIFIC = 'America/Los_Angeles';
const resetTime = world => nextMidnight(world.clock.now(), PACIFIC);
const untilReset = world => resetTime(world) - world.clock.now();
const ledger = world =>
  world.db.doc(`quotas/youtube-${dayOf(world.clock.now(), PACIFIC)}`);
const unitsUsed = account =>
  account
    .requests('youtube/v3')
    .reduce((sum, { method }) => sum + (method === 'POST' ? 50 : 1), 0);

test('when Google says the quota is spent, every channel waits for Pacific midnight and skips nothing', async ({
  world,
  connected,
}) => {
  world.clock.advance(untilReset(world) + HOUR_MS);
  const other = await syncedAccount(world, await world.signUp(), 'youtube');
  const account = await connected('youtube', messages(150, world.clock.now()));
  account.spoilListing({ skip: 1, ...youtubeError(403, 'quotaExceeded') });
  await world.runTasks();

  const asked = other.requests().length;
  await other.refresh();
  await other.confirm('Thanks').then(world.runTasks);
  expect(other.requests()).toHaveLength(asked);
  const resumesAt = resetTime(world);
  expect([
    await account.connection(),
    await other.connection(),
    ...(await other.replies()),
  ]).toMatchObject([
    { status: 'active', resumesAt },
    { status: 'active', resumesAt },
    { state: 'sending', resumesAt },
  ]);

  await world.sweepAfter(untilReset(world));
  expect(await account.items()).toHaveLength(150);
  expect(other.posted()).toHaveLength(1);
});

test('refreshing cannot spend the units kept for replies, and replies stop at the ceiling', async ({
  world,
  synced,
}) => {
  world.server.youtubeDailyUnits = 300;
  world.clock.advance(untilReset(world) + 22 * HOUR_MS);
  await ledger(world).set({ drawn: 225 });
  const account = await synced('youtube');
  for (let pull = 0; pull < 9; pull++) {
    world.clock.advance(9 * MINUTE_MS);
    await account.refresh();
  }
  expect(unitsUsed(account)).toBe(15);
  expect(await account.connection()).toMatchObject({
    status: 'active',
    resumesAt: resetTime(world),
    problem: expect.stringContaining('kept for replies'),
  });

  await account.confirm('First').then(world.runTasks);
  await account.confirm('Second').then(world.runTasks);
  expect(account.posted()).toMatchObject([{ text: 'First' }]);
  await world.sweepAfter(untilReset(world));
  expect(account.posted()).toHaveLength(2);
});

test('no idle sync writes more than 3 documents, and the ledger is never behind what was spent', async ({
  onTestFinished,
}) => {
  const world = await startWorld({}, { isMetered: true });
  onTestFinished(world.stop);
  world.clock.advance(untilReset(world) + HOUR_MS);
  const account = await syncedAccount(
    world,
    await world.signUp({ timeZone: PACIFIC }),
    'youtube',
  );
  for (let sync = 0; sync < 24; sync++) {
    const before = unitsUsed(account);
    const { server } = await world.meter.cost(() =>
      world.sweepAfter(15 * MINUTE_MS),
    );
    expect([unitsUsed(account) - before, server.writes]).toEqual([1, 3]);
    expect((await ledger(world).get()).get('drawn')).toBeGreaterThanOrEqual(
      unitsUsed(account),
    );
    expect((await account.connection()).lastSyncAt).toBeGreaterThan(
      world.clock.now() - 16 * MINUTE_MS,
    );
  }
  // The refreshed token was kept, so there is one refresh for each of the six hours.
  expect(account.requests('/token')).toHaveLength(6);
});

test.for([
  [0, 30],
  [3000, 4],
  [6100, 2],
])(
  'with %i units drawn early in the day, an active channel is read %i times an hour',
  async ([drawn, syncs], { world, creator, synced }) => {
    world.clock.advance(untilReset(world) + 90 * MINUTE_MS);
    await ledger(world).set({ drawn });
    const account = await synced('youtube');
    await sweepFor(world, 61);
    expect(account.requests('commentThreads')).toHaveLength(1 + syncs);

    await creator
      .api('sync.open', { workspaceId: creator.workspaceId })
      .then(world.runTasks);
    expect(account.requests('commentThreads')).toHaveLength(
      1 + syncs + Number(drawn === 0),
    );
  },
);
