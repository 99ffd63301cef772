import { chromium } from '@playwright/test';
import express from 'express';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOST } from '../../dev/ports';
import { PUBLIC_URL } from '../../dev/serverSettings';
import { newSigningKey } from '../../dev/stack/emulators';
import { servePage } from '../../functions/src/pages';
import { blueskyAdapter } from '../../functions/src/platforms/bluesky/adapter';
import { chromiumOptions } from '../support/chromium';
import {
  outgoingTo,
  platformContract,
  readAll,
  signInTo,
} from '../support/platformContract';
import addresses from './addresses.cjs';
import {
  createPerson,
  passConsentPage,
  PDS_URL,
  settle,
  xrpc,
} from './network';

const settings = {
  publicUrl: PUBLIC_URL,
  clock: { now: Date.now },
  outbound: { locate: url => url, allowPrivate: true },
  bluesky: {
    signingKey: newSigningKey(),
    handleResolver: PDS_URL,
    plcDirectoryUrl: `http://localhost:${addresses.plcPort}`,
  },
};

let browser;
let pages;
beforeAll(async () => {
  pages = express()
    .use((request, response) => servePage(settings, request, response))
    .listen(addresses.pagesPort, HOST);
  browser = await chromium.launch(chromiumOptions());
});
afterAll(async () => {
  pages.close();
  await browser.close();
});

async function arrange() {
  const [creator, fan] = await Promise.all([createPerson(), createPerson()]);
  const root = await creator.post({ text: 'My desk' });
  await settle();
  return {
    creator,
    fan,
    root,
    settle,
    handle: `@${creator.handle}`,
    adapter: blueskyAdapter(settings),
    consent: url => passConsentPage(browser, url),
    async audienceReplies(text) {
      const { uri } = await fan.post({ text, reply: { root, parent: root } });
      await settle();
      return uri;
    },
    audienceDeletes: uri => fan.remove(uri).then(settle),
  };
}

platformContract(arrange);

test('syncs a mention, a reply and a quote, and answers with the right root, parent and facets', async () => {
  const platform = await arrange();
  const { creator, fan, root } = platform;
  const { inbox } = await signInTo(platform);
  const mention = {
    index: { byteStart: 0, byteEnd: platform.handle.length },
    features: [{ $type: 'app.bsky.richtext.facet#mention', did: creator.did }],
  };
  await fan.post({ text: `${platform.handle} which mic?`, facets: [mention] });
  const reply = await fan.post({
    text: 'Nice desk',
    reply: { root, parent: root },
  });
  await fan.post({
    text: 'Look at this',
    embed: { $type: 'app.bsky.embed.record', record: root },
  });
  await settle();

  const { items } = await readAll(inbox);
  expect(items.map(item => item.type)).toEqual(['quote', 'reply', 'mention']);

  const text = `🎉 é #win @${fan.handle} @nobodyhere.test https://example.com.`;
  const { externalId } = await inbox.post(outgoingTo(items[1], text));
  const { value } = await xrpc('com.atproto.repo.getRecord', {
    query: {
      repo: creator.did,
      collection: 'app.bsky.feed.post',
      rkey: externalId.split('/').at(-1),
    },
  });

  expect(value).toMatchObject({ text, reply: { root, parent: reply } });
  const marked = value.facets.map(
    ({ index, features: [{ tag, did, uri }] }) => [
      Buffer.from(text).subarray(index.byteStart, index.byteEnd).toString(),
      tag ?? did ?? uri,
    ],
  );
  expect(marked).toEqual([
    ['#win', 'win'],
    [`@${fan.handle}`, fan.did],
    ['https://example.com', 'https://example.com'],
  ]);
});

test('posting the same reply again makes no second post', async () => {
  const platform = await arrange();
  const { inbox } = await signInTo(platform);
  await platform.audienceReplies('Which lens?');
  const outgoing = outgoingTo((await readAll(inbox)).items[0], 'The 35');
  await inbox.post(outgoing);
  await expect(inbox.post(outgoing)).rejects.toMatchObject({
    kind: 'outcomeUnknown',
  });
  expect((await readAll(inbox)).ownReplies).toHaveLength(1);
});

test('an unknown handle is explained', async () => {
  await expect(
    blueskyAdapter(settings).beginSignIn('nobodyhere.test'),
  ).rejects.toThrow('No Bluesky account named nobodyhere.test');
});
