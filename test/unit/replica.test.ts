import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Collection, newestFirst } from '../../src/data/copy/Collection';
import { Replica } from '../../src/data/copy/Replica';
import { expectEffects } from '../../src/data/copy/showOutbox';
import { created } from '../../src/data/outbox/action';
import { memoryStorage } from '../support/memoryStorage';

function entry(id, size, updatedAt = 1) {
  return {
    id: `e${id}`,
    updatedAt,
    createdAt: id % 7,
    ownerId: 'u',
    rev: 1,
    lastActionId: 'a',
    workspaceId: 'w',
    category: 'faq',
    title: 't',
    body: 'x'.repeat(size),
    keywords: [],
  };
}

async function reopen(storage) {
  const replica = new Replica('knowledge', storage, 'copy/');
  expect(await replica.load()).toBe(true);
  replica.collection.loadState.set('ready');
  return replica;
}

test('any run of changes, saves and restarts keeps exactly the server’s records, in order', async () => {
  const id = fc.nat(40);
  const step = fc.record({
    written: fc.uniqueArray(fc.tuple(id, fc.nat(50_000)), {
      selector: ([key]) => key,
    }),
    removed: fc.array(id, { maxLength: 3 }),
    restarts: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step), async steps => {
      const storage = memoryStorage();
      const expected = new Map();
      let replica = await reopen(storage);
      for (const [time, { written, removed, restarts }] of steps.entries()) {
        const records = written.map(([key, size]) => entry(key, size, time));
        records.forEach(record => expected.set(record.id, record));
        removed.forEach(key => expected.delete(`e${key}`));
        replica.receive(records);
        replica.receive(
          [],
          removed.map(key => `e${key}`),
        );
        await storage.multiSet(replica.takeWrites());
        replica = restarts ? await reopen(storage) : replica;
        expect(replica.collection.list()).toEqual(
          [...expected.values()].sort(newestFirst),
        );
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('one change rewrites one chunk and the index', async () => {
  const replica = await reopen(memoryStorage());
  replica.receive(Array.from({ length: 400 }, (_, id) => entry(id, 4_000)));
  expect(replica.takeWrites().length).toBeGreaterThan(10);
  replica.receive([entry(123, 10, 2)]);
  expect(replica.takeWrites()).toHaveLength(2);
  replica.receive([entry(123, 10, 2)]);
  expect(replica.takeWrites()).toEqual([]);
});

test('however the outbox changes, the list is the server’s records with the waiting effects in order', () => {
  const effect = fc.record({
    ids: fc.uniqueArray(fc.nat(9).map(id => `e${id}`)),
    patch: fc.record({ title: fc.string() }),
  });
  const outboxes = fc
    .array(effect, { maxLength: 8 })
    .chain(effects => fc.array(fc.subarray(effects)));
  fc.assert(
    fc.property(outboxes, states => {
      const collection = new Collection();
      collection.confirm(Array.from({ length: 10 }, (_, id) => entry(id, 1)));
      for (const effects of states) {
        collection.overlay(effects);
        for (const { id, title } of collection.list()) {
          const last = effects.findLast(({ ids }) => ids.includes(id));
          expect(title).toBe(last?.patch.title ?? 't');
        }
      }
    }),
    { seed: 7 },
  );
});

test('the server’s echo of Done is stored without a redraw', () => {
  const replica = new Replica('items', memoryStorage(), 'copy/');
  const item = { id: 'i', createdAt: 1, updatedAt: 1, done: false };
  replica.receive([item]);
  replica.collection.overlay([{ ids: ['i'], patch: { done: true } }]);
  const drawn = replica.collection.list();

  replica.receive([{ ...item, updatedAt: 2, done: true }]);
  replica.collection.overlay([]);
  expect(replica.collection.list()).toBe(drawn);
  expect(replica.collection.confirmed.get('i').updatedAt).toBe(2);

  replica.receive([{ ...item, updatedAt: 3 }]);
  expect(replica.collection.list()).toMatchObject([{ done: false }]);
});

test('a reply voided while its call was under way is not kept as sending', () => {
  const replies = new Replica('replies', memoryStorage(), 'copy/');
  replies.collection.loadState.set('ready');
  const succeed = expectEffects(
    { receive: (replica, ...received) => replica.receive(...received) },
    { replies },
    ['voided', 'accepted'].map(id => created('replies', { id, createdAt: 1 })),
  );
  replies.receive([], ['voided']);
  succeed();
  expect(replies.collection.list()).toMatchObject([{ id: 'accepted' }]);
});
