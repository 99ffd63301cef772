import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { ItemType, Priority } from './records/inboxItem';
import { escapeForPattern, LINK_PATTERN } from './text';

export type HighReason = 'dm' | 'question' | 'sponsor';
type Rankable = { type: ItemType; text: string };

const LEADING_MENTIONS = /^(?:\s*@[\p{L}\p{N}_.@-]+)+/u;
const QUESTION_MARK = /[?？؟¿]/;
const EMOJI_ONLY =
  /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[#*0-9]\uFE0F?\u20E3|[\u{E0020}-\u{E007F}]|\u200D|\uFE0F|:[a-z_]\w+:|\s)+$/u;
/** Scripts written without spaces have no word edges to look for. */
const UNSPACED = '\\u0E00-\\u0EFF\\u3040-\\u30FF\\u3400-\\u9FFF';
const WORD_LETTER = `(?![${UNSPACED}])[\\p{L}\\p{N}]`;
const STARTS_WITH_LETTER = new RegExp(`^${WORD_LETTER}`, 'u');
const ENDS_WITH_LETTER = new RegExp(`${WORD_LETTER}$`, 'u');

const keywordPatterns = new WeakMap<readonly string[], RegExp | null>();

function wholePhrase(keyword: string): string {
  const before = STARTS_WITH_LETTER.test(keyword) ? `(?<!${WORD_LETTER})` : '';
  const after = ENDS_WITH_LETTER.test(keyword) ? `(?!${WORD_LETTER})` : '';
  return before + escapeForPattern(keyword).replace(/\s+/g, '\\s+') + after;
}

function keywordPattern(keywords: readonly string[]): RegExp | null {
  let pattern = keywordPatterns.get(keywords);
  if (pattern === undefined) {
    const phrases = keywords
      .map(keyword => keyword.trim().normalize())
      .filter(Boolean)
      .map(wholePhrase);
    pattern = phrases.length > 0 ? new RegExp(phrases.join('|'), 'iu') : null;
    keywordPatterns.set(keywords, pattern);
  }
  return pattern;
}

/** What the author said, without the handles that address it. */
export function ownWords(text: string): string {
  return text.replace(LEADING_MENTIONS, '').trim();
}

export function isQuestion(text: string): boolean {
  return (
    QUESTION_MARK.test(text) &&
    QUESTION_MARK.test(text.replace(LINK_PATTERN, ''))
  );
}

/** Why an item is high priority while it is unanswered. */
export function highReasons(
  item: Rankable,
  sponsorKeywords: readonly string[],
): HighReason[] {
  const reasons: HighReason[] = [];
  if (item.type === 'dm') {
    reasons.push('dm');
  }
  if (keywordPattern(sponsorKeywords)?.test(ownWords(item.text).normalize())) {
    reasons.push('sponsor');
  }
  if (isQuestion(item.text)) {
    reasons.push('question');
  }
  return reasons;
}

export function priorityOf(
  item: Rankable & { answered: boolean },
  sponsorKeywords: readonly string[],
): Priority {
  if (!item.answered && highReasons(item, sponsorKeywords).length > 0) {
    return 'high';
  }
  const words = ownWords(item.text);
  // No two graphemes are this long, so a longer text need not be counted in full.
  const isShort = countGraphemes(words.slice(0, 64)) < 3;
  return isShort || EMOJI_ONLY.test(words) ? 'low' : 'normal';
}
