import { emulatedBackend, paidPlan } from '../../dev/actors';
import { stamped } from '../../functions/src/store/documents';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { writeEntitlement } from '../support/entitlements';
import { uniqueHandle } from '../support/names';
import { expect, signUp, standIns, test } from './fixtures';
import { seedContent } from './planning';

const daysAgo = days => Date.now() - days * DAY_MS;
const health = app => app.button(/^Creator Health:/);
const mission = app => app.page.getByTestId('mission-action');

function seedSnapshot(creator, connectionId, age, followers) {
  const date = new Date(daysAgo(age)).toISOString().slice(0, 10);
  return creator
    .collection('snapshots')
    .doc(`${connectionId}_${date}`)
    .set(
      stamped({
        connectionId,
        date,
        followers,
        posts: 0,
        createdAt: daysAgo(age),
      }),
    );
}

/** Five messages this week, of which three are answered and one is a stale question. Followers are up 4%. */
async function seedMonth(creator) {
  const handle = uniqueHandle('bluesky');
  await standIns.bluesky.addAccount({ handle, followers: 5_200 });
  for (const [age, text, hoursToReply] of [
    [20, 'Old praise'],
    [5, 'Lovely', 1],
    [4, 'Thanks a lot', 2],
    [3, 'Which lens is that?'],
    [2, 'Great video', 9],
    [1, 'Nice light'],
  ]) {
    const createdAt = daysAgo(age);
    const [id] = await standIns.bluesky.receive(handle, [{ text, createdAt }]);
    if (hoursToReply) {
      await standIns.bluesky.replyElsewhere(
        handle,
        id,
        'Thank you',
        createdAt + hoursToReply * HOUR_MS,
      );
    }
  }
  const connectionId = await creator.connect('bluesky', handle);
  for (const [age, followers] of [
    [40, 100],
    [30, 5_000],
    [22, 5_020],
    [15, 5_090],
    [6, 5_120],
  ]) {
    await seedSnapshot(creator, connectionId, age, followers);
  }
  // An account that joins today is no growth.
  await creator.addAccount('youtube', [], { followers: 48_200 });
  await seedContent(creator, [
    {
      title: 'Done',
      stage: 'published',
      scheduledAt: daysAgo(6),
      publishedAt: daysAgo(6),
    },
    {
      title: 'Long done',
      stage: 'published',
      scheduledAt: daysAgo(16),
      publishedAt: daysAgo(16),
    },
    { title: 'Lav mic shootout', stage: 'scheduled', scheduledAt: daysAgo(2) },
    {
      title: 'Studio tour: the 9 m² edition',
      stage: 'scheduled',
      scheduledAt: daysAgo(-6),
      platforms: ['youtube', 'bluesky'],
    },
  ]);
  await expect
    .poll(async () =>
      (await creator.stored('items')).map(item => item.state === 'answered'),
    )
    .toEqual([false, true, false, true, true, false]);
}

test('acceptance 1: a new account sees an empty state in every tile, and has no data', async ({
  app,
}) => {
  const creator = await signUp({ tier: 'none' });
  await app.signIn(creator);

  await expect(
    app.text('Connect an account or add your first idea.'),
  ).toBeVisible();
  await expect(app.text('Up to 3 actions will appear here.')).toBeVisible();
  for (const tile of [
    'Creator Health: No score',
    'Inbox Health: No messages yet',
    'Next post: Nothing scheduled',
    'Idea: 0 posts',
    'Draft: 0 posts',
    'Scheduled: 0 posts',
    'Published: 0 posts',
  ]) {
    await expect(app.button(tile)).toBeVisible();
  }
  await app.inspect('home-new');
  await health(app).click();
  await expect(app.text('No numbers yet')).toBeVisible();
  await app.inspect('analytics-new');
  for (const name of [
    'connections',
    'items',
    'replies',
    'content',
    'knowledge',
    'snapshots',
    'missions',
  ]) {
    expect(await creator.stored(name)).toEqual([]);
  }

  await app.tab('Home').click();
  await app.button('Add an idea').click();
  await app.field('Title').fill('First');
  await app.inspect('editor-new');
  await app.button('Save').click();
  await app.button('Scheduled: 0 posts').click();
  await expect(app.choice('Scheduled 0')).toBeChecked();
});

test('a known month gives the expected scores and mission, which move as the work is done', async ({
  app,
  secondApp,
  creator,
}) => {
  const score = (inbox, cadence) =>
    new RegExp(
      `: ${Math.round(
        0.4 * inbox + 0.3 * cadence + 0.3 * (50 + 4 * 5),
      )} of 100. Inbox ${inbox}, Cadence ${cadence}, Growth 70`,
    );
  await seedMonth(creator);
  await app.signIn(creator);
  await expect(health(app)).toHaveAccessibleName(
    score((100 * 3) / 5 - 2, 100 / 2),
  );
  await expect(mission(app)).toHaveText([
    /Publish “Lav mic shootout”.*2 days overdue · \+15\spoints/,
    /Answer 1 priority message.*\+9\spoints/,
    /Schedule a post by/,
  ]);

  await mission(app).nth(1).click();
  await app.row('Which lens is that?').click();
  await app.reply('A 35 mm.');
  await expect(app.page.getByTestId('reply')).toContainText('Sent');
  await app.button('Back').click();
  await app.tab('Home').click();
  await expect(health(app)).toHaveAccessibleName(score(80, 50));
  await app.inspect('home');

  await app.page.context().setOffline(true);
  await mission(app).first().click();
  await app.inspect('editor-due');
  await app.button('Review and post').click();
  await app.button('Mark published').click();
  await app.sheet('Mark published').button('Mark published').click();
  await app.button('Back').click();
  await expect(app.choice('Published')).toBeChecked();
  await app.button('Close').click();
  await expect(health(app)).toHaveAccessibleName(score(80, 100));
  await app.page.context().setOffline(false);

  await secondApp.signIn(creator);
  await expect(secondApp.text('2 of 3 done')).toBeVisible();
  await expect(mission(secondApp)).toHaveText(
    await mission(app).allTextContents(),
  );
  await expect
    .poll(() => creator.stored('missions'))
    .toMatchObject([
      { actions: [{ done: true }, { done: true }, { done: false }] },
    ]);
});

test('Analytics reads offline and lapsed, gives a touched day, and survives a broken card or screen', async ({
  app,
  page,
  creator,
}) => {
  await seedMonth(creator);
  await writeEntitlement(emulatedBackend(), creator.id, {
    ...paidPlan('pro'),
    subscriptionActive: false,
  });
  await app.signIn(creator);
  await health(app).click();
  await page.context().setOffline(true);

  await expect(app.text('Subscription ended')).toBeVisible();
  await expect(page.getByTestId('totals')).toContainText('53,400+200 · 4.0%');
  await expect(page.getByTestId('part-Inbox')).toContainText(
    /40% of score58.*older than 48 hours to reach 80/,
  );
  await expect(page.getByTestId('Reply rate')).toContainText('50%3 of 6');
  await expect(page.getByTestId('Time to reply')).toContainText('2 h');
  await app.inspect('analytics');

  await app.choice(/Bluesky.* 5,200 followers, \+4.0%/).click();
  await page
    .getByRole('img', { name: /^Follower trend, from 5,000 .* to 5,200/ })
    .click();
  await expect(app.text(': 5,090 followers')).toBeVisible();
  await page
    .getByRole('img', { name: /^Sunday: \d/ })
    .evaluate(chart => chart.scrollIntoView());
  await app.inspect('analytics-lower');

  // React logs the crash that this is about to cause.
  page.removeAllListeners('console');
  await page.context().setOffline(false);
  const { id, date } = (await creator.stored('snapshots')).find(
    ({ followers }) => followers === 5_000,
  );
  await creator
    .collection('snapshots')
    .doc(id)
    .update(stamped({ date: `${date}?` }));
  await expect(app.text('This could not be shown')).toHaveCount(1);
  await app.inspect('analytics-crashed');
  await expect(page.getByTestId('part-Cadence')).toContainText(
    '1 published, 2 planned',
  );

  await app.tab('Inbox').click();
  await app.row('Nice light').click();
  const [newest] = await creator.stored('items');
  await creator
    .collection('items')
    .doc(newest.id)
    .update(stamped({ createdAt: Number.MIN_SAFE_INTEGER }));
  await expect(page.getByTestId('thread-item')).toBeHidden();
  await app.inspect('thread-crashed');
  await app.button('Back').click();
  await expect(app.tab('Inbox')).toBeVisible();
});
