import type { QuestionBundle } from '@medha/core/bank/pack';
import type * as Wire from '@medha/core/editing/wire';
import type { ReportPage } from '@medha/core/reports/report';
import type { LeaderboardPage, TournamentList } from '@medha/core/tournaments/wire';

import { failureOf } from '../lib/failure';
import { http } from './client';

const get = async <Reply>(url: string, params?: object): Promise<Reply> =>
  (await http.get<Reply>(url, { params })).data;

const post = async <Reply>(url: string, body: object = {}): Promise<Reply> =>
  (await http.post<Reply>(url, body)).data;

type Collection = 'questions' | 'papers' | 'tips' | 'subjects' | 'chapters' | 'tournaments';

/** Replaces the record that the edit started `from`, or adds a new one. */
async function save(collection: Collection, body: object, from?: Wire.Saved): Promise<Wire.Saved> {
  const url = `/editor/${collection}`;
  if (!from) return { id: (await post<Wire.Saved>(url, body)).id, revision: 1 };
  await http.put(`${url}/${from.id}`, { ...body, revision: from.revision });
  return { id: from.id, revision: from.revision + 1 };
}

export const editorApi = {
  save,
  /** The id is the form's own, so saving again after a lost reply adds no copy. */
  addQuestion: (id: string, body: object): Promise<Wire.Saved> =>
    save('questions', { ...body, id }).catch((error: unknown) => {
      if (failureOf(error).kind !== 'conflict') throw error;
      return save('questions', body, { id, revision: 1 });
    }),
  remove: (
    collection: 'questions' | 'tips' | 'books',
    { id, revision }: Wire.Saved,
  ): Promise<unknown> => http.delete(`/editor/${collection}/${id}`, { params: { revision } }),

  summary: (): Promise<Wire.EditorSummary> => get('/editor/summary'),
  syllabus: (): Promise<Wire.Syllabus> => get('/editor/syllabus'),
  tips: (subjectId: string): Promise<{ tips: Wire.EditableTip[] }> =>
    get('/editor/tips', { subjectId }),
  tip: (id: string): Promise<Wire.EditableTip> => get(`/editor/tips/${id}`),
  papers: (): Promise<{ papers: Wire.ListedPaper[] }> => get('/editor/papers'),
  paper: (id: string): Promise<Wire.EditablePaper> => get(`/editor/papers/${id}`),

  questions: (
    query: Wire.QuestionFilter & { after?: string; limit?: number },
  ): Promise<Wire.QuestionPage> => get('/editor/questions', query),
  lookUp: (ids: string[]): Promise<QuestionBundle<Wire.ListedQuestion>> =>
    post('/editor/questions/lookup', { ids }),
  question: (id: string): Promise<Wire.EditableQuestion> => get(`/editor/questions/${id}`),
  changeMany: (change: Wire.BulkChange): Promise<Wire.BulkOutcome> =>
    post('/editor/questions/bulk', change),
  typeset: (formulas: string[]): Promise<Wire.Preview> => post('/editor/typeset', { formulas }),
  figure: (id: string): Promise<{ uri: string }> => get(`/editor/figures/${id}`),
  async addFigure(bytes: ArrayBuffer): Promise<string> {
    const options = { headers: { 'Content-Type': 'application/octet-stream' }, timeout: 120_000 };
    return (await http.post<{ id: string }>('/editor/figures', bytes, options)).data.id;
  },

  reports: (state: 'open' | 'resolved', offset?: number): Promise<ReportPage> =>
    get('/editor/reports', { state, offset }),
  markReports: (questionId: string, through: number, resolved: boolean): Promise<unknown> =>
    http.put(`/editor/reports/${questionId}`, { through, resolved }),

  /** How far the server's clock is ahead of this device's. */
  clockOffset: async (): Promise<number> =>
    Date.parse((await get<{ now: string }>('/health')).now) - Date.now(),
  tournaments: (before?: string): Promise<TournamentList> => get('/tournaments', { before }),
  unfilled: (): Promise<{ unfilled: Wire.UnfilledTournament[] }> =>
    get('/editor/tournaments/unfilled'),
  tournament: (id: string): Promise<Wire.EditableTournament> => get(`/editor/tournaments/${id}`),
  entries: (id: string, after?: number): Promise<LeaderboardPage> =>
    get(`/tournaments/${id}/leaderboard`, { after }),
  cancelTournament: (id: string): Promise<unknown> => post(`/editor/tournaments/${id}/cancel`),
  correctKey: (
    id: string,
    questionId: string,
    correctIndex: number,
    reason: string,
  ): Promise<unknown> =>
    post(`/editor/tournaments/${id}/questions/${questionId}/correct`, { correctIndex, reason }),
  voidQuestion: (id: string, questionId: string, reason: string): Promise<unknown> =>
    post(`/editor/tournaments/${id}/questions/${questionId}/void`, { reason }),
  disqualify: (id: string, seq: number, reason: string): Promise<unknown> =>
    post(`/editor/tournaments/${id}/entries/${seq}/disqualify`, { reason }),
};
