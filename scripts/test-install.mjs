// Installs outside the checkout, from its tarball and from its last commit, and uses each.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

// As in a user's shell, not inside one of this package's scripts.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache)$)|DATABASE_URL$|DATA_DIR$)/.test(name),
  ),
);
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function checkServer(output) {
  let app;
  for await (const line of createInterface(output)) {
    if ((app = /running at (\S+)/.exec(line)?.[1])) break;
  }
  assert(app, 'The server did not start');
  const get = async (address) => {
    const response = await fetch(new URL(address, app));
    assert.equal(response.status, 200, address);
    return response.text();
  };
  assert.match(await get('.'), /<script/);
  const files = [...(await get('sw.js')).matchAll(/url:"([^"]+)"/g)];
  assert(files.length > 10, 'The service worker lists the files of the app');
  for (const [, file] of files) await get(file);
  assert(JSON.parse(await get('/packs/chapter-phy1-02')).questions.length > 0);
}

async function checkInstall(scratch, source) {
  const folder = mkdtempSync(path.join(scratch, 'installed-'));
  writeFileSync(path.join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  const medha = path.join(folder, 'node_modules/.bin/medha');
  const server = spawn(medha, ['serve'], {
    cwd: folder,
    env: { ...env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  await checkServer(server.stdout).finally(() => server.kill());
  assert.deepEqual(await exited, [0, null]);

  // These start side processes, which are entry points of their own.
  const sample = path.resolve('backend/src/importing/__tests__/fixtures/clean.csv');
  run(folder, medha, 'import', sample, '--status', 'draft');
  run(folder, medha, 'export', '--drafts', 'drafts.xlsx');
  assert.equal(readFileSync(path.join(folder, 'drafts.xlsx'), 'latin1').slice(0, 2), 'PK');
  assert.match(run(folder, medha, 'backup', 'medha.backup'), /Wrote \d+ rows/);
  console.log(`Works when installed from ${source}`);
}

const sources = {
  tarball(scratch) {
    const [{ filename }] = JSON.parse(
      run('.', 'npm', 'pack', '--json', '--pack-destination', scratch),
    );
    return path.join(scratch, filename);
  },
  git: () => `git+${pathToFileURL('.')}`,
};

const scratch = mkdtempSync(path.join(tmpdir(), 'medha-install-'));
try {
  const asked = process.argv.slice(2);
  for (const name of asked.length > 0 ? asked : Object.keys(sources)) {
    await checkInstall(scratch, sources[name](scratch));
  }
} finally {
  rmSync(scratch, { recursive: true });
}
