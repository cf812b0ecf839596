import { spawnSync } from 'node:child_process';

import { throwawayPostgres } from '../src/testing/throwawayPostgres';

const postgres = await throwawayPostgres();
const { status } = spawnSync('npx', ['vitest', 'run', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
});
await postgres.stop();
process.exit(status ?? 1);
