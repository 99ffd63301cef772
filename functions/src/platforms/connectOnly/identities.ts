import * as v from 'valibot';
import { PlatformError } from '../errors';
import { WebUrlSchema } from '../responses';
import type { Identity, Read } from './provider';

const MaybeText = v.nullish(v.string());
const MaybeCount = v.nullish(v.number());

export async function linkedin(read: Read): Promise<Identity> {
  const { sub, name, picture } = await read(
    'https://api.linkedin.com/v2/userinfo',
    v.object({ sub: v.string(), name: v.string(), picture: WebUrlSchema }),
  );
  return { accountId: sub, handle: name, name, avatar: picture };
}

export async function discord(read: Read): Promise<Identity> {
  const user = await read(
    'https://discord.com/api/v10/users/@me',
    v.object({ id: v.string(), username: v.string(), global_name: MaybeText }),
  );
  return {
    accountId: user.id,
    handle: user.username,
    name: user.global_name ?? user.username,
  };
}

export async function telegram(_: Read, claims: unknown): Promise<Identity> {
  const {
    sub,
    name,
    preferred_username: username,
  } = v.parse(
    v.object({
      sub: v.string(),
      name: v.nullish(v.string(), 'Telegram account'),
      preferred_username: MaybeText,
    }),
    claims,
  );
  return { accountId: sub, handle: username ?? name, name };
}

export async function tumblr(read: Read): Promise<Identity> {
  const BlogSchema = v.object({
    name: v.string(),
    title: MaybeText,
    primary: v.optional(v.boolean()),
    followers: MaybeCount,
  });
  const {
    response: { user },
  } = await read(
    'https://api.tumblr.com/v2/user/info',
    v.object({
      response: v.object({
        user: v.object({ name: v.string(), blogs: v.array(BlogSchema) }),
      }),
    }),
  );
  const blog = user.blogs.find(({ primary }) => primary);
  const details =
    blog &&
    (await read(
      `https://api.tumblr.com/v2/blog/${encodeURIComponent(blog.name)}/info`,
      v.object({
        response: v.object({ blog: v.object({ posts: MaybeCount }) }),
      }),
    ));
  return {
    accountId: user.name,
    handle: user.name,
    name: blog?.title || user.name,
    followers: blog?.followers,
    posts: details?.response.blog.posts,
  };
}

export async function twitch(read: Read): Promise<Identity> {
  // Twitch requires apps to validate the tokens that they hold.
  const { user_id: accountId } = await read(
    'https://id.twitch.tv/oauth2/validate',
    v.object({ user_id: v.string() }),
  );
  const {
    data: [user],
  } = await read(
    'https://api.twitch.tv/helix/users',
    v.object({
      data: v.tuple([
        v.object({
          login: v.string(),
          display_name: v.string(),
          profile_image_url: WebUrlSchema,
        }),
      ]),
    }),
  );
  const { total } = await read(
    'https://api.twitch.tv/helix/channels/followers',
    v.object({ total: v.number() }),
    { broadcaster_id: accountId },
  );
  return {
    accountId,
    handle: user.login,
    name: user.display_name,
    avatar: user.profile_image_url,
    followers: total,
  };
}

export async function patreon(read: Read): Promise<Identity> {
  const { data: user } = await read(
    'https://www.patreon.com/api/oauth2/v2/identity',
    v.object({
      data: v.object({
        id: v.string(),
        attributes: v.object({ full_name: v.string() }),
      }),
    }),
    { 'fields[user]': 'full_name' },
  );
  const { data: campaigns } = await read(
    'https://www.patreon.com/api/oauth2/v2/campaigns',
    v.object({
      data: v.array(
        v.object({
          attributes: v.object({ patron_count: MaybeCount, vanity: MaybeText }),
        }),
      ),
    }),
    { 'fields[campaign]': 'patron_count,vanity' },
  );
  const name = user.attributes.full_name;
  const campaign = campaigns[0]?.attributes;
  return {
    accountId: user.id,
    handle: campaign?.vanity ?? name,
    name,
    followers: campaign?.patron_count,
  };
}

export async function etsy(read: Read): Promise<Identity> {
  const user = await read(
    'https://api.etsy.com/v3/application/users/me',
    v.object({ user_id: v.number(), shop_id: v.nullish(v.number()) }),
  );
  if (!user.shop_id) {
    throw new PlatformError(
      'refused',
      'There is no shop on this Etsy account. Choose the account that owns your shop.',
    );
  }
  const shop = await read(
    `https://api.etsy.com/v3/application/shops/${user.shop_id}`,
    v.object({
      shop_name: v.string(),
      num_favorers: MaybeCount,
      listing_active_count: MaybeCount,
    }),
  );
  return {
    accountId: String(user.user_id),
    handle: shop.shop_name,
    name: shop.shop_name,
    followers: shop.num_favorers,
    posts: shop.listing_active_count,
  };
}
