import { expect } from 'vitest';
import { paidPlan } from '../../dev/actors';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import { createTeam } from '../../dev/teams';
import { saveDraft } from '../../functions/src/copilot/storedDrafts';
import { SETTLING_MS } from '../../functions/src/erasing/erasures';
import { documentsNaming } from '../support/everyDocument';
import { writeEntitlement } from '../support/entitlements';
import { test } from './fixtures';

const logoOf = bytes =>
  `data:image/png;base64,${Buffer.alloc(bytes).toString('base64')}`;

test('only Elite creates workspaces and edits brand kits, and a repeat makes one', async ({
  world,
  creator,
}) => {
  const input = {
    workspaceId: creator.id,
    requestId: 'one',
    name: ' Halden ',
    timeZone: 'UTC',
  };
  await expect(creator.api('workspaces.create', input)).rejects.toMatchObject({
    code: 'eliteRequired',
  });
  await writeEntitlement(world, creator.id, paidPlan('elite'));
  const { workspaceId } = await creator.api('workspaces.create', input);
  expect(await creator.api('workspaces.create', input)).toEqual({
    workspaceId,
  });

  const save = changes =>
    creator.api('workspaces.saveBrand', { workspaceId, ...changes });
  await save({ colors: [' 1D4ED8', '#abc'], logoUri: logoOf(100_000) });
  await save({});
  await expect(save({ logoUri: logoOf(110_000) })).rejects.toThrow('100 KB');
  await expect(
    save({ logoUri: 'https://elsewhere.example/a.png' }),
  ).rejects.toThrow('PNG');
  await expect(save({ colors: ['red'] })).rejects.toThrow('hex color');
  expect(
    (await world.db.doc(`workspaces/${workspaceId}`).get()).data(),
  ).toMatchObject({
    name: 'Halden',
    brandKit: { colors: ['#1d4ed8', '#aabbcc'], logoUri: logoOf(100_000) },
  });
  await writeEntitlement(world, creator.id, paidPlan('pro'));
  await expect(save({ name: 'Other' })).rejects.toMatchObject({
    code: 'eliteRequired',
  });
});

test('a removed member loses access at once, their shared work passes to the owner and the rest goes', async ({
  world,
  creator: member,
}) => {
  const owner = await world.signUp({ tier: 'elite' });
  const workspaceId = await createTeam(owner, [member]);
  const stored = name => owner.stored(name, workspaceId);
  await owner.addAccount('mastodon', [{ text: 'Which mic?' }], { workspaceId });
  await world.runTasks();
  const [item] = await stored('items');
  await owner
    .collection('items', workspaceId)
    .doc(item.id)
    .update({ assigneeId: member.id });
  await saveDraft(world.server, workspaceId, member.id, item.id, {
    body: 'The H2.',
  });
  const write = (name, count) =>
    seedOwned(
      world,
      { id: member.id, workspaceId },
      name,
      Array(count).fill({ title: 'Theirs' }),
    );
  const [[documentId]] = await Promise.all([
    write('content', 2),
    write('knowledge', 501),
    write('chats', 1),
    write('missions', 1),
  ]);

  const takeOver = { workspaceId, collection: 'content', documentId };
  await expect(
    member.api('workspaces.takeOver', takeOver),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await owner.api('workspaces.takeOver', takeOver);
  expect((await stored('content')).map(({ ownerId }) => ownerId)).toEqual([
    owner.id,
    member.id,
  ]);
  await expect(owner.api('members.leave', { workspaceId })).rejects.toThrow(
    'cannot leave',
  );

  await member.api('workspaces.choose', { workspaceId });
  await owner.api('members.remove', { workspaceId, userId: member.id });
  await expect(member.api('sync.open', { workspaceId })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(
    member.api('invitations.accept', { workspaceId }),
  ).rejects.toMatchObject({ code: 'notFound' });
  await world.runTasks();

  expect(
    await documentsNaming(world.db, [member.id], `workspaces/${workspaceId}`),
  ).toEqual([]);
  expect(
    (await stored('knowledge')).filter(({ ownerId }) => ownerId === owner.id),
  ).toHaveLength(501);
  expect(await stored('items')).toMatchObject([{ state: 'read' }]);
  expect(await stored('chats')).toEqual([]);
  expect(
    (await world.db.doc(`users/${member.id}`).get()).get('activeWorkspaceId'),
  ).toBe(member.id);

  // The second pass must not take what they write after being invited back.
  await owner.api('invitations.send', { workspaceId, email: member.email });
  await member.api('invitations.accept', { workspaceId });
  await write('chats', 1);
  await world.sweepAfter(SETTLING_MS);
  expect(await stored('chats')).toHaveLength(1);
});

test('deleting a workspace revokes its accounts and leaves nothing, not even a late write', async ({
  world,
  creator: member,
}) => {
  const owner = await world.signUp({ tier: 'elite' });
  const workspaceId = await createTeam(owner, [member]);
  const { handle } = await owner.addAccount('mastodon', [{ text: 'Hello' }], {
    workspaceId,
  });
  await owner.addAccount('mastodon', [{ text: 'Mine' }]);
  await owner.api('invitations.send', {
    workspaceId,
    email: 'later@demo.test',
  });
  await member.api('workspaces.choose', { workspaceId });
  await world.runTasks();

  await expect(
    owner.api('workspaces.delete', { workspaceId: owner.id }),
  ).rejects.toThrow('only with your account');
  await owner.api('workspaces.delete', { workspaceId });
  await expect(member.api('sync.open', { workspaceId })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await world.runTasks();
  await owner
    .collection('insights', workspaceId)
    .add({ text: 'A brief that was being written' });
  await world.sweepAfter(SETTLING_MS);

  expect(await documentsNaming(world.db, [workspaceId])).toEqual([]);
  expect(world.standIns.mastodon.hasAccess(handle)).toBe(false);
  expect(await owner.stored('items')).toMatchObject([
    { text: expect.stringContaining('Mine') },
  ]);
});
