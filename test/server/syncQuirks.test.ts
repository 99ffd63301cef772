import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { messages, sweepFor, youtubeError } from '../support/accounts';
import { test } from './fixtures';

describe('YouTube', () => {
  test('all 12 replies of a thread appear once, and the channel’s own answers it', async ({
    world,
    synced,
  }) => {
    const account = await synced('youtube');
    const [under] = account.ids;
    account.receive(
      messages(11, world.clock.now()).map(reply => ({
        ...reply,
        under,
        from: 'Theo',
      })),
    );
    account.platform.replyElsewhere(account.handle, under, 'The 35 mm');
    await account.refresh();
    await account.refresh();
    expect(await account.items()).toHaveLength(12);
    expect(await account.replies()).toHaveLength(1);
    expect(await account.item(under)).toMatchObject({ state: 'answered' });
  });

  test('a stranger with the channel’s name makes an item and answers nothing', async ({
    synced,
  }) => {
    const account = await synced('youtube');
    account.receive([
      {
        text: 'Text me for a prize',
        from: account.handle,
        under: account.ids[0],
      },
    ]);
    await account.refresh();
    expect(await account.items()).toMatchObject([
      { state: 'new' },
      { state: 'new' },
    ]);
  });

  test('a new reply is found under a thread from months ago', async ({
    world,
    synced,
  }) => {
    const account = await synced(
      'youtube',
      messages(250, world.clock.now() - 90 * DAY_MS),
    );
    account.receive([{ text: 'Still true?', under: account.ids[0] }]);
    await world.sweepAfter(8 * HOUR_MS);
    expect(await account.items()).toMatchObject([
      { text: 'Still true?', parentUri: account.ids[0] },
    ]);
  });

  const oldThreads = world => messages(2050, world.clock.now() - 90 * DAY_MS);

  test('replies are found under any of 2,050 old threads, again and again, at 11 listings a reread', async ({
    world,
    synced,
  }) => {
    const account = await synced('youtube', oldThreads(world));
    for (const pass of [1, 2]) {
      account.receive(
        [0, 700, 1200, 2049].map(place => ({
          text: 'Still true?',
          under: account.ids[place],
        })),
      );
      for (let reread = 0; reread < 3; reread++) {
        const before = account.requests('commentThreads').length;
        await world.sweepAfter(8 * HOUR_MS);
        expect(account.requests('commentThreads')).toHaveLength(before + 11);
      }
      expect(await account.items()).toHaveLength(4 * pass);
    }
  });

  test('the pass over old threads begins again when its place has expired', async ({
    world,
    synced,
  }) => {
    const account = await synced('youtube', oldThreads(world));
    account.receive([{ text: 'Still true?', under: account.ids[1200] }]);
    account.spoilListing({ skip: 6, ...youtubeError(400, 'invalidPageToken') });
    await world.sweepAfter(8 * HOUR_MS);
    expect(await account.items()).toHaveLength(1);
    expect(await account.connection()).toMatchObject({
      status: 'active',
      problem: null,
    });
  });

  test('what long old threads cost is taken from the pass’s later turns', async ({
    world,
    connected,
  }) => {
    const longAgo = world.clock.now() - 90 * DAY_MS;
    const account = await connected('youtube', messages(800, longAgo));
    account.receive(
      account.ids
        .slice(100, 109)
        .flatMap(under =>
          messages(6, longAgo).map(reply => ({ ...reply, under })),
        ),
    );
    const listings = [];
    for (const wait of [0, 8 * HOUR_MS, 8 * HOUR_MS]) {
      await world.sweepAfter(wait);
      listings.push(account.requests('commentThreads').length);
    }
    expect(listings).toEqual([7, 13, 20]);
    expect(account.requests('/videos')).toEqual([]);
  });

  test('an expired page token skips nothing', async ({ world, connected }) => {
    const account = await connected(
      'youtube',
      messages(250, world.clock.now() - DAY_MS),
    );
    account.spoilListing({ skip: 1, status: 503 });
    await world.runTasks();
    account.spoilListing(youtubeError(400, 'invalidPageToken'));
    await world.sweepAfter(MINUTE_MS);
    expect(await account.items()).toHaveLength(250);
    expect(await account.connection()).toMatchObject({
      status: 'active',
      problem: null,
    });
  });

  test('comments being turned off leaves the connection active, and deletes nothing', async ({
    world,
    synced,
  }) => {
    const account = await synced('youtube', messages(4, world.clock.now()));
    account.spoilListing(youtubeError(403, 'commentsDisabled'));
    account.spoilSearching(youtubeError(404, 'commentNotFound'));
    await account.refresh();
    expect(await account.connection()).toMatchObject({
      status: 'active',
      problem: null,
    });
    expect((await account.items()).filter(item => item.done)).toEqual([]);
  });

  test('stored comments are refreshed long after the backfill window, and a deleted one’s text is erased', async ({
    world,
    synced,
  }) => {
    const account = await synced('youtube', messages(2, world.clock.now()));
    await world.sweepAfter(40 * DAY_MS);
    account.spoilListing({ status: 200, body: { items: [] }, times: 100 });
    account.platform.edit(account.handle, account.ids[0], 'Edited late');
    account.platform.remove(account.handle, account.ids[1]);
    await world.sweepAfter(7 * DAY_MS);
    expect(await account.items()).toMatchObject([
      { text: 'Message 1', deletedAtSource: true },
      { text: 'Edited late' },
    ]);
    await world.sweepAfter(14 * DAY_MS);
    expect(await account.item(account.ids[1])).toMatchObject({
      text: '[Deleted]',
    });
  });
});

describe('Bluesky', () => {
  test('posts with the same time across a page’s edge are all kept', async ({
    world,
    synced,
  }) => {
    const now = world.clock.now();
    const tied = messages(230, now).map((message, n) => ({
      ...message,
      createdAt: now - Math.floor(n / 30),
    }));
    expect(await (await synced('bluesky', tied)).items()).toHaveLength(230);
  });

  test('an empty page with a cursor is not the end', async ({
    world,
    synced,
  }) => {
    const account = await synced('bluesky', []);
    account.receive([{ text: 'Behind it' }]);
    account.spoilListing({
      status: 200,
      body: {
        notifications: [],
        cursor: new Date(world.clock.now() + 1000).toISOString(),
      },
    });
    await account.refresh();
    expect(await account.items()).toHaveLength(1);
  });

  test('a post that was only hidden comes back unanswered', async ({
    synced,
  }) => {
    const account = await synced('bluesky');
    account.inject({ path: 'getPosts', status: 200, body: { posts: [] } });
    await account.refresh();
    expect(await account.items()).toMatchObject([{ done: true }]);
    await account.refresh();
    const [item] = await account.items();
    expect([item.done, item.deletedAtSource]).toEqual([false, undefined]);
  });
});

describe('Mastodon', () => {
  test('a notification without a status is passed, and paging goes on from notification ids', async ({
    world,
    connected,
  }) => {
    const account = await connected('mastodon', messages(3, world.clock.now()));
    account.platform.loseStatus(account.handle, account.ids[2]);
    await world.runTasks();
    expect(await account.items()).toHaveLength(2);
    // The stand-in numbers the account, then each status and its notification in turn.
    expect(
      JSON.parse((await account.connection()).cursor).notifications,
    ).toEqual({ newestId: '7' });

    account.receive([{ text: 'From a stranger', type: 'dm' }]);
    await sweepFor(world, 2);
    expect(account.requests('min_id=7')).toHaveLength(1);
    expect((await account.items())[0]).toMatchObject({
      text: 'From a stranger',
      type: 'dm',
    });
  });

  test('a server too old to look up many statuses is asked for each', async ({
    world,
    synced,
  }) => {
    const account = await synced('mastodon', messages(2, world.clock.now()));
    account.platform.remove(account.handle, account.ids[0]);
    account.inject({ path: 'v1/statuses?', status: 404 });
    await account.refresh();
    expect(await account.items()).toMatchObject([
      { done: false },
      { done: true, deletedAtSource: true },
    ]);
  });
});
