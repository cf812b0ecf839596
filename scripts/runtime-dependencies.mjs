// The installed package has no workspaces, so the root lists the libraries that the server's bundle
// imports. This copies them from the workspaces; with --check it only fails if they differ.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';

const BUNDLED = ['packages/core', 'packages/typeset', 'content', 'backend'];

const manifestIn = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
const libraries = BUNDLED.flatMap((folder) => Object.entries(manifestIn(folder).dependencies))
  .filter(([name]) => !name.startsWith('@medha/'))
  .sort(([a], [b]) => a.localeCompare(b, 'en'));
const dependencies = Object.fromEntries(libraries);
for (const [name, range] of libraries) {
  assert.equal(range, dependencies[name], `The server's workspaces ask for two ranges of ${name}`);
}

const root = manifestIn('.');
if (process.argv.includes('--check')) {
  assert.deepEqual(root.dependencies, dependencies, 'Run `npm run sync-dependencies`');
} else {
  writeFileSync('package.json', `${JSON.stringify({ ...root, dependencies }, null, 2)}\n`);
}
