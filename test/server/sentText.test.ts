import { describe, expect } from 'vitest';
import { test } from './fixtures';

const letters = count => 'a'.repeat(count);
const link = length => 'https://example.com/'.padEnd(length, 'x');

describe('Mastodon', () => {
  test('the answer to a direct message is direct, names its reader and keeps the warning', async ({
    world,
    synced,
  }) => {
    const account = await synced('mastodon', [
      {
        text: 'A slot?',
        from: 'Bo',
        type: 'dm',
        raw: { spoiler_text: 'Money' },
      },
    ]);
    await expect(
      account.confirm('Yes', { audience: 'public' }),
    ).rejects.toMatchObject({ code: 'confirmAgain' });
    await account.confirm('Yes').then(world.runTasks);
    expect(account.posted()).toMatchObject([
      {
        text: '@bo@far.example Yes',
        request: { visibility: 'direct', spoiler_text: 'Money' },
      },
    ]);
  });

  test.for([
    [500, `${letters(476)} ${link(90)}`],
    [5000, letters(900)],
  ])(
    'a server whose limit is %i takes what fits as it counts',
    async ([maxCharacters, body], { world, synced }) => {
      const account = await synced('mastodon', undefined, { maxCharacters });
      await expect(
        account.confirm('', { body: letters(maxCharacters + 1) }),
      ).rejects.toThrow(/Too long by 1 /);
      await account.confirm('', { body }).then(world.runTasks);
      expect(account.posted()).toMatchObject([{ text: body }]);
    },
  );

  test('a reply that the server finds too long keeps its text', async ({
    world,
    synced,
  }) => {
    const body = '@bo@far.example https://a.co';
    const account = await synced('mastodon', undefined, {
      maxCharacters: 27,
    });
    account.spoilPosting({
      status: 422,
      body: { error: 'Text character limit exceeded' },
    });
    await account.confirm('', { body }).then(world.runTasks);
    expect(await account.replies()).toMatchObject([
      {
        body,
        state: 'failed',
        problem: { message: expect.stringContaining('limit exceeded') },
      },
    ]);
  });
});

describe('Bluesky', () => {
  test('a reply deep in a thread names the thread’s root and its own parent', async ({
    world,
    synced,
  }) => {
    const account = await synced('bluesky', [{ text: 'A posts', from: 'A' }]);
    const [root] = account.ids;
    const [parent] = account.receive([
      { text: 'B replies', from: 'B', under: root, type: 'mention' },
    ]);
    await account.refresh();
    await account.confirm('Yes').then(world.runTasks);
    expect(account.posted()[0].request.record.reply).toMatchObject({
      root: { uri: root },
      parent: { uri: parent },
    });
  });

  test('a link counts in full', async ({ synced }) => {
    const account = await synced('bluesky');
    await expect(
      account.confirm(`${letters(270)} ${link(40)}`),
    ).rejects.toThrow('Too long by 11 characters');
  });

  test('facets count bytes, leave out a full stop, and skip an unknown handle', async ({
    world,
    synced,
  }) => {
    const account = await synced('bluesky');
    for (const text of [
      '🎉 é #win',
      'see https://example.com.',
      'hi @nobodyhere.test',
    ]) {
      await account.confirm(text).then(world.runTasks);
    }
    expect(
      account.posted().map(post => post.request.record.facets),
    ).toMatchObject([
      [{ index: { byteStart: 8, byteEnd: 12 }, features: [{ tag: 'win' }] }],
      [
        {
          index: { byteStart: 4, byteEnd: 23 },
          features: [{ uri: 'https://example.com' }],
        },
      ],
      [],
    ]);
  });
});
