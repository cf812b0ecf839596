import { once } from 'node:events';
import { createWriteStream, type WriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';

/**
 * The file appears only once it is complete and on disk, so a failure leaves an earlier one of the
 * same name as it was. Only its owner may read it, as it can hold accounts and sealed questions.
 */
export async function writeWhole<T>(
  file: string,
  write: (output: WriteStream) => Promise<T>,
): Promise<T> {
  const partial = `${file}.partial`;
  const output = createWriteStream(partial, { mode: 0o600, flush: true });
  try {
    await once(output, 'open');
    const result = await write(output);
    await rename(partial, file);
    return result;
  } finally {
    await rm(partial, { force: true });
  }
}
