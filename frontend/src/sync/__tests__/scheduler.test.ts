import { createScheduler } from '../scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function failingScheduler() {
  const runs = [];
  const job = jest.fn(async () => {
    runs.push(Date.now());
    throw new Error('offline');
  });
  return { runs, job, scheduler: createScheduler(job) };
}

test('retries wait longer each time, with jitter, up to five minutes', async () => {
  const phones = [failingScheduler(), failingScheduler()];
  for (const { scheduler } of phones) expect(await scheduler.runNow()).toBe(false);
  await jest.advanceTimersByTimeAsync(3_600_000);

  const { runs } = phones[0];
  runs.slice(1).forEach((at, index) => {
    const full = Math.min(300_000, 2000 * 2 ** index);
    expect(at - runs[index]).toBeGreaterThanOrEqual(full / 2 - 1);
    expect(at - runs[index]).toBeLessThanOrEqual(full + 1);
  });
  expect(runs.length).toBeGreaterThan(12);
  expect(runs).not.toEqual(phones[1].runs);
});

test('a new item waits out a backoff, a reconnection does not, and success ends the retries', async () => {
  const { job, scheduler } = failingScheduler();
  await scheduler.runNow();
  scheduler.runSoon();
  await jest.advanceTimersByTimeAsync(900);
  expect(job).toHaveBeenCalledTimes(1);

  job.mockResolvedValue();
  expect(await scheduler.runNow()).toBe(true);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(job).toHaveBeenCalledTimes(2);
});

test('wakes during a run become one more run, and none after a stop', async () => {
  const job = jest.fn(() => new Promise((done) => setTimeout(done, 1000)));
  const scheduler = createScheduler(job);
  void scheduler.runNow();
  await jest.advanceTimersByTimeAsync(10);
  [1, 2, 3].forEach(() => scheduler.runNow());
  await jest.advanceTimersByTimeAsync(500);
  expect(job).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5000);

  scheduler.runSoon();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(5000);
  expect(job).toHaveBeenCalledTimes(2);
});
