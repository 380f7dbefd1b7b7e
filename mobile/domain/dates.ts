import { UTCDate } from '@date-fns/utc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import type { Reading } from './reading';

export type ReadingTime = Pick<Reading, 'createdAt' | 'utcOffsetMinutes'>;

/** Pairs `date` with the offset that the device's time zone has at that instant. */
export function toReadingTime(date: Date): ReadingTime {
  // Subtracting from 0 avoids -0 in UTC. Historical offsets can be fractional.
  return { createdAt: date.toISOString(), utcOffsetMinutes: 0 - Math.round(date.getTimezoneOffset()) };
}

/** Returns a date whose fields are the local time where the reading was made, in any device time zone. */
export function toLocalDate({ createdAt, utcOffsetMinutes }: ReadingTime): UTCDate {
  return new UTCDate(Date.parse(createdAt) + utcOffsetMinutes * 60_000);
}

/** Examples: "Today, 8:12", "Yesterday, 21:40", "Thu 7 Jan", "22 Dec 2026". */
export function formatRelativeDate(time: ReadingTime, now: Date): string {
  const date = toLocalDate(time);
  const today = toLocalDate(toReadingTime(now));
  const elapsedDays = differenceInCalendarDays(today, date);
  if (elapsedDays === 0) return format(date, "'Today', H:mm");
  if (elapsedDays === 1) return format(date, "'Yesterday', H:mm");
  return format(date, isSameYear(today, date) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Example: "Saturday 9 January 2027, 8:12". */
export function formatFullDate(time: ReadingTime): string {
  return format(toLocalDate(time), 'EEEE d MMMM yyyy, H:mm');
}

export function isSameLocalMonth(first: ReadingTime, second: ReadingTime): boolean {
  return isSameMonth(toLocalDate(first), toLocalDate(second));
}

/** Example: "January 2027". */
export function formatMonth(time: ReadingTime): string {
  return format(toLocalDate(time), 'MMMM yyyy');
}

/** Returns the calendar day of `date`, as yyyy-MM-dd. */
export function formatIsoDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
