import { desc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Session } from './database';
import { readings } from './schema';

/** More characters than a list row can show. */
const OUTCOME_EXCERPT_LENGTH = 500;

/** True where `column` holds anything but white space, which includes no-break and ideographic spaces. */
export function hasText(column: SQLiteColumn): SQL<boolean> {
  return sql`(trim(${column}, char(9, 10, 13, 32, 160, 12288)) <> '')`.mapWith(Boolean);
}

/** Selects a `ReadingPreview` from the `readings` table. */
export const previewSelection = {
  id: readings.id,
  question: readings.question,
  createdAt: readings.createdAt,
  utcOffsetMinutes: readings.utcOffsetMinutes,
  lines: readings.lines,
  status: readings.status,
  hasNotes: hasText(readings.notes),
  hasOutcome: hasText(readings.outcome),
  outcomeExcerpt: sql<string>`substr(${readings.outcome}, 1, ${OUTCOME_EXCERPT_LENGTH})`,
};

export const newestFirstOrder = [desc(readings.createdAt), desc(readings.id)];

/** Counts all readings, drafts included. */
export async function countReadings(session: Session): Promise<number> {
  return session.$count(readings);
}
