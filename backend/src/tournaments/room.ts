import { lastSubmitOf, timeCounted } from '@medha/core/tournaments/rules';

import { batched, shared } from '../db/batched';
import type { Services } from '../services';
import {
  ENTRIES_PER_READ,
  insertEntries,
  readBoard,
  takeSeats,
  type Seat,
  type SeatRequest,
} from './boardSql';
import { blankEdition, type Edition } from './edition';
import { grade, markingOf, type Sheet } from './sheets';

interface Submit extends Sheet {
  userId: string;
  tokenHash: string;
  receivedAt: number;
}

/** This process's copy of one tournament. The database is the truth; the room only follows it. */
export class Room {
  edition?: Edition;
  lastUsed = Date.now();

  constructor(
    private readonly services: Services,
    readonly id: string,
  ) {}

  /** Resolves once everything committed before the call is in the edition. */
  readonly catchUp = shared(async (): Promise<Edition | undefined> => {
    let edition = this.edition;
    for (;;) {
      const board = await readBoard(this.services.db, this.id, edition?.cursor ?? 0);
      if (!board) return undefined;
      if (edition?.epoch !== board.epoch) {
        // The old edition keeps serving until the new one is whole.
        edition = await blankEdition(this.services.db, this.id, board);
        continue;
      }
      for (const entrant of board.entrants) edition.ranking.add(entrant);
      edition.cursor = Math.min(board.lastSeq, edition.cursor + ENTRIES_PER_READ);
      if (edition.cursor < board.lastSeq) continue;
      edition.released = board.released;
      return (this.edition = edition);
    }
  });

  /** Resolves after the commit, with an edition that holds the user's entry if there is one. */
  readonly commit = batched(async (submits: Submit[]): Promise<Edition[]> => {
    let edition = this.edition!;
    // A batch that was graded under an old epoch is not written, and is graded again.
    for (let written = false; !written && !edition.released; edition = (await this.catchUp())!) {
      const { tournament, keys, epoch, ranking } = edition;
      const [marking, lastSubmit] = [markingOf(tournament), lastSubmitOf(tournament)];
      const graded = submits
        .filter(({ userId, receivedAt }) => receivedAt <= lastSubmit && !ranking.has(userId))
        .map((submit) => ({
          ...submit,
          ...timeCounted(tournament, submit.receivedAt),
          score: grade(submit.choices, keys, marking),
        }));
      written =
        graded.length === 0 || (await insertEntries(this.services.db, this.id, epoch, graded));
    }
    return submits.map(() => edition);
  });

  readonly seat = batched(async (requests: SeatRequest[]): Promise<(Seat | undefined)[]> => {
    const seats = await takeSeats(this.services.db, this.services.clock, this.id, requests);
    const byUser = new Map(seats.map((seat) => [seat.userId, seat]));
    return requests.map(({ userId }) => byUser.get(userId));
  });
}
