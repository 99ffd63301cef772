import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD, emulatedBackend } from '../../dev/actors';
import { uniqueName } from '../support/names';
import { expect, standIns, test } from './fixtures';

test('a creator exports their data, then deletes the account with their password', async ({
  app,
  page,
  creator,
}) => {
  const { handle } = await creator.addAccount('youtube', [
    { text: 'Which lens?' },
  ]);
  await app.openInbox(creator);
  await expect(app.row('Which lens?')).toBeVisible();
  await app.openFromSettings('Delete my account');
  await expect(app.text('Store billing continues')).toBeVisible();
  await app.inspect('delete-account');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button(/^Export my data/).click(),
  ]);
  expect(
    JSON.parse(await readFile(await download.path(), 'utf8')),
  ).toMatchObject({
    profile: { email: creator.email },
    workspaces: [{ items: [{ text: 'Which lens?' }] }],
  });

  await app.button('Continue to delete').click();
  await app.field('Password').fill('not-my-password');
  await app.button('Delete my account').click();
  await expect(app.text('don’t match')).toBeVisible();
  await app.inspect('delete-password');
  await app.field('Password').fill(DEMO_PASSWORD);
  await app.button('Delete my account').click();
  await expect(app.button('Sign in')).toBeVisible();
  await expect.poll(() => standIns.youtube.hasAccess(handle)).toBe(false);
  await expect.poll(() => creator.stored('members')).toEqual([]);
});

test('an Apple user signs in with Apple again, and that sign-in is revoked', async ({
  app,
  page,
  context,
}) => {
  const name = uniqueName();
  // Other tests are signed in as the stand-in's one Apple user.
  await context.route(/accounts:signInWithIdp/, route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/apple-demo|robin/g, name),
    }),
  );
  const profiles = emulatedBackend()
    .db.collection('users')
    .where('email', '==', `${name}@apple.test`);
  const revokedBefore = (await standIns.appleId.revokedCodes()).length;
  await page.goto('/');
  await app.button('Continue with Apple').click();
  await expect.poll(async () => (await profiles.get()).size).toBe(1);
  await app.openFromSettings('Delete my account');
  await app.button('Continue to delete').click();
  await app.inspect('delete-provider');
  await app.button('Sign in with Apple and delete').click();
  await expect(app.button('Sign in')).toBeVisible();
  await expect
    .poll(() => standIns.appleId.revokedCodes())
    .toHaveLength(revokedBefore + 1);
  expect((await profiles.get()).size).toBe(0);
});
