import { emulatedBackend } from '../../dev/actors';
import { expect, test } from './fixtures';
import { enlargeText } from './largeText';

test('name, time zone and appearance change at once offline, reach the server later and survive a restart', async ({
  app,
  page,
  context,
  creator,
}) => {
  await app.signIn(creator);
  await app.button('Settings').click();
  await expect(app.button(/^Subscription, Pro/)).toBeVisible();
  await context.setOffline(true);

  await app.button(/^Maya Okoro, /).click();
  await app.field('Name').fill('  ');
  await app.button('Save').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.inspect('your-name');
  await app.field('Name').fill(' Maya Ōkoro-Lind ');
  await app.button('Save').click();
  await expect(app.button(/^Maya Ōkoro-Lind, /)).toBeVisible();

  await app.button('Time zone, UTC').click();
  await app.inspect('time-zones');
  await app.field('Search time zones').fill('atlantis');
  await expect(app.text('No time zone found')).toBeVisible();
  await app.field('Search time zones').fill('osaka');
  await app.button(/^Tokyo/).click();
  await expect(app.button('Time zone, Asia/Tokyo')).toBeVisible();
  await app.choice('Dark').click();
  await app.inspect('settings-dark');
  await app.button('Sign out').click();
  await expect(app.sheet('Sign out?')).toContainText('not reached the server');
  await app.inspect('sign-out');
  await app.button('Cancel').click();

  await context.setOffline(false);
  const workspace = emulatedBackend().db.doc(
    `workspaces/${creator.workspaceId}`,
  );
  await expect
    .poll(async () => (await workspace.get()).data())
    .toMatchObject({ name: 'Maya Ōkoro-Lind', timeZone: 'Asia/Tokyo' });
  expect(await creator.stored('members')).toMatchObject([
    { name: 'Maya Ōkoro-Lind' },
  ]);
  await page.reload();
  await app.button('Settings').click();
  await expect(app.choice('Dark')).toBeChecked();
  await expect(app.button('Time zone, Asia/Tokyo')).toBeVisible();
});

test('settings, connections and the Paywall fit a small phone with the largest text', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('patreon');
  await enlargeText(page, 2);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn(creator);
  await app.button('Settings').click();
  await app.inspect('settings-large');
  await app.button(/^Connections/).click();
  await app.inspect('connections-large');
  await app.button('Back').click();
  await app.button(/^Subscription/).click();
  await app.inspect('paywall-large');
});
