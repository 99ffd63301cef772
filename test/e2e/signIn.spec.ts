import { originOf, PROJECT_ID } from '../../dev/ports';
import { emulatedBackend } from '../../dev/actors';
import { currentPorts } from '../../dev/stack/environment';
import { uniqueName } from '../support/names';
import { expect, test } from './fixtures';

async function mailedLink(email, requestType) {
  const { oobCodes } = await (
    await fetch(
      `${originOf(
        currentPorts().auth,
      )}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    )
  ).json();
  return oobCodes.find(
    code => code.email === email && code.requestType === requestType,
  )?.oobLink;
}

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a new user signs up, verifies their email, stays signed in and signs out', async ({
    app,
    page,
    viewport,
  }) => {
    const name = `Ada ${uniqueName()}`;
    const email = `${uniqueName()}@demo.test`;
    await page.goto('/');
    await app.button('New here? Create an account').click();
    await app.field('Name').fill(name);
    await app.field('Email').fill(` ${email.toUpperCase()} `);
    await app.field('Password').fill('short');
    await app.button('Create account').click();
    await expect(app.text('Use at least 8 characters.')).toBeVisible();
    await app.inspect('sign-up');
    await app.field('Password').fill('long enough');
    await page.setViewportSize({ width: 320, height: 400 });
    await page.context().setOffline(true);
    await app.button('Create account').click();
    await expect(app.text('could not be reached')).toBeInViewport();
    await page.context().setOffline(false);
    await page.setViewportSize(viewport);
    await app.button('Create account').click();

    await app.tab('Inbox').click();
    await expect(app.text('No accounts connected')).toBeVisible();
    await app.inspect('inbox-empty');
    const { docs } = await emulatedBackend()
      .db.collection('workspaces')
      .where('name', '==', name)
      .get();
    expect(docs.map(workspace => workspace.get('timeZone'))).toEqual([
      'Asia/Tokyo',
    ]);

    await page.reload();
    await app.button('Settings').click();
    await app.inspect('settings');
    await fetch(await mailedLink(email, 'VERIFY_EMAIL'));
    await app.button(/^Verify your email/).click();
    await expect(app.button(/^Verify your email/)).toBeHidden();

    await app.button('Sign out').click();
    await app.sheet('Sign out?').button('Sign out').click();
    await expect(app.button('Sign in')).toBeVisible();
  });
});

test('a wrong password gets a plain sentence, and a reset lets the user in', async ({
  app,
  page,
  creator,
}) => {
  await page.goto('/');
  await app.field('Email').fill(creator.email);
  await app.field('Password').fill('a-new-password');
  await app.inspect('sign-in');
  await app.button('Sign in').click();
  await expect(app.text('That email and password don’t match.')).toBeVisible();

  await app.button('Forgot password?').click();
  await app.button('Send reset link').click();
  await expect(app.text('Check your email')).toBeVisible();
  await app.inspect('reset-password');
  const link = new URL(await mailedLink(creator.email, 'PASSWORD_RESET'));
  link.searchParams.set('newPassword', 'a-new-password');
  await fetch(link);

  await app.button('Back to sign in').click();
  await app.button('Sign in').click();
  await expect(app.button('Settings')).toBeVisible();
});

for (const [provider, userAgent] of [
  ['Apple', 'iPhone'],
  ['Google', 'Android'],
]) {
  test.describe(userAgent, () => {
    test.use({ userAgent });
    test(`signs in with ${provider}`, async ({ app, page }) => {
      await page.goto('/');
      await app.button(`Continue with ${provider}`).click();
      await app.button('Settings').click();
      await expect(
        app.text(`robin@${provider.toLowerCase()}.test`),
      ).toBeVisible();
    });
  });
}
