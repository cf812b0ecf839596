// Keeps what this release writes, for later ones to open. Run it once, when releasing:
//   npx tsx frontend/integration/makeReleaseFixtures.mts
import { createWriteStream, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { backUp } from '../../backend/src/backup/backUp';
import { startTestServer } from '../../backend/src/testing/testServer';
import { putToUse } from '../../backend/src/testing/usedServer';
import { connect } from '../src/db/__tests__/connectInMemory';
import { sit } from '../src/db/__tests__/fixtures';
import { openDatabase } from '../src/db/database';
import { newPhone } from './phone';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = path.join('frontend/integration/releases', version);
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });

const server = await startTestServer();
const { candidate, editor } = await putToUse(server);

const phoneFile = path.join(server.services.settings.DATA_DIR, 'phone.sqlite');
const phone = await newPhone(server.url, await openDatabase(await connect(phoneFile)));
await phone.download('chapter-phy1-02');
await phone.sync(candidate);
await sit(phone.db, { 'phy1-02-q2': 0 }, { id: 'unsent', owner: candidate.id, at: Date.now() });
writeFileSync(path.join(folder, 'phone.sqlite.gz'), gzipSync(readFileSync(phoneFile)));

const { body } = await editor.call('GET', '/editor/exports/bank');
writeFileSync(path.join(folder, 'export.json.gz'), gzipSync(JSON.stringify(body)));
await backUp(server.db, createWriteStream(path.join(folder, 'server.backup')));
await server.close();
