import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { loggable } from './http/problem';

type Chore = (stopping: AbortSignal) => Promise<unknown>;

/** Background work. Every process runs every chore, so each must be safe to run twice at once. */
export interface Chores {
  /** Runs at start, and again `restMs` after each run ends. A failure is logged and retried. */
  every(restMs: number, chore: Chore): void;
  start(): void;
  stop(): Promise<void>;
}

export function createChores(log: FastifyBaseLogger): Chores {
  const stopper = new AbortController();
  const { signal } = stopper;
  // Every chore listens to it, which Node would otherwise report as a leak.
  setMaxListeners(0, signal);
  const waiting: [number, Chore][] = [];
  const running: Promise<void>[] = [];

  async function repeat(restMs: number, chore: Chore): Promise<void> {
    while (!signal.aborted) {
      await chore(signal).catch((error) => log.error({ err: loggable(error) }, 'chore failed'));
      await sleep(restMs, null, { signal }).catch(() => {});
    }
  }

  return {
    every: (restMs, chore) => void waiting.push([restMs, chore]),
    start: () => void running.push(...waiting.splice(0).map((entry) => repeat(...entry))),
    async stop() {
      stopper.abort();
      await Promise.all(running);
    },
  };
}
