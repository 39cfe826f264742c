import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'bedside.token';

/** A browser has no keychain, so the token is kept in the origin's own storage. */
export const tokenStorage = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
