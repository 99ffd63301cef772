import { MENTION_PATTERN } from '../../../src/domain/text';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Outgoing } from './contract';

const CLOCK_SKEW_MS = 2 * MINUTE_MS;

function essence(text: string): string {
  return text
    .normalize()
    .replace(MENTION_PATTERN, (_, name: string) => `@${name.toLowerCase()}`)
    .replace(/[\s\u200B]+/g, '');
}

/** The earliest time that a platform could have stamped on a post of `outgoing`. */
export function earliestPostTime(
  outgoing: Pick<Outgoing, 'createdAt'>,
): number {
  return outgoing.createdAt - CLOCK_SKEW_MS;
}

/** Whether a post looks like `outgoing`, allowing for how platforms rewrite spaces and mentions. */
export function couldBe(
  outgoing: Pick<Outgoing, 'body' | 'createdAt'>,
  post: { text: string; createdAt: number },
): boolean {
  return (
    post.createdAt >= earliestPostTime(outgoing) &&
    essence(post.text) === essence(outgoing.body)
  );
}
