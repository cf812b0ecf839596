import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { loadSession, visibleVerdict } from '@/db/attempts/read';
import type { AnswerState, QuizSession } from '@/db/attempts/types';
import { finishAttempt, saveAnswers } from '@/db/attempts/write';
import type { AnswerEdit } from '@/db/attempts/write';
import type { Database } from '@/db/database';
import { failureOf } from '@/lib/failure';
import type { AppFailure } from '@/lib/failure';
import { deadlineOnPhone } from '@/lib/serverClock';

import { withDatabase } from './useLocalQuery';

export interface QuizState {
  session?: QuizSession;
  /** The quiz could not be opened. */
  error: AppFailure | null;
  /** The last write failed. Its answers are kept, and go to disk with the next one. */
  saveError: AppFailure | null;
}

export interface QuizControls {
  /** `chosen` is the option's original index, or null to clear the answer. */
  choose(position: number, chosen: number | null): void;
  toggleFlag(position: number): void;
  goTo(position: number): void;
  /** Also abandons. It never rejects: a failure shows as `saveError`. */
  finish(): Promise<void>;
}

export interface QuizRun {
  store: StoreApi<QuizState>;
  controls: QuizControls;
  load(): Promise<void>;
  /** Time in the background counts against the deadline, but not as time on a question. */
  setVisible(visible: boolean): void;
  finishIfOverdue(): void;
}

/** A quiz in memory. Each change shows at once, and its write is queued in the same tick. */
export function createQuizRun(owner: string, attemptId: string): QuizRun {
  const store = createStore<QuizState>(() => ({ error: null, saveError: null }));
  const unsaved = new Map<number, AnswerEdit>();
  let shownSince: number | null = null;
  let finishing: Promise<void> | null = null;

  const running = (): QuizSession | undefined => {
    const { session } = store.getState();
    return session?.attempt.submittedAt === null && !finishing ? session : undefined;
  };

  function edit(position: number, change: Partial<AnswerState>, chosenAt?: number): void {
    const session = store.getState().session!;
    const item = { ...session.items[position]!, ...change };
    item.verdict = visibleVerdict(session.attempt, item.question, item.chosen);
    const items = session.items.map((other, index) => (index === position ? item : other));
    store.setState({ session: { ...session, items } });
    const { chosen, flagged, timeMs } = item;
    chosenAt ??= unsaved.get(position)?.chosenAt;
    unsaved.set(position, { position, chosen, flagged, timeMs, chosenAt });
  }

  /** Adds the time since the last call to the open question. Reading a solution is not counted. */
  function bookTime({ attempt, items }: QuizSession): void {
    if (shownSince === null) return;
    const now = Math.min(Date.now(), deadlineOnPhone(attempt));
    const item = items[attempt.position];
    if (item?.verdict === null && now > shownSince) {
      edit(attempt.position, { timeMs: item.timeMs + now - shownSince });
    }
    shownSince = now;
  }

  async function save(finish = false): Promise<void> {
    const edits = [...unsaved.values()];
    const { position } = store.getState().session!.attempt;
    const write = async (db: Database): Promise<Partial<QuizState>> => {
      await db.write(async (tx) => {
        await saveAnswers(tx, attemptId, edits, position);
        if (finish) await finishAttempt(tx, attemptId, Date.now());
      });
      return finish ? { session: await loadSession(db, owner, attemptId) } : {};
    };
    try {
      const finished = await withDatabase(write);
      for (const saved of edits) {
        if (unsaved.get(saved.position) === saved) unsaved.delete(saved.position);
      }
      if (finish || store.getState().saveError) store.setState({ ...finished, saveError: null });
    } catch (error) {
      store.setState({ saveError: failureOf(error) });
    }
  }

  function finish(): Promise<void> {
    const session = running();
    if (session) {
      bookTime(session);
      finishing = save(true).finally(() => (finishing = null));
    }
    return finishing ?? Promise.resolve();
  }

  const isOverdue = ({ attempt }: QuizSession): boolean => Date.now() >= deadlineOnPhone(attempt);

  /** Applies a change to a question, unless the quiz is over. */
  function act(position: number, change: (session: QuizSession) => void): void {
    const session = running();
    if (!session?.items[position]) return;
    if (isOverdue(session)) return void finish();
    bookTime(session);
    change(store.getState().session!);
    void save();
  }

  function finishIfOverdue(): void {
    const session = running();
    if (session && isOverdue(session)) void finish();
  }

  return {
    store,
    finishIfOverdue,
    controls: {
      finish,
      choose: (position, chosen) =>
        act(position, ({ items }) => {
          if (items[position]!.verdict === null) edit(position, { chosen }, Date.now());
        }),
      toggleFlag: (position) =>
        act(position, ({ items }) => edit(position, { flagged: !items[position]!.flagged })),
      goTo: (position) =>
        act(position, (session) =>
          store.setState({ session: { ...session, attempt: { ...session.attempt, position } } }),
        ),
    },
    async load() {
      try {
        const session = await withDatabase((db) => loadSession(db, owner, attemptId));
        shownSince = Date.now();
        store.setState({ session });
        finishIfOverdue();
      } catch (error) {
        store.setState({ error: failureOf(error) });
      }
    },
    setVisible(visible) {
      const session = running();
      if (session && !visible) act(session.attempt.position, () => undefined);
      shownSince = visible ? Date.now() : null;
      finishIfOverdue();
    },
  };
}
