import type { Database } from '@/db/database';
import { countPendingRecords } from '@/db/syncStates';
import { calculateRetryDelay } from './backoff';
import { subscribeToChanges, type ChangeEventOptions } from './changeEvents';
import type { SyncEngine } from './syncEngine';

/** How long writes must pause before they are pushed. */
const EDIT_DELAY_MS = 1000;
/** Gathers the events of another device's consecutive batches into one sync. */
const CHANGE_EVENT_DELAY_MS = 250;

interface AutomaticSyncOptions extends ChangeEventOptions {
  database: Database;
  syncEngine: SyncEngine;
}

/** Syncs now, after each edit, on the server's events and after a failure, until the returned function is called. */
export function startAutomaticSync(options: AutomaticSyncOptions): () => void {
  const { database, syncEngine, randomSource } = options;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSyncRequired = false;
  let failureCount = 0;

  async function hasUnsentEdits(): Promise<boolean> {
    // A running sync sends them itself, or asks for a retry.
    if (syncEngine.getState().isSyncing) return false;
    // If the query fails, syncing reports the storage failure.
    return (await database.runQuery(countPendingRecords).catch(() => null)) !== 0;
  }

  async function syncIfNeeded(): Promise<void> {
    if (!isSyncRequired && !(await hasUnsentEdits())) return;
    isSyncRequired = false;
    await syncEngine.syncJournal();
  }

  /** All triggers share one timer, so continuous typing postpones them all. */
  function restartTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(syncIfNeeded, delayMs);
  }

  function scheduleSync(delayMs: number): void {
    isSyncRequired = true;
    restartTimer(delayMs);
  }

  function scheduleRetry(): void {
    const { isSyncing, needsRetry } = syncEngine.getState();
    if (isSyncing) return;
    failureCount = needsRetry ? failureCount + 1 : 0;
    if (needsRetry) scheduleSync(calculateRetryDelay(failureCount, randomSource));
  }

  const subscriptions = [
    database.addCommitListener(() => restartTimer(EDIT_DELAY_MS)),
    subscribeToChanges(options, () => scheduleSync(CHANGE_EVENT_DELAY_MS)),
    syncEngine.subscribe(scheduleRetry),
  ];
  void syncEngine.syncIncludingRejected();

  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
