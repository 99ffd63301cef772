import { describe, expect } from 'vitest';
import { LEASE_MS } from '../../functions/src/connections/lease';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { messages, PATHS, sweepFor } from '../support/accounts';
import { runDyingTask } from '../support/dyingWorker';
import { INBOX_PLATFORMS } from '../support/names';
import { SOON, test } from './fixtures';

const texts = records => records.map(record => record.text).sort();

describe.each(INBOX_PLATFORMS)('%s', platformKey => {
  test('the first sync reaches back 30 days, and resumes after an outage and a dead worker', async ({
    world,
    connected,
  }) => {
    const now = world.clock.now();
    const wanted = [
      ...messages(5, now - 29 * DAY_MS, 'Old'),
      ...messages(250, now - HOUR_MS),
    ];
    const account = await connected(platformKey, [
      ...messages(3, now - 31 * DAY_MS, 'Too old'),
      ...wanted,
    ]);
    account.spoilListing({ skip: 1, status: 503 });
    await world.runTasks();
    expect(texts(await account.items())).toContain('Message 249');
    expect(await account.connection()).toMatchObject({
      status: 'active',
      lastSyncAt: null,
    });

    world.clock.advance(2 * MINUTE_MS);
    expect(
      await runDyingTask(
        world.server,
        { kind: 'sync', connectionIds: [account.connectionId], cause: 'due' },
        3,
      ),
    ).toBe(true);
    await world.sweepAfter(LEASE_MS + MINUTE_MS);
    await world.sweepAfter(LEASE_MS + MINUTE_MS);
    expect(texts(await account.items())).toEqual(texts(wanted));
  });

  test('a slow platform is read in slices, and the sync still ends', async ({
    world,
    connected,
  }) => {
    const account = await connected(
      platformKey,
      messages(350, world.clock.now()),
    );
    const { locate } = world.server.outbound;
    world.server.outbound.locate = url => {
      world.clock.advance(9000);
      return locate(url);
    };
    await world.runTasks();
    expect(await account.items()).toHaveLength(350);
    expect((await account.connection()).lastSyncAt).not.toBeNull();
  });

  test('a malformed or enormous item does not block its page', async ({
    synced,
  }) => {
    const account = await synced(platformKey, [
      { text: 'Before' },
      { text: 'Broken', raw: { text: 7, content: null, textDisplay: null } },
      { text: 'x'.repeat(1_100_000) },
      { text: 'After' },
    ]);
    expect(texts(await account.items())).toEqual([
      'After',
      'Before',
      `${'x'.repeat(20_000)}…`,
    ]);
  });

  test('an answer from the platform’s own app marks the item answered, through any number of syncs', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.platform.replyElsewhere(
      account.handle,
      account.ids[0],
      'The 35 mm',
    );
    for (const waitMs of [15 * MINUTE_MS, 15 * MINUTE_MS, 9 * HOUR_MS]) {
      await world.sweepAfter(waitMs);
      expect(await account.items()).toMatchObject([
        { state: 'answered', priority: 'normal' },
      ]);
      expect(await account.replies()).toMatchObject([
        { body: 'The 35 mm', state: 'sent', authorUserId: null },
      ]);
    }
  });

  test('a deletion makes its item Done: recent ones on a refresh, and old ones within the weekly pass', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey, messages(130, world.clock.now()));
    const gone = async () =>
      texts(
        (await account.items()).filter(
          item => item.deletedAtSource && item.done,
        ),
      );
    [0, 129].forEach(n =>
      account.platform.remove(account.handle, account.ids[n]),
    );
    await account.refresh();
    expect(await gone()).toEqual(['Message 129']);

    await world.sweepAfter(7 * DAY_MS);
    await sweepFor(world, 31);
    expect(await gone()).toEqual(['Message 0', 'Message 129']);
  });

  test('a 429 that states no time pauses everything for 60 s', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.spoilListing({ status: 429 });
    await account.refresh();
    const { resumesAt, status } = await account.connection();
    expect(status).toBe('active');
    expect((resumesAt - world.clock.now()) / 1000).toBeCloseTo(60, -1);

    const asked = account.requests().length;
    account.receive([{ text: 'Later' }]);
    await account.refresh();
    expect(account.requests()).toHaveLength(asked);
    await world.sweepAfter(MINUTE_MS);
    expect(await account.items()).toHaveLength(2);
  });

  test('disconnecting during a sync leaves nothing behind', async ({
    world,
    creator,
    connected,
  }) => {
    const account = await connected(
      platformKey,
      messages(150, world.clock.now()),
    );
    account.spoilListing({ skip: 1, delayMs: 1000 });
    const syncing = world.runTasks();
    await expect.poll(() => account.items(), SOON).not.toEqual([]);
    await account.disconnect();
    await Promise.all([world.runTasks(), syncing]);
    for (const name of ['connections', 'items', 'snapshots']) {
      expect(await creator.stored(name)).toEqual([]);
    }
  });
});

test.for(['youtube', 'mastodon'])(
  'an edit on %s updates the item in place and ranks it again',
  async (platformKey, { world, creator, synced }) => {
    const account = await synced(platformKey, [{ text: 'Nice lens' }]);
    const [{ id }] = await account.items();
    await creator.api('inbox.markRead', {
      workspaceId: creator.workspaceId,
      itemId: id,
    });
    account.platform.edit(account.handle, account.ids[0], 'Which lens?');
    await world.sweepAfter(HOUR_MS);
    expect(await account.items()).toMatchObject([
      { id, text: 'Which lens?', priority: 'high', state: 'read' },
    ]);
  },
);

test.for([
  ['bluesky', until => ({ 'ratelimit-reset': String(until / 1000) })],
  [
    'mastodon',
    until => ({ 'x-ratelimit-reset': new Date(until).toISOString() }),
  ],
  ['youtube', until => ({ 'retry-after': new Date(until).toUTCString() })],
])(
  'the reset header of %s is read as a time, not a delay',
  async ([platformKey, headersFor], { world, synced }) => {
    const account = await synced(platformKey);
    const until = (Math.floor(world.clock.now() / 1000) + 90) * 1000;
    account.spoilListing({ status: 429, headers: headersFor(until) });
    await account.refresh();
    expect(await account.connection()).toMatchObject({
      status: 'active',
      resumesAt: until,
    });
  },
);

test('an account is read every 2 minutes while active, every 15 when quiet, and at once when the app opens', async ({
  world,
  creator,
  synced,
}) => {
  const account = await synced('bluesky');
  async function syncsDuring(work) {
    const before = account.requests(PATHS.bluesky.list).length;
    await work();
    return account.requests(PATHS.bluesky.list).length - before;
  }
  expect(await syncsDuring(() => sweepFor(world, 10))).toBe(5);
  await world.sweepAfter(4 * HOUR_MS);
  expect(await syncsDuring(() => sweepFor(world, 31))).toBe(2);
  expect(
    await syncsDuring(() =>
      creator
        .api('sync.open', { workspaceId: creator.workspaceId })
        .then(world.runTasks),
    ),
  ).toBe(1);
  await account.confirm('Thanks').then(world.runTasks);
  expect(await syncsDuring(() => sweepFor(world, 2))).toBe(1);
});
