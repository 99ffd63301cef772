import type { Citation } from '../records/copilot';

/** `[K3]` or `[K3, K7]`, as the model is asked to write them. */
const MARKER = / ?\[K\d+(?:[,;] ?K\d+)*\]/g;

export const labelAt = (place: number) => `K${place + 1}`;

/** The supplied entries that `labels` name, once each. A label that was never supplied is dropped. */
export function citationsFor(
  labels: string[],
  supplied: readonly Citation[],
): Citation[] {
  return [...new Set(labels)]
    .flatMap(
      label => supplied.find((_, place) => labelAt(place) === label) ?? [],
    )
    .map(({ id, title }) => ({ id, title }));
}

/** Turns the model's markers into numbers in order of use. */
export function numberCitations(
  answer: string,
  supplied: readonly Citation[],
): { text: string; citations: Citation[] } {
  const labelsIn = (markers: string) => markers.match(/K\d+/g) ?? [];
  const citations = citationsFor(
    labelsIn(answer.match(MARKER)?.join() ?? ''),
    supplied,
  );
  const numberOf = ({ id }: Citation) =>
    ` [${citations.findIndex(cited => cited.id === id) + 1}]`;
  return {
    citations,
    text: answer.replace(MARKER, marker =>
      citationsFor(labelsIn(marker), supplied).map(numberOf).join(''),
    ),
  };
}

/** An answer still being written, without markers that have not been checked. */
export function withoutMarkers(partial: string): string {
  return partial.replace(MARKER, '').replace(/ ?\[(?:K[\dK,; ]*)?$/, '');
}
