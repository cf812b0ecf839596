import { execSync } from 'node:child_process';

/** Runs Expo's command line without its calls to Expo's servers. */
export function expo(args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync(`expo ${args}`, { stdio: 'inherit', env });
}
