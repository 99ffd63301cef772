const NUMBER = /\d+(?:,\d{3})*(?:\.\d+)?(?: ?%| percent|[kKmM]\b)?/g;
const MULTIPLES =
  /\b(?:doubl|tripl|quadrupl|halv)(?:e|ed|ing)\b|\b(?:hundred|thousand|million)s?\b/gi;

function figuresIn(text: string): string[] {
  const numbers = (text.match(NUMBER) ?? []).map(
    figure =>
      parseFloat(figure.replace(/,/g, '')) +
      figure.replace('percent', '%').replace(/[\d., ]/g, ''),
  );
  return [...numbers, ...(text.match(MULTIPLES) ?? [])].map(figure =>
    figure.toLowerCase(),
  );
}

/** Whether every figure in a model's text is one that it was given. */
export function usesOnlyFiguresFrom(facts: string[], text: string): boolean {
  const supplied = new Set(facts.flatMap(figuresIn));
  return figuresIn(text).every(figure => supplied.has(figure));
}
