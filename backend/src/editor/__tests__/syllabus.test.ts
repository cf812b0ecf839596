import { expect, it } from 'vitest';

import { loadStarterBank } from '../../starter/load';
import { smallBank } from '../../testing/smallBank';
import { editorsServer } from './support';

const desk = editorsServer();
const { call, change, pack } = desk;
const catalog = async () => (await desk.server.call('GET', '/catalog')).body;

it('adds a subject and a chapter, which candidates then get', async () => {
  const ict = { id: 'ICT', name: 'আইসিটি', nameEn: 'ICT', order: 2 };
  expect((await call('POST', '/editor/subjects', ict)).body.id).toBe('ict');
  expect((await call('POST', '/editor/subjects', ict)).body.errors).toHaveProperty('id');
  const chapter = { subjectId: 'ict', name: 'সংখ্যা পদ্ধতি', nameEn: 'Number systems' };
  const { id } = (await call('POST', '/editor/chapters', chapter)).body;
  expect((await call('POST', '/editor/chapters', chapter)).body.errors).toHaveProperty('name');
  await desk.addQuestion({ chapterId: id });
  expect((await catalog()).subjects.map(({ id }: { id: string }) => id)).toEqual([
    'physics',
    'ict',
    'biology',
  ]);
  expect((await pack(`chapter-${id}`)).questions).toHaveLength(1);
});

it('keeps a renamed and moved chapter when the starter bank changes', async () => {
  const edit = { subjectId: 'physics', name: 'গতি', nameEn: 'Motion', order: 1, revision: 1 };
  expect((await call('PUT', '/editor/chapters/phy1-03', edit)).status).toBe(200);
  expect((await call('PUT', '/editor/chapters/phy1-03', edit)).status).toBe(409);
  const bank = smallBank();
  bank.subjects[0]!.chapters[1]!.name = 'changed upstream';
  await loadStarterBank(desk.server.db, bank);
  expect((await catalog()).chapters[0]).toMatchObject({ id: 'phy1-03', name: 'গতি' });
});

it('adds, moves and removes a tip', async () => {
  const tip = { subjectId: 'physics', title: 'বর্গ', body: '$(a+b)^2$' };
  const refused = await call('POST', '/editor/tips', { ...tip, body: '$\\frac{1$' });
  expect(refused.body.errors).toHaveProperty('body');
  const { id } = (await call('POST', '/editor/tips', tip)).body;
  expect((await pack('tips-physics')).tips).toMatchObject([tip]);
  const path = `/editor/tips/${id}`;
  expect((await change(path, { chapterId: 'bio1-01' })).body.errors).toHaveProperty('chapterId');
  await change(path, { subjectId: 'biology' });
  expect((await pack('tips-physics')).tips).toEqual([]);
  expect((await call('DELETE', `${path}?revision=1`)).status).toBe(409);
  await call('DELETE', `${path}?revision=2`);
  expect((await pack('tips-biology')).tips).toEqual([]);
});
