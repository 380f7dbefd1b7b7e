import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Topic } from '@/domain/reading';
import { calculateStatistics, type Statistics } from '@/domain/statistics';
import type { Session } from './database';
import { hasText } from './readingSummaries';
import { readings } from './schema';

/** Returns a whole column as one JSON value, which is much cheaper to transfer than one row per reading. */
function aggregateColumn<Value>(expression: SQLWrapper): SQL<Value[]> {
  return sql`json_group_array(${expression})`.mapWith((json: string): Value[] => JSON.parse(json));
}

/** Like `aggregateColumn`, for a column that holds JSON text. Joining the text spares SQLite from parsing it. */
function aggregateJsonColumn<Value>(column: SQLWrapper): SQL<Value[]> {
  return sql`format('[%s]', group_concat(${column}))`.mapWith((json: string): Value[] => JSON.parse(json));
}

/** Calculates every statistic from one scan of the saved readings. `currentDay` is an epoch day. */
export async function loadStatistics(session: Session, currentDay: number): Promise<Statistics> {
  const [columns] = await session
    .select({
      localTimestamps: aggregateColumn<number>(
        sql`unixepoch(${readings.createdAt}) + 60 * ${readings.utcOffsetMinutes}`,
      ),
      primaryNumbers: aggregateColumn<number>(readings.primaryNumber),
      changingPositions: aggregateJsonColumn<number[]>(readings.changingPositions),
      topics: aggregateColumn<Topic | null>(readings.topic),
      outcomeCount: sql<number>`count(*) filter (where ${hasText(readings.outcome)})`,
    })
    .from(readings)
    .where(eq(readings.status, 'saved'));
  return calculateStatistics(columns, currentDay);
}
