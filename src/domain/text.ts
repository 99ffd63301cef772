/** A link with a scheme, less the punctuation that ends its sentence. */
export const LINK_PATTERN =
  /(?<![A-Za-z0-9@$#])https?:\/\/[^\s<>"？。、]*[^\s<>"？。、.,:;!?')\]]/gi;

/** `@ann`, `@ann.bsky.social` or `@ann@far.example`. Groups: the name, the server. */
export const MENTION_PATTERN =
  /(?<![\p{L}\p{N}_=/])@([\p{L}\p{N}_]+(?:[.-]+[\p{L}\p{N}_]+)*)(?:@([\p{L}\p{N}]+(?:[.-]+[\p{L}\p{N}]+)*))?/gu;

export function mentionsIn(text: string): string[] {
  return text.match(MENTION_PATTERN) ?? [];
}

export function escapeForPattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** `1 reply`, `2 replies`. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** One line of at most `max` UTF-16 units, never ending in half a character. */
export function excerpt(text: string, max: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > max
    ? `${line
        .slice(0, max - 1)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()}…`
    : line;
}
