import { LEASE_MS } from '../../../functions/src/connections/lease';
import { runTask } from '../../../functions/src/tasks';
import { runDyingTask } from '../dyingWorker';

// A fault acts `before` the work is asked for, or once its tasks are `queued`. One that the
// stand-ins do not count says whether it struck.

const repeatedTask = {
  async queued({ world }) {
    const tasks = world.queue.splice(0);
    await Promise.all(
      [...tasks, ...tasks].map(task => runTask(world.server, task)),
    );
    return tasks.length > 0;
  },
};

const dyingWorker = {
  async queued({ world, random }) {
    let died = false;
    for (const task of world.queue.splice(0)) {
      if (
        await runDyingTask(
          world.server,
          task,
          random.below(task.kind === 'send' ? 5 : 6),
        )
      ) {
        died = true;
        world.clock.advance(LEASE_MS);
      }
    }
    return died;
  },
};

const expiredToken = {
  before(_, { platform, platformKey, handle }) {
    // Mastodon's never expire.
    if (platformKey !== 'mastodon') {
      platform.expireAccessTokens(handle);
      return true;
    }
  },
};

const inListing = fault => ({
  before: (_, account) => account.spoilListing(fault),
});
const inPosting = fault => ({
  before: (_, account) => account.spoilPosting(fault),
});

export const SYNC_FAULTS = [
  repeatedTask,
  dyingWorker,
  expiredToken,
  inListing({ drop: true }),
  inListing({ status: 503 }),
  inListing({ status: 500, skip: 1 }),
  inListing({ status: 429, skip: 1 }),
];

export const SEND_FAULTS = [
  repeatedTask,
  dyingWorker,
  dyingWorker,
  expiredToken,
  inPosting({ drop: true }),
  inPosting({ drop: true, afterEffect: true }),
  inPosting({ status: 504, afterEffect: true }),
  inPosting({ status: 503, times: 2 }),
  inPosting({ status: 429 }),
  {
    before(_, account) {
      account.spoilPosting({ status: 500, afterEffect: true });
      account.spoilSearching({ status: 503 });
    },
  },
  {
    before: ({ world }) =>
      world.apiTraffic.inject({
        account: 'api',
        path: 'replies.send',
        drop: true,
        afterEffect: true,
      }),
  },
  { phone: 'restarts' },
  { phone: 'hasRival' },
];
