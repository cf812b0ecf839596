import { randomUUID } from 'node:crypto';

import { questionContentSchema } from '@medha/core/questions/rules';
import { reasonSchema, tournamentFormSchema } from '@medha/core/tournaments/form';
import { stateAt } from '@medha/core/tournaments/rules';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { lockBank } from '../bank/expiry';
import type { Db } from '../db/database';
import { idParams, idSchema, type Api } from '../http/api';
import { Problem } from '../http/problem';
import { bundleOf } from '../questions/read';
import { saveQuestions, type QuestionInput } from '../questions/save';
import type { QuestionRow } from '../questions/tables';
import type { Services } from '../services';
import { saveTournament } from './create';
import { questionsOfTournament } from './paper';
import { bumpEpoch, disqualify } from './rejudge';
import { tournaments, unfilledTournaments, type TournamentRow } from './tables';
import { listedWhere, toTournament } from './timetable';

const config = { access: 'editor' } as const;
const questionParams = idParams.extend({ questionId: idSchema });

export function tournamentEditorRoutes(api: Api, { db, clock }: Services): void {
  const form = tournamentFormSchema(() => clock.now());

  async function lockScheduled(tx: Db, id: string): Promise<TournamentRow> {
    await lockBank(tx);
    await bumpEpoch(tx, id);
    const [tournament] = await tx.select().from(tournaments).where(eq(tournaments.id, id));
    if (!tournament) throw Problem.notFound('tournament');
    if (stateAt(tournament, clock.now()) !== 'scheduled') {
      throw new Problem(
        409,
        'not-scheduled',
        'Only a tournament that has not started can be changed',
      );
    }
    return tournament;
  }

  const amend = (
    { id, questionId }: z.infer<typeof questionParams>,
    reason: string,
    change: (question: QuestionRow) => Partial<QuestionInput>,
  ): Promise<object> =>
    db.transaction(async (tx) => {
      await lockBank(tx);
      const question = (await questionsOfTournament(tx, id)).find((row) => row.id === questionId);
      if (!question) throw Problem.notFound('question in this tournament');
      await saveQuestions(tx, [{ ...question, ...change(question) }], { reason });
      return {};
    });

  api.get(
    '/editor/tournaments/unfilled',
    { config, schema: { summary: 'Scheduled tournaments that lack fresh questions, by subject.' } },
    async () => ({
      unfilled: await db.select().from(unfilledTournaments).orderBy(unfilledTournaments.startAt),
    }),
  );

  api.get(
    '/editor/tournaments/:id',
    { config, schema: { summary: 'A tournament with its questions and keys.', params: idParams } },
    async ({ params: { id } }) => {
      const [listed] = await listedWhere(db, eq(tournaments.id, id));
      if (!listed) throw Problem.notFound('tournament');
      const { revision, notices } = listed.tournament;
      return {
        tournament: { ...toTournament(listed, clock.now()), notices, revision },
        ...(await bundleOf(db, await questionsOfTournament(db, id))),
      };
    },
  );

  api.post(
    '/editor/tournaments',
    { config, schema: { summary: 'Schedules a tournament.', body: form } },
    async ({ body }) => {
      const id = randomUUID();
      await db.transaction((tx) => saveTournament(tx, { ...body, id }));
      return { id };
    },
  );

  api.put(
    '/editor/tournaments/:id',
    {
      config,
      schema: {
        summary: 'Replaces a tournament that has not started.',
        params: idParams,
        body: z.object({ ...form.shape, revision: z.int() }),
      },
    },
    ({ params: { id }, body: { revision, ...body } }) =>
      db.transaction(async (tx) => {
        const stored = await lockScheduled(tx, id);
        if (stored.revision !== revision)
          throw new Problem(409, 'conflict', 'Another editor has changed this');
        const titleEn = stored.title === body.title ? (stored.titleEn ?? undefined) : undefined;
        await saveTournament(tx, { ...body, id, titleEn });
        return { id };
      }),
  );

  api.post(
    '/editor/tournaments/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancels one that has not started, freeing its sealed questions.',
        params: idParams,
      },
    },
    ({ params: { id } }) =>
      db.transaction(async (tx) => {
        await lockScheduled(tx, id);
        await tx.update(tournaments).set({ cancelled: true }).where(eq(tournaments.id, id));
        return {};
      }),
  );

  api.post(
    '/editor/tournaments/:id/questions/:questionId/correct',
    {
      config,
      schema: {
        summary: "Corrects a question's key. Scores, ranks and mistakes follow.",
        params: questionParams,
        body: z.object({
          correctIndex: questionContentSchema.shape.correctIndex,
          reason: reasonSchema,
        }),
      },
    },
    ({ params, body: { correctIndex, reason } }) => amend(params, reason, () => ({ correctIndex })),
  );

  api.post(
    '/editor/tournaments/:id/questions/:questionId/void',
    {
      config,
      schema: {
        summary: 'Voids a question: it counts for nobody, and leaves the bank.',
        params: questionParams,
        body: z.object({ reason: reasonSchema }),
      },
    },
    ({ params, body }) =>
      amend(params, body.reason, ({ status }) => ({
        voided: true,
        status: status === 'sealed' ? status : 'retired',
      })),
  );

  api.post(
    '/editor/tournaments/:id/entries/:seq/disqualify',
    {
      config,
      schema: {
        summary: 'Takes an entry off the board. Its owner sees the reason.',
        params: idParams.extend({ seq: z.coerce.number().pipe(z.int32()) }),
        body: z.object({ reason: reasonSchema }),
      },
    },
    ({ params: { id, seq }, body }) =>
      db.transaction((tx) => disqualify(tx, id, seq, body.reason).then(() => ({}))),
  );
}
