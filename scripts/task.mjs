import { build, install, run } from './workspace.mjs';

const [task] = process.argv.splice(2, 1);

const tasks = {
  install,
  build,
  // In this process, so that a signal reaches the server itself.
  async cli() {
    build();
    await import('../backend/bin/medha.js');
  },
  turbo() {
    install();
    run(`npx turbo run ${process.argv.slice(2).join(' ')}`);
  },
};

await tasks[task]();
