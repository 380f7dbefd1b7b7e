import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { METHOD_LABELS } from '@/domain/reading';
import { selectLocalTime } from './readingDays';
import { readings } from './schema';

/** Spreadsheets read "2,5" as a number and "2-5" as a date, but "2 5" as text. */
function selectSpaceSeparated(jsonArrayColumn: SQLiteColumn): SQL {
  return sql`replace(trim(${jsonArrayColumn}, '[]'), ',', ' ')`;
}

/** The columns of the CSV, in order. */
export const csvSelection = {
  date: selectLocalTime('%Y-%m-%d %H:%M'),
  question: readings.question,
  method: sql`${JSON.stringify(METHOD_LABELS)} ->> ${readings.method}`,
  lines: selectSpaceSeparated(readings.lines),
  primary: readings.primaryNumber,
  resulting: readings.resultingNumber,
  changing: selectSpaceSeparated(readings.changingPositions),
  notes: readings.notes,
  outcome: readings.outcome,
};
