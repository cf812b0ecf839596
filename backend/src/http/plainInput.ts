import { Stream } from 'node:stream';

import type { FastifyRequest } from 'fastify';

import { Problem } from './problem';

const MAX_DEPTH = 16;
// A schema reports on every item of a list, so a long list of wrong items would cost seconds.
const MAX_ITEMS = 5000;
// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function check(value: unknown, path: string[]): void {
  const refuse = (message: string): never => {
    throw Problem.invalid({ [path.join('.').slice(0, 200) || 'body']: message });
  };
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    refuse('This holds a character that cannot be stored');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_DEPTH) refuse('This is nested too deeply');
  const keys = Array.isArray(value) ? value : Object.keys(value);
  if (keys.length > MAX_ITEMS) refuse('This has too many items');
  for (const [key, child] of Object.entries(value)) {
    path.push(key);
    check(child, path);
    path.pop();
  }
}

/** Refuses what no route can take, before its own schema looks. Uploads are their routes' to read. */
export async function requirePlainInput({ params, query, body }: FastifyRequest): Promise<void> {
  check(params, []);
  check(query, []);
  if (!(body instanceof Buffer || body instanceof Stream)) check(body, []);
}
