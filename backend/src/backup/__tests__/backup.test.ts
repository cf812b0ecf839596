import { randomBytes } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { openDatabase, selectRows } from '../../db/database';
import { saveFigure } from '../../questions/figures';
import { addCandidates } from '../../testing/arena';
import { scratchStorage } from '../../testing/scratchStorage';
import { startTestServer } from '../../testing/testServer';
import { throwawayPostgres } from '../../testing/throwawayPostgres';
import { putToUse } from '../../testing/usedServer';
import { backUp } from '../backUp';
import { restore } from '../restore';
import { knownMigrations } from '../schema';

/** Every table's rows and constraints, found without the code under test. */
const contentsOf = (db) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    const contents = {};
    const tables = sql`select tablename as name from pg_tables where schemaname = 'public'`;
    for (const { name } of await selectRows(tx, tables)) {
      const rows = await selectRows(
        tx,
        sql`select md5(t::text) as row from ${sql.identifier(name)} t union all
            select conname from pg_constraint where conrelid = to_regclass(${name}) and contype <> 'n'`,
      );
      contents[name] = rows.map(({ row }) => row).sort();
    }
    return contents;
  });

async function emptyDatabase(postgresUrl?) {
  const storage = await scratchStorage(postgresUrl);
  const { db, close } = await openDatabase(storage.env);
  onTestFinished(() => close().then(storage.remove));
  return db;
}

async function backupOf(db, output = new PassThrough()) {
  return (await Promise.all([buffer(output), backUp(db, output)]))[0];
}

const edited = (change) => gzipSync(change(gunzipSync(backup).toString()));

let before, backup;
beforeAll(async () => {
  const server = await startTestServer();
  await putToUse(server);
  await server.pause();
  await addCandidates(server.db, 5000);
  await saveFigure(server.db, 'image/png', randomBytes(5_000_000));
  await server.db.execute(sql`insert into formulas values ('json null', 'null')`);
  before = await contentsOf(server.db);
  backup = await backupOf(server.db);
  await server.close();
});

test('a restore gives back every row, goes on numbering, and is refused a second time', async () => {
  const db = await emptyDatabase();
  expect(await restore(db, Readable.from([backup]))).toBeGreaterThan(10_000);
  expect(await contentsOf(db)).toEqual(before);

  await expect(restore(db, Readable.from([backup]))).rejects.toThrow(/already holds data/);
  expect(await contentsOf(db)).toEqual(before);
  const next = sql`select nextval('problem_reports_seq_seq') > max(seq) as fresh from problem_reports`;
  expect(await selectRows(db, next)).toEqual([{ fresh: true }]);
});

test('it moves to PostgreSQL, where a backup is of one moment, and back', async () => {
  const postgres = await throwawayPostgres();
  onTestFinished(postgres.stop);
  const db = await emptyDatabase(postgres.url);
  await restore(db, Readable.from([backup]));
  expect(await contentsOf(db)).toEqual(before);

  let hasWritten = false;
  const writesMeanwhile = new PassThrough({
    async transform(chunk, _, done) {
      if (!hasWritten) await addCandidates(db, 10);
      hasWritten = true;
      done(null, chunk);
    },
  });
  const again = await emptyDatabase();
  await restore(again, Readable.from([await backupOf(db, writesMeanwhile)]));
  expect(await contentsOf(db)).not.toEqual(before);
  expect(await contentsOf(again)).toEqual(before);
});

test('a bad file changes nothing, and an empty database makes no backup', async () => {
  const db = await emptyDatabase();
  const empty = await contentsOf(db);
  const files = [
    [Buffer.alloc(0), /damaged/],
    [Buffer.from('{"questions":[]}'), /not a Medha backup/],
    [backup.subarray(0, backup.length / 2), /cut short/],
    [backup.subarray(0, -1), /cut short/],
    [edited((text) => text.slice(0, text.lastIndexOf('{"rowCount"'))), /cut short/],
    [edited((text) => text.replace('"version":1', '"version":2')), /newer/],
    [edited((text) => text.replace('"migration":"', '"migration":"later')), /newer/],
  ];
  for (const [file, message] of files) {
    await expect(restore(db, Readable.from([file]))).rejects.toThrow(message);
    expect(await contentsOf(db)).toEqual(empty);
  }
  await expect(backUp(db, new PassThrough())).rejects.toThrow(/is empty/);
});

test('a later release migrates the rows that it restores', async () => {
  const db = await emptyDatabase();
  const later = { hash: 'later', sql: ['alter table users rename email to address'] };
  await restore(db, Readable.from([backup]), [...knownMigrations(), later]);
  const editors = await selectRows(db, sql`select address from users where is_editor`);
  expect(editors).toEqual([{ address: 'editor@example.com' }]);
});
