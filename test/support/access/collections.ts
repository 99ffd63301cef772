import { readdirSync, readFileSync } from 'node:fs';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { stamped } from '../../../functions/src/store/documents';
import { COLLECTION_NAMES } from '../../../src/domain/records/collections';
import { uniqueName } from '../names';
import { A_POST } from '../team';

const NAMED_IN_CODE =
  /(?:\.(?:collection|collectionGroup)\(|\bdb\s*\.doc\(|\b(?:collection|doc)\(\s*[\w.]*db,)\s*['`](\w+)/g;
const NAMED_IN_RULES = /match \/(?!databases)(\w+)\//g;

/** Every collection that the app, the server, the operator's scripts or the rules name. */
export function collectionsInSource() {
  const code = ['src', 'functions/src', 'scripts']
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`),
    )
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  const found = [
    ...code.matchAll(NAMED_IN_CODE),
    ...readFileSync('firestore.rules', 'utf8').matchAll(NAMED_IN_RULES),
  ];
  return [...new Set([...COLLECTION_NAMES, ...found.map(([, name]) => name)])];
}

/** Valid fields, so that a refusal is for who is asking. */
const FIELDS = {
  content: () => A_POST,
  knowledge: () => ({
    category: 'faq',
    title: 'Clips',
    body: '',
    keywords: [],
  }),
  chats: () => ({ title: 'Plans', messages: [] }),
  missions: date => ({ date, actions: [] }),
};

const revision = (ownerId, rev) => ({
  ownerId,
  rev,
  lastActionId: uniqueName(),
  updatedAt: serverTimestamp(),
});

const succeeds = attempt =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** What a client can do in a collection and to `holderId`'s document there, as letters. */
export async function rightsOf(
  world,
  db,
  name,
  { person, team: { workspaceId } },
  holderId,
) {
  const callerId = person?.id ?? 'nobody';
  const isNested = COLLECTION_NAMES.includes(name);
  const path = isNested ? `workspaces/${workspaceId}/${name}` : name;
  function documentOf(ownerId) {
    const key = uniqueName();
    return [
      `${ownerId}_${key}`,
      {
        ...FIELDS[name]?.(key),
        workspaceId,
        createdAt: 1,
        ...revision(ownerId, 1),
      },
    ];
  }

  const [seededId, seeded] = documentOf(holderId);
  const realId = {
    users: holderId,
    entitlements: holderId,
    workspaces: workspaceId,
  }[name];
  const held = doc(db, path, realId ?? seededId);
  if (!realId) {
    await world.db.doc(held.path).set(stamped(seeded));
  }
  const [newId, fields] = documentOf(callerId);
  const changes = [
    revision(holderId, 2),
    revision(callerId, 2),
    { name: uniqueName() },
  ];
  const attempts = {
    g: () => succeeds(getDoc(held)),
    l: () => succeeds(getDocs(collection(db, path))),
    c: () => succeeds(setDoc(doc(db, path, newId), fields)),
    u: async () =>
      (
        await Promise.all(
          changes.map(change => succeeds(updateDoc(held, change))),
        )
      ).includes(true),
    d: () => succeeds(deleteDoc(held)),
  };
  let rights = '';
  for (const [letter, attempt] of Object.entries(attempts)) {
    rights += (await attempt()) ? letter : '';
  }
  return rights || '-';
}
