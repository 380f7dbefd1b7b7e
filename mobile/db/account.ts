import { eq } from 'drizzle-orm';
import { advanceTimestamp } from '@/domain/editing';
import { mergeReadings } from '@/domain/merge';
import type { Session } from './database';
import { readingSelection, tombstoneSelection, writeRecords } from './records';
import { account, readings, tombstones } from './schema';

export type Account = typeof account.$inferSelect;

/** Returns the account that was last signed in, or null if the device never had one. */
export async function findAccount(session: Session): Promise<Account | null> {
  return (await session.select().from(account).get()) ?? null;
}

export async function updateAccount(
  session: Session,
  changes: Partial<Pick<Account, 'syncCursor' | 'lastSyncAt'>>,
): Promise<void> {
  await session.update(account).set(changes);
}

/** A reading that `userId` deleted can have returned to the device while another account was in use. */
async function mergeRetainedTombstones(session: Session, userId: string): Promise<void> {
  const conflicts = await session
    .select({ reading: readingSelection, tombstone: tombstoneSelection })
    .from(tombstones)
    .innerJoin(readings, eq(readings.id, tombstones.id))
    .where(eq(tombstones.userId, userId));
  const mergedRecords = conflicts
    .map(({ reading, tombstone }) => mergeReadings(reading, tombstone))
    .map((record) => ({ ...record, updatedAt: advanceTimestamp(record.updatedAt) }));
  await writeRecords(session, mergedRecords);
}

/** Records a sign-in: resets the cursor and marks every row pending. Call it inside a transaction. */
export async function activateAccount(
  session: Session,
  { userId, email }: Pick<Account, 'userId' | 'email'>,
): Promise<void> {
  await session.delete(account);
  await session.insert(account).values({ userId, email });
  await mergeRetainedTombstones(session, userId);
  const pendingState = { syncState: 'pending', rejectionReason: null } as const;
  await session.update(readings).set(pendingState);
  await session.update(tombstones).set(pendingState).where(eq(tombstones.userId, userId));
}
