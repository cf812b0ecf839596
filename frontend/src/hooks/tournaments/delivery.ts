import { lastSubmitOf } from '@medha/core/tournaments/rules';
import type { Standing } from '@medha/core/tournaments/wire';
import { create } from 'zustand';

import type { ArenaSocket } from '@/api/socket';
import { answersOf } from '@/db/attempts/read';
import { finishAttempt } from '@/db/attempts/write';
import type { Database } from '@/db/database';
import { serverNow } from '@/lib/serverClock';

import { askEntry, askList } from './api';
import { refreshTournaments } from './connection';
import { noteOutcome, undeliveredSittings, type Sitting } from './sittings';

const ACK_TIMEOUT_MS = 15_000;

/** The sitting whose answers are on an open connection now. */
export const sendingStore = create<{ sittingId: string | null }>(() => ({ sittingId: null }));

/** All three are of one account, so that no submit goes out under another. */
interface Sender {
  owner: string;
  token: string;
  socket: ArenaSocket | null;
}

/** Gives the standing, null when the window has closed, and undefined to be tried again. */
async function send(
  db: Database,
  { owner, socket }: Sender,
  sitting: Sitting,
): Promise<Standing | null | undefined> {
  const answers = (await answersOf(db, owner, sitting.id)).map(
    ({ questionId, chosen, timeMs }) => ({ questionId, chosen, timeMs }),
  );
  if (!socket?.connected || sendingStore.getState().sittingId) return;
  sendingStore.setState({ sittingId: sitting.id });
  try {
    const reply = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck('tournament:submit', { tournamentId: sitting.refId!, answers });
    if (!('code' in reply)) return reply;
    return reply.code === 'window-closed' ? null : undefined;
  } catch {
    // A dead link looks connected until its next heartbeat, which is too long to wait.
    if (socket.connected) socket.disconnect().connect();
  } finally {
    sendingStore.setState({ sittingId: null });
  }
}

async function deliver(db: Database, sender: Sender, sitting: Sitting): Promise<void> {
  const { owner, token } = sender;
  const id = sitting.refId!;
  const close = sitting.deadline!;
  if (sitting.submittedAt === null) {
    if (serverNow() < close) return;
    await db.write((tx) => finishAttempt(tx, sitting.id, Date.now()));
  }
  const late = (): boolean => serverNow() > lastSubmitOf({ startAt: close, durationMin: 0 });
  // The phone's clock may have been changed, and must not be what gives the answers up.
  if (late()) await askList();
  const reply = late() ? null : sitting.yields ? undefined : await send(db, sender, sitting);
  if (reply === undefined) return;
  // Only the acknowledgement may have been lost.
  const standing = reply ?? (await askEntry(id, token));
  await noteOutcome(db, owner, sitting, standing ? { standing } : { refused: true });
  refreshTournaments();
}

/** Closes sittings at their deadline, and sends those that are closed. */
export async function deliverSittings(db: Database, sender: Sender): Promise<void> {
  await Promise.allSettled(
    (await undeliveredSittings(db, sender.owner)).map((sitting) => deliver(db, sender, sitting)),
  );
}
