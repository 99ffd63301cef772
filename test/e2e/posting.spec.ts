import { HOUR_MS } from '../../src/domain/time';
import { expect, standIns, test } from './fixtures';
import { cardIn, openPipeline, seedContent } from './planning';

test('an idea is posted once to each account, through a lost response and a refusal', async ({
  app,
  creator,
}) => {
  const bluesky = await creator.addAccount('bluesky');
  const mastodon = await creator.addAccount('mastodon');
  await seedContent(creator, [
    {
      title: 'Never confirmed',
      body: 'Not this',
      platforms: ['bluesky', 'mastodon'],
      stage: 'scheduled',
      scheduledAt: Date.now() - HOUR_MS / 2,
    },
  ]);
  await standIns.traffic.inject({
    account: bluesky.handle,
    path: 'createRecord',
    afterEffect: true,
    drop: true,
  });
  await standIns.traffic.inject({
    account: mastodon.handle,
    path: '/statuses',
    method: 'POST',
    status: 422,
  });
  await app.page.route(
    '**/posts.send',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await openPipeline(app, creator);

  await app.button('New post').click();
  await app.field('Title').fill('Quiet lights');
  await app.field('Body').fill('Fans are loud');
  for (let letter = 0; letter < 4; letter++) {
    await app.field('Body').press('Shift+ArrowLeft');
  }
  await app.button('Bold').click();
  await app.button('List').click();
  await expect(app.field('Body')).toHaveValue('- Fans are **loud**');
  for (const name of ['YouTube', 'Bluesky', 'Mastodon']) {
    await app.choice(name).click();
  }
  await expect(app.choice('Bluesky, 15 of 300 characters')).toBeChecked();
  await app.button(/^Post now/).click();
  await expect(app.button('Copy and open YouTube')).toBeVisible();
  await app.inspect('review');
  await app.button('Post to 2 accounts').click();
  await expect(app.sheet('Post this now?')).toContainText('• Fans are loud');
  await app.inspect('confirm-post');
  expect(await standIns.bluesky.posted(bluesky.handle)).toEqual([]);
  await app.sheet('Post this now?').button('Post').dblclick();

  await expect(app.page.getByTestId('post-bluesky')).toContainText('Sent');
  await expect(app.page.getByTestId('post-mastodon')).toContainText('refused');
  await app.inspect('review-failed');
  await app.button('Retry').click();
  await expect(app.page.getByTestId('post-mastodon')).toContainText('Sent');
  await expect(app.button('View post')).toHaveCount(2);

  await expect
    .poll(() => creator.stored('content'))
    .toMatchObject([
      {
        title: 'Quiet lights',
        stage: 'published',
        publishedUrl: expect.stringMatching(/^https:/),
      },
      { title: 'Never confirmed', stage: 'scheduled' },
    ]);
  expect(await standIns.bluesky.posted(bluesky.handle)).toMatchObject([
    { text: '• Fans are loud' },
  ]);
  expect(await standIns.mastodon.posted(mastodon.handle)).toMatchObject([
    { text: '• Fans are loud' },
  ]);
});

test('a post sent while the app was closed is Published, and one deleted while it waits is never sent', async ({
  app,
  creator,
}) => {
  const { handle, connectionId } = await creator.addAccount('bluesky');
  const draft = { stage: 'draft', platforms: ['bluesky'] };
  const [contentId] = await seedContent(creator, [
    { ...draft, title: 'Sent', body: 'Out' },
    { ...draft, title: 'Regret', body: 'Oops' },
  ]);
  await creator.api('posts.send', {
    workspaceId: creator.workspaceId,
    replyId: 'first',
    contentId,
    connectionId,
    audience: 'public',
    body: 'Out',
  });
  await expect
    .poll(() => creator.stored('replies'))
    .toMatchObject([{ state: 'sent' }]);
  await openPipeline(app, creator);
  await expect(cardIn(app, 'published', 'Sent')).toBeVisible();

  await cardIn(app, 'draft', 'Regret').click();
  await app.button(/^Post now/).click();
  await app.button('Post to 1 account').click();
  await app.page.context().setOffline(true);
  await expect(app.sheet('Post this now?')).toContainText('You’re offline');
  await app.sheet('Post this now?').button('Post').click();
  await app.button('Back').click();
  await expect(app.text('Sending to 1 account.')).toBeVisible();
  await app.button('Delete').click();
  await expect(app.choice('Draft 0')).toBeVisible();
  await app.page.context().setOffline(false);

  await expect
    .poll(() => creator.stored('content'))
    .toMatchObject([{ stage: 'published' }]);
  expect(await creator.stored('replies')).toHaveLength(1);
  expect(await standIns.bluesky.posted(handle)).toMatchObject([
    { text: 'Out' },
  ]);
});

test('with no account connected, a post is guided to its platforms and marked published by hand', async ({
  app,
  creator,
}) => {
  await seedContent(creator, [{ title: 'Desk tour', body: 'Come and see' }]);
  await openPipeline(app, creator);
  await cardIn(app, 'idea', 'Desk tour').click();
  await app.button(/^Post now/).click();
  await app.button('Choose').click();
  await app.button('More platforms').click();
  await app.sheet('Platforms').getByLabel('Bluesky').click();
  await app.inspect('editor-platforms');
  await app.button('Done').click();
  await app.button(/^Post now/).click();
  await expect(app.text('Connect Bluesky to post from here.')).toBeVisible();

  await app.button('Mark published').click();
  await app.field('Link (optional)').fill('posts.example/desk');
  await app.inspect('mark-published');
  await app.sheet('Mark published').button('Mark published').click();
  await expect
    .poll(() => creator.stored('content'))
    .toMatchObject([
      { stage: 'published', publishedUrl: 'https://posts.example/desk' },
    ]);

  await app.page.evaluate(
    `notificationTray.tap(${JSON.stringify({
      userId: creator.id,
      workspaceId: creator.workspaceId,
      link: 'editor/gone',
    })})`,
  );
  await expect(app.text('This post is no longer here')).toBeVisible();
  await app.inspect('post-missing');
});
