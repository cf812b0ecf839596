import { createReadStream, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { openSession } from '../../backend/src/accounts/sessions';
import { users } from '../../backend/src/accounts/tables';
import { restore } from '../../backend/src/backup/restore';
import { readSettings } from '../../backend/src/config/settings';
import { openDatabase as openServerDatabase } from '../../backend/src/db/database';
import { editorOf } from '../../backend/src/importing/__tests__/editorCalls';
import { startServer } from '../../backend/src/server';
import { scratchStorage } from '../../backend/src/testing/scratchStorage';
import { callerFor, startTestServer } from '../../backend/src/testing/testServer';
import { connect } from '../src/db/__tests__/connectInMemory';
import { openDatabase } from '../src/db/database';
import { listMistakes } from '../src/db/history/mistakes';
import { newPhone } from './phone';

// Written by makeReleaseFixtures.mts. A release's files never change once it is out.
const RELEASES = path.join(import.meta.dirname, 'releases');

describe.each(readdirSync(RELEASES))('what release %s wrote', (version) => {
  const fileOf = (name) => path.join(RELEASES, version, name);
  const unzipped = (name) => gunzipSync(readFileSync(fileOf(name)));

  test('its backup restores, and its phone opens and uploads what it had not sent', async () => {
    const storage = await scratchStorage();
    const database = await openServerDatabase(storage.env);
    onTestFinished(() => database.close().then(storage.remove));
    await restore(database.db, createReadStream(fileOf('server.backup')));
    const settings = readSettings({ ...storage.env, PORT: '0', AUTO_TOURNAMENTS: 'off' });
    const server = await startServer(settings, database);
    onTestFinished(server.close);
    const { id } = (await database.db.select().from(users)).find(({ isEditor }) => !isEditor);
    const token = await openSession(database.db, id, Date.now());

    const phoneFile = path.join(storage.env.DATA_DIR, 'phone.sqlite');
    writeFileSync(phoneFile, unzipped('phone.sqlite.gz'));
    const phone = await newPhone(server.url, await openDatabase(await connect(phoneFile)));
    const mistakes = await listMistakes(phone.db, id, {}, Date.now());
    expect(mistakes.map(({ questionId }) => questionId)).toEqual(
      expect.arrayContaining(['phy1-02-q0', 'phy1-02-q2']),
    );

    await phone.sync({ id, token });
    const { attempts } = (await callerFor(server.url, token)('GET', '/attempts')).body;
    expect(attempts.map(({ id }) => id)).toEqual(expect.arrayContaining(['attempt', 'unsent']));
  });

  test('its export imports', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const editor = await editorOf(server);
    const ids = (file) =>
      JSON.parse(file)
        .questions.map(({ id }) => id)
        .sort();
    const exported = unzipped('export.json.gz');
    await editor.add(exported, {}, 'bank.json');
    expect(ids(await editor.download('/editor/exports/bank'))).toEqual(ids(exported));
  });
});
