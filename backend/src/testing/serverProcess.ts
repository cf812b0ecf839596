import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { paths } from '../paths';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Everything that it has printed so far. */
  output(): string;
  /** Gives the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const FROM_SOURCE = ['--import', 'tsx', path.join(paths.root, 'backend/src/cli/main.ts'), 'serve'];

/** `medha serve` in a process of its own on a free loopback port, for tests that kill or measure it. */
export async function startServerProcess(
  env: Record<string, string | undefined>,
  nodeArguments: string[] = FROM_SOURCE,
  cwd: string = path.join(paths.root, 'backend'),
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', AUTO_TOURNAMENTS: 'off', ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const hear = (chunk: Buffer): void => {
      output += chunk;
      const address = /running at (http:\/\/[\d.:]+)/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout!.on('data', hear);
    child.stderr!.on('data', hear);
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    url,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
