// Tracks which rows the server has. Among tombstones, only those of the last account are read or changed.
import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { findAccount } from './account';
import { isInList } from './bulkSql';
import type { Session } from './database';
import { isOwnTombstone } from './records';
import { readings, tombstones, type SyncState } from './schema';

/** The approximate size in JSON of a record's keys and short fields. */
const RECORD_OVERHEAD_BYTES = 500;

type RecordTable = typeof readings | typeof tombstones;

export interface PendingRecord {
  id: string;
  estimatedByteCount: number;
}

export interface RejectedReading {
  id: string;
  question: string;
  rejectionReason: string | null;
}

export interface SyncSummary {
  email: string;
  lastSyncAt: string | null;
  /** Excludes rejected records. */
  pendingCount: number;
  rejectedReadings: RejectedReading[];
}

function isAwaitingPush(table: RecordTable): SQL | undefined {
  return and(eq(table.syncState, 'pending'), isNull(table.rejectionReason));
}

function isRejected(table: RecordTable): SQL | undefined {
  return and(eq(table.syncState, 'pending'), isNotNull(table.rejectionReason));
}

export async function listPendingRecords(session: Session): Promise<PendingRecord[]> {
  const { question, notes, outcome, interpretations, versions } = readings;
  const columnSizes = [question, notes, outcome, interpretations, versions].map(
    (column) => sql`octet_length(${column})`,
  );
  const readingSize = sql<number>`${RECORD_OVERHEAD_BYTES} + ${sql.join(columnSizes, sql.raw(' + '))}`;
  const tombstoneSize = sql<number>`${RECORD_OVERHEAD_BYTES} + octet_length(${tombstones.versions})`;
  return session
    .select({ id: readings.id, estimatedByteCount: readingSize })
    .from(readings)
    .where(isAwaitingPush(readings))
    .unionAll(
      session
        .select({ id: tombstones.id, estimatedByteCount: tombstoneSize })
        .from(tombstones)
        .where(and(isOwnTombstone, isAwaitingPush(tombstones))),
    );
}

export async function countPendingRecords(session: Session): Promise<number> {
  const readingCount = await session.$count(readings, isAwaitingPush(readings));
  const tombstoneCount = await session.$count(tombstones, and(isOwnTombstone, isAwaitingPush(tombstones)));
  return readingCount + tombstoneCount;
}

async function updateRecords(
  session: Session,
  values: { syncState?: SyncState; rejectionReason: string | null },
  buildCondition: (table: RecordTable) => SQL | undefined,
): Promise<void> {
  await session.update(readings).set(values).where(buildCondition(readings));
  await session
    .update(tombstones)
    .set(values)
    .where(and(isOwnTombstone, buildCondition(tombstones)));
}

export async function setSyncState(session: Session, ids: string[], syncState: SyncState): Promise<void> {
  if (ids.length === 0) return;
  await updateRecords(session, { syncState, rejectionReason: null }, (table) => isInList(table.id, ids));
}

/** The record stays pending, but is not pushed until it changes or `clearRejections` is called. */
export function markRejected(session: Session, id: string, rejectionReason: string): Promise<void> {
  return updateRecords(session, { rejectionReason }, (table) => eq(table.id, id));
}

export function clearRejections(session: Session): Promise<void> {
  return updateRecords(session, { rejectionReason: null }, isRejected);
}

export async function loadSyncSummary(session: Session): Promise<SyncSummary> {
  const lastAccount = await findAccount(session);
  if (!lastAccount) throw new Error('loadSyncSummary requires an account row');
  const rejectedReadings = await session
    .select({ id: readings.id, question: readings.question, rejectionReason: readings.rejectionReason })
    .from(readings)
    .where(isRejected(readings))
    .orderBy(desc(readings.updatedAt));
  const { email, lastSyncAt } = lastAccount;
  return { email, lastSyncAt, pendingCount: await countPendingRecords(session), rejectedReadings };
}
