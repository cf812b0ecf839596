interface Waiter<In, Out> {
  item: In;
  resolve(result: Out): void;
  reject(error: unknown): void;
}

/**
 * Turns calls that arrive together into one call of `run`, which answers them in order. One batch
 * runs at a time, so batches grow with the load, and each starts after its callers asked.
 */
export function batched<In, Out>(
  run: (items: In[]) => Promise<Out[]>,
  maxSize = 1000,
): (item: In) => Promise<Out> {
  const queue: Waiter<In, Out>[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    const batch = queue.splice(0, maxSize);
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, at) => resolve(results[at]!));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    draining = queue.length > 0;
    if (draining) setImmediate(drain);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!draining) setImmediate(drain);
      draining = true;
    });
}

/** Callers that ask together share one run, which starts after all of them asked. */
export function shared<Out>(run: () => Promise<Out>): () => Promise<Out> {
  return batched<void, Out>(async (callers) => Array(callers.length).fill(await run()), Infinity);
}
