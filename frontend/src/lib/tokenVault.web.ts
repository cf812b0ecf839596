// A browser has no keychain. The token is as safe as the origin's other storage.
const KEY = 'medha.session';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export async function keepToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
