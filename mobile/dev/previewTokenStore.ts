import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/services/tokenStore';

const TOKEN_KEY = 'token';

/** A browser has no keychain. */
export const previewTokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
