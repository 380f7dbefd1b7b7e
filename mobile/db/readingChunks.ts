// Reads the journal for exports, oldest first. SQLite formats each value: mapping rows to objects is twice as slow.
import { and, is, sql, type SQL } from 'drizzle-orm';
import { SQLiteTextJson, type SelectedFields } from 'drizzle-orm/sqlite-core';
import { CHUNK_SIZE, type ProgressListener } from '@/domain/chunks';
import type { Reading } from '@/domain/reading';
import type { Session } from './database';
import { readingSelection } from './records';
import { readings } from './schema';

/** The sort key of a chunk's first reading. */
type Cursor = Pick<Reading, 'createdAt' | 'id'>;

interface ChunkOptions {
  onProgress: ProgressListener;
  /** Defaults to every reading. */
  condition?: SQL;
}

const jsonMembers = Object.entries(readingSelection).map(([key, field]) =>
  is(field, SQLiteTextJson) ? sql`${key}, json(${field})` : sql`${key}, ${field}`,
);

/** Selects a `Reading` as JSON text. */
const jsonSelection = { jsonText: sql`json_object(${sql.join(jsonMembers, sql.raw(', '))})` };

/** Returns the result of `mapChunk` for each chunk of rows. A row holds the values of `selection`, in order. */
export async function mapRowChunks<Result>(
  session: Session,
  selection: SelectedFields,
  { condition, onProgress }: ChunkOptions,
  mapChunk: (rows: unknown[][]) => Result,
): Promise<Result[]> {
  const { createdAt, id } = readings;
  const totalCount = await session.$count(readings, condition);
  const isFromCursor = sql`(${createdAt}, ${id}) >= (${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`;
  const isRemaining = and(condition, isFromCursor);
  const chunkQuery = session
    .select(selection)
    .from(readings)
    .where(isRemaining)
    .orderBy(createdAt, id)
    .limit(CHUNK_SIZE)
    .prepare();
  const nextCursorQuery = session
    .select({ createdAt, id })
    .from(readings)
    .where(isRemaining)
    .orderBy(createdAt, id)
    .limit(1)
    .offset(CHUNK_SIZE)
    .prepare();

  const results: Result[] = [];
  let cursor: Cursor | undefined = totalCount > 0 ? { createdAt: '', id: '' } : undefined;
  while (cursor) {
    results.push(mapChunk(await chunkQuery.values(cursor)));
    onProgress(Math.min(1, (results.length * CHUNK_SIZE) / totalCount));
    cursor = await nextCursorQuery.get(cursor);
  }
  return results;
}

export async function listReadingsAsJson(session: Session, options: ChunkOptions): Promise<string[]> {
  const chunks = await mapRowChunks(session, jsonSelection, options, (rows) => rows.map((row) => String(row[0])));
  return chunks.flat();
}

export async function listReadings(session: Session, options: ChunkOptions): Promise<Reading[]> {
  return (await listReadingsAsJson(session, options)).map((jsonText) => JSON.parse(jsonText));
}
