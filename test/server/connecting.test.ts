import { describe, expect } from 'vitest';
import { answerConsent, APP_RETURN_URL } from '../../dev/actors';
import { unseal } from '../../functions/src/store/vault';
import { INBOX_PLATFORMS, uniqueHandle } from '../support/names';
import { test } from './fixtures';

function begin({ api, workspaceId }, platformKey, handle) {
  return api('connections.begin', {
    workspaceId,
    platformKey,
    handle,
    returnUrl: APP_RETURN_URL,
  });
}

async function consentTo(world, creator, platformKey, decision?, traits = {}) {
  const handle = uniqueHandle(platformKey);
  world.standIns[platformKey].addAccount({ handle, ...traits });
  return answerConsent(
    (await begin(creator, platformKey, handle)).url,
    handle,
    decision,
  );
}

const finish = ({ api, workspaceId }, query) =>
  api('connections.finish', { workspaceId, query });

async function expectNothingConnected(world, creator) {
  expect(await creator.stored('connections')).toEqual([]);
  expect((await world.db.collection('grants').get()).size).toBe(0);
}

describe.each(INBOX_PLATFORMS)('%s', platformKey => {
  test('connecting stores a snapshot, syncs, and keeps the token encrypted and off the connection', async ({
    world,
    creator,
  }) => {
    const { connectionId, handle } = await creator.addAccount(
      platformKey,
      [{ text: 'Which lens?' }],
      { followers: 250 },
    );
    await world.runTasks();

    const [connection] = await creator.stored('connections');
    expect(connection).toMatchObject({
      handle,
      platformKey,
      status: 'active',
      tokenRef: connectionId,
      lastSyncAt: expect.any(Number),
    });
    expect(await creator.stored('snapshots')).toMatchObject([
      { connectionId, followers: 250 },
    ]);
    expect(await creator.stored('items')).toMatchObject([
      { text: 'Which lens?', priority: 'high', state: 'new' },
    ]);

    const grant = (await world.db.doc(`grants/${connectionId}`).get()).data();
    const credentials = unseal(world.server, connectionId, grant.sealed);
    const token = credentials.accessToken ?? credentials.tokenSet.access_token;
    expect(JSON.stringify([grant, connection])).not.toContain(token);
    expect(() =>
      unseal(world.server, 'another connection', grant.sealed),
    ).toThrow();
  });

  test('connecting the same account again resumes it', async ({
    world,
    creator,
  }) => {
    const { connectionId, handle } = await creator.addAccount(platformKey, [
      { text: 'Hello there' },
    ]);
    await world.runTasks();
    expect(await creator.connect(platformKey, handle)).toBe(connectionId);
    await world.runTasks();
    expect(await creator.stored('items')).toHaveLength(1);
  });

  test('a cancelled consent creates nothing', async ({ world, creator }) => {
    await expect(
      finish(creator, await consentTo(world, creator, platformKey, 'deny')),
    ).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothingConnected(world, creator);
  });

  test('disconnecting revokes the token and removes everything synced', async ({
    world,
    creator,
  }) => {
    const { connectionId, handle } = await creator.addAccount(platformKey, [
      { text: 'Hello there' },
    ]);
    await world.runTasks();
    await creator.api(
      'replies.send',
      creator.confirm((await creator.stored('items'))[0], 'Hi'),
    );
    await world.runTasks();

    await creator.api('connections.disconnect', {
      workspaceId: creator.workspaceId,
      connectionId,
    });
    await world.runTasks();

    await expectNothingConnected(world, creator);
    for (const name of ['items', 'replies', 'snapshots']) {
      expect(await creator.stored(name)).toEqual([]);
    }
    expect(world.standIns[platformKey].hasAccess(handle)).toBe(false);
  });
});

test.for([
  ['bluesky', 'nobody.test', /No Bluesky account named nobody.test/],
  ['bluesky', 'not a handle', /Enter a handle like/],
  ['mastodon', '@nobody@lens.example', /No account named @nobody@lens.example/],
  [
    'mastodon',
    'nowhere.example',
    /No Mastodon server answered at nowhere.example/,
  ],
  ['mastodon', 'maya', /Enter a handle like/],
])(
  '%s explains the unknown handle %s',
  async ([platformKey, handle, message], { world, creator }) => {
    await expect(begin(creator, platformKey, handle)).rejects.toThrow(message);
    await expectNothingConnected(world, creator);
  },
);

test.for([
  [
    'bluesky',
    '@ann.test',
    ['\u202a@Ann.test\u202c ', 'https://bsky.app/profile/ann.test'],
  ],
  [
    'mastodon',
    '@ann@lens.example',
    [' Ann@Lens.example', 'https://lens.example/@ann', 'lens.example/'],
  ],
])(
  '%s takes a handle as people paste it',
  async ([platformKey, handle, spellings], { world, creator }) => {
    world.standIns[platformKey].addAccount({ handle });
    for (const typed of spellings) {
      const { url } = await begin(creator, platformKey, typed);
      expect(
        await finish(creator, await answerConsent(url, handle)),
      ).toMatchObject({ handle });
    }
  },
);

test('a Google account with no channel, or a withheld scope, creates nothing', async ({
  world,
  creator,
}) => {
  await expect(
    finish(
      creator,
      await consentTo(world, creator, 'youtube', 'allow', { isMissing: true }),
    ),
  ).rejects.toThrow(/no YouTube channel/);
  await expect(
    finish(creator, await consentTo(world, creator, 'youtube', 'withhold')),
  ).rejects.toThrow(/access was not granted/);
  await expectNothingConnected(world, creator);
});

test('a sign-in works once, and only for the user who began it', async ({
  world,
  creator,
}) => {
  const query = await consentTo(world, creator, 'youtube');
  await expect(finish(await world.signUp(), query)).rejects.toMatchObject({
    code: 'invalid',
  });
  await finish(creator, query);
  await expect(finish(creator, query)).rejects.toMatchObject({
    code: 'invalid',
  });
});

test('the return page only passes the answer on to the app', async ({
  world,
  creator,
}) => {
  const query = await consentTo(world, creator, 'youtube');
  const response = await fetch(
    `${world.functionsUrl}/pages/oauth/return${query}`,
    { redirect: 'manual' },
  );
  expect(response.headers.get('location')).toBe(APP_RETURN_URL + query);
  await expectNothingConnected(world, creator);
});

test('bad requests get a clear refusal', async ({ world, creator }) => {
  const { api, workspaceId } = creator;
  await expect(
    api('connections.begin', { workspaceId, returnUrl: APP_RETURN_URL }),
  ).rejects.toThrow(/platformKey is not valid/);
  await expect(
    api('sync.open', { workspaceId: 'a/b/c' }),
  ).rejects.toMatchObject({ code: 'invalid' });
  await expect(
    api('sync.open', { workspaceId: 'someoneElse' }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await expect(begin(creator, 'constructor', '')).rejects.toThrow(
    /cannot be connected/,
  );
  await expect(
    api('connections.begin', {
      workspaceId,
      platformKey: 'youtube',
      returnUrl: 'https://elsewhere.example',
    }),
  ).rejects.toThrow(/return address/);
  expect(
    (await fetch(`${world.functionsUrl}/api/sync.open`, { method: 'POST' }))
      .status,
  ).toBe(401);
});
