import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';

const UNITS = [
  { below: HOUR_MS, size: MINUTE_MS, brief: 'm', spoken: 'min' },
  { below: DAY_MS, size: HOUR_MS, brief: 'h', spoken: 'h' },
  { below: 7 * DAY_MS, size: DAY_MS, brief: 'd', spoken: 'd' },
];

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** `Jan 8` */
export function shortDate(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'MMM d');
}

/** `6 min ago`, or `6m` in brief. After a week, the date. */
export function ageOf(
  time: number,
  now: number,
  timeZone: string,
  style: 'brief' | 'spoken' = 'spoken',
): string {
  const age = now - time;
  if (age < MINUTE_MS) {
    return style === 'brief' ? 'now' : 'just now';
  }
  const unit = UNITS.find(({ below }) => age < below);
  if (!unit) {
    return shortDate(time, timeZone);
  }
  const count = Math.floor(age / unit.size);
  return style === 'brief'
    ? `${count}${unit.brief}`
    : `${count} ${unit.spoken} ago`;
}

/** `5:00 PM` */
export function clockTime(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'h:mm a');
}
