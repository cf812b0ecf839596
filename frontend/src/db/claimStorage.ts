/** A phone's app has its files to itself. */
export async function claimStorage(): Promise<void> {}

/** A phone never evicts an app's documents. */
export function keepStorage(): void {}
