import { between, count, sql, type SQL } from 'drizzle-orm';
import type { DayCount, DayRange } from '@/domain/dayRanges';
import type { Session } from './database';
import { readings } from './schema';

/** Selects the time where the reading was made, in a `strftime` format. */
export function selectLocalTime(timeFormat: string): SQL<string> {
  return sql`strftime(${timeFormat}, ${readings.createdAt}, ${readings.utcOffsetMinutes} || ' minutes')`;
}

const localDay = selectLocalTime('%Y-%m-%d');

export function isInDayRange({ firstDay, lastDay }: DayRange): SQL {
  return between(localDay, firstDay, lastDay);
}

/** Returns each day that has a reading, oldest first. */
export function countReadingsByDay(session: Session): Promise<DayCount[]> {
  return session.select({ day: localDay, readingCount: count() }).from(readings).groupBy(localDay).orderBy(localDay);
}
