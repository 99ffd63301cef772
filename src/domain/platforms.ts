import type { PlatformDef } from './records/platform';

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
];

/** An unknown key still gets a usable definition, so its items can be read. */
export function platformOf(
  key: string,
  platforms: readonly PlatformDef[] = PLATFORMS,
): PlatformDef {
  return (
    platforms.find(platform => platform.key === key) ?? {
      key,
      name: key,
      status: 'coming_soon',
      supportsReply: false,
      supportsDM: false,
      supportsPosting: false,
      supportsModeration: false,
      mark: { glyph: key },
      signIn: { browser: 'system' },
      lengthRule: { unit: 'utf16', max: 500 },
    }
  );
}
