import type { User } from '@medha/core/accounts/user';
import { create } from 'zustand';

import { GUEST } from '../lib/guest';

export interface AccountState {
  user: User | null;
  token: string | null;
  /** The server has rejected `token`. */
  rejected: boolean;
}

export const SIGNED_OUT: AccountState = { user: null, token: null, rejected: false };

export const accountStore = create<AccountState>(() => SIGNED_OUT);

/** Whose local records are shown and written. */
export const ownerOf = ({ user }: AccountState): string => user?.id ?? GUEST;
