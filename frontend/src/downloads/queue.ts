import type { PackRef } from '@medha/core/bank/catalog';
import { create } from 'zustand';

import { failureOf, type AppFailure } from '../lib/failure';
import { downloadPack } from '../sync/packs';
import { bytesOf } from './selection';

/** One pack is installed while the next is on its way. */
const AT_ONCE = 2;
/** A reply is counted as it is unpacked, to about this many times its size on the wire. */
const UNPACKED = 5;

interface Downloads {
  /** Asked for and not yet installed. After a failure, what a retry will fetch. */
  pending: PackRef[];
  totalBytes: number;
  /** Bytes so far, by the id of each pack that is on its way. */
  arriving: Record<string, number>;
  failure: AppFailure | null;
}

const IDLE: Downloads = { pending: [], totalBytes: 0, arriving: {}, failure: null };

/** Outside any screen, so that downloads go on while the candidate studies. */
export const useDownloads = create<Downloads>(() => IDLE);

export const doneBytes = ({ pending, totalBytes, arriving }: Downloads): number =>
  Object.values(arriving).reduce((sum, bytes) => sum + bytes, totalBytes - bytesOf(pending));

let stopper = new AbortController();

function stop(state: Partial<Downloads>): void {
  stopper.abort();
  stopper = new AbortController();
  useDownloads.setState(state);
}

/** Packs that have arrived stay. */
export const cancelDownloads = (): void => stop(IDLE);

async function fetchOne({ packId, packBytes }: PackRef): Promise<void> {
  const { signal } = stopper;
  const show = (bytes: number): void =>
    useDownloads.setState(({ arriving }) => ({ arriving: { ...arriving, [packId]: bytes } }));
  show(0);
  try {
    await downloadPack(packId, {
      signal,
      onProgress: ({ loaded }) => {
        const isArriving = !signal.aborted && packId in useDownloads.getState().arriving;
        if (isArriving) show(Math.min(loaded / UNPACKED, packBytes * 0.95));
      },
    });
  } catch (error) {
    const failure = failureOf(error);
    // A paper that was withdrawn a moment ago must not hold up the rest.
    if (!signal.aborted && failure.kind !== 'not-found') stop({ failure, arriving: {} });
  }
  if (signal.aborted) return;
  useDownloads.setState(({ pending, arriving: { [packId]: _arrived, ...arriving } }) => {
    const left = pending.filter((pack) => pack.packId !== packId);
    return left.length > 0 ? { pending: left, arriving } : IDLE;
  });
  advance();
}

function advance(): void {
  const { pending, arriving } = useDownloads.getState();
  pending
    .filter(({ packId }) => !(packId in arriving))
    .slice(0, AT_ONCE - Object.keys(arriving).length)
    .forEach((pack) => void fetchOne(pack));
}

/** Joins what is under way. What failed earlier is dropped, unless it is asked for again. */
export function startDownloads(packs: readonly PackRef[]): void {
  useDownloads.setState((state) => {
    const { pending, totalBytes } = state.failure ? IDLE : state;
    const queued = new Set(pending.map(({ packId }) => packId));
    const added = packs.filter(({ packId }) => !queued.has(packId));
    return {
      pending: [...pending, ...added],
      totalBytes: totalBytes + bytesOf(added),
      failure: null,
    };
  });
  advance();
}

/** Goes on from the pack that failed. */
export function resumeDownloads(): void {
  useDownloads.setState({ failure: null });
  advance();
}
