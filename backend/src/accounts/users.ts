import { randomInt, randomUUID } from 'node:crypto';

import type { District } from '@medha/core/accounts/districts';
import type { SignedIn, User as OwnAccount } from '@medha/core/accounts/user';
import { toBanglaDigits } from '@medha/core/text/normalise';
import { eq, ne, sql } from 'drizzle-orm';

import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { anonymiseEntries } from '../tournaments/rejudge';
import type { Services } from '../services';
import { openSession } from './sessions';
import { signInCodes, users, type User } from './tables';

/** An address that has just been verified. */
export interface Identity {
  email: string;
  displayName?: string;
}

/** Holds the email address, so it goes only to the account's own holder. */
export function toOwnAccount(user: User): OwnAccount {
  const { id, email, displayName, targetTracks, language, isEditor } = user;
  return {
    ...{ id, email, displayName, targetTracks, language, isEditor },
    district: user.district as District | null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Never drawn from the address, since leaderboards show it. */
const standInName = (): string => `শিক্ষার্থী ${toBanglaDigits(String(randomInt(1000, 10_000)))}`;

/** The same address is the same account, however it was verified. */
export async function signIn(
  { db, clock, settings }: Services,
  identity: Identity,
): Promise<SignedIn> {
  const { email, displayName = standInName() } = identity;
  const id = randomUUID();
  const isEditor = settings.EDITOR_EMAILS.includes(email);
  const [user] = await db
    .insert(users)
    .values({ id, email, displayName, isEditor, createdAt: new Date(clock.now()) })
    .onConflictDoUpdate({
      target: users.email,
      set: { isEditor: sql`${users.isEditor} or excluded.is_editor` },
    })
    .returning();
  const token = await openSession(db, user!.id, clock.now());
  return { token, user: toOwnAccount(user!), isNew: user!.id === id };
}

/** Makes exactly these accounts editors. An empty list is an unset setting, and changes nothing. */
export async function appointEditors(db: Db, emails: readonly string[]): Promise<void> {
  if (emails.length === 0) return;
  const listed = sql`(${isAnyOf(users.email, emails)})`;
  await db.update(users).set({ isEditor: listed }).where(ne(users.isEditor, listed));
}

/** Sessions, attempts, bookmarks, mastered events and generated sets go with the row. */
export async function deleteAccount(db: Db, user: User): Promise<void> {
  await db.transaction(async (tx) => {
    await anonymiseEntries(tx, user.id);
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
