import { and, count, is, sql, type SQL } from 'drizzle-orm';
import { SQLiteTextJson } from 'drizzle-orm/sqlite-core';
import { CHUNK_SIZE, type ProgressListener } from '@/domain/chunks';
import type { Reading } from '@/domain/reading';
import type { Session } from './database';
import { readingSelection } from './records';
import { readings } from './schema';

const jsonMembers = Object.entries(readingSelection).map(([key, field]) =>
  is(field, SQLiteTextJson) ? sql`${key}, json(${field})` : sql`${key}, ${field}`,
);
/** A `Reading` as JSON text. Fetching one value a row is about three times faster than mapping its columns. */
const readingJson = sql<string>`json_object(${sql.join(jsonMembers, sql.raw(', '))})`;

function parseReading(jsonText: string): Reading {
  return JSON.parse(jsonText);
}

/** Reads the JSON text of each reading that matches `condition`, oldest first, and maps it a chunk at a time. */
export async function mapJsonChunks<Result>(
  session: Session,
  onProgress: ProgressListener,
  mapChunk: (jsonTexts: string[]) => Result,
  condition?: SQL,
): Promise<Result[]> {
  const [{ totalCount }] = await session.select({ totalCount: count() }).from(readings).where(condition);
  const results: Result[] = [];
  let isAfterCursor: SQL | undefined;
  for (let startIndex = 0; startIndex < totalCount; startIndex += CHUNK_SIZE) {
    const rows = await session
      .select({ jsonText: readingJson })
      .from(readings)
      .where(and(condition, isAfterCursor))
      .orderBy(readings.createdAt, readings.id)
      .limit(CHUNK_SIZE);
    const { createdAt, id } = parseReading(rows[rows.length - 1].jsonText);
    isAfterCursor = sql`(${readings.createdAt}, ${readings.id}) > (${createdAt}, ${id})`;
    results.push(mapChunk(rows.map((row) => row.jsonText)));
    onProgress((startIndex + rows.length) / totalCount);
  }
  return results;
}

/** Like `mapJsonChunks`, with each reading parsed. */
export function mapReadingChunks<Result>(
  session: Session,
  onProgress: ProgressListener,
  mapChunk: (chunk: Reading[]) => Result,
  condition?: SQL,
): Promise<Result[]> {
  return mapJsonChunks(session, onProgress, (jsonTexts) => mapChunk(jsonTexts.map(parseReading)), condition);
}
