import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'medha.session';
// iOS's default travels in backups, and cannot be read if the phone locks while the app starts.
const ON_THIS_PHONE = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null too when the keystore cannot decrypt it, as after a restore onto another phone. */
export const readToken = (): Promise<string | null> => getItemAsync(KEY).catch(() => null);

export const keepToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token, ON_THIS_PHONE) : deleteItemAsync(KEY);
