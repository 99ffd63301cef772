import { uniqueHandle } from '../support/names';
import { answerConsent, enterHandle } from './consent';
import { expect, standIns, test } from './fixtures';

for (const [platformKey, name] of [
  ['youtube', 'YouTube'],
  ['bluesky', 'Bluesky'],
  ['mastodon', 'Mastodon'],
]) {
  test(`connects ${name} through its consent page, reads an item and sends a reply`, async ({
    app,
    creator,
  }) => {
    const platform = standIns[platformKey];
    const handle = uniqueHandle(platformKey);
    await platform.addAccount({ handle, name: 'Frame & Field' });
    const [id] = await platform.receive(handle, [
      { text: 'Which lens is that?' },
    ]);

    await app.openInbox(creator);
    await app.button('Connect an account').click();
    await app.button(`Connect ${name}`).click();
    if (platformKey === 'youtube') {
      // Google refuses embedded views.
      await expect(app.sheet('System browser')).toBeVisible();
    } else {
      await enterHandle(app, name, handle);
      await expect(app.button('Open in browser')).toBeVisible();
      await app.inspect('consent');
    }
    await answerConsent(app, handle, 'Allow');
    await expect(app.button(`Manage ${handle}`)).toBeVisible();

    await app.button('Back').click();
    await app.row('Which lens is that?').click();
    await app.reply('The 35 mm.');
    await expect(app.page.getByTestId('reply')).toContainText('Sent');
    expect(await platform.posted(handle)).toMatchObject([
      { parentId: id, text: expect.stringContaining('The 35 mm.') },
    ]);
    await app.button('Back').click();
    await expect(app.row('Which lens is that?')).toContainText('Answered');
  });
}

test('an unknown server, a refused consent and a missing channel each say so and connect nothing', async ({
  app,
  creator,
}) => {
  const handle = uniqueHandle('youtube');
  await standIns.youtube.addAccount({ handle, isMissing: true });
  await app.signIn(creator);
  await app.openFromSettings('Connections');

  await app.button('Connect Mastodon').click();
  await enterHandle(app, 'Mastodon', 'nowhere.example');
  await expect(
    app.text('No Mastodon server answered at nowhere.example.'),
  ).toBeVisible();
  await app.inspect('connect-handle');
  await app.sheet('Connect Mastodon').button('Close').click();

  await app.button('Connect YouTube').click();
  await answerConsent(app, handle, 'Deny');
  await expect(
    app.text('Sign-in was cancelled. Nothing was connected.'),
  ).toBeVisible();

  await app.button('Connect YouTube').click();
  await answerConsent(app, handle, 'Allow');
  await expect(
    app.text('There is no YouTube channel on this Google account.'),
  ).toBeVisible();
  expect(await creator.stored('connections')).toEqual([]);
});

test('acceptance 8: disconnecting Mastodon removes its items and metrics', async ({
  app,
  creator,
}) => {
  const { handle } = await creator.addAccount(
    'mastodon',
    Array.from({ length: 10 }, (_, n) => ({ text: `Mention ${n}` })),
  );
  await app.openInbox(creator);
  await expect(app.choice('All 10')).toBeVisible();
  expect(await creator.stored('snapshots')).toHaveLength(1);

  await app.openFromSettings('Connections');
  await app.inspect('connections');
  await app.button(`Manage ${handle}`).click();
  await app.inspect('connection-menu');
  await app.button('Disconnect').click();
  await app.inspect('disconnect');
  await expect(app.sheet('Disconnect Mastodon?')).toContainText(handle);
  await app.sheet('Disconnect Mastodon?').button('Disconnect').click();
  await app.button('Back').click();
  await app.button('Back').click();

  await expect(app.text('No accounts connected')).toBeVisible();
  await expect(app.rows()).toHaveCount(0);
  await expect.poll(() => creator.stored('items')).toEqual([]);
  await expect.poll(() => creator.stored('snapshots')).toEqual([]);
});
