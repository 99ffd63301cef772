import { stamped } from '../../functions/src/store/documents';
import type { Stage } from '../../src/domain/records/contentItem';
import { addDaysTo, DAY_MS, dayOf, instantOf } from '../../src/domain/time';
import type { Actor, Backend } from '../actors';
import { seedOwned } from './ownedDocuments';

const VIDEO = ['youtube'];
const SOCIAL = ['bluesky', 'mastodon'];
const EVERYWHERE = [...VIDEO, ...SOCIAL];

/** The day counts from today: when it is due or was published, or else when it was noted. */
type Planned = [
  day: number,
  title: string,
  platforms: string[],
  body?: string,
  notes?: string,
];

const PIPELINE: Record<Stage, Planned[]> = {
  idea: [
    [
      -1,
      'Softbox size guide',
      VIDEO,
      '',
      'People keep asking whether 60 or 90 cm.',
    ],
    [-2, 'One lens for a whole month', EVERYWHERE],
    [-4, 'What I would buy with $100', SOCIAL],
    [-6, 'Fixing echo with blankets', VIDEO],
    [-11, 'Viewers’ desks, relit', VIDEO],
  ],
  draft: [
    [
      -1,
      'Quiet lights for tiny rooms',
      EVERYWHERE,
      'Your light may be the **loudest thing** in the room. I measured three at one meter:\n\n- Lumora P60: silent below 60%\n- Norra 100: a steady 31 dB\n- Pico Panel: no fan at all',
      'Record room tone first. Show the meter on screen for every light.',
    ],
    [
      -3,
      'Color grading in ten minutes',
      VIDEO,
      '## Three steps\n\n1. Set white balance\n2. Fix skin\n3. Stop',
    ],
    [
      -5,
      'The cable drawer of shame',
      SOCIAL,
      'I own 41 cables and use six. Show me your drawer.',
    ],
  ],
  scheduled: [
    [
      -2,
      'Lav mic shootout',
      EVERYWHERE,
      'Five lav mics from $20 to $300, on one shirt. The winner cost **$45**.',
    ],
    [
      1,
      'Studio tour: the 9 m² edition',
      ['youtube', 'bluesky'],
      'Everything I film with fits in nine square meters. Come and see how.',
    ],
    [
      5,
      'Three softbox mistakes',
      SOCIAL,
      'Too far, too high, too small. Move it closer before you buy a bigger one.',
    ],
    [12, 'Best tripods under $150', VIDEO],
  ],
  published: [
    [-2, '24 vs 35 mm at a desk', SOCIAL],
    [-6, 'Overhead rig in 5 steps', EVERYWHERE],
    [-10, 'The bounce card trick', SOCIAL],
    [-18, 'Why your audio sounds thin', VIDEO],
    [-25, 'My $400 light kit', VIDEO],
  ],
};

/** Leads up to each account's real first snapshot, about 4% higher than a month ago. */
async function seedHistory({ db }: Backend, workspaceId: string) {
  const snapshots = db.collection(`workspaces/${workspaceId}/snapshots`);
  const batch = db.batch();
  (await snapshots.get()).docs.forEach((today, account) => {
    const {
      connectionId,
      date: lastDate,
      followers,
      posts,
      createdAt,
    } = today.data();
    for (let age = 1; age <= 30; age++) {
      const date = addDaysTo(lastDate, -age);
      const unevenAge = age + 0.8 * Math.sin(age * 0.9);
      const behind = (0.036 + 0.008 * account) * (unevenAge / 30) ** 0.8;
      batch.set(
        snapshots.doc(`${connectionId}_${date}`),
        stamped({
          connectionId,
          date,
          followers: Math.round(followers * (1 - behind)),
          posts: Math.max(0, posts - Math.floor(age / 10)),
          createdAt: createdAt - age * DAY_MS,
        }),
      );
    }
  });
  await batch.commit();
}

export async function seedPlanning(
  backend: Backend,
  creator: Actor,
): Promise<void> {
  const workspace = await backend.db
    .doc(`workspaces/${creator.workspaceId}`)
    .get();
  const timeZone = workspace.get('timeZone');
  const now = Date.now();
  const content = Object.entries(PIPELINE).flatMap(([stage, planned]) =>
    planned.map(([day, title, platforms, body = '', notes = '']) => {
      const isPublished = stage === 'published';
      const time = instantOf(
        addDaysTo(dayOf(now, timeZone), day),
        isPublished ? '09:00' : '17:00',
        timeZone,
      );
      const isDated = isPublished || stage === 'scheduled';
      return {
        title,
        body,
        notes,
        platforms,
        stage,
        scheduledAt: isDated ? time : null,
        publishedAt: isPublished ? time : null,
        publishedUrl: null,
        createdAt: now + (isDated ? day - 14 : day) * DAY_MS,
      };
    }),
  );
  await seedOwned(backend, creator, 'content', content);
  await seedHistory(backend, creator.workspaceId);
}
