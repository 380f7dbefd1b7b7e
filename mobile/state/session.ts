import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import type { RequestSender } from '@/api/client';
import { createAuthenticator, type Authenticator, type AuthState } from '@/sync/authenticator';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';
import { invalidateJournal, JOURNAL_KEY } from './journal';
import { useServices, type Services } from './services';

export const SYNC_SUMMARY_KEY = [JOURNAL_KEY, 'syncSummary'];

interface AccountSession {
  authenticator: Authenticator;
  syncEngine: SyncEngine;
}

export const AccountSessionContext = createContext<AccountSession | null>(null);

function createAccountSession(services: Services, queryClient: QueryClient): AccountSession {
  const authenticator = createAuthenticator(services);
  const syncEngine = createSyncEngine({
    database: services.database,
    clock: services.clock,
    authenticator,
    onJournalChange: () => void invalidateJournal(queryClient),
    onSyncEnd: () => queryClient.invalidateQueries({ queryKey: SYNC_SUMMARY_KEY }),
  });
  return { authenticator, syncEngine };
}

/** Creates the app's one session. Returns null until the stored token has been read. */
export function useRestoredAccountSession(): AccountSession | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const [accountSession] = useState(() => createAccountSession(services, queryClient));
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void accountSession.authenticator.restoreToken().then(() => setIsRestored(true));
  }, [accountSession]);
  return isRestored ? accountSession : null;
}

export function useAccountSession(): AccountSession {
  const accountSession = use(AccountSessionContext);
  if (!accountSession) throw new Error('useAccountSession requires an AccountSessionContext ancestor');
  return accountSession;
}

export function useAuthState(): AuthState {
  const { authenticator } = useAccountSession();
  return useSyncExternalStore(authenticator.subscribe, authenticator.getState);
}

export function useIsSignedIn(): boolean {
  return useAuthState().status === 'signedIn';
}

/** Returns a function that calls the API as the signed-in user. A refused token signs the app out. */
export function useAuthenticatedRequest(): RequestSender {
  return useAccountSession().authenticator.sendRequest;
}
