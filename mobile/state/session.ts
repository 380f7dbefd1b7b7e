import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import type { RequestSender } from '@/api/client';
import { createAuthenticator, type Authenticator, type AuthState } from '@/sync/authenticator';
import { useServices } from './services';

interface AccountSession {
  authenticator: Authenticator;
}

export const AccountSessionContext = createContext<AccountSession | null>(null);

/** Creates the app's one session. Returns null until the stored token has been read. */
export function useRestoredAccountSession(): AccountSession | null {
  const services = useServices();
  const [accountSession] = useState(() => ({ authenticator: createAuthenticator(services) }));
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

/** Returns a function that calls the API as the signed-in user. A 401 signs the app out. */
export function useAuthenticatedRequest(): RequestSender {
  return useAccountSession().authenticator.sendRequest;
}
