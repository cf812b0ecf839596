import { describe, expect, it } from 'vitest';

import { saveQuestions, type QuestionInput } from '../../questions/save';
import { addTournament } from '../../testing/arena';
import { pastPaper, wholeQuestion } from '../../testing/editorRecords';
import { editorsServer } from './support';

const desk = editorsServer();
const { call, addQuestion, change, pack } = desk;
const errorsOf = async (changes: object) =>
  (await call('POST', '/editor/questions', wholeQuestion(changes))).body.errors;
const listed = async (query: string) =>
  (await call('GET', `/editor/questions?${query}`)).body.questions.map(
    ({ id }: { id: string }) => id,
  );

describe('adding a question', () => {
  it('check 12: a question without an explanation is refused with a field error', async () => {
    for (const explanation of ['', '  ', undefined]) {
      expect(await errorsOf({ explanation })).toEqual({ explanation: 'Fill this in' });
      expect(await errorsOf({ explanation, status: undefined })).toHaveProperty('explanation');
      expect(await errorsOf({ explanation, status: 'sealed' })).toHaveProperty('explanation');
    }
  });

  it('names every faulty field at once', async () => {
    expect(
      await errorsOf({ options: ['1', '', '', '4'], correctIndex: 4, chapterId: null }),
    ).toEqual({
      'options.1': 'Fill this in',
      'options.2': 'Fill this in',
      correctIndex: 'Choose the right option',
      chapterId: 'Choose one',
    });
    expect(await errorsOf({ options: ['1', '2', '3'] })).toEqual({
      options: 'Give exactly four options',
    });
    expect(await errorsOf({ options: ['1', '১', '3', '4'] })).toHaveProperty('options');
    expect(await errorsOf({ en: { text: 'Only the stem' } })).toHaveProperty(['en.options']);
    for (const field of ['chapterId', 'figureId', 'paperId']) {
      expect(await errorsOf({ [field]: 'missing' })).toEqual({ [field]: 'This does not exist' });
    }
    expect(await errorsOf({ source: 'ai' })).toHaveProperty('source');
  });

  it('names the field whose formula does not parse, except in a draft', async () => {
    const options = ['1', '$\\frac{1$', '3', '4'];
    expect(await errorsOf({ options })).toEqual({
      'options.1': expect.stringContaining('\\frac{1'),
    });
    expect(await errorsOf({ options, status: 'draft' })).toBeUndefined();
    const { body } = await call('POST', '/editor/typeset', { formulas: ['x^2', '\\frac{1'] });
    expect(Object.keys(body.formulas)).toEqual(['x^2']);
    expect(body.problems).toEqual([{ tex: '\\frac{1', cause: expect.any(String) }]);
  });

  it('puts only published questions in the pack', async () => {
    const chapterId = 'phy1-03';
    const shown = await addQuestion({ chapterId, source: 'bank', createdBy: 'ignored' });
    await addQuestion({ chapterId, status: 'sealed' });
    await addQuestion({
      chapterId,
      status: 'draft',
      options: [],
      correctIndex: null,
      explanation: '',
    });
    const ids = (await pack('chapter-phy1-03')).questions.map(({ id }: { id: string }) => id);
    expect(ids.filter((id: string) => !id.startsWith(chapterId))).toEqual([shown.id]);
  });

  it('never replaces a question through its id', async () => {
    const reply = await call('POST', '/editor/questions', wholeQuestion({ id: 'phy1-02-q0' }));
    expect(reply.status).toBe(409);
  });

  it('is for editors only', async () => {
    const candidate = await desk.server.signUp();
    expect((await candidate.call('POST', '/editor/questions', wholeQuestion())).status).toBe(403);
    expect((await desk.server.call('POST', '/editor/figures', {})).status).toBe(401);
  });
});

describe('editing', () => {
  it('lets exactly one of two edits from the same revision through', async () => {
    const { id, revision } = await addQuestion();
    const replies = await Promise.all(
      ['first', 'second'].map((explanation) =>
        call('PUT', `/editor/questions/${id}`, wholeQuestion({ explanation, revision })),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { body } = await call('GET', `/editor/questions/${id}`);
    expect(body).toMatchObject({
      revision: 2,
      explanation: replies[0]!.status === 200 ? 'first' : 'second',
    });
  });

  it('keeps the credit of a model-written question, and drops an emptied English version', async () => {
    const path = '/editor/questions/phy1-02-q1';
    const en = { text: 'Next?', options: ['a', 'b', 'c', 'd'] };
    await change(path, { credit: '', en });
    expect((await call('GET', path)).body).toMatchObject({ credit: 'model-written', en });
    await change(path, { en: { text: ' ', options: ['', '', '', ''] } });
    expect((await call('GET', path)).body.en).toBeNull();
  });

  it('deletes a draft and nothing else, keeping its printed number', async () => {
    const paper = (await call('POST', '/editor/papers', pastPaper())).body;
    const draft = await addQuestion({ status: 'draft', paperId: paper.id });
    expect((await call('DELETE', `/editor/questions/${draft.id}?revision=1`)).status).toBe(200);
    expect((await call('GET', `/editor/papers/${paper.id}`)).body.slots).toEqual([
      { number: 1, questionId: null, state: 'omitted' },
    ]);
    expect((await call('DELETE', '/editor/questions/phy1-02-q2?revision=1')).status).toBe(400);
  });
});

describe('the list', () => {
  it('finds words however they were typed, and takes % literally', async () => {
    const { id } = await addQuestion({
      text: 'সম\u09df ১২৩ সেকেন্ডে 5% Error',
      chapterId: 'bio1-01',
    });
    const search = (words: string) => listed(`search=${encodeURIComponent(words)}`);
    expect(await search('error সম\u09af\u09bc 123')).toEqual([id]);
    expect(await search('%')).toEqual([id]);
    expect(await listed('search=error&subjectId=biology&status=published')).toEqual([id]);
    expect(await listed('search=error&subjectId=physics')).toEqual([]);
  });

  it('pages through rows saved at one instant without a gap or a repeat', async () => {
    const first = (await call('GET', '/editor/questions?limit=7')).body;
    const seen = [];
    for (
      let page = first;
      ;
      page = (await call('GET', `/editor/questions?limit=7&after=${page.next}`)).body
    ) {
      seen.push(...page.questions.map(({ id }: { id: string }) => id));
      if (!page.next) break;
    }
    expect(seen).toEqual(await listed('limit=500'));
    expect(first.total).toBe(seen.length);
  });

  it("keeps a candidate's generated questions from editors", async () => {
    const { id: ownerId } = await desk.server.signUp();
    const own = { ...wholeQuestion({ text: 'private' }), id: 'own', ownerId } as QuestionInput;
    await desk.server.db.transaction((tx) => saveQuestions(tx, [own]));
    expect(await listed('search=private')).toEqual([]);
    expect((await call('GET', '/editor/questions/own')).status).toBe(404);
    expect(
      (await call('PUT', '/editor/questions/own', wholeQuestion({ revision: 1 }))).status,
    ).toBe(404);
    const bulk = { questions: [{ id: 'own', revision: 1 }], status: 'retired' };
    expect((await call('POST', '/editor/questions/bulk', bulk)).body.changed).toBe(0);
    const slots = [{ number: 1, questionId: 'own' }];
    expect((await call('POST', '/editor/papers', pastPaper({ slots }))).status).toBe(400);
  });
});

it('changes many at once, and says which were left', async () => {
  const draft = { status: 'draft', chapterId: null };
  const whole = await addQuestion(draft);
  const unexplained = await addQuestion({ ...draft, explanation: '' });
  const undrawable = await addQuestion({ ...draft, explanation: '$\\frac{1$' });
  const stale = await addQuestion(draft);
  await change(`/editor/questions/${stale.id}`, { explanation: 'newer' });
  const doubted = {
    ...wholeQuestion(draft),
    id: 'doubted',
    problems: ['needs-figure'],
  } as QuestionInput;
  await desk.server.db.transaction((tx) => saveQuestions(tx, [doubted]));
  const left = [unexplained, undrawable, stale, { id: 'doubted', revision: 1 }];

  const { body } = await call('POST', '/editor/questions/bulk', {
    questions: [whole, ...left],
    chapterId: 'bio1-01',
    status: 'published',
  });
  expect(body.changed).toBe(1);
  expect(body.refused.map(({ id }: { id: string }) => id)).toEqual(left.map(({ id }) => id));
  expect((await pack('chapter-bio1-01')).questions.map(({ id }: { id: string }) => id)).toContain(
    whole.id,
  );
  expect(await listed('chapterId=none')).toContain(unexplained.id);
});

it("leaves a tournament's sealed questions to it until it is cancelled", async () => {
  const { id, questionIds } = await addTournament(desk.server.db, Date.now() + 3_600_000);
  const held = { id: questionIds[0]!, revision: 1 };
  const free = await addQuestion({ status: 'sealed' });
  const pickable = (freeFor: string) => listed(`status=sealed&limit=500&freeFor=${freeFor}`);
  expect(await pickable('new')).toContain(free.id);
  expect(await pickable('new')).not.toContain(held.id);
  expect(await pickable(id)).toContain(held.id);

  const unseal = async (questions: object[]) =>
    (await call('POST', '/editor/questions/bulk', { questions, status: 'draft' })).body;
  expect(await unseal([held, free])).toMatchObject({ changed: 1, refused: [{ id: held.id }] });
  await call('POST', `/editor/tournaments/${id}/cancel`);
  expect((await unseal([held])).changed).toBe(1);
  expect((await call('DELETE', `/editor/questions/${held.id}?revision=2`)).status).toBe(200);
});
