import { emulatedBackend } from '../../dev/actors';
import { seedPlanning } from '../../dev/demo/planning';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { expect, signUp, standIns, test } from './fixtures';
import { cardIn, moveByControl, seedContent } from './planning';

const reminders = app => app.page.evaluate('notificationTray.reminders');

async function openPipeline(app, creator) {
  await app.signIn(creator);
  await app.tab('Pipeline').click();
}

/** Holds a card, carries it to the right edge until `hint` shows, and lets go. */
async function dragRight(app, card, hint) {
  const { mouse } = app.page;
  await card.hover();
  const { y } = await card.boundingBox();
  await mouse.down();
  await expect(app.page.getByTestId('carried-card')).toBeVisible();
  await mouse.move(345, y + 60, { steps: 4 });
  await app.page.waitForFunction(`document.body.innerText.includes('${hint}')`);
  await mouse.move(326, y + 60);
  await expect(async () => {
    await mouse.move(336, y + 60);
    await app.page.waitForTimeout(100);
    await mouse.move(326, y + 60);
    await expect(app.text(hint)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await mouse.up();
}

for (const [timeZone, phoneZone, locale, firstWeekday] of [
  ['Pacific/Kiritimati', 'Pacific/Kiritimati', 'en-GB', 'Monday'],
  ['Pacific/Pago_Pago', 'Asia/Tokyo', 'en-US', 'Sunday'],
]) {
  test.describe(timeZone, () => {
    test.use({ timezoneId: phoneZone, locale });

    test('acceptance 2: an idea moved to Scheduled for tomorrow, by drag or by control, is in the calendar on that date', async ({
      app,
    }) => {
      const tomorrow = (language, options?) =>
        new Date(Date.now() + DAY_MS).toLocaleDateString(language, {
          timeZone,
          ...options,
        });
      await openPipeline(app, await signUp({ timeZone, tier: 'none' }));
      await expect(app.text('Nothing planned yet')).toBeVisible();

      for (const [title, clock, move] of [
        [
          'Studio tour',
          '23:30',
          () =>
            dragRight(
              app,
              cardIn(app, 'idea', 'Studio tour'),
              'Drop to pick a date',
            ),
        ],
        [
          'Desk tour',
          '00:15',
          () => moveByControl(app, 'Desk tour', 'Scheduled'),
        ],
      ]) {
        await app.button('New post').click();
        await app.field('Title').fill(title);
        await app.button('Save').click();
        await move();
        await app.field('Date').fill(tomorrow('en-CA'));
        await app.field('Time').fill(clock);
        await app.sheet('Pick a time').button('Schedule').click();
        await expect(cardIn(app, 'scheduled', title)).toContainText('Tomorrow');
      }

      await app.choice('Calendar').click();
      await expect(app.choice(/, \d+ posts?$/).first()).toHaveAccessibleName(
        new RegExp(`^${firstWeekday}`),
      );
      if (tomorrow('en-CA').endsWith('-01')) {
        await app.button('Next month').click();
      }
      await app
        .choice(
          `${tomorrow('en-US', {
            weekday: 'long',
            month: 'long',
            day: 'numeric',
          })}, 2 posts`,
        )
        .click();
      await expect(
        app.button('Studio tour, 11:30 PM, Scheduled'),
      ).toBeVisible();
      await expect(app.button('Desk tour, 12:15 AM, Scheduled')).toBeVisible();
      expect(await reminders(app)).toHaveLength(2);
    });
  });
}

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

  await expect(app.page.getByTestId('post-bluesky')).toContainText('Posted');
  await expect(app.page.getByTestId('post-mastodon')).toContainText('Failed');
  await app.inspect('review-failed');
  await app.button('Retry').click();
  await expect(app.page.getByTestId('post-mastodon')).toContainText('Posted');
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

test('the editor explains bad input, and loses nothing to a restart, a deletion or the network', async ({
  app,
}) => {
  const creator = await signUp({ tier: 'none' });
  await openPipeline(app, creator);
  await app.button('New post').click();
  await app.field('Body').fill('x'.repeat(50_001));
  await app.field('Notes').fill('Bring the meter');
  await app.choice('Published').click();
  await app.field('Published link (optional)').fill('not a link');
  await app.choice('Scheduled').click();
  await app.field('Date').fill('2020-02-02');
  await app.button('Save').click();
  for (const message of [
    'Give it a title.',
    'Use at most 50,000 characters.',
    'That time has passed.',
    'Enter a web address',
  ]) {
    await expect(app.text(message)).toBeVisible();
  }
  await app.inspect('editor-errors');

  await app.page.reload();
  await app.tab('Pipeline').click();
  await app.page.context().setOffline(true);
  await app.button('New post').click();
  await expect(app.field('Notes')).toHaveValue('Bring the meter');
  expect(await app.field('Body').inputValue()).toHaveLength(50_001);
  await app.field('Title').fill('Mic test');
  await app.field('Body').fill('Short');
  await app.field('Published link (optional)').fill('');
  await app.choice('Draft').click();
  await app.button('Remove the date').click();
  await app.button('Save').click();

  await cardIn(app, 'draft', 'Mic test').click();
  await app.button('Duplicate').click();
  await expect(app.field('Title')).toHaveValue('Copy of Mic test');
  await app.button('Delete').click();
  await expect(app.choice('Draft 1')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.choice('Draft 2')).toBeVisible();

  await app.page.context().setOffline(false);
  await expect
    .poll(() => creator.stored('content'))
    .toMatchObject([
      { title: 'Copy of Mic test' },
      { title: 'Mic test', body: 'Short', notes: 'Bring the meter' },
    ]);
});

test('a full pipeline is searched, filtered and rescheduled, and another member’s post is read-only', async ({
  app,
  creator,
}) => {
  await seedPlanning(emulatedBackend(), creator);
  await seedContent({ id: 'someone', workspaceId: creator.workspaceId }, [
    { title: 'Their idea' },
  ]);
  await openPipeline(app, creator);
  await cardIn(app, 'idea', 'Their idea').click();
  await expect(app.text('Only its author can edit this post.')).toBeVisible();
  await app.button('Close').click();
  await expect(app.button('Move stage of Their idea')).toHaveCount(0);
  await app.choice('Scheduled 4').click();
  await expect(app.choice('Scheduled 4')).toBeChecked();
  await app.inspect('board');

  await app.button('Filter by platform').click();
  await app.choice('Mastodon').click();
  await app.button('Done').click();
  await expect(app.choice('Scheduled 2')).toBeVisible();
  await app.button('Search').click();
  await app.field('Search posts').fill('LUMORÁ');
  await expect(app.choice('Draft 1')).toBeChecked();
  await cardIn(app, 'draft', 'Quiet lights for tiny rooms').click();
  await app.button('Preview').click();
  await expect(app.page.getByTestId('preview')).toContainText(
    'be the loudest thing in',
  );
  await app.inspect('editor');
  await app.button('Close').click();
  await app.field('Search posts').fill('nothing like it');
  await app.button('Show all posts').click();

  await app.choice('Calendar').click();
  const missed = new Date(Date.now() - 2 * DAY_MS);
  if (missed.getUTCMonth() !== new Date().getUTCMonth()) {
    await app.button('Previous month').click();
  }
  await app.choice(/, 2 posts$/).click();
  await expect(app.text('2 days overdue')).toBeVisible();
  await app.inspect('calendar');
  await app.button('Reschedule').click();
  await expect(app.field('Time')).toHaveValue('17:00');
  await app.field('Date').fill('2020-02-02');
  await app.button('Schedule').click();
  await expect(app.sheet('Pick a time')).toContainText('That time has passed.');
  await app.inspect('schedule');
  await app.field('Date').fill('2099-07-01');
  await app.button('Schedule').click();
  await expect
    .poll(() => creator.stored('content'))
    .toContainEqual(
      expect.objectContaining({
        title: 'Lav mic shootout',
        scheduledAt: Date.parse('2099-07-01T17:00Z'),
      }),
    );
});

test('the next 40 posts have reminders, which open their post and end at sign-out', async ({
  app,
  creator,
}) => {
  await seedContent(
    creator,
    Array.from({ length: 45 }, (_, index) => ({
      title: `Post ${45 - index}`,
      stage: 'scheduled',
      scheduledAt: Date.now() + (45 - index) * DAY_MS,
    })),
  );
  await app.signIn(creator);
  await expect.poll(() => reminders(app)).toHaveLength(40);
  expect((await reminders(app)).at(-1).body).toContain('Post 40');

  await app.page.evaluate(
    'notificationTray.tap(notificationTray.reminders[0].destination)',
  );
  await expect(app.field('Title')).toHaveValue('Post 1');
  await app.button('Close').click();
  await app.openFromSettings('Sign out');
  await app
    .sheet(/^Sign out/)
    .button(/^Sign out/)
    .click();
  await expect.poll(() => reminders(app)).toEqual([]);
});
