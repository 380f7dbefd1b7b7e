import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { ApiError, type ApiClient, type RequestSender } from '@/api/client';
import { createStore, type ReadonlyStore } from '@/services/store';
import type { TokenStore } from '@/services/tokenStore';

// The status is stored apart from the token because iOS keeps the keychain when the app is uninstalled.
const STATUS_KEY = 'authStatus';

/** `expired` is a sign-out that the user did not ask for. */
export type AuthState = { status: 'signedIn'; token: string } | { status: 'signedOut' | 'expired'; token: null };

interface AuthenticatorServices {
  api: ApiClient | null;
  tokenStore: TokenStore;
  preferenceStorage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
}

/** Holds the device's token and sends requests with it. */
export interface Authenticator extends ReadonlyStore<AuthState> {
  /** Loads the state that the last launch left. Never rejects, so that the journal opens without a keychain. */
  restoreToken(): Promise<void>;
  storeToken(token: string): Promise<void>;
  discardToken(): Promise<void>;
  /** Adds the current token, if any. If the server refuses that token, the status becomes `expired`. */
  sendRequest: RequestSender;
}

export function createAuthenticator({ api, tokenStore, preferenceStorage }: AuthenticatorServices): Authenticator {
  const { getState, setState, subscribe } = createStore<AuthState>({ status: 'signedOut', token: null });

  async function readStoredState(): Promise<AuthState> {
    const status = await preferenceStorage.getItem(STATUS_KEY).catch(() => null);
    if (api === null || status === null || status === 'signedOut') return { status: 'signedOut', token: null };
    const token = await tokenStore.readToken().catch(() => null);
    return token === null ? { status: 'expired', token } : { status: 'signedIn', token };
  }

  async function clearToken(status: 'signedOut' | 'expired'): Promise<void> {
    setState({ status, token: null });
    // A failed write must not block signing out. Either one alone keeps the next launch from syncing.
    await Promise.allSettled([tokenStore.deleteToken(), preferenceStorage.setItem(STATUS_KEY, status)]);
  }

  return {
    getState,
    subscribe,
    restoreToken: async () => setState(await readStoredState()),
    async storeToken(token) {
      await tokenStore.writeToken(token);
      await preferenceStorage.setItem(STATUS_KEY, 'signedIn');
      setState({ status: 'signedIn', token });
    },
    discardToken: () => clearToken('signedOut'),
    async sendRequest(call, options) {
      if (api === null) throw new ApiError('the build has no API address');
      const token = options?.token ?? getState().token ?? undefined;
      try {
        return await api.sendRequest(call, { ...options, token });
      } catch (error) {
        // A proxy can also answer 401, but not with this code.
        const isTokenRefused = error instanceof ApiError && error.code === 'invalid_token';
        if (isTokenRefused && token === getState().token) await clearToken('expired');
        throw error;
      }
    },
  };
}
