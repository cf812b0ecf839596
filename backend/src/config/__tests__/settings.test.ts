import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { paths } from '../../paths';
import { readSettings, SETTING_NAMES } from '../settings';

test('the defaults serve this machine only, with nobody an editor', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    EDITOR_EMAILS: [],
  });
});

test('lists take any case and spacing', () => {
  const { EDITOR_EMAILS } = readSettings({ EDITOR_EMAILS: ' A@Example.com , b@example.com' });
  expect(EDITOR_EMAILS).toEqual(['a@example.com', 'b@example.com']);
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://user:secret@host/db'],
  ['EDITOR_EMAILS', 'nobody'],
  ['AI_MODEL', 'without-an-address'],
])('a bad %s is named, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

test('.env.example lists every setting, at its default', () => {
  const example = parseEnv(readFileSync(`${paths.root}/.env.example`, 'utf8'));
  expect(Object.keys(example).sort()).toEqual(SETTING_NAMES.toSorted());
  expect(readSettings(example)).toEqual(readSettings({}));
});
