import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { incomingRow } from '../db/bulk';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { refundAllowance, spendAllowance } from '../limits/allowances';
import { hashToken } from './sessions';
import { signInCodes } from './tables';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const MINUTE_MS = 60_000;

const hashCode = (code: string, salt: string): string =>
  createHmac('sha256', salt).update(code).digest('base64url');

/** Counts a request against the limits, and gives the way to take it back if no mail goes out. */
export async function spendCodeRequest(
  db: Db,
  { email, ip }: { email: string; ip: string },
  now: number,
): Promise<() => Promise<void>> {
  const limits = [
    { key: `code-burst:${hashToken(email)}`, limit: 5, minutes: 15 },
    { key: `code-day:${hashToken(email)}`, limit: 20, minutes: 24 * 60 },
    // Wide, since thousands of candidates share one carrier address.
    { key: `code-address:${ip}`, limit: 20_000, minutes: 60 },
  ];
  await db.transaction(async (tx) => {
    for (const { key, limit, minutes } of limits) {
      if (await spendAllowance(tx, { key, limit, now, resetsAt: now + minutes * MINUTE_MS }))
        continue;
      throw new Problem(429, 'too-many-codes', 'Too many codes were asked for. Try again later');
    }
  });
  return async () => {
    for (const { key } of limits) await refundAllowance(db, key);
  };
}

export const newCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

/** It replaces any earlier code for this address. */
export async function storeCode(db: Db, email: string, code: string, now: number): Promise<void> {
  const salt = randomBytes(16).toString('base64url');
  await db
    .insert(signInCodes)
    .values({
      email,
      salt,
      codeHash: hashCode(code, salt),
      triesLeft: TRIES_PER_CODE,
      expiresAt: new Date(now + CODE_MINUTES * MINUTE_MS),
    })
    .onConflictDoUpdate({ target: signInCodes.email, set: incomingRow(signInCodes) });
}

/** The try is counted before the code is compared, so parallel guesses get no extra ones. */
export async function redeemCode(db: Db, email: string, code: string, now: number): Promise<void> {
  const forEmail = eq(signInCodes.email, email);
  const [live] = await db
    .update(signInCodes)
    .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
    .where(and(forEmail, gt(signInCodes.triesLeft, 0), gt(signInCodes.expiresAt, new Date(now))))
    .returning();
  if (!live) throw Problem.invalid({ code: 'This code no longer works. Ask for a new one' });
  const used = await db
    .delete(signInCodes)
    .where(and(forEmail, eq(signInCodes.codeHash, hashCode(code, live.salt))))
    .returning();
  if (used.length === 0) throw Problem.invalid({ code: 'That is not the code we sent' });
}

export async function dropExpiredCodes(db: Db, now: number): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(now)));
}
