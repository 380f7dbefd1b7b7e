import { not } from 'drizzle-orm';
import { haveSameEditableFields, mergeBackupReading, type ImportEdit } from '@/domain/backupMerge';
import { processInChunks, scaleProgress } from '@/domain/chunks';
import { isTombstone, type Reading } from '@/domain/reading';
import { deleteReadings, type DeletionOptions } from './bulkDeletion';
import { isInList } from './bulkSql';
import type { Session } from './database';
import { countReadings } from './readingSummaries';
import { findRecords, getIds, writeRecords } from './records';
import { readings } from './schema';

/** The share of an import's progress that is given to removing the readings that the backup lacks. */
const DELETION_PROGRESS = 0.1;

export interface BackupComparison {
  backupOnlyCount: number;
  differentCount: number;
  identicalCount: number;
  journalOnlyCount: number;
}

export async function compareBackup(session: Session, backupReadings: Reading[]): Promise<BackupComparison> {
  const storedRecords = await findRecords(session, getIds(backupReadings));
  let sharedCount = 0;
  let identicalCount = 0;
  for (const backupReading of backupReadings) {
    const storedRecord = storedRecords.get(backupReading.id);
    if (!storedRecord || isTombstone(storedRecord)) continue;
    sharedCount += 1;
    if (haveSameEditableFields(storedRecord, backupReading)) identicalCount += 1;
  }
  return {
    backupOnlyCount: backupReadings.length - sharedCount,
    differentCount: sharedCount - identicalCount,
    identicalCount,
    journalOnlyCount: (await countReadings(session)) - sharedCount,
  };
}

/** Returns the number of readings in the journal afterwards. Call it inside a transaction. */
export async function importBackup(
  session: Session,
  backupReadings: Reading[],
  options: ImportEdit & DeletionOptions,
): Promise<number> {
  if (options.mode === 'replace') {
    const isMissingFromBackup = not(isInList(readings.id, getIds(backupReadings)));
    const onProgress = scaleProgress(options.onProgress, 0, DELETION_PROGRESS);
    await deleteReadings(session, { ...options, onProgress }, isMissingFromBackup);
  }
  await processInChunks(backupReadings, scaleProgress(options.onProgress, DELETION_PROGRESS, 1), async (chunk) => {
    const storedRecords = await findRecords(session, getIds(chunk));
    const records = chunk.map((reading) => mergeBackupReading(reading, storedRecords.get(reading.id), options));
    await writeRecords(session, records);
  });
  return countReadings(session);
}
