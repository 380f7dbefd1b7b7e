import { and, desc, lte, not } from 'drizzle-orm';
import type { Reading } from '@/domain/reading';
import type { Session } from './database';
import { hasText, newestFirstOrder } from './readingSummaries';
import { readingSelection } from './records';
import { readings } from './schema';

export interface DueReadingPage {
  dueReadings: Reading[];
  totalCount: number;
}

/** Returns up to `limit` readings that have no outcome and a `reviewDate` of `today` or earlier, latest date first. */
export async function listDueReadings(session: Session, today: string, limit: number): Promise<DueReadingPage> {
  const isDue = and(lte(readings.reviewDate, today), not(hasText(readings.outcome)));
  const dueReadings = await session
    .select(readingSelection)
    .from(readings)
    .where(isDue)
    .orderBy(desc(readings.reviewDate), ...newestFirstOrder)
    .limit(limit);
  return { dueReadings, totalCount: await session.$count(readings, isDue) };
}
