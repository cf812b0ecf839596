import type { Settings } from '../config/settings';
import type { Db } from '../db/database';
import { startServer, type RunningServer } from '../server';
import { openWithStarterBank } from './environment';

/** Serves until SIGINT or SIGTERM, then finishes the work in hand. */
export async function serve(
  settings: Settings,
  prepare?: (db: Db) => Promise<void>,
): Promise<RunningServer> {
  const database = await openWithStarterBank(settings);
  await prepare?.(database.db);
  const server = await startServer(settings, database).catch(async (error) => {
    await database.close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`PORT: ${settings.PORT} is in use. Stop what holds it, or set another.`);
  });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server
        .close()
        .then(database.close)
        .then(() => process.exit());
    });
  }

  console.log(`Medha is running at ${server.url}/app/`);
  if (!settings.SMTP_URL) console.log('No SMTP_URL is set, so sign-in codes are printed here.');
  if (settings.EDITOR_EMAILS.length === 0) {
    console.log(
      'To become an editor, start with EDITOR_EMAILS=you@example.com and sign in with it.',
    );
  }
  return server;
}
