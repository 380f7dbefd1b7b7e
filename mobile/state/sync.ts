import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { loadSyncSummary, type SyncSummary } from '@/db/syncStates';
import { startAutomaticSync } from '@/sync/automaticSync';
import type { SyncProgress } from '@/sync/syncContext';
import type { SyncFailure } from '@/sync/syncEngine';
import { useAppStateListener } from './appState';
import { useIsOnline } from './network';
import { useServices } from './services';
import { SYNC_SUMMARY_KEY, useAccountSession, useAuthState } from './session';

export type SyncStatus =
  | { phase: 'synced' }
  | { phase: 'syncing'; progress: SyncProgress | null }
  | { phase: 'blocked'; cause: SyncFailure | 'offline' };

/** Keeps the journal in sync while the app is signed in, online and in the foreground. */
export function useAutomaticSync(): void {
  const { api, database, randomSource } = useServices();
  const { syncEngine } = useAccountSession();
  const { token } = useAuthState();
  const isOnline = useIsOnline();
  const [isInForeground, setIsInForeground] = useState(true);

  useAppStateListener('active', () => setIsInForeground(true));
  useAppStateListener('background', () => {
    setIsInForeground(false);
    // Sends the last edit if the system leaves time for it. Otherwise it stays pending.
    if (isOnline) void syncEngine.syncJournal();
  });

  useEffect(() => {
    if (api === null || token === null || !isOnline || !isInForeground) return undefined;
    return startAutomaticSync({ api, token, database, randomSource, syncEngine });
  }, [api, token, database, randomSource, syncEngine, isOnline, isInForeground]);
}

/** Use it only while signed in. */
export function useSyncSummaryQuery(): UseQueryResult<SyncSummary> {
  const { database } = useServices();
  return useQuery({
    queryKey: SYNC_SUMMARY_KEY,
    queryFn: () => database.runQuery(loadSyncSummary),
    // The next sign-in must not start from this account's summary.
    gcTime: 0,
  });
}

export function useSyncStatus({ pendingCount, lastSyncAt }: SyncSummary): SyncStatus {
  const { syncEngine } = useAccountSession();
  const { progress, failure } = useSyncExternalStore(syncEngine.subscribe, syncEngine.getState);
  const isOnline = useIsOnline();
  if (!isOnline) return { phase: 'blocked', cause: 'offline' };
  if (failure) return { phase: 'blocked', cause: failure };
  // A sync that finds nothing to transfer is not shown, so the status does not flicker.
  return progress || pendingCount > 0 || lastSyncAt === null ? { phase: 'syncing', progress } : { phase: 'synced' };
}

export function useSyncNow(): UseMutationResult<void, Error, void> {
  const { syncEngine } = useAccountSession();
  return useMutation({ mutationFn: () => syncEngine.syncIncludingRejected() });
}

/** Syncs, then resolves to the number of changes that only this device has. */
export function useFinalSync(): UseMutationResult<number, Error, void> {
  const { database } = useServices();
  const { authenticator, syncEngine } = useAccountSession();
  return useMutation({
    async mutationFn() {
      await syncEngine.syncIncludingRejected();
      // After a 401 the account may be gone, and with it the readings that are marked as synced.
      if (authenticator.getState().token === null) throw new Error('token was refused during the sync');
      const { pendingCount, rejectedReadings } = await database.runQuery(loadSyncSummary);
      return pendingCount + rejectedReadings.length;
    },
  });
}
