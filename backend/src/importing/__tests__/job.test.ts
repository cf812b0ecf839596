import { like } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { slotsOfPaper } from '../../bank/papers';
import { saveQuestions } from '../../questions/save';
import { questions } from '../../questions/tables';
import { startTestServer } from '../../testing/testServer';
import { step } from '../records';
import { saveNextRows } from '../saving/rows';
import { beginSave } from '../saving/save';
import { editorOf } from './editorCalls';
import { codesOf, sample } from './files';

let server;
let editor;
beforeAll(async () => {
  server = await startTestServer();
  editor = await editorOf(server);
});
afterAll(() => server.close());

const chapterId = 'phy1-02';
const paperOf = (year) => ({
  track: 'general',
  institution: 'DU',
  unit: 'A',
  year,
  durationMin: 45,
});
const numbered = (...items) =>
  items
    .map(
      ([number, text, explanation = 'Why']) =>
        `${number}. ${text}\na) w b) x c) y d) z\nAns: b\nExplanation: ${explanation}`,
    )
    .join('\n');
const stored = (pattern) =>
  server.db.select().from(questions).where(like(questions.text, pattern)).orderBy(questions.text);
const edit = (row, change) =>
  server.db.transaction((tx) => saveQuestions(tx, [{ ...row, ...change }]));

describe('an import', () => {
  it('previews without saving, then saves and publishes a paper that a guest can download', async () => {
    const before = await server.db.$count(questions);
    const { id, state } = await editor.upload(sample('pasted.txt'));
    expect([state, await server.db.$count(questions)]).toEqual(['preview', before]);
    expect((await editor.rows(id)).questions.map(codesOf)).toEqual(Array(4).fill(['no-chapter']));
    const preview = await editor.rows(id, `chapterId=${chapterId}`);
    expect(preview.counts).toMatchObject({ ready: 4, draft: 0 });
    expect(Object.keys(preview.formulas)).toEqual(['v = at = 2 \\times 5 = 10']);

    const [paper] = (await editor.save(id, { chapterId, paper: paperOf(2019) })).papers;
    expect((await server.call('GET', `/packs/paper-${paper.id}`)).status).toBe(404);
    expect((await editor.publish(id, paper.id)).status).toBe(204);
    const { body: pack } = await server.call('GET', `/packs/paper-${paper.id}`);
    expect(pack.questions.map(({ correctIndex }) => correctIndex)).toEqual([1, 2, 0, 3]);

    const again = await editor.add(
      sample('clean.csv'),
      { chapterId, paper: paperOf(2019) },
      'clean.csv',
    );
    expect((await editor.rows(again.id)).counts).toMatchObject({ ready: 0, known: 4 });
    expect(again.papers).toMatchObject([{ id: paper.id, questionCount: 4, withheld: 0 }]);
    expect(await server.db.$count(questions)).toBe(before + 4);
  });

  it('keeps printed numbers, links a known question, and never a sealed one', async () => {
    await editor.add(numbered([1, 'link sealed']), { chapterId, status: 'sealed' });
    await editor.add(numbered([1, 'link known']), { chapterId });
    const { id, papers } = await editor.add(
      numbered([5, 'link known'], [6, 'link sealed'], [9, 'link draft', '']),
      { chapterId, paper: paperOf(2001) },
    );
    const [draft, known, sealed] = await stored('link %');
    expect([draft.status, draft.problems, sealed.status]).toEqual([
      'draft',
      ['no-explanation'],
      'sealed',
    ]);
    expect(await slotsOfPaper(server.db, papers[0].id)).toMatchObject([
      { number: 5, questionId: known.id },
      { number: 9, questionId: draft.id },
    ]);
    expect((await editor.rows(id, 'group=left-out')).questions.map(codesOf)).toEqual([['sealed']]);
    expect((await editor.publish(id, papers[0].id)).body.code).toBe('has-drafts');

    await edit(draft, { text: 'link edited' });
    await editor.add(numbered([9, 'link draft', '']), { chapterId });
    expect(await stored('link %')).toHaveLength(3);
  });

  it('splits a file of many years, finds chapters by name, and asks about an ambiguous key', async () => {
    const rows = [
      "split 1,w,x,y,z,1,e,BUET'05-06,phy1-03",
      'split 2,w,x,y,z,2,e,BUET 2006,',
      'split 3,w,x,y,z,3,e,"BUET 05-06, 06-07",Optics',
    ];
    const { id, answerStyles, sources } = await editor.upload(
      ['question,a,b,c,d,answer,explanation,source,chapter', ...rows].join('\n'),
      'years.csv',
    );
    expect([answerStyles, sources.length]).toEqual([['number-from-1', 'number-from-0'], 2]);
    expect(
      (await editor.call('POST', `/editor/imports/${id}/save`, {})).body.errors,
    ).toHaveProperty('answerStyle');
    expect(
      (await editor.rows(id, `answerStyle=number-from-0&chapterId=${chapterId}`)).counts,
    ).toMatchObject({ ready: 2, draft: 1 });

    const { papers } = await editor.save(id, { answerStyle: 'number-from-1', chapterId });
    expect(papers).toMatchObject([
      { year: 2005, questionCount: 2 },
      { year: 2006, questionCount: 2 },
    ]);
    expect(
      (await stored('split %')).map((row) => [row.correctIndex, row.chapterId, row.problems]),
    ).toEqual([
      [0, 'phy1-03', []],
      [1, chapterId, []],
      [2, null, ['unknown-chapter']],
    ]);
  });

  it('keeps rows that differ only by a missing figure, once', async () => {
    const text = numbered(
      [1, 'twin [চিত্র]'],
      [2, 'twin [চিত্র]'],
      [3, 'twin plain'],
      [4, 'twin plain'],
    );
    await editor.add(text, { chapterId });
    await editor.add(text, { chapterId });
    expect(await stored('twin %')).toHaveLength(3);
  });

  it('is undone without harm to history or later edits, and can be made again', async () => {
    const text = numbered([1, 'undo a'], [2, 'undo b', ''], [3, 'undo c', ''], [4, 'undo d']);
    const { id } = await editor.add(text, { chapterId, paper: paperOf(2002) });
    await edit((await stored('undo c'))[0], { explanation: 'Later' });
    await editor.add(numbered([1, 'undo d']), { chapterId, paper: paperOf(2003) });

    expect(await editor.undo(id)).toMatchObject({ state: 'undone', kept: 2 });
    expect((await stored('undo %')).map(({ text, status }) => `${text} ${status}`)).toEqual([
      'undo a retired',
      'undo c draft',
      'undo d published',
    ]);
    expect((await editor.call('POST', `/editor/imports/${id}/undo`)).status).toBe(409);
    expect((await editor.add(text, { chapterId, paper: paperOf(2002) })).papers).toMatchObject([
      { questionCount: 4, draftCount: 2 },
    ]);
  });

  it('leaves sealed questions with the tournament that holds them when it is undone', async () => {
    const text = numbered(...Array.from({ length: 11 }, (_, at) => [at + 1, `drawn ${at}`]));
    const { id } = await editor.add(text, { chapterId, status: 'sealed' });
    const questionIds = (await stored('drawn %')).slice(1).map((row) => row.id);
    const startAt = new Date(server.clock.now() + 3_600_000).toISOString();
    const tournament = { title: 'Weekly', type: 'weekly', startAt, durationMin: 10, questionIds };
    expect((await editor.call('POST', '/editor/tournaments', tournament)).body).toHaveProperty(
      'id',
    );

    expect((await editor.undo(id)).kept).toBe(10);
    expect((await stored('drawn %')).map((row) => row.id)).toEqual(questionIds);
  });

  it('is finished by the next process when one stops halfway', async () => {
    const { id } = await editor.upload(
      numbered(...Array.from({ length: 120 }, (_, at) => [at + 1, `halfway ${at}`])),
    );
    await server.pause();
    await beginSave(server.db, id, { chapterId, status: 'published', bySource: true });
    await step(server.db, id, 'saving', saveNextRows);
    server.clock.advance(60_000);
    await server.resume();
    expect((await editor.settled(id)).state).toBe('saved');
    expect(await server.db.$count(questions, like(questions.text, 'halfway %'))).toBe(120);
  });

  it('says why a file is refused, can be discarded, and is for editors only', async () => {
    const { id, state, refusal } = await editor.upload(sample('bijoy.txt'));
    expect([state, refusal.code]).toEqual(['refused', 'bijoy']);
    expect((await editor.call('DELETE', `/editor/imports/${id}`)).status).toBe(204);
    expect((await editor.call('GET', `/editor/imports/${id}`)).status).toBe(404);
    expect((await (await server.signUp()).call('GET', '/editor/exports/bank')).status).toBe(403);
  });
});
