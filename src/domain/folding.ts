const UNSPLITTABLE: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const PLAIN_ASCII = /^[ -~\s]*$/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks make different letters. */
const ACCENTS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0670|\u0640/g;

/** Text without case or accents, for matching. */
export function fold(text: string): string {
  return PLAIN_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(/[ßæœøđłıς’]/g, letter => UNSPLITTABLE[letter] ?? letter)
        .normalize();
}

/** Whether folded text holds every word of what was typed. */
export function matcherFor(typed: string): (foldedText: string) => boolean {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return text => words.every(word => text.includes(word));
}
