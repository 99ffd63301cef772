import { countGraphemes } from 'unicode-segmenter/grapheme';
import { platformOf } from './platforms';
import type { Connection } from './records/connection';
import type { LengthRule, PlatformDef } from './records/platform';
import { formatCount, LINK_PATTERN, MENTION_PATTERN, plural } from './text';

const MAX_LINK_LENGTH = 4096;
const MAX_DOMAIN_LENGTH = 253;
const HAS_DOTTED_HOST = /^https?:\/\/[^/?#]+\.\p{L}{2,}/iu;

const COUNTERS: Record<LengthRule['unit'], (text: string) => number> = {
  grapheme: countGraphemes,
  codePoint: text => Array.from(text).length,
  utf16: text => text.length,
};

function countedText(
  { linkLength, freeMentionDomains }: LengthRule,
  text: string,
): string {
  let counted = text;
  if (linkLength !== undefined) {
    counted = counted.replace(LINK_PATTERN, link =>
      link.length <= MAX_LINK_LENGTH && HAS_DOTTED_HOST.test(link)
        ? 'x'.repeat(linkLength)
        : link,
    );
  }
  if (freeMentionDomains) {
    counted = counted.replace(
      MENTION_PATTERN,
      (mention, name: string, domain = '') =>
        domain.length <= MAX_DOMAIN_LENGTH ? `@${name}` : mention,
    );
  }
  return counted;
}

export type Measured = { length: number; max: number; problem: string | null };

/** Counts a text as its platform will. A content warning shares the limit. */
export function measure(
  rule: LengthRule,
  text: string,
  warning = '',
): Measured {
  const length = COUNTERS[rule.unit](warning + countedText(rule, text));
  let problem = null;
  if (length > rule.max) {
    problem = `Too long by ${plural(
      length - rule.max,
      'character',
    )}. The limit is ${formatCount(rule.max)}.`;
  } else if (
    rule.maxBytes &&
    new TextEncoder().encode(text).length > rule.maxBytes
  ) {
    problem = `Too long: the limit is ${formatCount(
      rule.maxBytes,
    )} bytes, and emoji take up to 25 each.`;
  }
  return { length, max: rule.max, problem };
}

export function replyLength(platformKey: string, text: string): number {
  return measure(platformOf(platformKey).lengthRule, text).length;
}

export function lengthRuleOf(
  platform: PlatformDef,
  connection?: Pick<Connection, 'lengthRule'>,
): LengthRule {
  return connection?.lengthRule ?? platform.lengthRule;
}
