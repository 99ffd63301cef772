import { expect } from 'vitest';
import { paidPlan } from '../../dev/actors';
import { addIdea, saveContent } from '../../src/data/actions/content';
import { saveMission } from '../../src/data/actions/missions';
import { formOf } from '../../src/domain/contentForm';
import {
  addDaysTo,
  DAY_MS,
  dayOf,
  HOUR_MS,
  nextMidnight,
} from '../../src/domain/time';
import { newId } from '../../src/utils/newId';
import { writeEntitlement } from '../support/entitlements';
import { SOON, test } from './fixtures';

const postFrom = ({ workspaceId }, { connectionId }, fields = {}) => ({
  workspaceId,
  connectionId,
  replyId: newId(),
  contentId: 'tour',
  body: 'Come and see',
  audience: 'public',
  ...fields,
});
const lapse = (world, creator) =>
  writeEntitlement(world, creator.id, {
    ...paidPlan('pro'),
    subscriptionActive: false,
  });

test.for(['bluesky', 'mastodon'])(
  'two phones that post one item at once make one %s post',
  async (platformKey, { world, creator }) => {
    const account = await creator.addAccount(platformKey);
    const posts = [postFrom(creator, account), postFrom(creator, account)];
    const outcomes = await Promise.all(
      posts.map(post =>
        creator.api('posts.send', post).then(
          () => 'accepted',
          error => error.code,
        ),
      ),
    );
    await creator.api('posts.send', posts[outcomes.indexOf('accepted')]);
    await world.runTasks();

    expect(outcomes.sort()).toEqual(['accepted', 'conflict']);
    expect(world.standIns[platformKey].posted(account.handle)).toMatchObject([
      { text: 'Come and see' },
    ]);
    expect(await creator.stored('replies')).toMatchObject([
      {
        contentId: 'tour',
        state: 'sent',
        url: expect.stringMatching(/^https:/),
      },
    ]);
  },
);

test('a failed post holds its place until it is voided', async ({
  world,
  creator,
}) => {
  const account = await creator.addAccount('mastodon');
  world.standIns.traffic.inject({
    account: account.handle,
    path: '/statuses',
    method: 'POST',
    status: 422,
  });
  const [failed, edited] = [
    postFrom(creator, account),
    postFrom(creator, account, { body: 'Edited' }),
  ];
  await creator.api('posts.send', failed);
  await world.runTasks();

  await expect(creator.api('posts.send', edited)).rejects.toMatchObject({
    code: 'conflict',
  });
  await creator.api('replies.void', failed);
  await creator.api('posts.send', edited);
  await world.runTasks();
  expect(world.standIns.mastodon.posted(account.handle)).toMatchObject([
    { text: 'Edited' },
  ]);
});

test('a post is refused when too long, for YouTube, from a member or without a subscription', async ({
  world,
  creator,
}) => {
  const [bluesky, youtube] = [
    await creator.addAccount('bluesky'),
    await creator.addAccount('youtube'),
  ];
  const member = await world.signUp();
  await world.db
    .doc(`workspaces/${creator.workspaceId}`)
    .update({ memberIds: [creator.id, member.id] });
  const refusal = (actor, ...post) =>
    actor
      .api('posts.send', postFrom(creator, ...post))
      .catch(error => error.code);

  expect(await refusal(creator, bluesky, { body: 'a'.repeat(301) })).toBe(
    'invalid',
  );
  expect(await refusal(creator, youtube)).toBe('refused');
  expect(await refusal(member, bluesky)).toBe('forbidden');
  await lapse(world, creator);
  expect(await refusal(creator, bluesky)).toBe('planRequired');
  expect(await creator.stored('replies')).toEqual([]);
});

test('two offline phones keep both edits of a post, and end with one idea and one mission', async ({
  creator,
  openPhone,
}) => {
  const phones = [await openPhone(creator), await openPhone(creator)];
  await addIdea(phones[0].copy, 'tour', { title: 'Tour' });
  for (const [index, phone] of phones.entries()) {
    await expect
      .poll(() => phone.list('content')[0]?.updatedAt, SOON)
      .toBeGreaterThan(0);
    phone.setOnline(false);
    const [seen] = phone.list('content');
    await saveContent(phone.copy, seen, {
      ...formOf(seen),
      body: `Version ${index}`,
    });
    await addIdea(phone.copy, 'suggested', { title: 'x'.repeat(300) });
    await saveMission(phone.copy, '2027-01-14', [
      { id: `from${index}`, text: 'Film', link: 'pipeline', done: false },
    ]);
  }
  for (const phone of phones) {
    phone.setOnline(true);
    await expect.poll(() => phone.outbox.actions.get(), SOON).toEqual([]);
  }
  for (const phone of phones) {
    await expect
      .poll(
        () =>
          phone
            .list('content')
            .map(({ body }) => body)
            .sort(),
        SOON,
      )
      .toEqual(['', 'Version 0', 'Version 1']);
    await expect
      .poll(() => phone.list('missions'), SOON)
      .toMatchObject([{ actions: [{ id: 'from0' }] }]);
  }
});

test.for(['youtube', 'bluesky', 'mastodon'])(
  '%s gets one snapshot for each of the workspace’s days, while it is paid for',
  async (platformKey, { world }) => {
    const timeZone = 'Pacific/Kiritimati';
    const creator = await world.signUp({ timeZone });
    const { handle } = await creator.addAccount(platformKey, [], {
      followers: 100,
    });
    await world.runTasks();
    const start = world.clock.now();

    world.standIns[platformKey].setFollowers(handle, 110);
    await world.sweepAfter(nextMidnight(start, timeZone) - start + 4 * HOUR_MS);
    world.standIns[platformKey].setFollowers(handle, 120);
    await world.sweepAfter(12 * HOUR_MS);
    await lapse(world, creator);
    await world.sweepAfter(DAY_MS);

    expect(await creator.stored('snapshots')).toMatchObject([
      { date: addDaysTo(dayOf(start, timeZone), 1), followers: 110 },
      { date: dayOf(start, timeZone), followers: 100 },
    ]);
  },
);
