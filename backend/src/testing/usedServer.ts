import { randomUUID } from 'node:crypto';

import { saveFigure } from '../questions/figures';
import { addTournament, answersWith, connect, submit } from './arena';
import { pastPaper, wholeQuestion } from './editorRecords';
import { attemptOf } from './records';
import type { Caller, TestServer, TestUser } from './testServer';

export interface Usage {
  candidate: TestUser;
  editor: TestUser;
  /** The id of one record, under the path segment that comes before such an id. */
  ids: Record<string, string>;
}

const FIGURE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

async function post(call: Caller, path: string, body: object): Promise<{ id: string }> {
  const reply = await call('POST', path, body);
  if (reply.status >= 300) throw new Error(`${path}: ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** Gives a server on the small bank a little of what editors and candidates leave in it. */
export async function putToUse(server: TestServer): Promise<Usage> {
  const editor = await server.signUp({ email: 'editor@example.com', isEditor: true });
  const candidate = await server.signUp({ email: 'candidate@example.com', district: 'Dhaka' });
  const figureId = await saveFigure(server.db, 'image/png', FIGURE);
  const question = await post(editor.call, '/editor/questions', wholeQuestion({ figureId }));
  const paper = await post(editor.call, '/editor/papers', pastPaper());
  const questionId = 'phy1-02-q0';
  await post(candidate.call, '/sync/merge', {
    attempts: [attemptOf({ [questionId]: 1, 'phy1-02-q1': 1 }, { id: 'attempt' })],
    bookmarks: [{ questionId, starred: true, changedAt: new Date().toISOString() }],
  });
  const report = { id: randomUUID(), questionId, reason: 'other', note: 'ভুল "মনে" হয়\\\n\u2028' };
  await post(server.call, '/problem-reports', report);

  const tournament = await addTournament(server.db, server.clock.now() - 1000);
  await post(candidate.call, `/tournaments/${tournament.id}/join`, {});
  const socket = await connect(server.url, candidate.token);
  await submit(socket, tournament.id, answersWith(tournament.questionIds, 5, 2));
  socket.close();

  const ids = {
    ...{ questions: question.id, papers: paper.id, tournaments: tournament.id, figures: figureId },
    ...{ packs: 'chapter-phy1-02', subjects: 'physics', chapters: 'phy1-02', attempts: 'attempt' },
    ...{ bookmarks: questionId, mistakes: questionId, reports: questionId },
  };
  return { candidate, editor, ids };
}
