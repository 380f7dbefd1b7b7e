// An epoch day is a local calendar date, numbered from 1 January 1970. Consecutive dates always differ by 1,
// whatever the time zone or daylight saving time.
import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { toLocalDate, toReadingTime } from '../dates';

export function toEpochDay(localDate: UTCDate): number {
  return Math.floor(localDate.getTime() / millisecondsInDay);
}

export function fromEpochDay(epochDay: number): UTCDate {
  return new UTCDate(epochDay * millisecondsInDay);
}

/** Returns the epoch day of `now` in the device's time zone. */
export function getCurrentDay(now: Date): number {
  return toEpochDay(toLocalDate(toReadingTime(now)));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(epochDay: number): number {
  // Epoch day 0 is a Thursday, and earlier days have a negative remainder.
  return ((epochDay % 7) + 7 + 3) % 7;
}

export function formatEpochDay(epochDay: number, pattern: string): string {
  return format(fromEpochDay(epochDay), pattern);
}
