import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  clockOf,
  dayOf,
  daysBetween,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../domain/time';

const DAYS = { below: 7 * DAY_MS, size: DAY_MS, brief: 'd', spoken: 'd' };
const UNITS = [
  { below: HOUR_MS, size: MINUTE_MS, brief: 'm', spoken: 'min' },
  { below: DAY_MS, size: HOUR_MS, brief: 'h', spoken: 'h' },
  DAYS,
];

const DAY_STYLES = {
  short: 'MMM d',
  medium: 'EEE, MMM d',
  long: 'EEEE, MMMM d',
  withYear: 'MMM d, yyyy',
  month: 'MMMM yyyy',
  initial: 'EEEEE',
};
const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Takes a day as `yyyy-MM-dd`. */
export function formatDay(day: string, style: keyof typeof DAY_STYLES): string {
  return format(parseISO(`${day}T12:00`), DAY_STYLES[style]);
}

/** `Tomorrow`, `Tue, Jan 19` or, in another year, `Jan 19, 2028`. */
export function nearDate(time: number, now: number, timeZone: string): string {
  const [day, today] = [dayOf(time, timeZone), dayOf(now, timeZone)];
  return (
    NEAR_DAYS[daysBetween(today, day) + 1] ??
    formatDay(
      day,
      day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear',
    )
  );
}

/** `Tomorrow, 5:00 PM` */
export function dateAndTime(
  time: number,
  now: number,
  timeZone: string,
): string {
  return `${nearDate(time, now, timeZone)}, ${clockTime(time, timeZone)}`;
}

/** `Jan 8` */
export function shortDate(time: number, timeZone: string): string {
  return formatDay(dayOf(time, timeZone), 'short');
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
  return format(parseISO(`2001-01-10T${clockOf(time, timeZone)}`), 'h:mm a');
}

/** `40 min`, `2.5 h` or `3 d`. */
export function formatDuration(ms: number): string {
  const { size, spoken } = UNITS.find(({ below }) => ms < below) ?? DAYS;
  const count =
    size === MINUTE_MS ? Math.ceil(ms / size) : Number((ms / size).toFixed(1));
  return `${count} ${spoken}`;
}
