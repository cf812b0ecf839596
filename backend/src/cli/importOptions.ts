import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import type { AnswerStyle } from '@medha/core/importing/problems';
import type { SavePlan } from '@medha/core/importing/schemas';

import type { Upload } from '../importing/reading/readFile';
import { limitBytes } from '../importing/reading/refusal';

export interface ImportOptions {
  dryRun?: boolean;
  json?: boolean;
  answers?: AnswerStyle;
  chapter?: string;
  paper?: string;
  status: SavePlan['status'];
  publish?: boolean;
}

export async function uploadFrom(file: string): Promise<Upload> {
  limitBytes((await stat(file)).size, IMPORT_LIMITS.exportBytes);
  return { name: path.basename(file), bytes: await readFile(file) };
}
