import { setTimeout as pause } from 'node:timers/promises';
import { uniqueName } from '../support/names';
import addresses from './addresses.cjs';

export const PDS_URL = `http://localhost:${addresses.pdsPort}`;
const PASSWORD = 'interop-password';

/** The AppView indexes a moment after the PDS has stored. */
export const settle = () => pause(1500);

export async function xrpc(method, { body, query, token } = {}) {
  const response = await fetch(
    `${PDS_URL}/xrpc/${method}?${new URLSearchParams(query)}`,
    {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${method}: ${await response.text()}`);
  }
  return response.json();
}

/** An account on the reference PDS that acts without our client. */
export async function createPerson() {
  const handle = `${uniqueName()}.test`;
  const { did, accessJwt: token } = await xrpc(
    'com.atproto.server.createAccount',
    { body: { handle, email: `${handle}@mail.test`, password: PASSWORD } },
  );
  const repo = { repo: did, collection: 'app.bsky.feed.post' };
  return {
    handle,
    did,
    async post(fields) {
      const { uri, cid } = await xrpc('com.atproto.repo.createRecord', {
        token,
        body: {
          ...repo,
          record: { createdAt: new Date().toISOString(), ...fields },
        },
      });
      return { uri, cid };
    },
    remove: uri =>
      xrpc('com.atproto.repo.deleteRecord', {
        token,
        body: { ...repo, rkey: uri.split('/').at(-1) },
      }),
  };
}

/** Signs in on the PDS's real pages, and gives the query that it sends back. */
export async function passConsentPage(browser, url) {
  const context = await browser.newContext({ locale: 'en-US' });
  const page = await context.newPage();
  const returned = page.waitForRequest(
    request => new URL(request.url()).host === 'creator-inbox.alt',
  );
  await page.goto(url.href);
  await page.locator('input[name=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /^Authorize/ }).click();
  const { searchParams } = new URL((await returned).url());
  await context.close();
  return searchParams;
}
