import type { ChildProcess } from 'node:child_process';
import { on } from 'node:events';

import type { Upload } from '../reading/readFile';
import { Refusal } from '../reading/refusal';
import { startSideProcess } from '../sideProcess';
import type { Parcel } from './parcels';
import type { ReaderReply } from './readerProcess';

const LONGEST_SILENCE_MS = 120_000;
/** Loading MathJax takes most of a small file's time, and editors import several in a row. */
const KEPT_WARM_MS = 120_000;

/**
 * Makes a function that reads a file in another process. Parsing and typesetting take seconds that
 * requests cannot wait for, and a file that exhausts memory or time then ends that process alone.
 */
export function createReaders(stopping: AbortSignal): (upload: Upload) => AsyncGenerator<Parcel> {
  const idle = new Map<ChildProcess, NodeJS.Timeout>();
  const end = (reader: ChildProcess): void => {
    clearTimeout(idle.get(reader));
    idle.delete(reader);
    reader.kill('SIGKILL');
  };
  stopping.addEventListener('abort', () => [...idle.keys()].forEach(end));

  return async function* readApart(upload) {
    stopping.throwIfAborted();
    const reader =
      [...idle.keys()].find(({ connected }) => connected) ??
      startSideProcess('readerProcess', import.meta.url);
    clearTimeout(idle.get(reader));
    idle.delete(reader);
    const watchdog = setTimeout(end, LONGEST_SILENCE_MS, reader);
    // A reader that has died is noticed by its exit, so a failed send needs no handling.
    const ask = (message: object): boolean => reader.send(message, () => {});
    let isFinished = false;
    try {
      const replies = on(reader, 'message', { close: ['exit'], signal: stopping });
      ask({ upload });
      for await (const [{ parcel, refusal }] of replies as AsyncIterable<[ReaderReply]>) {
        isFinished = !parcel;
        if (refusal) throw new Refusal(refusal.code, refusal.detail);
        if (!parcel) return;
        watchdog.refresh();
        // The reader works on the next parcel while this one is stored.
        ask({});
        yield parcel;
      }
      throw new Refusal('too-large');
    } finally {
      clearTimeout(watchdog);
      if (isFinished && !stopping.aborted) idle.set(reader, setTimeout(end, KEPT_WARM_MS, reader));
      else end(reader);
    }
  };
}
