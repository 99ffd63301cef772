export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export type InboxFigures = {
  received: number;
  answered: number;
  staleHigh: number;
};

export function inboxHealth({
  received,
  answered,
  staleHigh,
}: InboxFigures): number {
  return clamp(
    Math.round((100 * answered) / Math.max(1, received) - 2 * staleHigh),
    0,
    100,
  );
}

export function cadenceScore(planned: number, published: number): number {
  return planned === 0 ? 50 : Math.min(100, (100 * published) / planned);
}

/** Null means that there is nothing to compare yet. */
export function growthScore(followerChangePercent: number | null): number {
  return 50 + clamp((followerChangePercent ?? 0) * 5, -50, 50);
}

export type CreatorFigures = {
  inboxHealth: number;
  planned: number;
  published: number;
  followerChangePercent: number | null;
};

/** Percent of Creator Health. */
export const WEIGHTS = { inbox: 40, cadence: 30, growth: 30 };

export function creatorHealth(figures: CreatorFigures): number {
  // Whole weights keep an exact half from rounding down through float error.
  const weighted =
    WEIGHTS.inbox * figures.inboxHealth +
    WEIGHTS.cadence * cadenceScore(figures.planned, figures.published) +
    WEIGHTS.growth * growthScore(figures.followerChangePercent);
  return Math.round(weighted / 100);
}
