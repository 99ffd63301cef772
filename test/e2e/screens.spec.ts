import { emulatedBackend } from '../../dev/actors';
import { DEMO_KNOWLEDGE } from '../../dev/demo/knowledge';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import { createTeam } from '../../dev/teams';
import { stamped } from '../../functions/src/store/documents';
import { STORAGE_FULL } from '../../src/data/storage';
import { signUpForCopilot } from '../support/copilot';
import { expect, signUp, standIns, test } from './fixtures';
import { enlargeText } from './largeText';

const SMALL_PHONE = { width: 320, height: 568 };

test('a sheet that closes before it has begun to slide never appears', async ({
  app,
  page,
}) => {
  // Consent given on another phone closes the consent sheet as soon as the server says so.
  await app.signIn(await signUpForCopilot(signUp, emulatedBackend(), []));
  await app.tab('Copilot').click();
  await app.field('Your question').fill('What should I post next?');
  const sheet = page.locator('[role="dialog"]');
  await page.route('**/ai.status', async route => {
    await sheet.waitFor({ state: 'attached' });
    await route.continue();
  });
  // A sheet waits to be measured before it slides.
  await page.evaluate('ResizeObserver.prototype.observe = () => {}; undefined');

  await app.button('Ask').click();
  await expect(app.button('Report this answer')).toBeAttached();
  await expect(sheet).not.toBeAttached();
});

test('an open sheet keeps its last button in reach when the window turns', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('youtube', [{ text: 'Which lens is that?' }]);
  await app.openInbox(creator);
  await app.row('Which lens is that?').waitFor();
  await app.button('Filters').click();
  const show = app.button('Show 1 message');
  for (const [width, height] of [
    [390, 844],
    [844, 390],
    [320, 568],
    [844, 390],
    [1180, 820],
    [820, 1180],
  ]) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(600);
    await expect(async () => {
      await page.mouse.move(width / 2, height - 40);
      await page.mouse.wheel(0, 500);
      await expect(show).toBeInViewport({ ratio: 1, timeout: 300 });
      expect((await show.boundingBox()).y).toBeGreaterThan(height - 100);
    }).toPass({ timeout: 10_000 });
  }
});

test('on a small phone every tab is accessible, and the last inbox view can be found', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('bluesky', [{ text: 'Which lens is that?' }]);
  await page.setViewportSize(SMALL_PHONE);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await expect(app.button('New here? Create an account')).toBeInViewport({
    ratio: 1,
  });
  await app.signIn(creator);
  await app.inspect('home-narrow');

  await app.tab('Inbox').click();
  await app.choice('Done 0').waitFor();
  await app.inspect('inbox-narrow');
  await app.button('Scroll to the rest').click();
  await expect(app.choice('Done 0')).toBeInViewport({ ratio: 1 });

  await app.tab('Pipeline').click();
  await app.choice('Calendar').click();
  await app.inspect('calendar-narrow');
  for (const tab of ['Copilot', 'Analytics']) {
    await app.tab(tab).click();
    await app.inspect(`${tab.toLowerCase()}-narrow`);
  }
});

test('with text at twice its size on a small dark phone, nothing is clipped and Send stays in reach', async ({
  app,
  page,
}) => {
  const creator = await signUpForCopilot(
    signUp,
    emulatedBackend(),
    DEMO_KNOWLEDGE,
  );
  await creator.addAccount('youtube', [{ text: 'Any discount?' }], {
    followers: 48_200,
  });
  await standIns.model.script(creator.name, {
    content: JSON.stringify({
      text: 'Use SAVE50 at https://shop.example for $20 off. '.repeat(3),
      sources: [],
    }),
  });
  await enlargeText(page, 2);
  await page.setViewportSize(SMALL_PHONE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.signIn(creator);
  await expect(app.text('Today’s mission')).toHaveCSS('font-size', '28px');
  await app.inspect('home-large-text');

  await app.tab('Inbox').click();
  await expect(app.button('Health 0')).toBeVisible();
  await app.inspect('inbox-large-text');
  await app.row('Any discount?').click();
  await app.button('Draft with AI').click();
  await app.text('Check before sending').waitFor();
  await app.inspect('thread-large-text');
  await expect(app.button('Send')).toBeInViewport({ ratio: 1 });
  await expect(app.text('Any discount?')).toBeInViewport();
  await app.button('Back').click();

  await app.tab('Analytics').click();
  await app.inspect('analytics-large-text');
  await app.tab('Copilot').click();
  await app.button('Knowledge Base').click();
  await app.inspect('knowledge-large-text');
});

test('a lead finds a teammate’s saved reply, and Undo neither slides nor covers the reply box', async ({
  app,
  page,
}) => {
  const [lead, member] = await Promise.all([
    signUp({ tier: 'elite' }),
    signUp({ tier: 'none', name: 'Leo Park' }),
  ]);
  const workspaceId = await createTeam(lead, [member], { name: 'Halden' });
  await lead.api('workspaces.choose', { workspaceId });
  await lead.addAccount('youtube', [{ text: 'Hello there' }], { workspaceId });
  await seedOwned(
    emulatedBackend(),
    { id: member.id, workspaceId },
    'knowledge',
    ['camera', 'lens', 'light', 'mic', 'stand', 'tripod'].map(gear => ({
      category: 'faq',
      title: `Which ${gear}?`,
      body: `The ${gear} is linked below.`,
      keywords: [],
    })),
  );
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openInbox(lead);
  await app.row('Hello there').click();

  const saved = app.sheet('Saved replies').button(/^Which/);
  await app.button('Saved replies').click();
  await app.button('Show more').click();
  await expect(saved).toHaveCount(6);
  await app.inspect('saved-replies');
  await app.field('Search saved replies').fill('trip');
  await expect(saved).toHaveCount(1);
  await saved.click();
  await expect(app.field('Your reply')).toHaveValue(
    'The tripod is linked below.',
  );

  for (const [choice, title, wayOut] of [
    ['Assign', 'Assign to', 'Close'],
    ['Hide comment', 'Hide this comment?', 'Cancel'],
  ]) {
    await app.button('More').click();
    await app.button(choice).click();
    await app.inspect(`thread-${choice.split(' ')[0].toLowerCase()}`);
    await app.sheet(title).button(wayOut).click();
  }

  await app.button('More').click();
  const firstPlace = page.waitForFunction(
    `document.querySelector('[aria-label="Undo"]')?.getBoundingClientRect().y > 0 &&
     document.querySelector('[aria-label="Undo"]').getBoundingClientRect().y`,
  );
  await app.button(/^Mark Done/).click();
  const y = await (await firstPlace).jsonValue();
  await page.waitForTimeout(300);
  expect(await app.button('Undo').boundingBox()).toMatchObject({ y });
  expect(y).toBeLessThan((await app.button('Saved replies').boundingBox()).y);

  await app.button('Back').click();
  await app.tab('Copilot').click();
  await app.button('Knowledge Base').click();
  await app.button(/^Which lens/).click();
  await app.inspect('knowledge-teammates-entry');
});

test('offline, what has never loaded says so', async ({
  app,
  page,
  context,
  creator,
}) => {
  await page.route('**/google.firestore.*/**', () => {});
  await app.signIn(creator);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.inspect('home-loading');
  await context.setOffline(true);
  await expect(app.text('Not on this phone yet')).toBeVisible();
});

test('the inbox shows only its most pressing notice', async ({
  app,
  page,
  creator,
}) => {
  const { connectionId } = await creator.addAccount('youtube', [
    { text: 'Which lens is that?' },
  ]);
  const report = trouble =>
    creator
      .collection('connections')
      .doc(connectionId)
      .update(stamped(trouble));
  await page.setViewportSize(SMALL_PHONE);
  await app.openInbox(creator);
  await expect
    .poll(() => creator.stored('connections'))
    .toMatchObject([{ lastSyncAt: expect.any(Number) }]);

  await report({
    problem: 'YouTube’s daily quota is used up.',
    resumesAt: Date.now() + 3_600_000,
  });
  await expect(app.text(/used up\. Syncing resumes at/)).toBeVisible();
  await app.inspect('inbox-rate-limited');

  await report({ status: 'revoked' });
  await expect(app.button('Reconnect')).toBeVisible();
  await expect(app.text(/used up/)).toBeHidden();
  await app.inspect('inbox-reconnect');

  await page.evaluate(
    'IDBObjectStore.prototype.put = () => { throw new Error("Full"); }; undefined',
  );
  await report({ status: 'expired' });
  await expect(app.text(STORAGE_FULL)).toBeVisible();
  await expect(app.button('Reconnect')).toBeHidden();
  await expect(app.row('Which lens is that?')).toBeInViewport();
  await app.inspect('inbox-storage-full');
});
