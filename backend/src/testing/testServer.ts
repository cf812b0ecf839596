import { randomUUID } from 'node:crypto';

import type { Bank } from '@medha/content/bank';

import { openSession } from '../accounts/sessions';
import { users, type User } from '../accounts/tables';
import type { Clock } from '../clock';
import { readSettings } from '../config/settings';
import { openDatabase, type Db } from '../db/database';
import { startServer, type RunningServer } from '../server';
import { loadStarterBank } from '../starter/load';
import { scratchStorage, type ScratchStorage } from './scratchStorage';
import { smallBank } from './smallBank';

export interface MovableClock extends Clock {
  advance(ms: number): void;
}

export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever came back
  body: any;
}

export type Caller = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Reply>;

export interface TestUser extends User {
  token: string;
  call: Caller;
}

export interface TestServer extends RunningServer {
  db: Db;
  clock: MovableClock;
  /** As a guest. */
  call: Caller;
  signUp(profile?: Partial<User>): Promise<TestUser>;
  /** Stops answering, as if the machine were off, until `resume` on the same port. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Closes, but leaves its data for another process to open and then remove. */
  handOver(): Promise<ScratchStorage>;
}

function movableClock(): MovableClock {
  const clock = {
    aheadMs: 0,
    now: () => Date.now() + clock.aheadMs,
    advance: (ms: number) => void (clock.aheadMs += ms),
  };
  return clock;
}

export const callerFor =
  (url: string, token?: string): Caller =>
  async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };

/** The real server on a free loopback port, with a scratch database and a clock to move. */
export async function startTestServer({
  bank = smallBank(),
  env = {},
}: { bank?: Bank; env?: Record<string, string> } = {}): Promise<TestServer> {
  const storage = await scratchStorage();
  const settings = readSettings({ PORT: '0', AUTO_TOURNAMENTS: 'off', ...storage.env, ...env });
  const database = await openDatabase(settings);
  const { db } = database;
  await loadStarterBank(db, bank);
  const clock = movableClock();
  let server = await startServer(settings, database, clock);
  const { url, services } = server;
  async function handOver(): Promise<ScratchStorage> {
    await server.close();
    await database.close();
    return storage;
  }
  return {
    ...{ url, services, db, clock },
    call: callerFor(url),
    async signUp(profile) {
      const id = randomUUID();
      const values = { id, email: `${id}@example.com`, displayName: 'Candidate', ...profile };
      const [user] = await db.insert(users).values(values).returning();
      const token = await openSession(db, user!.id, clock.now());
      return { ...user!, token, call: callerFor(url, token) };
    },
    pause: () => server.close(),
    async resume() {
      server = await startServer({ ...settings, PORT: Number(new URL(url).port) }, database, clock);
    },
    handOver,
    close: () => handOver().then(storage.remove),
  };
}
