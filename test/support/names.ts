import { randomBytes } from 'node:crypto';

export const INBOX_PLATFORMS = ['youtube', 'bluesky', 'mastodon'];

/** Tests share the emulators and stand-ins, so each makes its own users and accounts. */
export function uniqueName() {
  return `m${randomBytes(4).toString('hex')}`;
}

export function uniqueHandle(platformKey) {
  const name = uniqueName();
  return (
    { bluesky: `@${name}.test`, mastodon: `@${name}@lens.example` }[
      platformKey
    ] ?? `@${name}`
  );
}
