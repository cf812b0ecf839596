import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export interface ThrowawayPostgres {
  url: string;
  /** As after a crash: connections are cut and the log is replayed. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const outputOf = (command: string, ...args: string[]): string =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

/** A PostgreSQL server on loopback, from the installation that `pg_config` names. */
export async function throwawayPostgres(): Promise<ThrowawayPostgres> {
  const bin = outputOf('pg_config', '--bindir');
  const folder = mkdtempSync(path.join(tmpdir(), 'medha-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(outputOf('id', flag, 'postgres'));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = async (tool: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(path.join(bin, tool), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
    });
  };

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200`;
  const control = (...args: string[]): Promise<void> =>
    run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', options, ...args);
  await run('initdb', '-U', 'medha', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await control('start');
  return {
    url: `postgres://medha@127.0.0.1:${port}/postgres`,
    restart: () => control('restart', '-m', 'immediate'),
    async stop() {
      await control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
