import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { paths } from '../paths';
import type { Database } from './database';

const RELISTEN_MS = 1000;

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw new Error(`DATABASE_URL: cannot connect (${error.message})`);
  });
  try {
    // Processes that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: paths.migrations });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // A restart of PostgreSQL fails the queries in flight; it must not end this process too.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const listeners = new Set<pg.Client>();
  let closed = false;
  const listen: Database['listen'] = async (channel, onNotice) => {
    if (closed) return;
    const client = new pg.Client({ connectionString });
    listeners.add(client);
    client.on('notification', ({ payload = '' }) => onNotice(payload)).on('error', ignore);
    client.once('end', () => {
      listeners.delete(client);
      setTimeout(() => listen(channel, onNotice).catch(ignore), RELISTEN_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  };

  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    listen,
    async close() {
      closed = true;
      await Promise.all([pool, ...listeners].map((connection) => connection.end()));
    },
  };
}
