import { answerConsent } from './consent';
import { expect, signUp, standIns, test } from './fixtures';

async function restart(app) {
  await app.page.reload();
  await app.tab('Inbox').click();
}

/** Waits until the preview's files and an item with this text are stored. */
async function expectStored({ page }, text) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          new Promise(resolve => {
            indexedDB.open('keyval-store').onsuccess = ({
              target: { result: db },
            }) => {
              db
                .transaction('keyval')
                .objectStore('keyval')
                .getAll().onsuccess = ({ target }) =>
                resolve(target.result.join());
            };
          }),
      ),
    )
    .toContain(text);
}

test('acceptance 10: a reply sent offline shows sending, survives a reload, and is sent once on reconnect', async ({
  app,
  context,
  creator,
}) => {
  const { handle } = await creator.addAccount('youtube', [
    { text: 'Which lens?' },
  ]);
  const reply = app.page.getByTestId('reply').filter({ visible: true });
  await app.openInbox(creator);
  await expectStored(app, 'Which lens?');

  await context.setOffline(true);
  await expect(app.text('You’re offline')).toBeVisible();
  await app.row('Which lens?').click();
  await app.reply('The 50 mm.');
  await app.button('Cancel sending').click();
  await expect(reply).toHaveCount(0);
  await expect(app.field('Your reply')).toHaveValue('The 50 mm.');
  await app.reply('The 35 mm.');
  await expect(reply).toContainText('Sending');

  await restart(app);
  await expect(app.text('You’re offline')).toBeVisible();
  await expect(app.row('Which lens?')).toContainText('Sending');
  await app.inspect('inbox-offline');

  await app.button('Outbox').click();
  await expect(app.page.getByTestId('outbox-entry')).toContainText(
    'The 35 mm.',
  );
  await app.inspect('outbox-waiting');

  await context.setOffline(false);
  await expect(app.text('Everything has gone through')).toBeVisible();
  await app.button('Back').click();
  await app.row('Which lens?').click();
  await expect(reply).toContainText('Sent');
  expect(await standIns.youtube.posted(handle)).toMatchObject([
    { text: 'The 35 mm.' },
  ]);
});

test('acceptance 12: an expired YouTube token shows Reconnect and keeps the items', async ({
  app,
  creator,
}) => {
  const { handle } = await creator.addAccount('youtube', [
    { text: 'Still here' },
  ]);
  await app.openInbox(creator);
  await expect(app.button(/^Refresh. Synced/)).toBeVisible();

  await standIns.youtube.revokeAccess(handle);
  await standIns.youtube.receive(handle, [{ text: 'Came meanwhile' }]);
  await app.button(/^Refresh/).click();
  await expect(app.button('Reconnect')).toBeVisible();
  await expect(app.rows()).toHaveText([/Still here/]);
  expect(await creator.stored('connections')).toMatchObject([
    { status: 'expired' },
  ]);

  await restart(app);
  await app.button('Reconnect').click();
  await app.button(`Reconnect ${handle}`).click();
  await answerConsent(app, handle);
  await expect(app.button(`Reconnect ${handle}`)).toBeHidden();
  await app.button('Back').click();
  await expect(app.rows()).toHaveCount(2);
});

test('a send fails after three retries, raises an alert that opens the outbox, and goes on Retry', async ({
  app,
  page,
  creator,
}) => {
  const { handle } = await creator.addAccount('mastodon', [
    { text: 'Which lens?' },
  ]);
  await app.openInbox(creator);
  let tries = 0;
  await page.route('**/replies.send', route => {
    tries++;
    return route.abort();
  });
  await app.row('Which lens?').click();
  await app.reply('The 35 mm.');
  await standIns.mastodon.receive(handle, [
    { text: 'My secret offer', type: 'dm', from: 'Ana Ruiz' },
  ]);
  await creator.api('sync.refresh', { workspaceId: creator.workspaceId });
  await expect(page.getByTestId('reply')).toContainText(
    'Failed after 3 retries',
    { timeout: 60_000 },
  );
  expect(tries).toBe(4);

  const alerts = await page.evaluate(
    'backgroundTask.run().then(() => notificationTray.alerts)',
  );
  expect(alerts).toMatchObject([
    { title: 'Ana Ruiz', body: 'Sent you a message.' },
    { title: '1 message was not sent' },
  ]);
  await page.evaluate(
    'notificationTray.tap(notificationTray.alerts[0].destination)',
  );
  await expect(app.text('My secret offer')).toBeVisible();
  await page.evaluate(
    'notificationTray.tap(notificationTray.alerts[1].destination)',
  );
  await app.inspect('outbox-failed');
  await page.unroute('**/replies.send');
  await app.button('Retry').click();
  await expect(app.text('Everything has gone through')).toBeVisible();
  expect(await standIns.mastodon.posted(handle)).toHaveLength(1);
});

test('the user stays signed in through Auth outages, with typed text in its own thread, and the next user sees none of it', async ({
  app,
  page,
  context,
  creator,
}) => {
  await creator.addAccount('bluesky', [
    { text: 'Which lens?' },
    { text: 'Which mic?' },
  ]);
  await app.openInbox(creator);
  await app.choice(/^High priority/).click();
  await app.row('Which lens?').click();
  await app.field('Your reply').fill('Half a thought');
  await app.button('Back').click();
  await app.row('Which mic?').click();

  for (const status of [503, 429]) {
    await context.route(/accounts:lookup/, route =>
      route.fulfill({
        status,
        json: { error: { code: status, message: 'UNAVAILABLE' } },
      }),
    );
    const refused = page.waitForResponse(
      response => response.status() === status,
    );
    await restart(app);
    await refused;
  }
  await context.unrouteAll();
  await restart(app);
  await app.row('Which mic?').click();
  await expect(app.field('Your reply')).toHaveValue('');
  await app.button('Back').click();
  await app.row('Which lens?').click();
  await expect(app.field('Your reply')).toHaveValue('Half a thought');

  await context.route(/accounts:lookup/, route =>
    route.fulfill({
      status: 400,
      json: { error: { code: 400, message: 'USER_DISABLED' } },
    }),
  );
  await page.reload();
  await expect(app.button('Sign in')).toBeVisible();
  await context.unrouteAll();
  await app.openInbox(await signUp());
  await expect(app.text('No accounts connected')).toBeVisible();
});

test('coming back to the app syncs, and the background toggle is kept', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('mastodon', [{ text: 'Hello there' }]);
  await app.openInbox(creator);
  await expect(app.rows()).toHaveCount(1);
  const synced = page.waitForRequest('**/sync.open');
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await synced;

  const toggle = page.getByRole('switch', { name: 'Background refresh' });
  expect(await page.evaluate('backgroundTask.isEnabled')).toBe(true);
  await app.button('Settings').click();
  await app.button(/^Outbox/).scrollIntoViewIfNeeded();
  await app.inspect('settings-refresh');
  await toggle.click();
  await expect
    .poll(() => page.evaluate('backgroundTask.isEnabled'))
    .toBe(false);
  await expect(page.getByRole('switch', { name: 'Alerts' })).toBeDisabled();
  await restart(app);
  await app.button('Settings').click();
  await expect(toggle).not.toBeChecked();
});

test('a refused change waits in the outbox until it is discarded', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('bluesky', [{ text: 'Hello there' }]);
  await app.openInbox(creator);
  await page.route('**/api/inbox.*', route =>
    route.fulfill({
      status: 403,
      json: { problem: { code: 'forbidden', message: 'Not allowed.' } },
    }),
  );
  await app.button('Select').click();
  await app.button('Select all 1').click();
  await app.button('Mark 1 Done').click();
  await app.button('Outbox').click();
  await expect(page.getByTestId('outbox-entry')).toContainText('Not allowed.');
  await app.button('Discard').click();
  await app.inspect('outbox-discard');
  await app.sheet('Discard this change?').button('Discard').click();
  await expect(app.text('Everything has gone through')).toBeVisible();
});

test('pages that the network drops are fetched again, and log no error', async ({
  app,
  page,
  creator,
}) => {
  await creator.addAccount('youtube', [{ text: 'Which lens?' }]);
  await page.route(/:runQuery/, route => route.abort(), { times: 4 });
  const dropped = page.waitForEvent('requestfailed', request =>
    request.url().includes(':runQuery'),
  );
  await app.openInbox(creator);
  await dropped;
  await expect(app.row('Which lens?')).toBeVisible();
});
