import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppFailure } from './failure';
import { newId } from './newId';

const IN_BROWSER = Platform.OS === 'web';

/** The server lists Google's client ids in the order web, Android, iOS. */
export const googleClientId = (ids: readonly string[]): string | undefined =>
  ids[Platform.select({ android: 1, ios: 2, default: 0 })];

/** Google's ID token, or null if the person closed the window or declined. */
export async function askGoogle(clientId: string): Promise<string | null> {
  const redirectUri = IN_BROWSER
    ? `${window.location.origin}/app/sign-in`
    : `${Constants.expoConfig?.android?.package}:/oauthredirect`;
  // A web client cannot exchange a code without its secret; a phone's client can, with PKCE.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    responseType: IN_BROWSER ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !IN_BROWSER,
    extraParams: { nonce: newId() },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new AppFailure('unknown', result.error?.message);
  }
  if (result.type !== 'success') return null;
  if (IN_BROWSER) return result.params.id_token ?? null;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code!,
      extraParams: { code_verifier: request.codeVerifier! },
    },
    discovery,
  );
  return idToken ?? null;
}
