import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { load } from 'js-yaml';
import * as z from 'zod';

const sourceSchema = z.strictObject({
  title: z.string(),
  titleEn: z.string(),
  /** By chapter id. A row is a name in Bangla, the same in English, and its lines of LaTeX. */
  chapters: z.record(
    z.string(),
    z.array(z.tuple([z.string(), z.string(), z.string()], z.string())),
  ),
});

export type BookSource = z.infer<typeof sourceSchema> & { id: string; pdfPath: string };

export interface StarterBook extends BookSource {
  file: Buffer;
}

export function readBookSources(contentDir: string): BookSource[] {
  const folder = path.join(contentDir, 'books');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => {
      const id = path.basename(name, '.yaml');
      const source = sourceSchema.parse(load(readFileSync(path.join(folder, name), 'utf8')));
      return { ...source, id, pdfPath: path.join(folder, `${id}.pdf`) };
    });
}

export const readStarterBooks = (contentDir: string): StarterBook[] =>
  readBookSources(contentDir).map((source) => ({ ...source, file: readFileSync(source.pdfPath) }));
