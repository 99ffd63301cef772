import { MINUTE_MS } from '../../src/domain/time';

/** Where each platform lists items, takes a post, and is searched for one. */
export const PATHS = {
  youtube: { list: '/commentThreads', post: '/comments', search: '/comments' },
  bluesky: {
    list: 'listNotifications',
    post: 'createRecord',
    search: 'getRecord',
  },
  mastodon: { list: '/notifications', post: '/statuses', search: '/statuses' },
};

export const youtubeError = (status, reason) => ({
  status,
  body: { error: { code: status, errors: [{ reason }] } },
});

/** Oldest first, a second apart, the last at `endingAt`. */
export function messages(count, endingAt, prefix = 'Message') {
  return Array.from({ length: count }, (_, n) => ({
    text: `${prefix} ${n}`,
    createdAt: endingAt - (count - 1 - n) * 1000,
  }));
}

/** A connected account, with shortcuts for both of its sides. Its first sync is queued. */
export async function connectedAccount(
  world,
  creator,
  platformKey,
  incoming = [],
  traits = {},
) {
  const { handle, ids, connectionId } = await creator.addAccount(
    platformKey,
    incoming,
    traits,
  );
  const platform = world.standIns[platformKey];
  const paths = PATHS[platformKey];
  const own = async name =>
    (await creator.stored(name)).filter(
      record => record.connectionId === connectionId,
    );
  const inject = fault =>
    world.standIns.traffic.inject({ account: handle, ...fault });
  const account = {
    handle,
    ids,
    connectionId,
    platformKey,
    platform,
    inject,
    items: () => own('items'),
    item: async externalId =>
      (await own('items')).find(item => item.externalId === externalId),
    replies: () => own('replies'),
    connection: async () =>
      (await creator.collection('connections').doc(connectionId).get()).data(),
    receive: more => platform.receive(handle, more),
    posted: () => platform.posted(handle),
    requests: (path = '') =>
      world.standIns.traffic
        .requests(handle)
        .filter(({ url }) => url.includes(path)),
    spoilListing: fault => inject({ path: paths.list, ...fault }),
    spoilPosting: fault =>
      inject({ path: paths.post, method: 'POST', ...fault }),
    spoilSearching: fault =>
      inject({ path: paths.search, method: 'GET', ...fault }),
    heal: () => world.standIns.traffic.clearFaults(handle),
    refresh: () =>
      creator
        .api('sync.refresh', { workspaceId: creator.workspaceId })
        .then(world.runTasks),
    disconnect: () =>
      creator.api('connections.disconnect', {
        workspaceId: creator.workspaceId,
        connectionId,
      }),
    /** Confirms a reply to the newest item. Its delivery is queued. */
    async confirm(typed, overrides?) {
      const input = creator.confirm(
        (await account.items())[0],
        typed,
        overrides,
      );
      await creator.api('replies.send', input);
      return input;
    },
  };
  return account;
}

export async function syncedAccount(
  world,
  creator,
  platformKey,
  incoming = [{ text: 'Which lens?' }],
  traits = {},
) {
  const account = await connectedAccount(
    world,
    creator,
    platformKey,
    incoming,
    traits,
  );
  await world.runTasks();
  return account;
}

export async function sweepFor(world, minutes) {
  for (let minute = 0; minute < minutes; minute++) {
    await world.sweepAfter(MINUTE_MS);
  }
}
