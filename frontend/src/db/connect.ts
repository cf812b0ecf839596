import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claimStorage';
import type { Connection } from './database';

export async function connect(): Promise<Connection> {
  await claimStorage();
  return openDatabaseAsync('medha.db');
}
