import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { scratchStorage } from '../../testing/scratchStorage';
import { essentials, read, sample } from './files';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const medha = (env, ...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', here('../../cli/main.ts'), ...args], {
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  });

let storage;
beforeAll(async () => void (storage = await scratchStorage()));
afterAll(() => storage.remove());

it('prints a dry run as JSON without a database, and fails with the cause', async () => {
  const env = { DATA_DIR: path.join(storage.env.DATA_DIR, 'unused') };
  const { stdout } = await medha(env, 'import', here('fixtures/clean.csv'), '--dry-run', '--json');
  const { questions } = JSON.parse(stdout);
  expect(questions.map(essentials)).toEqual(
    (await read(sample('pasted.txt'))).questions.map(essentials),
  );
  expect(questions[0]).toMatchObject({ row: 2, problems: [] });
  expect(existsSync(env.DATA_DIR)).toBe(false);

  await expect(
    medha(env, 'import', here('fixtures/bijoy.txt'), '--dry-run', '--json'),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Unicode'),
  });
});

it('imports and publishes a paper, which the export then holds', async () => {
  const flags = ['--paper', 'BUET 2020-21', '--chapter', 'phy1-03', '--publish'];
  const { stdout } = await medha(storage.env, 'import', here('fixtures/pasted.txt'), ...flags);
  expect(stdout).toContain('BUET 2020-21: 4 questions, published.');

  const { papers } = JSON.parse((await medha(storage.env, 'export')).stdout);
  expect(papers.filter(({ kind }) => kind === 'past')).toMatchObject([
    { year: 2020, published: true },
  ]);
}, 120_000);
