import type { Refusal } from '@medha/core/sync/records';

import { LIST } from './database';
import type { Reader, Transaction } from './database';

export interface OutboxItem<Payload = unknown> {
  seq: number;
  key: string;
  payload: Payload;
}

export interface RefusedItem {
  seq: number;
  kind: string;
  key: string;
  refusal: string;
}

/**
 * Call this in the transaction that makes the record. A newer item replaces a waiting one of the
 * same kind and key, under a new `seq`, so that the older one's acknowledgement cannot remove it.
 */
export async function enqueue(
  tx: Transaction,
  owner: string,
  item: { kind: string; key: string; payload?: object },
): Promise<void> {
  await tx.run(
    'REPLACE INTO outbox (owner, kind, key, payload) VALUES (?, ?, ?, ?)',
    owner,
    item.kind,
    item.key,
    item.payload,
  );
  tx.changed('outbox', 'queued');
}

export async function waitingItems(
  db: Reader,
  owner: string,
  kind: string,
  limit: number,
): Promise<OutboxItem[]> {
  const rows = await db.all<OutboxItem<string | null>>(
    `SELECT seq, key, payload FROM outbox
     WHERE owner = ? AND kind = ? AND refusal IS NULL ORDER BY seq LIMIT ?`,
    owner,
    kind,
    limit,
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload ?? 'null') }));
}

/** Removes what the server acknowledged, and sets aside what it refused. */
export async function closeItems(
  tx: Transaction,
  items: readonly OutboxItem[],
  refused: readonly Refusal[],
): Promise<void> {
  const reasons = new Map(refused.map(({ id, reason }) => [id, reason]));
  for (const { seq, key } of items.filter((item) => reasons.has(item.key))) {
    await tx.run('UPDATE outbox SET refusal = ? WHERE seq = ?', reasons.get(key), seq);
  }
  await tx.run(
    `DELETE FROM outbox WHERE seq IN ${LIST} AND refusal IS NULL`,
    items.map((item) => item.seq),
  );
  tx.changed('outbox');
}

export interface OutboxStatus {
  /** Finished attempts that wait to upload. */
  results: number;
  /** Everything that waits, results included. */
  waiting: number;
  refused: RefusedItem[];
}

export async function outboxStatus(db: Reader, owner: string): Promise<OutboxStatus> {
  const counts = await db.one<Omit<OutboxStatus, 'refused'>>(
    `SELECT count(*) waiting, count(*) FILTER (WHERE kind = 'attempt') results
     FROM outbox WHERE owner = ? AND refusal IS NULL`,
    owner,
  );
  const refused = await db.all<RefusedItem>(
    'SELECT seq, kind, key, refusal FROM outbox WHERE owner = ? AND refusal IS NOT NULL ORDER BY seq',
    owner,
  );
  return { ...counts!, refused };
}

export async function retryRefused(tx: Transaction, owner: string): Promise<void> {
  await tx.run('UPDATE outbox SET refusal = NULL WHERE owner = ?', owner);
  tx.changed('outbox', 'queued');
}

/** Queues everything that the server once acknowledged, after it was restored from a backup. */
export async function requeueHistory(tx: Transaction, owner: string): Promise<void> {
  await tx.run(
    `INSERT OR IGNORE INTO outbox (owner, kind, key, payload)
     SELECT owner, 'attempt', id, NULL FROM attempts WHERE owner = ?1 AND synced AND kind <> 'tournament'
     UNION ALL SELECT owner, 'mastery', id, json_object('id', id, 'questionId', question_id,
         'covers', json(covers), 'undone', json(iif(undone, 'true', 'false')))
       FROM masteries WHERE owner = ?1
     UNION ALL SELECT owner, 'bookmark', question_id, json_object('tappedAt', 0, 'replaces', server_time,
         'starred', json(iif(starred, 'true', 'false')))
       FROM bookmarks WHERE owner = ?1`,
    owner,
  );
  tx.changed('outbox', 'queued');
}
