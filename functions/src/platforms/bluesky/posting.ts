import { TID } from '@atproto/common-web';
import * as v from 'valibot';
import type { IncomingItem } from '../../../../src/domain/records/inboxItem';
import { hashId } from '../../store/documents';
import type { Outgoing, Posted } from '../contract';
import { isKind, PlatformError } from '../errors';
import type { BlueskyClient } from './client';
import { getPosts, POST_COLLECTION, webUrlOf } from './post';

const PostedSchema = v.pipe(
  v.object({ uri: v.string() }),
  v.transform(({ uri }): Posted => ({ externalId: uri, url: webUrlOf(uri) })),
);

/** The same on every try, so a repeat cannot make a second post. */
function recordAddress(client: BlueskyClient, { id, createdAt }: Outgoing) {
  const noise = parseInt(hashId(id).slice(0, 8), 16);
  const rkey = TID.fromTime(
    createdAt * 1000 + (noise % 1000),
    Math.floor(noise / 1000) % 1024,
  ).toString();
  return { repo: client.did, collection: POST_COLLECTION, rkey };
}

async function resolveHandle(
  client: BlueskyClient,
  handle: string,
): Promise<string | undefined> {
  try {
    return (
      await client.get(
        'com.atproto.identity.resolveHandle',
        v.object({ did: v.string() }),
        { handle: handle.toLowerCase() },
      )
    ).did;
  } catch (error) {
    if (!isKind(error, 'refused')) {
      throw error;
    }
  }
}

/** Links, tags and mentions are plain text unless a facet marks their bytes. */
async function facetsOf(
  client: BlueskyClient,
  text: string,
): Promise<object[]> {
  const { AppBskyRichtextFacet, RichText } = await import('@atproto/api');
  const rich = new RichText({ text });
  rich.detectFacetsWithoutResolution();
  const facets = [];
  for (const facet of rich.facets ?? []) {
    const [feature] = facet.features;
    if (!AppBskyRichtextFacet.isMention(feature)) {
      facets.push(facet);
      continue;
    }
    // An unknown handle stays text: an empty DID would have the whole post refused.
    const did = await resolveHandle(client, feature.did);
    if (did) {
      facets.push({ ...facet, features: [{ ...feature, did }] });
    }
  }
  return facets;
}

/** Bluesky accepts a reply to a deleted or closed post and then shows it to nobody. */
async function replyRefs(client: BlueskyClient, item: IncomingItem) {
  const [post] = await getPosts(client, [item.externalId]);
  if (!post) {
    throw new PlatformError(
      'refused',
      'That post was deleted, or is hidden from you.',
    );
  }
  if (post.viewer?.replyDisabled) {
    throw new PlatformError('refused', 'Replies to that post are closed.');
  }
  const parent = { uri: post.uri, cid: post.cid };
  return { parent, root: post.record.reply?.root ?? parent };
}

export async function createPost(
  client: BlueskyClient,
  outgoing: Outgoing,
): Promise<Posted> {
  const record = {
    $type: POST_COLLECTION,
    text: outgoing.body,
    reply: outgoing.parent && (await replyRefs(client, outgoing.parent)),
    facets: await facetsOf(client, outgoing.body),
    createdAt: new Date(outgoing.createdAt).toISOString(),
  };
  return client.post('com.atproto.repo.createRecord', PostedSchema, {
    ...recordAddress(client, outgoing),
    record,
  });
}

export async function findPost(
  client: BlueskyClient,
  outgoing: Outgoing,
): Promise<Posted[]> {
  const posted = await client.find(
    'com.atproto.repo.getRecord',
    PostedSchema,
    recordAddress(client, outgoing),
  );
  return posted ? [posted] : [];
}
