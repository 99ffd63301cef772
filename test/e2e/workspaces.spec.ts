import { createTeam } from '../../dev/teams';
import { uniqueName } from '../support/names';
import { expect, signUp, standIns, test } from './fixtures';
import { cardIn } from './planning';

const capsule = (app, name = '') =>
  app.button(new RegExp(`^Switch workspace, now ${name}`));

async function switchTo(app, name) {
  await capsule(app).click();
  await app.choice(new RegExp(`^${name}`)).click();
  await expect(capsule(app, name)).toBeVisible();
}

test('below Elite, Workspaces, the brand kit and Approvals open the Paywall, except for someone invited', async ({
  app,
}) => {
  const creator = await signUp({ emailVerified: false });
  await app.signIn(creator);
  await expect(capsule(app)).toHaveCount(0);
  await app.button('Settings').click();
  for (const row of [/^Workspaces/, /^Brand kit/, /^Approvals/]) {
    await app.button(row).click();
    await expect(
      app.text('Brand kits, clients and approvals need Elite.'),
    ).toBeVisible();
    await app.button('Close').click();
  }
  await app.inspect('settings-team');
  await app.button('Back').click();

  const lead = await signUp({ tier: 'elite' });
  await lead.api('invitations.send', {
    workspaceId: lead.id,
    email: creator.email,
  });
  await app.openFromSettings('Workspaces, An invitation is waiting');
  await expect(app.text(`verify ${creator.email}`)).toBeVisible();
});

test('a lead sets up a client, invites a member, takes over their entry, removes them and deletes the workspace', async ({
  app,
  page,
  secondApp: leo,
}) => {
  const [lead, member] = await Promise.all([
    signUp({ tier: 'elite' }),
    signUp({ tier: 'none', name: 'Leo Park' }),
  ]);
  await app.signIn(lead);
  await app.openFromSettings('Workspaces');
  await app.button('New workspace').click();
  await app.field('Client or brand name').fill('Halden');
  await app.inspect('new-workspace');
  await app.button('Create').click();
  await expect(capsule(app, 'Halden')).toBeVisible();

  await app.openFromSettings('Workspaces');
  await app.button(/^Brand kit/).click();
  await app.button(/^Rename/).click();
  await app.field('Name').fill('Halden Audio');
  await app.inspect('rename-workspace');
  await app.button('Save').click();
  await expect(app.sheet('Rename workspace')).toBeHidden();
  await app.button('Add a color').click();
  await app.inspect('brand-color');
  await app.button('Teal').click();
  await expect(app.sheet('Add a color')).toBeHidden();
  await app.inspect('brand-kit');
  const buffer = await page.screenshot({
    clip: { x: 0, y: 0, width: 390, height: 390 },
  });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.button('Add a logo').click(),
  ]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(app.button('Remove logo')).toBeVisible();
  await app.button('Back').click();

  await app.button(/^Members/).click();
  await app.button('Invite a member').click();
  await app.field('Their email').fill(lead.email);
  await app.button('Send invitation').click();
  await expect(app.text('is already a member')).toBeVisible();
  await app.inspect('invite');
  await app.field('Their email').fill(member.email);
  await app.button('Send invitation').click();
  await expect(app.text(/^Expires/)).toBeVisible();
  expect(await standIns.mail.received(member.email)).toHaveLength(1);
  await app.inspect('members');
  await app.button(/, Expires /).click();
  await app.inspect('sent-invitation');
  await app.sheet('Invitation').button('Close').click();

  await leo.signIn(member);
  await capsule(leo).click();
  await leo.inspect('invitation');
  await leo.button('Join Halden Audio').click();
  await expect(capsule(leo, 'Halden Audio').locator('img')).toHaveJSProperty(
    'naturalWidth',
    256,
  );
  await leo.tab('Copilot').click();
  await leo.button('Knowledge Base').click();
  await leo.button('Add entry').click();
  await leo.field('Title').fill('Spare clips');
  await leo.field('Text').fill('They are free.');
  await leo.button('Save').click();

  await expect(app.button('Remove Leo Park')).toBeVisible();
  await expect(app.text(/^Expires/)).toBeHidden();
  await app.button('Back').click();
  await app.inspect('workspaces');
  await app.choice(/^Halden Audio/).click();
  await app.tab('Copilot').click();
  await app.button('Knowledge Base').click();
  await app.text('Spare clips').click();
  await app.button('Take over to edit').click();
  await app.inspect('take-over');
  await app.button('Take over').click();
  await app.field('Title').fill('Spare clips and foam');
  await app.button('Save').click();
  await expect(leo.text('Spare clips and foam')).toBeVisible();
  await app.button('Back').click();

  await app.openFromSettings('Workspaces');
  await app.button(/^Members/).click();
  await app.button('Remove Leo Park').click();
  await app.inspect('remove-member');
  await app.sheet('Remove Leo Park?').button('Remove').click();
  await expect(
    leo.text('You are no longer a member of Halden Audio.'),
  ).toBeVisible();
  await expect(leo.page.getByText('Spare clips')).toHaveCount(0);

  await app.button('Back').click();
  await app.button('Delete workspace').click();
  await app.field('Type “delete” to confirm').fill('Delete');
  await app.inspect('delete-workspace');
  await app.sheet('Delete Halden Audio?').button('Delete workspace').click();
  await expect(app.text('Halden Audio was deleted.')).toBeVisible();
  await expect(capsule(app)).toHaveCount(0);
});

test('typing, an AI draft, an AI answer and a send each stay in the workspace where they began', async ({
  app,
  page,
  context,
}) => {
  const lead = await signUp({ tier: 'elite' });
  const name = `Halden ${uniqueName()}`;
  const workspaceId = await createTeam(lead, [], { name });
  await lead.api('ai.consent', {
    provider: (await lead.api('ai.status', {})).provider,
  });
  const { handle } = await lead.addAccount(
    'bluesky',
    [{ text: 'Spare clips?' }, { text: 'USB-C?' }],
    { workspaceId },
  );
  const own = await lead.addAccount('bluesky', [{ text: 'Which lens?' }]);
  await standIns.model.script(
    name,
    {
      content: JSON.stringify({ text: 'Clips are free.', sources: [] }),
      firstWordMs: 3000,
    },
    { content: 'Post about the H2.', firstWordMs: 3000 },
  );
  await app.openInbox(lead);
  await expect(app.row('Which lens?')).toBeVisible();
  await expect.poll(() => lead.stored('items', workspaceId)).toHaveLength(2);
  await capsule(app).click();
  await expect(app.choice(`${name}, 2 unanswered`)).toBeVisible();
  await app.inspect('switcher');
  await app.choice(`${name}, 2 unanswered`).click();
  await expect(app.rows()).toHaveCount(2);
  await app.inspect('inbox-capsule');

  await app.row('Spare clips?').click();
  await app.field('Your reply').fill('Half a thought');
  await app.button('Draft with AI').click();
  await app.button('Back').click();
  await switchTo(app, 'Maya');
  await expect
    .poll(() => lead.stored('replies', workspaceId))
    .toMatchObject([{ body: 'Clips are free.' }]);

  await switchTo(app, name);
  await app.tab('Copilot').click();
  await app.field('Your question').fill('What next?');
  await app.button('Ask').click();
  await switchTo(app, 'Maya');
  await expect
    .poll(() => lead.stored('chats', workspaceId))
    .toMatchObject([
      { messages: [{ text: 'What next?' }, { text: 'Post about the H2.' }] },
    ]);
  await expect(page.getByText(/What next\?|the H2/)).toHaveCount(0);

  const item = (await lead.stored('items', workspaceId)).find(({ text }) =>
    text.includes('Spare clips?'),
  );
  await page.evaluate(
    `notificationTray.tap(${JSON.stringify({
      userId: lead.id,
      workspaceId,
      link: `thread/${item.id}`,
    })})`,
  );
  await expect(app.field('Your reply')).toHaveValue('Half a thought');
  await expect(app.text('Clips are free.')).toBeVisible();
  await context.setOffline(true);
  await app.button('Send').click();
  await expect(app.sheet('Send this reply?')).toContainText(
    `Workspace: ${name}`,
  );
  await app.inspect('confirm-workspace');
  await app.sheet('Send this reply?').button('Send').click();
  await expect(app.sheet('Send this reply?')).toBeHidden();
  await app.button('Back').click();
  await capsule(app).click();
  await app.choice('Maya Okoro, 1 unanswered').click();
  await expect(capsule(app, 'Maya')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => standIns.bluesky.posted(handle))
    .toMatchObject([{ text: 'Half a thought' }]);
  expect(await standIns.bluesky.posted(own.handle)).toEqual([]);
  expect([
    ...(await lead.stored('replies')),
    ...(await lead.stored('chats')),
  ]).toEqual([]);
});

test('a workspace first opened offline claims no counts, and shows an idea noted there', async ({
  app,
  context,
}) => {
  const lead = await signUp({ tier: 'elite' });
  const workspaceId = await createTeam(lead);
  await lead.addAccount('twitch', [], { workspaceId });
  await app.signIn(lead);
  await capsule(app).waitFor();
  await context.setOffline(true);
  await switchTo(app, 'Halden Audio');

  await app.tab('Pipeline').click();
  await app.button('New post').click();
  await app.field('Title').fill('Noted on the train');
  await app.button('Save').click();
  await expect(cardIn(app, 'idea', 'Noted on the train')).toBeVisible();
  await expect(app.text('Partly loaded')).toBeVisible();

  await app.openFromSettings('Connections$');
  await expect(app.text('Full inbox')).toBeVisible();
  await expect(app.text('no limit')).toHaveCount(0);
  await context.setOffline(false);
  await expect(app.text('1 account, no limit')).toBeVisible();
});

test('a screen opened before a first sign-in has found its workspace stays open', async ({
  app,
  page,
}) => {
  const lead = await signUp({ tier: 'elite' });
  const workspaceId = await createTeam(lead, [], { name: 'Halden Audio' });
  await lead.api('workspaces.choose', { workspaceId });
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/Listen/**', route =>
    released.then(() => route.continue()),
  );

  await app.signIn(lead);
  await app.button('Settings').click();
  await app.button(/^Export my data/).waitFor();
  release();
  await expect(app.text('Halden Audio').first()).toBeVisible();
  await expect(app.button(/^Export my data/)).toBeVisible();
  await app.button('Back').click();
  await expect(app.tab('Home')).toBeVisible();
});
