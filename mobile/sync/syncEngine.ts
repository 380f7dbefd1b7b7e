import { ZodError } from 'zod';
import { ApiError } from '@/api/client';
import { updateAccount } from '@/db/account';
import type { Database, Session } from '@/db/database';
import { clearRejections, countPendingRecords } from '@/db/syncStates';
import type { Clock } from '@/services/clock';
import { createStore, type ReadonlyStore } from '@/services/store';
import type { Authenticator } from './authenticator';
import { pullChanges } from './pull';
import { pushPendingRecords } from './push';
import type { SyncContext, SyncProgress } from './syncContext';

const MAX_ROUNDS = 3;

export type SyncFailure = 'unreachable' | 'serverError' | 'invalidResponse' | 'storage';

export interface SyncActivity {
  isSyncing: boolean;
  /** Null until the running sync has transferred a record. */
  progress: SyncProgress | null;
  /** Why the last sync failed. It stays set during a retry, until a record is transferred. */
  failure: SyncFailure | null;
  /** Whether the last sync failed or left records pending. */
  needsRetry: boolean;
}

const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, progress: null, failure: null, needsRetry: false };

interface SyncEngineOptions {
  database: Database;
  clock: Clock;
  authenticator: Authenticator;
  onJournalChange(): void;
  /** Awaited before `isSyncing` becomes false. */
  onSyncEnd(): Promise<void>;
}

export interface SyncEngine extends ReadonlyStore<SyncActivity> {
  /** Syncs, after the running sync if there is one. Never rejects: a failure is reported in the state. */
  syncJournal(): Promise<void>;
  /** Like `syncJournal`, but also sends the records that the server rejected earlier. */
  syncIncludingRejected(): Promise<void>;
}

function classifyError(error: unknown): SyncFailure {
  if (error instanceof ApiError) return error.status === null ? 'unreachable' : 'serverError';
  return error instanceof ZodError ? 'invalidResponse' : 'storage';
}

/** Pushes and pulls until nothing is pending, at most `MAX_ROUNDS` times. Returns whether nothing is. */
async function runRounds(context: SyncContext): Promise<boolean> {
  for (let round = 1; round <= MAX_ROUNDS; round += 1) {
    await pushPendingRecords(context);
    await pullChanges(context);
    if ((await context.database.runQuery(countPendingRecords)) === 0) return true;
  }
  return false;
}

export function createSyncEngine({
  database,
  clock,
  authenticator,
  onJournalChange,
  onSyncEnd,
}: SyncEngineOptions): SyncEngine {
  const { getState, setState, subscribe } = createStore(IDLE_ACTIVITY);
  let activeSyncs: Promise<void> | null = null;
  let isSyncRequested = false;
  let shouldIncludeRejected = false;

  function createContext(token: string): SyncContext {
    // Checking inside the task, not before queueing it, keeps a late response out of another account's journal.
    function guardSession(session: Session): Session {
      if (authenticator.getState().token !== token) throw new Error('token changed during the sync');
      return session;
    }
    return {
      database: {
        runQuery: (task) => database.runQuery((session) => task(guardSession(session))),
        runTransaction: (task) => database.runTransaction((session) => task(guardSession(session))),
      },
      sendRequest: (call, options) => authenticator.sendRequest(call, { ...options, token }),
      onProgress: (progress) => setState({ ...getState(), progress, failure: null }),
      onJournalChange,
    };
  }

  async function runSync(): Promise<SyncActivity> {
    const { token } = authenticator.getState();
    if (token === null) return IDLE_ACTIVITY;
    const context = createContext(token);
    try {
      if (shouldIncludeRejected) {
        await context.database.runTransaction(clearRejections);
        shouldIncludeRejected = false;
      }
      const isComplete = await runRounds(context);
      const lastSyncAt = clock.getNow().toISOString();
      await context.database.runTransaction((session) => updateAccount(session, { lastSyncAt }));
      return { ...IDLE_ACTIVITY, needsRetry: !isComplete };
    } catch (error) {
      if (authenticator.getState().token !== token) return IDLE_ACTIVITY;
      return { ...IDLE_ACTIVITY, failure: classifyError(error), needsRetry: true };
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    while (isSyncRequested) {
      isSyncRequested = false;
      setState({ ...getState(), isSyncing: true });
      const finalActivity = await runSync();
      await onSyncEnd();
      setState(finalActivity);
    }
    activeSyncs = null;
  }

  function syncJournal(): Promise<void> {
    isSyncRequested = true;
    activeSyncs ??= runRequestedSyncs();
    return activeSyncs;
  }

  // A failure belongs to the sign-in under which it happened.
  authenticator.subscribe(() => setState({ ...getState(), failure: null }));

  return {
    getState,
    subscribe,
    syncJournal,
    syncIncludingRejected() {
      shouldIncludeRejected = true;
      return syncJournal();
    },
  };
}
