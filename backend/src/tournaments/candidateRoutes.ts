import { closeOf, stateAt } from '@medha/core/tournaments/rules';
import {
  SEAT_HEADER,
  type LeaderboardPage,
  type OwnEntry,
  type SeatOrigin,
  type Tournament,
  type TournamentList,
} from '@medha/core/tournaments/wire';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { shared } from '../db/batched';
import { userIfSignedIn } from '../http/access';
import { idParams, idSchema, type Api } from '../http/api';
import { sendGzippedJson } from '../http/gzipped';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { ownRecords } from './participation';
import type { OpenRoom, Rooms } from './rooms';
import { unpackAnswers } from './sheets';
import { districtSchema } from './sockets';
import { tournaments } from './tables';
import { finishedPage, listedWhere, toTournament, unreleased, type Listed } from './timetable';

const ROWS_PER_PAGE = 50;

const pageQuery = z.object({
  district: districtSchema.optional(),
  after: z.coerce.number().int().nonnegative().optional(),
});

export function candidateRoutes(api: Api, services: Services, rooms: Rooms): void {
  const { db, clock } = services;
  const own = ownRecords(db);
  const firstPage = shared(async () => {
    const current = await unreleased(db, clock.now());
    const { page, olderBefore } = await finishedPage(db);
    // One that was released between the two reads is in both.
    const finished = new Set(page.map(({ tournament }) => tournament.id));
    return {
      page: [...current.filter(({ tournament }) => !finished.has(tournament.id)), ...page],
      olderBefore,
    };
  });

  async function asSeenBy(request: FastifyRequest, listed: Listed[]): Promise<Tournament[]> {
    const user = await userIfSignedIn(services, request);
    const tournamentIds = listed.map(({ tournament }) => tournament.id);
    const partIn = user && (await own.participation({ userId: user.id, tournamentIds }));
    return listed.map((it) => toTournament(it, clock.now(), partIn?.(it.tournament.id)));
  }

  async function open(id: string): Promise<OpenRoom> {
    const opened = await rooms.open(id);
    if (!opened) throw Problem.notFound('tournament');
    return opened;
  }

  api.get(
    '/tournaments',
    {
      config: { access: 'public' },
      schema: {
        summary: "Upcoming, live and finished tournaments. With a token, also the caller's seats.",
        querystring: z.object({ before: idSchema.optional() }),
      },
    },
    async (request): Promise<TournamentList> => {
      const { before } = request.query;
      const { page, olderBefore } = await (before ? finishedPage(db, before) : firstPage());
      const now = new Date(clock.now()).toISOString();
      return { tournaments: await asSeenBy(request, page), now, olderBefore };
    },
  );

  api.get(
    '/tournaments/:id',
    { config: { access: 'public' }, schema: { summary: 'One tournament.', params: idParams } },
    async (request): Promise<Tournament> => {
      const [tournament] = await asSeenBy(
        request,
        await listedWhere(db, eq(tournaments.id, request.params.id)),
      );
      if (!tournament) throw Problem.notFound('tournament');
      return tournament;
    },
  );

  api.post(
    '/tournaments/:id/join',
    {
      config: { access: 'candidate' },
      schema: {
        summary: 'Takes or resumes a seat, and gives the questions without their keys.',
        params: idParams,
        body: z.object({ deviceId: idSchema.optional() }).nullish(),
      },
    },
    async (request, reply) => {
      const { room, edition } = await open(request.params.id);
      const [userId, deviceId, joinedAt] = [
        request.user.id,
        request.body?.deviceId ?? null,
        clock.now(),
      ];
      const state = stateAt(edition.tournament, joinedAt);
      const seat = state === 'live' ? await room.seat({ userId, deviceId, joinedAt }) : undefined;
      if (seat?.submitted || edition.ranking.has(userId)) {
        throw new Problem(409, 'already-submitted', 'You have already taken this tournament');
      }
      if (!seat) throw new Problem(409, 'not-live', 'This tournament is not live');
      const origin: SeatOrigin = seat.deviceId === deviceId ? 'this-device' : 'other-device';
      reply.header(SEAT_HEADER, origin);
      const version = `${closeOf(edition.tournament)}-${edition.epoch}`;
      return sendGzippedJson(request, reply, await edition.gzippedPaper(), version);
    },
  );

  api.get(
    '/tournaments/:id/entry',
    {
      config: { access: 'candidate' },
      schema: {
        summary: "The caller's entry and rank; after release, how others did.",
        params: idParams,
      },
    },
    async ({ params: { id }, user }): Promise<OwnEntry> => {
      const entry = await own.entry({ userId: user.id, tournamentIds: [id] });
      if (!entry) throw Problem.notFound('entry');
      const { edition } = await open(id);
      return {
        ...edition.ranking.standingOf(user.id)!,
        submittedAt: new Date(entry.submittedAt).toISOString(),
        disqualifiedFor: entry.disqualifiedFor,
        answers: unpackAnswers(entry, edition.questionIds),
        correctShares: edition.released ? await edition.correctShares() : null,
      };
    },
  );

  api.get(
    '/tournaments/:id/leaderboard',
    {
      config: { access: 'candidate' },
      schema: {
        summary: 'A page of the board, after the row with this seq.',
        params: idParams,
        querystring: pageQuery,
      },
    },
    async ({ params, query: { district = null, after } }): Promise<LeaderboardPage> => {
      const { ranking } = (await open(params.id)).edition;
      return {
        entrants: ranking.entrants(district),
        rows: ranking.page(district, ROWS_PER_PAGE, after),
      };
    },
  );
}
