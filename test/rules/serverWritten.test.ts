import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { test } from 'vitest';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
} from '../../src/domain/records/collections';
import { allowed, denied, revision, withRules } from './fixtures';

const { seed, as } = withRules();

const SERVER_WRITTEN = COLLECTION_NAMES.filter(
  name => !('rev' in COLLECTIONS[name].schema.entries),
);
const CLOSED = [
  'grants',
  'signIns',
  'sendJobs',
  'cleanups',
  'mastodonApps',
  'purchases',
  'buyers',
  'flags',
];

async function deniesEveryWrite(userId, path) {
  await denied(setDoc(doc(as(userId), `${path}-new`), revision(userId, 1)));
  await denied(
    updateDoc(doc(as(userId), path), { tier: 'elite', role: 'owner' }),
  );
  await denied(deleteDoc(doc(as(userId), path)));
}

test.each(SERVER_WRITTEN)(
  'members read %s, and no client writes them',
  async name => {
    const path = `workspaces/studio/${name}`;
    await seed(`${path}/one`, { ownerId: 'owner' });
    for (const userId of ['owner', 'member']) {
      await allowed(getDocs(collection(as(userId), path)));
      await deniesEveryWrite(userId, `${path}/one`);
    }
    for (const userId of ['stranger', null]) {
      await denied(getDoc(doc(as(userId), `${path}/one`)));
      await denied(getDocs(collection(as(userId), path)));
    }
  },
);

test.each(CLOSED)('%s are closed to every client', async name => {
  await seed(`${name}/owner`, { ownerId: 'owner', workspaceId: 'studio' });
  await denied(getDoc(doc(as('owner'), `${name}/owner`)));
  await deniesEveryWrite('owner', `${name}/owner`);
});

test('members read their workspaces, and not even the owner writes one', async () => {
  await allowed(
    getDocs(
      query(
        collection(as('member'), 'workspaces'),
        where('memberIds', 'array-contains', 'member'),
      ),
    ),
  );
  await denied(getDocs(collection(as('member'), 'workspaces')));
  await denied(getDoc(doc(as('stranger'), 'workspaces/studio')));
  await deniesEveryWrite('owner', 'workspaces/studio');
  await denied(
    updateDoc(doc(as('stranger'), 'workspaces/studio'), {
      memberIds: ['stranger'],
    }),
  );
});

test('only its user reads an entitlement, and nobody writes it', async () => {
  await seed('entitlements/owner', { tier: 'starter' });
  await allowed(getDoc(doc(as('owner'), 'entitlements/owner')));
  await denied(getDoc(doc(as('member'), 'entitlements/owner')));
  await deniesEveryWrite('owner', 'entitlements/owner');
  await denied(
    setDoc(doc(as('member'), 'entitlements/member'), { tier: 'elite' }),
  );
});

test('only its user reads and edits a profile, and never its tier', async () => {
  await seed('users/owner', {
    name: 'Maya',
    email: 'maya@demo.test',
    tier: 'none',
    activeWorkspaceId: 'owner',
  });
  const own = doc(as('owner'), 'users/owner');
  await allowed(getDoc(own));
  await allowed(
    updateDoc(own, { name: 'Maya O', activeWorkspaceId: 'studio' }),
  );
  await denied(updateDoc(own, { tier: 'elite' }));
  await denied(updateDoc(own, { name: 'x'.repeat(81) }));
  await denied(deleteDoc(own));
  await denied(getDoc(doc(as('member'), 'users/owner')));
  await denied(updateDoc(doc(as('member'), 'users/owner'), { name: 'Mine' }));
  await denied(
    setDoc(doc(as('member'), 'users/member'), {
      name: 'Leo',
      tier: 'elite',
      activeWorkspaceId: 'member',
    }),
  );
});
