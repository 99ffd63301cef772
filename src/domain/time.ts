import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/**
 * What clocks in a zone read, as `yyyy-MM-ddTHH:mm`. date-fns-tz formats through the phone's
 * own zone, which is an hour out for the times that the phone skips in spring.
 */
function wallClock(time: number, timeZone: string): string {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClocks.set(timeZone, clock);
  const {
    year = '',
    month,
    day,
    hour,
    minute,
  } = Object.fromEntries(
    clock.formatToParts(time).map(({ type, value }) => [type, value]),
  );
  return `${year.padStart(4, '0')}-${month}-${day}T${hour}:${minute}`;
}

/** The calendar day of an instant in a time zone, as `yyyy-MM-dd`. */
export function dayOf(time: number, timeZone: string): string {
  return wallClock(time, timeZone).slice(0, -6);
}

/** The time of day in a time zone, as `HH:mm`. */
export function clockOf(time: number, timeZone: string): string {
  return wallClock(time, timeZone).slice(-5);
}

/** A time that the clocks skip moves forward, so that it stays on its day. */
export function instantOf(
  day: string,
  clock: string,
  timeZone: string,
): number {
  const wanted = `${day}T${clock}`;
  const time = fromZonedTime(wanted, timeZone).getTime();
  const skipped =
    Date.parse(`${wanted}Z`) - Date.parse(`${wallClock(time, timeZone)}Z`);
  return time + Math.max(0, skipped);
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Sunday is 0. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay();
}

export function addDaysTo(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function nextMidnight(time: number, timeZone: string): number {
  return instantOf(addDaysTo(dayOf(time, timeZone), 1), '00:00', timeZone);
}

export function isTimeZone(name: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
