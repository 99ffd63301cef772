import { disableNetwork } from 'firebase/firestore';
import { expect, vi } from 'vitest';
import { unreachable } from '../../src/api/client';
import {
  sendReply,
  takeBackReply,
  typedReply,
} from '../../src/data/actions/replies';
import { ALERTS_ON } from '../../src/data/background/alerts';
import { call } from '../../src/data/outbox/action';
import { STORAGE_DAMAGED, STORAGE_FULL } from '../../src/data/storage';
import { DAY_MS } from '../../src/domain/time';
import { messages } from '../support/accounts';
import { SOON, test as base } from './fixtures';

const test = base.extend({
  account: async ({ world, synced }, use) =>
    use(await synced('mastodon', messages(20, world.clock.now(), 'Why?'))),
  phone: async ({ account, creator, openPhone }, use) => {
    const phone = await openPhone(creator);
    await expect
      .poll(() => phone.copy.isCaughtUp() && phone.list('items').length, SOON)
      .toBe(account.ids.length);
    await phone.copy.save();
    await use(phone);
  },
});

const reply = phone =>
  sendReply(phone.copy, {
    replyId: 'reply1',
    item: phone.list('items')[0],
    body: 'Thanks',
  });
const drained = phone =>
  expect.poll(() => phone.outbox.actions.get(), SOON).toEqual([]);

function rewrite({ entries }, part, change) {
  [...entries]
    .filter(([key]) => key.includes(part))
    .forEach(([key, text]) => entries.set(key, change(text)));
}

test('a damaged copy gives a message and is loaded again, and the outbox still sends', async ({
  world,
  creator,
  account,
  phone,
  openPhone,
}) => {
  phone.setOnline(false);
  await reply(phone);
  await phone.stop();
  rewrite(phone.storage, '/copy/', text => text.slice(0, -5));

  const after = await openPhone(creator, { storage: phone.storage });
  expect(after.data.storageProblem.get()).toBe(STORAGE_DAMAGED);
  await expect.poll(() => after.list('items'), SOON).toHaveLength(20);
  await drained(after);
  await world.sweepAfter(0);
  expect(account.posted()).toHaveLength(1);
});

test('a full store gives up the copy for a reply, and says so', async ({
  creator,
  phone,
  openPhone,
}) => {
  phone.setOnline(false);
  phone.storage.capacity = 6000;
  await reply(phone);
  await phone.stop();

  const after = await openPhone(creator, {
    storage: phone.storage,
    isOnline: false,
  });
  expect(after.list('replies')).toMatchObject([
    { body: 'Thanks', state: 'sending' },
  ]);
  after.setOnline(true);
  await expect
    .poll(
      () => [after.list('items').length, after.data.storageProblem.get()],
      SOON,
    )
    .toEqual([20, STORAGE_FULL]);
});

test('a reply that waited more than a day needs confirming again', async ({
  creator,
  account,
  phone,
  openPhone,
}) => {
  phone.setOnline(false);
  await reply(phone);
  await phone.stop();
  rewrite(phone.storage, '/outbox/', text =>
    JSON.stringify({
      ...JSON.parse(text),
      confirmedAt: Date.now() - DAY_MS - 1,
    }),
  );

  const after = await openPhone(creator, { storage: phone.storage });
  await expect
    .poll(() => after.outbox.find('reply1').problem?.code, SOON)
    .toBe('confirmAgain');
  expect(after.list('replies')).toMatchObject([
    { body: 'Thanks', state: 'failed' },
  ]);
  expect(await account.replies()).toEqual([]);
});

test('taking a reply back keeps its words even if the server’s answer is lost', async ({
  world,
  creator,
  phone,
}) => {
  await reply(phone);
  await drained(phone);
  world.apiTraffic.inject({
    account: 'api',
    path: 'replies.void',
    drop: true,
    afterEffect: true,
  });
  await expect(
    takeBackReply(phone.copy, phone.list('replies')[0]),
  ).rejects.toMatchObject({ code: 'offline' });
  await expect.poll(() => phone.list('replies'), SOON).toEqual([]);
  expect(
    phone.data.local.get(
      typedReply(creator.workspaceId, phone.list('items')[0]),
    ),
  ).toBe('Thanks');
});

test('a refused action stays listed, unless the user never saw it', async ({
  creator,
  phone,
}) => {
  const refused = {
    workspaceId: creator.workspaceId,
    recordKey: 'same',
    effects: [],
    operation: call('inbox.markRead', {
      workspaceId: 'notMine',
      itemId: 'any',
    }),
  };
  await phone.outbox.add({ ...refused, label: 'Listed' });
  await phone.outbox.add(refused);
  await expect
    .poll(() => phone.outbox.actions.get(), SOON)
    .toMatchObject([{ label: 'Listed', problem: { code: 'forbidden' } }]);
});

test('another user on the same phone sees and sends nothing of the first', async ({
  world,
  account,
  phone,
  openPhone,
}) => {
  phone.setOnline(false);
  await reply(phone);
  await phone.stop();
  const next = await openPhone(await world.signUp(), {
    storage: phone.storage,
  });
  await next.runInBackground();
  expect(
    [
      next.list('items'),
      next.list('replies'),
      next.outbox.actions.get(),
      next.alerts,
      await account.replies(),
    ].flat(),
  ).toEqual([]);
});

test('with no screen open, the background task sends what waits and stores what is new', async ({
  world,
  account,
  phone,
}) => {
  phone.setOnline(false);
  await reply(phone);
  await phone.data.close();
  account.receive([{ text: 'While you slept' }]);
  await account.refresh();

  phone.setOnline(true);
  await phone.runInBackground();
  await world.sweepAfter(0);
  expect(account.posted()).toMatchObject([{ text: 'Thanks' }]);
  expect([...phone.storage.entries.values()].join()).toContain(
    'While you slept',
  );
});

test('alerts skip the first sync, come grouped and once, and keep private words out', async ({
  world,
  creator,
  account,
  phone,
}) => {
  async function alertsAfter(...incoming) {
    account.receive(incoming);
    await account.refresh();
    await phone.runInBackground();
    return phone.alerts
      .splice(0)
      .map(({ title, body, destination }) => [
        title,
        body,
        destination.link.split('/')[0],
      ]);
  }
  expect(await alertsAfter({ text: 'Lovely video' })).toEqual([]);
  expect(await alertsAfter({ text: 'Which mic?', from: 'Theo' })).toEqual([
    ['Theo', 'Which mic?', 'thread'],
  ]);
  expect(
    await alertsAfter({ text: 'A secret', from: 'Ana', type: 'dm' }),
  ).toEqual([['Ana', 'Sent you a message.', 'thread']]);
  expect(
    await alertsAfter(
      { text: 'How?', from: 'Bo' },
      { text: 'When?', from: 'Bo' },
    ),
  ).toEqual([['2 high-priority messages', 'From Bo.', 'inbox']]);

  account.platform.revokeAccess(account.handle);
  await account.confirm('Yes').then(world.runTasks);
  await phone.data.local.set(ALERTS_ON, false);
  expect(await alertsAfter()).toEqual([]);
  await phone.data.local.set(ALERTS_ON, true);
  expect((await alertsAfter()).map(([title, , link]) => [title, link])).toEqual(
    [
      ['1 message was not sent', 'outbox'],
      [`Reconnect ${account.handle}`, 'connections'],
    ],
  );
  expect(await alertsAfter()).toEqual([]);

  await creator.collection('replies').add({ state: 'pending_approval' });
  await world.signUp();
  expect((await creator.api('sync.summary', {})).workspaces).toMatchObject([
    {
      workspaceId: creator.workspaceId,
      unanswered: 25,
      pendingApproval: 1,
      deadConnections: [{ handle: account.handle }],
      failedSends: [{}],
      newHighItems: [],
    },
  ]);
});

test('a session ended from elsewhere takes the stored messages, and the waiting reply is sent after signing in again', async ({
  world,
  creator,
  account,
  phone,
  openPhone,
}) => {
  const stored = () => [...phone.storage.entries.values()].join();
  phone.setOnline(false);
  await reply(phone);
  expect(stored()).toContain('Why?');

  await world.server.auth.updateUser(creator.id, { disabled: true });
  await expect(phone.runtime.session.getToken(true)).rejects.toThrow();
  await expect.poll(stored, SOON).not.toContain('Why?');

  await world.server.auth.updateUser(creator.id, { disabled: false });
  await drained(await openPhone(creator, { storage: phone.storage }));
  await world.runTasks();
  expect(world.standIns.mastodon.posted(account.handle)).toHaveLength(1);
});

test('a reply accepted on a second try stays in view until the server’s version arrives', async ({
  phone,
}) => {
  await disableNetwork(phone.runtime.db);
  vi.spyOn(phone.runtime, 'api').mockRejectedValueOnce(unreachable());
  await reply(phone);
  await drained(phone);
  expect(
    phone.runtime.api.mock.calls.filter(([route]) => route === 'replies.send'),
  ).toHaveLength(2);
  expect(phone.list('replies')).toMatchObject([{ state: 'sending' }]);
  expect(phone.list('items')[0].sending).toBe(true);
});
