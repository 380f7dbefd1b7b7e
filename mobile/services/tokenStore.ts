import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'token';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const secureTokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  // A token belongs to one device, so a backup of the phone must not carry it to another.
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
