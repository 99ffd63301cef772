import type { Claim } from '../records/copilot';
import { LINK_PATTERN, MENTION_PATTERN } from '../text';

const AMOUNT = '\\d+(?:[.,]\\d+)*(?:k\\b)?';
const CURRENCY = '[$€£¥₹₩]|\\b(?:usd|eur|gbp|jpy|chf|cad|aud)(?![a-z])';
const PRICE = new RegExp(
  `(?:${CURRENCY})\\s?${AMOUNT}|${AMOUNT}\\s?(?:${CURRENCY}|円|元|(?:dollars?|bucks|euros?|pounds?)\\b|% (?:off|discount))`,
  'gi',
);
const EMAIL = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;
const BARE_LINK =
  /\b(?:[a-z0-9][a-z0-9-]*\.)+[a-z]{2,}\b(?:\/[^\s]*[^\s.,:;!?')\]])?/gi;
const SHOUTED_WORD = /\b(?=[A-Z0-9-]*[A-Z]{2})[A-Z0-9][A-Z0-9-]{3,}[A-Z0-9]\b/g;
const NAMED_CODE =
  /(?<=\b(?:[Cc]ode|[Cc]oupon|[Pp]romo|[Vv]oucher)(?: is)?:? )(?:["“'][\w-]+["”']|[a-z]*[A-Z\d][\w-]*)/g;

const FINDERS: [Claim['kind'], RegExp][] = [
  ['link', LINK_PATTERN],
  ['handle', MENTION_PATTERN],
  ['handle', EMAIL],
  ['price', PRICE],
  ['link', BARE_LINK],
  ['code', NAMED_CODE],
  ['code', SHOUTED_WORD],
];

const CURRENCY_SIGNS: [RegExp, string][] = [
  [/usd|dollars?|bucks/, '$'],
  [/euros?|eur/, '€'],
  [/gbp|pounds?/, '£'],
];

function claimsIn(text: string): Claim[] {
  const claims: Claim[] = [];
  // Each find is blanked, so that a link's path is not also read as a code.
  FINDERS.reduce(
    (rest, [kind, pattern]) =>
      rest.replace(pattern, value => {
        claims.push({ kind, value: value.replace(/["“”']/g, '') });
        return ' ';
      }),
    text,
  );
  return claims;
}

/** Equal for two spellings of one claim, such as `$4,000.00` and `4000 dollars`. */
function essenceOf({ kind, value }: Claim): string {
  const lower = value.toLowerCase();
  if (kind !== 'price') {
    return lower.replace(/^https?:\/\//, '').replace(/^www\.|\/$/g, '');
  }
  const unit = CURRENCY_SIGNS.reduce(
    (text, [names, sign]) => text.replace(names, sign),
    lower.replace(/[\d.,\s]/g, ''),
  );
  return (
    unit +
    lower
      .replace(/[^\d.,]/g, '')
      .replace(/[.,]00$/, '')
      .replace(/[.,](?=\d{3}\b)/g, '')
  );
}

/** The prices, discount codes, links and handles in a draft that none of its sources holds. */
export function unsupportedClaims(draft: string, sources: string[]): Claim[] {
  const claims = new Map(
    claimsIn(draft).map(claim => [essenceOf(claim), claim]),
  );
  for (const source of sources) {
    if (claims.size === 0) {
      break;
    }
    [
      ...claimsIn(source).map(essenceOf),
      ...(source.toLowerCase().match(/[\w-]+/g) ?? []),
    ].forEach(known => claims.delete(known));
  }
  return [...claims.values()];
}
