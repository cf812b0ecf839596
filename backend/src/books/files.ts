import { hash, randomUUID } from 'node:crypto';

import { and, eq, lt, not, notInArray, sql } from 'drizzle-orm';

import { letRequestsIn } from '../db/bulk';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { bookPieces, books } from './tables';

const PIECE_BYTES = 256 * 1024;
/** Readers allow some bytes before a PDF's first line and after its last. */
const SLACK_BYTES = 4096;

export interface StoredFile {
  fileId: string;
  fileHash: string;
  sizeBytes: number;
}

export const hashOfFile = (file: Buffer): string => hash('sha1', file, 'base64url');

/**
 * Call outside a transaction, which would hold the embedded database for seconds. Pieces travel as
 * base64, since its driver converts raw bytes one at a time.
 */
export async function storePdf(db: Db, file: Buffer): Promise<StoredFile> {
  if (!file.subarray(0, SLACK_BYTES).includes('%PDF-')) {
    throw Problem.invalid({ file: 'This file is not a PDF' });
  }
  if (!file.subarray(-SLACK_BYTES).includes('%%EOF')) {
    throw Problem.invalid({ file: 'This PDF is cut short. Save or download it again' });
  }
  const fileId = randomUUID();
  for (let start = 0; start < file.length; start += PIECE_BYTES) {
    const data = sql`decode(${file.toString('base64', start, start + PIECE_BYTES)}, 'base64')`;
    await db.insert(bookPieces).values({ fileId, start, data });
    await letRequestsIn();
  }
  return { fileId, fileHash: hashOfFile(file), sizeBytes: file.length };
}

export async function* readPieces(
  db: Db,
  { fileId, sizeBytes }: StoredFile,
): AsyncGenerator<Buffer> {
  for (let start = 0; start < sizeBytes;) {
    const [piece] = await db
      .select({ base64: sql<string>`encode(${bookPieces.data}, 'base64')` })
      .from(bookPieces)
      .where(and(eq(bookPieces.fileId, fileId), eq(bookPieces.start, start)));
    if (!piece) throw Problem.notFound('book');
    const data = Buffer.from(piece.base64, 'base64');
    yield data;
    start += data.length;
    await letRequestsIn();
  }
}

/** Replaced, deleted and abandoned files. A recent one may be an upload that is still under way. */
export async function dropUnusedFiles(db: Db, storedBefore: number): Promise<void> {
  const inUse = db.select({ fileId: books.fileId }).from(books).where(not(books.deleted));
  await db
    .delete(bookPieces)
    .where(
      and(lt(bookPieces.storedAt, new Date(storedBefore)), notInArray(bookPieces.fileId, inUse)),
    );
}
