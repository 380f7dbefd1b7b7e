// Deletes many readings at once. Call each function inside a transaction.
import type { SQL } from 'drizzle-orm';
import { processInChunks, type ProgressListener } from '@/domain/chunks';
import { createTombstone } from '@/domain/editing';
import type { Session } from './database';
import { writeRecords } from './records';
import { formDrafts, readings } from './schema';

export interface DeletionOptions {
  /** Signed in, a deletion leaves tombstones and so reaches every device. Signed out, it affects this device only. */
  isSignedIn: boolean;
  now: Date;
  onProgress: ProgressListener;
}

/** Removes every reading and form draft from this device only. Existing tombstones stay. */
export async function clearJournal(session: Session): Promise<void> {
  await session.delete(readings);
  await session.delete(formDrafts);
}

/** Deletes the readings that match `condition`, or all of them if it is omitted. */
export async function deleteReadings(
  session: Session,
  { isSignedIn, now, onProgress }: DeletionOptions,
  condition?: SQL,
): Promise<void> {
  if (!isSignedIn) {
    await session.delete(readings).where(condition);
    return;
  }
  const { id, updatedAt, versions } = readings;
  const rows = await session.select({ id, updatedAt, versions }).from(readings).where(condition);
  await processInChunks(rows, onProgress, (chunk) => {
    const tombstones = chunk.map((row) => createTombstone(row, now));
    return writeRecords(session, tombstones);
  });
}

export async function deleteAllData(session: Session, options: DeletionOptions): Promise<void> {
  await deleteReadings(session, options);
  await session.delete(formDrafts);
}
