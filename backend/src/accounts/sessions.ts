import { hash, randomBytes } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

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

export async function userOfToken(db: Db, token: string, now: number): Promise<User | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, new Date(now))));
  return row?.user;
}
