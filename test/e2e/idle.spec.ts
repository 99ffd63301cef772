import { expect, signUp, test } from './fixtures';

test('an app that is left alone repeats no request', async ({ app }) => {
  await app.openInbox(await signUp());
  const urls = [];
  app.page.on('request', request => urls.push(request.url()));
  await app.page.waitForTimeout(3_000);
  expect(urls).toEqual([...new Set(urls)]);
});
