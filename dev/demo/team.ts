import { createActor, type Backend } from '../actors';
import type { RemoteControls } from '../standIns/remote';
import { createTeam } from '../teams';
import type { DemoAccount } from './audience';
import { seedOwned } from './ownedDocuments';
import { seedPlatformAccount } from './platformAccounts';

type Client = {
  colors: string[];
  voiceNotes: string;
  faq: { title: string; body: string };
  account: DemoAccount;
};

const CLIENTS: Client[] = [
  {
    colors: ['#78350f', '#facc15'],
    voiceNotes: 'Calm and exact, like a good sound engineer. No hype.',
    faq: {
      title: 'H2 and phones',
      body: 'The H2 receiver plugs straight into any USB-C phone, with no app or adapter.',
    },
    account: {
      platformKey: 'youtube',
      handle: '@haldenaudio',
      name: 'Halden Audio',
      followers: 21_480,
      threads: [
        {
          post: 'H2 lav mic: first look',
          said: [
            [0.4, 'Dana Kim', 'Does the H2 work with a phone over USB-C?'],
            [2, 'Omar Bello', 'My H2 clip snapped. Can I buy a spare?'],
            [
              7,
              'Eva Varga',
              'Recorded a whole wedding on this. Not one dropout.',
            ],
            [
              30,
              'Tom Achterberg',
              'How long does the battery last?',
              'About seven hours, and the case holds two more charges.',
            ],
          ],
        },
      ],
    },
  },
  {
    colors: ['#15803d'],
    voiceNotes: 'Friendly and a little nerdy about coffee. Short sentences.',
    faq: {
      title: 'Shipping',
      body: 'We roast on Mondays and ship on Tuesdays, free above two bags.',
    },
    account: {
      platformKey: 'mastodon',
      handle: '@fernhill@lens.example',
      name: 'Fernhill Coffee',
      followers: 3_905,
      threads: [
        {
          type: 'mention',
          said: [
            [1, 'Ines Duarte', 'When does this week’s roast ship?'],
            [
              11,
              'Callum Wright',
              'The new Huila tastes like plum jam. Well done.',
            ],
          ],
        },
      ],
    },
  },
  {
    colors: ['#1d4ed8'],
    voiceNotes: 'Encouraging and practical. Never shame a beginner.',
    faq: {
      title: 'Beginner runs',
      body: 'Saturdays at nine. We run five kilometers, and nobody is left behind.',
    },
    account: {
      platformKey: 'youtube',
      handle: '@northlooprun',
      name: 'North Loop Running',
      followers: 9_120,
      threads: [
        {
          post: 'Your first 5K in six weeks',
          said: [
            [3, 'Sofia Marin', 'Can a total beginner join the Saturday run?'],
          ],
        },
      ],
    },
  },
];

/** An agency lead with three clients, and a member who is in two and invited to the third. */
export async function seedTeam(
  backend: Backend,
  standIns: RemoteControls,
  timeZone: string,
) {
  const lead = await createActor(backend, {
    email: 'nina@demo.test',
    name: 'Nina Costa',
    tier: 'elite',
    timeZone,
  });
  const member = await createActor(backend, {
    email: 'leo@demo.test',
    name: 'Leo Park',
    timeZone,
  });
  const workspaceIds: string[] = [];
  for (const [
    index,
    { colors, voiceNotes, faq, account },
  ] of CLIENTS.entries()) {
    const hasJoined = index < CLIENTS.length - 1;
    const workspaceId = await createTeam(lead, hasJoined ? [member] : [], {
      name: account.name,
      timeZone,
    });
    await seedPlatformAccount(standIns, account);
    await Promise.all([
      lead.api('workspaces.saveBrand', { workspaceId, colors }),
      lead.api('knowledge.saveVoice', { workspaceId, voiceNotes }),
      seedOwned(
        backend,
        { id: (hasJoined ? member : lead).id, workspaceId },
        'knowledge',
        [{ ...faq, category: 'faq', keywords: [] }],
      ),
      !hasJoined &&
        lead.api('invitations.send', { workspaceId, email: member.email }),
      ...(index === 0 ? [lead, member] : []).map(({ api }) =>
        api('workspaces.choose', { workspaceId }),
      ),
    ]);
    await lead.connect(account.platformKey, account.handle, workspaceId);
    workspaceIds.push(workspaceId);
  }
  return { lead, member, workspaceIds };
}
