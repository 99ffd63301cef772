import { expect, vi } from 'vitest';
import { addEntries } from '../../src/data/actions/knowledge';
import { outboxPrefix, STORAGE_FULL } from '../../src/data/storage';
import { SOON, test } from './fixtures';

const entries = Array.from({ length: 8 }, (_, n) => ({
  category: 'product_fact',
  title: `Part ${n}`,
  body: 'x'.repeat(1_000),
  keywords: [],
}));

test('an import is shown in one step and in order, and reaches the server', async ({
  creator,
  openPhone,
}) => {
  const phone = await openPhone(creator);
  const onChange = vi.fn();
  const { subscribe, confirmed } = phone.copy.collection('knowledge');
  subscribe(onChange);
  await addEntries(phone.copy, entries);
  expect(onChange).toHaveBeenCalledOnce();
  expect(phone.list('knowledge')).toMatchObject(entries.toReversed());
  await expect.poll(() => phone.outbox.actions.get(), SOON).toEqual([]);
  expect(await creator.stored('knowledge')).toHaveLength(8);
  await expect
    .poll(
      () => [...confirmed.values()].filter(entry => entry.updatedAt > 0),
      SOON,
    )
    .toHaveLength(8);
  expect(onChange).toHaveBeenCalledOnce();
});

test('an import that only partly fits on the phone adds nothing', async ({
  creator,
  openPhone,
}) => {
  const phone = await openPhone(creator);
  phone.storage.capacity = 16_000;
  await expect(addEntries(phone.copy, entries)).rejects.toThrow(STORAGE_FULL);
  expect(phone.list('knowledge')).toEqual([]);
  expect(await phone.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining(outboxPrefix(creator.id)),
  );
});
