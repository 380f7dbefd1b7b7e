// The user's own changes to readings. Call each function inside a transaction.
import { subHours } from 'date-fns/subHours';
import { and, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';
import { advanceTimestamp, applyEdit, createTombstone, type ReadingChanges } from '@/domain/editing';
import { mergeReadings } from '@/domain/merge';
import { isLiveReading, type Reading, type ReadingRecord } from '@/domain/reading';
import type { VersionEntry } from '@/domain/versions';
import type { Session } from './database';
import { hasText } from './readingSummaries';
import { findReading, findRecords, readingSelection, writeChangedColumns, writeRecords } from './records';
import { readings } from './schema';

const DRAFT_LIFETIME_HOURS = 24;

export interface ReadingUpdate {
  /** The copy that the user saw. Only the fields in which `changes` differs from it count as edited. */
  reading: Reading;
  changes: ReadingChanges;
}

/** Merges `reading` with the stored record, which sync may have changed meanwhile, and returns the stored result. */
export async function saveReading(session: Session, reading: Reading): Promise<ReadingRecord> {
  const { id } = reading;
  // `findRecords` also finds a tombstone, but is too slow for every keystroke.
  const storedRecord = (await findReading(session, id)) ?? (await findRecords(session, [id])).get(id);
  if (!storedRecord) {
    await writeRecords(session, [reading]);
    return reading;
  }
  const mergedRecord = mergeReadings(storedRecord, reading);
  if (isEqual(mergedRecord, storedRecord)) return storedRecord;
  const record = { ...mergedRecord, updatedAt: advanceTimestamp(storedRecord.updatedAt, mergedRecord.updatedAt) };
  if (isLiveReading(storedRecord) && isLiveReading(record)) await writeChangedColumns(session, storedRecord, record);
  else await writeRecords(session, [record]);
  return record;
}

/** Does nothing if the reading has been deleted, or the journal cleared, since `reading` was read. */
export async function updateReading(
  session: Session,
  { reading, changes }: ReadingUpdate,
  entry: VersionEntry,
  now: Date,
): Promise<void> {
  const storedReading = await findReading(session, reading.id);
  if (!storedReading) return;
  // The edit follows everything that is stored, so it must be the later side of the merge whatever the clocks say.
  const editTime = new Date(advanceTimestamp(storedReading.updatedAt, now));
  await saveReading(session, applyEdit(reading, changes, entry, editTime));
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
  return finalizeDrafts(session, and(lt(readings.createdAt, cutoff), not(hasText(readings.notes))));
}
