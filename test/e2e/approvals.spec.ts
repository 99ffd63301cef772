import { createTeam } from '../../dev/teams';
import { newId } from '../../src/utils/newId';
import { expect, signUp, standIns, test } from './fixtures';
import { cardIn, openPipeline, seedContent } from './planning';

const signUpTeam = () =>
  Promise.all([
    signUp({ tier: 'elite' }),
    signUp({ tier: 'none', name: 'Leo Park' }),
  ]);
const cards = app => app.page.getByTestId('approval').filter({ visible: true });

/** The last client added is the one that both people start in. */
async function addClient(lead, member, name, platformKey, messages) {
  const workspaceId = await createTeam(lead, [member], { name });
  const { handle } = await lead.addAccount(platformKey, messages, {
    workspaceId,
    name,
  });
  await Promise.all(
    [lead, member].map(({ api }) => api('workspaces.choose', { workspaceId })),
  );
  await expect
    .poll(() => lead.stored('items', workspaceId))
    .toHaveLength(messages.length);
  return {
    workspaceId,
    posted: async () =>
      (await standIns[platformKey].posted(handle)).map(post => post.text),
  };
}

async function reject(app, comment) {
  await app.button('Reject…').first().click();
  await app.field('What should change?').fill(comment);
  await app.inspect('approval-reject');
  await app.sheet('Reject this draft?').button('Reject').click();
}

test('acceptance 11: a member’s reply waits unsent in Approvals, and is posted once after reject, resubmit and approve', async ({
  app,
  secondApp: leo,
}) => {
  const [lead, member] = await signUpTeam();
  const { workspaceId } = await addClient(
    lead,
    member,
    'Fernhill Coffee',
    'bluesky',
    [{ from: 'Omar Bello', text: 'What does a bag cost?' }],
  );
  const [{ id: itemId, connectionId }] = await lead.stored(
    'items',
    workspaceId,
  );
  await member.api('approvals.submitReply', {
    workspaceId,
    itemId,
    connectionId,
    replyId: newId(),
    body: 'A bag is $14, Omar.',
  });
  const halden = await addClient(lead, member, 'Halden Audio', 'youtube', [
    { from: 'Dana Kim', text: 'Does the H2 work with a phone over USB-C?' },
  ]);
  await Promise.all([app.signIn(lead), leo.openInbox(member)]);
  await app.openFromSettings('Approvals');

  await leo.row('@danakim').click();
  await leo.field('Your reply').fill('Yep');
  await expect(leo.button('Send')).toHaveCount(0);
  await leo.button('Submit for approval').click();
  await expect(cards(app)).toHaveCount(2);
  await expect(cards(app).filter({ hasText: 'Fernhill Coffee' })).toContainText(
    'the price $14',
  );
  await expect(cards(app).filter({ hasText: 'Halden Audio' })).toContainText(
    /USB-C.*Leo Park drafted.*Yep/,
  );
  await app.inspect('approvals');
  expect(await halden.posted()).toEqual([]);

  await app.button(/^Filter by workspace/).click();
  await app.inspect('approvals-filter');
  await app.button('Halden Audio, 1 waiting').click();
  await expect(cards(app)).toHaveCount(1);
  await reject(app, 'Say how.');
  await expect(leo.text('Rejected by Maya Okoro: Say how.')).toBeVisible();
  await leo.button('Edit and resubmit').click();
  await expect(leo.field('Your reply')).toHaveValue('Yep');
  await leo.inspect('thread-rejected');
  await leo.field('Your reply').fill('Plug the receiver in.');
  await leo.button('Submit for approval').click();

  await expect(cards(app)).toContainText('Plug the receiver in.');
  await app.button('Edit').click();
  await app.field('Text to send').fill('It does, Dana. Plug the receiver in.');
  await app.inspect('approval-edit');
  await app.button('Review and approve').click();
  await expect(app.sheet('Send this reply?')).toContainText(
    'Workspace: Halden Audio',
  );
  await app.inspect('approval-confirm');
  expect(await halden.posted()).toEqual([]);
  await app.sheet('Send this reply?').button('Send').dblclick();

  await expect(leo.page.getByTestId('reply')).toContainText(
    /Written by you, edited and approved by Maya Okoro.*Sent/,
  );
  await expect(app.text('Nothing is waiting')).toBeVisible();
  expect(await halden.posted()).toEqual([
    'It does, Dana. Plug the receiver in.',
  ]);
});

test('a member’s post is voided by an edit, joins the lead’s mission, and is posted once approved', async ({
  app,
  secondApp: leo,
}) => {
  const [lead, member] = await signUpTeam();
  const { workspaceId, posted } = await addClient(
    lead,
    member,
    'Halden Audio',
    'bluesky',
    [],
  );
  await seedContent({ id: member.id, workspaceId }, [
    { title: 'Launch', body: 'The H3 is near', platforms: ['bluesky'] },
  ]);
  await openPipeline(leo, member);
  await cardIn(leo, 'idea', 'Launch').click();
  await leo.button(/^Submit for approval, /).click();
  await leo.button('Submit for approval').click();
  await expect(leo.page.getByTestId('post-bluesky')).toContainText(
    'Awaiting approval',
  );
  await leo.inspect('post-submitted');

  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.signIn(lead);
  await app.text('Review 1 draft from your team').click();
  await expect(cards(app)).toContainText('The H3 is near');
  await app.inspect('approvals-small');

  await leo.button('Edit').click();
  await leo.field('Body').fill('The H3 is **here**');
  await leo.button(/^Submit for approval, /).click();
  await expect(leo.text('Edited since it was submitted')).toBeVisible();
  await expect(app.text('Nothing is waiting')).toBeVisible();
  await leo.button('Submit for approval').click();
  await reject(app, 'Wait for Monday.');
  await expect(leo.text('Wait for Monday.')).toBeVisible();
  await leo.button('Submit for approval').click();

  await app.button('Approve and post').click();
  await app.sheet('Post this now?').button('Post').click();
  await expect(leo.page.getByTestId('post-bluesky')).toContainText(
    /approved by Maya Okoro.*Sent/,
  );
  expect(await posted()).toEqual(['The H3 is here']);
});

test('an assigned message shows under Mine, and a teammate’s waiting reply shows until it is taken back', async ({
  app,
  secondApp: leo,
}) => {
  const [lead, member] = await signUpTeam();
  await addClient(lead, member, 'Halden Audio', 'youtube', [
    { from: 'Dana Kim', text: 'Is there a case?' },
    { from: 'Eva Varga', text: 'Not one dropout.' },
  ]);
  await Promise.all([app.openInbox(lead), leo.openInbox(member)]);
  await app.row('@danakim').click();
  await app.button('More').click();
  await app.button('Assign').click();
  await app.button(/^Leo Park/).click();

  await expect(leo.row('@danakim')).toContainText('For you');
  await leo.choice('Mine').click();
  await expect(leo.rows()).toHaveCount(1);
  await leo.inspect('inbox-mine');
  await leo.row('@danakim').click();
  await leo.field('Your reply').fill('It comes with one.');
  await leo.button('Submit for approval').click();
  const notice = app.text('Leo Park has a reply waiting for approval.');
  await expect(notice).toBeVisible();
  await app.inspect('thread-teammate');

  await leo.button('Take back').click();
  await expect(leo.field('Your reply')).toHaveValue('It comes with one.');
  await expect(notice).toBeHidden();
  await leo.button('More').click();
  await expect(leo.button('Reassign')).toBeVisible();
  await expect(leo.button(/Hide comment|Ban author/)).toHaveCount(0);
});

test('a queue that cannot be loaded says so, and one past the listing limit says that more wait', async ({
  app,
  page,
}) => {
  const [lead, member] = await signUpTeam();
  const { workspaceId } = await addClient(
    lead,
    member,
    'Halden Audio',
    'youtube',
    [{ text: 'Is there a case?' }],
  );
  const [{ id: itemId, connectionId }] = await lead.stored(
    'items',
    workspaceId,
  );
  await member.api('approvals.submitReply', {
    workspaceId,
    itemId,
    connectionId,
    replyId: 'first',
    body: 'Yes.',
  });
  const replies = lead.collection('replies', workspaceId);
  const submitted = (await replies.doc('first').get()).data();
  const batch = replies.firestore.batch();
  for (let copy = 0; copy < 200; copy++) {
    batch.set(replies.doc(), submitted);
  }
  await batch.commit();
  // No listener then reports the client's drafts.
  await lead.api('workspaces.choose', { workspaceId: lead.id });

  await page.route('**/approvals.list', route => route.abort());
  await app.signIn(lead);
  await app.openFromSettings('Approvals');
  await expect(app.text('Drafts could not be loaded')).toBeVisible();
  await app.inspect('approvals-failed');
  await page.unrouteAll();

  await expect(app.text('200+ waiting')).toBeVisible();
  await expect(app.text('Drafts could not be loaded')).toBeHidden();
  await reject(app, 'Once is enough.');
  await expect(app.sheet('Reject this draft?')).toBeHidden();
  await reject(app, 'Once is enough.');
  await expect(app.text('199 waiting')).toBeVisible();
});
