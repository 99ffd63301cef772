import { getAuth } from 'firebase-admin/auth';
import {
  adminApp,
  createActor,
  DEMO_PASSWORD,
  emulatedBackend,
} from '../actors';
import type { Ports } from '../ports';
import { remoteControls } from '../standIns/remote';
import { seedApprovals } from './approvals';
import { FRAME_AND_FIELD } from './audience';
import { DEMO_KNOWLEDGE, DEMO_VOICE_NOTES } from './knowledge';
import { seedOwned } from './ownedDocuments';
import { seedPlanning } from './planning';
import { seedPlatformAccount } from './platformAccounts';
import { seedTeam } from './team';

export const DEMO_GUIDE = `
Demo logins, all with the password ${DEMO_PASSWORD}
  maya@demo.test  Pro, with three accounts connected
  sam@demo.test   Starter, with nothing connected
  nina@demo.test  Elite, an agency lead with three clients
  leo@demo.test   No plan, a member of Nina’s team
Handles to connect: frameandfield.test (Bluesky), @maya@lens.example (Mastodon)
`;

/** Fills an empty stack through the real API, and leaves one with data alone. */
export async function seedDemo(ports: Ports): Promise<void> {
  if ((await getAuth(adminApp()).listUsers(1)).users.length > 0) {
    return;
  }
  const standIns = remoteControls(ports);
  const backend = emulatedBackend();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  const maya = await createActor(backend, {
    email: 'maya@demo.test',
    name: 'Maya Okoro',
    tier: 'pro',
    timeZone,
  });
  await seedOwned(backend, maya, 'knowledge', DEMO_KNOWLEDGE);
  await maya.api('knowledge.saveVoice', {
    workspaceId: maya.workspaceId,
    voiceNotes: DEMO_VOICE_NOTES,
  });
  for (const account of FRAME_AND_FIELD) {
    await seedPlatformAccount(standIns, account);
    await maya.connect(account.platformKey, account.handle);
  }
  await seedPlanning(backend, maya);
  await standIns.youtube.addAccount({
    handle: 'no-channel@demo.test',
    isMissing: true,
  });
  await createActor(backend, {
    email: 'sam@demo.test',
    name: 'Sam Reyes',
    tier: 'starter',
    timeZone,
  });
  await seedApprovals(backend, await seedTeam(backend, standIns, timeZone));
}
