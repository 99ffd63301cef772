import type { ContentItem } from '../records/contentItem';
import { DAY_MS } from '../time';

const CADENCE_MS = 14 * DAY_MS;

export type CadenceFigures = { planned: number; published: number };

export function cadenceFigures(
  content: readonly ContentItem[],
  now: number,
): CadenceFigures {
  const isRecent = (time: number | null) =>
    time !== null && time <= now && time > now - CADENCE_MS;
  return {
    planned: content.filter(
      ({ stage, scheduledAt }) =>
        (stage === 'scheduled' || stage === 'published') &&
        isRecent(scheduledAt),
    ).length,
    published: content.filter(
      ({ stage, publishedAt }) =>
        stage === 'published' && isRecent(publishedAt),
    ).length,
  };
}
