import { expect } from 'vitest';
import { setDone } from '../../src/data/actions/inbox';
import { addEntries } from '../../src/data/actions/knowledge';
import { loadOlderItems } from '../../src/data/copy/olderItems';
import { COLLECTIONS } from '../../src/domain/records/collections';
import { DAY_MS } from '../../src/domain/time';
import { SOON, test } from './fixtures';

const drained = phone =>
  expect.poll(() => phone.outbox.actions.get(), SOON).toEqual([]);
const comments = count =>
  Array.from({ length: count }, (_, n) => ({
    text: `Comment ${n}`,
    createdAt: Date.now() - n * 400,
  }));

test('a bulk Done past the limit is split, survives a sync, and is undone in order', async ({
  world,
  creator,
  openPhone,
}) => {
  await creator.addAccount('youtube', comments(520));
  await world.runTasks();
  const ids = (await creator.stored('items')).map(item => item.id);
  await expect(
    creator.api('inbox.setDone', {
      workspaceId: creator.workspaceId,
      itemIds: ids,
      done: true,
    }),
  ).rejects.toThrow(/500 items/);

  const phone = await openPhone(creator);
  await setDone(phone.copy, ids, true);
  await setDone(phone.copy, ids.slice(510), false);
  await drained(phone);
  await world.sweepAfter(DAY_MS);
  expect(
    (await creator.stored('items')).filter(item => item.done),
  ).toHaveLength(510);
});

test('items past the ones that the phone keeps are paged in', async ({
  world,
  creator,
  openPhone,
  onTestFinished,
}) => {
  const { keep } = COLLECTIONS.items;
  COLLECTIONS.items.keep = 60;
  onTestFinished(() => {
    COLLECTIONS.items.keep = keep;
  });
  await creator.addAccount('youtube', comments(300));
  await world.runTasks();
  world.clock.advance(DAY_MS);

  const phone = await openPhone(creator);
  await expect
    .poll(() => phone.copy.collection('items').loadState.get(), SOON)
    .toBe('ready');
  expect(phone.list('items')).toHaveLength(60);
  await loadOlderItems(phone.copy);
  await loadOlderItems(phone.copy);
  expect(phone.list('items')).toHaveLength(300);
});

test('a new sponsor keyword re-ranks stored items', async ({
  world,
  creator,
  openPhone,
}) => {
  await creator.addAccount('youtube', [{ text: 'LUMORA sent me' }]);
  await world.runTasks();
  const phone = await openPhone(creator);
  await addEntries(phone.copy, [
    {
      category: 'sponsor_note',
      title: 'Lumora deal',
      body: '',
      keywords: ['Lumora'],
    },
  ]);
  await drained(phone);
  expect(await creator.stored('items')).toMatchObject([{ priority: 'high' }]);
});

test('moderating twice asks YouTube once, and other platforms refuse', async ({
  world,
  creator,
}) => {
  const { handle, ids } = await creator.addAccount('youtube', [
    { text: 'Spam spam' },
  ]);
  await creator.addAccount('bluesky', [{ text: 'More spam' }]);
  await world.runTasks();
  const items = await creator.stored('items');
  const ban = platformKey =>
    creator.api('inbox.moderate', {
      workspaceId: creator.workspaceId,
      itemId: items.find(item => item.platformKey === platformKey).id,
      moderation: 'banned',
    });

  await ban('youtube');
  await ban('youtube');
  expect(world.standIns.youtube.moderated(handle)).toEqual([
    { id: ids[0], isBanned: true },
  ]);
  await expect(ban('bluesky')).rejects.toMatchObject({ code: 'refused' });
});
