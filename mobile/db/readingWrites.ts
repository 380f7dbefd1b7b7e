// The user's own changes to readings. Call each function inside a transaction.
import { subHours } from 'date-fns/subHours';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';
import { advanceTimestamp, createTombstone } from '@/domain/editing';
import { mergeReadings } from '@/domain/merge';
import type { Reading, ReadingRecord } from '@/domain/reading';
import type { Session } from './database';
import { findReading, findRecords, readingSelection, writeRecords } from './records';
import { readings } from './schema';

const DRAFT_LIFETIME_HOURS = 24;

/** Merges `reading` with the stored record, which sync may have changed meanwhile, and returns the stored result. */
export async function saveReading(session: Session, reading: Reading): Promise<ReadingRecord> {
  const storedRecord = (await findRecords(session, [reading.id])).get(reading.id);
  if (!storedRecord) {
    await writeRecords(session, [reading]);
    return reading;
  }
  const mergedRecord = mergeReadings(storedRecord, reading);
  if (isEqual(mergedRecord, storedRecord)) return storedRecord;
  const record = { ...mergedRecord, updatedAt: advanceTimestamp(storedRecord.updatedAt, mergedRecord.updatedAt) };
  await writeRecords(session, [record]);
  return record;
}

export async function deleteReading(session: Session, readingId: string, now: Date): Promise<void> {
  const reading = await findReading(session, readingId);
  if (reading) await writeRecords(session, [createTombstone(reading, now)]);
}

async function finalizeDrafts(session: Session, condition: SQL | undefined): Promise<void> {
  // The literal lets SQLite use the partial index on drafts.
  const isDraft = sql`${readings.status} = 'draft'`;
  const drafts = await session.select(readingSelection).from(readings).where(and(isDraft, condition));
  await writeRecords(
    session,
    drafts.map((draft) => ({ ...draft, status: 'saved', updatedAt: advanceTimestamp(draft.updatedAt) })),
  );
}

export function finalizeDraft(session: Session, readingId: string): Promise<void> {
  return finalizeDrafts(session, eq(readings.id, readingId));
}

/** Marks as saved the drafts that are older than `DRAFT_LIFETIME_HOURS` and have no notes. */
export function finalizeExpiredDrafts(session: Session, now: Date): Promise<void> {
  const cutoff = subHours(now, DRAFT_LIFETIME_HOURS).toISOString();
  return finalizeDrafts(session, and(lt(readings.createdAt, cutoff), eq(readings.notes, '')));
}
