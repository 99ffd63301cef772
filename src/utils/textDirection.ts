const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u05d0-\u08ff]/u;
const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;

/** A phone aligns text by the app's language, so Arabic and Hebrew have to ask for their own side. */
export function directionOf(text: string) {
  return STARTS_RIGHT_TO_LEFT.test(text) ? RIGHT_TO_LEFT : undefined;
}
