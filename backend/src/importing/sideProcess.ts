import { type ChildProcess, fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const HEAP_MEGABYTES = 1536;

/** Starts the module `name` beside the module at `base`. The build makes an entry point of each. */
export function startSideProcess(name: string, base: string): ChildProcess {
  const isSource = base.endsWith('.ts');
  return fork(fileURLToPath(new URL(`./${name}.${isSource ? 'ts' : 'js'}`, base)), {
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`, ...(isSource ? ['--import', 'tsx'] : [])],
    cwd: fileURLToPath(new URL('.', base)),
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}
