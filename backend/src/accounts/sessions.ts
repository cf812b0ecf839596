import { hash, randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { batched } from '../db/batched';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { sessions, users, type User } from './tables';

// An admission season, with room to spare.
const SESSION_MS = 365 * 24 * 60 * 60 * 1000;

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export async function openSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: new Date(now + SESSION_MS) });
  return token;
}

type LookUp = (tokenHash: string) => Promise<{ user: User; expiresAt: Date } | undefined>;
const lookUps = new WeakMap<Db, LookUp>();

const batchedLookUp = (db: Db): LookUp =>
  batched(async (tokenHashes: string[]) => {
    const rows = await db
      .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(isAnyOf(sessions.tokenHash, tokenHashes));
    const found = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => found.get(tokenHash));
  });

/** Requests that arrive together share one query. Nothing is cached, so revoking is immediate. */
export async function userOfToken(db: Db, token: string, now: number): Promise<User | undefined> {
  if (!lookUps.has(db)) lookUps.set(db, batchedLookUp(db));
  const session = await lookUps.get(db)!(hashToken(token));
  return session && session.expiresAt.getTime() > now ? session.user : undefined;
}
