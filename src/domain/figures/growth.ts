import type { Connection, MetricSnapshot } from '../records/connection';
import { addDaysTo, daysBetween } from '../time';

export const GROWTH_DAYS = 30;

type Reading = { date: string; followers: number };

export type AccountGrowth = {
  connection: Connection;
  /** Its newest snapshot, however old. */
  latest?: MetricSnapshot;
  isRounded: boolean;
  /** Follower counts of the last 30 days, oldest first. None while the count is hidden. */
  readings: Reading[];
};

export type TrendPoint = Reading & { isEstimate: boolean };

/** YouTube gives three significant figures. */
function roundingStep(platformKey: string, followers: number): number {
  const step = 10 ** Math.max(0, String(followers).length - 3);
  return platformKey === 'youtube' && followers % step === 0 ? step : 1;
}

function growthOf(
  connection: Connection,
  snapshots: MetricSnapshot[],
  firstDay: string,
): AccountGrowth {
  const latest = snapshots.sort((a, b) => (a.date < b.date ? -1 : 1)).at(-1);
  const current = latest?.followers ?? null;
  if (current === null) {
    return { connection, latest, isRounded: false, readings: [] };
  }
  const readings = snapshots.flatMap(({ date, followers }) =>
    date >= firstDay && followers !== null ? { date, followers } : [],
  );
  const step = roundingStep(connection.platformKey, current);
  // One follower can tip a rounded count by a whole step.
  const isWithinRounding =
    step > 1 &&
    readings.every(({ followers }) => Math.abs(followers - current) <= step);
  return {
    connection,
    latest,
    isRounded: step > 1,
    readings: isWithinRounding
      ? readings.map(({ date }) => ({ date, followers: current }))
      : readings,
  };
}

/** Each connected account's history, the largest audience first. */
export function accountGrowth(
  connections: readonly Connection[],
  snapshots: readonly MetricSnapshot[],
  today: string,
): AccountGrowth[] {
  const histories = new Map(
    connections.map(({ id }) => [id, [] as MetricSnapshot[]]),
  );
  snapshots.forEach(snapshot =>
    histories.get(snapshot.connectionId)?.push(snapshot),
  );
  return connections
    .map(connection =>
      growthOf(
        connection,
        histories.get(connection.id) ?? [],
        addDaysTo(today, -GROWTH_DAYS),
      ),
    )
    .sort((a, b) => (b.latest?.followers ?? -1) - (a.latest?.followers ?? -1));
}

/** Null if none of the counts is known. */
function total(counts: (number | null | undefined)[]): number | null {
  const known = counts.filter(count => typeof count === 'number');
  return known.length > 0 ? known.reduce((sum, count) => sum + count) : null;
}

/** Each account is compared only with itself, so one that joins or leaves changes the totals alone. */
export function growthFigures(accounts: readonly AccountGrowth[]) {
  const compared = accounts.filter(({ readings }) => readings.length > 1);
  const before = total(compared.map(({ readings }) => readings[0]?.followers));
  const after = total(
    compared.map(({ readings }) => readings.at(-1)?.followers),
  );
  const change = before === null || after === null ? null : after - before;
  return {
    followers: total(accounts.map(({ latest }) => latest?.followers)),
    posts: total(accounts.map(({ latest }) => latest?.posts)),
    change,
    changePercent: change === null ? null : (100 * change) / (before || 1),
  };
}
export type GrowthFigures = ReturnType<typeof growthFigures>;

/** Level before an account's first reading and after its last, and a straight line across missing days. */
function followersOn(
  { readings, latest }: AccountGrowth,
  date: string,
): number {
  const next = readings.findIndex(reading => reading.date >= date);
  const [from, to] = [readings[next - 1], readings[next]];
  if (!from || !to) {
    return to?.followers ?? latest?.followers ?? 0;
  }
  return (
    from.followers +
    ((to.followers - from.followers) * daysBetween(from.date, date)) /
      daysBetween(from.date, to.date)
  );
}

/** The accounts' combined followers on each day that any of them was counted. */
export function followerTrend(
  accounts: readonly AccountGrowth[],
): TrendPoint[] {
  const counted = accounts.filter(
    ({ latest }) => typeof latest?.followers === 'number',
  );
  const dates = new Set(
    counted.flatMap(({ readings }) => readings.map(({ date }) => date)),
  );
  return [...dates].sort().map(date => ({
    date,
    followers: Math.round(
      total(counted.map(account => followersOn(account, date))) ?? 0,
    ),
    isEstimate: !counted.every(({ readings }) =>
      readings.some(reading => reading.date === date),
    ),
  }));
}

/** Three to five round marks that hug the values, so that a small change shows. */
export function axisMarks(values: readonly number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max(1, (high - low) / 3);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
  const first = Math.max(0, Math.floor(low / step) - Number(low === high));
  const length = Math.max(3, Math.ceil(high / step) - first + 1);
  return Array.from({ length }, (_, index) => (first + index) * step);
}

export function signOf(change: number): string {
  return change === 0 ? '' : change > 0 ? '+' : '−';
}

/** `+4.0%` */
export function formatChangePercent(percent: number): string {
  return `${signOf(percent)}${Math.abs(percent).toFixed(1)}%`;
}
