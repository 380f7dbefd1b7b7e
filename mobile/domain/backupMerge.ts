import isEqual from 'fast-deep-equal';
import { advanceTimestamp, applyEdit, type ReadingChanges } from './editing';
import { mergeReadings } from './merge';
import { isLiveReading, type Reading, type ReadingRecord } from './reading';
import { addVersionEntry, isEmptyVector, type VersionEntry } from './versions';

export type ImportMode = 'merge' | 'replace';

/** An import counts as one save, under one `entry` for all of its readings. */
export interface ImportEdit {
  mode: ImportMode;
  entry: VersionEntry;
  now: Date;
}

function getEditableFields(reading: Reading): ReadingChanges {
  const { question, topic, method, createdAt, utcOffsetMinutes, lines, reviewDate, notes, outcome } = reading;
  return { question, topic, method, createdAt, utcOffsetMinutes, lines, reviewDate, notes, outcome };
}

export function haveSameEditableFields(first: Reading, second: Reading): boolean {
  return isEqual(getEditableFields(first), getEditableFields(second));
}

/** Without versions, a reading would lose every edited field in a merge, however new it is. */
function isNewerWithoutVersions(backupReading: Reading, storedReading: Reading): boolean {
  return (
    Object.values(backupReading.versions).every(isEmptyVector) && backupReading.updatedAt > storedReading.updatedAt
  );
}

/** Returns the record to store when `backupReading` is imported over `storedRecord`. */
export function mergeBackupReading(
  backupReading: Reading,
  storedRecord: ReadingRecord | undefined,
  { mode, entry, now }: ImportEdit,
): ReadingRecord {
  // No tombstone includes this entry, so the reading survives every earlier deletion, on any device.
  const importedReading = { ...backupReading, versions: addVersionEntry(backupReading.versions, ['created'], entry) };
  if (!storedRecord) return importedReading;

  const localRecord =
    isLiveReading(storedRecord) && (mode === 'replace' || isNewerWithoutVersions(backupReading, storedRecord))
      ? applyEdit(storedRecord, getEditableFields(backupReading), entry, now)
      : storedRecord;
  const mergedRecord = mergeReadings(localRecord, importedReading);
  return { ...mergedRecord, updatedAt: advanceTimestamp(storedRecord.updatedAt, mergedRecord.updatedAt) };
}
