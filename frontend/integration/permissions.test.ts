import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '..');
const PACKAGES = join(APP, '../node_modules');

let android, ios;
beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = [cli, 'config', '--type', 'introspect', '--json'];
  const printed = execFileSync(process.execPath, args, { cwd: APP, env, encoding: 'utf8' });
  ({ android, ios } = JSON.parse(printed)._internal.modResults);
}, 120_000);

/** What Gradle would merge in from every installed package. */
const askedByPackages = () =>
  readdirSync(PACKAGES)
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(join(PACKAGES, name)).map((n) => join(name, n)) : name,
    )
    .map((name) => join(PACKAGES, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]+name="(.+?)"/g),
    ])
    .map(([, name]) => name);

test('Android is asked only for what the app uses', () => {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...own.map(($) => $['android:name']), ...askedByPackages()]);
  for (const $ of own) if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('an Android release makes no backup and no cleartext request', () => {
  const application = android.manifest.manifest.application[0].$;
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:usesCleartextTraffic']).toBeUndefined();
});

test('iOS is asked for nothing', () => {
  const asks = /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/;
  expect(Object.keys(ios.infoPlist).filter((key) => asks.test(key))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});
