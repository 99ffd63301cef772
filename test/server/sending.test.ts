import { describe, expect, vi } from 'vitest';
import { LEASE_MS } from '../../functions/src/connections/lease';
import { runTask } from '../../functions/src/tasks';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { sweepFor } from '../support/accounts';
import { runDyingTask } from '../support/dyingWorker';
import { INBOX_PLATFORMS } from '../support/names';
import { SOON, test } from './fixtures';

const OUTAGE = { status: 503, times: 1000 };

async function expectSentOnce(account) {
  expect(account.posted()).toHaveLength(1);
  expect(await account.replies()).toMatchObject([
    { state: 'sent', externalId: account.posted()[0].id },
  ]);
  expect(await account.items()).toMatchObject([
    { state: 'answered', sending: false },
  ]);
}

describe.each(INBOX_PLATFORMS)('%s', platformKey => {
  test.for([
    ['lost', { drop: true }],
    ['a 504', { status: 504 }],
  ])(
    'a stored reply whose answer is %s is found two hours later, not posted again',
    async ([, fault], { world, synced }) => {
      const account = await synced(platformKey);
      account.spoilPosting({ ...fault, afterEffect: true });
      world.clock.sleep = async ms =>
        world.clock.advance(ms > 0 ? 2 * HOUR_MS : 0);
      account.spoilListing(OUTAGE);
      await account.confirm('Yes').then(world.runTasks);
      await expectSentOnce(account);
    },
  );

  test('a worker that dies after any step posts once, even with the same words each time', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.spoilListing(OUTAGE);
    let sent = 0;
    for (let died = true; died; ) {
      await account.confirm('Yes');
      died = await runDyingTask(world.server, world.queue.shift(), sent++);
      await world.sweepAfter(LEASE_MS);
      expect(account.posted()).toHaveLength(sent);
    }
    expect(sent).toBeGreaterThan(3);
    expect(
      (await account.replies()).map(reply => reply.externalId).sort(),
    ).toEqual(
      account
        .posted()
        .map(post => post.id)
        .sort(),
    );
  });

  test('a repeated request and task post once, and a second phone is asked to look again', async ({
    world,
    creator,
    synced,
  }) => {
    const account = await synced(platformKey);
    const input = await account.confirm('Yes');
    await creator.api('replies.send', { ...input, body: 'Changed' });
    await expect(
      creator.api('replies.send', { ...input, replyId: 'otherPhone' }),
    ).rejects.toMatchObject({ code: 'confirmAgain' });
    await Promise.all(
      world.queue.splice(0).map(task => runTask(world.server, task)),
    );
    await expectSentOnce(account);
    expect(account.posted()[0].text).toBe(input.body);
  });

  test('a send fails after three retries, which rate limits do not use, and Retry posts it', async ({
    world,
    creator,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.spoilPosting({ status: 429, times: 2 });
    account.spoilPosting(OUTAGE);
    const input = await account.confirm('Yes');
    await sweepFor(world, 8);
    expect(account.requests().filter(request => request.fault)).toHaveLength(
      2 + 4,
    );
    expect(await account.replies()).toMatchObject([
      { state: 'failed', body: input.body },
    ]);

    account.heal();
    await creator
      .api('replies.retry', { ...input, actionId: 'retry' })
      .then(world.runTasks);
    await expectSentOnce(account);
  });

  test('a failed send that may have been posted cannot be edited until the platform says', async ({
    world,
    creator,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.spoilPosting({ drop: true, afterEffect: true });
    account.spoilSearching(OUTAGE);
    account.spoilListing(OUTAGE);
    const input = await account.confirm('Yes');
    await sweepFor(world, 12);
    expect(await account.replies()).toMatchObject([
      {
        state: 'failed',
        problem: { message: expect.stringContaining('did not say') },
      },
    ]);
    await expect(creator.api('replies.void', input)).rejects.toThrow(
      /may already be posted/,
    );

    account.heal();
    await expect(creator.api('replies.void', input)).rejects.toThrow(
      /already sent/,
    );
    await expectSentOnce(account);
  });

  test('a reply to something deleted fails at once and keeps its text', async ({
    world,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.platform.remove(account.handle, account.ids[0]);
    const { body } = await account.confirm('Yes');
    await world.runTasks();
    expect(await account.replies()).toMatchObject([
      {
        state: 'failed',
        body,
        problem: { message: expect.stringContaining('deleted') },
      },
    ]);
    expect(account.posted()).toEqual([]);
  });

  test('disconnecting during a send leaves nothing behind', async ({
    world,
    creator,
    synced,
  }) => {
    const account = await synced(platformKey);
    account.spoilPosting({ delayMs: 1000 });
    await account.confirm('Yes');
    const sending = world.runTasks();
    await expect
      .poll(() => account.requests().some(request => request.fault), SOON)
      .toBe(true);
    await account.disconnect();
    await Promise.all([world.runTasks(), sending]);
    expect([
      ...(await account.items()),
      ...(await account.replies()),
      ...(await world.db.collection('sendJobs').get()).docs,
    ]).toEqual([]);
    expect(await creator.stored('connections')).toEqual([]);
  });
});

test.for(['youtube', 'bluesky'])(
  'a closed thread on %s fails clearly',
  async (platformKey, { world, synced }) => {
    const account = await synced(platformKey);
    account.platform.closeReplies(account.handle, account.ids[0]);
    await account.confirm('Yes').then(world.runTasks);
    expect(await account.replies()).toMatchObject([
      {
        state: 'failed',
        body: 'Yes',
        problem: { message: expect.stringContaining('closed') },
      },
    ]);
  },
);

test('a voided send is never posted, even by a request that was still on its way', async ({
  world,
  creator,
  synced,
}) => {
  const account = await synced('youtube');
  const input = await account.confirm('Yes');
  await creator.api('replies.void', input);
  await creator.api('replies.send', input);
  await world.sweepAfter(MINUTE_MS);
  expect([...account.posted(), ...(await account.replies())]).toEqual([]);
});

test('a send that fails in doubt while it is being voided is not given back for editing', async ({
  world,
  creator,
  synced,
}) => {
  const account = await synced('youtube');
  account.spoilPosting({ drop: true, afterEffect: true });
  account.spoilSearching({ status: 403 });
  const input = await account.confirm('Yes');
  vi.spyOn(world.db, 'runTransaction').mockImplementationOnce(
    async (...args) => {
      const firstLook = await world.db.runTransaction(...args);
      await world.runTasks();
      return firstLook;
    },
  );
  await expect(creator.api('replies.void', input)).rejects.toMatchObject({
    code: 'conflict',
  });
  await expect(creator.api('replies.void', input)).rejects.toThrow(
    /already sent/,
  );
  await expectSentOnce(account);
});

test('a sync settles a send in doubt that a later reply has overtaken', async ({
  world,
  synced,
}) => {
  const account = await synced('youtube');
  account.spoilPosting({ drop: true, afterEffect: true });
  account.spoilSearching(OUTAGE);
  await account.confirm('First').then(world.runTasks);
  await account.confirm('Second').then(world.runTasks);
  await account.refresh();
  expect(await account.replies()).toMatchObject([
    { body: 'Second', state: 'sent' },
    { body: 'First', state: 'sent' },
  ]);
});
