import { deleteDoc, doc, getDoc, setDoc, Timestamp } from 'firebase/firestore';
import { test } from 'vitest';
import { TOMBSTONE_LIFE_MS } from '../../src/domain/limits';
import { traitsOf } from '../../src/domain/records/collections';
import { allowed, denied, revision } from './fixtures';

/** The tests that every collection written by phones must pass. Each of `invalid` spoils a `valid` document. */
export function ownerWrittenRules({ seed, as }, name, valid, invalid) {
  const path = `workspaces/studio/${name}/${valid.id ?? 'one'}`;
  const fields = { ...valid.fields, workspaceId: 'studio', createdAt: 1 };
  const write = (userId, rev, changes = {}) =>
    setDoc(doc(as(userId), path), {
      ...fields,
      ...revision(userId, rev),
      ...changes,
    });
  const tombstone = (userId, changes = {}) =>
    setDoc(doc(as(userId), path), {
      deleted: true,
      expireAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFE_MS),
      ...revision(userId, 2),
      ...changes,
    });

  test(`${name}: a member creates, edits and reads their own, and outsiders do none of it`, async () => {
    await denied(write('stranger', 1));
    await denied(write(null, 1));
    await denied(write('member', 1, { ownerId: 'owner' }));
    await allowed(write('member', 1));
    await allowed(write('member', 2));
    await allowed(getDoc(doc(as('member'), path)));
    await denied(getDoc(doc(as('stranger'), path)));
    await (traitsOf(name).personal ? denied : allowed)(
      getDoc(doc(as('owner'), path)),
    );
  });

  test(`${name}: only its owner writes it, and only while a member`, async () => {
    await write('member', 1);
    await denied(write('owner', 2));
    await denied(write('owner', 2, { ownerId: 'member' }));
    await denied(tombstone('owner'));
    await denied(write('member', 2, { ownerId: 'owner' }));
    await seed('workspaces/studio', { ownerId: 'owner', memberIds: ['owner'] });
    await denied(write('member', 2));
  });

  test(`${name}: a write is the next revision at the server's time, with valid fields`, async () => {
    await write('member', 1);
    const spoilers = [
      { rev: 1 },
      { rev: 3 },
      { updatedAt: Timestamp.fromMillis(1) },
      { workspaceId: 'other' },
      { surprise: true },
      { deleted: true },
    ];
    for (const changes of [...spoilers, ...invalid]) {
      await denied(write('member', 2, changes));
    }
  });

  test(`${name}: deleting leaves an empty tombstone`, async () => {
    await write('member', 1);
    await denied(deleteDoc(doc(as('member'), path)));
    await denied(tombstone('member', { title: 'Kept' }));
    await denied(tombstone('member', { expireAt: Timestamp.now() }));
    await allowed(tombstone('member'));
  });
}
