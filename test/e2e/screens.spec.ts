import { emulatedBackend } from '../../dev/actors';
import { signUpForCopilot } from '../support/copilot';
import { expect, signUp, test } from './fixtures';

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

test('on a small phone every tab is accessible, and the last inbox view can be found', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('bluesky', [{ text: 'Which lens is that?' }]);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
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
