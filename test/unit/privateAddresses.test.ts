import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import axios from 'axios';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { newSigningKey } from '../../dev/stack/emulators';
import { callOut } from '../../functions/src/outbound/http';
import { PUBLIC_HOSTS_ONLY } from '../../functions/src/outbound/policy';
import { blueskyAdapter } from '../../functions/src/platforms/bluesky/adapter';
import { mastodonAdapter } from '../../functions/src/platforms/mastodon/adapter';
import { releaseSettings } from '../../functions/src/releaseSettings';

const settings = releaseSettings({
  PUBLIC_URL: 'https://creator-inbox.alt',
  TOKEN_KEY: randomBytes(32).toString('base64'),
  OAUTH_CLIENTS: '{}',
  BLUESKY_SIGNING_KEY: newSigningKey(),
});
const REFUSAL = /is not a public https address/;
const realRequest = axios.request;

let listener, port, connections, publicAnswer;

// Only this test's own listener is ever dialled. Every other host is answered in memory.
beforeEach(async () => {
  connections = 0;
  publicAnswer = { status: 404 };
  listener = createServer(socket => {
    connections++;
    socket.destroy();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  port = String(listener.address().port);
  vi.spyOn(axios, 'request').mockImplementation(async request =>
    new URL(request.url).port === port
      ? realRequest(request)
      : { headers: {}, data: '', ...publicAnswer },
  );
});
afterEach(() => {
  vi.restoreAllMocks();
  listener.close();
});

test('the listener is reached where private addresses are allowed', async () => {
  await expect(
    callOut(
      { outbound: { ...PUBLIC_HOSTS_ONLY, allowPrivate: true } },
      { url: `https://127.0.0.1:${port}` },
    ),
  ).rejects.toThrow(/did not answer/);
  expect(connections).toBe(1);
});

test('a private address typed as a Mastodon server is refused', async () => {
  await expect(
    mastodonAdapter(settings).beginSignIn(`127.0.0.1:${port}`),
  ).rejects.toThrow(REFUSAL);
  expect(connections).toBe(0);
});

describe.each([
  'https://127.0.0.1',
  'https://localhost',
  'https://[::ffff:127.0.0.1]',
])('%s', origin => {
  test('is refused when a Mastodon server redirects there', async () => {
    publicAnswer = { status: 302, headers: { location: `${origin}:${port}/` } };
    await expect(
      mastodonAdapter(settings).beginSignIn('@ann@lens.example'),
    ).rejects.toThrow(REFUSAL);
    expect(connections).toBe(0);
  });

  test('is refused when WebFinger names it', async () => {
    publicAnswer = {
      status: 200,
      data: JSON.stringify({
        links: [{ rel: 'self', href: `${origin}:${port}/users/ann` }],
      }),
    };
    await expect(
      mastodonAdapter(settings).beginSignIn('@ann@lens.example'),
    ).rejects.toThrow(REFUSAL);
    expect(connections).toBe(0);
  });

  test('is refused when a Bluesky account names it as its server', async () => {
    const id = `did:plc:${'a'.repeat(24)}`;
    const service = [
      {
        id: '#atproto_pds',
        type: 'AtprotoPersonalDataServer',
        serviceEndpoint: `${origin}:${port}`,
      },
    ];
    publicAnswer = {
      status: 200,
      headers: { 'content-type': 'application/did+ld+json' },
      data: JSON.stringify({
        '@context': ['https://www.w3.org/ns/did/v1'],
        id,
        service,
      }),
    };
    await expect(blueskyAdapter(settings).beginSignIn(id)).rejects.toThrow(
      REFUSAL,
    );
    expect(connections).toBe(0);
  });
});
