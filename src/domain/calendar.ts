import { chunk } from './lists';
import { perObject } from './memoize';
import type { ContentItem } from './records/contentItem';
import { addDaysTo, DAY_MS, dayOf, daysBetween, weekdayOf } from './time';

export type CalendarEntry = { item: ContentItem; time: number };

/** The first day of the month that is `offset` months from a day's own. */
export function monthStart(day: string, offset = 0): string {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + offset, 1);
  return date.toISOString().slice(0, 10);
}

/** The whole weeks that cover a day's month. */
export function weeksAround(day: string, firstWeekday: number): string[][] {
  const first = monthStart(day);
  const start = addDaysTo(first, -((weekdayOf(first) - firstWeekday + 7) % 7));
  const length = 7 * Math.ceil(daysBetween(start, monthStart(day, 1)) / 7);
  return chunk(
    Array.from({ length }, (_, index) => addDaysTo(start, index)),
    7,
  );
}

/** Asking for a day in a zone is slow on Hermes, so each record is asked once. */
const daysByZone = perObject(
  (_: ContentItem): Partial<Record<string, string>> => ({}),
);

/** What is planned or was published on each of some consecutive days, in time order. */
export function entriesByDay(
  items: readonly ContentItem[],
  days: readonly string[],
  timeZone: string,
): Map<string, CalendarEntry[]> {
  const entries = new Map(days.map(day => [day, [] as CalendarEntry[]]));
  const from = Date.parse(days[0] ?? '') - DAY_MS;
  const until = from + (days.length + 2) * DAY_MS;
  for (const item of items) {
    const time = item.publishedAt ?? item.scheduledAt;
    if (time !== null && time >= from && time < until) {
      const day = (daysByZone(item)[timeZone] ??= dayOf(time, timeZone));
      entries.get(day)?.push({ item, time });
    }
  }
  entries.forEach(ofDay => ofDay.sort((a, b) => a.time - b.time));
  return entries;
}
