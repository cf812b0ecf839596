import type { Track } from '../bank/exams';
import type { District } from './districts';

export const LANGUAGES = ['bn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Profile {
  displayName: string;
  district: District | null;
  targetTracks: Track[];
  language: Language;
}

/** An account, as its own holder sees it. */
export interface User extends Profile {
  id: string;
  email: string;
  isEditor: boolean;
  createdAt: string;
}

export interface SignedIn {
  token: string;
  user: User;
  /** This sign-in made the account. */
  isNew: boolean;
}

/** `GET /auth/options`. */
export interface SignInOptions {
  /** `console` when the server has no SMTP address. */
  codeDelivery: 'mail' | 'console';
  /** In the order web, Android, iOS. Empty when Google sign-in is off. */
  googleClientIds: string[];
}
