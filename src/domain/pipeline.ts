import { fold, matcherFor } from './folding';
import { perObject } from './memoize';
import type { ContentItem, Stage } from './records/contentItem';
import { plural } from './text';
import {
  addDaysTo,
  clockOf,
  dayOf,
  daysBetween,
  HOUR_MS,
  instantOf,
  MINUTE_MS,
  nextMidnight,
} from './time';

/** How long a post is due before it counts as missed. */
export const DUE_FOR_MS = HOUR_MS;
const USUAL_CLOCK = '17:00';

export type Scheduled = ContentItem & { scheduledAt: number };
export type Standing = Stage | 'due' | 'overdue';

export function isScheduled(item: ContentItem): item is Scheduled {
  return item.stage === 'scheduled' && item.scheduledAt !== null;
}

/** Its time has come, however long ago. */
export function isDue(item: ContentItem, now: number): boolean {
  return isScheduled(item) && item.scheduledAt <= now;
}

export function standingOf(item: ContentItem, now: number): Standing {
  if (isDue(item, now - DUE_FOR_MS)) {
    return 'overdue';
  }
  return isDue(item, now) ? 'due' : item.stage;
}

export function overdueLabel(
  scheduledAt: number,
  now: number,
  timeZone: string,
): string {
  const days = daysBetween(dayOf(scheduledAt, timeZone), dayOf(now, timeZone));
  return days > 0 ? `${plural(days, 'day')} overdue` : 'Overdue';
}

/** Scheduled posts soonest first, and the other stages newest first. */
export const byStage = perObject((items: readonly ContentItem[]) => {
  const stages: Record<Stage, ContentItem[]> = {
    idea: [],
    draft: [],
    scheduled: [],
    published: [],
  };
  items.forEach(item => stages[item.stage].push(item));
  stages.scheduled.sort((a, b) => (a.scheduledAt ?? 0) - (b.scheduledAt ?? 0));
  stages.published.sort((a, b) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0));
  return stages;
});

/** Posts scheduled for after a time, soonest first. */
export function scheduledAfter(
  items: readonly ContentItem[],
  time: number,
): Scheduled[] {
  return byStage(items)
    .scheduled.filter(isScheduled)
    .filter(item => item.scheduledAt > time);
}

const searchTextOf = perObject(({ title, body, notes }: ContentItem) =>
  fold(`${title}\n${body}\n${notes}`),
);

/** No words and no platforms let everything through. */
export function filterContent(
  items: readonly ContentItem[],
  typed: string,
  platformKeys: readonly string[],
): readonly ContentItem[] {
  const matches = matcherFor(typed);
  const onPlatforms =
    platformKeys.length > 0
      ? items.filter(item =>
          item.platforms.some(key => platformKeys.includes(key)),
        )
      : items;
  return typed.trim()
    ? onPlatforms.filter(item => matches(searchTextOf(item)))
    : onPlatforms;
}

/** A post has a publishing time exactly while it is in Published. */
export function stageFields(
  item: Pick<ContentItem, 'publishedAt'> | null,
  stage: Stage,
  now: number,
) {
  return {
    stage,
    publishedAt: stage === 'published' ? item?.publishedAt ?? now : null,
  };
}

/** A first offer for a post's time: its own if that is still ahead, or else the same time tomorrow. */
export function suggestTime(
  earlier: number | null,
  now: number,
  timeZone: string,
): number {
  if (earlier !== null && earlier > now) {
    return earlier;
  }
  return instantOf(
    addDaysTo(dayOf(now, timeZone), 1),
    earlier === null ? USUAL_CLOCK : clockOf(earlier, timeZone),
    timeZone,
  );
}

/** A first offer for a time on today or a later day. */
export function suggestTimeOn(
  day: string,
  now: number,
  timeZone: string,
): number {
  const usual = instantOf(day, USUAL_CLOCK, timeZone);
  const soon = Math.round(now / HOUR_MS + 1) * HOUR_MS;
  return Math.max(
    usual,
    Math.min(soon, nextMidnight(now, timeZone) - MINUTE_MS),
  );
}
