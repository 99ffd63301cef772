import { expect, signUp, test } from './fixtures';

test('an app that is left alone repeats no request', async ({ app }) => {
  await app.openInbox(await signUp());
  const requests = [];
  app.page.on('request', request =>
    requests.push(`${request.url()} ${request.postData()}`),
  );
  await app.page.waitForTimeout(3_000);
  expect(requests).toEqual([...new Set(requests)]);
});
