import { expect } from 'vitest';
import { createTeam } from '../../dev/teams';
import { ACTIVE_WORKSPACE, PROFILE, WORKSPACES } from '../../src/data/account';
import { typedReply } from '../../src/data/actions/replies';
import { askQuestion } from '../../src/data/copilot/chats';
import { NO_FACTS } from '../support/copilot';
import { SOON, test } from './fixtures';

test('a member removed while offline has that workspace cleared from the phone at next contact, and keeps their own', async ({
  world,
  creator: member,
  openPhone,
}) => {
  const owner = await world.signUp({ tier: 'elite' });
  const workspaceId = await createTeam(owner, [member]);
  await owner.addAccount(
    'mastodon',
    [{ text: 'Confidential offer', type: 'dm' }],
    { workspaceId },
  );
  await world.runTasks();
  const phone = await openPhone(member, { workspaceId });
  const stored = () => JSON.stringify([...phone.storage.entries]);
  await expect.poll(stored, SOON).toContain('Confidential offer');
  phone.setOnline(false);
  const [item] = phone.list('items');
  await phone.data.local.set(
    typedReply(workspaceId, item),
    'Confidential typing',
  );
  await phone.data.local.set(typedReply(member.id, item), 'My own typing');
  await askQuestion(phone.copy, undefined, 'Confidential question', NO_FACTS);
  await phone.stop();
  expect(new Set(stored().match(/Confidential \w+/g)).size).toBe(3);

  await owner.api('members.remove', { workspaceId, userId: member.id });
  const restarted = await openPhone(member, {
    workspaceId,
    storage: phone.storage,
  });
  await expect.poll(stored, SOON).not.toContain(workspaceId);
  await restarted.stop();
  expect(stored()).not.toMatch(/Confidential|Halden/);
  expect(stored()).toContain('My own typing');
});

test('a switch reaches the profile without moving another phone, and logos stay out of the stored list', async ({
  world,
  openPhone,
}) => {
  const owner = await world.signUp({ tier: 'elite' });
  const workspaceId = await createTeam(owner);
  await owner.api('workspaces.saveBrand', {
    workspaceId,
    logoUri: 'data:image/png;base64,AAAA',
  });
  const [first, second] = [
    (await openPhone(owner)).data.local,
    (await openPhone(owner)).data.local,
  ];
  await expect
    .poll(() => second.get(PROFILE) && first.get(WORKSPACES), SOON)
    .toHaveLength(2);
  expect(JSON.stringify(first.get(WORKSPACES))).not.toContain('base64');

  await first.set(ACTIVE_WORKSPACE, workspaceId);
  await expect
    .poll(() => second.get(PROFILE).activeWorkspaceId, SOON)
    .toBe(workspaceId);
  expect(second.get(ACTIVE_WORKSPACE)).toBe(owner.id);
});
