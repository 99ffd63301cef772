import { emulatedBackend } from '../../dev/actors';
import { grants } from '../../functions/src/connections/grants';
import { setFlags } from '../../functions/src/platforms/flags';
import { startWorld } from '../support/world';
import { expect, test } from './fixtures';

test('acceptance 9: TikTok shows Coming soon with a disabled button', async ({
  app,
  creator,
}) => {
  for (const platformKey of ['youtube', 'mastodon', 'patreon']) {
    await creator.addAccount(platformKey);
  }
  const { connectionId } = await creator.addAccount('patreon');
  // A sync would mark it active again, so the first must end and no other start.
  await creator.api('sync.refresh', { workspaceId: creator.workspaceId });
  await grants(emulatedBackend())
    .doc(connectionId)
    .update({ nextSyncAt: null });
  await creator
    .collection('connections')
    .doc(connectionId)
    .update({ status: 'revoked' });
  await app.signIn(creator);
  await app.openFromSettings('Connections');
  await expect(app.text('20 platforms')).toBeVisible();
  await expect(app.text('3 of 15 accounts used')).toBeVisible();
  await expect(app.button('Add another Patreon account')).toBeEnabled();
  await app.inspect('platforms');

  const tiktok = app.button('TikTok, Coming soon');
  await expect(tiktok).toHaveText('Coming soon');
  await expect(tiktok).toBeDisabled();
  await expect(app.button(/Coming soon$/)).toHaveCount(10);
  await app.text('No passwords are stored.').scrollIntoViewIfNeeded();
  await app.inspect('platforms-in-review');
});

function inboxAdapter(posted) {
  const item = {
    externalId: 'note1',
    type: 'comment',
    audience: 'public',
    authorId: 'ann',
    authorHandle: 'ann',
    authorName: 'Ann Lee',
    text: 'Is there a print of this?',
    createdAt: Date.now(),
  };
  const inbox = {
    async *fetchSince() {
      yield { items: [item], ownReplies: [], cursor: item.externalId };
    },
    context: async () => [],
    post: async outgoing => ({ externalId: `reply${posted.push(outgoing)}` }),
    findPosted: async () => [],
    searchesToBeSure: 1,
  };
  return { open: () => ({ inbox }) };
}

test('a platform that goes live on the server is read and answered by the unchanged app', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('tumblr');
  await app.signIn(creator);
  await app.openFromSettings('Connections');
  await expect(app.text('Sync pending')).toBeVisible();

  // A newer server takes over the same database.
  const { db, functionsUrl } = emulatedBackend();
  const posted = [];
  const world = await startWorld({
    db,
    adapters: { tumblr: async () => inboxAdapter(posted) },
  });
  try {
    await setFlags(world.server, 'tumblr', {
      status: 'live',
      supportsReply: true,
      lengthRule: { unit: 'grapheme', max: 20 },
    });
    await page.route(`${functionsUrl}/api/*`, async route => {
      const url = route
        .request()
        .url()
        .replace(functionsUrl, world.functionsUrl);
      await route.fulfill({ response: await route.fetch({ url }) });
      await world.runTasks();
    });
    await page.reload();
    await app.tab('Inbox').click();
    await app.row('Is there a print of this?').click();
    await app.field('Your reply').fill('x'.repeat(21));
    await expect(app.text('The limit is 20.')).toBeVisible();
    await app.reply('Yes, in the shop.');
    await expect(page.getByTestId('reply')).toContainText('Sent');
    expect(posted).toMatchObject([
      { body: 'Yes, in the shop.', parent: { externalId: 'note1' } },
    ]);

    await page.route('**/platforms.list', route => route.abort());
    await page.reload();
    await app.openFromSettings('Connections');
    await expect(app.text('just now')).toBeVisible();
    await expect(app.text('Sync pending')).toBeHidden();
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await setFlags(world.server, 'tumblr', null);
    await world.stop();
  }
});
