import { lastSubmitOf } from '@medha/core/tournaments/rules';
import type { Refusal, Standing, SubmittedAnswer } from '@medha/core/tournaments/wire';
import { create } from 'zustand';

import { answersOf, selectAttempts } from '@/db/attempts/read';
import { finishAttempt } from '@/db/attempts/write';
import type { Database } from '@/db/database';
import { queryClient } from '@/hooks/queryClient';
import { serverNow } from '@/lib/serverClock';

import { askEntry } from './api';
import { noteFacts, readSitting, type Sitting } from './sittings';
import { ACK_TIMEOUT_MS, openSocket } from './socket';

/** The tournament whose answers are on an open connection now. */
export const sendingStore = create<{ tournamentId: string | null }>(() => ({ tournamentId: null }));

/** Owner and token are read together, so that no submit goes out under another account. */
interface Sender {
  owner: string;
  token: string;
}

async function send(
  token: string,
  tournamentId: string,
  answers: SubmittedAnswer[],
): Promise<Standing | Refusal> {
  const socket = await openSocket(token);
  socket.on('connect', () => sendingStore.setState({ tournamentId }));
  try {
    return await new Promise((resolve, reject) => {
      socket.on('connect_error', reject);
      socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('tournament:submit', { tournamentId, answers })
        .then(resolve, reject);
    });
  } finally {
    socket.disconnect();
    sendingStore.setState({ tournamentId: null });
  }
}

async function deliver(db: Database, { owner, token }: Sender, sitting: Sitting): Promise<void> {
  const id = sitting.refId!;
  const deadline = sitting.deadline!;
  if (sitting.submittedAt === null) {
    if (serverNow() < deadline) return;
    await db.write((tx) => finishAttempt(tx, sitting.id, Date.now()));
  }
  const answers = (await answersOf(db, owner, sitting.id)).map(
    ({ questionId, chosen, timeMs }) => ({ questionId, chosen, timeMs }),
  );
  let received = false;
  if (serverNow() <= lastSubmitOf({ startAt: deadline, durationMin: 0 })) {
    // An empty sheet from a second phone must not take the place of the first phone's answers.
    if (sitting.otherDevice && answers.every(({ chosen }) => chosen === null)) return;
    const reply = await send(token, id, answers);
    if ('code' in reply && reply.code !== 'window-closed') return;
    received = !('code' in reply);
  }
  // Only the acknowledgement may have been lost.
  if (received || (await askEntry(id, token))) {
    await db.write(async (tx) => {
      await tx.run('UPDATE attempts SET synced = 1 WHERE id = ?', sitting.id);
      tx.changed('history');
    });
  } else await noteFacts(db, owner, id, { refused: true });
  void queryClient.invalidateQueries({ queryKey: ['tournaments'] });
}

/** Closes sittings at their deadline and sends them. Tells whether any is still undelivered. */
export async function deliverSittings(db: Database, sender: Sender): Promise<boolean> {
  const open = await selectAttempts(db, 'owner = ? AND withheld AND NOT synced', sender.owner);
  let waiting = false;
  for (const { refId } of open) {
    const sitting = await readSitting(db, sender.owner, refId!);
    if (!sitting || sitting.refused) continue;
    waiting = true;
    // The answers stay on disk, so a failure is simply tried again.
    await deliver(db, sender, sitting).catch(() => undefined);
  }
  return waiting;
}
