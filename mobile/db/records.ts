// Reads and writes whole records. An id is in `readings` or among the last account's tombstones, never both.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';
import { isLiveReading, isTombstone, type Reading, type ReadingRecord, type Tombstone } from '@/domain/reading';
import { normalizeSearchText } from '@/domain/text';
import { isInList, replaceRows } from './bulkSql';
import type { Session } from './database';
import { memoizeQuery } from './preparedQueries';
import { account, readings, tombstones, type SyncState } from './schema';

const { syncState, rejectionReason, searchText, ...contentColumns } = getTableColumns(readings);

/** Selects a `Reading` from the `readings` table. */
export const readingSelection = { ...contentColumns, deletedAt: sql<null>`null` };

/** Selects a `Tombstone` from the `tombstones` table. */
export const tombstoneSelection = {
  id: tombstones.id,
  updatedAt: tombstones.updatedAt,
  deletedAt: tombstones.deletedAt,
  versions: tombstones.versions,
};

/** True for the tombstones of the account that was last signed in. */
export const isOwnTombstone = eq(tombstones.userId, sql`(select user_id from ${account})`);

const getLastUserQuery = memoizeQuery((session) => session.select({ userId: account.userId }).from(account).prepare());

const getReadingQuery = memoizeQuery((session) =>
  session
    .select(readingSelection)
    .from(readings)
    .where(eq(readings.id, sql.placeholder('readingId')))
    .prepare(),
);

export function getIds(records: ReadingRecord[]): string[] {
  return records.map((record) => record.id);
}

/** Returns the id of the account that was last signed in, or null if the device never had one. */
async function findLastUserId(session: Session): Promise<string | null> {
  const row = await getLastUserQuery(session).get();
  return row?.userId ?? null;
}

export async function findReading(session: Session, readingId: string): Promise<Reading | null> {
  return (await getReadingQuery(session).get({ readingId })) ?? null;
}

/** Returns the stored reading or tombstone of each id that has one. */
export async function findRecords(session: Session, ids: string[]): Promise<Map<string, ReadingRecord>> {
  const liveReadings = await session.select(readingSelection).from(readings).where(isInList(readings.id, ids));
  const storedTombstones =
    liveReadings.length === ids.length
      ? []
      : await session
          .select(tombstoneSelection)
          .from(tombstones)
          .where(and(isOwnTombstone, isInList(tombstones.id, ids)));
  return new Map([...storedTombstones, ...liveReadings].map((record) => [record.id, record]));
}

function buildRow(reading: Reading, userId: string | null, state: SyncState): typeof readings.$inferInsert {
  return {
    ...reading,
    syncState: userId === null ? 'local' : state,
    rejectionReason: null,
    searchText: normalizeSearchText(`${reading.question}\n${reading.notes}\n${reading.outcome}`),
  };
}

async function writeReadings(
  session: Session,
  records: Reading[],
  userId: string | null,
  state: SyncState,
): Promise<void> {
  const rows = records.map((reading) => buildRow(reading, userId, state));
  await replaceRows(session, readings, rows);
  if (userId === null) return;
  await session.delete(tombstones).where(and(isOwnTombstone, isInList(tombstones.id, getIds(records))));
}

async function writeTombstones(
  session: Session,
  records: Tombstone[],
  userId: string | null,
  state: SyncState,
): Promise<void> {
  await session.delete(readings).where(isInList(readings.id, getIds(records)));
  // A device that never had an account has no server copy to delete.
  if (userId === null) return;
  const rows = records.map((tombstone) => ({ ...tombstone, userId, syncState: state }));
  await replaceRows(session, tombstones, rows);
}

/** Stores `records` as they are, replacing whatever has the same id. Call it inside a transaction. */
export async function writeRecords(
  session: Session,
  records: ReadingRecord[],
  state: Exclude<SyncState, 'local'> = 'pending',
): Promise<void> {
  const userId = await findLastUserId(session);
  const liveReadings = records.filter(isLiveReading);
  const newTombstones = records.filter(isTombstone);
  if (liveReadings.length > 0) await writeReadings(session, liveReadings, userId, state);
  if (newTombstones.length > 0) await writeTombstones(session, newTombstones, userId, state);
}

/** Replaces `storedReading` with `reading`. Writing only the columns that differ leaves most indexes untouched. */
export async function writeChangedColumns(session: Session, storedReading: Reading, reading: Reading): Promise<void> {
  const row = buildRow(reading, await findLastUserId(session), 'pending');
  const changedEntries = Object.entries(row).filter(
    ([key, value]) => !isEqual(value, storedReading[key as keyof Reading]),
  );
  await session.update(readings).set(Object.fromEntries(changedEntries)).where(eq(readings.id, reading.id));
}
