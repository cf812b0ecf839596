import type { SignedIn, SignInOptions } from '@medha/core/accounts/user';
import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchSignInOptions, requestCode, verifyCode, verifyGoogleToken } from '@/api/account';
import type { Database } from '@/db/database';
import { guestRecords } from '@/db/owners';
import type { GuestRecords } from '@/db/owners';
import { askGoogle, googleClientId } from '@/lib/googleSignIn';

import { beginSession } from './accountSession';
import { useLocalMutation } from './useLocalQuery';
import type { Action } from './useLocalQuery';

/** What is left to ask once the person is signed in. */
export interface Arrival {
  isNew: boolean;
  guest: GuestRecords | null;
}

async function arrive(db: Database, signedIn: SignedIn): Promise<Arrival> {
  await beginSession(db, signedIn);
  return { isNew: signedIn.isNew, guest: await guestRecords(db) };
}

export const useRequestCode = (): Action<string, Pick<SignInOptions, 'codeDelivery'>> =>
  useMutation({ mutationFn: requestCode });

export const useVerifyCode = (): Action<{ email: string; code: string }, Arrival> =>
  useLocalMutation(async (db, _owner, entry) => arrive(db, await verifyCode(entry)));

/** Null where the server has no Google client for this platform. Closing the window gives null too. */
export function useGoogleSignIn(): Action<void, Arrival | null> | null {
  const { data } = useQuery({ queryKey: ['sign-in-options'], queryFn: fetchSignInOptions });
  const clientId = googleClientId(data?.googleClientIds ?? []);
  const signIn = useLocalMutation(async (db) => {
    const idToken = await askGoogle(clientId!);
    return idToken ? arrive(db, await verifyGoogleToken(idToken)) : null;
  });
  return clientId ? signIn : null;
}
