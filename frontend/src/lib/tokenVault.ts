import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'medha.session';

/** Null too when the keystore cannot decrypt it, as after a restore onto another phone. */
export const readToken = (): Promise<string | null> => getItemAsync(KEY).catch(() => null);

export const keepToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token) : deleteItemAsync(KEY);
