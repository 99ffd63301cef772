import { Timestamp } from 'firebase-admin/firestore';
import { disableNetwork } from 'firebase/firestore';
import { expect, vi } from 'vitest';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import {
  createDocument,
  deleteDocument,
  restoreDocument,
  updateDocument,
} from '../../src/data/actions/documents';
import { sendReply } from '../../src/data/actions/replies';
import { WATERMARK_MARGIN_MS } from '../../src/data/copy/Follower';
import { messages } from '../support/accounts';
import { SOON, test } from './fixtures';

const ENTRY = {
  category: 'faq',
  title: 'Which arm?',
  body: 'A C-stand.',
  keywords: [],
};

const drained = phone =>
  expect.poll(() => phone.outbox.actions.get(), SOON).toEqual([]);
const holds = (phone, count) =>
  expect
    .poll(() => phone.copy.isCaughtUp() && phone.list('knowledge').length, SOON)
    .toBe(count);
const bodies = records => records.map(record => record.body).sort();

async function twoOfflinePhones(creator, openPhone) {
  const phones = [await openPhone(creator), await openPhone(creator)];
  await createDocument(phones[0].copy, 'knowledge', ENTRY);
  await drained(phones[0]);
  await expect.poll(() => phones[1].list('knowledge'), SOON).toHaveLength(1);
  phones.forEach(phone => phone.setOnline(false));
  return phones.map(phone => ({
    ...phone,
    edit: fields =>
      updateDocument(
        phone.copy,
        'knowledge',
        phone.list('knowledge')[0],
        fields,
      ),
  }));
}

async function reconnectInTurn(phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await drained(phone);
  }
}

test('a restart offline shows the stored inbox and the waiting reply, which is sent once on reconnect', async ({
  world,
  creator,
  openPhone,
}) => {
  const { handle } = await creator.addAccount(
    'youtube',
    Array.from({ length: 120 }, (_, n) => ({ text: `Comment ${n}` })),
  );
  await world.runTasks();
  const before = await openPhone(creator);
  await expect
    .poll(() => before.copy.collection('items').loadState.get(), SOON)
    .toBe('ready');
  before.setOnline(false);
  await sendReply(before.copy, {
    replyId: 'reply1',
    item: before.list('items')[0],
    body: 'Thanks',
  });
  await before.stop();

  const after = await openPhone(creator, {
    storage: before.storage,
    isOnline: false,
  });
  expect(after.list('items')).toHaveLength(120);
  expect(after.list('replies')).toMatchObject([
    { body: 'Thanks', state: 'sending' },
  ]);

  after.setOnline(true);
  await drained(after);
  await world.runTasks();
  await expect
    .poll(() => after.list('items')[0], SOON)
    .toMatchObject({ state: 'answered', sending: false });
  expect(world.standIns.youtube.posted(handle)).toMatchObject([
    { text: 'Thanks' },
  ]);
});

test('a phone that was away drops the items of an account disconnected meanwhile', async ({
  world,
  creator,
  openPhone,
}) => {
  const { connectionId } = await creator.addAccount('mastodon', [
    { text: 'A private note', type: 'dm' },
  ]);
  await world.runTasks();
  const before = await openPhone(creator);
  await expect
    .poll(() => before.copy.collection('items').loadState.get(), SOON)
    .toBe('ready');
  await before.stop();
  expect([...before.storage.entries.values()].join()).toContain(
    'A private note',
  );
  await creator.api('connections.disconnect', {
    workspaceId: creator.workspaceId,
    connectionId,
  });
  await world.runTasks();

  const after = await openPhone(creator, { storage: before.storage });
  await expect.poll(() => after.list('items'), SOON).toEqual([]);
  await after.stop();
  expect([...after.storage.entries.values()].join()).not.toContain(
    'A private note',
  );
});

test('what is saved before the first load has finished stays in view', async ({
  creator,
  openPhone,
}) => {
  const phone = await openPhone(creator, { isOnline: false });
  phone.setOnline(true);
  // Holds the listeners back. Transactions still go through.
  await disableNetwork(phone.runtime.db);
  await createDocument(phone.copy, 'knowledge', ENTRY);
  await drained(phone);
  expect(phone.list('knowledge')).toMatchObject([ENTRY]);

  await updateDocument(phone.copy, 'knowledge', phone.list('knowledge')[0], {
    body: 'A steel one.',
  });
  await drained(phone);
  expect(bodies(phone.list('knowledge'))).toEqual(['A steel one.']);
  expect(phone.copy.collection('knowledge').loadState.get()).toBe('loading');
});

test('offline edits of different fields on two phones are merged', async ({
  creator,
  openPhone,
}) => {
  const phones = await twoOfflinePhones(creator, openPhone);
  await phones[0].edit({ title: 'Which boom?' });
  await phones[1].edit({ body: 'A steel one.' });
  await reconnectInTurn(phones);
  expect(await creator.stored('knowledge')).toMatchObject([
    { title: 'Which boom?', body: 'A steel one.', rev: 3 },
  ]);
});

test('offline edits of one field on two phones keep both versions', async ({
  creator,
  openPhone,
}) => {
  const phones = await twoOfflinePhones(creator, openPhone);
  await phones[0].edit({ body: 'First phone' });
  await phones[1].edit({ body: 'Second' });
  await phones[1].edit({ body: 'Second phone' });
  await reconnectInTurn(phones);
  for (const phone of phones) {
    await expect
      .poll(() => bodies(phone.list('knowledge')), SOON)
      .toEqual(['First phone', 'Second phone']);
  }
});

test.for([
  ['edit', [0, 1]],
  ['deletion', [1, 0]],
])(
  'an edit survives a deletion when the %s arrives first',
  async ([, order], { creator, openPhone }) => {
    const phones = await twoOfflinePhones(creator, openPhone);
    await phones[0].edit({ body: 'Still wanted' });
    await deleteDocument(
      phones[1].copy,
      'knowledge',
      phones[1].list('knowledge')[0],
    );
    await reconnectInTurn(order.map(index => phones[index]));
    expect(await creator.stored('knowledge')).toMatchObject([
      { title: ENTRY.title, body: 'Still wanted' },
    ]);
  },
);

test('a deletion leaves a tombstone with no content, and can be undone', async ({
  creator,
  openPhone,
}) => {
  const phone = await openPhone(creator);
  const id = await createDocument(phone.copy, 'knowledge', ENTRY);
  const [entry] = phone.list('knowledge');
  await deleteDocument(phone.copy, 'knowledge', entry);
  expect(phone.list('knowledge')).toEqual([]);
  await drained(phone);
  expect(
    Object.keys(
      (await creator.collection('knowledge').doc(id).get()).data(),
    ).sort(),
  ).toEqual([
    'deleted',
    'expireAt',
    'lastActionId',
    'ownerId',
    'rev',
    'updatedAt',
  ]);

  await restoreDocument(phone.copy, 'knowledge', entry);
  await drained(phone);
  expect(await creator.stored('knowledge')).toMatchObject([{ id, ...ENTRY }]);
});

test('a phone that missed a burst reads it in pages and misses nothing', async ({
  world,
  creator,
  openPhone,
}) => {
  const before = await openPhone(creator);
  await expect.poll(() => before.copy.isCaughtUp(), SOON).toBe(true);
  await before.stop();
  await creator.addAccount('youtube', messages(1_250, Date.now()));
  await world.runTasks();

  const after = await openPhone(creator, { storage: before.storage });
  const arrivals = [];
  after.copy
    .collection('items')
    .subscribe(changes => arrivals.push(changes.length));
  await expect.poll(() => arrivals, SOON).toEqual([1_000, 250]);
});

test('a burst goes from the listener to pages and back without a gap', async ({
  world,
  creator,
  openPhone,
}) => {
  const add = count =>
    seedOwned(world, creator, 'knowledge', Array(count).fill(ENTRY));
  await add(120);
  const phone = await openPhone(creator);
  await holds(phone, 120);

  for (const count of [60, 60, 60, 7]) {
    await add(count);
  }
  await holds(phone, 307);
  await add(1);
  await holds(phone, 308);
});

test('a write that commits late behind a burst arrives without a restart', async ({
  world,
  creator,
  openPhone,
  onTestFinished,
}) => {
  const phone = await openPhone(creator);
  await holds(phone, 0);
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const [id] = await seedOwned(
    world,
    creator,
    'knowledge',
    Array(1_000).fill(ENTRY),
  );
  await holds(phone, 1_000);

  const knowledge = creator.collection('knowledge');
  const early = (await knowledge.doc(id).get()).data();
  await knowledge.doc('late').set({
    ...early,
    updatedAt: Timestamp.fromMillis(early.updatedAt.toMillis() - 1_000),
  });
  await seedOwned(world, creator, 'knowledge', [ENTRY]);
  await holds(phone, 1_001);

  const reread = () =>
    timers.mock.calls.findLast(
      ([work, ms]) => work.name === 'restart' && ms === WATERMARK_MARGIN_MS,
    )?.[0];
  await expect.poll(reread, SOON).toBeDefined();
  reread()();
  await holds(phone, 1_002);
});
