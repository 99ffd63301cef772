import { lengthRuleOf } from './length';
import { perObject } from './memoize';
import type { Connection } from './records/connection';
import type { ContentItem } from './records/contentItem';
import type { LengthRule, PlatformDef } from './records/platform';
import type { Reply } from './records/reply';

/** Where a post is made by hand. */
export const PLATFORM_SITES: Partial<Record<string, string>> = {
  youtube: 'https://studio.youtube.com',
  bluesky: 'https://bsky.app',
  linkedin: 'https://www.linkedin.com',
  discord: 'https://discord.com/app',
  telegram: 'https://web.telegram.org',
  tumblr: 'https://www.tumblr.com',
  twitch: 'https://dashboard.twitch.tv',
  patreon: 'https://www.patreon.com',
  etsy: 'https://www.etsy.com',
  facebook: 'https://www.facebook.com',
  instagram: 'https://www.instagram.com',
  tiktok: 'https://www.tiktok.com',
  x: 'https://x.com',
  pinterest: 'https://www.pinterest.com',
  snapchat: 'https://www.snapchat.com',
  threads: 'https://www.threads.com',
  vimeo: 'https://vimeo.com',
  whatsapp: 'https://wa.me',
  shopify: 'https://admin.shopify.com',
};

export function takesPosts({ supportsPosting, status }: PlatformDef): boolean {
  return supportsPosting && status === 'live';
}

export function postRuleOf(
  platform: PlatformDef,
  connection?: Connection,
): LengthRule {
  const rule = lengthRuleOf(platform, connection);
  return { ...rule, max: platform.maxPostLength ?? rule.max };
}

/** A failed post may still have reached its platform, so it holds its place until it is voided. */
export function isConfirmed({ state }: Pick<Reply, 'state'>): boolean {
  return state === 'sending' || state === 'sent' || state === 'failed';
}

/** The confirmed posts of each content item. */
export const postsByContent = perObject((replies: readonly Reply[]) => {
  const posts = new Map<string, Reply[]>();
  for (const reply of replies) {
    if (reply.contentId && isConfirmed(reply)) {
      posts.set(reply.contentId, [
        ...(posts.get(reply.contentId) ?? []),
        reply,
      ]);
    }
  }
  return posts;
});

/** What an item becomes once all of its posts are sent. Every phone works out the same values. */
export function postedFields(posts: readonly Reply[] = []) {
  return posts.length > 0 && posts.every(post => post.state === 'sent')
    ? {
        stage: 'published' as const,
        publishedAt: Math.min(...posts.map(post => post.createdAt)),
        publishedUrl: posts.at(-1)?.url ?? null,
      }
    : undefined;
}

/** Content as it stands, counting posts that were sent since it was last written. */
export function withPostResults(
  content: readonly ContentItem[],
  replies: readonly Reply[],
): readonly ContentItem[] {
  const posts = postsByContent(replies);
  const current = content.map(item => {
    const posted =
      item.stage !== 'published' && postedFields(posts.get(item.id));
    return posted ? { ...item, ...posted } : item;
  });
  return current.every((item, index) => item === content[index])
    ? content
    : current;
}
