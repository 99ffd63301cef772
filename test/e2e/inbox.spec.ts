import { FRAME_AND_FIELD } from '../../dev/demo/audience';
import { seedPlatformAccount } from '../../dev/demo/platformAccounts';
import { uniqueHandle } from '../support/names';
import { expect, standIns, test } from './fixtures';

test('acceptance 4: refreshing shows two new YouTube comments, each once', async ({
  app,
  creator,
}) => {
  const { handle } = await creator.addAccount('youtube');
  await app.openInbox(creator);
  await expect(app.button(/^Refresh. Synced/)).toBeVisible();

  await standIns.youtube.receive(handle, [
    { text: 'First comment' },
    { text: 'Second comment' },
  ]);
  await app.button(/^Refresh/).click();

  await expect(app.rows()).toHaveCount(2);
  await expect(app.button(/^Refresh. Synced/)).toBeEnabled();
  await expect(app.row('First comment')).toHaveCount(1);
  await expect(app.row('Second comment')).toHaveCount(1);
});

test('acceptance 5: a 301-character Bluesky reply cannot be sent', async ({
  app,
  creator,
}) => {
  await creator.addAccount('bluesky', [{ text: 'Hello there' }]);
  await app.openInbox(creator);
  await app.row('Hello there').click();

  await app.field('Your reply').fill('a'.repeat(301));
  await expect(app.button('Send')).toBeDisabled();
  await expect(
    app.text('Too long by 1 character. The limit is 300.'),
  ).toBeVisible();
  await app.inspect('thread-too-long');

  await app.field('Your reply').fill('a'.repeat(300));
  await expect(app.button('Send')).toBeEnabled();
});

test('one inbox holds all three platforms, filters them, and confirms exactly what is sent', async ({
  app,
  creator,
}) => {
  const handles = {};
  for (const account of FRAME_AND_FIELD) {
    const handle = (handles[account.platformKey] = uniqueHandle(
      account.platformKey,
    ));
    await seedPlatformAccount(standIns, { ...account, handle });
    await creator.connect(account.platformKey, handle);
  }
  await app.openInbox(creator);
  await expect(app.choice('All 22')).toBeVisible();
  await expect(app.choice('Unanswered 9')).toBeVisible();
  await expect(app.tab('Inbox')).toHaveAccessibleName('Inbox, 9 unanswered');
  await app.inspect('inbox');

  await app.row('picked up by your mic').click();
  await expect(app.text('My $400 light kit')).toBeVisible();
  await app.inspect('thread');
  await app.button('Back').click();

  await app.choice('High priority 5').click();
  await app.button('Filters').click();
  await app.choice(/^Mastodon/).click();
  await app.inspect('inbox-filters');
  await app.button('Show 1 message').click();
  await app.row('Do you have a slot?').click();

  await app.field('Your reply').fill('Yes! Ask @kit@near.example too.');
  await app.button('Send').click();
  const sheet = app.sheet('Send this reply?');
  const exactText = '@jonasweber@far.example Yes! Ask @kit@near.example too.';
  for (const fact of [
    handles.mastodon,
    'Jonas Weber',
    'Private: only people mentioned',
    exactText,
    '@kit@near.example will also be able to read',
  ]) {
    await expect(sheet).toContainText(fact);
  }
  await app.inspect('confirm-reply');
  await sheet.button('Cancel').click();
  await expect(sheet).toBeHidden();
  expect(await standIns.mastodon.posted(handles.mastodon)).toEqual([]);

  await app.button('Send').click();
  await sheet.button('Send').dblclick();
  await expect(app.page.getByTestId('reply')).toContainText('Sent');
  await app.inspect('thread-answered');
  expect(await standIns.mastodon.posted(handles.mastodon)).toMatchObject([
    { text: exactText, request: { visibility: 'direct' } },
  ]);
});
