import AsyncStorage from '@react-native-async-storage/async-storage';
import { PROFILE, WORKSPACES } from '../../../src/data/account';
import { Replica } from '../../../src/data/copy/Replica';
import { LocalValues } from '../../../src/data/LocalValues';
import { copyPrefix } from '../../../src/data/storage';
import { DAY_MS, dayOf } from '../../../src/domain/time';
import settings from './settings';

const id = 'ada';
const now = Date.now();
const timeZone = 'Asia/Kolkata';
const person = { email: 'ada@example.test', name: 'Ada Park' };
const common = {
  workspaceId: id,
  ownerId: id,
  connectionId: 'channel',
  platformKey: 'youtube',
  rev: 1,
  lastActionId: 'first',
  createdAt: now - DAY_MS,
  updatedAt: now,
};

const RECORDS = {
  members: [{ id, userId: id, role: 'owner', ...person }],
  connections: [
    {
      id: 'channel',
      accountId: 'UC1',
      handle: '@adabakes',
      name: 'Ada Bakes',
      tokenRef: 'channel',
      scopes: [],
      status: 'active',
      lastSyncAt: now,
      cursor: null,
    },
  ],
  items: [
    {
      id: 'question',
      externalId: 'c1',
      authorId: 'UC2',
      authorHandle: '@sam',
      authorName: 'Sam',
      text: 'Which flour is that?',
      type: 'comment',
      audience: 'public',
      priority: 'high',
      state: 'new',
      done: false,
    },
  ],
  snapshots: [1200, 1100].map((followers, age) => ({
    id: `day-${age}`,
    date: dayOf(now - age * DAY_MS, timeZone),
    createdAt: now - age * DAY_MS,
    followers,
    posts: 9,
  })),
  content: [
    {
      id: 'post',
      title: 'Rye starter diary',
      body: 'Day **one**',
      notes: '',
      platforms: ['youtube'],
      stage: 'idea',
      scheduledAt: null,
      publishedAt: null,
      publishedUrl: null,
    },
  ],
  knowledge: [
    {
      id: 'entry',
      category: 'faq',
      title: 'Flour',
      body: 'Stoneground rye.',
      keywords: [],
    },
  ],
  replies: [],
  missions: [],
  insights: [],
  chats: [],
};

/** Leaves storage as an earlier run would have: Firebase's session, the account and one workspace. */
export async function storeSignedInCopy() {
  await AsyncStorage.setItem(
    `firebase:authUser:${settings.firebase.apiKey}:[DEFAULT]`,
    JSON.stringify({
      uid: id,
      email: person.email,
      displayName: person.name,
      emailVerified: true,
      isAnonymous: false,
      providerData: [],
      stsTokenManager: {
        refreshToken: 'refresh',
        accessToken: 'expired',
        expirationTime: now - DAY_MS,
      },
    }),
  );
  const local = new LocalValues(AsyncStorage, id, console.error);
  await local.set(PROFILE, {
    id,
    ...person,
    createdAt: now,
    tier: 'elite',
    activeWorkspaceId: id,
  });
  await local.set(WORKSPACES, [
    {
      id,
      ownerId: id,
      name: 'Ada Bakes',
      timeZone,
      createdAt: now,
      brandKit: { colors: [], voiceNotes: '' },
      memberIds: [id],
      plan: {
        tier: 'elite',
        unlockPurchased: true,
        subscriptionActive: true,
        expiresAt: now + DAY_MS,
      },
    },
  ]);
  for (const [name, records] of Object.entries(RECORDS)) {
    const replica = new Replica(name, AsyncStorage, copyPrefix(id, id));
    replica.receive(records.map(record => ({ ...common, ...record })));
    replica.collection.loadState.set('ready');
    replica.advanceTo(now);
    await AsyncStorage.multiSet(replica.takeWrites());
  }
}
