const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;
/** Lets a few quick taps go up together. */
const GATHER_MS = 400;

export interface Scheduler {
  /** Runs now, or again after the run in hand, whatever the backoff. True if that run succeeded. */
  runNow(): Promise<boolean>;
  /** There is something new to send. A backoff that is under way is not cut short. */
  runSoon(): void;
  stop(): void;
}

/** Between half and all of a doubling wait, so that phones which lost signal together return apart. */
const retryDelay = (failures: number): number =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);

/** Runs a job one at a time, and again with backoff for as long as it fails. */
export function createScheduler(job: () => Promise<void>): Scheduler {
  let latest = Promise.resolve(true);
  let queued = false;
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const runAfter = (ms: number): void => {
    if (!stopped) timer ??= setTimeout(runNow, ms);
  };
  const clearTimer = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };

  async function run(): Promise<boolean> {
    queued = false;
    clearTimer();
    if (stopped) return false;
    try {
      await job();
      failures = 0;
      return true;
    } catch {
      clearTimer();
      runAfter(retryDelay(++failures));
      return false;
    }
  }

  function runNow(): Promise<boolean> {
    if (!queued) latest = latest.then(run);
    queued = true;
    return latest;
  }

  return {
    runNow,
    runSoon: () => runAfter(GATHER_MS),
    stop() {
      stopped = true;
      clearTimer();
    },
  };
}
