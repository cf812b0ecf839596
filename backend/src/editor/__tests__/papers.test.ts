import { expect, it } from 'vitest';

import { pastPaper, wholeQuestion } from '../../testing/editorRecords';
import { editorsServer } from './support';

const desk = editorsServer();
const { call, addQuestion, change, pack } = desk;
const addPaper = (changes: object = {}) => call('POST', '/editor/papers', pastPaper(changes));

it('wants a year from 1990 to now on a past paper, and none on a model paper', async () => {
  const thisYear = new Date().getFullYear();
  for (const year of [1989, thisYear + 2, null, 2019.5]) {
    expect((await addPaper({ year })).body.errors).toHaveProperty('year');
  }
  for (const year of [1990, thisYear]) expect((await addPaper({ year })).status).toBe(201);
  expect((await addPaper({ kind: 'model' })).body.errors).toHaveProperty('year');
});

it('publishes a paper once its drafts are done, with its printed numbers', async () => {
  const { id } = (await addPaper()).body;
  const path = `/editor/papers/${id}`;
  expect((await change(path, { published: true })).body.errors).toHaveProperty('slots');
  const first = await addQuestion({ paperId: id });
  const second = await addQuestion({ paperId: id, status: 'draft' });
  const [listed] = (await call('GET', '/editor/papers')).body.papers.filter(
    (paper: { id: string }) => paper.id === id,
  );
  expect(listed).toMatchObject({ slotCount: 2, draftCount: 1, published: false });
  expect((await change(path, { published: true })).body.errors.slots).toMatch(/drafts/);

  await change(`/editor/questions/${second.id}`, { status: 'published', paperId: id });
  const slots = [
    { number: 16, questionId: first.id, state: 'scored' },
    { number: 17, questionId: null, state: 'omitted' },
    { number: 18, questionId: second.id, state: 'cancelled' },
  ];
  expect((await change(path, { published: true, slots })).status).toBe(200);
  expect((await pack(`paper-${id}`)).slots).toEqual(slots);
  const late = await call(
    'POST',
    '/editor/questions',
    wholeQuestion({ paperId: id, status: 'draft' }),
  );
  expect(late.body.errors).toHaveProperty('paperId');

  await change(path, { published: false });
  expect((await pack(`paper-${id}`)).status).toBe(404);
});

it('refuses an edit made before a question was added', async () => {
  const { id, revision } = (await addPaper()).body;
  await addQuestion({ paperId: id });
  expect((await call('PUT', `/editor/papers/${id}`, pastPaper({ revision }))).status).toBe(409);
});

it('keeps sealed questions out of papers by every way in', async () => {
  const paperId = (await addPaper()).body.id;
  const sealed = await addQuestion({ status: 'sealed' });
  const draft = await addQuestion({ status: 'draft', paperId });
  const replies = [
    await addPaper({ slots: [{ number: 1, questionId: sealed.id, state: 'cancelled' }] }),
    await call('POST', '/editor/questions', wholeQuestion({ status: 'sealed', paperId })),
    await change(`/editor/questions/${sealed.id}`, { paperId }),
    await change(`/editor/questions/${draft.id}`, { status: 'sealed' }),
    await call('POST', '/editor/questions/bulk', { questions: [draft], status: 'sealed' }),
  ];
  for (const { body } of replies) expect(JSON.stringify(body)).toContain('sealed question cannot');
});

it('never passes a model-written question off as a past one', async () => {
  const slots = [{ number: 1, questionId: 'phy1-02-q0' }];
  expect((await addPaper({ slots })).body.errors.slots).toMatch(/model-written/);
  const { id } = (await addPaper({ slots, kind: 'model', year: null })).body;
  const { body } = await change(`/editor/papers/${id}`, { kind: 'past', year: 2020 });
  expect(body.errors.slots).toMatch(/model-written/);
});
