import type { FastifyBaseLogger } from 'fastify';

import type { Chores } from './chores';
import type { Clock } from './clock';
import type { Settings } from './config/settings';
import type { Database } from './db/database';

/** What each domain is given. */
export interface Services extends Pick<Database, 'db' | 'listen'> {
  settings: Settings;
  clock: Clock;
  chores: Chores;
  log: FastifyBaseLogger;
}
