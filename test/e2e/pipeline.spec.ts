import { emulatedBackend } from '../../dev/actors';
import { seedPlanning } from '../../dev/demo/planning';
import { DAY_MS } from '../../src/domain/time';
import { expect, signUp, test } from './fixtures';
import { enlargeText } from './largeText';
import { cardIn, moveByControl, openPipeline, seedContent } from './planning';

const reminders = app => app.page.evaluate('notificationTray.reminders');

/** Holds a card at the right edge until the board has scrolled to its end, and drops it on Scheduled. */
async function dragToScheduled(app, card) {
  const { mouse } = app.page;
  await card.hover();
  await mouse.down();
  await expect(app.page.getByTestId('carried-card')).toBeVisible();
  await mouse.move(385, 400, { steps: 4 });
  await expect(app.page.getByTestId('column-published')).toBeInViewport({
    ratio: 1,
  });
  await mouse.move(75, 400);
  await expect(app.text('Drop to pick a date')).toBeVisible();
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
          () => dragToScheduled(app, cardIn(app, 'idea', 'Studio tour')),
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

test('the editor explains bad input, and loses nothing to a restart, a deletion or the network', async ({
  app,
}) => {
  const creator = await signUp({ tier: 'none' });
  await openPipeline(app, creator);
  await app.inspect('pipeline-empty');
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
  await app.button('Add a link').click();
  await app.button('Add link').click();
  await expect(app.text('Enter a link.')).toBeVisible();
  await app.inspect('editor-link');
  await app.sheet('Add a link').button('Close').click();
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
  await app.inspect('post-reader');
  await app.button('Close').click();
  await expect(app.button('Move stage of Their idea')).toHaveCount(0);
  await app.choice('Scheduled 4').click();
  await expect(app.choice('Scheduled 4')).toBeChecked();
  await app.inspect('board');

  await app.button('Filter by platform').click();
  await app.choice('Mastodon').click();
  await app.inspect('platform-filter');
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
  await app.inspect('pipeline-no-match');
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

  await app.button('Next month').click();
  await app.button('Next month').click();
  await app.choice(/ 20, 0 posts$/).click();
  await app.button('Plan a post for this day').click();
  await app.field('Title').fill('Planned ahead');
  await app.button('Save').click();
  await expect(app.button('Planned ahead, 5:00 PM, Scheduled')).toBeVisible();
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

test('planning fits a small phone with the largest text, and a tablet’s calendar names its posts', async ({
  app,
  page,
  creator,
}) => {
  await seedContent(creator, [
    { title: 'Desk tour', platforms: ['youtube'] },
    { title: 'Mic test', stage: 'draft', scheduledAt: Date.now() },
  ]);
  await enlargeText(page, 2);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPipeline(app, creator);
  await expect(app.choice('Published 0')).toBeInViewport({ ratio: 1 });
  await app.button('Move stage of Desk tour').click();
  await app.inspect('move-stage-large');
  await app.sheet('Move stage').button('Scheduled').click();
  await app.inspect('schedule-large');
  await app.sheet('Pick a time').button('Close').click();
  await cardIn(app, 'idea', 'Desk tour').click();
  await app.inspect('editor-large');
  await app.button(/^Post now/).click();
  await app.inspect('review-large');
  await app.button('Back').click();
  await app.button('Close').click();

  await app.choice('Calendar').click();
  await app.choice(/, 1 post$/).click();
  await expect(page.getByTestId('day-entry')).toBeInViewport();
  await app.inspect('calendar-large');
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(app.choice(/, 1 post$/)).toContainText('Mic test');
});
