import { expect, vi } from 'vitest';
import { grantPlan } from '../../functions/src/billing/entitlements';
import { WORKSPACES } from '../../src/data/account';
import { approveDraft, submitReply } from '../../src/data/actions/approvals';
import { takeBackReply, typedReply } from '../../src/data/actions/replies';
import {
  followDecisions,
  queueOf,
  refreshQueue,
} from '../../src/data/approvalQueue';
import { raiseAlerts } from '../../src/data/background/alerts';
import { draftIdOf } from '../../src/domain/records/copilot';
import { DAY_MS } from '../../src/domain/time';
import { newId } from '../../src/utils/newId';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import { startTeam } from '../support/team';
import { SOON, test as base } from './fixtures';

const test = base.extend({
  team: async ({ world }, use) => use(await startTeam(world)),
});
const refused = (attempt, code) =>
  expect(attempt).rejects.toMatchObject({ code });
const queueFor = async person =>
  (await person.api('approvals.list', {})).drafts;

test('an edited approval from three phones at once sends once, and records who did what', async ({
  team,
}) => {
  const { lead, member } = team;
  const submitted = await team.submitReply('Clips are free');
  await member.api('approvals.submitReply', submitted);
  expect(await team.stored('items')).toMatchObject([
    { state: 'pending_approval' },
  ]);
  expect(await team.posted()).toEqual([]);

  const edited = { ...submitted, body: 'Spare clips are free' };
  await Promise.all([1, 2, 3].map(() => team.approve(edited)));
  await refused(team.approve(submitted), 'confirmAgain');
  await refused(member.api('approvals.withdraw', submitted), 'conflict');
  await refused(
    lead.api('approvals.reject', { ...submitted, comment: 'No' }),
    'confirmAgain',
  );
  await team.posted();
  await team.approve(edited);

  expect(await team.posted()).toEqual(['Spare clips are free']);
  expect(await team.stored('replies')).toMatchObject([
    {
      state: 'sent',
      authorUserId: member.id,
      editorId: lead.id,
      reviewerId: lead.id,
      submittedBody: 'Clips are free',
    },
  ]);
  expect(await queueFor(lead)).toEqual([]);
});

test('a submission cannot be changed, and resubmitting, rejecting or taking it back voids its approval', async ({
  team,
}) => {
  const { lead, member } = team;
  const first = await team.submitReply('First');
  await member.api('approvals.submitReply', { ...first, body: 'Swapped' });
  expect(await team.stored('replies')).toMatchObject([{ body: 'First' }]);
  await refused(
    team.submitReply('Rewritable', {
      replyId: draftIdOf(member.id, team.item.id),
    }),
    'invalid',
  );

  const second = await team.submitReply('Second');
  await lead.api('approvals.reject', { ...second, comment: 'Too short' });
  expect(await queueFor(member)).toMatchObject([
    { reply: { state: 'rejected', reviewerComment: 'Too short' } },
  ]);
  expect(await team.stored('items')).toMatchObject([{ state: 'read' }]);
  await refused(team.approve(second), 'confirmAgain');

  const third = await team.submitReply('Third');
  await member.api('approvals.withdraw', third);
  await member.api('approvals.submitReply', third);
  await refused(team.approve(first), 'confirmAgain');
  await refused(team.approve(third), 'confirmAgain');
  expect(await team.stored('replies')).toEqual([]);
  expect(await team.posted()).toEqual([]);
});

test('an approval is asked for again if the message was answered after the lead looked', async ({
  team,
}) => {
  const { lead, workspaceId } = team;
  const submitted = await team.submitReply('From Leo');
  const own = lead.confirm(team.item, 'From the lead', { workspaceId });
  await lead.api('replies.send', own);
  await refused(team.approve(submitted), 'confirmAgain');
  await team.approve(submitted, { afterReplyId: own.replyId });
  expect(await team.posted()).toHaveLength(2);
});

test('editing a post voids its submission, and the resubmitted text is posted once', async ({
  team,
}) => {
  const { lead, workspaceId } = team;
  const first = await team.submitPost();
  expect(await queueFor(lead)).toMatchObject([{ post: { title: 'Launch' } }]);
  await lead
    .collection('content', workspaceId)
    .doc(team.contentId)
    .update({ body: 'The H4 is here' });
  expect(await queueFor(lead)).toEqual([]);
  expect((await lead.api('sync.summary', {})).workspaces).toMatchObject([
    {},
    { pendingApproval: 0 },
  ]);
  await refused(team.approve(first), 'confirmAgain');

  await team.approve(await team.submitPost('The H4 is here'));
  await refused(
    team.approve(await team.submitPost('The H4 is here')),
    'conflict',
  );
  expect(await team.posted()).toEqual(['The H4 is here']);
});

test('the queue spans a lead’s workspaces, flags unsupported claims, and shows a member only their own', async ({
  world,
  team,
}) => {
  const { lead, member, workspaceId } = team;
  const other = await startTeam(world, { lead });
  await seedOwned(world, { id: lead.id, workspaceId }, 'knowledge', [
    { title: 'Clips', body: 'A clip costs $4.' },
  ]);
  await team.submitReply('They are $4, or two for $7');
  await other.submitReply('They are $4');

  const claims = (await queueFor(lead)).map(draft => [
    draft.workspaceId,
    draft.reply.unsupported.map(({ value }) => value),
  ]);
  expect(Object.fromEntries(claims)).toEqual({
    [workspaceId]: ['$7'],
    [other.workspaceId]: ['$4'],
  });
  expect(await queueFor(member)).toMatchObject([
    { workspaceId, writerName: 'Leo Park', item: { authorName: 'Omar Bello' } },
  ]);

  await lead.api('members.remove', { workspaceId, userId: member.id });
  expect(await queueFor(member)).toEqual([]);
  await refused(
    lead.api('inbox.assign', {
      workspaceId,
      itemId: team.item.id,
      assigneeId: member.id,
    }),
    'refused',
  );
});

test('submitting, taking back and approving all work offline, and the lead is alerted once', async ({
  team,
  openPhone,
}) => {
  const { workspaceId, item } = team;
  const leo = await openPhone(team.member, { workspaceId, isOnline: false });
  await submitReply(leo.copy, { replyId: newId(), item, body: 'Hasty' });
  await takeBackReply(leo.copy, leo.list('replies')[0]);
  expect(leo.data.local.get(typedReply(workspaceId, item))).toBe('Hasty');
  await submitReply(leo.copy, { replyId: newId(), item, body: 'Replaced' });
  await submitReply(leo.copy, { replyId: newId(), item, body: 'Considered' });
  expect(leo.list('replies')).toMatchObject([{ body: 'Considered' }]);
  leo.setOnline(true);
  await vi.waitFor(() => expect(leo.outbox.actions.get()).toEqual([]), SOON);

  const first = await openPhone(team.lead);
  await vi.waitFor(
    () => expect(first.data.local.get(WORKSPACES)).toHaveLength(2),
    SOON,
  );
  await raiseAlerts(first.data);
  await raiseAlerts(first.data);
  expect(first.alerts).toMatchObject([
    {
      title: '1 new draft needs your approval',
      destination: { workspaceId, link: 'approvals' },
    },
  ]);
  await refreshQueue(first.data);
  await first.stop();

  const { data, setOnline } = await openPhone(team.lead, {
    storage: first.storage,
    isOnline: false,
  });
  followDecisions(data);
  const [draft] = data.local.get(queueOf(workspaceId));
  await Promise.all(
    [1, 2].map(() => approveDraft(data, draft, draft.reply.body)),
  );
  setOnline(true);
  await vi.waitFor(
    () => expect(data.local.get(queueOf(workspaceId))).toEqual([]),
    SOON,
  );
  expect(await team.posted()).toEqual(['Considered']);
  await vi.waitFor(
    () => expect(leo.list('replies')).toMatchObject([{ state: 'sent' }]),
    SOON,
  );
});

test('an account that a downgrade left over the limit cannot send', async ({
  world,
  creator,
  synced,
}) => {
  const accounts = [];
  for (let count = 0; count < 4; count++) {
    accounts.push(await synced('mastodon'));
  }
  await grantPlan(
    world,
    creator.id,
    { tier: 'starter', expiresAt: Date.now() + DAY_MS },
    Date.now(),
  );
  await accounts[2].confirm('Covered');
  await refused(accounts[3].confirm('Not covered'), 'accountLimit');
  await world.runTasks();
  expect(accounts.map(account => account.posted().length)).toEqual([
    0, 0, 1, 0,
  ]);
});

test('past the listing limit the count is exact, the oldest are listed, and voided posts hide none', async ({
  team,
  world,
}) => {
  const { lead, member, workspaceId } = team;
  const replies = lead.collection('replies', workspaceId);
  const { replyId } = await team.submitReply('Clips are free');
  const submitted = (await replies.doc(replyId).get()).data();
  const batch = world.db.batch();
  for (let age = 1; age <= 210; age++) {
    batch.set(replies.doc(`live${age}`), {
      ...submitted,
      createdAt: submitted.createdAt - age,
    });
    batch.set(replies.doc(`dead${age}`), {
      ...submitted,
      contentId: 'deleted',
      createdAt: 1,
    });
  }
  await batch.commit();

  for (const person of [lead, member]) {
    expect((await queueFor(person)).map(({ reply }) => reply.id)).toEqual(
      Array.from({ length: 200 }, (_, place) => `live${210 - place}`),
    );
  }
  expect((await lead.api('sync.summary', {})).workspaces).toContainEqual(
    expect.objectContaining({ workspaceId, pendingApproval: 211 }),
  );
});
