import isEqual from 'fast-deep-equal';
import { pullPage, type PullPage } from '@/api/sync';
import { findAccount, updateAccount } from '@/db/account';
import type { Session } from '@/db/database';
import { findRecords, writeRecords } from '@/db/records';
import { setSyncState } from '@/db/syncStates';
import { advanceTimestamp } from '@/domain/editing';
import { mergeReadings } from '@/domain/merge';
import type { ReadingRecord } from '@/domain/reading';
import type { SyncContext } from './syncContext';

interface Resolution {
  record: ReadingRecord;
  syncState: 'synced' | 'pending';
  /** Whether `record` differs from the local row. */
  isChanged: boolean;
}

function resolvePulledRecord(pulledRecord: ReadingRecord, localRecord: ReadingRecord | undefined): Resolution {
  if (isEqual(localRecord, pulledRecord)) return { record: pulledRecord, syncState: 'synced', isChanged: false };

  const record = localRecord ? mergeReadings(localRecord, pulledRecord) : pulledRecord;
  if (isEqual(record, pulledRecord)) return { record, syncState: 'synced', isChanged: true };
  // The usual cause is this device's own push coming back while the user types on.
  if (isEqual(record, localRecord) && record.updatedAt > pulledRecord.updatedAt) {
    return { record, syncState: 'pending', isChanged: false };
  }
  // The server accepts the merged record only with a later `updatedAt` than its own.
  const updatedAt = advanceTimestamp(record.updatedAt);
  return { record: { ...record, updatedAt }, syncState: 'pending', isChanged: true };
}

/** Stores the page's records together with its cursor. Returns whether any local row changed. */
async function storePage(session: Session, { readings, nextSince }: PullPage): Promise<boolean> {
  const pulledIds = readings.map(({ id }) => id);
  const localRecords = await findRecords(session, pulledIds);
  const resolutions = readings.map((record) => resolvePulledRecord(record, localRecords.get(record.id)));
  for (const syncState of ['synced', 'pending'] as const) {
    const group = resolutions.filter((resolution) => resolution.syncState === syncState);
    const changedRecords = group.filter(({ isChanged }) => isChanged).map(({ record }) => record);
    const unchangedIds = group.filter(({ isChanged }) => !isChanged).map(({ record }) => record.id);
    await writeRecords(session, changedRecords, syncState);
    await setSyncState(session, unchangedIds, syncState);
  }
  await updateAccount(session, { syncCursor: nextSince });
  return resolutions.some(({ isChanged }) => isChanged);
}

export async function pullChanges({ database, sendRequest, onProgress, onJournalChange }: SyncContext): Promise<void> {
  let recordCount = 0;
  let hasMore = true;
  while (hasMore) {
    const account = await database.runQuery(findAccount);
    const page = await pullPage(sendRequest, account?.syncCursor ?? null);
    const isJournalChanged = await database.runTransaction((session) => storePage(session, page));
    if (isJournalChanged) onJournalChange();
    recordCount += page.readings.length;
    if (recordCount > 0) onProgress({ direction: 'pull', recordCount });
    hasMore = page.hasMore;
  }
}
