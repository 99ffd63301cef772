import { perObject } from '../memoize';
import { highReasons } from '../priority';
import { isUnanswered, type InboxItem } from '../records/inboxItem';
import { clamp, type InboxFigures } from '../scores';
import {
  addDaysTo,
  DAY_MS,
  dayOf,
  HOUR_MS,
  instantOf,
  WEEK_MS,
  weekdayOf,
} from '../time';

const STALE_AFTER_MS = 48 * HOUR_MS;
const MONTH_MS = 30 * DAY_MS;
export const HOURS_PER_BLOCK = 3;

type Items = readonly InboxItem[];

/** Reading a message is the slow part, so each is read once for a set of keywords. */
const highFinder = perObject((keywords: readonly string[]) => {
  const isHigh = perObject(
    (item: InboxItem) => highReasons(item, keywords).length > 0,
  );
  return perObject((items: Items) =>
    items.filter(item => isUnanswered(item) && isHigh(item)),
  );
});

export function highItems(
  items: Items,
  sponsorKeywords: readonly string[],
): Items {
  return highFinder(sponsorKeywords)(items);
}

export function staleHighItems(
  items: Items,
  sponsorKeywords: readonly string[],
  now: number,
): Items {
  return highItems(items, sponsorKeywords).filter(
    item => item.createdAt < now - STALE_AFTER_MS,
  );
}

/** A Done item needs no reply, so it counts neither way. */
function countedSince(items: Items, time: number): Items {
  return items.filter(item => item.createdAt > time && !item.done);
}

export function unansweredThisWeek(items: Items, now: number): Items {
  return countedSince(items, now - WEEK_MS).filter(isUnanswered);
}

export function inboxFigures(
  items: Items,
  sponsorKeywords: readonly string[],
  now: number,
): InboxFigures {
  const week = countedSince(items, now - WEEK_MS);
  return {
    received: week.length,
    answered: week.length - week.filter(isUnanswered).length,
    staleHigh: staleHighItems(items, sponsorKeywords, now).length,
  };
}

/** Over the last 30 days. A figure with nothing behind it is null. */
export function replyFigures(items: Items, now: number) {
  const received = countedSince(items, now - MONTH_MS);
  const answered = received.filter(item => item.state === 'answered');
  const waits = new Float64Array(
    answered
      .filter(item => item.answeredAt)
      .map(({ answeredAt = 0, createdAt }) =>
        Math.max(0, answeredAt - createdAt),
      ),
  ).sort();
  const middle = (waits.length - 1) / 2;
  return {
    received: received.length,
    answered: answered.length,
    ratePercent:
      received.length > 0 ? (100 * answered.length) / received.length : null,
    medianWaitMs:
      waits.length > 0
        ? ((waits[Math.floor(middle)] ?? 0) + (waits[Math.ceil(middle)] ?? 0)) /
          2
        : null,
  };
}

/** Messages of the last 30 days, by weekday (Sunday first) and three-hour block. Takes them newest first. */
export function audienceTimes(items: Items, now: number, timeZone: string) {
  const counts = Array.from({ length: 7 }, () =>
    new Array<number>(24 / HOURS_PER_BLOCK).fill(0),
  );
  const boundsOf = (day: string) => ({
    start: instantOf(day, '00:00', timeZone),
    end: instantOf(addDaysTo(day, 1), '00:00', timeZone),
    weekday: weekdayOf(day),
  });
  let day: ReturnType<typeof boundsOf> | undefined;
  let busiest = { weekday: 0, block: 0, count: 0 };

  for (const { createdAt } of items) {
    if (createdAt <= now - MONTH_MS) {
      break;
    }
    if (!day || createdAt < day.start) {
      day = boundsOf(dayOf(createdAt, timeZone));
    }
    // Clocks change in the small hours, so counting back from midnight keeps the rest of the day right.
    const hour = clamp(24 - (day.end - createdAt) / HOUR_MS, 0, 23);
    const block = Math.floor(hour / HOURS_PER_BLOCK);
    const blocks = counts[day.weekday] ?? [];
    const count = (blocks[block] = (blocks[block] ?? 0) + 1);
    if (count > busiest.count) {
      busiest = { weekday: day.weekday, block, count };
    }
  }
  return { counts, busiest };
}
