import { randomUUID } from 'node:crypto';
import type { Database } from '@/db/database';
import { readingSelection, writeRecords } from '@/db/records';
import { readings } from '@/db/schema';
import { applyEdit, createReading, type ReadingChanges } from '@/domain/editing';
import type { Lines } from '@/domain/lines';
import type { Reading, ReadingRecord } from '@/domain/reading';

/** Saturday 9 January 2027, 10:00 in the tests' time zone, America/New_York. */
export const TEST_NOW = new Date('2027-01-09T15:00:00.000Z');

/** Parses line values written bottom first, such as "788878". */
export function parseLines(digits: string): Lines {
  return [...digits].map(Number) as Lines;
}

export function buildReading({
  lines = '779878',
  ...overrides
}: Partial<Omit<Reading, 'lines'>> & { lines?: string } = {}): Reading {
  const id = overrides.id ?? randomUUID();
  const createdAt = overrides.createdAt ?? '2027-01-09T13:12:00.000Z';
  const reading = createReading(
    id,
    {
      question: 'How do I pace the move?',
      topic: null,
      method: 'app_coins',
      createdAt,
      utcOffsetMinutes: -300,
      lines: parseLines(lines),
      status: 'saved',
      parentReadingId: null,
    },
    { editId: 'creation', saveNumber: 1 },
    new Date(createdAt),
  );
  return { ...reading, ...overrides };
}

/** Applies the first save of the editor `editId`. */
export function editReading(
  reading: Reading,
  changes: ReadingChanges,
  editId: string,
  time: Date | string = TEST_NOW,
): Reading {
  return applyEdit(reading, changes, { editId, saveNumber: 1 }, new Date(time));
}

export function storeRecords(database: Database, records: ReadingRecord[]): Promise<void> {
  return database.runTransaction((session) => writeRecords(session, records));
}

export function listStoredReadings(database: Database): Promise<Reading[]> {
  return database.runQuery((session) =>
    session.select(readingSelection).from(readings).orderBy(readings.createdAt, readings.id),
  );
}
