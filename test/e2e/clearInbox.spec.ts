import { emulatedBackend } from '../../dev/actors';
import { DEMO_KNOWLEDGE } from '../../dev/demo/knowledge';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import { originOf } from '../../dev/ports';
import { currentPorts } from '../../dev/stack/environment';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { expect, standIns, test } from './fixtures';

const minutesAgo = minutes => Date.now() - minutes * MINUTE_MS;
const many = (count, text, fromMinutes) =>
  Array.from({ length: count }, (_, n) => ({
    text: `${text} ${n}`,
    from: `Fan ${n}`,
    createdAt: minutesAgo(fromMinutes + n),
  }));

async function expectUnanswered(app, count) {
  await expect(app.choice(`Unanswered ${count}`)).toBeVisible();
  await expect(app.tab('Inbox')).toHaveAccessibleName(
    count ? `Inbox, ${count} unanswered` : 'Inbox',
  );
}

async function swipeRight({ page }, row) {
  const { x, y, height } = await row.boundingBox();
  await page.mouse.move(x + 30, y + 70);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 70, { steps: 8 });
  await expect
    .poll(async () => (await row.boundingBox())?.x)
    .toBeGreaterThan(x + 100);
  expect(await row.boundingBox()).toMatchObject({ y, height });
  await page.mouse.up();
}

async function confirmSend(app) {
  await app.button('Send').click();
  await app.sheet('Send this reply?').button('Send').click();
  await expect(app.sheet('Send this reply?')).toBeHidden();
}

test('400 mixed items are cleared, partly offline, and every count agrees in two browsers', async ({
  app,
  secondApp,
  creator,
  context,
}) => {
  await seedOwned(emulatedBackend(), creator, 'knowledge', DEMO_KNOWLEDGE);
  const youtube = await creator.addAccount('youtube', [
    { text: 'Swipe me away', createdAt: minutesAgo(1) },
    {
      text: 'Buy followers at spam.example',
      from: 'Spammer',
      createdAt: minutesAgo(2),
    },
    ...many(40, 'Superbe vidéo', 100),
    ...many(200, 'Great video', 200),
    ...many(20, 'From last month', (10 * DAY_MS) / MINUTE_MS),
  ]);
  const bluesky = await creator.addAccount('bluesky', [
    {
      text: 'What size softbox do I need?',
      from: 'Lena Fischer',
      createdAt: minutesAgo(10),
    },
    {
      text: 'Is a 90 cm softbox the right size?',
      from: 'Tom Okafor',
      createdAt: minutesAgo(11),
    },
    {
      text: 'Which softbox size is that?',
      from: 'Femi Adeyemi',
      createdAt: minutesAgo(12),
    },
    ...many(80, 'Nice post', 500),
  ]);
  const mastodon = await creator.addAccount('mastodon', [
    ...many(53, 'Good toot', 700),
    { text: 'Free for a podcast?', type: 'dm', createdAt: minutesAgo(6) },
    { text: 'Lumora would love a slot', type: 'dm', createdAt: minutesAgo(5) },
  ]);
  await Promise.all([app.openInbox(creator), secondApp.openInbox(creator)]);
  await expectUnanswered(app, 400);
  await app.inspect('inbox-first-sync');

  await app.button('Mark them Done').click();
  await expectUnanswered(app, 380);
  await app.choice('Unanswered 380').click();
  await swipeRight(app, app.row('Swipe me away'));
  await expectUnanswered(app, 379);
  await expect(app.row('Swipe me away')).toHaveCount(0);
  await app.button('Undo').click();
  await expectUnanswered(app, 380);

  await app.row('Swipe me away').click();
  await app.button('More').click();
  await app.inspect('thread-menu');
  await app.button(/^Mark Done/).click();
  await expect(app.page.getByTestId('thread-item')).toContainText(
    'Buy followers',
  );
  await app.button('More').click();
  await app.sheet('@spammer').button('Ban author').click();
  await app.inspect('thread-ban');
  await app.sheet('Ban @spammer?').button('Ban').click();
  await app.button('Back').click();
  await expectUnanswered(app, 378);
  await expectUnanswered(secondApp, 378);
  expect(await standIns.youtube.moderated(youtube.handle)).toEqual([
    { id: youtube.ids[1], isBanned: true },
  ]);

  await app.button('Top questions').click();
  const group = app.page.getByTestId('question-group');
  await expect(group).toContainText('3 unanswered');
  await app.inspect('top-questions');
  await app.button('Answer').click();
  await app.inspect('thread-suggestions');
  await app.button('Use saved reply: What size softbox?').click();
  for (const name of ['Lena', 'Tom', 'Femi']) {
    await expect(app.field('Your reply')).toHaveValue(
      `For a small room, ${name}, 60 cm is plenty if it sits close.`,
    );
    await confirmSend(app);
  }
  await app.button('Back').click();
  await expect(group).toContainText('None waiting');
  await app.button('Add as idea').click();
  await expect(app.button('In pipeline')).toBeVisible();
  await app.button('Save as FAQ').click();
  await expect(app.field('Text')).toHaveValue(/^For a small room, \{name\},/);
  await app.button('Save').click();
  await expect(app.button('In FAQs')).toBeVisible();
  await app.button('Back').click();
  await expectUnanswered(app, 375);

  await context.setOffline(true);
  await app.button('Search').click();
  await app.field('Search messages and people').fill('SUPERBE video');
  await expect(app.choice('Unanswered 40')).toBeVisible();
  await app.button('Select').click();
  await app.row('Superbe vidéo 0').click();
  await expect(app.button('Mark 1 Done')).toBeVisible();
  await app.inspect('inbox-selecting');
  await app.button('Select all 40').click();
  await app.button('Mark 40 Done').click();
  await app.button('Close search').click();
  await expectUnanswered(app, 335);

  await app.choice('High priority 2').click();
  await app.row('Lumora would love').click();
  await app.reply('Send the brief.');
  await expect(app.page.getByTestId('thread-item')).toContainText(
    'Free for a podcast?',
  );
  await app.reply('Gladly.');
  await app.button('Back').click();
  await context.setOffline(false);
  await expectUnanswered(app, 333);

  await app.choice('Unanswered 333').click();
  await app.button('Select').click();
  await app.button('Select all 333').click();
  await app.button('Mark 333 Done').click();
  await expect(app.text('You’re all caught up')).toBeVisible();
  for (const browser of [app, secondApp]) {
    await expectUnanswered(browser, 0);
    for (const count of ['All 400', 'High priority 0', 'Done 395']) {
      await expect(browser.choice(count)).toBeAttached();
    }
  }
  expect(await standIns.bluesky.posted(bluesky.handle)).toHaveLength(3);
  expect(await standIns.mastodon.posted(mastodon.handle)).toHaveLength(2);
});

test('new items wait behind a button while the list is scrolled', async ({
  app,
  page,
  creator,
}) => {
  const { handle } = await creator.addAccount(
    'mastodon',
    many(30, 'Earlier', 10),
  );
  await app.openInbox(creator);
  await expect(app.choice('All 30')).toBeVisible();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 900);
  const row = app.row(/Earlier 12/);
  await expect(row).toBeInViewport();
  await row.hover();
  const before = await row.boundingBox();

  await standIns.mastodon.receive(handle, [{ text: 'Just arrived' }]);
  await creator.api('sync.refresh', { workspaceId: creator.workspaceId });
  await expect(app.button('1 new')).toBeVisible();
  expect(await row.boundingBox()).toEqual(before);
  await app.button('1 new').click();
  await expect(app.row('Just arrived')).toBeInViewport();
});

test('a thread shows warnings, images, links, right-to-left text and earlier exchanges safely', async ({
  app,
  page,
  creator,
}) => {
  const picture = {
    preview_url: `${originOf(currentPorts().standIns)}/i.ytimg.com/desk`,
    description: 'A desk with one light',
  };
  await creator.addAccount('mastodon', [
    { text: 'شرح رائع، شكراً لك! '.repeat(50), createdAt: minutesAgo(30) },
    {
      text: '',
      raw: { media_attachments: [picture] },
      createdAt: minutesAgo(20),
    },
    {
      text: '**Not bold** <i>x</i> https://gear.example/list.',
      raw: { spoiler_text: 'Gear talk', media_attachments: [picture] },
      createdAt: minutesAgo(10),
    },
  ]);
  await app.openInbox(creator);
  await expect(app.row('Shared an attachment')).toBeVisible();
  await app.inspect('inbox-odd-items');
  await app.row('Content warning: Gear talk').click();
  await expect(app.text('**Not bold** <i>x</i>')).toBeHidden();
  await app.button('Show').click();
  await expect(app.text('**Not bold** <i>x</i>')).toBeVisible();
  await expect(
    page.getByRole('img', { name: picture.description }),
  ).toBeVisible();
  await app.inspect('thread-media');

  await page.getByRole('link', { name: 'https://gear.example/list' }).click();
  await expect(app.sheet('Open this link?')).toContainText(
    'It goes to gear.example.',
  );
  await app.inspect('thread-link');
  await app.sheet('Open this link?').button('Cancel').click();
  await app.button('2 earlier messages from them').click();
  await app.button(/^شرح/).click();
  await app.inspect('thread-right-to-left');
  await app.button('Read all').click();
  await expect(app.button('Read all')).toBeHidden();
});
