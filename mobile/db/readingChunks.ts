import { and, count, sql, type SQL } from 'drizzle-orm';
import { CHUNK_SIZE, type ProgressListener } from '@/domain/chunks';
import type { Reading } from '@/domain/reading';
import type { Session } from './database';
import { readingSelection } from './records';
import { readings } from './schema';

/** Reads the readings that match `condition` in chunks, oldest first, and returns each chunk's `mapChunk` result. */
export async function mapReadingChunks<Result>(
  session: Session,
  onProgress: ProgressListener,
  mapChunk: (chunk: Reading[]) => Result,
  condition?: SQL,
): Promise<Result[]> {
  const [{ totalCount }] = await session.select({ totalCount: count() }).from(readings).where(condition);
  const results: Result[] = [];
  let isAfterCursor: SQL | undefined;
  for (let startIndex = 0; startIndex < totalCount; startIndex += CHUNK_SIZE) {
    const chunk = await session
      .select(readingSelection)
      .from(readings)
      .where(and(condition, isAfterCursor))
      .orderBy(readings.createdAt, readings.id)
      .limit(CHUNK_SIZE);
    const { createdAt, id } = chunk[chunk.length - 1];
    isAfterCursor = sql`(${readings.createdAt}, ${readings.id}) > (${createdAt}, ${id})`;
    results.push(mapChunk(chunk));
    onProgress((startIndex + chunk.length) / totalCount);
  }
  return results;
}
