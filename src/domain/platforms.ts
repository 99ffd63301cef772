import type { PlatformDef } from './records/platform';

/** The others offer "Sign in with Google", which an embedded view cannot show. */
const SHEET_SIGN_INS = ['discord', 'telegram', 'twitch'];

/** A platform with no inbox yet. Flags give it abilities when it gets one. */
function awaited(
  status: PlatformDef['status'],
  key: string,
  name: string,
  maxLength: number,
  color?: string,
  glyph = key,
): PlatformDef {
  return {
    key,
    name,
    status,
    supportsReply: false,
    supportsDM: false,
    supportsPosting: false,
    supportsModeration: false,
    mark: { glyph, color },
    signIn: { browser: SHEET_SIGN_INS.includes(key) ? 'sheet' : 'system' },
    lengthRule: { unit: 'utf16', max: maxLength },
  };
}

export const PLATFORMS: PlatformDef[] = [
  {
    key: 'youtube',
    name: 'YouTube',
    status: 'live',
    supportsReply: true,
    supportsDM: false,
    supportsPosting: false,
    supportsModeration: true,
    mark: { glyph: 'youtube', color: '#ff0033' },
    // Google refuses embedded web views.
    signIn: { browser: 'system' },
    lengthRule: { unit: 'utf16', max: 10_000 },
    maxPostLength: 5_000,
  },
  {
    key: 'bluesky',
    name: 'Bluesky',
    status: 'live',
    supportsReply: true,
    supportsDM: false,
    supportsPosting: true,
    supportsModeration: false,
    mark: { glyph: 'bluesky', color: '#1185fe' },
    signIn: {
      browser: 'sheet',
      handlePrompt: { label: 'Your handle', example: 'name.bsky.social' },
    },
    lengthRule: { unit: 'grapheme', max: 300, maxBytes: 3_000 },
  },
  {
    key: 'mastodon',
    name: 'Mastodon',
    status: 'live',
    supportsReply: true,
    supportsDM: true,
    supportsPosting: true,
    supportsModeration: false,
    mark: { glyph: 'mastodon', color: '#6364ff' },
    signIn: {
      browser: 'sheet',
      handlePrompt: {
        label: 'Your handle or server',
        example: '@name@mastodon.social',
      },
    },
    lengthRule: {
      unit: 'grapheme',
      max: 500,
      linkLength: 23,
      freeMentionDomains: true,
    },
  },
  awaited('connect_only', 'linkedin', 'LinkedIn', 3_000, '#2a7fd4'),
  awaited('connect_only', 'discord', 'Discord', 2_000, '#5865f2'),
  awaited('connect_only', 'telegram', 'Telegram', 4_096, '#229ed9'),
  awaited('connect_only', 'tumblr', 'Tumblr', 4_096),
  awaited('connect_only', 'twitch', 'Twitch', 500, '#9146ff'),
  awaited('connect_only', 'patreon', 'Patreon', 10_000),
  awaited('connect_only', 'etsy', 'Etsy', 10_000, '#f1641e'),
  awaited('coming_soon', 'facebook', 'Facebook', 63_206, '#1877f2'),
  awaited('coming_soon', 'instagram', 'Instagram', 2_200, '#e1306c'),
  awaited('coming_soon', 'tiktok', 'TikTok', 2_200),
  awaited('coming_soon', 'x', 'X', 280, undefined, 'x-twitter'),
  awaited('coming_soon', 'pinterest', 'Pinterest', 800, '#e60023'),
  awaited('coming_soon', 'snapchat', 'Snapchat', 160),
  awaited('coming_soon', 'threads', 'Threads', 500),
  awaited('coming_soon', 'vimeo', 'Vimeo', 5_000, '#1a9fd0', 'vimeo-v'),
  awaited('coming_soon', 'whatsapp', 'WhatsApp Business', 4_096, '#1da851'),
  awaited('coming_soon', 'shopify', 'Shopify', 5_000, '#5e8e3e'),
];

/** An unknown key still gets a usable definition, so its items can be read. */
export function platformOf(
  key: string,
  platforms: readonly PlatformDef[] = PLATFORMS,
): PlatformDef {
  return (
    platforms.find(platform => platform.key === key) ??
    awaited('coming_soon', key, key, 500)
  );
}
