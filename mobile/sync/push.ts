import isEqual from 'fast-deep-equal';
import { ApiError, type RequestSender } from '@/api/client';
import { pushRecords, type PushResponse } from '@/api/sync';
import type { Session } from '@/db/database';
import { findRecords } from '@/db/records';
import { listPendingRecords, markRejected, setSyncState, type PendingRecord } from '@/db/syncStates';
import type { ReadingRecord } from '@/domain/reading';
import type { SyncContext } from './syncContext';

const MAX_BATCH_RECORDS = 200;
const MAX_BATCH_BYTES = 1024 * 1024;
const TOO_LARGE_REASON = 'It is over the server’s size limit. Try shortening its notes.';

/** Returns the ids of each batch. A record above `MAX_BATCH_BYTES` gets a batch of its own. */
function splitIntoBatches(records: PendingRecord[]): string[][] {
  const batches: string[][] = [];
  let batch: string[] = [];
  let remainingBytes = 0;
  for (const { id, estimatedByteCount } of records) {
    if (batch.length === MAX_BATCH_RECORDS || estimatedByteCount > remainingBytes) {
      batch = [];
      batches.push(batch);
      remainingBytes = MAX_BATCH_BYTES;
    }
    batch.push(id);
    remainingBytes -= estimatedByteCount;
  }
  return batches;
}

/** A proxy can have a lower size limit than the API, so a batch that gets a 413 is sent again in halves. */
async function pushWithinSizeLimit(sendRequest: RequestSender, records: ReadingRecord[]): Promise<PushResponse> {
  try {
    return await pushRecords(sendRequest, records);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 413)) throw error;
  }
  if (records.length <= 1) {
    return { acceptedIds: [], rejected: records.map(({ id }) => ({ id, reason: TOO_LARGE_REASON })) };
  }
  const middleIndex = Math.ceil(records.length / 2);
  const first = await pushWithinSizeLimit(sendRequest, records.slice(0, middleIndex));
  const second = await pushWithinSizeLimit(sendRequest, records.slice(middleIndex));
  return {
    acceptedIds: [...first.acceptedIds, ...second.acceptedIds],
    rejected: [...first.rejected, ...second.rejected],
  };
}

/** The response says nothing about a row that was edited during the request, so that row stays pending. */
async function storePushResponse(
  session: Session,
  sentRecords: Map<string, ReadingRecord>,
  { acceptedIds, rejected }: PushResponse,
): Promise<void> {
  const storedRecords = await findRecords(session, [...sentRecords.keys()]);
  const isUnchanged = (id: string): boolean =>
    sentRecords.has(id) && isEqual(sentRecords.get(id), storedRecords.get(id));
  await setSyncState(session, acceptedIds.filter(isUnchanged), 'synced');
  for (const { id, reason } of rejected) {
    if (isUnchanged(id)) await markRejected(session, id, reason);
  }
}

export async function pushPendingRecords({ database, sendRequest, onProgress }: SyncContext): Promise<void> {
  const pendingRecords = await database.runQuery(listPendingRecords);
  let recordCount = 0;
  for (const ids of splitIntoBatches(pendingRecords)) {
    const sentRecords = await database.runQuery((session) => findRecords(session, ids));
    const response = await pushWithinSizeLimit(sendRequest, [...sentRecords.values()]);
    await database.runTransaction((session) => storePushResponse(session, sentRecords, response));
    recordCount += ids.length;
    onProgress({ direction: 'push', recordCount, totalCount: pendingRecords.length });
  }
}
