import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The calendar day of an instant in a time zone, as `yyyy-MM-dd`. */
export function dayOf(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'yyyy-MM-dd');
}

export function addDaysTo(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function nextMidnight(time: number, timeZone: string): number {
  return fromZonedTime(
    `${addDaysTo(dayOf(time, timeZone), 1)}T00:00:00`,
    timeZone,
  ).getTime();
}

export function isTimeZone(name: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
