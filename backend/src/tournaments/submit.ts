import { lastSubmitOf } from '@medha/core/tournaments/rules';
import { REFUSALS, type Refusal, type Standing } from '@medha/core/tournaments/wire';
import { eq } from 'drizzle-orm';

import { sessions } from '../accounts/tables';
import { idSchema } from '../http/api';
import type { Services } from '../services';
import type { Rooms } from './rooms';
import { packAnswers } from './sheets';

export interface Caller {
  userId: string;
  tokenHash: string;
}

export const refusal = (code: Refusal['code'], error: string = REFUSALS[code]): Refusal => ({
  error,
  code,
});

/** The first submit stands; a repeat gets the same entry, at any time. */
export async function submitEntry(
  { db, clock }: Services,
  rooms: Rooms,
  { userId, tokenHash }: Caller,
  event: unknown,
): Promise<Standing | Refusal> {
  const receivedAt = clock.now();
  const { tournamentId, answers } = (event ?? {}) as Record<string, unknown>;
  const id = idSchema.safeParse(tournamentId).data;
  if (!id) return refusal('invalid', 'tournamentId must be an id');
  let room = rooms.peek(id);
  if (!room?.edition) room = (await rooms.open(id))?.room;
  if (!room?.edition) return refusal('not-found');

  const { ranking, tournament } = room.edition;
  // Checked against the paper only once it has begun, or the error would tell what is in it.
  if (receivedAt < tournament.startAt.getTime()) return refusal('not-joined');
  if (ranking.has(userId))
    return (await room.catchUp())!.ranking.standingOf(userId) ?? refusal('signed-out');
  const sheet = packAnswers(answers, room.edition);
  if (typeof sheet === 'string') return refusal('invalid', sheet);
  // Held until the commit, a burst's answers would outlive the young heap and be costly to collect.
  (answers as unknown[]).length = 0;

  const edition = await room.commit({ userId, tokenHash, receivedAt, ...sheet });
  const standing = edition.ranking.standingOf(userId);
  if (standing) return standing;
  if (edition.released || receivedAt > lastSubmitOf(tournament)) return refusal('window-closed');
  const signedIn = await db.$count(sessions, eq(sessions.tokenHash, tokenHash));
  return refusal(signedIn ? 'not-joined' : 'signed-out');
}
