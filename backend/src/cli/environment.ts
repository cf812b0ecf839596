import { existsSync } from 'node:fs';

import { readBank } from '@medha/content/bank';
import { readStarterBooks } from '@medha/content/books';

import { loadStarterBooks } from '../books/starter';
import { readSettings, type Settings } from '../config/settings';
import { openDatabase, type Database } from '../db/database';
import { paths } from '../paths';
import { loadStarterBank } from '../starter/load';

/** From the environment, then from `.env` in the working folder. */
export function settingsFromEnvironment(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

export async function openWithStarterBank(settings: Settings): Promise<Database> {
  const database = await openDatabase(settings);
  await loadStarterBank(database.db, readBank(paths.content));
  await loadStarterBooks(database.db, readStarterBooks(paths.content));
  return database;
}
