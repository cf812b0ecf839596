import { networkInterfaces } from 'node:os';

import { install } from './workspace.mjs';

install();
const { default: concurrently } = await import('concurrently');

const port = process.env.PORT ?? '3000';
const { address = '127.0.0.1' } =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal) ?? {};
const env = {
  HOST: '0.0.0.0',
  EXPO_PUBLIC_API_URL: `http://${address}:${port}`,
  ...process.env,
};

console.log(`A phone on this network will use the server at ${env.EXPO_PUBLIC_API_URL}`);
const commands = [
  { name: 'server', command: 'npx tsx watch backend/src/cli/main.ts serve', env },
  { name: 'expo', command: 'npx expo start --lan', cwd: 'frontend', env, raw: true },
];
await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
