import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, vi } from 'vitest';
import { APP_RETURN_URL, createActor, emulatedBackend } from '../../dev/actors';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import { PROJECT_ID } from '../../dev/ports';
import { createTeam } from '../../dev/teams';
import { SETTLING_MS } from '../../functions/src/erasing/erasures';
import { writeExport } from '../../src/data/exportData';
import { PRODUCTS } from '../../src/domain/products';
import { MINUTE_MS } from '../../src/domain/time';
import { documentsNaming } from '../support/everyDocument';
import { INBOX_PLATFORMS, uniqueName } from '../support/names';
import { shopAt } from '../support/shopper';
import { SOON, test } from './fixtures';

const [PRODUCT] = PRODUCTS.keys();

async function exportOf({ api }) {
  let text = '';
  await writeExport(
    api,
    async part => (text += part),
    () => {},
  );
  return { text, ...JSON.parse(text) };
}

test('an export holds each record once, and no token, teammate’s chat or client’s inbox', async ({
  world,
  creator: member,
}) => {
  const owner = await world.signUp({ tier: 'elite' });
  const workspaceId = await createTeam(owner, [member]);
  await (await shopAt(world.standIns, owner, 'google')).buy(PRODUCT);
  await owner.addAccount('youtube', [{ text: 'Say "hi"\n🎧' }], {
    workspaceId,
  });
  await world.runTasks();
  const write = ({ id }, name, title, count = 1) =>
    seedOwned(world, { id, workspaceId }, name, Array(count).fill({ title }));
  const ids = [
    ...(await write(owner, 'content', 'Lead’s post', 199)),
    ...(await write(member, 'content', 'Member’s post')),
  ];
  await write(member, 'chats', 'Member’s chat');

  const owners = await exportOf(owner);
  const client = owners.workspaces.find(({ id }) => id === workspaceId);
  expect(owners).toMatchObject({
    profile: { email: owner.email },
    purchases: [{ store: 'google' }],
  });
  expect(client).toMatchObject({
    items: [{ text: 'Say "hi"\n🎧' }],
    connections: [{ platformKey: 'youtube' }],
    chats: [],
  });
  expect(client.content.map(({ id }) => id)).toEqual(ids.sort());
  expect(owners.text).not.toMatch(/"\w*(token|sealed)\w*":/i);

  expect(
    (await exportOf(member)).workspaces.find(({ id }) => id === workspaceId),
  ).toMatchObject({
    role: 'member',
    items: [],
    connections: [],
    members: [{ email: member.email }],
    content: [{ title: 'Member’s post' }],
    chats: [{ title: 'Member’s chat' }],
  });
});

test('a small workspace is exported in one call, and a long one whole across several', async ({
  world,
  creator,
}) => {
  const api = vi.fn(creator.api);
  const pages = () =>
    api.mock.calls.filter(([route]) => route === 'account.exportPage').length;
  await exportOf({ api });
  expect(pages()).toBe(1);

  const posts = Array(300).fill({ body: 'x'.repeat(6_000) });
  const ids = await seedOwned(world, creator, 'content', posts);
  await seedOwned(world, creator, 'chats', [{ title: 'Last' }]);
  const [workspace] = (await exportOf({ api })).workspaces;
  expect(pages()).toBe(3);
  expect(workspace.content.map(({ id }) => id)).toEqual(ids.sort());
  expect(workspace.chats).toMatchObject([{ title: 'Last' }]);
});

test('deletion needs a recent sign-in, and a public page explains it', async ({
  world,
  creator,
}) => {
  world.clock.advance(6 * MINUTE_MS);
  await expect(creator.api('account.delete', {})).rejects.toThrow(
    'Sign in again',
  );
  await world.sweepAfter(SETTLING_MS);
  expect(await creator.stored('members')).toHaveLength(1);
  const page = await (
    await fetch(`${world.functionsUrl}/pages/delete-account`)
  ).text();
  expect(page).toMatch(
    /Delete my account[^]*mailto:support@demo.test[^]*does not cancel/,
  );
});

test('a deleted account leaves no workspace, token or personal data even if its worker dies, and others carry on', async ({
  world,
  openPhone,
}) => {
  const leaver = await world.signUp({ tier: 'elite', name: 'Odalys Quintero' });
  const other = await world.signUp({ tier: 'elite' });
  const ownId = await createTeam(leaver, [other]);
  const joinedId = await createTeam(other, [leaver]);
  const accounts = [];
  for (const key of INBOX_PLATFORMS) {
    const workspaceId = key === 'youtube' ? leaver.id : ownId;
    accounts.push({
      key,
      ...(await leaver.addAccount(key, [{ text: 'Hello?' }], { workspaceId })),
    });
  }
  const kept = await other.addAccount('mastodon', [{ text: 'Still here?' }], {
    workspaceId: joinedId,
  });
  const [receipt] = await (await shopAt(world.standIns, leaver)).buy(PRODUCT);
  await Promise.all([
    seedOwned(world, { id: leaver.id, workspaceId: joinedId }, 'knowledge', [
      { title: 'Handed over' },
    ]),
    seedOwned(world, { id: leaver.id, workspaceId: joinedId }, 'chats', [
      { title: 'Private' },
    ]),
    other.collection('replies', joinedId).add({
      authorUserId: leaver.id,
      state: 'sent',
      body: 'Approved earlier',
    }),
    leaver.api('ai.report', {
      reportId: 'one',
      reason: 'Something else',
      text: 'An answer',
    }),
    leaver.api('invitations.send', {
      workspaceId: ownId,
      email: 'friend@demo.test',
    }),
    other.api('invitations.send', {
      workspaceId: other.id,
      email: leaver.email,
    }),
    leaver.api('connections.begin', {
      workspaceId: ownId,
      platformKey: 'youtube',
      returnUrl: APP_RETURN_URL,
    }),
  ]);
  await world.runTasks();
  const otherPhone = await openPhone(leaver);
  await expect.poll(() => otherPhone.list('items'), SOON).toHaveLength(1);
  const traces = () =>
    documentsNaming(world.db, [leaver.id, leaver.email, leaver.name, ownId]);
  expect((await traces()).length).toBeGreaterThan(20);

  await leaver.api('account.delete', { appleCode: 'fresh-code' });
  await expect(leaver.api('sync.summary', {})).rejects.toMatchObject({
    code: 'signedOut',
  });
  // The first worker finishes, and the ones that it starts never run.
  const { enqueue } = world.server;
  world.server.enqueue = async () => {};
  await world.runTasks();
  world.server.enqueue = enqueue;
  await world.sweepAfter(SETTLING_MS);

  expect(await traces()).toEqual([]);
  expect(
    accounts.filter(({ key, handle }) => world.standIns[key].hasAccess(handle)),
  ).toEqual([]);
  expect(world.standIns.appleId.revokedCodes()).toEqual(['fresh-code']);
  await expect
    .poll(() => JSON.stringify([...otherPhone.storage.entries]), SOON)
    .not.toContain(leaver.id);

  expect(await other.stored('knowledge', joinedId)).toMatchObject([
    { title: 'Handed over', ownerId: other.id },
  ]);
  const [item] = await other.stored('items', joinedId);
  await other.api(
    'replies.send',
    other.confirm(item, 'Yes.', { workspaceId: joinedId }),
  );
  await world.runTasks();
  expect(world.standIns.mastodon.posted(kept.handle)).toHaveLength(1);
  const again = await world.signUp({ email: leaver.email, tier: 'none' });
  expect(
    (await again.api('billing.verify', receipt)).plan.unlockPurchased,
  ).toBe(true);
});

test.for(['Apple is down', 'no worker starts'])(
  'deletion finishes when %s',
  async (fault, { world, creator }) => {
    world.standIns.traffic.inject({ account: 'appleId', status: 503 });
    await creator.api('account.delete', { appleCode: 'fresh-code' });
    await (fault === 'Apple is down'
      ? world.runTasks()
      : world.queue.splice(0));
    await world.sweepAfter(SETTLING_MS);
    await world.sweepAfter(SETTLING_MS);
    expect(
      await documentsNaming(world.db, [creator.id, creator.email]),
    ).toEqual([]);
  },
);

test('the operator can delete an account whose address is given twice', async () => {
  const backend = emulatedBackend();
  const { id, email, api } = await createActor(backend, {
    email: `${uniqueName()}@demo.test`,
    name: 'Ada',
  });
  const command = [
    '--import',
    'tsx',
    'scripts/deleteAccount.ts',
    '--project',
    PROJECT_ID,
    email,
  ];
  const run = words => promisify(execFile)(process.execPath, words);
  await expect(run(command)).rejects.toThrow('same address twice');
  await run([...command, email]);
  await fetch(`${backend.functionsUrl}/sweepNow`);
  await expect
    .poll(
      async () => (await backend.db.doc(`workspaces/${id}`).get()).exists,
      SOON,
    )
    .toBe(false);
  await expect(api('sync.summary', {})).rejects.toMatchObject({
    code: 'signedOut',
  });
});
