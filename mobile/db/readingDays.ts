import { between, count, desc, sql, type SQL } from 'drizzle-orm';
import type { DayCount, DayRange } from '@/domain/dayRanges';
import type { Session } from './database';
import { readings } from './schema';

/** The calendar day where the reading was made. */
const localDay = sql<string>`date(${readings.createdAt}, ${readings.utcOffsetMinutes} || ' minutes')`;

export function isInDayRange({ firstDay, lastDay }: DayRange): SQL {
  return between(localDay, firstDay, lastDay);
}

/** Returns each day that has a reading, newest first. */
export function countReadingsByDay(session: Session): Promise<DayCount[]> {
  return session
    .select({ day: localDay, readingCount: count() })
    .from(readings)
    .groupBy(localDay)
    .orderBy(desc(localDay));
}
