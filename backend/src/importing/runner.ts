import { WORKING_STATES } from '@medha/core/importing/preview';
import { problemOf } from '@medha/core/importing/problems';
import { and, eq, inArray, lt } from 'drizzle-orm';
import PQueue from 'p-queue';

import type { Db } from '../db/database';
import { loggable, Problem } from '../http/problem';
import type { Services } from '../services';
import type { Upload } from './reading/readFile';
import { createImport, dropRows, findImport, moveImport } from './records';
import { continueSave } from './saving/save';
import { continueUndo } from './saving/undo';
import { createReaders } from './staging/apart';
import { stageImport } from './staging/stage';
import { imports } from './tables';

const READERS = 2;
const MAX_WAITING_FILES = 8;
const SWEEP_EVERY_MS = 10_000;
/** A save or undo that is silent for this long has lost its process, and another takes over. */
const ABANDONED_MS = 15_000;
/** A file lives only in the memory of the process that took it, so its reading cannot be taken over. */
const LOST_MS = 10 * 60 * 1000;
const PREVIEW_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

const UNSAVED = ['reading', 'refused', 'preview'] as const;

export async function discardImport(db: Db, id: string): Promise<void> {
  const record = await findImport(db, id);
  if (
    !(await moveImport(db, id, [...UNSAVED], {
      state: 'refused',
      refusal: problemOf('interrupted'),
    }))
  ) {
    throw new Problem(409, 'already-saved', 'This import was saved; undo it instead');
  }
  await dropRows(db, record);
  await db.delete(imports).where(eq(imports.id, id));
}

export interface ImportRunner {
  /** Gives the new import's id at once, and reads the file behind. */
  read(upload: Upload, userId: string): Promise<string>;
  /** Carries on a save or an undo behind. */
  resume(id: string): void;
  stop(): Promise<void>;
}

export function createImportRunner({ db, chores, clock, log }: Services): ImportRunner {
  const stopper = new AbortController();
  const { signal } = stopper;
  const readers = new PQueue({ concurrency: READERS });
  const readApart = createReaders(signal);
  const writers = new PQueue({ concurrency: 1 });
  const resumed = new Set<string>();
  const report = (error: unknown): void => {
    if (!signal.aborted) log.error({ err: loggable(error) }, 'import failed');
  };

  function resume(id: string): void {
    if (resumed.has(id)) return;
    resumed.add(id);
    const work = async (): Promise<void> => {
      // From here on, a new request for this import needs a turn of its own.
      resumed.delete(id);
      const { state } = await findImport(db, id);
      if (state === 'saving') await continueSave(db, id, signal);
      if (state === 'undoing') await continueUndo(db, id, signal);
    };
    writers.add(work).catch(report);
  }

  chores.every(SWEEP_EVERY_MS, async () => {
    const quiet = await db
      .select({ id: imports.id, state: imports.state, touchedAt: imports.touchedAt })
      .from(imports)
      .where(
        and(
          inArray(imports.state, [...WORKING_STATES, ...UNSAVED]),
          lt(imports.touchedAt, new Date(clock.now() - ABANDONED_MS)),
        ),
      );
    for (const { id, state, touchedAt } of quiet) {
      const silence = clock.now() - touchedAt.getTime();
      if (state === 'saving' || state === 'undoing') resume(id);
      else if (silence > PREVIEW_LIFE_MS) await discardImport(db, id);
      else if (state === 'reading' && silence > LOST_MS) {
        await moveImport(db, id, ['reading'], {
          state: 'refused',
          refusal: problemOf('interrupted'),
        });
      }
    }
  });

  return {
    async read(upload, userId) {
      if (readers.size >= MAX_WAITING_FILES) {
        throw new Problem(
          429,
          'too-many-requests',
          'Other files are waiting to be read; try again shortly',
        );
      }
      const id = await createImport(db, upload.name, userId);
      readers.add(() => stageImport(db, id, readApart(upload))).catch(report);
      return id;
    },
    resume,
    async stop() {
      stopper.abort();
      await Promise.all([readers.onIdle(), writers.onIdle()]);
    },
  };
}
